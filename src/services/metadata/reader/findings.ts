import type { Steps } from './pace';
import type { Page } from './page/page';

/** A price as the page writes it. */
export interface Quote {
  amount: string | number;
  /** A code or a sign. It may also stand inside `amount`. */
  currency?: string;
  /** It belongs to the variant that the link names. */
  linked?: boolean;
  /** The page leaves no doubt that it shows the product's price. */
  sure?: boolean;
}

/** What one source says about the product, as written and best first. Ranking checks each value. */
export interface Findings {
  names?: string[];
  images?: string[];
  prices?: Quote[];
  brands?: string[];
  /** Fields that the page is known not to have if this source found none, so no guess is made. */
  closes?: Field[];
}

export type Field = 'name' | 'image' | 'price' | 'brand';

export interface Source {
  /** The source is not read once these are all filled. */
  gives: readonly Field[];
  /** `name` is the product's name so far, or empty. */
  read: (page: Page, name: string) => Findings | Steps<Findings>;
}
