import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import type { Money } from '@/domain/types';
import type { PriceLimitForm } from '@/schemas/filterForm';

interface Props {
  control: Control<PriceLimitForm, unknown, Money | null>;
  /** Those to choose from. With one there is no choice. */
  currencies: readonly string[];
  onSubmit: () => void;
}

/** The filter sheet's "Price up to". Nothing is converted, so a limit is in one currency. */
export function PriceLimit({ control, currencies, onSubmit }: Props): ReactElement {
  const { field: currency } = useController({ control, name: 'currency' });
  return (
    <FormField
      control={control}
      name="amount"
      label="Price up to"
      placeholder="Any price"
      inputMode="decimal"
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      beside={<Text>{currency.value}</Text>}
      below={(typed) =>
        typed !== '' &&
        currencies.length > 1 && (
          <>
            <ChipRow role="radiogroup" label="Currency">
              {currencies.map((code) => (
                <Chip
                  key={code}
                  role="radio"
                  label={code}
                  chosen={code === currency.value}
                  onPress={() => currency.onChange(code)}
                />
              ))}
            </ChipRow>
            <Text variant="caption" quiet>
              Wishes in other currencies are left out.
            </Text>
          </>
        )
      }
    />
  );
}
