// Before format 4, a draft did not keep its page. It held the page's values among its changes, and
// remembered parts of the page in fields of their own. This builds the page that gives those values.
import { z } from 'zod';
import { instantToDay } from '@/domain/dates/dates';
import { withReplaced } from '@/domain/draft/draftEdits';
import { NO_CHOICES, PAGE_TEXT_FIELDS, type Draft } from '@/domain/draft/drafts';
import type { FetchedMetadata } from '@/domain/types';
import { givenIn, imagePath, pagePrice, typedFields } from './draftRecord';
import { day, id, instant, optional, source, text } from './fields';

const format3Draft = z.object({
  id,
  isNew: z.boolean(),
  source,
  changes: typedFields,
  givenIn,
  loaded: typedFields,
  loadedFrom: text,
  soldOutOn: day.nullable().optional(),
  sharedName: text,
  imagePath,
  pendingImageUrl: text,
  pendingImageTries: optional(z.int().nonnegative()),
  imageFromWebsite: z.boolean(),
  pictureRemoved: z.boolean().default(false),
  websiteImageUrl: text,
  pagePrices: z.array(pagePrice),
  suggestedCategory: text,
  awaitingPhoto: z.boolean(),
  updatedAt: instant,
});

type OldDraft = z.infer<typeof format3Draft>;

function hadPage(old: OldDraft): boolean {
  const { loaded, pagePrices, soldOutOn, websiteImageUrl, suggestedCategory } = old;
  if (Object.keys(loaded).length + pagePrices.length > 0 || old.imageFromWebsite) return true;
  return Boolean(soldOutOn ?? websiteImageUrl ?? suggestedCategory);
}

function rebuildDetails(old: OldDraft): FetchedMetadata {
  const { loaded, pagePrices } = old;
  // The app wrote this text itself, with the device's decimal sign and no grouping.
  const price = loaded.price ? Number(loaded.price.replace(',', '.')) : null;
  const filled = pagePrices.find(
    (one) => one.price === price && (!loaded.currency || one.currency === loaded.currency)
  );
  return {
    title: loaded.name ?? null,
    imageUrl: old.websiteImageUrl,
    price,
    currency: loaded.currency ?? filled?.currency ?? null,
    brand: loaded.brand ?? null,
    siteName: null,
    color: loaded.color ?? null,
    size: loaded.size ?? null,
    category: loaded.category ?? old.suggestedCategory,
    otherPrices: pagePrices.filter((one) => one !== filled),
    highestPrice: null,
    variants: [],
    linkedVariant: null,
    inStock: old.soldOutOn ? false : null,
    otherImages: [],
  };
}

function rebuildPicture(old: OldDraft): Pick<Draft, 'picture' | 'download'> {
  const { imagePath, pendingImageUrl: url, pendingImageTries: tries, websiteImageUrl } = old;
  if (url !== null) return { picture: { imagePath, url }, download: tries ? { url, tries } : null };
  if (imagePath)
    return { picture: { imagePath, fromWebsite: old.imageFromWebsite }, download: null };
  if (imagePath === null || old.pictureRemoved)
    return { picture: { imagePath: null }, download: null };
  // The page's picture had failed or was not wanted, and must not be requested now.
  const download = websiteImageUrl ? { url: websiteImageUrl, tries: 0, imagePath: null } : null;
  return { picture: null, download };
}

function rebuildStock({ soldOutOn }: OldDraft): Draft['stock'] {
  if (soldOutOn === undefined) return 'saved';
  return soldOutOn === null ? 'inStock' : 'page';
}

/** A draft of format 3 as one of format 4. Any other record is left as it is. */
export function withLoadedPage(record: object): object {
  const old = 'loaded' in record ? format3Draft.safeParse(record).data : undefined;
  if (!old) return record;
  const { id, isNew, source, sharedName, changes, givenIn, awaitingPhoto, updatedAt, loaded } = old;
  const readOn = old.soldOutOn ?? instantToDay(updatedAt);
  const hasOwnCurrency = loaded.price !== undefined && loaded.currency === undefined;
  const draft: Draft = {
    id,
    isNew,
    source,
    sharedName,
    alternativeTo: null,
    page: hadPage(old) ? { link: old.loadedFrom, readOn, details: rebuildDetails(old) } : null,
    changes,
    givenIn,
    choices: { ...NO_CHOICES, currency: hasOwnCurrency ? (givenIn.price ?? null) : null },
    stock: rebuildStock(old),
    ...rebuildPicture(old),
    awaitingPhoto,
    updatedAt,
  };
  const fromPage = PAGE_TEXT_FIELDS.filter((field) => field in loaded && field in changes);
  return withReplaced(draft, fromPage);
}
