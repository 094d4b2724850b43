import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { AMOUNTS_IN_CURRENCY } from '@/domain/drafts';
import { amountAsText, formatMoney } from '@/domain/money';
import { amountFault, amountOf } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { editFields } from '@/stores/edit';
import { centered, sizes } from '@/theme';
import { TextField, type TextFieldProps } from './TextField';
import { useFieldValue } from './useFieldValue';

/** An amount in the wish's currency. After that changes, the user says what becomes of it. */
export function AmountField(
  props: TextFieldProps & { name: (typeof AMOUNTS_IN_CURRENCY)[number] | 'amountPaid' }
): ReactElement {
  const { editor, name, label } = props;
  const locale = deviceLocale();
  const currency = useFieldValue(editor, 'currency');
  const typed = useFieldValue(editor, name);
  const amount = amountOf(typed, locale);
  const set = (text: string): boolean => editFields(editor.id, { [name]: text });
  return (
    <>
      <TextField
        inputMode="decimal"
        beside={
          <View style={styles.code}>
            <Text quiet>{currency}</Text>
          </View>
        }
        {...props}
      />
      {amount !== null && amountFault(typed, currency, locale) !== null && (
        <ChipRow>
          <Chip
            label={`Make it ${formatMoney(amount, currency, locale)}`}
            onPress={() => set(amountAsText(amount, locale))}
          />
          <Chip
            label="Clear"
            spokenLabel={`Clear ${label.toLowerCase()}`}
            onPress={() => set('')}
          />
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { ...centered, minWidth: sizes.touch } });
