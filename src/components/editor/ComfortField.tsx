import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ComfortText } from '@/components/ui/ComfortText';
import { CurrencyCode } from '@/components/ui/CurrencyCode';
import { amountIn } from '@/domain/draft/formAmounts';
import { amountAsText, formatMoney } from '@/domain/money/money';
import { parseAmountField } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { editFields } from '@/stores/edit';
import { spacing } from '@/theme';
import { DraftField } from './DraftField';
import { useFieldValue, type Editor } from './useEditor';

/** An amount in the wish's currency. After that changes, the user says what becomes of it. */
export function ComfortField({ editor }: { editor: Editor }): ReactElement {
  const locale = deviceLocale();
  const currency = useFieldValue(editor, 'currency');
  const typed = useFieldValue(editor, 'priceComfort');
  const comfort = amountIn(currency, typed, locale);
  const amountInOtherCurrency = comfort === null ? parseAmountField(typed, locale) : null;
  const set = (priceComfort: string): boolean => editFields(editor.id, { priceComfort });
  return (
    <View style={styles.field}>
      <DraftField
        editor={editor}
        name="priceComfort"
        label="Price comfort"
        placeholder="What feels right to pay"
        inputMode="decimal"
        next="url"
        trailing={<CurrencyCode code={currency} />}
      />
      <ComfortGap editor={editor} comfort={comfort} />
      {amountInOtherCurrency !== null && (
        <ChipRow>
          <Chip
            label={`Make it ${formatMoney(amountInOtherCurrency, currency, locale)}`}
            onPress={() => set(amountAsText(amountInOtherCurrency, locale))}
          />
          <Chip label="Clear" spokenLabel="Clear price comfort" onPress={() => set('')} />
        </ChipRow>
      )}
    </View>
  );
}

/** A separate component, so that a keystroke in Price redraws only this. */
function ComfortGap({ editor, comfort }: { editor: Editor; comfort: number | null }): ReactElement {
  const currency = useFieldValue(editor, 'currency');
  const price = amountIn(currency, useFieldValue(editor, 'price'), deviceLocale());
  return <ComfortText variant="small" price={price} priceComfort={comfort} currency={currency} />;
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
