import { groupBy } from '@/domain/utils/groupBy';
import type { Steps } from '@/domain/utils/steps';
import type { VariantList, VariantOption } from '../findings';
import { toKey } from '../values/words';

/** For each entry of `list`, the index of the one entry of `other` that shares an id, or -1. */
function matchEntries(list: VariantList, other: VariantList): number[] {
  const byId = groupBy(
    other.entries.flatMap(({ ids }, index) => [...new Set(ids)].map((id) => ({ id, index }))),
    ({ id }) => id
  );
  return list.entries.map(({ ids }) => {
    const [match] = ids.map((id) => byId.get(id)).find((found) => found?.length === 1) ?? [];
    return match?.index ?? -1;
  });
}

/** Fills in the stock, pictures and labels that only JSON-LD has for a shop system's variants. */
export function* completeVariantList(list: VariantList, schema: VariantList): Steps<VariantList> {
  const matches = matchEntries(list, schema);
  yield;
  const sample = matches.findIndex((match) => match >= 0);
  function findLabel({ values }: VariantOption): string {
    const key = toKey(values[sample] ?? '');
    const same = schema.options.find(
      (other) => toKey(other.values[matches[sample] ?? -1] ?? '') === key
    );
    return key && same ? same.label : '';
  }
  return {
    options: list.options.map((option) => ({
      ...option,
      label: option.label || findLabel(option),
    })),
    entries: list.entries.map((entry, at) => {
      const { inStock, image } = schema.entries[matches[at] ?? -1] ?? {};
      return { ...entry, inStock: entry.inStock ?? inStock, image: entry.image ?? image };
    }),
  };
}
