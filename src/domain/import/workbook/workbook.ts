// Reads the cells of an .xlsx workbook as text.
import type { Steps } from '../../utils/steps';
import { OTHER_FORMAT } from '../intake';
import { REASONS } from '../sheets/rows';
import { ImportError, type ListRow } from '../types';
import { SERIAL_ZERO } from '../values/dates';
import { readNumberFormats } from './numberFormats';
import {
  decodeAttribute,
  forEachElement,
  getRelationshipId,
  readRelationships,
  refuseAsDamaged,
  type WorkbookParts,
  type XmlElement,
} from './parts';
import { readSharedStrings, readWorksheet, type WorkbookContext } from './worksheet';

const WORKBOOK_PATH = 'xl/workbook.xml';

/** The workbook names its parts from the root of the zip, or from its own folder. */
const resolvePath = (target: string): string =>
  target.toLowerCase().replace(/^((\.\.)?\/xl\/|\.\/)?/, 'xl/');

/** The rows of each sheet that has any, by the sheet's name. */
export function* readWorkbook(parts: WorkbookParts): Steps<Map<string, ListRow[]>> {
  if (!parts.has(WORKBOOK_PATH)) throw new ImportError(OTHER_FORMAT);
  const listed: XmlElement[] = [];
  let dayZero = SERIAL_ZERO;
  yield* forEachElement(parts.get(WORKBOOK_PATH), (element) => {
    if (/1|true/.test(element.attributes.date1904 ?? '')) dayZero = '1904-01-01';
    // A macro module is listed as a sheet that has no part.
    if (element.tag === 'sheet' && getRelationshipId(element)) listed.push(element);
  });

  const relationships = yield* readRelationships(parts, WORKBOOK_PATH);
  const findPart = (kind: string): Uint8Array | undefined => {
    const named = [...relationships.values()].find(({ type }) => type.endsWith(`/${kind}`));
    return parts.get(resolvePath(named?.target ?? `${kind}.xml`));
  };
  const workbook: WorkbookContext = {
    parts,
    sharedStrings: yield* readSharedStrings(findPart('sharedStrings')),
    formatNumber: yield* readNumberFormats(findPart('styles'), dayZero),
    size: { lines: 0, characters: 0 },
  };

  const sheets = new Map<string, ListRow[]>();
  const pathsRead = new Set<string>();
  for (const sheet of listed) {
    const { target } = relationships.get(getRelationshipId(sheet)) ?? refuseAsDamaged();
    const path = resolvePath(target);
    const name = decodeAttribute(sheet.attributes.name);
    if (pathsRead.has(path) || sheets.has(name)) refuseAsDamaged();
    pathsRead.add(path);
    const rows = yield* readWorksheet(path, workbook);
    const { state = 'visible' } = sheet.attributes;
    if (state !== 'visible') for (const row of rows) row.reason = REASONS.hidden;
    if (rows.length > 0) sheets.set(name, rows);
  }
  return sheets;
}
