import { useState } from 'react';

/**
 * A slot for each id, to key its cell by. An id keeps its slot for as long as it is drawn, and a
 * new one takes over a slot that has come free: changing a cell costs far less than making one.
 */
export function useRecyclingKeys(ids: readonly string[]): number[] {
  const [before, setBefore] = useState<ReadonlyMap<string, number>>(new Map());
  const taken = new Set(ids.map((id) => before.get(id)));
  const freed = [...before.values()].filter((slot) => !taken.has(slot));
  let unused = Math.max(-1, ...before.values()) + 1;
  const slots: number[] = [];
  for (const id of ids) {
    const slot = before.get(id) ?? freed.shift() ?? unused;
    if (slot === unused) unused += 1;
    slots.push(slot);
  }
  if (ids.length !== before.size || taken.has(undefined))
    setBefore(new Map(ids.map((id, at) => [id, slots[at] as number])));
  return slots;
}
