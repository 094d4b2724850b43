import { TextDecoder } from '@exodus/bytes/encoding.js';
import { ImportRefusal } from './types';

export const MOST_BYTES = 10_000_000;
export const MOST_ROWS = 20_000;

export const TOO_MANY_ROWS =
  'This list has more than 20,000 rows. Split it, and import one part at a time.';
const NOT_TEXT =
  "This file isn't UTF-8 text. Save it again as “CSV UTF-8”, or as text with the UTF-8 encoding.";

/** Files that people take for a list, by how they begin. */
const OTHER_FORMATS: [start: RegExp, message: string][] = [
  [/^(PK\p{Cc}{2}|\xd0\xcf\p{Cc}\xe0)/u, 'This is a workbook or a document. Save it as CSV first.'],
  [
    /^\s*(%PDF|\{\\rtf|<\?xml|<!doctype|<html|(\[\s*)?\{\s*")/i,
    "This isn't a CSV, TSV, text or Markdown file. Save it as one, or copy the list and paste it.",
  ],
];

export function checkSize(size: number): void {
  if (size > MOST_BYTES) {
    throw new ImportRefusal(
      'This list is larger than 10 MB. Split it, and import one part at a time.'
    );
  }
}

export function textOfFile(bytes: Uint8Array): string {
  checkSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 40));
  const [, otherFormat] = OTHER_FORMATS.find(([pattern]) => pattern.test(start)) ?? [];
  if (otherFormat) throw new ImportRefusal(otherFormat);
  // No text has a zero near its start, though UTF-8 allows one.
  if (start.includes('\0')) throw new ImportRefusal(NOT_TEXT);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusal(NOT_TEXT);
  }
}
