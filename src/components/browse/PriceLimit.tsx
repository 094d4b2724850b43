import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { CurrencyCode } from '@/components/ui/CurrencyCode';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { currencyMeantBy } from '@/domain/draft/formAmounts';
import type { Money } from '@/domain/types';
import type { MoneyFields } from '@/schemas/planForms';
import { deviceLocale } from '@/services/device/locale';

interface Props {
  form: UseFormReturn<MoneyFields, unknown, Money | null>;
  /** Those to choose from. With one there is no choice. */
  currencies: readonly string[];
  onSubmit: () => void;
}

/** The filter sheet's "Price up to". Nothing is converted, so a limit is in one currency. */
export function PriceLimit({ form, currencies, onSubmit }: Props): ReactElement {
  const { control, setValue } = form;
  const [amount, chosen] = useWatch({ control, name: ['amount', 'currency'] });
  const currency = currencyMeantBy(amount, chosen, deviceLocale());
  // A typed sign has made the choice.
  const signed = currencyMeantBy(amount, '', deviceLocale()) !== '';
  const mixed = amount !== '' && currencies.some((code) => code !== currency);
  return (
    <FormField
      control={control}
      name="amount"
      label="Price up to"
      placeholder="Any price"
      inputMode="decimal"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      trailing={<CurrencyCode code={currency} />}
      below={() =>
        mixed && (
          <>
            {!signed && (
              <ChipRow role="radiogroup" label="Currency">
                {currencies.map((code) => (
                  <Chip
                    key={code}
                    role="radio"
                    label={code}
                    chosen={code === currency}
                    onPress={() => setValue('currency', code, { shouldValidate: true })}
                  />
                ))}
              </ChipRow>
            )}
            <Text variant="caption" quiet>
              Wishes in other currencies are left out.
            </Text>
          </>
        )
      }
    />
  );
}
