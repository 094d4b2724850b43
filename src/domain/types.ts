export const STATUSES = ['wanted', 'considering', 'purchased', 'paused'] as const;
export type Status = (typeof STATUSES)[number];

export const PRIORITIES = [1, 2, 3] as const;
export type Priority = (typeof PRIORITIES)[number];

export const SORTS = ['score', 'newest', 'price', 'decisionDate', 'name', 'myOrder'] as const;
export type Sort = (typeof SORTS)[number];

/** What may be pressing about a wish, most pressing first. */
export const SIGNALS = ['soldOut', 'due', 'dropped', 'underComfort'] as const;
export type Signal = (typeof SIGNALS)[number];

export const GROUPINGS = ['none', 'category', 'brand', 'shop'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export type Layout = 'grid' | 'list';

/** A calendar day where the user is, as YYYY-MM-DD. */
export type Day = string;

/** A moment in UTC, as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;

export interface Money {
  amount: number;
  currency: string;
}

export interface Wishlist {
  id: string;
  name: string;
  /** An emoji, or a colour as #RRGGBB. */
  tag: string | null;
  budget: Money | null;
  createdAt: Instant;
  updatedAt: Instant;
  sortIndex: number;
}

export interface Wish {
  id: string;
  wishlistId: string;
  name: string;
  url: string | null;
  /** The name that its page last gave, which tells when another product stands at the link. */
  pageName: string | null;
  /** For one, as is the comfort. Both are in `currency`. */
  price: number | null;
  currency: string;
  /** A whole number from 1. */
  quantity: number;
  brand: string | null;
  size: string | null;
  color: string | null;
  category: string | null;
  targetDate: Day | null;
  decisionDate: Day | null;
  priority: Priority;
  priceComfort: number | null;
  status: Status;
  pausedAt: Instant | null;
  /** Orders the purchases of one day. None where the day is unknown. */
  purchasedAt: Instant | null;
  /** The day of the purchase, which no change of time zone moves. An import may not know it. */
  purchasedOn: Day | null;
  /** For all of the quantity, and only while Purchased. None is "not given", never the price. */
  paid: Money | null;
  /** The day on which its page was seen to say so, until one says otherwise. */
  soldOutOn: Day | null;
  /** Where the user has put it in My order, as a key that sorts as text. None until it is moved. */
  orderKey: string | null;
  /** Shared by the wishes of one list of which only one is to be bought. */
  alternativeGroup: string | null;
  whyIWantIt: string | null;
  notes: string | null;
  /** A file name in the images folder. Never a full path: iOS moves that folder on update. */
  imagePath: string | null;
  /** That file came from the wish's page, so another variant's picture may replace it. */
  imageFromWebsite: true | null;
  /** The address of a picture still to fetch, which then takes the place of `imagePath`. */
  pendingImageUrl: string | null;
  /** How many fetches of that picture have been begun and not finished. None is 0. */
  pendingImageTries: number | null;
  source: 'manual' | 'link';
  createdAt: Instant;
  updatedAt: Instant;
}

export interface PricePoint {
  day: Day;
  price: number;
  currency: string;
  /**
   * The size and colour that this price was for, or empty text for none. It is noted only when the
   * wish changes to another size or colour that has another price.
   */
  variant?: string;
}

/** Stored once a wish's price has changed. Read it through `getPriceHistory`. */
export interface PriceHistory {
  /** The wish's id. */
  id: string;
  /** Oldest first. */
  points: readonly PricePoint[];
  /**
   * The wish's price and points before its last change of price. A history is written before its
   * wish, so these are the true points of a wish that a stop has left at that price.
   */
  former?: Pick<Wish, 'price' | 'currency'> & { points: readonly PricePoint[] };
}

export interface PagePrice {
  price: number;
  /** None when the page names no currency. */
  currency: string | null;
  /** Only the page's hidden data holds it, and the page shows another. */
  superseded?: true;
}

/** One choice that a page lists for its product. Null is what the page does not say. */
export interface Variant {
  size: string | null;
  color: string | null;
  price: number | null;
  currency: string | null;
  inStock: boolean | null;
  imageUrl: string | null;
}

export interface FetchedMetadata {
  title: string | null;
  imageUrl: string | null;
  price: number | null;
  currency: string | null;
  brand: string | null;
  siteName: string | null;
  color: string | null;
  size: string | null;
  category: string | null;
  /** Up to three more believable prices, where the page disagrees with itself. */
  otherPrices: PagePrice[];
  /** The upper end, where the page gives a range that begins at `price`. */
  highestPrice: number | null;
  /** In the page's order, up to 250. Empty for a product with no choice. */
  variants: Variant[];
  /** The index of the variant that the link names. */
  linkedVariant: number | null;
  /** False only where the page says so of the linked variant, or of every offer. */
  inStock: boolean | null;
  /** Up to eight more pictures of the product, best first. Empty unless the load asked for them. */
  otherImages: string[];
  /** The address that was read, where a redirect led to another page than the one asked for. */
  redirectedTo?: string;
}

export interface Settings {
  defaultCurrency: string;
  defaultSort: Sort;
  layout: Layout;
  /** "Compact", for tiles and rows alike. It is stored under its earlier name. */
  smallTiles: boolean;
  remindersOn: boolean;
  /** HH:mm on the device's clock. */
  reminderTime: string;
  /** The list that a wish was last added to. */
  lastListId: string | null;
  /** How many unreadable records the user has already been told about. */
  unreadableSeen: number;
  /** Reminders were asked for, and are off only because the system refuses notifications. */
  remindersRefused: boolean;
  /** The app has offered to turn reminders on, which it does once. */
  remindersOffered: boolean;
  lastBackupAt: Instant | null;
  /** When the suggestion to back up was last dismissed. */
  backupDismissedAt: Instant | null;
  /** Picture files that were found beside an empty store, and are never swept. */
  sparedPictures: string[];
}

export interface ScheduledReminder {
  wishId: string;
  notificationId: string;
  fireAt: Instant;
}

export interface Filters {
  /** Category keys, see `spellingKey`. */
  categories: string[];
  statuses: Status[];
  priorities: Priority[];
  priceUpTo: Money | null;
  signals: Signal[];
}

export interface Order {
  sort: Sort;
  reversed: boolean;
}

/** What a view (a list, or All wishes) remembers. With no order it follows the default sort. */
export interface ViewPrefs {
  id: string;
  order: Order | null;
  /** The direction of By month, which only the Purchased tab has. */
  monthsReversed: boolean;
  grouping: Grouping;
  filters: Filters;
}
