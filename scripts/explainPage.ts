import type { Steps } from '../src/domain/utils/steps';
import type { FetchedMetadata } from '../src/domain/types';
import { runInSlices } from '../src/services/scheduling/runInSlices';
import { MOST_TRIES, type Chosen } from '../src/services/metadata/reader/choose/firstValid';
import { SOURCES_OF } from '../src/services/metadata/reader/choose/order';
import type { PageField, Quote } from '../src/services/metadata/reader/findings';
import { htmlOf, type LoadedPage } from '../src/services/metadata/reader';
import type { Page } from '../src/services/metadata/reader/page/page';
import { readProduct } from '../src/services/metadata/reader/readHtml';
import { amountText } from '../src/services/metadata/reader/sources/visible/figures';
import { amountsOnShow } from '../src/services/metadata/reader/sources/visible/price';
import { brandOf } from '../src/services/metadata/reader/values/brand';
import { categoryOf, colorOf, sizeOf } from '../src/services/metadata/reader/values/details';
import { imageOf } from '../src/services/metadata/reader/values/image';
import { bareName } from '../src/services/metadata/reader/values/name';
import { priceOf } from '../src/services/metadata/reader/values/price';
import { plainText } from '../src/services/metadata/reader/values/words';

interface Loser {
  source: string;
  written: string;
  why: 'not valid' | 'outranked' | 'passed over';
}

interface FieldAccount {
  source: string | null;
  note?: string;
  lost: Loser[];
}

export interface Explanation {
  fields: Record<string, FieldAccount>;
  /** The amounts near the name. One that is ruled out has no weight, and its last clue says why. */
  amountsOnShow: { amount: string; weight: number | null; clues: string[] }[];
}

function* accountOf<Written extends string | Quote>(
  page: Page,
  name: string,
  field: PageField,
  chosen: Chosen<unknown> | null,
  valueOf: (written: Written) => unknown
): Steps<FieldAccount> {
  const lost: Loser[] = [];
  const isChosen = (value: unknown): boolean =>
    JSON.stringify(value) === JSON.stringify(chosen?.value);
  let isDecided = false;
  for (const source of SOURCES_OF[field]) {
    const candidates = ((yield* source.read(page, name))[field] ?? []) as Written[];
    const values = candidates.slice(0, MOST_TRIES).map(valueOf);
    // The winner may have been mended since, as a name is by the heading.
    const winner =
      source === chosen?.source ? (values.find(isChosen) ?? values.find(Boolean)) : undefined;
    for (const [index, value] of values.entries()) {
      const one = candidates[index] as string | Quote;
      const written = typeof one === 'string' ? one : `${one.amount} ${one.currency ?? ''}`.trim();
      const why = value === null ? 'not valid' : isDecided ? 'outranked' : 'passed over';
      const isListed = lost.some((each) => each.source === source.name && each.written === written);
      if (value === winner) isDecided = true;
      else if (written !== '' && !isListed && !(isDecided && isChosen(value))) {
        lost.push({ source: source.name, written, why });
      }
    }
  }
  return { source: chosen?.source.name ?? null, note: chosen?.note, lost };
}

function* explain(loaded: LoadedPage): Steps<FetchedMetadata & { explanation: Explanation }> {
  const { page, product, details } = yield* readProduct(yield* htmlOf(loaded), loaded);
  const name = details.title ?? '';
  const fields = {
    title: yield* accountOf(page, name, 'names', product.name, (text: string) =>
      bareName(page, plainText(text))
    ),
    imageUrl: yield* accountOf(page, name, 'images', product.image, (text: string) =>
      imageOf(page, text, name)
    ),
    price: yield* accountOf(page, name, 'prices', product.price, (quote: Quote) =>
      priceOf(page, quote)
    ),
    brand: yield* accountOf(page, name, 'brands', product.brand, brandOf),
    color: yield* accountOf(page, name, 'colors', product.color, colorOf),
    size: yield* accountOf(page, name, 'sizes', product.size, sizeOf),
    category: yield* accountOf(page, name, 'categories', product.category, (text: string) =>
      categoryOf(page, text, name, details.brand ?? '')
    ),
    inStock: { source: product.inStock?.source.name ?? null, lost: [] },
  };
  const amounts = (yield* amountsOnShow(page, name)).all.map((amount) => ({
    amount: amountText(amount).trim(),
    weight: Number.isFinite(amount.weight) ? Math.round(amount.weight * 10) / 10 : null,
    clues: amount.clues.map((clue) => clue.name),
  }));
  return { ...details, explanation: { fields, amountsOnShow: amounts } };
}

/** `readPage`, with each field's source and the candidates that lost. */
export function explainPage(
  page: LoadedPage
): Promise<FetchedMetadata & { explanation: Explanation }> {
  return runInSlices(explain(page));
}
