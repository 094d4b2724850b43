import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tones } from '@/theme';

interface Props {
  /** The filled part. This, `plannedShare` and `mark` run from 0 to 1. */
  share: number;
  /** How far the bar would reach with what is only planned. It is drawn in blue behind the fill. */
  plannedShare?: number;
  /** Where to draw a line across the bar, such as a limit. */
  mark?: number;
  color?: string;
}

const percent = (share: number) => `${100 * Math.min(1, Math.max(0, share || 0))}%` as const;

/** A decorative bar. The text beside it must give the figures. */
export function Meter({ share, plannedShare, mark, color = colors.ink }: Props): ReactElement {
  return (
    <View style={styles.track}>
      {plannedShare !== undefined && (
        <View style={[styles.fill, styles.planned, { width: percent(plannedShare) }]} />
      )}
      <View style={[styles.fill, { width: percent(share), backgroundColor: color }]} />
      {mark !== undefined && <View style={[styles.mark, { left: percent(mark) }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.hairline },
  fill: { height: sizes.dot, borderRadius: radius.pill },
  planned: { position: 'absolute', backgroundColor: tones.blue.dot },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.ink,
  },
});
