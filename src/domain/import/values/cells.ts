import { cutAtWord } from '../../text/cutAtWord';
import { readLink } from '../../links/links';
import { tidyName, capCombiningMarks } from '../../text/text';
import { possibleDays } from './dates';
import { priorityNamed, yesOrNo } from './marks';
import { priceInCell } from './writtenPrice';

/** What a cell looks like, whatever its heading says. `mark` is a yes, a priority or a symbol. */
export type CellKind = 'empty' | 'link' | 'picture' | 'money' | 'number' | 'date' | 'mark' | 'text';

const BLANK = /^(?:[-–—?.]{0,3}|n\/?a|null|none|nan|undefined|-?infinity|#(?:n\/a|ref!|value!))$/i;
const PLACEHOLDER =
  /^(?:tb[acd]|todo|unknown|varies|ask|sold out|out of stock|unavailable|n\/a|[?–—-]+|-?inf|#[a-z/0]+[!?])$/i;
const WEB_LINK = /^<?https?:\/\//i;
/** "www.pine.test" or "pine.test/stool", but not "Node.js". */
export const LINK_WITHOUT_SCHEME =
  'www\\.[\\w-]+\\.[a-z]\\S+|(?:[a-z\\d-]{1,63}\\.){1,4}[a-z]{2,6}/[^\\s/]\\S*';
const SCHEMELESS = new RegExp(`^(?:${LINK_WITHOUT_SCHEME})$`);
const PICTURE = /\.(?:jpe?g|png|gif|webp|avif|svg|hei[cf]|bmp|tiff?)(?:$|[?#])|^data:image/i;

/** Empty, or one of the ways to write "nothing". */
export const isBlank = (cell: string): boolean => cell.length < 10 && BLANK.test(cell);

/** What stands in place of a price or a link: a person's "TBD", or a spreadsheet's "#DIV/0!". */
export const isPlaceholder = (cell: string): boolean => PLACEHOLDER.test(cell);

export const isPicture = (link: string): boolean => PICTURE.test(link);

export const hasWebScheme = (url: string): boolean => /^https?:/i.test(url);

export const isLinkCell = (cell: string): boolean => WEB_LINK.test(cell) || SCHEMELESS.test(cell);

export function classifyCell(written: string): CellKind {
  const cell = written.trim();
  if (isBlank(cell)) return 'empty';
  if (isPicture(cell)) return 'picture';
  if (isLinkCell(cell)) return 'link';
  if (/\d/.test(cell)) {
    if (possibleDays(cell).length > 0) return 'date';
    const price = priceInCell(cell);
    if (price && price.sign === '') return 'number';
    const words = price && cell.slice(0, price.start) + cell.slice(price.end);
    if (words !== undefined && !/\p{L}{4}/u.test(words)) return 'money';
  }
  const isMark =
    !/[\p{L}\d]/u.test(cell) || (cell.length < 10 && (yesOrNo(cell) ?? priorityNamed(cell)));
  return isMark ? 'mark' : 'text';
}

/** The link in a cell that is meant to hold one, where "pine.test/stool" is one too. */
export function linkInCell(cell: string): string | null {
  const reading = readLink(cell);
  if (reading.ok) return reading.url;
  return /\s/.test(cell) || !/^www\.|\/|\.(com|org|net)$/.test(cell) ? null : reading.suggestion;
}

/** A name or a detail as the editor would store it. */
export const tidyText = (text: string): string => capCombiningMarks(tidyName(text));

/** The same within a limit, and null where it shows nothing. */
export const tidyWithin = (text: string, limit: number): string | null =>
  cutAtWord(tidyText(text), limit) || null;
