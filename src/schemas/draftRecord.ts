import { z } from 'zod';
import {
  PAGE_FIELDS,
  TEXT_FIELDS,
  type Draft,
  type LoadedPage,
  type PageChoices,
  type PictureChoice,
  type PictureDownload,
  type TextFieldName,
} from '@/domain/draft/drafts';
import { VARIANT_FIELDS } from '@/domain/page/variants';
import type { FetchedMetadata, PagePrice, Variant } from '@/domain/types';
import { memoizeWeakly } from '@/domain/utils/memoize';
import {
  amount,
  currency,
  day,
  fileName,
  id,
  instant,
  optional,
  priority,
  source,
  status,
  text,
  type Shape,
} from './fields';

const typedText = Object.fromEntries(TEXT_FIELDS.map((field) => [field, z.string()]));

export const typedFields = z
  .object({ ...(typedText as Record<TextFieldName, z.ZodString>), priority, status })
  .partial();

export const givenIn = z.object({ price: currency, priceComfort: currency }).partial();

export const pagePrice = z.object({
  price: amount,
  currency: optional(currency),
  superseded: z.literal(true).optional(),
} satisfies Shape<PagePrice>);

const variant = z.object({
  size: text,
  color: text,
  price: optional(amount),
  currency: optional(currency),
  inStock: optional(z.boolean()),
  imageUrl: text,
} satisfies Shape<Variant>);

const details = z.object({
  ...variant.shape,
  title: text,
  brand: text,
  siteName: text,
  category: text,
  otherPrices: z.array(pagePrice),
  highestPrice: optional(amount),
  variants: z.array(variant).default([]),
  linkedVariant: optional(z.int().nonnegative()),
  otherImages: z.array(z.string()).default([]),
  redirectedTo: z.string().optional(),
} satisfies Shape<FetchedMetadata>);

const loadedPage = z.object({ link: text, readOn: day, details } satisfies Shape<LoadedPage>);

// A draft is checked and stored at each keystroke. Its page never changes, so that is checked once.
const checkPage = memoizeWeakly((page: object) => loadedPage.safeParse(page));

const pageCheckedOnce = z
  .custom<object>((page) => checkPage(Object(page)).success)
  .transform((page) => checkPage(page).data as LoadedPage);

export const imagePath = fileName.nullable().optional();

export const draftRecord: z.ZodType<Draft> = z.object({
  id,
  isNew: z.boolean(),
  source,
  sharedName: text,
  alternativeTo: optional(id),
  page: pageCheckedOnce.nullable(),
  changes: typedFields,
  givenIn,
  choices: z.object({
    replaced: z.array(z.enum(PAGE_FIELDS)),
    options: z.array(z.enum(VARIANT_FIELDS)).default([]),
    price: optional(pagePrice),
    currency: optional(currency),
  } satisfies Shape<PageChoices>),
  picture: optional(
    z.object({
      imagePath,
      url: z.string().optional(),
      fromWebsite: z.boolean().optional(),
    } satisfies Shape<PictureChoice>)
  ),
  stock: z.enum(['page', 'saved', 'inStock']),
  download: optional(
    z.object({
      url: z.string(),
      tries: z.int().nonnegative(),
      imagePath,
    } satisfies Shape<PictureDownload>)
  ),
  awaitingPhoto: z.boolean(),
  updatedAt: instant,
} satisfies Shape<Draft>);
