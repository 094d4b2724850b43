import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { groupChecks, startsTicked, type FoundPrices, type PriceCheck } from '@/domain/priceCheck';
import { countWishes } from '@/domain/text';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSpoken } from '@/hooks/useSpoken';
import { deviceLocale } from '@/services/device/locale';
import { saveFailureText } from '@/stores/screen/messageStore';
import { takePrices } from '@/stores/actions/planActions';
import { spacing } from '@/theme';
import { CheckedRow } from './CheckedRow';
import { SheetList } from '@/components/ui/SheetList';

/** Each group, its caption, and its words after a count. */
const GROUPS = [
  ['fell', 'Fell', 'fell'],
  ['rose', 'Rose', 'rose'],
  ['first', 'First price', 'newly priced'],
  ['currency', 'Other currency', 'changed currency'],
  ['stayed', 'Stayed', 'stayed'],
  ['failed', 'Failed', 'failed'],
] as const;

interface Props {
  checks: readonly PriceCheck[];
  /** More than there are checks, after Cancel. */
  asked: number;
  /** Given, but with no link or already bought. */
  leftOut: number;
  onClose: () => void;
}

/** What fell, rose, stayed and failed. The ticked changes are taken in one batch. */
export function CheckedPrices({ checks, asked, leftOut, onClose }: Props): ReactElement {
  const locale = deviceLocale();
  const groups = useMemo(() => groupChecks(checks), [checks]);
  const [ticked, setTicked] = useState(() => new Set<PriceCheck>(checks.filter(startsTicked)));
  const [problem, setProblem] = useState<string>();
  const [saving, run] = useSingleRun();

  const toggle = (check: PriceCheck): void =>
    setTicked((before) => {
      const after = new Set(before);
      if (!after.delete(check)) after.add(check);
      return after;
    });
  const take = (): Promise<void> =>
    takePrices(
      ([...ticked] as FoundPrices[]).map(({ wish, prices: [price] }) => ({ wish, price }))
    ).then(onClose, (error: unknown) => setProblem(saveFailureText(error, 'changed')));

  const number = (count: number): string => count.toLocaleString(locale);
  const tally = GROUPS.flatMap(([group, , words]) =>
    groups[group].length > 0 ? `${number(groups[group].length)} ${words}` : []
  );
  const summary = [
    checks.length < asked &&
      `Stopped after ${number(checks.length)} of ${countWishes(asked, locale)}.`,
    `${tally.join(', ')}.`,
    leftOut > 0 && `Left out: ${number(leftOut)} bought or with no link.`,
  ]
    .filter(Boolean)
    .join(' ');
  useSpoken(summary);

  const prices = `${number(ticked.size)} new ${ticked.size === 1 ? 'price' : 'prices'}`;
  return (
    <SheetList
      title="Prices checked"
      holdsWork
      header={
        <Text variant="small" quiet>
          {summary}
        </Text>
      }
      groups={GROUPS.map(([group, caption]) => [caption, groups[group]])}
      keyOf={({ wish }) => wish.id}
      renderItem={(check) => (
        <CheckedRow check={check} ticked={ticked.has(check)} onToggle={() => toggle(check)} />
      )}
      footer={
        <View style={styles.footer}>
          <ErrorText>{problem}</ErrorText>
          {ticked.size > 0 ? (
            <Button label={`Use ${prices}`} busy={saving} onPress={() => run(take)} />
          ) : (
            <Button kind="outlined" label="Done" onPress={onClose} />
          )}
        </View>
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } });
