import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import { formatShortDay } from '@/domain/dates/dates';
import { shopHost } from '@/domain/links/links';
import { formatMoney } from '@/domain/money/money';
import { strandedComfort, type PriceCheck } from '@/domain/prices/priceCheck';
import {
  CHECK_FAILURES,
  describeDoubts,
  describeFound,
  describeMove,
  describeSaved,
  STOCK_NAMES,
} from '@/domain/prices/priceCheckWords';
import { getPriceHistory } from '@/domain/prices/priceHistory';
import { inSentence } from '@/domain/text/text';
import type { Money } from '@/domain/types';
import { usePriceHistories } from '@/hooks/library/useLibrary';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { spacing, tones } from '@/theme';

interface Props {
  check: PriceCheck;
  /** The only wish that was checked, which needs no naming. */
  alone: boolean;
  ticked: Money | undefined;
  onToggle: (check: PriceCheck, price: Money) => void;
}

/** What one wish's page said, with a tick for each price that could be taken. */
export function CheckedRow({ check, alone, ticked, onToggle }: Props): ReactElement {
  const { wish, title, verdict, newPrices, holdsSaved, stock, failure } = check;
  const locale = deviceLocale();
  const today = useToday();
  const [[saved]] = useState(getPriceHistory(wish, usePriceHistories().get(wish.id)).slice(-1));
  const since = saved ? formatShortDay(saved.day, today, locale) : null;
  const doubts = describeDoubts(check);
  const move = describeMove(check, locale);
  const finding = failure
    ? `${CHECK_FAILURES[failure]}.`
    : holdsSaved && describeSaved(check, since, locale);
  const found = newPrices.map((price) => describeFound(check, price, since, locale));
  const spoken = [stock && STOCK_NAMES[stock], ...doubts, finding, ...found].filter(Boolean);
  useAnnouncement(alone ? spoken.join(' ') : undefined);

  const drawPrice = (price: Money, at: number): ReactElement => {
    const comfort = strandedComfort(wish, price);
    const warning =
      comfort &&
      `Clears your price comfort of ${formatMoney(comfort.amount, comfort.currency, locale)}`;
    return (
      <TickRow
        key={at}
        label={[!alone && wish.name, found[at], move, warning].filter(Boolean).join(', ')}
        ticked={price === ticked}
        onToggle={() => onToggle(check, price)}
      >
        <Text variant={alone ? 'strong' : 'small'}>{found[at]}</Text>
        {(move ?? warning) !== null && (
          <Text variant="small" style={verdict === 'fell' ? styles.good : styles.warning}>
            {move ?? warning}
          </Text>
        )}
      </TickRow>
    );
  };

  return (
    <View style={!alone && styles.listed}>
      <View accessible role={alone ? 'status' : undefined} style={styles.words}>
        {!alone && (
          <Text variant="strong" numberOfLines={2}>
            {wish.name}
          </Text>
        )}
        <Text variant={alone ? 'body' : 'small'} quiet numberOfLines={3}>
          {title === null ? shopHost(wish.url) : `${shopHost(wish.url)}: ${inSentence(title)}`}
        </Text>
        {stock && <Badge tone={stock === 'soldOut' ? 'red' : 'green'} label={STOCK_NAMES[stock]} />}
        {doubts.map((doubt) => (
          <Text key={doubt} variant="small" style={styles.warning}>
            {doubt}
          </Text>
        ))}
        {finding && <Text variant={alone ? 'strong' : 'small'}>{finding}</Text>}
      </View>
      {newPrices.map(drawPrice)}
    </View>
  );
}

const styles = StyleSheet.create({
  listed: { paddingVertical: spacing.sm },
  words: { gap: spacing.xs },
  good: { color: tones.green.text },
  warning: { color: tones.amber.text },
});
