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
import { comfortLostBy, type PriceCheck, type Verdict } from '@/domain/prices/priceCheck';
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
import { PickVariantSheet } from './PickVariantSheet';
import { useCheckResults, type CheckResult } from './useCheckResults';

interface Props {
  checks: readonly PriceCheck[];
  /** How many wishes were to be checked. After Cancel there are fewer checks. */
  asked: number;
  /** How many were skipped, because they have no link or are already bought. */
  leftOut: number;
  onClose: () => void;
}

type Group = [name: string, results: CheckResult[]];

function groupByVerdict(results: readonly CheckResult[]): Group[] {
  const byVerdict = groupBy(results, ({ check }) => check.verdict);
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

/** What the pages said. The ticked prices are taken in one batch. */
export function CheckedPrices(props: Props): ReactElement {
  const { checks, asked, leftOut, onClose } = props;
  const locale = deviceLocale();
  const { results, toggle, acceptPage, pickVariant } = useCheckResults(checks);
  const groups = useMemo(() => groupByVerdict(results), [results]);
  const [picking, setPicking] = useState<CheckResult | null>(null);
  const [saving, run] = useSingleRun();

  // Only a wish checked alone has room to be asked for its comfort in the new currency.
  const alone = asked + leftOut === 1 ? results[0] : undefined;
  const newCurrency =
    alone?.ticked && comfortLostBy(alone.check.wish, alone.ticked) ? alone.ticked.currency : null;
  const form = useForm({
    resolver: zodResolver(comfortFormSchema(locale, newCurrency ?? '')),
    defaultValues: { amount: '' },
  });

  const togglePrice = (result: CheckResult, price: Money): void => {
    toggle(result, price);
    if (price === result.ticked || price.currency !== newCurrency) form.reset();
  };
  const taken = results.flatMap(({ check, ticked }) =>
    ticked ? { wish: check.wish, price: ticked, pageName: check.title } : []
  );
  const take = form.handleSubmit(async ({ amount: comfort }) => {
    if (await takePrices(taken.map((one) => ({ ...one, comfort })))) onClose();
  });

  const summary = summarizeChecks(groups, props, locale);
  useAnnouncement(alone ? undefined : summary);

  const renderResult = (result: CheckResult): ReactElement => (
    <CheckedRow
      result={result}
      alone={!!alone}
      onToggle={togglePrice}
      onAcceptPage={() => run(() => acceptPage(result))}
      onPickVariant={setPicking}
    />
  );
  const size = taken.length;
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

  const sheetProps = { footer, covered: picking !== null, onClose };
  const sheet = alone ? (
    <Sheet title="Check price" {...sheetProps}>
      {renderResult(alone)}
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
      {alone.check.verdict !== 'unchanged' && size === 0 && alone.check.failure !== 'offline' && (
        <Button
          kind="plain"
          icon="open-outline"
          label="Open link"
          onPress={() => openWishLink(alone.check.wish)}
        />
      )}
    </Sheet>
  ) : (
    <SheetList
      title="Prices checked"
      holdsWork
      header={
        <Text variant="small" quiet>
          {summary}
        </Text>
      }
      groups={groups}
      keyOf={({ check }) => check.wish.id}
      renderItem={renderResult}
      {...sheetProps}
    />
  );
  const stopPicking = (): void => setPicking(null);
  // The results stay mounted under the picker, so that a long list keeps its scroll position.
  return (
    <>
      {sheet}
      {picking && (
        <PickVariantSheet
          result={picking}
          onPick={(variant) => run(() => pickVariant(picking, variant).then(stopPicking))}
          onClose={stopPicking}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } });
