import { pageSource } from '../../findings';
import { getAncestors, attribute, firstAttribute, getHints } from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { elementsMentioning, longestUnescapedPart } from '../../page/search';
import { PRODUCT_FOLDER } from '../../values/image';
import { anyWord, wordOverlap } from '../../values/words';
import { findNameElements } from './heading';
import { getBranch, isOutsideProduct, linksToOtherPage } from './surroundings';

const MAX_IMAGES = 2000;
const MAX_WEIGHED = 40;
const MAX_DESCRIBED = 5;
const MIN_WEIGHT = 2;
const LAZY_SOURCES = [
  'data-zoom-image',
  'data-large_image',
  'data-src',
  'data-lazy-src',
  'data-original',
  'data-lazy',
  'data-image',
  'data-zoom',
];
const SOURCE_SETS = ['data-srcset', 'srcset'];
export const GALLERY_HINT =
  /gallery|zoom|fotorama|(?:product|prod|pdp|main|primary|hero|featured|big|large) ?(?:detail )?(?:image|img|photo|media|pic)/;
export const DECORATION_HINT = anyWord(
  'logo|icons?|badges?|flags?|banner|avatar|rating|stars?|swatch(?:es)?|payment|brand|sticker'
);
const THUMBNAIL_HINT = /thumb/;

/** The widest picture of a `srcset`. Its addresses may hold commas, so the sizes part them. */
function widestInSrcset(srcset: string): string {
  const parts = srcset.split(/\s([\d.]{1,6})[wx]\s?(?:,|$)/, 60);
  let best = 0;
  for (let at = 2; at < parts.length - 1; at += 2) {
    if (Number(parts[at + 1]) > Number(parts[best + 1])) best = at;
  }
  return parts[best]?.trim() ?? '';
}

export function getImageUrls(page: Page, image: Element): string[] {
  const before = page.elements[image.index - 1];
  return [
    firstAttribute(page, image, LAZY_SOURCES).replace(/\{width\}|%7Bwidth%7D/, '1024'),
    firstAttribute(page, image, ['src']),
    firstAttribute(page, image, SOURCE_SETS),
    before?.tag === 'source' ? firstAttribute(page, before, SOURCE_SETS) : '',
  ]
    .map(widestInSrcset)
    .filter((address) => address !== '' && !address.startsWith('data:'));
}

function weigh(
  page: Page,
  image: Element,
  nameElements: Element[],
  name: string,
  distance: number
): number {
  const branch = getBranch(image, nameElements);
  const close = branch
    .slice(0, 2)
    .map((element) => getHints(page, element))
    .join('');
  const width = Number(attribute(page, image, 'width')?.replace('px', '')) || 0;
  const label =
    getAncestors(image, 3)
      .map((element) => firstAttribute(page, element, ['alt', 'title']))
      .find(Boolean)
      ?.slice(0, 300) ?? '';
  const id = /\d{5,}/.exec(page.url)?.[0];
  const [address = ''] = getImageUrls(page, image);
  return (
    3 * Number(label !== '' && wordOverlap(name, label) > 0.6) +
    3 *
      Number(getAncestors(image, 6).some((element) => GALLERY_HINT.test(getHints(page, element)))) +
    2 * Number(PRODUCT_FOLDER.test(address) || (!!id && address.includes(id))) +
    (width === 0 ? 0 : width >= 300 ? 1.5 : width < 120 ? -4 : 0) +
    (2.5 - Math.log2(1 + distance / 10)) -
    2 * Number(THUMBNAIL_HINT.test(close)) -
    3 * Number(/\.gif\b/i.test(address)) -
    5 * Number(DECORATION_HINT.test(close)) -
    3 * Number(isOutsideProduct(page, branch)) -
    4 * Number(linksToOtherPage(page, branch))
  );
}

/** The main picture: near the name, described by it, large, or in a gallery. */
export const shownPicture = pageSource('picture on show', function* (page, name) {
  const nameElements = yield* findNameElements(page, name);
  const from = nameElements[0]?.firstRun ?? 0;
  const distanceFromName = (image: Element): number => Math.abs(image.firstRun - from);
  const nearest = page.byTag.img
    .slice(0, MAX_IMAGES)
    .sort((a, b) => distanceFromName(a) - distanceFromName(b))
    .slice(0, MAX_WEIGHED);
  // Reviews with pictures of their own may stand between the gallery and the name.
  const described = elementsMentioning(page, longestUnescapedPart(name))
    .filter(({ tag }) => tag === 'img')
    .slice(0, MAX_DESCRIBED);
  const weighed = [];
  for (const image of new Set([...nearest, ...described])) {
    yield;
    weighed.push({
      image,
      weight: Math.round(weigh(page, image, nameElements, name, distanceFromName(image))),
    });
  }
  const best = weighed
    .filter(({ weight }) => weight >= MIN_WEIGHT)
    .sort((a, b) => b.weight - a.weight || a.image.index - b.image.index);
  return { images: best.slice(0, 4).flatMap(({ image }) => getImageUrls(page, image)) };
});
