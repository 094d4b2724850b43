import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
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

interface Props {
  wish: Wish;
  /** It is the wish that is already open, so a tap does nothing. */
  current?: boolean;
  note?: string | null;
  badge?: string | null;
}

/** One wish in a short list, with the cost of its whole quantity. A tap opens it. */
export function WishLine({ wish, current, note, badge }: Props): ReactElement {
  const { name, url, size, color, quantity, status, soldOutOn } = wish;
  const cost = wishCost(wish, 'all');
  const price = cost ? formatMoney(cost.amount, cost.currency, deviceLocale()) : 'No price';
  const facts = [
    size,
    color,
    quantity > 1 && `${quantity} of them`,
    status !== 'wanted' && STATUS_NAMES[status],
    soldOutOn !== null && status !== 'purchased' && 'Sold out',
    url !== null && shopHost(url),
  ].filter(Boolean);
  const content = (
    <>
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
        {note && <Text variant="caption">{note}</Text>}
        {badge && <Badge tone="blue" label={badge} />}
      </View>
    </>
  );
  if (current)
    return (
      <View accessible style={styles.line}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={[name, price, ...facts, note, badge].filter(Boolean).join(', ')}
      onPress={() => openWish(wish.id)}
      style={styles.line}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { ...row, gap: spacing.sm, paddingVertical: spacing.sm },
  picture: { ...outline, width: sizes.field, aspectRatio: 1, borderRadius: radius.sm },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  words: { flex: 1, gap: spacing.xs / 2 },
  // A price too long to stand beside half a line goes under the name, unbroken.
  name: { flexGrow: 1, flexBasis: '50%' },
});
