import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, STATUS_TONES } from '@/components/ui/Badge';
import { CaptionedCard } from '@/components/ui/CaptionedCard';
import { describeAdded, describeDate, SIGNAL_NAMES, signalOf } from '@/domain/browse/captions';
import { shopOf } from '@/domain/links';
import { STATUS_NAMES } from '@/domain/status';
import type { Day, Sort, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { colors, spacing, type } from '@/theme';
import { cellBehaviour, scoreText, type CellProps } from './cell';
import { cellStyles, Cost, Fact, Name, Note, pairStyle, Tick } from './CellParts';

/** With less, the longest status has no room for its dot beside the score. */
const ROOM_FOR_DOT = 144;

/** Under a sort by date, a tile shows that date. */
function sortDate(wish: Wish, sort: Sort, today: Day): string | null {
  if (sort === 'newest') return describeAdded(wish, today, deviceLocale());
  const sorted = sort === 'decisionDate' && wish.decisionDate !== null;
  return sorted ? describeDate(wish, today, deviceLocale()) : null;
}

/** Fills the last line of a tile that has nothing else to say there. */
function ownDate(wish: Wish, today: Day): string {
  return describeDate(wish, today, deviceLocale()) ?? describeAdded(wish, today, deviceLocale());
}

export const WishTile = memo(function WishTile(props: CellProps & { sort: Sort }): ReactElement {
  const { wish, sort, today, priceDropped, ticked, room, stacked } = props;
  const shop = wish.url && shopOf(wish.url);
  const score = scoreText(wish, today);
  const sorted = sortDate(wish, sort, today);
  const pressing = signalOf(wish, today, priceDropped);
  const signal = sorted === null || pressing === 'due' ? pressing : null;
  const date = sorted ?? (shop || signal ? null : ownDate(wish, today));
  return (
    <CaptionedCard
      testID="wish-tile"
      name={wish.name}
      imagePath={wish.imagePath}
      style={ticked && styles.ticked}
      {...cellBehaviour(props, [
        ticked === undefined ? score : null,
        shop,
        signal ? SIGNAL_NAMES[signal] : date,
      ])}
    >
      <Name wish={wish} lines={2} />

      <Cost wish={wish} room={room} />
      <View style={[pairStyle(stacked), styles.status]}>
        <View style={cellStyles.yielding}>
          <Badge
            dot={stacked || room >= ROOM_FOR_DOT}
            tone={STATUS_TONES[wish.status]}
            label={STATUS_NAMES[wish.status]}
          />
        </View>
        {ticked !== undefined && (
          <View style={[styles.tick, stacked && styles.tickBelow]}>
            <Tick ticked={ticked} />
          </View>
        )}
        {ticked === undefined && score !== null && <Fact>{score}</Fact>}
      </View>
      <Note shop={shop} signal={signal} date={date} stacked={stacked} />
    </CaptionedCard>
  );
});

const styles = StyleSheet.create({
  ticked: { backgroundColor: colors.wash, boxShadow: `0 0 0 2px ${colors.ink}` },
  status: { marginVertical: spacing.xs / 2 },
  tickBelow: { alignSelf: 'flex-end' },
  tick: { height: type.caption.lineHeight, justifyContent: 'center' },
});
