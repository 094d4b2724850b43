import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Caption } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Divider } from '@/domain/browse/pipeline';
import { colors, radius, row, sizes, spacing } from '@/theme';

interface Props {
  row: Divider;
  onUnfold: (unfolded: boolean) => void;
}

export function DividerRow({ row: { divider, text }, onUnfold }: Props): ReactElement {
  const unfolded = divider === 'unfolded';
  return (
    <View style={styles.frame}>
      {divider === 'heading' ? (
        <Caption>{text}</Caption>
      ) : (
        <Touchable
          aria-label={text}
          aria-expanded={unfolded}
          onPress={() => onUnfold(!unfolded)}
          style={styles.fold}
        >
          <Text variant="small" numberOfLines={1} style={styles.words}>
            {text}
          </Text>
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={sizes.smallIcon} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
  fold: {
    ...row,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.wash,
  },
  words: { flex: 1 },
});
