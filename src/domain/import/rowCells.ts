import { FORMULA } from '../export/columns';
import { LIMITS } from '../limits';
import { strengthOf } from './sheets/columns';
import type { Field, Row, Table } from './types';
import { isBlank, isLinkCell } from './values/cells';
import { CUT, piecesOf, plainOf } from './values/markup';
import { currenciesInHeading } from './values/prices';

const MARKUP = /[[<*~`]|&#?\w+;|:\/\/|^=HYPERLINK/i;

export interface Place {
  at: number;
  heading: string;
  /** What the heading's sign or code can mean. */
  currencies: readonly string[];
}

/** The columns that feed each field, in the order in which they are tried. */
export type Places = Partial<Record<Field, Place[]>>;

export function placesIn({ columns }: Table): Places {
  const places: Places = {};
  for (const [at, { heading, field }] of columns.entries()) {
    (places[field] ??= []).push({ at, heading, currencies: currenciesInHeading(heading) });
  }
  places.price?.sort((a, b) => strengthOf(b.heading) - strengthOf(a.heading));
  return places;
}

/** Hands out a row's cells by field, and gathers what no field could take, so that nothing is lost. */
export class RowCells {
  /** Text that did not fit its field. */
  readonly unfit: string[] = [];
  /** Text that has no field, or whose field was already filled. */
  readonly extras: string[] = [];
  readonly remarks: string[] = [];
  /** Links from inside cells, the likeliest to be the wish's first. */
  readonly links: string[] = [];
  struck = false;

  constructor(
    private readonly row: Row,
    private readonly kind: Table['kind'],
    private readonly places: Places
  ) {}

  private textAt(at: number, field: Field): string {
    const written = this.row.cells[at];
    if (!written) return '';
    const cell = written.trim();
    if (this.kind === 'export') return cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;
    if (isBlank(cell)) return '';
    // Exports write ="0123" to keep a number's leading zero.
    if (cell.startsWith('="') && cell.endsWith('"')) return cell.slice(2, -1);
    const isPlain =
      this.kind === 'lines' ||
      cell.length > LIMITS.link ||
      (field === 'url' && isLinkCell(cell) && !cell.includes(' ')) ||
      !MARKUP.test(cell);
    if (isPlain) return cell;

    const { text, links, struck } = plainOf(cell);
    if (field === 'name' || field === 'url') this.links.unshift(...links);
    else this.links.push(...links);
    const [first = '', ...rest] = text.includes(CUT) ? piecesOf(text) : [text.trim()];
    if (field === 'url' && links.length > 0) return '';
    if (field !== 'name' && first !== '' && links.length > 0 && !/[[<]/.test(cell)) return cell;
    if (field !== 'name') return [first, ...rest].join(' ');
    this.struck ||= struck;
    this.unfit.push(...rest);
    return first;
  }

  /** The first value that the field's columns give. `fault` is the remark on text that gives none. */
  take<Value>(
    field: Field,
    read: (text: string, place: Place) => Value | undefined | null,
    fault?: string
  ): Value | null {
    const places = this.places[field];
    if (!places) return null;
    let value: Value | null = null;
    for (const place of places) {
      const text = this.textAt(place.at, field);
      if (text === '') continue;
      if (value !== null) this.keep(this.extras, text, place);
      else if ((value = read(text, place) ?? null) === null) {
        this.keep(fault ? this.unfit : this.extras, text, place);
        if (fault) this.remarks.push(fault);
      }
    }
    return value;
  }

  /** The values of all the field's columns. */
  every<Value>(field: Field, read: (text: string, place: Place) => Value | undefined): Value[] {
    const values: Value[] = [];
    for (const place of this.places[field] ?? []) {
      const text = this.textAt(place.at, field);
      if (text === '') continue;
      const value = read(text, place);
      if (value === undefined) this.keep(this.extras, text, place);
      else values.push(value);
    }
    return values;
  }

  keep(among: string[], text: string, { heading }: Place): void {
    among.push(heading ? `${heading}: ${text}` : text);
  }
}
