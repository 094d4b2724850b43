import { readWishes } from '@/domain/import/reading';
import { findSource } from '@/domain/import/source';
import type { Choices, Reading } from '@/domain/import/types';
import type { Steps } from '@/domain/steps';

export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export function read(text: string, fileName = '', choices: Partial<Choices> = {}): Reading {
  const all = { locale: 'en-US', currency: 'USD', keepExtras: true, answers: {}, ...choices };
  return finish(readWishes(finish(findSource(text, fileName)), all));
}

export const fieldsOf = (...given: Parameters<typeof read>) =>
  read(...given).wishes.map(({ fields }) => fields);

/** Each wish as "name | 12.5 EUR | link", without the parts that it lacks. */
export const briefs = (...given: Parameters<typeof read>): string[] =>
  fieldsOf(...given).map(({ name, price, currency, url }) =>
    [name, price !== null && [price, currency].join(' ').trim(), url?.replace('https://', '')]
      .filter(Boolean)
      .join(' | ')
  );
