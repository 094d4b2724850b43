import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { gapBetween, describeGap } from '@/domain/money/money';
import type { Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { tones } from '@/theme';

interface Props extends Pick<Wish, 'price' | 'priceComfort' | 'currency'> {
  variant: 'small' | 'caption';
}

/** How far the price is from the comfort amount, when there are both. */
export function ComfortText({
  price,
  priceComfort,
  currency,
  variant,
}: Props): ReactElement | null {
  if (price === null || priceComfort === null) return null;
  const gap = gapBetween(price, priceComfort);
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={1.4}
      style={gap.side === 'over' ? styles.over : styles.within}
    >
      {describeGap(gap, currency, deviceLocale())}
    </Text>
  );
}

const styles = StyleSheet.create({
  over: { color: tones.amber.text },
  within: { color: tones.green.text },
});
