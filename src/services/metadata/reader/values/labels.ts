import { DETAIL_WORDS } from '@/domain/text/detailWords';
import type { Findings } from '../findings';
import { toKey } from './words';

export type LabelledField = 'brands' | 'colors' | 'sizes';

const MAX_LABEL_LENGTH = 24;
const LABELS: Record<LabelledField, readonly string[]> = {
  brands: [...DETAIL_WORDS.brand, 'vendor'],
  colors: DETAIL_WORDS.color,
  sizes: DETAIL_WORDS.size,
};
const FIELD_BY_LABEL = new Map(
  Object.entries(LABELS).flatMap(([field, labels]) =>
    labels.map((label) => [toKey(label), field as LabelledField])
  )
);

/** The field that a label such as "Marke:" or "Colour" stands for, in the shops' languages. */
export function fieldForLabel(label: string): LabelledField | undefined {
  if (label.length > MAX_LABEL_LENGTH) return undefined;
  return FIELD_BY_LABEL.get(toKey(label));
}

/** Findings from pairs of a label and its value. */
export function rowsToFindings(rows: [string, string][]): Pick<Findings, LabelledField> {
  const findings: Pick<Findings, LabelledField> = {};
  for (const [label, value] of rows) {
    const field = fieldForLabel(label);
    if (field) (findings[field] ??= []).push(value);
  }
  return findings;
}
