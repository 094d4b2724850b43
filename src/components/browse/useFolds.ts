import { useCallback, useState } from 'react';
import { startsFolded, type Query } from '@/domain/browse/pipeline';
import type { Section } from '@/domain/browse/sections';

export interface Folds {
  isFolded: (section: Section) => boolean;
  setFolded: (sections: readonly Section[], folded: boolean) => void;
}

/**
 * Which sections are folded, for as long as the view is open. Each tab, grouping, search and set
 * of filters has folds of its own, so an earlier fold never hides what the user is looking for.
 */
export function useFolds({ tab, grouping, search, filters }: Query): Folds {
  const [byScope, setByScope] = useState<Record<string, ReadonlyMap<string, boolean>>>({});
  const scope = JSON.stringify([tab, grouping, search, filters]);
  const chosen = byScope[scope];
  const isFolded = useCallback(
    (section: Section) => chosen?.get(section.id) ?? startsFolded(section, { search, filters }),
    [chosen, search, filters]
  );
  const setFolded: Folds['setFolded'] = (sections, folded) =>
    setByScope((last) => {
      const next = new Map(last[scope]);
      for (const { id } of sections) next.set(id, folded);
      return { ...last, [scope]: next };
    });
  return { isFolded, setFolded };
}
