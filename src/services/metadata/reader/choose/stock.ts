import type { Steps } from '@/domain/utils/steps';
import type { Page } from '../page/page';
import { microdata } from '../sources/microdata';
import {
  isPlainlyForSale,
  isPlainlySoldOut,
  mayBeBought,
  shownStock,
} from '../sources/visible/stock';
import { getLinkParams } from '../values/linkParams';
import type { Chosen } from './firstValid';
import { STOCK_SOURCES, VARIANT_SOURCES } from './order';

/** Where there are variants, "Sold out" on show may be about the selected one only. */
function* isInStockStale(page: Page, name: string): Steps<boolean> {
  for (const source of VARIANT_SOURCES) {
    if (((yield* source.read(page, name)).variants?.entries.length ?? 0) > 1) return false;
  }
  return yield* isPlainlySoldOut(page, name);
}

/** The linked variant's stock decides. Otherwise, sources that disagree give null. */
export function* chooseStock(page: Page, name: string): Steps<Chosen<boolean> | null> {
  for (const source of getLinkParams(page).length > 0 ? STOCK_SOURCES : []) {
    const { stock } = yield* source.read(page, name);
    if (stock?.linked) return { value: stock.inStock, source };
  }
  let soldOut: Chosen<boolean> | null = null;
  for (const source of [...STOCK_SOURCES, shownStock]) {
    const { stock } = yield* source.read(page, name);
    if (stock?.inStock) {
      if (yield* isInStockStale(page, name)) return { value: false, source: shownStock };
      return soldOut ? null : { value: true, source };
    }
    if (stock) soldOut ??= { value: false, source };
  }
  if (!soldOut) return null;
  // Data may call a back order sold out, and a theme's microdata is often a fixed value.
  const isContradicted = soldOut.source === microdata ? mayBeBought : isPlainlyForSale;
  return (yield* isContradicted(page, name)) ? null : soldOut;
}
