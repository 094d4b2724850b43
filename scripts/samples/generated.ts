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
  const randomInt = (limit: number): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  const pick = <Value>(values: readonly Value[]): Value =>
    values[randomInt(values.length)] as Value;
  const withChance = <Value>(percent: number, make: () => Value): Value | null =>
    randomInt(100) < percent ? make() : null;
  const prose = (): string =>
    Array.from({ length: 3 + randomInt(20) }, () => pick(PROSE)).join(' ');
  const day = (): Day => addDays(today, randomInt(200) - 20);
  const amount = (): number => randomInt(90_000) / 100;
  const instant = (): string => new Date(Date.parse(today) - randomInt(3e10)).toISOString();

  const wishes = Array.from({ length: count }, (_, number) =>
    sampleWish(number, {
      wishlistId: sampleList(randomInt(3)).id,
      name: `${pick(TRAITS)} ${pick(KINDS)} ${randomInt(500)}`,
      url: withChance(60, () => `https://shop.test/p/${randomInt(1e9)}`),
      price: withChance(85, amount),
      currency: pick(CURRENCIES),
      brand: withChance(60, () => pick(BRANDS)),
      category: withChance(70, () => pick(CATEGORIES)),
      targetDate: withChance(20, day),
      decisionDate: withChance(50, day),
      priority: pick(PRIORITIES),
      priceComfort: withChance(50, amount),
      status: pick(STATUS_MIX),
      whyIWantIt: withChance(50, prose),
      notes: withChance(25, prose),
      createdAt: instant(),
    })
  );
  for (const wish of wishes) {
    wish.size = withChance(20, () => pick(SIZES));
    wish.soldOutOn = withChance(5, () => today);
    wish.orderKey = withChance(10, () => orderKeyBeside(getOrderKey(pick(wishes)), 'below', []));
    wish.purchasedAt &&= instant();
    wish.purchasedOn = wish.purchasedAt && instantToDay(wish.purchasedAt);
  }
  return wishes;
}
