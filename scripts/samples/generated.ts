import { orderKeyBeside, getOrderKey } from '@/domain/browse/myOrder';
import { addDays, instantToDay } from '@/domain/dates/dates';
import { PRIORITIES, type Day, type Status, type Wish } from '@/domain/types';
import { sampleList, sampleWish } from './records';

const words = (text: string): string[] => text.split(' ');
const KINDS = words(
  'Lamp chair Kettle Fußmatte écharpe Rucksack tent Звонок 急須 Desk boots Café-set'
);
const TRAITS = words('Oak linen Grüne compact Écru travel Walnut pro mini Żółty classic wool');
const BRANDS = words('Pine Heron Kestrel Nørd Alder Brûlé Osprey Tamarack');
const CATEGORIES = words('Home home Kitchen Outdoors Clothes Books Music Garden Tech Gifts');
const PROSE = words(
  'a gift for my sister when the old one breaks it would last for years après l’été'
);
const SIZES = words('S M L 42');
const CURRENCIES = words('EUR EUR EUR USD GBP JPY');
const STATUS_MIX = words('wanted wanted wanted considering paused purchased') as Status[];

/** Varied wishes in lists 0 to 2, the same for the same seed, in no particular order. */
export function generateWishes(count: number, today: Day, seed = 1): Wish[] {
  let state = seed;
  const below = (limit: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  const one = <Value>(values: readonly Value[]): Value => values[below(values.length)] as Value;
  const often = <Value>(percent: number, make: () => Value): Value | null =>
    below(100) < percent ? make() : null;
  const prose = (): string => Array.from({ length: 3 + below(20) }, () => one(PROSE)).join(' ');
  const day = (): Day => addDays(today, below(200) - 20);
  const amount = (): number => below(90_000) / 100;
  const instant = (): string => new Date(Date.parse(today) - below(3e10)).toISOString();

  const wishes = Array.from({ length: count }, (_, number) =>
    sampleWish(number, {
      wishlistId: sampleList(below(3)).id,
      name: `${one(TRAITS)} ${one(KINDS)} ${below(500)}`,
      url: often(60, () => `https://shop.test/p/${below(1e9)}`),
      price: often(85, amount),
      currency: one(CURRENCIES),
      brand: often(60, () => one(BRANDS)),
      category: often(70, () => one(CATEGORIES)),
      targetDate: often(20, day),
      decisionDate: often(50, day),
      priority: one(PRIORITIES),
      priceComfort: often(50, amount),
      status: one(STATUS_MIX),
      whyIWantIt: often(50, prose),
      notes: often(25, prose),
      createdAt: instant(),
    })
  );
  for (const wish of wishes) {
    wish.size = often(20, () => one(SIZES));
    wish.soldOutOn = often(5, () => today);
    wish.orderKey = often(10, () => orderKeyBeside(getOrderKey(one(wishes)), 'below', []));
    wish.purchasedAt &&= instant();
    wish.purchasedOn = wish.purchasedAt && instantToDay(wish.purchasedAt);
  }
  return wishes;
}
