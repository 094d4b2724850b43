import { runSteps } from '../../utils/steps';
import { readRows } from '../reading';
import type { ImportChoices, ReadFields, ReadRow } from '../types';
import { priceInCell, type WrittenPrice } from '../values/writtenPrice';
import { readLine } from './line';
import { noteToTable } from './notes';
import type { NoteLine } from './outline';

interface LineReading {
  fields: ReadFields;
  /** False for a bare link or price, for which an import makes up a name. */
  hasName: boolean;
  writtenPrice: WrittenPrice | undefined;
}

/** Reads a line as the only item of an imported note. It must not exceed `LONGEST_LINE`. */
export function readSingleLine(written: string, choices: ImportChoices): LineReading {
  const parts = readLine(written, false);
  const item: NoteLine = {
    ...parts,
    // Nothing needs asking: the editor shows the price beside the quantity.
    basis: parts.basis ?? 'one',
    // The editor shows no remarks, so the line itself must show what else its price could be.
    notes: parts.doubt ? [written] : parts.notes,
    written,
    line: 1,
    form: 'bullet',
    depth: 0,
    paragraph: 0,
    hasCheckbox: false,
    children: [],
  };
  const table = runSteps(noteToTable({ lines: [item], grids: [], unread: [], hasBullets: true }));
  const { rows } = runSteps(readRows([table], choices));
  const { fields, namedFromLink } = rows[0] as ReadRow;
  return {
    fields,
    hasName: !namedFromLink && (item.name !== '' || fields.price === null),
    writtenPrice: priceInCell(item.values.price ?? ''),
  };
}
