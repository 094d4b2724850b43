import { sharedValue } from '@/domain/page/variants';
import type { Variant } from '@/domain/types';
import type { Steps } from '@/domain/utils/steps';
import type { Page } from '../page/page';
import { toImageKey } from '../values/imageSizes';
import { stockAmong } from '../values/stock';
import type { Chosen } from './firstValid';
import type { ChosenPrice } from './price';
import type { Product } from './product';
import {
  areVariantPricesCurrent,
  findUnsettledPrices,
  replaceSupersededPrices,
} from './variantPrices';
import { chooseVariants, type ChosenVariants } from './variants';

/** The fields on which a product and its variants must agree. */
type VariantFields = Pick<Product, 'price' | 'image' | 'color' | 'size' | 'inStock'>;

function reconcilePrice(
  own: ChosenPrice | null,
  { source, all, linked }: ChosenVariants
): ChosenPrice | null {
  const price = linked.length < all.length ? sharedValue(linked, 'price') : null;
  if (price === null || price === own?.value.price) return own;
  const currency = sharedValue(linked, 'currency');
  return { source, value: { price, currency }, note: "the link's variant" };
}

/** The linked variant's picture, unless the page's own is the same one, or all variants share it. */
function reconcileImage(
  own: Chosen<string> | null,
  { source, all, linked }: ChosenVariants
): Chosen<string> | null {
  const value = sharedValue(linked, 'imageUrl');
  if (value === null || sharedValue(all, 'imageUrl') !== null) return own;
  if (own && toImageKey(own.value) === toImageKey(value)) return own;
  return { source, value, note: "the link's variant" };
}

function reconcileOption(
  own: Chosen<string> | null,
  field: 'size' | 'color',
  { source, all, linked }: ChosenVariants
): Chosen<string> | null {
  if (all.every((variant) => variant[field] === null)) return own;
  const value = sharedValue(linked, field);
  return value === null ? null : { source, value };
}

/** Themes often call the product sold out when only its first variant is. */
function reconcileStock(
  own: Chosen<boolean> | null,
  { source, all, linked }: ChosenVariants
): Chosen<boolean> | null {
  const stock = stockAmong(linked.map(({ inStock }) => inStock ?? undefined));
  const differs =
    all.some(({ inStock }) => inStock) && all.some(({ inStock }) => inStock === false);
  return stock && differs ? { source, value: stock.inStock } : own;
}

/** Adds the variants, and makes the product's fields those of the variant that the link names. */
export function* withVariants(
  page: Page,
  name: string,
  product: VariantFields
): Steps<VariantFields & Pick<Product, 'variants' | 'linkedVariant'>> {
  const { price } = product;
  const chosen = yield* chooseVariants(page, name, price?.value.currency ?? null);
  if (!chosen) return { ...product, variants: [], linkedVariant: null };

  const { all, linked } = chosen;
  const isSuperseded = price !== null && !(yield* areVariantPricesCurrent(page, name, all, price));
  const priced = isSuperseded ? yield* replaceSupersededPrices(page, name, chosen, price) : all;
  const inStock = reconcileStock(product.inStock, chosen);
  // Stock that is the same for all, and that the page contradicts, is a template's constant.
  const listedStock = sharedValue(all, 'inStock');
  const isStockStale = listedStock
    ? inStock?.value === false
    : listedStock !== null && inStock?.value !== false;
  const variants = priced.map((variant): Variant =>
    isStockStale ? { ...variant, inStock: null } : variant
  );
  const [only, another] = linked;
  return {
    price: isSuperseded
      ? { ...price, listed: findUnsettledPrices(all, priced) }
      : reconcilePrice(price, chosen),
    image: reconcileImage(product.image, chosen),
    color: reconcileOption(product.color, 'color', chosen),
    size: reconcileOption(product.size, 'size', chosen),
    inStock,
    variants,
    linkedVariant: only && !another && variants.length > 0 ? all.indexOf(only) : null,
  };
}
