import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { suggestedCategory } from '@/domain/draft/draftView';
import { suggest, valuesInUse } from '@/domain/wish/suggestions';
import { editFields } from '@/stores/edit';
import { allWishes } from '@/stores/library/libraryStore';
import { spacing } from '@/theme';
import { DraftField, type DraftFieldProps } from './DraftField';
import { useDraftView, useFieldValue } from './useEditor';

const MAX_SUGGESTIONS = 6;

/** A text field that offers what the user has put in it before, after the shop's category. */
export function SuggestingField(
  props: DraftFieldProps & { name: 'brand' | 'category' }
): ReactElement {
  const { editor, name } = props;
  const typed = useFieldValue(editor, name);
  const known = useMemo(() => valuesInUse(allWishes(), name), [name]);
  const fromShop = useDraftView(editor, (view) =>
    name === 'category' ? suggestedCategory(view) : null
  );
  const offered = suggest(
    fromShop ? [...new Set([fromShop, ...known])] : known,
    typed,
    MAX_SUGGESTIONS
  );
  return (
    <View style={styles.field}>
      <DraftField autoCapitalize="words" {...props} />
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
