import type { Field, Findings, Source } from './findings';
import type { Steps } from './pace';
import type { Page } from './page/page';
import { jsonLd } from './sources/jsonLd';
import { documentTitle, openGraph, productTags, twitterCard } from './sources/metaTags';
import { microdata } from './sources/microdata';
import { scriptBrand } from './sources/scriptBrand';
import { scriptData } from './sources/scriptData';
import { shopify } from './sources/shopify';
import { shops } from './sources/shops';
import { ownBrand, shownBrand } from './sources/visible/brand';
import { heading, headingTexts } from './sources/visible/heading';
import { shownPicture } from './sources/visible/picture';
import { shownPrice } from './sources/visible/price';
import { brandOf } from './values/brand';
import { imageOf } from './values/image';
import { nameOf, trimmedTo } from './values/name';
import { priceOf, type Price } from './values/price';
import { keyOf, plainText } from './values/words';

/** The sources that the specification names, in its order. */
export const LEADING_SOURCES = [openGraph, jsonLd];

/** Every source that states the product's details outright. */
export const DECLARED_SOURCES = [...LEADING_SOURCES, shops, microdata, productTags, shopify];

/** The sources that take some guessing. The name comes first, since the rest are found by it. */
export const INFERRED_SOURCES = [
  heading,
  twitterCard,
  documentTitle,
  shownPrice,
  shownPicture,
  scriptData,
  shownBrand,
  scriptBrand,
  ownBrand,
];

const MOST_TRIES = 12;

export interface Choice {
  name: string | null;
  image: string | null;
  price: Price | null;
  brand: string | null;
  /** The source of each field that is decided. */
  from: Partial<Record<Field, Source>>;
  /** The source's prices for other variants, where the link names none. */
  otherPrices: Price[];
}

export function emptyChoice(): Choice {
  return { name: null, image: null, price: null, brand: null, from: {}, otherPrices: [] };
}

function* valid<Written, Value>(
  written: Written[] = [],
  check: (one: Written) => Value | null,
  most = 1
): Steps<Value[]> {
  const values = [];
  for (const one of written.slice(0, MOST_TRIES)) {
    const value = check(one);
    if (value !== null && values.push(value) === most) break;
    yield;
  }
  return values;
}

function* takeName(page: Page, choice: Choice, { names = [], brands = [] }: Findings): Steps {
  const [stated] = names;
  if (stated === undefined) return;
  const headings = yield* headingTexts(page);
  if (choice.name === null) {
    // Product data keeps the brand apart, where the heading has it in front of the name.
    const whole = headings.filter(
      (text) => keyOf(text) === keyOf(plainText(`${brands[0] ?? ''} ${stated}`))
    );
    [choice.name = null] = yield* valid([...whole, ...names], (title) =>
      nameOf(page, title, headings)
    );
  } else if (headings.length === 0) {
    choice.name = trimmedTo(choice.name, stated);
  }
}

function* takePrice(page: Page, choice: Choice, { prices: quotes = [] }: Findings): Steps {
  const isLinked = quotes[0]?.linked === true;
  // A tag's one price for all variants is not the price of the variant that the link names.
  if (choice.from.price && !(isLinked && choice.from.price === openGraph)) return;
  const distinct = quotes.filter(({ amount }, index) => amount !== quotes[index - 1]?.amount);
  const [price, ...others] = yield* valid(
    distinct,
    (quote) => priceOf(page, quote),
    isLinked ? 1 : MOST_TRIES
  );
  if (!price) return;
  choice.price = price;
  choice.otherPrices = others.filter(({ amount }) => amount !== price.amount);
}

function* take(page: Page, choice: Choice, findings: Findings): Steps {
  yield* takeName(page, choice, findings);
  yield* takePrice(page, choice, findings);
  if (choice.image === null) {
    [choice.image = null] = yield* valid(findings.images, (image) =>
      imageOf(page, image, choice.name ?? '')
    );
  }
  if (choice.brand === null) [choice.brand = null] = yield* valid(findings.brands, brandOf);
}

function* findingsOf(page: Page, source: Source, { name }: Choice): Steps<Findings> {
  const reading = source.read(page, name ?? '');
  return 'next' in reading ? yield* reading : reading;
}

/** Fills what is still open in `choice`, field by field, from the first source with a valid value. */
export function* rank(page: Page, sources: Source[], choice: Choice): Steps<Choice> {
  for (const source of sources) {
    if (source.gives.every((field) => choice.from[field])) continue;
    const findings = yield* findingsOf(page, source, choice);
    yield* take(page, choice, findings);
    for (const field of source.gives) {
      if (choice[field] !== null || findings.closes?.includes(field)) choice.from[field] ??= source;
    }
    yield;
  }
  return choice;
}

export function isPriceInDoubt({ price, otherPrices, from }: Choice): boolean {
  return (
    price !== null &&
    from.price !== shownPrice &&
    (price.currency === null || otherPrices.length > 0 || from.price === productTags)
  );
}

/**
 * Lets the price on show say which of several stated prices applies, and in what currency. It also
 * overrules a stale `og:price`, which shop themes often fill from another variant.
 */
export function* confirmPrice(page: Page, choice: Choice): Steps<Choice> {
  const stated = choice.price;
  if (!stated || !isPriceInDoubt(choice)) return choice;
  const { prices: quotes } = yield* findingsOf(page, shownPrice, choice);
  const onShow = yield* valid(quotes, (quote) => priceOf(page, quote), MOST_TRIES);
  const [shown] = onShow;
  if (!shown) return choice;
  const isStale =
    choice.from.price === productTags &&
    quotes?.[0]?.sure &&
    !onShow.some(({ amount }) => amount === stated.amount);
  const price = isStale
    ? shown
    : (choice.otherPrices.find(({ amount }) => amount === shown.amount) ?? stated);
  return { ...choice, price: { ...price, currency: price.currency ?? shown.currency } };
}
