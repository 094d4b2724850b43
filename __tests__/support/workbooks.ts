import { zipUp } from './zips';

/** Text, a number, or a number with a style: 1 is a date, 2 pounds and 3 euros. */
export type Cell = string | number | boolean | null | { value: number; style: number } | LinkedCell;
type LinkedCell = { text: string; link: string; byFormula?: boolean };

const escaped = (text: string): string =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/"/g, '&quot;');

const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

const relations = (targets: string[]): string =>
  `<Relationships>${targets.map((target, at) => `<Relationship Id="rId${at}" Target="${escaped(target)}"/>`).join('')}</Relationships>`;

const STYLES = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="&quot;£&quot;#,##0.00;[Red]\\-&quot;£&quot;#,##0.00"/>
<numFmt numFmtId="165" formatCode="#,##0.00\\ [$€-407]"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
<cellXfs><xf numFmtId="0"/><xf numFmtId="14"><alignment/></xf><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs></styleSheet>`;

/** An .xlsx file laid out as Excel does it, with shared strings. */
export function workbookOf(sheets: Record<string, Cell[][]>): Buffer {
  const strings: string[] = [];
  const parts: Record<string, string> = { 'xl/styles.xml': STYLES };
  Object.values(sheets).forEach((rows, sheet) => {
    const links: [ref: string, url: string][] = [];
    const xmlOf = (cell: Cell, ref: string): string => {
      if (cell === null) return `<c r="${ref}" s="1"/>`;
      if (typeof cell === 'number') return `<c r="${ref}"><v>${cell}</v></c>`;
      if (typeof cell === 'boolean') return `<c r="${ref}" t="b"><v>${+cell}</v></c>`;
      if (typeof cell === 'string')
        return `<c r="${ref}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
      if ('value' in cell) return `<c r="${ref}" s="${cell.style}"><v>${cell.value}</v></c>`;
      if (cell.byFormula)
        return `<c r="${ref}" t="str"><f>${escaped(`HYPERLINK("${cell.link}","${cell.text}")`)}</f><v>${cell.text}</v></c>`;
      links.push([ref, cell.link]);
      return xmlOf(cell.text, ref);
    };
    const data = rows.map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((cell, at) => xmlOf(cell, lettersOf(at) + (row + 1))).join('')}</row>`
    );
    const hyperlinks = links.map(([ref], at) => `<hyperlink ref="${ref}" r:id="rId${at}"/>`);
    parts[`xl/worksheets/sheet${sheet}.xml`] =
      `<worksheet><sheetData>${data.join('')}</sheetData><hyperlinks>${hyperlinks.join('')}</hyperlinks></worksheet>`;
    parts[`xl/worksheets/_rels/sheet${sheet}.xml.rels`] = relations(links.map(([, url]) => url));
  });
  const names = Object.keys(sheets);
  parts['xl/workbook.xml'] =
    `<workbook><sheets>${names.map((name, at) => `<sheet name="${escaped(name)}" r:id="rId${at}"/>`).join('')}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = relations(
    names.map((_, at) => `worksheets/sheet${at}.xml`)
  );
  parts['xl/sharedStrings.xml'] =
    `<sst>${strings.map((text) => `<si><t>${escaped(text)}</t><rPh><t>ヨミ</t></rPh></si>`).join('')}</sst>`;
  return zipUp(Object.entries(parts).map(([path, xml]) => [path, Buffer.from(xml)]));
}

/** A workbook of one sheet, from the XML of its rows and links. `parts` adds or replaces files. */
export function workbookFromXml(
  rows: string,
  { links = [], parts = {} }: { links?: [range: string, url: string][]; parts?: object } = {}
): Buffer {
  const hyperlinks = links.map(([range], at) => `<hyperlink ref="${range}" r:id="rId${at}"/>`);
  const files = {
    'xl/workbook.xml': '<workbook><sheets><sheet name="A" r:id="rId0"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': relations(['worksheets/a.xml']),
    'xl/worksheets/a.xml': `<worksheet><sheetData>${rows}</sheetData><hyperlinks>${hyperlinks.join('')}</hyperlinks></worksheet>`,
    'xl/worksheets/_rels/a.xml.rels': relations(links.map(([, url]) => url)),
    ...parts,
  };
  const present = Object.entries(files).filter(([, xml]) => xml !== undefined);
  return zipUp(present.map(([path, xml]) => [path, Buffer.from(xml)]));
}

export const textCell = (text: string): string =>
  `<c t="inlineStr"><is><t>${escaped(text)}</t></is></c>`;

export const textRow = (...texts: string[]): string => `<row>${texts.map(textCell).join('')}</row>`;

/** A styles part whose style 0 has this pattern, or this built-in format. */
export function stylesWithFormat(format: string | number): string {
  const isCustom = typeof format === 'string';
  const custom = isCustom ? `<numFmt numFmtId="164" formatCode="${escaped(format)}"/>` : '';
  return `<styleSheet><numFmts>${custom}</numFmts><cellXfs><xf numFmtId="${isCustom ? 164 : format}"/></cellXfs>
<dxfs><dxf><numFmt numFmtId="164" formatCode="0%"/></dxf></dxfs></styleSheet>`;
}
