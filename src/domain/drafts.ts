import { amountAsText } from './money';
import { spellingKey } from './suggestions';
import { readTypedAmount } from './typedAmount';
import type { FetchedMetadata, Instant, PagePrice, Priority, Status, Wish } from './types';

export const TEXT_FIELDS = [
  'wishlistId',
  'name',
  'url',
  'price',
  'currency',
  'quantity',
  'brand',
  'size',
  'color',
  'category',
  'targetDate',
  'decisionDate',
  'priceComfort',
  'amountPaid',
  'paidCurrency',
  'whyIWantIt',
  'notes',
] as const;

export type TextFieldName = (typeof TEXT_FIELDS)[number];

/** The editor's fields as they are typed, right or wrong. Empty text is no value. */
export type WishForm = Record<TextFieldName, string> & { priority: Priority; status: Status };

/** An editor's unsaved work. Its id is the id of the wish that it edits or will become. */
export interface Draft {
  id: string;
  isNew: boolean;
  source: Wish['source'];
  /** Only what differs from the saved wish, so a change made elsewhere meanwhile is not undone. */
  changes: Partial<WishForm>;
  /** What the website gave. A field is marked "from website" while it still holds that. */
  loaded: Partial<WishForm>;
  /** A new picture's file, null when removed, and absent when the wish's own stays. */
  imagePath?: string | null;
  /** The address of a new picture that is still to fetch. */
  pendingImageUrl: string | null;
  imageFromWebsite: boolean;
  websiteImageUrl: string | null;
  /** Every believable price of a page that disagrees with itself, and otherwise none. */
  pagePrices: PagePrice[];
  /** The shop's category, where the user has no such category yet. */
  suggestedCategory: string | null;
  /** Set while the camera or the photo library is open, when Android may kill the app. */
  awaitingPhoto: boolean;
  updatedAt: Instant;
}

export function formOf(wish: Wish | undefined, locale: string): WishForm {
  const values: Partial<Record<TextFieldName, string | number | null>> = {
    quantity: 1,
    ...wish,
    amountPaid: wish?.paid?.amount,
    paidCurrency: wish?.paid?.currency,
  };
  const text = TEXT_FIELDS.map((field) => {
    const value = values[field] ?? '';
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
    loaded: {},
    pendingImageUrl: null,
    imageFromWebsite: false,
    websiteImageUrl: null,
    pagePrices: [],
    suggestedCategory: null,
    awaitingPhoto: false,
    updatedAt: now,
  };
}

function fieldsWhere(
  fields: Partial<WishForm>,
  holds: (value: unknown, field: keyof WishForm) => boolean
): Partial<WishForm> {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => holds(value, field as keyof WishForm))
  );
}

export function differences(fields: Partial<WishForm>, base: Partial<WishForm>): Partial<WishForm> {
  return fieldsWhere(fields, (value, field) => value !== base[field]);
}

/** A new wish's list and currency are preset, so they alone are nothing to lose. */
export function hasUnsavedWork({ isNew, changes, imagePath, pendingImageUrl }: Draft): boolean {
  if (pendingImageUrl !== null) return true;
  const fields = Object.keys(changes);
  return isNew
    ? Boolean(imagePath) || fields.some((field) => field !== 'wishlistId' && field !== 'currency')
    : imagePath !== undefined || fields.length > 0;
}

/** Amounts that do not come with the currency, as a price does, but are only measured in it. */
export const AMOUNTS_IN_CURRENCY = ['priceComfort'] as const;

/** Writes the currency beside each amount in it, which is then an error in any other until mended. */
function pinnedAmounts(form: WishForm, locale: string): Partial<WishForm> {
  const pinned: Partial<WishForm> = {};
  for (const field of AMOUNTS_IN_CURRENCY) {
    const typed = readTypedAmount(form[field], locale);
    if (!typed.ok || typed.amount === null) continue;
    if (typed.currencies.length === 0 || typed.currencies.includes(form.currency)) {
      pinned[field] = `${amountAsText(typed.amount, locale)} ${form.currency}`;
    }
  }
  return pinned;
}

/** The draft once these fields are set. `saved` is the form of its wish. */
export function withFields(
  draft: Draft,
  fields: Partial<WishForm>,
  saved: WishForm,
  locale: string
): Draft {
  const before = { ...saved, ...draft.changes };
  const newCurrency = fields.currency !== undefined && fields.currency !== before.currency;
  const form = { ...before, ...(newCurrency && pinnedAmounts(before, locale)), ...fields };
  if (form.status !== 'purchased') form.amountPaid = '';
  else if (before.status !== 'purchased') {
    form.amountPaid = fields.amountPaid ?? saved.amountPaid;
  }
  return {
    ...draft,
    changes: differences(form, saved),
    loaded: fieldsWhere(draft.loaded, (value, field) => value === form[field]),
    websiteImageUrl: form.url === before.url ? draft.websiteImageUrl : null,
  };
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
