import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { LIMITS } from '@/domain/limits';
import { suggest, valuesInUse } from '@/domain/wish/suggestions';
import { usePageOf } from './useDraft';
import { editFields } from '@/stores/edit';
import { allWishes } from '@/stores/library/libraryStore';
import { spacing } from '@/theme';
import { DraftField, type DraftFieldProps } from './DraftField';
import { useFieldValue } from './useFieldValue';

const MOST_SUGGESTIONS = 6;

/** A text field that offers what the user has put in it before, after the shop's category. */
export function SuggestingField(
  props: DraftFieldProps & { name: 'brand' | 'category' }
): ReactElement {
  const { editor, name } = props;
  const typed = useFieldValue(editor, name);
  const known = useMemo(() => valuesInUse(allWishes(), name), [name]);
  const shops = usePageOf(editor.id, (draft) =>
    name === 'category' ? draft.suggestedCategory : null
  );
  const offered = suggest(shops ? [...new Set([shops, ...known])] : known, typed, MOST_SUGGESTIONS);
  return (
    <View style={styles.field}>
      <DraftField limit={LIMITS.detail} autoCapitalize="words" {...props} />
      {offered.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.field}
        >
          {offered.map((value) => (
            <Chip
              key={value}
              label={value}
              spokenLabel={`Use ${value}`}
              onPress={() => editFields(editor.id, { [name]: value })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
