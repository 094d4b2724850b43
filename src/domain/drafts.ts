import { amountAsText } from './money';
import type { FetchedMetadata, Instant, Priority, Status, Wish } from './types';

export const TEXT_FIELDS = [
  'wishlistId',
  'name',
  'url',
  'price',
  'currency',
  'brand',
  'size',
  'color',
  'category',
  'targetDate',
  'decisionDate',
  'priceComfort',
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
  imageFromWebsite: boolean;
  websiteImageUrl: string | null;
  /** Set while the camera or the photo library is open, when Android may kill the app. */
  awaitingPhoto: boolean;
  updatedAt: Instant;
}

export function formOf(wish: Wish | undefined, locale: string): WishForm {
  const text = TEXT_FIELDS.map((field) => {
    const value = wish?.[field] ?? '';
    return [field, typeof value === 'number' ? amountAsText(value, locale) : value];
  });
  return {
    ...(Object.fromEntries(text) as Record<TextFieldName, string>),
    priority: wish?.priority ?? 2,
    status: wish?.status ?? 'wanted',
  };
}

export function differences(form: WishForm, base: WishForm): Partial<WishForm> {
  return Object.fromEntries(
    Object.entries(form).filter(([field, value]) => value !== base[field as keyof WishForm])
  );
}

/** The loaded values that the user has not changed. */
export function stillLoaded(loaded: Partial<WishForm>, form: WishForm): Partial<WishForm> {
  return Object.fromEntries(
    Object.entries(loaded).filter(([field, value]) => value === form[field as keyof WishForm])
  );
}

/** A new wish's list and currency are preset, so they alone are nothing to lose. */
export function hasUnsavedWork({ isNew, changes, imagePath }: Draft): boolean {
  const fields = Object.keys(changes);
  return isNew
    ? Boolean(imagePath) || fields.some((field) => field !== 'wishlistId' && field !== 'currency')
    : imagePath !== undefined || fields.length > 0;
}

/** The loaded details that fit into empty fields. A price brings its currency. */
export function fillFromWebsite(
  form: Partial<WishForm>,
  details: FetchedMetadata,
  locale: string
): Partial<WishForm> {
  const filled: Partial<WishForm> = {};
  if (details.title !== null && !form.name?.trim()) filled.name = details.title;
  if (details.brand !== null && !form.brand?.trim()) filled.brand = details.brand;
  if (details.price !== null && !form.price?.trim()) {
    filled.price = amountAsText(details.price, locale);
    if (details.currency !== null) filled.currency = details.currency;
  }
  return filled;
}

export function emptyDraft(id: string, isNew: boolean, now: Instant): Draft {
  return {
    id,
    isNew,
    source: 'manual',
    changes: {},
    loaded: {},
    imageFromWebsite: false,
    websiteImageUrl: null,
    awaitingPhoto: false,
    updatedAt: now,
  };
}

export function pictureOf(
  { imagePath }: Pick<Draft, 'imagePath'>,
  wish: Wish | undefined
): string | null {
  return imagePath === undefined ? (wish?.imagePath ?? null) : imagePath;
}
