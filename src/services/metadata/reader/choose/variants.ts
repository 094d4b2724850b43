import { LIMITS } from '@/domain/limits';
import { optionKey, sharedValue } from '@/domain/page/variants';
import { cutAtWord } from '@/domain/text/cutAtWord';
import type { PagePrice, Variant } from '@/domain/types';
import { groupBy } from '@/domain/utils/groupBy';
import { memoize } from '@/domain/utils/memoize';
import type { Steps } from '@/domain/utils/steps';
import { MAX_VARIANTS, type PageSource, type VariantList, type VariantOption } from '../findings';
import type { Page } from '../page/page';
import { jsonLd } from '../sources/jsonLd';
import { parseImageUrl } from '../values/image';
import { toFullSizeUrl } from '../values/imageSizes';
import { isColorOption } from '../values/options';
import { parsePrice } from '../values/price';
import { stockAmong } from '../values/stock';
import { bestMatches } from '../values/linkParams';
import { stripProductName } from '../values/variantNames';
import { plainText } from '../values/words';
import { completeVariantList } from './completeVariantList';
import { VARIANT_SOURCES } from './order';

export interface ChosenVariants {
  source: PageSource;
  all: Variant[];
  /** Those that the link may mean. All of them if it names none. */
  linked: Variant[];
}

interface Row {
  variant: Variant;
  linkMatches: number;
}

const NO_VALUE =
  /^(?:default(?: title)?|title|(?:please )?(?:select|choose)\b.*|#[\da-f]{3,8})$|https?:|[{}]/i;
const USED_COPY =
  /(?:^|[/(-] ?)(?:used|pre-?owned|refurbished|open box|second[- ]hand|gebraucht)\b/i;

/** The option's values as plain text, without the product's name if each of them repeats it. */
function* cleanOption({ label, values }: VariantOption, name: string): Steps<VariantOption> {
  const cleaned = new Map<string, { whole: string; short: string }>();
  for (const written of new Set(values)) {
    const text = plainText(written);
    const whole = NO_VALUE.test(text) ? '' : text;
    cleaned.set(written, { whole, short: stripProductName(whole, name) });
    yield;
  }
  const repeatsName = [...cleaned.values()].every(
    ({ whole, short }) => short !== whole && (short !== '' || cleaned.size === 1)
  );
  const form = repeatsName ? 'short' : 'whole';
  return { label, values: values.map((written) => cleaned.get(written)?.[form] ?? '') };
}

/** Checks each value of the list. `currency` is that of the page's own price. */
function* readRows(
  page: Page,
  name: string,
  { options, entries }: VariantList,
  currency: string | null
): Steps<Row[]> {
  const isSku = ({ values }: VariantOption): boolean =>
    values.every((value, at) => value.length > 4 && entries[at]?.ids.includes(value));
  const colors: VariantOption[] = [];
  const sizes: VariantOption[] = [];
  for (const option of options) {
    const isColor = isColorOption(option);
    if (isColor || !isSku(option))
      (isColor ? colors : sizes).push(yield* cleanOption(option, name));
  }
  const cleanImage = memoize((written: string) =>
    toFullSizeUrl(parseImageUrl(page, written, name) ?? '')
  );
  const joinValues = (some: VariantOption[], at: number): string | null => {
    const values = some.map((option) => option.values[at]).filter(Boolean);
    return cutAtWord(values.join(' / '), LIMITS.detail) || null;
  };

  const rows = [];
  for (const [at, { prices, inStock = null, image = '', linkMatches }] of entries.entries()) {
    yield;
    const [size, color] = [joinValues(sizes, at), joinValues(colors, at)];
    if ((size ?? color) === null || USED_COPY.test(size ?? '')) continue;
    const valid = prices.flatMap((rawPrice) => parsePrice(page, rawPrice, currency) ?? []);
    const price: PagePrice | undefined =
      valid.find((each) => each.currency === currency) ?? valid[0];
    const variant = {
      size,
      color,
      price: price?.price ?? null,
      currency: price?.currency ?? null,
      inStock,
      imageUrl: cleanImage(image) || null,
    };
    rows.push({ variant, linkMatches });
  }
  return rows;
}

/** Entries with one size and colour become one variant, which keeps what they agree on. */
function mergeDuplicates(rows: Row[]): Row[] {
  const groups = groupBy(
    rows,
    ({ variant }) => `${optionKey(variant.size)}|${optionKey(variant.color)}`
  );
  return [...groups.values()].flatMap((group) => {
    const variants = group.map(({ variant }) => variant);
    const [first, second] = variants;
    if (!first || !second) return group;
    const price = sharedValue(variants, 'price');
    const stock = stockAmong(variants.map(({ inStock }) => inStock ?? undefined));
    const currency = price === null ? null : first.currency;
    return {
      variant: { ...first, price, currency, inStock: stock?.inStock ?? null },
      linkMatches: Math.max(...group.map(({ linkMatches }) => linkMatches)),
    };
  });
}

/** The first rows up to the limit. The one that the link names is never cut off. */
function limitRows(rows: Row[]): Row[] {
  const kept = rows.slice(0, MAX_VARIANTS);
  const [linked] = bestMatches(rows);
  return linked && !kept.includes(linked) ? [...kept.slice(0, -1), linked] : kept;
}

/** The variants of the first source that lists a real choice. */
export function* chooseVariants(
  page: Page,
  name: string,
  currency: string | null
): Steps<ChosenVariants | null> {
  const schema = (yield* jsonLd.read(page, name)).variants;
  for (const source of VARIANT_SOURCES) {
    const { variants } = yield* source.read(page, name);
    if (!variants || variants.entries.length < 2) continue;
    const list =
      schema && schema !== variants ? yield* completeVariantList(variants, schema) : variants;
    const rows = limitRows(mergeDuplicates(yield* readRows(page, name, list, currency)));
    if (rows.length < 2) continue;
    const toVariant = ({ variant }: Row): Variant => variant;
    return { source, all: rows.map(toVariant), linked: bestMatches(rows).map(toVariant) };
  }
  return null;
}
