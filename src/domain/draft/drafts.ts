import { amountAsText } from '../money/money';
import type { VariantField } from '../page/variants';
import type { Day, FetchedMetadata, Instant, PagePrice, Wish } from '../types';
import type { WishFields } from '../wish/wishes';

/** The list that Save makes for a wish when there is none. */
export const FIRST_LIST_NAME = 'My wishes';

type ChoiceField = 'priority' | 'status';

export type TextFieldName =
  Exclude<keyof WishFields, ChoiceField | 'paid'> | 'amountPaid' | 'paidCurrency';

/** The editor's fields as they are typed, right or wrong. Empty text is no value. */
export type WishForm = Record<TextFieldName, string> & Pick<WishFields, ChoiceField>;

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

/** The text fields that a page can fill. A price brings its currency. */
export const PAGE_TEXT_FIELDS = ['name', 'brand', 'color', 'size', 'category', 'price'] as const;

export const PAGE_FIELDS = [...PAGE_TEXT_FIELDS, 'picture'] as const;

export type PageTextField = (typeof PAGE_TEXT_FIELDS)[number];
export type PageField = (typeof PAGE_FIELDS)[number];

/** A page as it was read. It never changes: another load replaces it. */
export interface LoadedPage {
  /** Null stands for the saved wish's link, in a draft from before format 3. */
  link: string | null;
  readOn: Day;
  details: FetchedMetadata;
}

/** What the user has decided about the loaded page. */
export interface PageChoices {
  /** The fields in which the page's value replaces a saved one. */
  replaced: PageField[];
  /** The changed fields that hold one of the page's sizes or colours, which was not typed. */
  options: VariantField[];
  /** One of the page's other prices, picked instead of its first. */
  price: PagePrice | null;
  /** A correction of the currency of the page's prices. */
  currency: string | null;
}

/** A picture that the user chose, or removed. */
export interface PictureChoice {
  /** A stored file, or null for no picture. If absent, the wish's own stays until `url` arrives. */
  imagePath?: string | null;
  /** The address of a picture that takes the place of `imagePath` once it is downloaded. */
  url?: string;
  /** Whether the file at `imagePath` came from the page. */
  fromWebsite?: boolean;
}

/** The latest download of a picture for a draft. */
export interface PictureDownload {
  url: string;
  tries: number;
  /** The stored file, null if the download failed, and absent while it is unfinished. */
  imagePath?: string | null;
}

/**
 * An editor's unsaved work. Its id is that of the wish that it edits or will become. The form is
 * three layers: the saved wish, what the page offers, and the user's changes. See `viewDraft`.
 */
export interface Draft {
  id: string;
  isNew: boolean;
  source: Wish['source'];
  /** A name in the words that came with the link. */
  sharedName: string | null;
  /** The id of a wish whose alternative this one becomes on Save. */
  alternativeTo: string | null;

  page: LoadedPage | null;

  /** Only what the user set, so that Save does not undo a change made elsewhere meanwhile. */
  changes: Partial<WishForm>;
  /** The currency in which each changed amount was given. The wish's may have changed since. */
  givenIn: Partial<Record<PricedField, string>>;
  choices: PageChoices;
  picture: PictureChoice | null;
  /** What decides the sold-out mark: the page, the saved wish, or the user's "It's in stock". */
  stock: 'page' | 'saved' | 'inStock';

  download: PictureDownload | null;
  /** Set from opening the camera or the photo library until the photo is stored. */
  awaitingPhoto: boolean;
  updatedAt: Instant;
}

/** What a draft is read against. */
export interface DraftContext {
  /** The draft's wish as it is saved now. None for a new one. */
  wish: Wish | undefined;
  /** That wish as a form, or the blank form. */
  saved: WishForm;
  /** All saved wishes, whose categories a page may fill in. */
  wishes: readonly Wish[];
  locale: string;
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

export const NO_CHOICES: PageChoices = {
  replaced: [],
  options: [],
  price: null,
  currency: null,
};

export function emptyDraft(id: string, isNew: boolean, now: Instant): Draft {
  return {
    id,
    isNew,
    source: 'manual',
    sharedName: null,
    alternativeTo: null,
    page: null,
    changes: {},
    givenIn: {},
    choices: NO_CHOICES,
    picture: null,
    stock: 'page',
    download: null,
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

export const isBlank = (text: string | undefined): boolean => !text?.trim();
