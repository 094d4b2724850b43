import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ComfortText } from '@/components/ui/ComfortText';
import { Text } from '@/components/ui/Text';
import { fullPrice } from '@/domain/wish/cost';
import { formatShortDay } from '@/domain/dates/dates';
import { formatMoney } from '@/domain/money/money';
import type { Wish } from '@/domain/types';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { row, spacing } from '@/theme';

/** What it is and what it costs, whatever its status. */
export function Headline({ wish }: { wish: Wish }): ReactElement {
  const { name, brand, size, color, quantity, soldOutOn, price, priceComfort, currency } = wish;
  const locale = deviceLocale();
  const today = useToday();
  const traits = [size && `Size: ${size}`, color && `Colour: ${color}`];
  const badges = [...traits, quantity > 1 && `Quantity: ${quantity}`].flatMap((one) => one || []);
  const all = quantity > 1 && fullPrice(wish);
  return (
    <View style={styles.headline}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.6} selectable>
        {name}
      </Text>
      {brand !== null && (
        <Text quiet selectable>
          {brand}
        </Text>
      )}
      {(badges.length > 0 || soldOutOn !== null) && (
        <View style={styles.badges}>
          {badges.map((label) => (
            <Badge key={label} label={label} />
          ))}
          {soldOutOn !== null && (
            // After a purchase the badge stays, without its colour, so the status row does not move.
            <Badge
              tone={wish.status === 'purchased' ? undefined : 'red'}
              label={`Sold out on ${formatShortDay(soldOutOn, today, locale)}`}
            />
          )}
        </View>
      )}
      <View>
        <Text variant="heading" quiet={price === null}>
          {price === null ? 'No price' : formatMoney(price, currency, locale)}
          {all && (
            <Text variant="small" quiet>
              {` each, ${formatMoney(all.amount, currency, locale)} for ${quantity}`}
            </Text>
          )}
        </Text>
        <ComfortText
          variant="small"
          price={price}
          priceComfort={priceComfort}
          currency={currency}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  badges: { ...row, flexWrap: 'wrap', gap: spacing.xs },
});
