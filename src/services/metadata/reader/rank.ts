import type { Field, Findings, Source } from './findings';
import type { Steps } from './pace';
import type { Page } from './page/page';
import { jsonLd } from './sources/jsonLd';
import { documentTitle, openGraph, productTags, twitterCard } from './sources/metaTags';
import { microdata } from './sources/microdata';
import { scriptData } from './sources/scriptData';
import { shopify } from './sources/shopify';
import { shops } from './sources/shops';
import { ownBrand, shownBrand } from './sources/visible/brand';
import { heading, titleHeadings } from './sources/visible/heading';
import { shownPicture } from './sources/visible/picture';
import { shownPrice } from './sources/visible/price';
import { brandOf } from './values/brand';
import { imageOf } from './values/image';
import { nameOf } from './values/name';
import { priceOf, type Price } from './values/price';
import { plainText } from './values/words';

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
  ownBrand,
];

const MOST_TRIES = 12;

export interface Choice {
  names: string | null;
  images: string | null;
  prices: Price | null;
  brands: string | null;
  /** The source of each field that is decided. */
  from: Partial<Record<Field, Source>>;
  /** The title that the name was taken from. */
  title: string;
}

export function emptyChoice(): Choice {
  return { names: null, images: null, prices: null, brands: null, from: {}, title: '' };
}

function* firstValid<Written, Value>(
  all: Written[] = [],
  check: (written: Written) => Value | null
): Steps<Value | null> {
  for (const written of all.slice(0, MOST_TRIES)) {
    const value = check(written);
    if (value !== null) return value;
    yield;
  }
  return null;
}

function* take(page: Page, choice: Choice, source: Source, findings: Findings): Steps {
  const { from } = choice;
  const witnesses = [
    ...(titleHeadings(page)[0]?.texts ?? []),
    ...(findings.names ?? []).slice(0, 1).map(plainText),
  ];
  yield;
  if (!from.names) {
    choice.names = yield* firstValid(findings.names, (title) =>
      nameOf(page, (choice.title = title), witnesses.slice(0, -1))
    );
  } else if (findings.names?.length && source !== heading) {
    choice.names = nameOf(page, choice.title, witnesses);
  }
  if (!from.images)
    choice.images = yield* firstValid(findings.images, (image) =>
      imageOf(page, image, choice.names ?? '')
    );
  if (!from.brands) choice.brands = yield* firstValid(findings.brands, brandOf);

  // A tag's one price for all variants is not the price of the variant that the link names.
  if (!from.prices || (from.prices === openGraph && findings.prices?.[0]?.linked)) {
    choice.prices =
      (yield* firstValid(findings.prices, (quote) => priceOf(page, quote))) ?? choice.prices;
  }
  for (const field of source.gives) {
    if (choice[field] !== null || findings.closes?.includes(field)) from[field] ??= source;
  }
}

/** Fills what is still open in `choice`, field by field, from the first source with a valid value. */
export function* rank(page: Page, sources: Source[], choice: Choice): Steps<Choice> {
  for (const source of sources) {
    if (source.gives.every((field) => choice.from[field])) continue;
    const reading = source.read(page, choice.names ?? '');
    yield* take(page, choice, source, 'next' in reading ? yield* reading : reading);
    yield;
  }
  return choice;
}
