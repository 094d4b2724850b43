import { useState } from 'react';
import {
  checkAcceptedPage,
  checkVariant,
  preselectedPrice,
  type PriceCheck,
} from '@/domain/prices/priceCheck';
import type { Money, Variant } from '@/domain/types';
import { saveAcceptedPage, saveVariant } from '@/stores/actions/priceActions';

export interface CheckResult {
  check: PriceCheck;
  ticked: Money | null;
  /** The variants that the page first offered. They stay after a pick, so that it can be changed. */
  choices: readonly Variant[];
}

interface CheckResults {
  results: CheckResult[];
  toggle: (result: CheckResult, price: Money) => void;
  acceptPage: (result: CheckResult) => Promise<void>;
  pickVariant: (result: CheckResult, variant: Variant) => Promise<void>;
}

function toResult(check: PriceCheck): CheckResult {
  return { check, ticked: preselectedPrice(check), choices: check.choices };
}

/** Finished checks, with the prices, pages and variants that the user chooses in them. */
export function useCheckResults(checks: readonly PriceCheck[]): CheckResults {
  const [results, setResults] = useState(() => checks.map(toResult));
  const replace = (next: CheckResult): void =>
    setResults((all) => all.map((one) => (one.check.wish.id === next.check.wish.id ? next : one)));
  return {
    results,
    toggle: (result, price) =>
      replace({ ...result, ticked: result.ticked === price ? null : price }),
    async acceptPage(result) {
      const { wish, page } = result.check;
      if (page === null) return;
      const check = checkAcceptedPage(wish, page);
      if (await saveAcceptedPage(check, () => replace(result))) replace(toResult(check));
    },
    async pickVariant(result, variant) {
      const { wish, page } = result.check;
      if (page === null) return;
      const check = checkVariant(wish, page, variant);
      if (await saveVariant(check, () => replace(result)))
        replace({ ...toResult(check), choices: result.choices });
    },
  };
}
