import type { Source } from '../findings';
import { textAt, textsAt, valuesAt } from '../page/json';
import { parseLoosely } from '../page/looseJson';
import { choicesIn, choicesMet } from '../values/variant';

const ANALYTICS = 'var meta = {"product":';
const LONGEST = 60_000;

/** The product that every Shopify storefront hands to its analytics, with prices in hundredths. */
export const shopify: Source = {
  gives: ['price', 'brand'],
  *read(page) {
    const start = page.html.indexOf(ANALYTICS);
    if (start < 0) return {};
    const from = start + ANALYTICS.length;
    const [product] = yield* parseLoosely(page.html.slice(from, from + LONGEST), 1);
    const choices = choicesIn(page);
    const variants = valuesAt(product, 'variants');
    const linked = variants.find(
      (variant) => choicesMet(choices, [], textsAt(variant, ['id'])) > 0
    );
    return {
      prices: [{ amount: Number(textAt(linked ?? variants[0], 'price')) / 100 }],
      brands: textsAt(product, ['vendor']),
    };
  },
};
