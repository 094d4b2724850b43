import type { Steps } from '../src/domain/utils/steps';
import type { FetchedMetadata } from '../src/domain/types';
import { runInSlices } from '../src/services/scheduling/runInSlices';
import { MAX_TRIES, type Chosen } from '../src/services/metadata/reader/choose/firstValid';
import { SOURCES_BY_FIELD } from '../src/services/metadata/reader/choose/order';
import type { PageField, RawPrice } from '../src/services/metadata/reader/findings';
import { decodePage, type LoadedPage } from '../src/services/metadata/reader';
import type { Page } from '../src/services/metadata/reader/page/page';
import { readProduct } from '../src/services/metadata/reader/readHtml';
import { amountText } from '../src/services/metadata/reader/sources/visible/amounts';
import { weighVisibleAmounts } from '../src/services/metadata/reader/sources/visible/price';
import { parseBrand } from '../src/services/metadata/reader/values/brand';
import {
  parseCategory,
  parseColor,
  parseSize,
} from '../src/services/metadata/reader/values/details';
import { parseImageUrl } from '../src/services/metadata/reader/values/image';
import { bareName } from '../src/services/metadata/reader/values/name';
import { parsePrice } from '../src/services/metadata/reader/values/price';
import { plainText } from '../src/services/metadata/reader/values/words';

interface RejectedValue {
  source: string;
  written: string;
  why: 'not valid' | 'outranked' | 'passed over';
}

interface FieldExplanation {
  source: string | null;
  note?: string;
  lost: RejectedValue[];
}

export interface Explanation {
  fields: Record<string, FieldExplanation>;
  /** The amounts near the name. One that is ruled out has no weight, and its last clue says why. */
  amountsOnShow: { amount: string; weight: number | null; clues: string[] }[];
}

function* explainField<Written extends string | RawPrice>(
  page: Page,
  name: string,
  field: PageField,
  chosen: Chosen<unknown> | null,
  getValue: (written: Written) => unknown
): Steps<FieldExplanation> {
  const lost: RejectedValue[] = [];
  const isChosen = (value: unknown): boolean =>
    JSON.stringify(value) === JSON.stringify(chosen?.value);
  let isDecided = false;
  for (const source of SOURCES_BY_FIELD[field]) {
    const candidates = ((yield* source.read(page, name))[field] ?? []) as Written[];
    const values = candidates.slice(0, MAX_TRIES).map(getValue);
    // The chosen value may differ from the source's text, as when the heading corrects a name.
    const winner =
      source === chosen?.source ? (values.find(isChosen) ?? values.find(Boolean)) : undefined;
    for (const [index, value] of values.entries()) {
      const one = candidates[index] as string | RawPrice;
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
  const { page, product, details } = yield* readProduct(yield* decodePage(loaded), loaded);
  const name = details.title ?? '';
  const fields = {
    title: yield* explainField(page, name, 'names', product.name, (text: string) =>
      bareName(page, plainText(text))
    ),
    imageUrl: yield* explainField(page, name, 'images', product.image, (text: string) =>
      parseImageUrl(page, text, name)
    ),
    price: yield* explainField(page, name, 'prices', product.price, (rawPrice: RawPrice) =>
      parsePrice(page, rawPrice)
    ),
    brand: yield* explainField(page, name, 'brands', product.brand, parseBrand),
    color: yield* explainField(page, name, 'colors', product.color, parseColor),
    size: yield* explainField(page, name, 'sizes', product.size, parseSize),
    category: yield* explainField(page, name, 'categories', product.category, (text: string) =>
      parseCategory(page, text, name, details.brand ?? '')
    ),
    inStock: { source: product.inStock?.source.name ?? null, lost: [] },
  };
  const amounts = (yield* weighVisibleAmounts(page, name)).all.map((amount) => ({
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
