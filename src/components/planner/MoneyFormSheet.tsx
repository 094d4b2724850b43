import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { CurrencyButton } from '@/components/ui/CurrencyCode';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { currencyMeantBy, withoutOtherSign } from '@/domain/draft/formAmounts';
import type { MoneyFields } from '@/schemas/planForms';
import { deviceLocale } from '@/services/device/locale';

interface Parts<Form> {
  save: () => void;
  /** The amount with its currency beside it. */
  moneyField: ReactElement;
  /** The field that takes the keyboard. */
  focus: keyof Form | undefined;
}

interface Props<Form extends MoneyFields, Read> {
  title: string;
  /** The label of the amount field. */
  label: string;
  placeholder: string;
  firstFocus: keyof Form | undefined;
  form: UseFormReturn<Form, unknown, Read>;
  store: (values: Read) => Promise<unknown>;
  onClose: () => void;
  children: (parts: Parts<Form>) => ReactNode;
}

/** A short form that holds an amount in any currency. The currency picker replaces it while open. */
export function MoneyFormSheet<Form extends MoneyFields, Read>(
  props: Props<Form, Read>
): ReactElement {
  const { label, placeholder, firstFocus, children, ...sheet } = props;
  const { control, setValue, clearErrors } = sheet.form as unknown as UseFormReturn<MoneyFields>;
  const locale = deviceLocale();
  const [amount, chosen] = useWatch({ control, name: ['amount', 'currency'] });
  const currency = currencyMeantBy(amount, chosen, locale);
  const [choosing, setChoosing] = useState(false);
  const [focus, setFocus] = useState(firstFocus);

  const choose = (code: string): void => {
    setValue('amount', withoutOtherSign(amount, code, locale));
    setValue('currency', code, { shouldDirty: true });
    clearErrors('amount');
  };
  const comeBack = (): void => {
    setFocus('amount');
    setChoosing(false);
  };

  if (choosing) {
    return <CurrencySheet title="Currency" value={currency} onChoose={choose} onClose={comeBack} />;
  }
  const renderMoneyField = (save: () => void): ReactElement => (
    <FormField
      control={control}
      name="amount"
      label={label}
      placeholder={placeholder}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      autoFocus={focus === 'amount'}
      onSubmitEditing={save}
      trailing={<CurrencyButton label="Currency" code={currency} onOpen={setChoosing} />}
    />
  );
  return (
    <FormSheet {...sheet}>
      {(save) => children({ save, moneyField: renderMoneyField(save), focus })}
    </FormSheet>
  );
}
