import { formatMoney } from '../money';
import { isActive } from '../status';
import type { Steps } from '../steps';
import { PRIORITIES, type Wish } from '../types';

/** What a list tells others: the wishes still open, those wanted most first. */
export function wishesToTell(wishes: readonly Wish[]): Wish[] {
  return [...PRIORITIES]
    .reverse()
    .flatMap((level) => wishes.filter((wish) => wish.priority === level && isActive(wish.status)));
}

/** Only what someone needs to buy it. Notes, reasons, comfort and scores are the user's own. */
function describe({ name, size, color, price, currency }: Wish, locale: string): string {
  const variant = [size && `size: ${size}`, color && `colour: ${color}`].filter(Boolean).join(', ');
  const cost = price === null ? '' : ` – ${formatMoney(price, currency, locale)}`;
  return `${name}${variant && ` (${variant})`}${cost}`;
}

/** A message for a chat or a mail. One wish with no title gets no bullet. */
export function* wishesAsText(
  wishes: readonly Wish[],
  title: string | null,
  locale: string
): Steps<string> {
  const bullet = title === null && wishes.length === 1 ? '' : '• ';
  const paragraphs = title === null ? [] : [title];
  for (const wish of wishes) {
    paragraphs.push(
      `${bullet}${describe(wish, locale)}${wish.url === null ? '' : `\n${wish.url}`}`
    );
    yield;
  }
  return paragraphs.join('\n\n');
}
