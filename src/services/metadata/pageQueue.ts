import { groupBy } from '@/domain/utils/groupBy';
import { shopHost } from '@/domain/links/links';
import type { PageFailure } from '@/domain/prices/priceCheck';
import type { FetchedMetadata } from '@/domain/types';
import { loadPage } from './loadPage';

const AT_ONCE = 4;
const MAX_REFUSALS = 2;

export type PageOutcome =
  { details: FetchedMetadata; failure?: undefined } | { details: null; failure: PageFailure };

/**
 * Groups the items by shop and then by link. The shop with the most links is first, as it takes
 * longest.
 */
function byShop<Item extends { url: string }>(items: readonly Item[]): Map<string, Item[]>[] {
  const shops = [...groupBy(items, ({ url }) => shopHost(url)).values()];
  return shops
    .map((shopItems) => groupBy(shopItems, ({ url }) => url))
    .sort((a, b) => b.size - a.size);
}

/**
 * Loads many pages politely: four at a time, one per shop, and each link once. A shop that has
 * refused twice is not asked again. Every item gets one outcome. If the signal is aborted, requests
 * stop, nothing more is reported, and the promise resolves.
 */
export async function loadPages<Item extends { url: string }>(
  items: readonly Item[],
  signal: AbortSignal,
  onOutcome: (item: Item, outcome: PageOutcome) => void
): Promise<void> {
  const waiting = byShop(items);
  let offline = false;

  async function visit(links: Map<string, Item[]>): Promise<void> {
    let refusals = 0;
    for (const [url, itemsWithUrl] of links) {
      if (signal.aborted) return;
      const outcome: PageOutcome =
        offline || refusals >= MAX_REFUSALS
          ? { details: null, failure: offline ? 'offline' : 'skipped' }
          : await loadPage(url, signal);
      if (signal.aborted) return;
      if (outcome.failure === 'refused') refusals += 1;
      if (outcome.failure === 'offline') offline = true;
      for (const item of itemsWithUrl) onOutcome(item, outcome);
    }
  }

  async function visitShops(): Promise<void> {
    for (let links = waiting.shift(); links; links = waiting.shift()) await visit(links);
  }

  await Promise.all(Array.from({ length: AT_ONCE }, visitShops));
}
