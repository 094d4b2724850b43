import { formatMoney } from '../money/money';
import { isActive } from '../wish/status';
import type { Steps } from '../utils/steps';
import { singleLine } from '../text/text';
import { PRIORITIES, type Wish } from '../types';

/** A shared list holds the Wanted and Considering wishes, high priority first. */
export function wishesToShare(wishes: readonly Wish[]): Wish[] {
  return [...PRIORITIES]
    .reverse()
    .flatMap((level) => wishes.filter((wish) => wish.priority === level && isActive(wish.status)));
}

/** The user's own thoughts and plans. */
type Private =
  | 'whyIWantIt'
  | 'priceComfort'
  | 'priority'
  | 'status'
  | 'paid'
  | 'decisionDate'
  | 'targetDate'
  | 'pausedAt'
  | 'purchasedAt'
  | 'purchasedOn'
  | 'orderKey'
  | 'pageName'
  | 'alternativeGroup';

/** What nobody needs in order to buy it. The currency goes with the price. */
type Irrelevant =
  | 'id'
  | 'wishlistId'
  | 'currency'
  | 'brand'
  | 'category'
  | 'soldOutOn'
  | 'imagePath'
  | 'pendingImageUrl'
  | 'imageFromWebsite'
  | 'pendingImageTries'
  | 'source'
  | 'createdAt'
  | 'updatedAt';

/** A new field of a wish fails to compile until it is shared, or named above. */
type SharedFields = Record<Exclude<keyof Wish, Private | Irrelevant>, string | null>;

function describe(wish: Wish, locale: string, withNotes: boolean): string {
  const several = wish.quantity > 1;
  const price = wish.price === null ? null : formatMoney(wish.price, wish.currency, locale);
  const shared: SharedFields = {
    name: wish.name,
    size: wish.size && `size: ${wish.size}`,
    color: wish.color && `colour: ${wish.color}`,
    quantity: several ? `quantity: ${wish.quantity}` : null,
    price: price && `– ${price}${several ? ' each' : ''}`,
    url: wish.url,
    notes: withNotes && wish.notes !== null ? `Note: ${singleLine(wish.notes)}` : null,
  };
  const variant = joined(', ', shared.size, shared.color, shared.quantity);
  const line = joined(' ', shared.name, variant && `(${variant})`, shared.price);
  return joined('\n', line, shared.url, shared.notes);
}

const joined = (gap: string, ...parts: (string | null)[]): string =>
  parts.filter(Boolean).join(gap);

/** A message for a chat or a mail. One wish with no title gets no bullet. */
export function* wishesAsText(
  wishes: readonly Wish[],
  title: string | null,
  locale: string,
  withNotes = false
): Steps<string> {
  const bullet = title === null && wishes.length === 1 ? '' : '• ';
  const paragraphs = title === null ? [] : [title];
  for (const wish of wishes) {
    paragraphs.push(bullet + describe(wish, locale, withNotes));
    yield;
  }
  return paragraphs.join('\n\n');
}
