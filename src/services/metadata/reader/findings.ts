import type { Steps } from '@/domain/utils/steps';
import { oncePerPage, type Page } from './page/page';

/** A price as the page writes it. */
export interface RawPrice {
  amount: string | number;
  /** A code or a sign. It may also stand inside `amount`. */
  currency?: string;
  /** It belongs to the variant that the link names. */
  linked?: boolean;
  /** The highest price of a range, where `amount` is its lowest. */
  upTo?: string | number;
  soldOut?: boolean;
  discontinued?: boolean;
}

export interface Stock {
  /** Whether it can be ordered. */
  inStock: boolean;
  /** It is said of the variant that the link names. */
  linked?: boolean;
}

/** One thing to choose, such as the size. */
export interface VariantOption {
  /** What the page calls it. Empty if that is not known. */
  label: string;
  /** One for each variant, in the order of `VariantList.entries`. */
  values: string[];
}

export interface VariantEntry {
  /** Its id and SKU, by which another source may know it. */
  ids: string[];
  /** Several where it is offered in several currencies. */
  prices: RawPrice[];
  inStock?: boolean;
  image?: string;
  /** How many parts of the link point to it. */
  linkMatches: number;
}

/** A product's variants as one source writes them. */
export interface VariantList {
  options: VariantOption[];
  entries: VariantEntry[];
}

export const MAX_VARIANTS = 250;

/** What one source says about the product, as written and best first. `choose/` validates it. */
export interface Findings {
  names?: string[];
  images?: string[];
  prices?: RawPrice[];
  /** What the product cost before the first of `prices`. */
  formerPrices?: RawPrice[];
  brands?: string[];
  colors?: string[];
  sizes?: string[];
  categories?: string[];
  stock?: Stock;
  variants?: VariantList;
  /** Fields for which later sources are not asked, even if this one has no valid value. */
  exhausted?: PageField[];
}

export type PageTextField = 'names' | 'images' | 'brands' | 'colors' | 'sizes' | 'categories';
export type PageField = PageTextField | 'prices';

export interface PageSource {
  name: string;
  /** `productName` is empty for the sources of the name itself. */
  read: (page: Page, productName: string) => Steps<Findings>;
}

/** A source that is read at most once for a page, and only if a field asks for it. */
export function pageSource(
  name: string,
  read: (page: Page, productName: string) => Findings | Steps<Findings>
): PageSource {
  return {
    name,
    read: oncePerPage(function* (page, productName: string) {
      const reading = read(page, productName);
      const findings = 'next' in reading ? yield* reading : reading;
      yield;
      return findings;
    }),
  };
}
