import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { DraftView } from '@/domain/draft/draftView';
import {
  heldChoice,
  OTHER_FIELD,
  variantOptions,
  type VariantOption,
} from '@/domain/draft/variantOptions';
import { optionKey, varyingFields, type VariantField } from '@/domain/page/variants';
import { quoted } from '@/domain/text/text';
import type { Variant } from '@/domain/types';
import { chooseOption } from '@/stores/edit';
import { spacing } from '@/theme';
import { useDraftView, useFieldValue, type Editor } from './useEditor';
import { AVAILABILITY_NOTES, OPTION_NOUNS, VariantSheet } from './VariantSheet';

/** About three lines of chips, counted in characters. */
const ROW_CAPACITY = 120;
/** The room that a chip takes besides its label, in characters. */
const CHIP_PADDING = 6;

const chipWidth = ({ value, availability }: VariantOption): number =>
  CHIP_PADDING + Math.max(value.length, AVAILABILITY_NOTES[availability]?.length ?? 0);

/** As many of the first options as fit. */
function fittingOptions(options: VariantOption[], capacity: number): VariantOption[] {
  let used = 0;
  return options.filter((option) => (used += chipWidth(option)) <= capacity);
}

/** All the options if they fit. A long row keeps its first few, and the chosen one. */
function optionsInRow(options: VariantOption[], chosen?: VariantOption): VariantOption[] {
  if (fittingOptions(options, ROW_CAPACITY).length >= options.length - 1) return options;
  const first = fittingOptions(options, ROW_CAPACITY / 2);
  return !chosen || first.includes(chosen) ? first : [...first.slice(0, -1), chosen];
}

/** A row of colours and a row of sizes, while the form has the link of a page that lists several. */
export const VariantChoices = memo(function VariantChoices({
  editor,
}: {
  editor: Editor;
}): ReactElement | null {
  const variants = useDraftView(
    editor,
    ({ hasPageLink, draft }) => hasPageLink && draft.page?.details.variants
  );
  const hint = useDraftView(editor, describeOpenChoice);
  if (!variants || varyingFields(variants).length === 0) return null;
  return (
    <View style={styles.rows}>
      <OptionRow editor={editor} field="color" variants={variants} />
      <OptionRow editor={editor} field="size" variants={variants} />
      {hint !== null && (
        <Text variant="small" quiet aria-live="polite">
          {hint}
        </Text>
      )}
    </View>
  );
});

/** Says why the page gives no price for the size and the colour in the form. */
function describeOpenChoice({ match, form }: DraftView): string | null {
  if (!match) return null;
  const { unlisted, offer, candidates } = match;
  const names = unlisted.map((field) => `the ${OPTION_NOUNS[field]} ${quoted(form[field].trim())}`);
  if (names.length > 0) return `The page doesn't list ${names.join(' in ')}.`;
  if (offer.price !== null || candidates.every(({ price }) => price === null)) return null;
  const [open] = varyingFields(candidates);
  return open ? `The page's price depends on the ${OPTION_NOUNS[open]}.` : null;
}

interface RowProps {
  editor: Editor;
  field: VariantField;
  variants: Variant[];
}

function OptionRow({ editor, field, variants }: RowProps): ReactElement | null {
  const key = optionKey(useFieldValue(editor, field));
  const other = useDraftView(editor, (view) => heldChoice(view)[OTHER_FIELD[field]]);
  const options = useMemo(() => variantOptions(variants, field, other), [variants, field, other]);
  const [showingAll, setShowingAll] = useState(false);
  const choose = useCallback(
    (value: string) => chooseOption(editor.id, field, value),
    [editor, field]
  );
  if (options.length === 0) return null;

  const title = `Choose a ${OPTION_NOUNS[field]}`;
  const chosen = options.find(({ value }) => optionKey(value) === key);
  const shown = optionsInRow(options, chosen);
  return (
    <Field label={title}>
      <ChipRow role="radiogroup" label={title}>
        {shown.map((option) => (
          <OptionChip key={option.value} {...option} chosen={option === chosen} onChoose={choose} />
        ))}
        {shown.length < options.length && (
          <Chip
            label={`All ${options.length} ${OPTION_NOUNS[field]}s`}
            onPress={() => setShowingAll(true)}
          />
        )}
      </ChipRow>
      {showingAll && (
        <VariantSheet
          field={field}
          options={options}
          chosen={chosen}
          onChoose={choose}
          onClose={() => setShowingAll(false)}
        />
      )}
    </Field>
  );
}

interface ChipProps extends VariantOption {
  chosen: boolean;
  onChoose: (value: string) => void;
}

/** Memoized, so that a choice redraws only the chips that it changes. */
const OptionChip = memo(function OptionChip(props: ChipProps): ReactElement {
  const { value, availability, chosen, onChoose } = props;
  return (
    <Chip
      role="radio"
      label={value}
      note={AVAILABILITY_NOTES[availability]}
      chosen={chosen}
      onPress={() => onChoose(value)}
    />
  );
});

const styles = StyleSheet.create({ rows: { gap: spacing.md, paddingVertical: spacing.sm } });
