// The cells of an .xlsx workbook as text, from its unpacked XML parts.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import { addDays } from '../../dates/dates';
import type { Steps } from '../../utils/steps';
import { ambiguousMarkIn } from '../../money/writtenAmount';
import { checkLimit, OTHER_FORMAT } from '../intake';
import { ImportError, type ListRow } from '../types';
import { currenciesNamedBy } from '../values/writtenPrice';
import { REASONS } from '../sheets/rows';

/** By their paths in the zip. */
export type WorkbookParts = Map<string, Uint8Array>;
type Attributes = Record<string, string | undefined>;
type Visit = (tag: string, attributes: Attributes, text: string, parent?: string) => void;

const BYTES_PER_STEP = 8000;
const BUILT_IN_DATE = /^(1[4-7]|22|2[7-9]|3[016]|5[0-8])$/;
const LAST_SERIAL = 2_958_465;

function refuse(): never {
  throw new ImportError(OTHER_FORMAT);
}

const decoded = (text = ''): string =>
  decodeXML(text).replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16))
  );

/** Visits each element as it closes. Its text and attributes are not yet decoded. */
function* readPart(bytes: Uint8Array | undefined, visit: Visit): Steps {
  const open: [tag: string, attributes: Attributes][] = [];
  let [text, at, lastOpened] = ['', 0, 0];
  const [parser, decoder] = [new Parser(), new TextDecoder()];
  parser.on('openTag', (name, attributes) => {
    open.push([name.slice(name.indexOf(':') + 1), attributes()]);
    text = '';
    lastOpened = at;
  });
  parser.on('error', refuse);
  parser.on('text', (more) => (text += more));
  parser.on('closeTag', () => {
    const [tag = '', attributes = {}] = open.pop() ?? [];
    visit(tag, attributes, text, open[open.length - 1]?.[0]);
  });
  for (; bytes && at < bytes.length; at += BYTES_PER_STEP) {
    checkLimit('rowLength', at - lastOpened - BYTES_PER_STEP);
    parser.write(decoder.decode(bytes.subarray(at, at + BYTES_PER_STEP), { stream: true }));
    yield;
  }
}

/** Finds where an element of a part leads: to another part, or to the web. */
function* targetsOf(parts: WorkbookParts, path: string): Steps<(of: Attributes) => string> {
  const targets = new Map<unknown, string>();
  const relations = parts.get(path.replace(/[^/]*$/, '_rels/$&.rels'));
  yield* readPart(relations, (_, { Id, Target }) => targets.set(Id, decoded(Target)));
  return (of) => targets.get(Object.entries(of).find(([name]) => name.endsWith(':id'))?.[1]) ?? '';
}

const linked = (text = '', url: string): string =>
  /^(https?:|$)/i.test(text) ? url : `[${text}](${url.replace(/ /g, '%20')})`;

/** A number as a day, or with the currency that its format shows. */
function writerFor(id: string, format = '', dayZero: string): (value: number) => string {
  const isDate =
    BUILT_IN_DATE.test(id) || /[dy]/i.test(format.replace(/"[^"]*"|\[[^\]]*\]|\\./g, ''));
  const signs = format
    .replace(/\\|\[\$-[^\]]*\]/g, '')
    .match(/(?<=\[\$)[^\]-]+|(?<=")[^"]+(?=")|\p{Sc}(?![^[]*\])/gu);
  const sign = signs?.find((each) => currenciesNamedBy(each.trim()).length > 0) ?? '';
  return (value) => {
    if (isDate && value > 0 && value < LAST_SERIAL) return addDays(dayZero, Math.floor(value));
    const digits = String(Number(value.toPrecision(15)));
    return `${digits}${ambiguousMarkIn(digits) ? '0' : ''} ${sign}`.trim();
  };
}

/** The row and the column of a cell such as "B7", from 1. */
function placeOf(address: string): [row: number, column: number] {
  let [at, column] = [0, 0];
  for (; address.charCodeAt(at) > 64; at += 1) column = 26 * column + address.charCodeAt(at) - 64;
  return [parseInt(address.slice(at)), column];
}

/** The rows of each sheet that has any, by its name. A link behind a cell's text is kept with it. */
export function* readWorkbook(parts: WorkbookParts): Steps<Map<string, ListRow[]>> {
  if (!parts.has('xl/workbook.xml')) refuse();
  const pathOf = yield* targetsOf(parts, 'xl/workbook.xml');
  const listed = new Map<string, Attributes>();
  let dayZero = '1899-12-30';
  yield* readPart(parts.get('xl/workbook.xml'), (tag, attributes) => {
    if (/1|true/.test(attributes.date1904 ?? '')) dayZero = '1904-01-01';
    if (tag === 'sheet') listed.set(pathOf(attributes).replace(/^(\/xl\/)?/, 'xl/'), attributes);
  });

  const formats = new Map<string, string | undefined>();
  const writers: ReturnType<typeof writerFor>[] = [];
  yield* readPart(parts.get('xl/styles.xml'), (tag, { numFmtId = '', formatCode }, _, parent) => {
    if (tag === 'numFmt') formats.set(numFmtId, decoded(formatCode).slice(0, 255));
    if (parent === 'cellXfs') writers.push(writerFor(numFmtId, formats.get(numFmtId), dayZero));
  });

  const strings: string[] = [];
  let [value, formula, lines] = ['', '', 0];
  // Japanese text has its reading beside it.
  const collect: Visit = (tag, _, text, parent) => {
    if (tag === 'v' || (tag === 't' && parent !== 'rPh')) value += text;
    else if (tag === 'f') formula = decoded(text);
    else if (tag === 'si') value = (strings.push(decoded(value)), '');
  };
  yield* readPart(parts.get('xl/sharedStrings.xml'), collect);

  function cellText({ t: type = 'n', s: style = '0' }: Attributes): string {
    if (type === 's') return strings[+value] ?? '';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' ? (writers[+style] ?? String)(+value) : decoded(value);
  }

  const sheets = new Map<string, ListRow[]>();
  for (const [path, { name, state = 'visible' }] of listed) {
    const linkOf = yield* targetsOf(parts, path);
    const reason = state === 'visible' ? undefined : REASONS.hidden;
    const rows = new Map<number, ListRow>();
    let [cells, column, line]: [string[], number, number] = [[], 0, 0];
    yield* readPart(parts.get(path), (tag, attributes, text, parent) => {
      if (tag === 'c') {
        column = attributes.r ? placeOf(attributes.r)[1] : column + 1;
        const shown = value && cellText(attributes).replace(/\r/g, '').trim();
        const url = formula && /^HYPERLINK\("(http[^"]*)"\s*[,)]/i.exec(formula)?.[1];
        value = formula = '';
        if (!shown && !url) return;
        checkLimit('columns', column);
        checkLimit('rowLength', shown.length);
        while (cells.length < column - 1) cells.push('');
        cells.push(url ? linked(shown, url) : shown);
      } else if (tag === 'row') {
        line = Number(attributes.r ?? line + 1);
        if (cells.length > 0) rows.set(line, { line, cells, reason });
        checkLimit('lines', lines + rows.size);
        [cells, column] = [[], 0];
      } else if (tag === 'hyperlink') {
        const [row, at] = placeOf(attributes.ref ?? '');
        const [own, url] = [rows.get(row)?.cells, linkOf(attributes)];
        const fragment = attributes.location ? `#${decoded(attributes.location)}` : '';
        if (own?.[at - 1] && url.startsWith('http'))
          own[at - 1] = linked(own[at - 1], url + fragment);
      } else collect(tag, attributes, text, parent);
    });
    // Empty cells at a row's end are not stored.
    const width = [...rows.values()].reduce((most, row) => Math.max(most, row.cells.length), 0);
    for (const row of rows.values()) while (row.cells.length < width) row.cells.push('');
    lines += rows.size;
    if (rows.size > 0) sheets.set(decoded(name), [...rows.values()]);
  }
  return sheets;
}
