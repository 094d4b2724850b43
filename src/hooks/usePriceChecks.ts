import { useEffect, useState } from 'react';
import { pricesFound, type Linked, type PriceCheck } from '@/domain/priceCheck';
import { loadPages } from '@/services/pageQueue';

export interface PriceChecks {
  /** How many wishes have an outcome so far. */
  done: number;
  /** In the order given. None until all are done or the rest are cancelled. */
  checks: PriceCheck[] | null;
  cancel: () => void;
}

/** Checks the wishes it is first given. Use it only in what a tap has just opened. */
export function usePriceChecks(given: readonly Linked[]): PriceChecks {
  const [wishes] = useState(given);
  const [done, setDone] = useState(0);
  const [checks, setChecks] = useState<PriceCheck[] | null>(wishes.length === 0 ? [] : null);
  const [cancelled, setCancelled] = useState(false);

  useEffect(() => {
    if (cancelled) return;
    const stop = new AbortController();
    const found = new Map<Linked, PriceCheck>();
    void loadPages(wishes, stop.signal, (wish, { details, failure = 'empty' }) => {
      const [price, ...others] = details ? pricesFound(details, wish) : [];
      found.set(wish, price ? { wish, prices: [price, ...others] } : { wish, failure });
      setDone(found.size);
    }).then(() => setChecks(wishes.flatMap((wish) => found.get(wish) ?? [])));
    return () => stop.abort();
  }, [wishes, cancelled]);

  return { done, checks, cancel: () => setCancelled(true) };
}
