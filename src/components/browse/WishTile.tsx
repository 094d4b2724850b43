import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, StatusBadge } from '@/components/ui/Badge';
import { CaptionedCard } from '@/components/ui/CaptionedCard';
import { Text } from '@/components/ui/Text';
import { dayOf, describePast, OVERDUE } from '@/domain/dates';
import type { Day, Sort, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { spacing } from '@/theme';
import { cellBehaviour, dueText, priceText, scoreText, type CellProps } from './cell';

/** A longer price is set smaller, so that a narrow tile does not break it between digits. */
const LONG_PRICE = 18;

/** The value that the tile is sorted by, unless its caption already shows it. */
function sortValue(wish: Wish, sort: Sort, today: Day): string | null {
  if (sort === 'score') return scoreText(wish, today);
  if (sort === 'newest')
    return describePast(dayOf(new Date(wish.createdAt)), today, deviceLocale());
  return sort === 'decisionDate' ? dueText(wish, today) : null;
}

export const WishTile = memo(function WishTile(props: CellProps & { sort: Sort }): ReactElement {
  const { wish, sort, today } = props;
  const price = priceText(wish);
  const value = sortValue(wish, sort, today);
  return (
    <View style={styles.cell}>
      <CaptionedCard
        testID="wish-tile"
        name={wish.name}
        imagePath={wish.imagePath}
        corner={
          value && <Badge outlined label={value} tone={value === OVERDUE ? 'red' : undefined} />
        }
        {...cellBehaviour(props, [value])}
      >
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {wish.name}
        </Text>
        <Text
          variant={price.length > LONG_PRICE ? 'caption' : 'small'}
          quiet={wish.price === null}
          maxFontSizeMultiplier={1.4}
        >
          {price}
        </Text>
        <StatusBadge status={wish.status} />
      </CaptionedCard>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, padding: spacing.sm },
  name: { flexGrow: 1 },
});
