import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CurrencyCode } from '@/components/ui/CurrencyCode';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/domain/utils/groupBy';
import {
  strandedComfort,
  surePrice,
  type PriceCheck,
  type Verdict,
} from '@/domain/prices/priceCheck';
import { VERDICT_NAMES } from '@/domain/prices/priceCheckWords';
import { countWishes } from '@/domain/text/text';
import type { Money } from '@/domain/types';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { comfortFormSchema } from '@/schemas/planForms';
import { deviceLocale } from '@/services/device/locale';
import { takePrices } from '@/stores/actions/priceActions';
import { spacing } from '@/theme';
import { CheckedRow } from './CheckedRow';
import { openWishLink } from './openWishLink';

interface Props {
  checks: readonly PriceCheck[];
  /** More than there are checks, after Cancel. */
  asked: number;
  /** Given, but with no link or already bought. */
  leftOut: number;
  onClose: () => void;
}

type Group = [name: string, checks: PriceCheck[]];

function grouped(checks: readonly PriceCheck[]): Group[] {
  const byVerdict = groupBy(checks, ({ verdict }) => verdict);
  return (Object.keys(VERDICT_NAMES) as Verdict[])
    .map((verdict): Group => [VERDICT_NAMES[verdict], byVerdict.get(verdict) ?? []])
    .filter(([, some]) => some.length > 0);
}

function summarizeChecks(
  groups: Group[],
  { checks, asked, leftOut }: Props,
  locale: string
): string {
  const number = (count: number): string => count.toLocaleString(locale);
  const tally = groups.map(([name, { length }]) => `${number(length)} ${name.toLowerCase()}`);
  return [
    checks.length < asked &&
      `Stopped after ${number(checks.length)} of ${countWishes(asked, locale)}.`,
    `${tally.join(', ')}.`,
    leftOut > 0 && `Left out: ${number(leftOut)} bought or with no link.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function sureTicks(checks: readonly PriceCheck[]): Map<PriceCheck, Money> {
  return new Map(
    checks.flatMap((check) => {
      const price = surePrice(check);
      return price ? [[check, price]] : [];
    })
  );
}

/** What the pages said. The ticked prices are taken in one batch. */
export function CheckedPrices(props: Props): ReactElement {
  const { checks, asked, leftOut, onClose } = props;
  const locale = deviceLocale();
  const groups = useMemo(() => grouped(checks), [checks]);
  const [ticked, setTicked] = useState(() => sureTicks(checks));
  const [saving, run] = useSingleRun();

  // Only a wish checked alone has room to be asked for its comfort in the new currency.
  const alone = asked + leftOut === 1 ? checks[0] : undefined;
  const chosen = alone && ticked.get(alone);
  const newCurrency = chosen && strandedComfort(alone.wish, chosen) ? chosen.currency : null;
  const form = useForm({
    resolver: zodResolver(comfortFormSchema(locale, newCurrency ?? '')),
    defaultValues: { amount: '' },
  });

  const toggle = (check: PriceCheck, price: Money): void => {
    const after = new Map(ticked);
    if (after.get(check) === price) after.delete(check);
    else after.set(check, price);
    setTicked(after);
    if (after.get(check)?.currency !== newCurrency) form.reset();
  };
  const take = form.handleSubmit(async ({ amount: comfort }) => {
    const taken = [...ticked].map(([{ wish }, price]) => ({ wish, price, comfort }));
    if (await takePrices(taken)) onClose();
  });

  const summary = summarizeChecks(groups, props, locale);
  useAnnouncement(alone ? undefined : summary);
  const draw = (check: PriceCheck): ReactElement => (
    <CheckedRow check={check} alone={!!alone} ticked={ticked.get(check)} onToggle={toggle} />
  );
  const { size } = ticked;
  const prices = alone
    ? 'new price'
    : `${size.toLocaleString(locale)} new price${size > 1 ? 's' : ''}`;
  const footer = (
    <View style={styles.footer}>
      {size > 0 && <Button label={`Use ${prices}`} busy={saving} onPress={() => run(take)} />}
      {(size === 0 || alone) && (
        <Button kind="outlined" label={size > 0 ? 'Keep as it is' : 'Done'} onPress={onClose} />
      )}
    </View>
  );

  if (alone) {
    return (
      <Sheet title="Check price" footer={footer} onClose={onClose}>
        {draw(alone)}
        {newCurrency !== null && (
          <FormField
            control={form.control}
            name="amount"
            label="Price comfort"
            placeholder="None"
            inputMode="decimal"
            returnKeyType="done"
            trailing={<CurrencyCode code={newCurrency} />}
          />
        )}
        {alone.verdict !== 'stayed' && size === 0 && alone.failure !== 'offline' && (
          <Button
            kind="plain"
            icon="open-outline"
            label="Open link"
            onPress={() => openWishLink(alone.wish)}
          />
        )}
      </Sheet>
    );
  }
  return (
    <SheetList
      title="Prices checked"
      holdsWork
      header={
        <Text variant="small" quiet>
          {summary}
        </Text>
      }
      groups={groups}
      keyOf={({ wish }) => wish.id}
      renderItem={draw}
      footer={footer}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } });
