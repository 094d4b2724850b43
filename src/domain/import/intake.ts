import { TextDecoder } from '@exodus/bytes/encoding.js';
import { ImportError } from './types';

export const LIST_LIMITS = {
  bytes: 10_000_000,
  unpackedBytes: 20_000_000,
  characters: 10_000_000,
  wishes: 20_000,
  lines: 100_000,
  columns: 100,
  rowLength: 100_000,
} as const;

const EXCESSES: Record<keyof typeof LIST_LIMITS, string> = {
  bytes: 'is larger than 10 MB',
  unpackedBytes: 'unpacks to more than 20 MB',
  characters: 'has more than 10 million characters',
  wishes: 'has more than 20,000 wishes',
  lines: 'has more than 100,000 lines',
  columns: 'has more than 100 columns',
  rowLength: 'has a row of more than 100,000 characters',
};

export function checkLimit(limit: keyof typeof LIST_LIMITS, amount: number): void {
  if (amount <= LIST_LIMITS[limit]) return;
  throw new ImportError(`This list ${EXCESSES[limit]}. Import a smaller part at a time.`);
}

export const OTHER_FORMAT =
  "This isn't an .xlsx workbook, or a CSV, TSV, text or Markdown file. Save it as one, with no password, or copy the list and paste it.";
const NOT_UTF8 =
  "This file isn't UTF-8 text. Choose the .xlsx workbook itself, or save it again as “CSV UTF-8” or UTF-8 text.";

/** The first bytes of formats that cannot be read: an .xls or locked workbook, PDF, RTF, markup, JSON. */
const OTHER_START = /^\xd0\xcf|^\s*(%PDF|\{\\rtf|<\?xml|<!doctype|<html|(\[\s*)?\{\s*")/i;

export function decodeTextFile(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, 40));
  if (OTHER_START.test(start)) throw new ImportError(OTHER_FORMAT);
  // A zero byte near the start means UTF-16 or a binary file, though it is valid UTF-8.
  if (start.includes('\0')) throw new ImportError(NOT_UTF8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(NOT_UTF8);
  }
}
