import type { Page } from 'playwright-core';
import type { Wish } from '@/domain/types';
import type { AppOptions } from '../../scripts/browser';
import { sampleId } from '../../scripts/samples/records';
import { onDesk, productPage, storedRecords } from './steps';

export const TODAY = '2027-03-01';

export function inMarch(wishes: Partial<Wish>[], options: AppOptions = {}): AppOptions {
  return {
    ...onDesk(wishes),
    beforeLoad: (page) => page.clock.install({ time: `${TODAY}T12:00Z` }),
    ...options,
  };
}

export const FIRST_WISH = { path: `/wish/${sampleId(0)}` };
export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  reducedMotion: 'reduce',
} as const;

/** A shop's address is known only once a test runs, so the stored links are pointed at it then. */
export const SHOP = 'http://shop.test';
export async function linkTo(page: Page, origin: string): Promise<void> {
  await page.evaluate(
    ([from, to]) => {
      for (const key of Object.keys(localStorage))
        localStorage[key] = localStorage[key].replaceAll(from, to);
    },
    [SHOP, origin]
  );
  await page.reload();
}

export const priced = (price: string, currency = 'EUR'): string =>
  productPage({ price, currency, image: '' });

export async function stored(page: Page, ...fields: (keyof Wish)[]): Promise<unknown[][]> {
  const wishes = (await storedRecords(page)).sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  return wishes.map((wish) => fields.map((name) => wish[name] ?? null));
}
