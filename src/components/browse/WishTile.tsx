import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/ui/Badge';
import { CaptionedCard } from '@/components/ui/CaptionedCard';
import { describeAdded, describeDate, SIGNAL_NAMES, signalOf } from '@/domain/browse/captions';
import { shopOf } from '@/domain/links';
import type { Day, Sort, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { colors, spacing, type } from '@/theme';
import { cellBehaviour, scoreOf, type CellProps } from './cell';
import { cellStyles, Cost, Fact, Name, Note, Tick } from './CellParts';

/** With less, the word "Score" has no room beside the longest status. */
const ROOM_FOR_SCORE = 146;

/** Under a sort by date, a tile shows that date. */
function sortDate(wish: Wish, sort: Sort, today: Day): string | null {
  if (sort === 'newest') return describeAdded(wish, today, deviceLocale());
  const sorted = sort === 'decisionDate' && wish.decisionDate !== null;
  return sorted ? describeDate(wish, today, deviceLocale()) : null;
}

export const WishTile = memo(function WishTile(props: CellProps & { sort: Sort }): ReactElement {
  const { wish, sort, today, priceDropped, ticked, room } = props;
  const shop = wish.url && shopOf(wish.url);
  const score = scoreOf(wish, today);
  const scoreText = score === null ? null : `Score ${score}`;
  const sorted = sortDate(wish, sort, today);
  const pressing = signalOf(wish, today, priceDropped);
  const signal = sorted === null || pressing === 'due' ? pressing : null;
  const date = sorted ?? (shop ? null : describeDate(wish, today, deviceLocale()));
  return (
    <CaptionedCard
      testID="wish-tile"
      name={wish.name}
      imagePath={wish.imagePath}
      style={ticked && styles.ticked}
      {...cellBehaviour(props, [scoreText, shop, signal ? SIGNAL_NAMES[signal] : date])}
    >
      <View style={cellStyles.top}>
        <Name wish={wish} lines={2} />
        <Note shop={shop} signal={signal} date={date} />
      </View>
      <Cost wish={wish} room={room} />
      <View style={[cellStyles.line, styles.foot]}>
        <StatusBadge status={wish.status} />
        {ticked !== undefined && (
          <View style={styles.tick}>
            <Tick ticked={ticked} />
          </View>
        )}
        {ticked === undefined && scoreText !== null && (
          <Fact>{room < ROOM_FOR_SCORE ? String(score) : scoreText}</Fact>
        )}
      </View>
    </CaptionedCard>
  );
});

const styles = StyleSheet.create({
  ticked: { backgroundColor: colors.wash, boxShadow: `0 0 0 2px ${colors.ink}` },
  foot: { marginTop: spacing.xs },
  tick: { height: type.caption.lineHeight, justifyContent: 'center' },
});
