import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '@/theme';

const BLOCKS = [0, 1, 2, 3];

/** A placeholder for a screen while the wishes load. */
export function Skeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.page}>
      <View style={styles.bar} />
      {BLOCKS.map((block) => (
        <View key={block} style={styles.card} />
      ))}
    </View>
  );
}

const block = { borderRadius: radius.card, backgroundColor: colors.wash };

const styles = StyleSheet.create({
  page: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.md },
  bar: { ...block, width: '100%', height: sizes.field },
  card: { ...block, flexGrow: 1, flexBasis: '40%', height: sizes.tile + sizes.field },
});
