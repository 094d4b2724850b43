import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import { formatShortDay } from '@/domain/dates/dates';
import { formatMoney } from '@/domain/money/money';
import { nameVariant } from '@/domain/page/variants';
import { comfortLostBy, stockNews } from '@/domain/prices/priceCheck';
import {
  CHECK_FAILURES,
  describeDoubts,
  describeFound,
  describePriceChange,
  describeSaved,
  describeSource,
  STOCK_NAMES,
} from '@/domain/prices/priceCheckWords';
import { getPriceHistory } from '@/domain/prices/priceHistory';
import type { Money } from '@/domain/types';
import { usePriceHistories } from '@/hooks/library/useLibrary';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { outline, radius, row, sizes, spacing, tones } from '@/theme';
import type { CheckResult } from './useCheckResults';

interface Props {
  result: CheckResult;
  /** It is the only wish that was checked. */
  alone: boolean;
  onToggle: (result: CheckResult, price: Money) => void;
  onAcceptPage: () => void;
  onPickVariant: (result: CheckResult) => void;
}

/** What one wish's page said, with a tick for each price that could be taken. */
export function CheckedRow(props: Props): ReactElement {
  const { result, alone, onToggle, onAcceptPage, onPickVariant } = props;
  const { check, ticked, choices } = result;
  const { wish, verdict, newPrices, holdsSaved, failure } = check;
  const locale = deviceLocale();
  const today = useToday();
  // Kept from the first render, so that taking the new price does not change the text.
  const [[saved]] = useState(getPriceHistory(wish, usePriceHistories().get(wish.id)).slice(-1));
  const since = saved ? formatShortDay(saved.day, today, locale) : null;
  const variant = check.variant && (nameVariant(check.variant) || null);
  const stock = stockNews(check);
  const doubts = describeDoubts(check);
  const change = describePriceChange(check, locale);
  const finding = failure
    ? `${CHECK_FAILURES[failure]}.`
    : holdsSaved && describeSaved(check, since, locale);
  const found = newPrices.map((price) => describeFound(check, price, since, locale));
  const announcement = [variant, stock && STOCK_NAMES[stock], ...doubts, finding, ...found];
  useAnnouncement(alone ? announcement.filter(Boolean).join(' ') : undefined);
  const pickLabel = check.choices.length > 0 ? 'Choose size or colour' : 'Change size or colour';

  const renderPrice = (price: Money, at: number): ReactElement => {
    const comfort = comfortLostBy(wish, price);
    const warning =
      comfort &&
      `Clears your price comfort of ${formatMoney(comfort.amount, comfort.currency, locale)}`;
    return (
      <TickRow
        key={at}
        label={[!alone && wish.name, found[at], change, warning].filter(Boolean).join(', ')}
        ticked={price === ticked}
        onToggle={() => onToggle(result, price)}
      >
        <Text variant={alone ? 'strong' : 'small'}>{found[at]}</Text>
        {(change ?? warning) !== null && (
          <Text variant="small" style={verdict === 'fell' ? styles.good : styles.warning}>
            {change ?? warning}
          </Text>
        )}
      </TickRow>
    );
  };

  return (
    <View style={!alone && styles.listed}>
      <View accessible role={alone ? 'status' : undefined} style={styles.summary}>
        <View style={styles.product}>
          <Picture small imagePath={wish.imagePath} name={wish.name} style={styles.picture} />
          <View style={styles.names}>
            <Text variant="strong" numberOfLines={2}>
              {wish.name}
            </Text>
            {variant !== null && <Text variant="small">{variant}</Text>}
            <Text variant="small" quiet numberOfLines={3}>
              {describeSource(check)}
            </Text>
          </View>
        </View>
        {stock && <Badge tone={stock === 'soldOut' ? 'red' : 'green'} label={STOCK_NAMES[stock]} />}
        {doubts.map((doubt) => (
          <Text key={doubt} variant="small" style={styles.warning}>
            {doubt}
          </Text>
        ))}
        {finding && <Text variant={alone ? 'strong' : 'small'}>{finding}</Text>}
      </View>
      {newPrices.map(renderPrice)}
      {check.doubts.includes('otherProduct') && (
        <Button
          kind="outlined"
          label="Use this page"
          spokenLabel={alone ? undefined : `Use this page for ${wish.name}`}
          onPress={onAcceptPage}
          style={styles.action}
        />
      )}
      {choices.length > 0 && (
        <Button
          kind="outlined"
          label={pickLabel}
          spokenLabel={alone ? pickLabel : `${pickLabel} of ${wish.name}`}
          onPress={() => onPickVariant(result)}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  listed: { paddingVertical: spacing.sm },
  summary: { gap: spacing.xs },
  product: { ...row, gap: spacing.sm, paddingBottom: spacing.xs },
  picture: { ...outline, width: sizes.field, aspectRatio: 1, borderRadius: radius.sm },
  names: { flex: 1 },
  action: { marginTop: spacing.sm },
  good: { color: tones.green.text },
  warning: { color: tones.amber.text },
});
