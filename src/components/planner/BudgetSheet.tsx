import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { FormSheet } from '@/components/ui/FormSheet';
import { SelectBox } from '@/components/ui/SelectBox';
import { Text } from '@/components/ui/Text';
import { amountAsText } from '@/domain/money';
import { valuesInUse } from '@/domain/suggestions';
import { quoted } from '@/domain/text';
import { readTypedAmount } from '@/domain/typedAmount';
import type { Wishlist } from '@/domain/types';
import { budgetFormSchema } from '@/schemas/planForms';
import { deviceLocale } from '@/services/device/locale';
import { allWishes } from '@/stores/library/libraryStore';
import { editList } from '@/stores/actions/listActions';
import { tellIfFails } from '@/stores/screen/messageStore';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { AmountField } from './AmountField';

function likeliestCurrency({ id, budget }: Wishlist): string {
  const priced = allWishes().filter((wish) => wish.wishlistId === id && wish.price !== null);
  return (
    budget?.currency ??
    valuesInUse(priced, 'currency')[0] ??
    useSettingsStore.getState().defaultCurrency
  );
}

export function BudgetSheet({
  list,
  onClose,
}: {
  list: Wishlist;
  onClose: () => void;
}): ReactElement {
  const locale = deviceLocale();
  const [defaultValues] = useState(() => ({
    amount: amountAsText(list.budget?.amount ?? null, locale),
    currency: likeliestCurrency(list),
  }));
  const form = useForm({ resolver: zodResolver(budgetFormSchema(locale)), defaultValues });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [choosing, setChoosing] = useState(false);

  const store = (changes: Pick<Wishlist, 'budget'>): Promise<unknown> => editList(list.id, changes);
  const choose = (code: string): void => {
    form.setValue('currency', code, { shouldDirty: true });
    form.clearErrors();
  };
  const followTypedCurrency = (text: string): void => {
    form.setValue('amount', text, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
    const typed = readTypedAmount(text, locale);
    if (typed.ok && typed.currency !== null) choose(typed.currency);
  };

  if (choosing) {
    return (
      <CurrencySheet
        title="Budget currency"
        value={currency}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    );
  }
  return (
    <FormSheet
      title={`Budget for ${quoted(list.name)}`}
      form={form}
      store={store}
      onClose={onClose}
    >
      {(save) => (
        <>
          <AmountField
            control={form.control}
            label="Budget"
            placeholder="The most to spend"
            autoFocus
            onChangeText={followTypedCurrency}
            onSubmitEditing={save}
            beside={
              <SelectBox label="Currency" value={currency} onPress={() => setChoosing(true)} />
            }
          />
          <Text variant="small" quiet>
            What you buy from this list counts against it.
          </Text>
          {list.budget && (
            <Button
              kind="plain"
              label="Remove budget"
              onPress={() => tellIfFails(store({ budget: null }).then(onClose))}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
