// Stored records in today's format. They check shape, not form rules: what one release saved must
// open in the next, even if a limit tightens or a currency leaves ISO 4217.
import { z } from 'zod';
import { TEXT_FIELDS, type Draft, type TextFieldName } from '@/domain/drafts';
import {
  PRIORITIES,
  SORTS,
  STATUSES,
  type PriceHistory,
  type ScheduledReminder,
  type Settings,
  type ViewPrefs,
  type Wish,
  type Wishlist,
} from '@/domain/types';

/** An empty value may be left out of a stored record. */
const optional = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

const id = z.string().regex(/^[\w-]+$/);
const text = optional(z.string());
const instant = z.iso.datetime({ precision: 3 });
const day = z.iso.date();
const amount = z.number().nonnegative();
const currency = z.string().length(3);
const fileName = z.string().regex(/^\w[\w.-]*$/);
const priority = z.literal(PRIORITIES);
const status = z.enum(STATUSES);
const sort = z.enum(SORTS);
const source = z.enum(['manual', 'link']);

export const wishlistRecord: z.ZodType<Wishlist> = z.object({
  id,
  name: z.string(),
  tag: text,
  budget: optional(z.object({ amount, currency })),
  createdAt: instant,
  updatedAt: instant,
  sortIndex: z.int(),
});

const wish = z.object({
  id,
  wishlistId: id,
  name: z.string(),
  url: text,
  price: optional(amount),
  currency,
  brand: text,
  size: text,
  color: text,
  category: text,
  targetDate: optional(day),
  decisionDate: optional(day),
  priority,
  priceComfort: optional(amount),
  status,
  pausedAt: optional(instant),
  purchasedAt: optional(instant),
  amountPaid: optional(amount),
  whyIWantIt: text,
  notes: text,
  imagePath: optional(fileName),
  pendingImageUrl: text,
  source,
  createdAt: instant,
  updatedAt: instant,
});

// Checking wishes is most of start-up. Where code cannot be generated, zod keeps its usual parser.
export const wishRecord: z.ZodType<Wish> = z.compile(wish);

export const priceHistoryRecord: z.ZodType<PriceHistory> = z.compile(
  z.object({ id, points: z.array(z.object({ day, price: amount, currency })) })
);

export type SettingRecord = {
  [Name in keyof Settings]: { id: Name; value: Settings[Name] };
}[keyof Settings];

const setting = <Name extends keyof Settings>(name: Name, value: z.ZodType<Settings[Name]>) =>
  z.object({ id: z.literal(name), value });

export const settingRecord: z.ZodType<SettingRecord> = z.union([
  setting('defaultCurrency', currency),
  setting('defaultSort', sort),
  setting('layout', z.enum(['grid', 'list'])),
  setting('remindersOn', z.boolean()),
  setting('reminderTime', z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  setting('lastListId', optional(id)),
  setting('unreadableSeen', z.int()),
  setting('remindersRefused', z.boolean()),
  setting('remindersOffered', z.boolean()),
  setting('lastBackupAt', optional(instant)),
  setting('backupDismissedAt', optional(instant)),
  setting('sparedPictures', z.array(z.string())),
]);

export const viewRecord: z.ZodType<ViewPrefs> = z.object({
  id,
  order: optional(z.object({ sort, reversed: z.boolean() })),
  filters: z.object({
    categories: z.array(z.string()),
    statuses: z.array(status),
    priorities: z.array(priority),
  }),
});

export const reminderRecord: z.ZodType<ScheduledReminder> = z.object({
  wishId: id,
  notificationId: z.string(),
  fireAt: instant,
});

const typedText = Object.fromEntries(TEXT_FIELDS.map((field) => [field, z.string()]));
const typedFields = z
  .object({ ...(typedText as Record<TextFieldName, z.ZodString>), priority, status })
  .partial();

export const draftRecord: z.ZodType<Draft> = z.object({
  id,
  isNew: z.boolean(),
  source,
  changes: typedFields,
  loaded: typedFields,
  imagePath: fileName.nullable().optional(),
  pendingImageUrl: text,
  imageFromWebsite: z.boolean(),
  websiteImageUrl: text,
  pagePrices: z.array(z.object({ price: amount, currency: optional(currency) })),
  suggestedCategory: text,
  awaitingPhoto: z.boolean(),
  updatedAt: instant,
});
