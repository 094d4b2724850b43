import { useRef } from 'react';

/**
 * A slot for each id, to key its cell by. An id keeps its slot for as long as it is drawn, and a
 * new one takes over a slot that has come free: changing a cell costs far less than making one.
 */
export function useSlots(ids: readonly string[]): number[] {
  const held = useRef(new Map<string, number>());
  const before = held.current;
  const taken = new Set(ids.map((id) => before.get(id)));
  const freed = [...before.values()].filter((slot) => !taken.has(slot));
  let unused = Math.max(-1, ...before.values()) + 1;
  const slots = ids.map((id) => before.get(id) ?? freed.shift() ?? unused++);
  held.current = new Map(slots.map((slot, at) => [ids[at] as string, slot]));
  return slots;
}
