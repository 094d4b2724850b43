// An import's "Load details", which fills the new wishes from their pages.
import { currentDay } from '@/domain/dates/dates';
import { fillFromOffer } from '@/domain/import/loadedDetails';
import { matchPage } from '@/domain/page/matchPage';
import type { VariantField } from '@/domain/page/variants';
import type { Linked, PageFailure } from '@/domain/prices/priceCheck';
import type { FetchedMetadata } from '@/domain/types';
import { valuesInUse } from '@/domain/wish/suggestions';
import { loadPages } from '@/services/metadata/pageQueue';
import { allWishes } from '../library/libraryStore';
import type { ImportRun } from './importActions';
import { changeWishes } from './wishActions';

export type DetailsOutcome = { wish: Linked } & (
  | { status: 'loaded'; unlisted: VariantField[] }
  | { status: 'failed'; failure: PageFailure }
  /** Nothing was taken. The page is kept in case the user says that it is the right one. */
  | { status: 'otherProduct'; page: FetchedMetadata }
);

export type OtherProduct = Extract<DetailsOutcome, { status: 'otherProduct' }>;

/** `confirmed` means that the user has vouched for each page. */
function createPageSaver(
  { madeUpNames }: ImportRun,
  { confirmed }: { confirmed: boolean }
): (wish: Linked, page: FetchedMetadata) => Promise<DetailsOutcome> {
  const categories = valuesInUse(allWishes(), 'category');
  return async (wish, page) => {
    let outcome: DetailsOutcome = { wish, status: 'loaded', unlisted: [] };
    await changeWishes([wish.id], (current) => {
      // The user may have changed the link while its page was loading.
      if (current.url !== wish.url) return null;
      const match = matchPage({ ...current, url: wish.url }, page, 'details');
      if (!match.sameProduct && !confirmed) {
        outcome = { wish, status: 'otherProduct', page };
        return null;
      }
      outcome = { wish, status: 'loaded', unlisted: match.unlisted };
      const madeUpName = madeUpNames.get(wish.id);
      return fillFromOffer(current, match.offer, { madeUpName, categories, today: currentDay() });
    });
    return outcome;
  };
}

/**
 * Stores each page's details as it arrives, so that Cancel keeps what came before. A wish that was
 * not reached has no outcome. Rejects, and asks for no more pages, once a save fails.
 */
export async function loadImportedDetails(
  wishes: readonly Linked[],
  run: ImportRun,
  signal: AbortSignal,
  onProgress: (done: number) => void
): Promise<DetailsOutcome[]> {
  const savePage = createPageSaver(run, { confirmed: false });
  const stop = new AbortController();
  signal.addEventListener('abort', () => stop.abort());
  const outcomes: Promise<DetailsOutcome>[] = [];
  await loadPages(wishes, stop.signal, (wish, { details, failure }) => {
    const outcome: Promise<DetailsOutcome> = details
      ? savePage(wish, details)
      : Promise.resolve({ wish, status: 'failed', failure });
    outcome.catch(() => stop.abort());
    onProgress(outcomes.push(outcome));
  });
  return Promise.all(outcomes);
}

/** Takes the details of a page that seemed to be another product's, at the user's request. */
export function acceptPage({ wish, page }: OtherProduct, run: ImportRun): Promise<DetailsOutcome> {
  return createPageSaver(run, { confirmed: true })(wish, page);
}
