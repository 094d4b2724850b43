import type { Steps } from '@/domain/utils/steps';
import type { PageSource, PageTextField } from '../findings';
import type { Page } from '../page/page';
import { SOURCES_BY_FIELD } from './order';

export const MAX_TRIES = 12;

export interface Chosen<Value> {
  value: Value;
  source: PageSource;
  /** Why this is not simply the first valid value in the sources' order. */
  note?: string;
}

/** The field's first value that `check` lets through, in the order of its sources. */
export function* firstValid(
  page: Page,
  field: PageTextField,
  productName: string,
  check: (written: string, source: PageSource) => string | null,
  sources = SOURCES_BY_FIELD[field]
): Steps<Chosen<string> | null> {
  for (const source of sources) {
    const findings = yield* source.read(page, productName);
    for (const written of (findings[field] ?? []).slice(0, MAX_TRIES)) {
      const value = check(written, source);
      if (value !== null) return { value, source };
      yield;
    }
    if (findings.exhausted?.includes(field)) break;
  }
  return null;
}
