import { useEffect, useState } from 'react';
import { checkPage, failedCheck, type Linked, type PriceCheck } from '@/domain/prices/priceCheck';
import { loadPages } from '@/services/metadata/pageQueue';
import { recordChecks } from '@/stores/actions/priceActions';
import { useJob } from '@/hooks/async/useJob';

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
  const [checks, setChecks] = useState<PriceCheck[] | null>(null);
  const { progress, start, cancel } = useJob<number>();

  useEffect(() => {
    void start(0, async (signal, report) => {
      const found = new Map<Linked, PriceCheck>();
      await loadPages(wishes, signal, (wish, { details, failure }) => {
        found.set(wish, details ? checkPage(wish, details) : failedCheck(wish, failure));
        report(found.size);
      });
      const inOrder = wishes.flatMap((wish) => found.get(wish) ?? []);
      await recordChecks(inOrder);
      return inOrder;
    }).then(setChecks);
  }, [wishes, start]);

  return { done: progress ?? 0, checks, cancel };
}
