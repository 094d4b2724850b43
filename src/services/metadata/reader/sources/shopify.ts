import type { Steps } from '@/domain/utils/steps';
import { MAX_VARIANTS, pageSource, type VariantEntry, type VariantOption } from '../findings';
import { booleanAt, textAt, textsAt, valuesAt } from '../page/json';
import { rowsToFindings } from '../values/labels';
import { stockAmong } from '../values/stock';
import { bestMatches, getLinkParams, matchLinkParams, commonValue } from '../values/linkParams';
import { findLabelByValue } from './optionControls';
import { findAnalyticsProduct, findThemeProduct } from './shopifyData';

/** Shopify allows no more. */
const MAX_OPTIONS = 3;

/** `rows` holds each variant's values, such as ["Red", "M"]. */
function* toOptions(html: string, rows: string[][], labels: string[]): Steps<VariantOption[]> {
  const [first = []] = rows;
  // A value that holds " / " itself makes a title split unevenly.
  if (first.length > MAX_OPTIONS || rows.some((row) => row.length !== first.length)) {
    return [{ label: '', values: rows.map((row) => row.join(' / ')) }];
  }
  const options = [];
  for (const [at, value] of first.entries()) {
    const label = labels[at] ?? (value && findLabelByValue(html, value));
    options.push({ label, values: rows.map((row) => row[at] ?? '') });
    yield;
  }
  return options;
}

/** A Shopify product with its variants, and the one that a link's `?variant=2` names. */
export const shopify = pageSource('Shopify', function* (page) {
  const product = yield* findAnalyticsProduct(page);
  const theme = yield* findThemeProduct(page, product);
  const themeVariants = new Map(theme.variants.map((variant) => [textAt(variant, 'id'), variant]));
  const variants = product ? valuesAt(product, 'variants') : theme.variants;
  const choices = getLinkParams(page);

  const entries: VariantEntry[] = [];
  const rows = [];
  for (const variant of variants) {
    const id = textAt(variant, 'id');
    const inTheme = themeVariants.get(id);
    const values = textsAt(inTheme, ['option1', 'option2', 'option3']);
    rows.push(values.length > 0 ? values : textAt(variant, 'publictitle').split(' / '));
    entries.push({
      ids: [id, ...textsAt(variant, ['sku'])],
      // Shopify counts in hundredths, even in a currency that has none.
      prices: /^\d+$/.test(textAt(variant, 'price'))
        ? [{ amount: Number(textAt(variant, 'price')) / 100 }]
        : [],
      inStock: booleanAt(inTheme, 'available'),
      image: textsAt(inTheme, ['featuredimage'], ['src'])[0],
      linkMatches: matchLinkParams(choices, [], [id]).length,
    });
    yield;
  }
  const options = yield* toOptions(page.html, rows, theme.labels);

  const meant = bestMatches(entries);
  const linked = meant.some(({ linkMatches }) => linkMatches > 0);
  const stock = meant.map(({ inStock }) => inStock);
  return {
    ...rowsToFindings(
      options.map(({ label, values }) => [
        label,
        commonValue(meant, (entry) => values[entries.indexOf(entry)] ?? ''),
      ])
    ),
    variants: { options, entries },
    prices: meant.flatMap(({ prices }) => prices.map((price) => ({ ...price, linked }))),
    // A list this long may have been cut, and the rest may be in stock.
    stock: stockAmong(meant.length < MAX_VARIANTS ? stock : [...stock, undefined], linked),
    brands: textsAt(product, ['vendor']),
    categories: textsAt(product, ['type']),
  };
});
