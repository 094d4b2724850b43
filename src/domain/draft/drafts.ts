import { amountAsText } from '../money/money';
import { spellingKey } from '../wish/suggestions';
import type { Day, FetchedMetadata, Instant, PagePrice, Wish } from '../types';
import type { WishFields } from '../wish/wishes';

/** The list that Save makes for a wish when there is none. */
export const FIRST_LIST_NAME = 'My wishes';

type Picked = 'priority' | 'status';

export type TextFieldName =
  Exclude<keyof WishFields, Picked | 'paid'> | 'amountPaid' | 'paidCurrency';

/** The editor's fields as they are typed, right or wrong. Empty text is no value. */
export type WishForm = Record<TextFieldName, string> & Pick<WishFields, Picked>;

const BLANK_TEXT: Record<TextFieldName, string> = {
  wishlistId: '',
  name: '',
  url: '',
  price: '',
  currency: '',
  quantity: '1',
  brand: '',
  size: '',
  color: '',
  category: '',
  targetDate: '',
  decisionDate: '',
  priceComfort: '',
  amountPaid: '',
  paidCurrency: '',
  whyIWantIt: '',
  notes: '',
};

export const TEXT_FIELDS = Object.keys(BLANK_TEXT) as TextFieldName[];

/** The amounts that must be in the wish's own currency. */
export const PRICED_FIELDS = ['price', 'priceComfort'] as const;

export type PricedField = (typeof PRICED_FIELDS)[number];

/** An editor's unsaved work. Its id is the id of the wish that it edits or will become. */
export interface Draft {
  id: string;
  isNew: boolean;
  source: Wish['source'];
  /** Only what differs from the saved wish, so a change made elsewhere meanwhile is not undone. */
  changes: Partial<WishForm>;
  /** The currency in which each changed amount was given. The wish's may have changed since. */
  givenIn: Partial<Record<PricedField, string>>;
  /** What the website gave. A field is marked "from website" while it still holds that. */
  loaded: Partial<WishForm>;
  /** The link whose page was read. What it gave says nothing about another link. */
  loadedFrom: string | null;
  /** The day that page said "sold out", null if it ends the wish's mark, and absent for no news. */
  soldOutOn?: Day | null;
  /** A name in the words that came with the link. */
  sharedName: string | null;
  /** A new picture's file, null when removed, and absent when the wish's own stays. */
  imagePath?: string | null;
  /** The address of a new picture that is still to fetch. */
  pendingImageUrl: string | null;
  pendingImageTries: number | null;
  imageFromWebsite: boolean;
  /** By the user, so that reading the page again does not bring one back. */
  pictureRemoved: boolean;
  websiteImageUrl: string | null;
  /** The page's believable prices, unless it has only the one that it filled in. */
  pagePrices: PagePrice[];
  /** The shop's category, where the user has no such category yet. */
  suggestedCategory: string | null;
  /** Set while the camera or the photo library is open, when Android may kill the app. */
  awaitingPhoto: boolean;
  updatedAt: Instant;
}

export function wishToForm(wish: Wish | undefined, locale: string): WishForm {
  const values: Partial<Record<TextFieldName, string | number | null>> = {
    ...wish,
    amountPaid: wish?.paid?.amount,
    paidCurrency: (wish?.paid ?? wish)?.currency,
  };
  const text = TEXT_FIELDS.map((field) => {
    const value = values[field] ?? BLANK_TEXT[field];
    return [field, typeof value === 'number' ? amountAsText(value, locale) : value];
  });
  return {
    ...(Object.fromEntries(text) as Record<TextFieldName, string>),
    priority: wish?.priority ?? 2,
    status: wish?.status ?? 'wanted',
  };
}

export function emptyDraft(id: string, isNew: boolean, now: Instant): Draft {
  return {
    id,
    isNew,
    source: 'manual',
    changes: {},
    givenIn: {},
    loaded: {},
    loadedFrom: null,
    sharedName: null,
    pendingImageUrl: null,
    pendingImageTries: null,
    imageFromWebsite: false,
    pictureRemoved: false,
    websiteImageUrl: null,
    pagePrices: [],
    suggestedCategory: null,
    awaitingPhoto: false,
    updatedAt: now,
  };
}

export function fieldsWhere<Fields extends object>(
  fields: Fields,
  holds: (value: unknown, field: keyof Fields) => boolean
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => holds(value, field as keyof Fields))
  ) as Partial<Fields>;
}

export function differences(fields: Partial<WishForm>, base: Partial<WishForm>): Partial<WishForm> {
  return fieldsWhere(fields, (value, field) => value !== base[field]);
}

/** A new wish's list and currency are preset, so they alone are nothing to lose. */
export function hasUnsavedWork(draft: Draft): boolean {
  const { isNew, changes, imagePath, pendingImageUrl, soldOutOn } = draft;
  if (pendingImageUrl !== null) return true;
  const fields = Object.keys(changes);
  return isNew
    ? Boolean(imagePath) || fields.some((field) => field !== 'wishlistId' && field !== 'currency')
    : imagePath !== undefined || soldOutOn !== undefined || fields.length > 0;
}

export function priceFields({ price, currency }: PagePrice, locale: string): Partial<WishForm> {
  return { price: amountAsText(price, locale), ...(currency !== null && { currency }) };
}

/**
 * The loaded details that fit into empty fields. A price brings its currency, and a category is
 * taken only if it is one of the user's `categories`, in their spelling.
 */
export function fillFromWebsite(
  form: Partial<WishForm>,
  details: FetchedMetadata,
  locale: string,
  categories: readonly string[] = []
): Partial<WishForm> {
  const { title, price, currency, brand, color, size } = details;
  const shopCategory = details.category && spellingKey(details.category);
  const category = categories.find((own) => spellingKey(own) === shopCategory) ?? null;
  const filled: Partial<WishForm> = {};
  for (const [name, value] of Object.entries({ name: title, brand, color, size, category })) {
    const field = name as TextFieldName;
    if (value !== null && !form[field]?.trim()) filled[field] = value;
  }
  return price === null || form.price?.trim()
    ? filled
    : { ...filled, ...priceFields({ price, currency }, locale) };
}

type Pictured = Pick<Wish, 'imagePath' | 'pendingImageUrl'>;

/** The picture that saving would give the wish. An old one stays until a new one has arrived. */
export function pictureAfter(
  { imagePath, pendingImageUrl }: Pick<Draft, 'imagePath' | 'pendingImageUrl'>,
  wish: Wish | undefined
): Pictured {
  if (imagePath !== undefined) return { imagePath, pendingImageUrl };
  return {
    imagePath: wish?.imagePath ?? null,
    pendingImageUrl: pendingImageUrl ?? wish?.pendingImageUrl ?? null,
  };
}

export function hasPicture({ imagePath, pendingImageUrl }: Pictured): boolean {
  return imagePath !== null || pendingImageUrl !== null;
}
