import { instantToDay } from '@/domain/dates/dates';

/** A stored wish of any format, as today's fields hold it. Empty fields are left out. */
export function inTodaysFields({ amountPaid, place, rivalGroup, ...wish }) {
  const isFormat1Or2Purchase = wish.status === 'purchased' && !('quantity' in wish);
  const amount = isFormat1Or2Purchase ? (amountPaid ?? wish.price) : undefined;
  const fields = {
    quantity: 1,
    paid: amount === undefined ? undefined : { amount, currency: wish.currency },
    purchasedOn: wish.purchasedAt && instantToDay(wish.purchasedAt),
    orderKey: place,
    alternativeGroup: rivalGroup,
    ...wish,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
