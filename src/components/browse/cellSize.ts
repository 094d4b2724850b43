import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { GridShape } from '@/domain/browse/grid';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { columnsIn, sizes, spacing, type } from '@/theme';

export type Look = 'tile' | 'smallTile' | 'row';

/** How far a cell's text follows the system's text size. Its height makes room for that much. */
export const FACT_SCALE = 1.4;
export const NAME_SCALE = 2;

/** In points of unscaled text: the longest status, bare and as a badge, and the longest score. */
export const ROOM_FOR = { statusWord: 76, status: 92, score: 52 };
/** The least room for a row's price beside its status, and for its facts to need two lines only. */
const ROW_ROOM = { unstacked: 198, twoLines: 250 };

const BORDER = 1;
const LINE = type.caption.lineHeight;

export interface CellSize extends GridShape {
  look: Look;
  width: number;
  /** Before the first column. */
  margin: number;
  /** The width for a line of facts, in points of unscaled text. */
  room: number;
  /** Where room is short, what stands beside the status gets a line of its own. */
  stacked: boolean;
  /** Of the lines that are kept for facts. */
  factsHeight: number;
}

/** All cells of a look are one height, which makes every place in a view exact. */
export function measureCell(look: Look, screen: number, fontScale: number): CellSize {
  const scale = Math.min(fontScale, FACT_SCALE);
  const name = 2 * type.strong.lineHeight * Math.min(fontScale, NAME_SCALE);
  const cost = type.small.lineHeight * scale;
  const status = LINE * scale + spacing.sm;
  const shared = { look, dividerHeight: sizes.touch + spacing.lg };

  if (look === 'row') {
    const width = Math.min(screen, sizes.column);
    const room = (width - sizes.thumbnail - 3 * spacing.md) / scale;
    const stacked = room < ROW_ROOM.unstacked;
    const factsHeight = (stacked ? 4 : room < ROW_ROOM.twoLines ? 3 : 2) * LINE * scale;
    const words = name + (stacked ? cost : 0) + status + factsHeight;
    const cellHeight = Math.ceil(words) + 2 * spacing.sm + BORDER;
    const margin = (screen - width) / 2;
    return { ...shared, columns: 1, gap: 0, margin, width, cellHeight, room, stacked, factsHeight };
  }

  const small = look === 'smallTile';
  const [gap, padding] = small ? [spacing.sm, spacing.xs] : [spacing.md, spacing.sm];
  const widthIn = (columns: number): number => (screen - 2 * spacing.md + gap) / columns - gap;
  const roomIn = (columns: number): number => (widthIn(columns) - 2 * (padding + BORDER)) / scale;
  const least = roomIn(3) < ROOM_FOR.statusWord ? 2 : 3;
  const columns = small
    ? Math.max(least, Math.floor((screen - spacing.lg) / (sizes.smallTile * scale + gap)))
    : columnsIn(screen);
  const [width, room] = [widthIn(columns), roomIn(columns)];
  const stacked = !small && room < ROOM_FOR.status + ROOM_FOR.score;
  const factLines = small ? 1 : 2 + Number(stacked) + Number(room < ROOM_FOR.status + spacing.lg);
  const factsHeight = factLines * LINE * scale;
  const words = factsHeight + (small ? 2 * LINE * scale : name + cost + status);
  const cellHeight = Math.ceil(width + words) + 2 * padding + BORDER;
  const margin = spacing.md;
  return { ...shared, columns, gap, margin, width, cellHeight, room, stacked, factsHeight };
}

export function useLook(): Look {
  return useSettingsStore(({ layout, smallTiles }) =>
    layout === 'list' ? 'row' : smallTiles ? 'smallTile' : 'tile'
  );
}

export function useCellSize(): CellSize {
  const look = useLook();
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => measureCell(look, width, fontScale), [look, width, fontScale]);
}
