import { LIMITS } from '../limits';
import { nameFromLink } from '../links/nameFromLink';
import { cutAtWord } from '../text/cutAtWord';
import type { Wish } from '../types';
import type { ReadRow } from './types';

/** Only the fields that the user changed. The others still follow the columns and the answers. */
export type Correction = Partial<Pick<Wish, 'name' | 'url' | 'price' | 'currency' | 'quantity'>>;

/** The part of what was typed that differs from the row. */
export function changedFields({ fields }: ReadRow, typed: Correction): Correction {
  return Object.fromEntries(
    Object.entries(typed).filter(([field, value]) => value !== fields[field as keyof Correction])
  );
}

export function applyCorrection(row: ReadRow, correction?: Correction): ReadRow {
  if (!correction) return row;
  const fields = { ...row.fields, ...correction };
  const namedFromLink = row.namedFromLink && correction.name === undefined;
  if (correction.url !== undefined) fields.source = correction.url ? 'link' : 'manual';
  if (correction.url && namedFromLink)
    fields.name = cutAtWord(nameFromLink(correction.url), LIMITS.name);
  const remarks = row.remarks.filter(({ field }) => !(field in correction));
  return { ...row, fields, namedFromLink, remarks };
}
