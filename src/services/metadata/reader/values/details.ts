import type { Page } from '../page/page';
import { isShopName } from './shop';
import { toKey, plainText, wordOverlap, paddedWords } from './words';

const MAX_LENGTH = 50;
const NOT_WORDS = /https?:|^#|^[\w-]*_[\w-]*$|[<>{}]/;
// "Red, Blue" and "S/M/L" are lists of options. "Black/White" and "10,5" are single values.
const SEVERAL = /\D,|,\D|[|;]|\/.*\//;
const UNSET =
  /^(?:|na|none|no(?:colou?r|size)|default(?:title)?|title|(?:please)?(?:select|choose).*|as(?:shown|picture)d?)$/;
// A shade may have a number before or after its name. Digits anywhere else make it a code.
const COLOR_NAME = /^(?:\d+ )?\D*\p{L}\D*(?: \d+)?$/u;
const VIEW_ALL = /^(?:(?:view|shop|see) )?all (?=\S)|^browse /i;
const PATH_JOINT = /\s*[>»›|]\s*|\s+\/\s+|\/(?=\S)/;
const NO_CATEGORY =
  /^(?:\d*|[a-z]|home(?:page)?|start(?:seite)?|accueil|inicio|главная|(?:shop)?all(?:products|items)?|products?|produkte|produits|productos|shop|store|catalog(?:ue)?|каталог|collections?|categor(?:y|ies)|brands?|sale|new(?:in|arrivals)?|bestsellers?|default(?:category)?|uncategori[sz]ed|frontpage|other|search(?:results)?|back(?:to.*)?)$/;

function shortText(written: string): string | null {
  const text = plainText(written);
  return text.length <= MAX_LENGTH && !NOT_WORDS.test(text) && !UNSET.test(toKey(text))
    ? text
    : null;
}

/** One size, or null for a list, a code or a prompt. */
export function parseSize(written: string): string | null {
  const size = shortText(written);
  return size && !SEVERAL.test(size) ? size : null;
}

/** One colour by its name, or null. */
export function parseColor(written: string): string | null {
  const color = parseSize(written);
  return color && COLOR_NAME.test(color) && !/^[\da-f]{6}$/i.test(color) ? color : null;
}

/** The last step of a path such as "Home > Seating > Stools", unless it names no kind of product. */
export function parseCategory(
  page: Page,
  written: string,
  name: string,
  brand: string
): string | null {
  const path = plainText(written);
  const isProduct = wordOverlap(name, path) > (wordOverlap(path, name) > 0.8 ? 0.4 : 0.7);
  if (isProduct || /^https?:/.test(path)) return null;
  const last = path.split(PATH_JOINT).filter(Boolean).at(-1) ?? '';
  const category = shortText(last.replace(VIEW_ALL, ''));
  if (!category || NO_CATEGORY.test(toKey(category)) || isShopName(page, category)) return null;
  return brand !== '' && paddedWords(category).includes(paddedWords(brand)) ? null : category;
}
