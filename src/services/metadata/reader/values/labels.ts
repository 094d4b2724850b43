import { DETAIL_WORDS } from '@/domain/text/detailWords';
import type { Findings } from '../findings';
import { keyOf } from './words';

export type LabelledField = 'brands' | 'colors' | 'sizes';

const LONGEST_LABEL = 24;
const LABELS: Record<LabelledField, readonly string[]> = {
  brands: [...DETAIL_WORDS.brand, 'vendor'],
  colors: DETAIL_WORDS.color,
  sizes: DETAIL_WORDS.size,
};
const FIELD_OF_LABEL = new Map(
  Object.entries(LABELS).flatMap(([field, labels]) =>
    labels.map((label) => [keyOf(label), field as LabelledField])
  )
);

/** The field that a label such as "Marke:" or "Colour" stands for, in the shops' languages. */
export function fieldOfLabel(label: string): LabelledField | undefined {
  if (label.length > LONGEST_LABEL) return undefined;
  return FIELD_OF_LABEL.get(keyOf(label));
}

/** Findings from pairs of a label and its value. */
export function findingsOfRows(rows: [string, string][]): Pick<Findings, LabelledField> {
  const findings: Pick<Findings, LabelledField> = {};
  for (const [label, value] of rows) {
    const field = fieldOfLabel(label);
    if (field) (findings[field] ??= []).push(value);
  }
  return findings;
}
