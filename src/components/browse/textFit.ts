// Fits a cell's text by the count of its characters, as measuring it would take a second layout.
import type { CellContent } from '@/domain/browse/cellContent';
import { formatTotal } from '@/domain/planning/totals';
import type { Money } from '@/domain/types';
import { spacing, type } from '@/theme';
import type { CellSize } from './cellSize';

/** The width of a character as a share of the font's size, a little above the average. */
const CHARACTER_WIDTH = { digit: 0.53, body: 0.49, heading: 0.56 };

export const FACT_GAP = spacing.sm;

/** The longest status badge, with the space before it. */
const STATUS_WIDTH = 92;

/** With less room, every heading has two lines, so that they look alike. */
const LEAST_HEADING_LINE = 280;

/** Chinese, Japanese and Korean characters are twice as wide as others. */
const WIDE_CHARACTER = /[\u2e80-\ud7af\uff00-\uff60]/g;

const captionWidth = (text: string): number =>
  (text.length + (text.match(WIDE_CHARACTER)?.length ?? 0)) *
  CHARACTER_WIDTH.body *
  type.caption.fontSize;

function countLines(widths: number[], gap: number, lineWidth: number): number {
  let [lines, free] = [0, 0];
  for (const width of widths) {
    if (width > free) [lines, free] = [lines + 1, lineWidth];
    free -= width + gap;
  }
  return lines;
}

/** Shares a cell's lines between its name and its facts. The shop gets only what is left over. */
export function allotLines(
  { details, facts }: CellContent,
  { layout, compact, textWidth, factLines }: CellSize
): { name: number; facts: number } {
  const most = factLines + (details.length === 0 ? 1 : 0);
  if (layout === 'grid' || compact) return { name: compact ? 1 : 2, facts: most };
  const widths = facts.map(({ text }) => captionWidth(text));
  const needed = countLines(widths, FACT_GAP, textWidth);
  return needed > most ? { name: 1, facts: most + 1 } : { name: 2, facts: most };
}

export const isCompactRow = ({ layout, compact }: CellSize): boolean =>
  compact && layout === 'list';

const DETAIL_SEPARATOR = ' · ';

/** An ellipsis would leave little of a text this short. */
const NEVER_SHORTENED = '· Black'.length;

/** Fewer letters than these would say nothing. */
const LEAST_SHOWN = 2;

/** A detail's `flexShrink`: a short one stays whole, and the longest gives up the most. */
export const detailShrink = ({ length }: string): number =>
  length <= NEVER_SHORTENED ? 0 : length;

/** Only in a compact row do the details share their line, with the facts and the status. */
function roomForDetails(facts: CellContent['facts'], size: CellSize): number {
  if (!isCompactRow(size)) return size.textWidth;
  const factsWidth = facts.reduce((sum, { text }) => sum + captionWidth(text) + FACT_GAP, 0);
  return size.textWidth - factsWidth - (size.stacked ? 0 : STATUS_WIDTH);
}

/**
 * The lines of brand, size and colour. A tile gives the first its own line before it shortens any.
 * A line that is too long is split into parts that shrink apart, if a little of each then shows.
 * Any other is one text, which is quicker to draw.
 */
export function fitDetails({ details, facts }: CellContent, size: CellSize): string[][] {
  const room = roomForDetails(facts, size);
  const fits = (line: string[]): boolean => captionWidth(line.join(DETAIL_SEPARATOR)) <= room;
  const lines =
    size.layout === 'grid' && !fits(details) ? [details.slice(0, 1), details.slice(1)] : [details];
  return lines
    .filter(({ length }) => length > 0)
    .map((line) =>
      fits(line) || !fits(line.map((detail) => detail.slice(0, LEAST_SHOWN)))
        ? [line.join(DETAIL_SEPARATOR)]
        : line.map((detail, at) => (at === 0 ? detail : `· ${detail}`))
    );
}

/** Whether a heading's name, count and sum fit on one line. */
export function fitsHeadingLine(name: string, rest: string, size: CellSize): boolean {
  const nameWidth = name.length * CHARACTER_WIDTH.heading * type.subheading.fontSize;
  const restWidth = rest.length * CHARACTER_WIDTH.digit * type.caption.fontSize;
  return size.headingWidth >= LEAST_HEADING_LINE && nameWidth + restWidth <= size.headingWidth;
}

/** A heading's sum, on a line beside its count. An amount is left out rather than cut. */
export function fitHeadingSum(
  sums: readonly Money[],
  count: string,
  width: number,
  locale: string
): string {
  for (let shown = sums.length; ; shown -= 1) {
    const text = formatTotal(sums.slice(0, shown), locale) + (shown < sums.length ? ' + …' : '');
    if (shown <= 1 || captionWidth(count + text) <= width) return text;
  }
}

/** A smaller font for a price that is too long for its room, as a price is never cut. */
export function fitPrice(cost: string, size: CellSize): { fontSize: number } | undefined {
  const { layout, compact, stacked, textWidth } = size;
  const sharesLine = layout === 'list' && (compact || !stacked);
  const fontSize =
    (textWidth - (sharesLine ? STATUS_WIDTH : 0)) / (cost.length * CHARACTER_WIDTH.digit);
  const usual = compact && layout === 'grid' ? type.caption : type.small;
  return fontSize < usual.fontSize ? { fontSize } : undefined;
}

const COVER_LINE_HEIGHT = 1.25;

/** The largest type, up to `largest`, at which a name fits a box with no word broken. */
export function fitCoverName(
  name: string,
  box: { width: number; height: number },
  largest: number
): { fontSize: number; lineHeight: number; lines: number } {
  const widths = name.split(' ').map(({ length }) => length * CHARACTER_WIDTH.heading);
  const linesIn = (fontSize: number): number =>
    Math.floor(box.height / (fontSize * COVER_LINE_HEIGHT));
  const smallest = type.caption.fontSize;
  let fontSize = Math.max(smallest, Math.floor(Math.min(largest, box.width / Math.max(...widths))));
  const space = CHARACTER_WIDTH.heading / 2;
  while (fontSize > smallest && countLines(widths, space, box.width / fontSize) > linesIn(fontSize))
    fontSize -= 1;
  return {
    fontSize,
    lineHeight: fontSize * COVER_LINE_HEIGHT,
    lines: Math.max(1, linesIn(fontSize)),
  };
}
