import type { ColumnField } from '../types';
import { matchWholeHeading } from '../values/headings';
import { CUT, splitAtCuts, stripMarkup } from '../values/markup';
import { priceAmongWords, priceInCell } from '../values/writtenPrice';

/** One line of running text, taken apart. */
export interface LineParts {
  /** Empty for a line such as a bare link or "Price: 40", which tells of another. */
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
  doubt?: string;
  /** The line as it reads if a number that stands apart, with no sign, is its price. */
  unsigned?: { name: string; price: string; notes: string[] };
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
  /(?:^|[\s(])(?:for|at|about|around|approx\.?|ca\.?|from|under|only|costs?|price|für|ab|за|от)\s*$/i;
const NUMBER_APART = new RegExp(
  `(?:\\s[-–—=]+\\s|[:,;|]\\s|${CUT}| (?=\\d\\d+[.,]\\d\\d$))\\s*(~?\\d[\\d.,]*)\\s*(?=$|${CUT}|[-–—|]\\s|,\\s*${CUT})`
);
const DONE =
  /^(?:✅|✔|✓|☑|☒)\ufe0f?|(?:✅|✔|✓|☑)\ufe0f?\s*$|[([](?:bought|purchased|owned|got it|done|gekauft)!?[)\]]/i;
const OPEN = /^(?:☐|⬜|◻|□)\ufe0f?/;
/** "Lamp - for the desk at home" has a remark, but "Pine - Low Tide" is one name. */
const BEFORE_REMARK = new RegExp(
  `(?:\\s[-–—]+\\s|:\\s|\\s\\()(?=(?:I\\b|\\p{Ll})[^\\s${CUT}]*(?: [^\\s${CUT}]+){2}|\\S+(?: \\p{Ll}[^\\s${CUT}]*){4})`,
  'u'
);
const COUNT = new RegExp(
  `^(\\d{1,3}) ?[x×] (?=\\p{L})|(?<=\\p{L}) (?:× ?(\\d{1,3})|([2-9])[x×])(?=\\s*(?:$|[-–(,${CUT}]))`,
  'u'
);
/** "Under $25" and "$25 - $100" head groups, and are no wish's price. */
const BUDGET = /(under|over|less than|up to|[<>])\W*\d|budget\W*(\d|$)|^[^\p{L}]+[-–+][^\p{L}]*$/iu;
const COLUMN_GAP = /\t+| {3,}| \| /g;
/** No wish takes a longer line, and the patterns here would be slow on one. */
export const LONGEST_LINE = 12_000;

/** Takes "Price: 40" or "Title: Dune" off the start. Returns the rest of the line. */
function takeOpeningLabel(text: string, line: LineParts): string {
  const [whole = '', label = ''] = OPENING_LABEL.exec(text) ?? [];
  const field = BUYING_LABEL.test(label) ? 'url' : matchWholeHeading(label)?.field;
  const value = text.slice(whole.length);
  if (field === undefined || field === 'list') return text;
  const said = splitAtCuts(value).join(', ');
  // "Books:" heads a group.
  if (said === '' && line.links.length === 0 && !LABELS_OF_LINES_BELOW.includes(field)) return text;
  // In "Colour: Wall paint 30 €" the label is part of a name.
  if (DETAILS.includes(field) && priceAmongWords(said)) return text;
  line.label = field;
  line.labelled = `${label}: ${said}`;
  if (field === 'name') return value;
  if (field === 'notes' || field === 'url') line.notes.push(said);
  else if (said) line.values[field] = field === 'extra' ? line.labelled : said;
  return '';
}

function takeInnerLabels(text: string, line: LineParts): string {
  if (!text.includes(':')) return text;
  return text.replace(INNER_LABEL, (whole, label: string, value: string) => {
    const field = matchWholeHeading(label)?.field;
    if (!field || !['price', 'url', ...DETAILS].includes(field) || line.values[field]) return whole;
    if (field === 'url') return CUT + value;
    line.values[field] = value.trim();
    return CUT;
  });
}

function takePrice(text: string, line: LineParts): string {
  const price = line.values.price === undefined ? priceAmongWords(text) : undefined;
  if (!price) return text;
  const [before, after] = [text.slice(0, price.start), text.slice(price.end)];
  line.values.price = `${price.digits}${price.times > 1 ? 'k' : ''} ${price.sign}`;
  line.doubt = price.doubt;
  if (price.isRange) line.notes.push(text.slice(price.start, price.end));
  // "A $50 gift card" needs its amount.
  if (/^ \p{L}/u.test(after) && /^(an? )?$/i.test(before)) return text;
  return before.replace(HEDGE_BEFORE_PRICE, '') + CUT + after.replace(/^ each\b/, '');
}

export function readLine(written: string, isHeading: boolean): LineParts {
  const { text: plain, links, struck } = stripMarkup(written);
  const line: LineParts = {
    name: '',
    links,
    values: {},
    notes: [],
    done: struck || DONE.test(plain),
  };
  let text = plain.replace(DONE, '').replace(OPEN, '').trim().replace(COLUMN_GAP, CUT);
  text = takeInnerLabels(takeOpeningLabel(text, line), line);
  if (!isHeading || !BUDGET.test(text)) text = takePrice(text, line);
  text = text.replace(COUNT, (_, before?: string, after?: string, last?: string) => {
    line.values.quantity = before ?? after ?? last;
    return '';
  });

  const [name = '', ...rest] = splitAtCuts(text.replace(BEFORE_REMARK, CUT));
  const apart = line.values.price === undefined ? NUMBER_APART.exec(text) : null;
  if (apart?.[1] && priceInCell(apart[1])) {
    const [shorter, ...notes] = splitAtCuts(text.replace(NUMBER_APART, CUT));
    if (shorter) line.unsigned = { name: shorter, price: apart[1], notes };
  }
  return { ...line, name, notes: [...rest, ...line.notes] };
}
