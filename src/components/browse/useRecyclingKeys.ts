import { useState } from 'react';

/**
 * A React key for each id. An id keeps its key for as long as it is drawn, and a
 * new one takes over a key that has come free: changing a cell costs far less than making one.
 */
export function useRecyclingKeys(ids: readonly string[]): number[] {
  const [previous, setPrevious] = useState<ReadonlyMap<string, number>>(new Map());
  const taken = new Set(ids.map((id) => previous.get(id)));
  const freed = [...previous.values()].filter((key) => !taken.has(key));
  let unused = Math.max(-1, ...previous.values()) + 1;
  const keys: number[] = [];
  for (const id of ids) {
    const key = previous.get(id) ?? freed.shift() ?? unused;
    if (key === unused) unused += 1;
    keys.push(key);
  }
  if (ids.length !== previous.size || taken.has(undefined))
    setPrevious(new Map(ids.map((id, at) => [id, keys[at] as number])));
  return keys;
}
