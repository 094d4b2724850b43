import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Skipped } from '@/domain/import/types';
import { inSentence } from '@/domain/text';
import { spacing } from '@/theme';

const SHOWN_CHARACTERS = 200;
const FEW = 8;

function SkippedRow({ line, text, reason }: Skipped): ReactElement {
  return (
    <View style={styles.row}>
      <Text numberOfLines={2}>{inSentence(text.slice(0, SHOWN_CHARACTERS))}</Text>
      <Text variant="small" quiet>
        Row {line} · {reason}
      </Text>
    </View>
  );
}

export function SkippedSheet({
  skipped,
  onClose,
}: {
  skipped: Skipped[];
  onClose: () => void;
}): ReactElement {
  const many = skipped.length > FEW;
  return (
    <Sheet tall={many} title="Left out" onClose={onClose}>
      {many ? (
        <FlatList
          tabIndex={0}
          data={skipped}
          keyExtractor={({ line }) => String(line)}
          renderItem={({ item }) => <SkippedRow {...item} />}
        />
      ) : (
        <View>
          {skipped.map((each) => (
            <SkippedRow key={each.line} {...each} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
