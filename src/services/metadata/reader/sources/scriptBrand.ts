import { pageSource } from '../findings';
import { unescapeString } from '../page/looseJson';
import { findOffsets } from '../page/search';
import { isMentioned } from '../values/brand';
import { isShopName } from '../values/shop';
import { toKey, plainText, paddedWords } from '../values/words';

const MAX_MENTIONS = 150;
// "brand", "manufacturer" and "vendor" without their first letters, which may be capitals.
const KEYS = ['rand', 'anufacturer', 'endor'];
// Follows "brand" in `"brand":"Pine"`, `brandName: 'Pine'`, `data-brand="Pine"`,
// `"brand":{"name":"Pine"}` and `"name":"Brand","value":"Pine"`, also where the quotes are escaped.
const STATED =
  /^(?:[_-]?name)?(?:\\?["']|&quot;)?(?:,\\?"\w*values?\\?")?\s?[:=]\s?(?:\[|\{[^{}]{0,60}?(?:"|&quot;)name(?:\\?"|&quot;):)?(\\?["']|&quot;)([^"<>{}]{2,60}?)\1/i;
const OF_PRODUCT = /(?:item|product)[_-]?b$/i;

/**
 * A brand that a script or an attribute mentions anywhere. It counts if the product's name has it
 * too, or if scripts mention no other and either call it a product's or the page shows it.
 * Translations and settings also have a "brand".
 */
export const scriptBrand = pageSource('brand in a script', function* (page, name) {
  const words = paddedWords(name);
  const brands = new Map<string, string>();
  let isOfProduct = false;
  for (const key of KEYS) {
    for (const at of findOffsets(page.html, key, MAX_MENTIONS)) {
      if (!/[bmv]/i.test(page.html.charAt(at - 1))) continue;
      const after = at + key.length;
      const written = STATED.exec(page.html.slice(after, after + 170))?.[2];
      if (written === undefined) continue;
      const brand = plainText(unescapeString(written));
      if (toKey(brand) && words !== paddedWords(brand) && words.includes(paddedWords(brand))) {
        return { brands: [brand] };
      }
      yield;
      // Code and settings are in lower case.
      if (key !== 'rand' || !/^[A-Z].{2}/.test(brand)) continue;
      brands.set(toKey(brand), brand);
      isOfProduct ||= OF_PRODUCT.test(page.html.slice(Math.max(0, at - 9), at));
    }
  }
  const [only, other] = brands.values();
  if (!only || other) return {};
  // A shop's scripts also call the shop itself a brand.
  return isOfProduct || (!isShopName(page, only) && isMentioned(page, only))
    ? { brands: [only] }
    : {};
});
