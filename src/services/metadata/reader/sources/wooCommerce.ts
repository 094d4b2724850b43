import { pageSource } from '../findings';
import { listOf, textAt, valuesAt } from '../page/json';
import { isObject, LONGEST_JSON, parseJson, type Json } from '../page/looseJson';
import { findingsOfRows } from '../values/labels';
import { stockAmong } from '../values/stock';
import { choicesIn, sharedBy } from '../values/variant';

const VARIATIONS = 'data-product_variations="';
const OPTION_PREFIX = /^attribute_(?:pa_)?/;
const MOST_OPTIONS = 6;

/** An option that a variation leaves empty may have any value. */
function optionOf(variation: Json, key: string): string {
  const [options] = valuesAt(variation, 'attributes');
  const value = isObject(options) ? options[key] : '';
  return typeof value === 'string' ? value.slice(0, 100) : '';
}

/** "navy-blue" as the page's own menu spells it, or nothing if the menu lacks it. */
function spelledOut(html: string, value: string): string {
  const at = html.indexOf(`<option value="${value}"`);
  return at < 0 ? '' : (/^[^>]*>([^<]+)/.exec(html.slice(at, at + 400))?.[1] ?? '');
}

const stockOf = (variation: Json): boolean | undefined =>
  valuesAt(variation, 'isinstock').find((value) => typeof value === 'boolean');

/** The variation that a link such as `?attribute_pa_color=red` names in a WooCommerce shop. */
export const wooCommerce = pageSource('WooCommerce', function* (page) {
  const choices = choicesIn(page)
    .filter((choice) => OPTION_PREFIX.test(choice))
    .slice(0, MOST_OPTIONS)
    .map((choice) => choice.split('=') as [string, string]);
  const start = choices.length > 0 ? page.html.indexOf(VARIATIONS) : -1;
  if (start < 0) return {};
  const from = start + VARIATIONS.length;
  const [written = ''] = page.html.slice(from, from + LONGEST_JSON).split('"', 1);
  const linked = listOf(yield* parseJson(written.split('&quot;').join('"'))).filter((variation) =>
    choices.every(([key, value]) => [value, ''].includes(optionOf(variation, key).toLowerCase()))
  );
  if (linked.length === 0) return {};
  return {
    ...findingsOfRows(
      choices.map(([key, value]) => [
        key.replace(OPTION_PREFIX, ''),
        spelledOut(page.html, optionOf(linked[0], key) || value),
      ])
    ),
    prices: [{ amount: sharedBy(linked, (each) => textAt(each, 'displayprice')), linked: true }],
    stock: stockAmong(linked.map(stockOf), true),
  };
});
