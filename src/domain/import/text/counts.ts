// The ways in which a line of running text says how many are wanted.
import type { PriceBasis } from '../types';
import { CUT } from '../values/markup';
import { COUNT_UNITS } from '../values/numbers';
import { endsInNumberLabel } from '../values/writtenPrice';

/** `before` and `after` are the text on either side of the price, without the count. */
interface CountAtPrice {
  count: string;
  basis: PriceBasis;
  before: string;
  after: string;
}

const NUMBER = '([1-9]\\d{0,2})';
const UNIT = `(?:${COUNT_UNITS})\\.?`;
const MARKED_COUNT = `(?:[x×] ?${NUMBER}|${NUMBER} ?(?:[x×]|pcs?|stk|stück)\\.?|qty\\.? ${NUMBER})`;
const NAME_ENDS = `(?=\\s*(?:$|[-–—(,:@${CUT}]))`;
/** "ThinkPad x1" and "Puzzle 500 pieces" hold no count. */
const COUNTS = [
  `^(?:${NUMBER} ?(?:[x×]|${UNIT})|\\[ ?${NUMBER} ?[x×]? ?\\]|\\(${NUMBER} ?[x×]\\)) (?:of )?(?=\\S*\\p{L})`,
  ` ?[([]${MARKED_COUNT}[)\\]]`,
  `(?:,| [-–—]) ${MARKED_COUNT}${NAME_ENDS}`,
]
  .map((pattern) => new RegExp(pattern, 'iu'))
  .concat(
    new RegExp(
      `(?<=[\\p{L})]) (?:× ?${NUMBER}|([2-9])[x×]|x ?([2-9]|1[02])|([2-9]) ?${UNIT})${NAME_ENDS}`,
      'u'
    )
  );
/** "Candles, 3 for $10". Without the comma it could be "Switch 2 for $449". */
const BUNDLE = /(?:[,:(]| [-–—]) ?([2-9]|[1-9]\d) (?:for|für) $/;
/** "4 chairs" is a count only beside "each": "4 Seasons" is a name. */
const BARE_COUNT = /^([1-9]\d?) (?=\p{L})/u;
/** "Chairs 4 x $59". In "Lumber 2 x 4 x $5" the 4 is a dimension. */
const TIMES_BEFORE_PRICE = new RegExp(`(?:^|(?<!\\d ?[x×])[\\s(${CUT}])${NUMBER}(?: x| ?×) ?$`);
/** "Stools $59 x4", but not "$30 x 12 months". */
const TIMES_AFTER_PRICE = new RegExp(`^ ?[x×] ?${NUMBER}(?!,\\d)(?:${NAME_ENDS}|(?= ?[=)]))`);

/** A count that is written with the price, and so says what the price is for. */
export function countAtPrice(before: string, after: string): CountAtPrice | undefined {
  const [behind, factor] = TIMES_AFTER_PRICE.exec(after) ?? [];
  if (behind && factor)
    return { count: factor, basis: 'one', before, after: after.slice(behind.length) };
  const bundle = BUNDLE.exec(before);
  const [words, count] = bundle ?? TIMES_BEFORE_PRICE.exec(before) ?? [];
  if (!words || !count || endsInNumberLabel(before.slice(0, before.lastIndexOf(count))))
    return undefined;
  return { count, basis: bundle ? 'all' : 'one', before: before.slice(0, -words.length), after };
}

/** A count beside the name, and the text without it. `hasBasis` is for a line that says "each". */
export function countAtName(
  text: string,
  hasBasis: boolean
): { count: string; rest: string } | undefined {
  if (!/\d/.test(text)) return undefined;
  for (const pattern of hasBasis ? [...COUNTS, BARE_COUNT] : COUNTS) {
    const count = pattern.exec(text)?.slice(1).find(Boolean);
    if (count) return { count, rest: text.replace(pattern, '') };
  }
  return undefined;
}
