import { withoutGuards } from '../export/columns';
import { LIMITS } from '../limits';
import { FIELD_NAMES } from './columnFields';
import type { ColumnField, ListRow, ListTable, Remark } from './types';
import { isBlank, isLinkCell } from './values/cells';
import { headingStrength } from './values/headings';
import { CUT, splitAtCuts, stripMarkup } from './values/markup';
import { currenciesInHeading } from './values/prices';
import { currenciesNamedBy } from './values/writtenPrice';

const MARKUP = /[[<*~`]|&#?\w+;|:\/\/|^=HYPERLINK/i;
const MORE_THAN_A_LINK = /\s|.[,;|]https?:/i;
const UNREMARKED: ColumnField[] = ['extra', 'status', 'priority'];

export interface ColumnPlace {
  at: number;
  heading: string;
  /** What the heading's sign or code can mean. */
  currencies: readonly string[];
}

type ReadCell<Value> = (text: string, place: ColumnPlace) => Value | undefined | null;

/** The columns that feed each field, in the order in which they are tried. */
export type ColumnPlaces = Partial<Record<ColumnField, ColumnPlace[]>>;

export function columnsByField({ columns }: ListTable): ColumnPlaces {
  const places: ColumnPlaces = {};
  for (const [at, { heading, field }] of columns.entries()) {
    (places[field] ??= []).push({ at, heading, currencies: currenciesInHeading(heading) });
  }
  for (const [field, same] of Object.entries(places)) {
    if (field !== 'extra')
      same.sort((a, b) => headingStrength(b.heading) - headingStrength(a.heading));
  }
  return places;
}

type Headed = Pick<ColumnPlace, 'heading'>;

const withHeading = (text: string, { heading }: Headed): string =>
  heading ? `${heading}: ${text}` : text;

const noValue = (): null => null;

function currenciesInCell(cell: string): readonly string[] | null {
  const currencies = currenciesNamedBy(cell);
  return currencies.length > 0 ? currencies : null;
}

/** Hands out a row's cells by field, and gathers what no field could take, so that nothing is lost. */
export class RowCells {
  /** Text that did not fit its field. */
  readonly unfit: string[] = [];
  /** Text that has no field, or whose field was already filled. */
  readonly extras: string[] = [];
  readonly remarks: Remark[] = [];
  /** Links from inside cells, the likeliest to be the wish's first. */
  readonly links: string[] = [];
  struck = false;

  constructor(
    private readonly row: ListRow,
    private readonly kind: ListTable['kind'],
    private readonly places: ColumnPlaces
  ) {}

  private textAt(place: ColumnPlace, field: ColumnField): string {
    const written = this.row.cells[place.at];
    if (!written) return '';
    const cell = written.trim();
    if (this.kind === 'export') return withoutGuards(cell);
    if (isBlank(cell)) return '';
    // Exports write ="0123" to keep a number's leading zero.
    if (cell.startsWith('="') && cell.endsWith('"')) return cell.slice(2, -1);
    const isPlain =
      this.kind === 'note' ||
      cell.length > LIMITS.link ||
      (field === 'url' && isLinkCell(cell) && !MORE_THAN_A_LINK.test(cell)) ||
      !MARKUP.test(cell);
    if (isPlain) return cell;

    const { text, links, asides, struck } = stripMarkup(cell);
    this.extras.push(...asides);
    if (field === 'name' || field === 'url') this.links.unshift(...links);
    else this.links.push(...links);
    const [first = '', ...rest] = text.includes(CUT) ? splitAtCuts(text) : [text.trim()];
    const words = [first, ...rest].join(' ');
    if (field === 'url' && links.length > 0) {
      if (words) this.unfit.push(words);
      return '';
    }
    if (field !== 'name') return words;
    this.struck ||= struck;
    this.unfit.push(...rest);
    return first;
  }

  /** A cell's value. Text that gives none is kept for the notes. */
  private valueAt<Value>(
    place: ColumnPlace,
    field: ColumnField,
    read: ReadCell<Value>,
    fieldIsFilled: boolean
  ): Value | null {
    const text = this.textAt(place, field);
    if (text === '') return null;
    const value = read(text, place) ?? null;
    if (value !== null) return value;
    if (fieldIsFilled || UNREMARKED.includes(field)) this.extras.push(withHeading(text, place));
    else {
      this.keep(text, place);
      const label = place.heading || FIELD_NAMES[field];
      this.remark(field, `“${label}” doesn't fit its field, and goes to the notes`);
    }
    return null;
  }

  /** The values of the field's columns. Those past the first `most` go to the notes. */
  every<Value>(field: ColumnField, read: ReadCell<Value>, most = Infinity): Value[] {
    const values: Value[] = [];
    this.places[field]?.forEach((place) => {
      const value = this.valueAt(
        place,
        field,
        values.length < most ? read : noValue,
        values.length > 0
      );
      if (value !== null) values.push(value);
    });
    return values;
  }

  /** The first value that the field's columns give. */
  take<Value>(field: ColumnField, read: ReadCell<Value>): Value | null {
    const places = this.places[field];
    if (!places?.[0]) return null;
    // Nearly every field has one column, and needs no list of values.
    if (places.length === 1) return this.valueAt(places[0], field, read, false);
    return this.every(field, read, 1)[0] ?? null;
  }

  /** What the row's cell for a currency can mean. */
  takeCurrencies(field: 'currency' | 'paidCurrency'): readonly string[] | null {
    return this.take(field, currenciesInCell);
  }

  /** Puts a cell's text in the notes. */
  keep(text: string, column: Headed): void {
    this.unfit.push(withHeading(text, column));
  }

  remark(field: ColumnField, text: string): void {
    this.remarks.push({ field, text });
  }
}
