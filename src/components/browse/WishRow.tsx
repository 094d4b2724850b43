import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Picture';
import { Touchable } from '@/components/ui/Touchable';
import { describeDate, SIGNAL_NAMES, signalOf } from '@/domain/browse/captions';
import { shopOf } from '@/domain/links';
import { PRIORITY_NAMES } from '@/domain/status';
import { deviceLocale } from '@/services/device/locale';
import { colors, outline, radius, row, sizes, spacing } from '@/theme';
import { cellBehaviour, scoreText, type CellProps } from './cell';
import { cellStyles, Cost, Fact, Name, Note, pairStyle, Tick } from './CellParts';

/** What the longest status takes of the price's line. */
const STATUS_ROOM = 100;

export const WishRow = memo(function WishRow(props: CellProps): ReactElement {
  const { wish, today, priceDropped, ticked, room, stacked } = props;
  const shop = wish.url && shopOf(wish.url);
  const signal = signalOf(wish, today, priceDropped);
  const priority = PRIORITY_NAMES[wish.priority];
  const score = scoreText(wish, today);
  const saidBySignal = signal === 'due' && wish.decisionDate === today;
  const date = saidBySignal ? null : describeDate(wish, today, deviceLocale());
  return (
    <Touchable
      testID="wish-row"
      style={[styles.row, ticked && styles.ticked]}
      {...cellBehaviour(props, [priority, score, date, shop, signal && SIGNAL_NAMES[signal]])}
    >
      <Picture small name={wish.name} imagePath={wish.imagePath} style={styles.thumbnail} />
      <View style={styles.words}>
        <Name
          wish={wish}
          lines={shop || signal ? 1 : 2}
          style={[ticked !== undefined && styles.besideTick, stacked && styles.nameInStack]}
        />

        <View style={pairStyle(stacked)}>
          <Cost wish={wish} room={stacked ? room : room - STATUS_ROOM} />
          <StatusBadge status={wish.status} />
        </View>
        <View style={pairStyle(stacked)}>
          <Fact>{score === null ? priority : `${priority} · ${score}`}</Fact>
          {date !== null && <Fact style={cellStyles.yielding}>{date}</Fact>}
        </View>
        <Note atEnd shop={shop} signal={signal} stacked={stacked} />
        {ticked !== undefined && (
          <View style={styles.tick}>
            <Tick ticked={ticked} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    ...row,
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  ticked: { backgroundColor: colors.wash },
  thumbnail: {
    ...outline,
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.md,
  },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: spacing.xs / 2 },
  nameInStack: { marginBottom: 0 },
  besideTick: { paddingEnd: spacing.xl },
  tick: { position: 'absolute', top: 0, end: 0 },
});
