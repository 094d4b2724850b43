// My order is the plain text order of order keys, a form of fractional indexing. A key is an anchor
// followed by digits. A wish that was never moved has its own anchor, made of its age and id. A moved
// wish takes a neighbour's anchor, so a new wish, whose anchor is the youngest, sorts above them all.
import type { Wish } from '../types';

/** Later than any instant with a four-digit year, so that the newest has the lowest age. */
const END_OF_TIME = 3e14;
const AGE_WIDTH = 10;

const DIGIT_WIDTH = 4;
const DIGIT = /.{4}/g;
const BASE = 36 ** DIGIT_WIDTH;
/** Repeated moves to one spot step by this. Halving what is left would add a digit every 20. */
const STEP = 64;

/** The last digit is never 0, so that there is always room before a key. */
const ORDER_KEY = /^([\da-z]{10}.* )((?:[\da-z]{4})*(?!0000)[\da-z]{4})$/s;

const toBase36 = (value: number, width: number): string => value.toString(36).padStart(width, '0');

const ZERO_DIGIT = toBase36(0, DIGIT_WIDTH);
const MIDDLE_DIGIT = toBase36(BASE / 2, DIGIT_WIDTH);

function padToWholeDigits(text: string): string {
  return text.padEnd(Math.ceil(text.length / DIGIT_WIDTH) * DIGIT_WIDTH, '0');
}

/**
 * The key that a wish sorts by, which no other wish has. A restore or an Undo can leave two wishes
 * with the same stored key, so the wish's age and id are appended to it as further digits.
 */
export function getOrderKey({ orderKey, createdAt, id }: Wish): string {
  const ownAnchor = toBase36(END_OF_TIME - Date.parse(createdAt), AGE_WIDTH) + id;
  if (orderKey === null || !ORDER_KEY.test(orderKey)) return `${ownAnchor} ${MIDDLE_DIGIT}`;
  const tieBreaker = padToWholeDigits(ownAnchor.toLowerCase().replace(/[^\da-z]/g, ''));
  return orderKey + ZERO_DIGIT + tieBreaker + MIDDLE_DIGIT;
}

function parseOrderKey(orderKey: string): { anchor: string; digits: number[] } {
  const [, anchor = '', digits = ''] = ORDER_KEY.exec(orderKey) ?? [];
  return { anchor, digits: (digits.match(DIGIT) ?? []).map((digit) => parseInt(digit, 36)) };
}

/** Digits that sort after `low` and before `high`. An empty side sets no bound. */
function digitsBetween(low: number[], high: number[]): number[] {
  const digits: number[] = [];
  for (let at = 0, bounded = true; ; at += 1) {
    const least = low[at];
    const most: number | undefined = bounded ? high[at] : undefined;
    const floor = least ?? 0;
    const ceiling: number = most ?? BASE;
    if (ceiling - floor > 1) {
      const half = (floor + ceiling) >> 1;
      if (least !== undefined && most === undefined) digits.push(Math.min(half, floor + STEP));
      else if (least === undefined && most !== undefined)
        digits.push(Math.max(half, ceiling - STEP));
      else digits.push(half);
      return digits;
    }
    digits.push(floor);
    bounded = floor === ceiling;
  }
}

export type Side = 'above' | 'below';

/** A key right beside `target`, before the next of `orderKeys` on that side. */
export function orderKeyBeside(target: string, side: Side, orderKeys: readonly string[]): string {
  const { anchor, digits } = parseOrderKey(target);
  const isAbove = side === 'above';
  let nearest: string | undefined;
  for (const orderKey of orderKeys) {
    if (orderKey === target || orderKey < target !== isAbove) continue;
    if (nearest === undefined || orderKey > nearest === isAbove) nearest = orderKey;
  }
  const beyond = nearest === undefined ? undefined : parseOrderKey(nearest);
  const bound = beyond?.anchor === anchor ? beyond.digits : [];
  const between = isAbove ? digitsBetween(bound, digits) : digitsBetween(digits, bound);
  return anchor + between.map((digit) => toBase36(digit, DIGIT_WIDTH)).join('');
}
