import { create } from 'zustand';
import { currentDay } from '@/domain/dates/dates';
import type { Wish } from '@/domain/types';
import { wouldLosePurchase } from '@/domain/wish/purchase';

interface PurchaseQuestion {
  purchases: readonly Wish[];
  resolve: (confirmed: boolean) => void;
}

/** A change of status that waits for the user to confirm that purchases may be removed. */
export const usePurchaseQuestionStore = create<{ question: PurchaseQuestion | null }>(() => ({
  question: null,
}));

export function answerPurchaseQuestion(confirmed: boolean): void {
  usePurchaseQuestionStore.getState().question?.resolve(confirmed);
  usePurchaseQuestionStore.setState({ question: null });
}

/**
 * Call it before these wishes get any status but Purchased. Resolves to whether to go on, and asks
 * the user only if a purchase would be lost.
 */
export function confirmLeavingPurchased(wishes: readonly Wish[]): Promise<boolean> {
  const today = currentDay();
  const purchases = wishes.filter((wish) => wouldLosePurchase(wish, today));
  if (purchases.length === 0) return Promise.resolve(true);
  answerPurchaseQuestion(false);
  return new Promise((resolve) =>
    usePurchaseQuestionStore.setState({ question: { purchases, resolve } })
  );
}
