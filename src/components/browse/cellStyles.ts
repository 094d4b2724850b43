import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { cardBox, cardShadow, colors, outline, radius, row, sizes, spacing } from '@/theme';
import { ROW_GAP, type CellSize } from './cellSize';

const positioned: ViewStyle = {
  position: 'absolute',
  // A cell's size is fixed. Told so, a browser lays out and paints only the cells that change.
  ...Platform.select({ web: { contain: 'strict' } as ViewStyle }),
};

const tileStyles = (corner: number, padding: number) =>
  StyleSheet.create({
    cell: { ...cardBox, ...cardShadow, ...positioned, borderRadius: corner },
    ticked: { backgroundColor: colors.wash, boxShadow: `0 0 0 2px ${colors.ink}` },
    // It takes the height that the text leaves, so no tile has a blank line.
    picture: { flex: 1, margin: spacing.xs, borderRadius: corner - spacing.xs - 1 },
    text: { padding, paddingTop: padding - spacing.xs },
    tick: {
      position: 'absolute',
      top: 0,
      end: 0,
      zIndex: 1,
      padding: spacing.xs,
      borderRadius: corner - 1,
      backgroundColor: colors.card,
    },
  });

const rowStyles = (picture: number, corner: number) =>
  StyleSheet.create({
    cell: {
      ...row,
      ...positioned,
      gap: ROW_GAP,
      paddingHorizontal: spacing.md,
      borderBottomWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    ticked: { backgroundColor: colors.wash },
    picture: { ...outline, width: picture, height: picture, borderRadius: corner },
    text: { flex: 1 },
    tick: {},
  });

const CELL_STYLES = {
  grid: {
    regular: tileStyles(radius.card, spacing.sm),
    compact: tileStyles(radius.md, spacing.xs),
  },
  list: {
    regular: rowStyles(sizes.thumbnail, radius.md),
    compact: rowStyles(sizes.smallThumbnail, radius.sm),
  },
};

type CellStyles = ReturnType<typeof tileStyles | typeof rowStyles>;

export function getCellStyles({ layout, compact }: CellSize): CellStyles {
  return CELL_STYLES[layout][compact ? 'compact' : 'regular'];
}
