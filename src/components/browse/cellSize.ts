import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { GridShape } from '@/domain/browse/grid';
import type { Layout } from '@/domain/types';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { columnsIn, sizes, spacing, type } from '@/theme';

/** How far a cell's text follows the system's text size. Its height makes room for that much. */
export const FACT_SCALE = 1.4;
const NAME_SCALE = 2;
/** A name grows only as far as a word of this unscaled width stays whole. */
const LONG_WORD = 80;

/** Between a row's picture and its text. */
export const ROW_GAP = spacing.sm + spacing.xs;

/** The least widths, in points of unscaled text, at which these keep to one line. */
const ONE_LINE_FROM = {
  status: 76,
  priceAndStatus: 198,
  nameAndPrice: 230,
  rowFacts: 250,
  tileFacts: 145,
  tilePrice: 110,
};

const BORDER = 1;

export interface CellSize extends GridShape {
  layout: Layout;
  compact: boolean;
  width: number;
  /** Before the first column. */
  margin: number;
  /** The scale of all text but the name. */
  textScale: number;
  maxNameScale: number;
  /** The width for a line of text, in points of unscaled text. */
  textWidth: number;
  /** A row too narrow for its status to stand beside its price, or its price beside its name. */
  stacked: boolean;
  /** The lines left for facts under the longest name and a brand. */
  factLines: number;
  /** A heading's height, without the space that it leaves above tiles. */
  headingBar: number;
  /** The width for a heading's text, in points of unscaled text. */
  headingWidth: number;
}

/** All cells of a view have one height, so the position of each is known without measuring. */
export function measureCell(
  layout: Layout,
  compact: boolean,
  screen: number,
  fontScale: number
): CellSize {
  const scale = Math.min(fontScale, FACT_SCALE);
  const line = type.caption.lineHeight * scale;
  const nameLine = (most: number): number => type.strong.lineHeight * Math.min(fontScale, most);
  const priceLine = Math.max(type.small.lineHeight * scale, line + spacing.xs);
  const headingText = Math.ceil(type.subheading.lineHeight * scale + line) + spacing.xs;
  const headingBar = Math.max(sizes.touch, headingText) + BORDER;
  const shared = {
    layout,
    compact,
    textScale: scale,
    headingBar,
    headingWidth: (Math.min(screen, sizes.column) - 4 * spacing.md) / scale,
  };

  if (layout === 'list') {
    const width = Math.min(screen, sizes.column);
    const picture = compact ? sizes.smallThumbnail : sizes.thumbnail;
    const textWidth = (width - picture - ROW_GAP - 2 * spacing.md) / scale;
    const stacked =
      textWidth < (compact ? ONE_LINE_FROM.nameAndPrice : ONE_LINE_FROM.priceAndStatus);
    const factLines = compact ? 1 : stacked ? 3 : textWidth < ONE_LINE_FROM.rowFacts ? 2 : 1;
    const maxNameScale = compact ? FACT_SCALE : NAME_SCALE;
    const name = nameLine(maxNameScale);
    const text = compact ? name + line : 2 * name + priceLine + (1 + factLines) * line;
    const content = Math.max(picture, Math.ceil(text + (stacked ? priceLine : 0)));
    return {
      ...shared,
      columns: 1,
      gap: 0,
      margin: (screen - width) / 2,
      width,
      cellHeight: content + (compact ? ROW_GAP : spacing.sm) + BORDER,
      headingHeight: headingBar,
      maxNameScale,
      textWidth,
      stacked,
      factLines,
    };
  }

  const [gap, padding] = compact ? [spacing.sm, spacing.xs] : [spacing.md, spacing.sm];
  const widthIn = (columns: number): number => (screen - 2 * spacing.md + gap) / columns - gap;
  const textWidthIn = (columns: number): number =>
    (widthIn(columns) - 2 * (padding + BORDER)) / scale;
  const least = textWidthIn(3) < ONE_LINE_FROM.status ? 2 : 3;
  const columns = compact
    ? Math.max(least, Math.floor((screen - spacing.lg) / (sizes.compactTile * scale + gap)))
    : columnsIn(screen);
  const textWidth = textWidthIn(columns);
  const maxNameScale = compact
    ? FACT_SCALE
    : Math.max(1, Math.min(NAME_SCALE, (textWidth * scale) / LONG_WORD));
  const wrapped = [ONE_LINE_FROM.tileFacts, ONE_LINE_FROM.tilePrice].filter(
    (needed) => textWidth < needed
  );
  // A square picture over the usual lines. The picture gives way to more, and fills in for fewer.
  const text = compact
    ? 4 * line
    : nameLine(maxNameScale) + priceLine + (3 + 1.5 * wrapped.length) * line;
  return {
    ...shared,
    columns,
    gap,
    margin: spacing.md,
    width: widthIn(columns),
    cellHeight: Math.ceil(widthIn(columns) + text) + padding,
    headingHeight: headingBar + spacing.xs,
    maxNameScale,
    textWidth,
    stacked: false,
    factLines: compact ? 2 : 3,
  };
}

export function useCompact(): boolean {
  return useSettingsStore(({ smallTiles }) => smallTiles);
}

export function useCellSize(): CellSize {
  const layout = useSettingsStore((settings) => settings.layout);
  const compact = useCompact();
  const { width, fontScale } = useWindowDimensions();
  return useMemo(
    () => measureCell(layout, compact, width, fontScale),
    [layout, compact, width, fontScale]
  );
}
