import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { wishCost } from '@/domain/wish/cost';
import { shopHost } from '@/domain/links/links';
import { formatMoney } from '@/domain/money/money';
import { STATUS_NAMES } from '@/domain/wish/status';
import type { Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { openWish } from '@/services/navigation';
import { outline, radius, row, sizes, spacing } from '@/theme';

/** A wish among others, with what all of it costs and where. A tap opens it. */
export function WishLine({ wish }: { wish: Wish }): ReactElement {
  const { name, url, quantity, status, soldOutOn } = wish;
  const cost = wishCost(wish, 'all');
  const price = cost ? formatMoney(cost.amount, cost.currency, deviceLocale()) : 'No price';
  const facts = [
    quantity > 1 && `${quantity} of them`,
    status !== 'wanted' && STATUS_NAMES[status],
    soldOutOn !== null && status !== 'purchased' && 'Sold out',
    url !== null && shopHost(url),
  ].filter(Boolean);
  return (
    <Touchable
      aria-label={[name, price, ...facts].join(', ')}
      onPress={() => openWish(wish.id)}
      style={styles.line}
    >
      <Picture small imagePath={wish.imagePath} name={name} style={styles.picture} />
      <View style={styles.words}>
        <View style={styles.top}>
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="small" quiet={!cost}>
            {price}
          </Text>
        </View>
        {facts.length > 0 && (
          <Text variant="caption" quiet numberOfLines={2}>
            {facts.join(' · ')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { ...row, gap: spacing.sm, paddingVertical: spacing.sm },
  picture: { ...outline, width: sizes.field, aspectRatio: 1, borderRadius: radius.sm },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  words: { flex: 1 },
  // A price too long to stand beside half a line goes under the name, unbroken.
  name: { flexGrow: 1, flexBasis: '50%' },
});
