import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { MoneyFormSheet } from '@/components/planner/MoneyFormSheet';
import { Button } from '@/components/ui/Button';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field } from '@/components/ui/Field';
import { Row, RowGroup } from '@/components/ui/Rows';
import { formatDay } from '@/domain/dates/dates';
import { amountAsText, formatMoney } from '@/domain/money/money';
import { correctedPurchase, type PurchaseFacts } from '@/domain/wish/purchase';
import type { Wish } from '@/domain/types';
import { useToday } from '@/hooks/device/useToday';
import { purchaseFormSchema } from '@/schemas/planForms';
import { deviceLocale } from '@/services/device/locale';
import { changeWish } from '@/stores/actions/wishActions';

type Part = 'amount' | 'day';

/** What was paid and when, each a tap from being corrected. */
export function Purchase({ wish }: { wish: Wish }): ReactElement {
  const [editing, setEditing] = useState<Part | null>(null);
  const { paid, purchasedOn } = wish;
  return (
    <>
      <RowGroup caption="Purchase">
        <Row
          label="Amount paid"
          value={
            paid === null ? 'Not given' : formatMoney(paid.amount, paid.currency, deviceLocale())
          }
          onPress={() => setEditing('amount')}
        />
        <Row
          label="Purchased on"
          value={purchasedOn === null ? 'Not given' : formatDay(purchasedOn, deviceLocale())}
          onPress={() => setEditing('day')}
        />
      </RowGroup>
      {editing && <PurchaseSheet wish={wish} first={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

interface SheetProps {
  wish: Wish;
  first: Part;
  onClose: () => void;
}

function PurchaseSheet({ wish, first, onClose }: SheetProps): ReactElement {
  const locale = deviceLocale();
  const today = useToday();
  const day = wish.purchasedOn ?? '';
  const { currency } = wish.paid ?? wish;
  const form = useForm({
    resolver: zodResolver(purchaseFormSchema(locale, day > today ? day : today)),
    defaultValues: { amount: amountAsText(wish.paid?.amount ?? null, locale), currency, day },
  });
  const store = (facts: PurchaseFacts): Promise<unknown> =>
    changeWish(wish.id, correctedPurchase(wish, facts));
  return (
    <MoneyFormSheet
      title={wish.quantity > 1 ? `What you paid for all ${wish.quantity}` : 'What you paid'}
      label="Amount paid"
      placeholder="Not given"
      firstFocus={first}
      form={form}
      store={store}
      onClose={onClose}
    >
      {({ moneyField }) => (
        <>
          {moneyField}
          <Controller
            control={form.control}
            name="day"
            render={({ field, fieldState }) => (
              <Field label="Purchased on" error={fieldState.error?.message}>
                <DateTimeInput
                  ref={field.ref}
                  mode="date"
                  label="Purchased on"
                  placeholder="Not given"
                  value={field.value || null}
                  onChange={(chosen) => field.onChange(chosen ?? '')}
                />
                {field.value !== '' && (
                  <Button
                    kind="plain"
                    label="I don't know the day"
                    onPress={() => field.onChange('')}
                  />
                )}
              </Field>
            )}
          />
        </>
      )}
    </MoneyFormSheet>
  );
}
