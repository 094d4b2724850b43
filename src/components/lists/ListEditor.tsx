import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { MoneyFormSheet } from '@/components/planner/MoneyFormSheet';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';
import { isNameInUse } from '@/domain/library/lists';
import { amountAsText } from '@/domain/money/money';
import { valuesInUse } from '@/domain/wish/suggestions';
import type { Wishlist } from '@/domain/types';
import { listEditorSchema, type ListFields } from '@/schemas/planForms';
import { deviceLocale } from '@/services/device/locale';
import { createList, editList } from '@/stores/actions/listActions';
import { allLists, allWishes } from '@/stores/library/libraryStore';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { TagPicker } from './TagPicker';

interface Props {
  /** None makes a new list. */
  list?: Wishlist;
  /** Why a list is asked for. */
  reason?: string;
  /** Puts the keyboard on the budget, and not on the name. */
  forBudget?: boolean;
  onSaved?: (list: Wishlist) => void;
  onClose: () => void;
}

function likeliestCurrency(list: Wishlist | undefined): string {
  if (list?.budget) return list.budget.currency;
  const priced = allWishes().filter((wish) => wish.wishlistId === list?.id && wish.price !== null);
  return valuesInUse(priced, 'currency')[0] ?? useSettingsStore.getState().defaultCurrency;
}

export function ListEditor({ list, reason, forBudget, onSaved, onClose }: Props): ReactElement {
  const locale = deviceLocale();
  const [defaultValues] = useState(() => ({
    name: list?.name ?? '',
    tag: list?.tag ?? null,
    amount: amountAsText(list?.budget?.amount ?? null, locale),
    currency: likeliestCurrency(list),
  }));
  const form = useForm({ resolver: zodResolver(listEditorSchema(locale)), defaultValues });
  const { control } = form;
  // As they were before Save, which would have the new list take its own name.
  const [lists] = useState(allLists);
  const saved = useRef<Wishlist>(null);

  const store = async (fields: ListFields): Promise<void> => {
    saved.current = await (list ? editList(list.id, fields) : createList(fields));
  };
  const close = (): void => {
    onClose();
    if (saved.current) onSaved?.(saved.current);
  };

  return (
    <MoneyFormSheet
      title={list ? 'Edit list' : 'New list'}
      label="Budget (optional)"
      placeholder="No budget"
      firstFocus={forBudget ? 'amount' : 'name'}
      form={form}
      store={store}
      onClose={close}
    >
      {({ save, moneyField, focus }) => (
        <>
          {reason !== undefined && <Text quiet>{reason}</Text>}
          <FormField
            control={control}
            name="name"
            label="Name"
            limit={LIMITS.listName}
            placeholder="Birthday, Home office…"
            autoFocus={focus === 'name'}
            returnKeyType="done"
            onSubmitEditing={save}
            below={(name) =>
              isNameInUse(lists, name, list?.id) && (
                <Notice text="Another list already has this name." />
              )
            }
          />
          {moneyField}
          <Controller
            control={control}
            name="tag"
            render={({ field }) => <TagPicker value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
    </MoneyFormSheet>
  );
}
