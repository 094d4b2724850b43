import type { ColumnField, PriceBasis } from '../types';
import { isGenericName, matchWholeHeading } from '../values/headings';
import { ALREADY } from '../values/marks';
import { CUT, splitAtCuts, stripMarkup } from '../values/markup';
import { takeSidePrices } from '../values/sidePrices';
import { priceAmongWords, priceInCell } from '../values/writtenPrice';
import { countAtName, countAtPrice } from './counts';
import { isSumLabel } from './wording';

export interface UnsignedPrice {
  name: string;
  price: string;
  notes: string[];
}

/** One line of running text, taken apart. */
export interface LineParts {
  /** Empty for a line such as a bare link or "Price: 40", which belongs to another line. */
  name: string;
  links: string[];
  /** The price, and what labels such as "Size:" gave. */
  values: Partial<Record<ColumnField, string>>;
  notes: string[];
  /** The field that the line's opening label names. */
  label?: ColumnField;
  /** The label and its value, in case it is a wish after all, as "Console: PS5" can be. */
  labelled?: string;
  done: boolean;
  /** What made it `done`, such as "(bought)" or a tick. */
  doneMark?: string;
  doubt?: string;
  /** Set where words such as "each" say what the price is for. */
  basis?: PriceBasis;
  /** The line as it reads if a number that stands apart, with no sign, is its price. */
  unsigned?: UnsignedPrice;
  /** The same for a number that only ends the name, as in "mouse 25" and "Phone 15". */
  trailing?: UnsignedPrice;
}

const OPENING_LABEL = new RegExp(
  `^[^\\p{L}\\d]{0,4}([\\p{L} ]{2,24})${CUT}?\\s*[:：]${CUT}?\\s*`,
  'u'
);
const INNER_LABEL = new RegExp(
  `(?:[(,;|${CUT}]|\\s[-–—]|\\.\\s)\\s*(\\p{L}{2,12}):\\s*((?:[^,;|()${CUT}]|,\\d)*?)(?=\\s[-–—]\\s|,(?!\\d)|[;|()${CUT}]|$)`,
  'gu'
);
const DETAILS: ColumnField[] = ['size', 'color', 'brand', 'category', 'priority', 'quantity'];
const LABELS_OF_LINES_BELOW: ColumnField[] = ['url', 'price', 'notes', 'whyIWantIt'];
const BUYING_LABEL = /^(buy|buy here|where to buy|amazon)$/i;
const HEDGE_BEFORE_PRICE =
  /(?:(?:^|[\s(])(?:for|at|about|around|approx\.?|ca\.?|from|under|only|now|currently|on sale|costs?|price|für|ab|nur|jetzt|aktuell|за|от)){1,3}\s*$/i;
const BASIS_WORDS: [PriceBasis, before: RegExp, after: RegExp][] = [
  [
    'one',
    /(?:\s(?:je|à|each|по)|@)\s*$/i,
    /^ ?(?:each|ea|apiece|(?:per |pro |\/ ?)(?:piece|item|unit|pc|ea|stück|stk))(?!\p{L})\.?/iu,
  ],
  [
    'all',
    /(?<=\S)[\s(]+(?:in total|total:?|together|zusammen|insgesamt)\s*$/i,
    /^ (?:total|in total|for all|for both|together|zusammen|insgesamt)\b/i,
  ],
];
const NUMBER_APART = new RegExp(
  `(?:\\s[-–—=]+\\s|[:,;|]\\s|(?<=\\D)[,;]|${CUT}| (?=\\d\\d+[.,]\\d\\d$))\\s*(~?\\d(?:[\\d.,]{0,20}\\d)?)\\.?\\s*(?=$|${CUT}|[-–—|]\\s|,\\s*${CUT})`
);
const NUMBER_AT_END = new RegExp(` (\\d(?:[\\d.,]{0,20}\\d)?)\\s*(?=$|${CUT})`, 'u');
const BOUGHT = `(?:(?:${ALREADY}) )?(?:bought|purchased|ordered|owned|got it|gekauft|bestellt|acheté)`;
const DONE = new RegExp(
  [
    '^[✅✔✓☑☒]\\ufe0f?|[✅✔✓☑]\\ufe0f?\\s*$',
    `[([](?:${BOUGHT}|done)!?[)\\]]`,
    `(?: [-–—]|,) ${BOUGHT}[.!]?(?=\\s*(?:$|${CUT}))`,
  ].join('|'),
  'i'
);
const OPEN = /^(?:☐|⬜|◻|□)\ufe0f?/;
/** A dash or a bracket that only leads to the price is no word. */
const WORD = `(?![-–—=|:@~(]+(?![^\\s${CUT}]))[^\\s${CUT}]+`;
/** "Lamp - for the desk at home" has a remark, but "Pine - Low Tide" is one name. */
const BEFORE_REMARK = new RegExp(
  `(?:\\s[-–—]+\\s|:\\s|\\s\\()(?=(?:I\\b|\\p{Ll})[^\\s${CUT}]*(?: ${WORD}){2}|\\S+(?: \\p{Ll}[^\\s${CUT}]*){4})`,
  'u'
);
/** "Hinges 12x $3" holds a count, but "Loupe 10x $8" does not. */
const COUNT_OR_MODEL = new RegExp(` (\\d{1,3}x) ?${CUT}`);
/** "Under $25" and "$25 - $100" head groups, and are no wish's price. */
const BUDGET = /(under|over|less than|up to|[<>])\W*\d|budget\W*(\d|$)|^[^\p{L}]+[-–+][^\p{L}]*$/iu;
const COLUMN_GAP = /\t+| {3,}| \| |(?<!\.)\.{3,}(?= ?\D?\d)/g;
const VOUCHER = /gift ?card|voucher|credit|gutschein|guthaben/i;
/** How a chat's export opens each message: "[12/03/2026, 10:15] Ann: ". */
const CHAT_STAMP =
  /^\[?\d\d?[./]\d\d?[./]\d{2,4},? \d\d?:\d\d[^\]:-]{0,3}(?::\d\d[^\]-]{0,3})?(?:\]| -) [^:]{1,40}: /;
/** In "https://pine.test/k,Kettle,20" the link ends at its first comma. */
const CELL_AFTER_LINK =
  /(https?:\/\/[^\s,@]+),(?=(?:\p{Lu}\p{Ll}[^/,.=]*|\p{Sc}?\d{1,4}(?:\.\d\d)?)(?:,|$))/u;
const LINK_AMONG_CELLS = /,https?:\/\/\S*,|^https?:\/\/[^\s,?]+,\p{Lu}\p{Ll}[^/,]*,/u;
/** A bracket that closes only after the price: "Emma (paperback, £7)". */
const BRACKET_OVER_CUT = new RegExp(`(?<=\\S) \\((?=[^()${CUT}]*${CUT})`);
/** A price is looked for this far into a line's words. Reading thousands of numbers would be slow. */
const PRICE_REACH = 2000;
/** No wish takes a longer line, and the patterns here would be slow on one. */
export const LONGEST_LINE = 12_000;

/** Takes "Price: 40" or "Title: Dune" off the start. Returns the rest of the line. */
function takeOpeningLabel(text: string, line: LineParts): string {
  const [whole = '', label = ''] = OPENING_LABEL.exec(text) ?? [];
  if (!label) return text;
  const field = BUYING_LABEL.test(label) ? 'url' : matchWholeHeading(label)?.field;
  const value = text.slice(whole.length);
  if (field === undefined || field === 'list' || isSumLabel(label)) return text;
  const said = splitAtCuts(value).join(', ') || (field === 'priority' ? value.trim() : '');
  // "Books:" heads a group.
  if (said === '' && line.links.length === 0 && !LABELS_OF_LINES_BELOW.includes(field)) return text;
  // In "Colour: Wall paint 30 €" the label is part of a name.
  if (DETAILS.includes(field) && priceAmongWords(said)) return text;
  // In "Books: $25" the label is the whole name.
  if (field === 'name' && priceAmongWords(said)?.start === 0 && !/\p{L}{4}/u.test(said))
    return text;
  line.label = field;
  line.labelled = `${label}: ${said}`;
  if (field === 'name') return isGenericName(label) ? value : `${label}: ${value}`;
  if (field === 'notes' || field === 'url') line.notes.push(said);
  else if (said) line.values[field] = field === 'extra' ? line.labelled : said;
  return '';
}

function takeInnerLabels(text: string, line: LineParts, fields: ColumnField[]): string {
  if (!text.includes(':')) return text;
  return text.replace(INNER_LABEL, (whole, label: string, value: string) => {
    const field = matchWholeHeading(label)?.field;
    if (!field || !fields.includes(field) || line.values[field]) return whole;
    if (field === 'url') return CUT + value;
    if (value.trim() === '') return whole;
    line.values[field] = value.trim();
    return CUT;
  });
}

function takePrice(written: string, line: LineParts): string {
  if (line.values.price !== undefined) {
    const [, forOne] = /^(.*) each$/.exec(line.values.price) ?? [];
    if (forOne) [line.values.price, line.basis] = [forOne, 'one'];
    return written;
  }
  const { text, taken } = takeSidePrices(written, CUT);
  // The margin keeps a price that begins within reach from being cut short.
  const price = priceAmongWords(text.slice(0, PRICE_REACH + 100));
  if (!price || price.start > PRICE_REACH) return written;
  line.notes.push(...taken);
  let [before, after] = [text.slice(0, price.start), text.slice(price.end)];
  line.values.price = `${price.digits}${price.times > 1 ? 'k' : ''} ${price.sign}`;
  line.doubt = price.doubt;
  if (price.isRange) line.notes.push(text.slice(price.start, price.end));
  // "A $50 gift card" needs its amount.
  if (/^ \p{L}/u.test(after) && (/^an? $/i.test(before) || (!before && VOUCHER.test(after))))
    return text;
  for (const [basis, wordsBefore, wordsAfter] of BASIS_WORDS) {
    const isSaid = wordsBefore.test(before.slice(-20)) || wordsAfter.test(after);
    if (!isSaid || isSumLabel(before)) continue;
    line.basis = basis;
    [before, after] = [before.replace(wordsBefore, ''), after.replace(wordsAfter, '')];
  }
  // "Socks 2x 9.50" is a multiplication.
  if (/\d ?[x×] ?$/.test(before.slice(-4))) line.basis = 'one';
  const counted = countAtPrice(before, after);
  if (counted) {
    [line.values.quantity, line.basis] = [counted.count, counted.basis];
    ({ before, after } = counted);
  }
  return before.replace(HEDGE_BEFORE_PRICE, '') + CUT + after;
}

function takeCount(text: string, line: LineParts): string {
  if (line.values.quantity) return text;
  const counted = countAtName(text, line.basis !== undefined);
  if (counted) {
    line.values.quantity = counted.count;
    return counted.rest;
  }
  const unsure = line.basis && COUNT_OR_MODEL.exec(text)?.[1];
  if (unsure) line.doubt ??= `The ${unsure} before its price may be a quantity`;
  return text;
}

function cutBeforeRemark(text: string, { label }: LineParts): string {
  // What follows "Book:" is a name, however it is written.
  const kept = (label === 'name' && OPENING_LABEL.exec(text)?.[0]) || '';
  return kept + text.slice(kept.length).replace(BEFORE_REMARK, CUT);
}

function readUnsignedPrice(
  text: string,
  pattern: RegExp,
  asides: string[]
): UnsignedPrice | undefined {
  const price = pattern.exec(text)?.[1];
  if (!price || !priceInCell(price)) return undefined;
  const [name, ...notes] = splitAtCuts(text.replace(pattern, CUT));
  return name
    ? { name: name.replace(/ (?:ca|approx)\.$/, ''), price, notes: [...notes, ...asides] }
    : undefined;
}

export function readLine(written: string, isHeading: boolean): LineParts {
  const [stamp = ''] = CHAT_STAMP.exec(written) ?? [];
  let message = written.slice(stamp.length);
  if (LINK_AMONG_CELLS.test(message)) message = message.replace(CELL_AFTER_LINK, '$1 ');
  const { text: plain, links, asides, struck } = stripMarkup(message);
  if (stamp) asides.push(stamp.slice(0, -2));
  const doneMark = DONE.exec(plain)?.[0];
  const line: LineParts = {
    name: '',
    links,
    values: {},
    notes: [],
    done: struck || doneMark !== undefined,
    doneMark,
  };
  let text = (doneMark ? plain.replace(DONE, '') : plain)
    .replace(OPEN, '')
    .trim()
    .replace(COLUMN_GAP, CUT);
  text = takeInnerLabels(takeOpeningLabel(text, line), line, ['price', 'url']);
  if (!isHeading || !BUDGET.test(text)) text = takePrice(text, line);
  // The price goes first, so that it ends a detail's value: "colour: tan 120€".
  text = takeCount(takeInnerLabels(text, line, DETAILS), line);

  text = text.replace(BRACKET_OVER_CUT, CUT);
  const [name = '', ...rest] = splitAtCuts(cutBeforeRemark(text, line));
  if (line.values.price === undefined) {
    line.unsigned = readUnsignedPrice(text, NUMBER_APART, asides);
    line.trailing = readUnsignedPrice(text, NUMBER_AT_END, asides);
  }
  return { ...line, name, notes: [...rest, ...line.notes, ...asides] };
}
