import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ComfortText } from '@/components/ui/ComfortText';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { fullPrice } from '@/domain/wish/cost';
import { formatShortDay } from '@/domain/dates/dates';
import { formatMoney } from '@/domain/money/money';
import type { Wish } from '@/domain/types';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { outline, radius, row, sizes, spacing } from '@/theme';

/** Over the question, a longer name is set smaller, to leave the answers in view. */
const LONG_NAME = 40;

/** What it is and what it costs, whatever its status. `compact` brings a small picture of its own. */
export function Headline({ wish, compact }: { wish: Wish; compact: boolean }): ReactElement {
  const { name, size, color, quantity, soldOutOn, price, priceComfort, currency } = wish;
  const locale = deviceLocale();
  const today = useToday();
  const traits = [size && `Size: ${size}`, color && `Colour: ${color}`];
  const badges = [...traits, quantity > 1 && `Quantity: ${quantity}`].flatMap((one) => one || []);
  const all = quantity > 1 && fullPrice(wish);
  return (
    <View style={row}>
      {compact && <Picture small imagePath={wish.imagePath} name={name} style={styles.thumbnail} />}
      <View style={styles.words}>
        <Text
          variant={!compact ? 'title' : name.length > LONG_NAME ? 'strong' : 'heading'}
          role="heading"
          maxFontSizeMultiplier={1.6}
          selectable
        >
          {name}
        </Text>
        {(badges.length > 0 || soldOutOn !== null) && (
          <View style={styles.badges}>
            {badges.map((label) => (
              <Badge key={label} label={label} />
            ))}
            {soldOutOn !== null && (
              // Quiet once bought. It keeps its place, so that the status under it does not move.
              <Badge
                tone={wish.status === 'purchased' ? undefined : 'red'}
                label={`Sold out on ${formatShortDay(soldOutOn, today, locale)}`}
              />
            )}
          </View>
        )}
        <View>
          <Text variant={compact ? 'subheading' : 'heading'} quiet={price === null}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    ...outline,
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    marginEnd: spacing.md,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: spacing.xs },
  badges: { ...row, flexWrap: 'wrap', gap: spacing.xs },
});
