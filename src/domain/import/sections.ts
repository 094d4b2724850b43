import { LIMITS } from '../limits';
import { memoize } from '../utils/memoize';
import { isTitle } from './text/wording';
import type { ReadFields } from './types';
import { tidyWithin } from './values/cells';
import { priorityNamed, statusNamed } from './values/marks';

type SectionFields = Partial<Pick<ReadFields, 'status' | 'priority' | 'category'>>;

/** Priorities in a column, but as headings a letter of the alphabet or a kind of thing. */
const CATEGORY_FIRST = /^\W*(?:[a-z]|media)\W*$/i;

/** What a heading above some rows says of them: "Bought", "Must have", or else their category. */
function readSection(section: string): SectionFields {
  const [status, priority] = [statusNamed(section), priorityNamed(section)];
  if ((status ?? priority ?? isTitle(section)) && !CATEGORY_FIRST.test(section))
    return { status, priority };
  return { category: tidyWithin(section, LIMITS.detail) };
}

const combine = (outer: SectionFields, inner: SectionFields): SectionFields => ({
  status: inner.status ?? outer.status,
  priority: inner.priority ?? outer.priority,
  category: inner.category ?? outer.category,
});

/** Of nested headings, the innermost that speaks of a field decides it. */
export function createSectionReader(): (sections?: readonly string[]) => SectionFields {
  const read = memoize(readSection);
  return (sections) => sections?.map(read).reduce(combine, {}) ?? {};
}
