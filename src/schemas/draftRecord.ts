import { z } from 'zod';
import { TEXT_FIELDS, type Draft, type TextFieldName } from '@/domain/draft/drafts';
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
const typedFields = z
  .object({ ...(typedText as Record<TextFieldName, z.ZodString>), priority, status })
  .partial();

export const draftRecord: z.ZodType<Draft> = z.object({
  id,
  isNew: z.boolean(),
  source,
  changes: typedFields,
  givenIn: z.object({ price: currency, priceComfort: currency }).partial(),
  loaded: typedFields,
  loadedFrom: text,
  soldOutOn: day.nullable().optional(),
  sharedName: text,
  imagePath: fileName.nullable().optional(),
  pendingImageUrl: text,
  pendingImageTries: optional(z.int().nonnegative()),
  imageFromWebsite: z.boolean(),
  pictureRemoved: z.boolean().default(false),
  websiteImageUrl: text,
  pagePrices: z.array(z.object({ price: amount, currency: optional(currency) })),
  suggestedCategory: text,
  awaitingPhoto: z.boolean(),
  updatedAt: instant,
} satisfies Shape<Draft>);
