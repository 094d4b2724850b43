import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '@/theme';

/** A plain bar, filled by a share from 0 to 1. Decoration: the words beside it carry the figures. */
export function Meter({
  share,
  color = colors.ink,
}: {
  share: number;
  color?: string;
}): ReactElement {
  const width = `${100 * Math.min(1, Math.max(0, share || 0))}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.hairline },
  fill: { height: sizes.dot, borderRadius: radius.pill },
});
