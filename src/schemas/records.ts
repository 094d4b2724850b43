// Stored records in today's format. They check shape, not form rules: what one release saved must
// open in the next, even if a limit tightens or a currency leaves ISO 4217.
import { z } from 'zod';
import {
  GROUPINGS,
  SIGNALS,
  SORTS,
  type PriceHistory,
  type ScheduledReminder,
  type Settings,
  type ViewPrefs,
  type Wish,
  type Wishlist,
} from '@/domain/types';
import {
  amount,
  currency,
  day,
  fileName,
  id,
  instant,
  money,
  optional,
  priority,
  source,
  status,
  text,
  type Shape,
} from './fields';

const sort = z.enum(SORTS);

export const wishlistRecord: z.ZodType<Wishlist> = z.object({
  id,
  name: z.string(),
  tag: text,
  budget: optional(money),
  createdAt: instant,
  updatedAt: instant,
  sortIndex: z.int(),
} satisfies Shape<Wishlist>);

const wish = z.object({
  id,
  wishlistId: id,
  name: z.string(),
  url: text,
  pageName: text,
  price: optional(amount),
  currency,
  quantity: z.int().positive().default(1),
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
  purchasedOn: optional(day),
  paid: optional(money),
  soldOutOn: optional(day),
  orderKey: text,
  alternativeGroup: optional(id),
  whyIWantIt: text,
  notes: text,
  imagePath: optional(fileName),
  imageFromWebsite: optional(z.literal(true)),
  pendingImageUrl: text,
  pendingImageTries: optional(z.int()),
  source,
  createdAt: instant,
  updatedAt: instant,
} satisfies Shape<Wish>);

// Checking wishes is most of start-up. Where code cannot be generated, zod keeps its usual parser.
export const wishRecord: z.ZodType<Wish> = z.compile(wish);

const NO_FIELDS = Object.fromEntries(Object.keys(wish.shape).map((field) => [field, undefined]));

/** Copies a stored wish into an object of one fixed shape, which halves the time to validate it. */
export function withEveryWishField(record: object): Record<string, unknown> {
  return Object.assign({ ...NO_FIELDS }, record);
}

const points = z.array(z.object({ day, price: amount, currency, variant: z.string().optional() }));

export const priceHistoryRecord: z.ZodType<PriceHistory> = z.compile(
  z.object({
    id,
    points,
    former: z.object({ price: optional(amount), currency, points }).optional(),
  } satisfies Shape<PriceHistory>)
);

export type SettingRecord = {
  [Name in keyof Settings]: { id: Name; value: Settings[Name] };
}[keyof Settings];

const SETTINGS: Shape<Settings> = {
  defaultCurrency: currency,
  defaultSort: sort,
  layout: z.enum(['grid', 'list']),
  smallTiles: z.boolean(),
  remindersOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  lastListId: optional(id),
  unreadableSeen: z.int(),
  remindersRefused: z.boolean(),
  remindersOffered: z.boolean(),
  lastBackupAt: optional(instant),
  backupDismissedAt: optional(instant),
  sparedPictures: z.array(z.string()),
};

export const settingRecord = z.union(
  Object.entries(SETTINGS).map(([name, value]) => z.object({ id: z.literal(name), value }))
) as z.ZodType<SettingRecord>;

export const viewRecord: z.ZodType<ViewPrefs> = z.object({
  id,
  order: optional(z.object({ sort, reversed: z.boolean() })),
  monthsReversed: z.boolean().default(false),
  grouping: z.enum(GROUPINGS).default('none'),
  filters: z.object({
    categories: z.array(z.string()),
    statuses: z.array(status),
    priorities: z.array(priority),
    priceUpTo: optional(money),
    signals: z.array(z.enum(SIGNALS)).default([]),
  }),
});

export const reminderRecord: z.ZodType<ScheduledReminder> = z.object({
  wishId: id,
  notificationId: z.string(),
  fireAt: instant,
});
