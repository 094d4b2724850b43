import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { openWish } from '@/services/navigation';
import { Badge } from '@/components/ui/Badge';
import { CaptionedCard } from '@/components/ui/CaptionedCard';
import { Text } from '@/components/ui/Text';
import { dueWishes } from '@/domain/planning/decisions';
import { countWishes } from '@/domain/text/text';
import type { Wish } from '@/domain/types';
import { useWishes } from '@/hooks/library/useLibrary';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { colors, row, sizes, spacing, tones } from '@/theme';

/** Narrower than a list's card, so that the next one shows at the edge. */
const CARD_WIDTH = sizes.tile - spacing.xl;
/** Large text widens a card up to this, so that its name still tells what it is. */
const MAX_WIDTH_SCALE = 1.5;
const NAME_LINES = 3;

/** The wishes that are due, if any. It runs to the edges of a page that is padded by `spacing.md`. */
export const DecideStrip = memo(function DecideStrip(): ReactElement | null {
  const wishes = useWishes();
  const today = useToday();
  const due = useMemo(() => dueWishes(wishes, today), [wishes, today]);
  if (due.length === 0) return null;
  return (
    <View style={styles.whole}>
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          To decide
        </Text>
        <View>
          <Badge label={countWishes(due.length, deviceLocale())} />
        </View>
      </View>
      <FlatList
        horizontal
        data={due}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DueCard wish={item} />}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
});

const DueCard = memo(function DueCard({ wish }: { wish: Wish }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = CARD_WIDTH * Math.min(Math.max(1, fontScale), MAX_WIDTH_SCALE);
  return (
    <View style={[styles.card, { width }]}>
      <CaptionedCard
        name={wish.name}
        imagePath={wish.imagePath}
        aria-label={`${wish.name}, Ready to decide`}
        onPress={() => openWish(wish.id)}
      >
        <View>
          <Text variant="strong" numberOfLines={NAME_LINES}>
            {wish.name}
          </Text>
          <Text variant="caption" style={styles.ready}>
            Ready to decide
          </Text>
        </View>
      </CaptionedCard>
    </View>
  );
});

const styles = StyleSheet.create({
  whole: {
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.wash,
  },
  heading: { ...row, gap: spacing.sm, paddingHorizontal: spacing.md },
  strip: { flexGrow: 0 },
  // The room below is for the cards' shadow.
  cards: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  card: { flexGrow: 1, marginHorizontal: spacing.sm },
  ready: { color: tones.amber.text },
});
