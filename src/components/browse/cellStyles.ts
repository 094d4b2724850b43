import { StyleSheet } from 'react-native';
import { cardBox, cardShadow, colors, outline, radius, row, sizes, spacing, tones } from '@/theme';
import type { Look } from './cellSize';

/** What does not fit whole wraps to a line that is clipped, so no word is cut. */
const wrapping = {
  ...row,
  flexWrap: 'wrap',
  alignContent: 'flex-start',
  overflow: 'hidden',
} as const;

export const styles = StyleSheet.create({
  // What a short name leaves stays under it, so that prices line up from tile to tile.
  name: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: 'auto' },
  line: { ...wrapping, justifyContent: 'space-between' },
  whole: { width: '100%' },
  facts: { ...wrapping, columnGap: spacing.sm + spacing.xs },
  fact: { maxWidth: '100%' },
});

export const SIGNAL_STYLES = StyleSheet.create({
  soldOut: { color: tones.red.text },
  due: { color: tones.red.text },
  dropped: { color: tones.green.text },
  underComfort: { color: tones.green.text },
});

const tileStyle = (corner: number, padding: number) =>
  ({
    cell: { ...cardBox, ...cardShadow, position: 'absolute', borderRadius: corner },
    ticked: { backgroundColor: colors.wash, boxShadow: `0 0 0 2px ${colors.ink}` },
    picture: { aspectRatio: 1, borderTopLeftRadius: corner - 1, borderTopRightRadius: corner - 1 },
    words: { flex: 1, padding, borderTopWidth: 1, borderColor: colors.ink },
    tick: { position: 'absolute', top: padding, end: padding },
  }) as const;

const tile = StyleSheet.create({
  ...tileStyle(radius.card, spacing.sm),
  line: { rowGap: spacing.xs / 2, marginBottom: spacing.xs / 2 },
});

const smallTile = StyleSheet.create({
  ...tileStyle(radius.md, spacing.xs),
  line: { columnGap: spacing.xs },
});

const listRow = StyleSheet.create({
  cell: {
    ...row,
    position: 'absolute',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  ticked: { backgroundColor: colors.wash },
  picture: { ...outline, width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.md },
  words: { flex: 1 },
  tick: { position: 'absolute', top: 0, end: 0 },
  line: { marginVertical: spacing.xs / 2 },
});

export const LOOKS = { tile, smallTile, row: listRow } satisfies Record<Look, unknown>;
