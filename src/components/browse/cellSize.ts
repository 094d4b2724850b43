import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Layout } from '@/domain/types';
import { useColumns } from '@/hooks/useColumns';
import { sizes, spacing, type } from '@/theme';

/** How far a cell's text follows the system's text size. Its height makes room for that much. */
export const NAME_SCALE = 2;
export const FACT_SCALE = 1.4;

/** The least `room` for two facts on a line. */
const ROOM_FOR_PAIRS = { grid: 116, list: 198 };

const BORDER = 1;
const BADGE_PADDING = spacing.xs;

export interface CellSize {
  columns: number;
  width: number;
  height: number;
  /** Between cells, and at each side of the screen. */
  gap: number;
  /** The width for a line of facts, in points of unscaled text. */
  room: number;
  /** With large text, facts that share a line get one each. */
  stacked: boolean;
  dividerHeight: number;
}

/** All tiles are one height, and so are all rows. That makes every place in a view exact. */
export function useCellSize(layout: Layout): CellSize {
  const { width: screen, fontScale } = useWindowDimensions();
  const columns = useColumns();
  return useMemo(() => {
    const factScale = Math.min(fontScale, FACT_SCALE);
    const name = type.strong.lineHeight * Math.min(fontScale, NAME_SCALE);
    const small = type.small.lineHeight * factScale;
    const caption = type.caption.lineHeight * factScale;
    const dividerHeight = sizes.touch + spacing.lg;

    if (layout === 'list') {
      const room = (screen - sizes.thumbnail - 3 * spacing.md) / factScale;
      const stacked = room < ROOM_FOR_PAIRS.list;
      const words =
        2 * name + small + caption + spacing.sm + (stacked ? 3 * caption + spacing.sm : 0);
      const height = Math.ceil(Math.max(words, sizes.thumbnail)) + 2 * spacing.sm + BORDER;
      return { columns: 1, width: screen, height, gap: 0, room, stacked, dividerHeight };
    }
    const gap = spacing.md;
    const width = (screen - gap) / columns - gap;
    const room = (width - 2 * (spacing.sm + BORDER)) / factScale;
    const stacked = room < ROOM_FOR_PAIRS.grid;
    const words = 2 * name + small + (stacked ? 4 : 2) * caption + BADGE_PADDING + spacing.xs;
    const height = Math.ceil(width + words) + 2 * spacing.sm + BORDER;
    return { columns, width, height, gap, room, stacked, dividerHeight };
  }, [layout, screen, fontScale, columns]);
}
