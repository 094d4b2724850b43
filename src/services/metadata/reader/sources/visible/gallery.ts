import type { Steps } from '@/domain/utils/steps';
import {
  getAncestors,
  attribute,
  contains,
  firstAttribute,
  hasHint,
  runCount,
} from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { anyWord, wordOverlap } from '../../values/words';
import { findNameElements } from './heading';
import { getImageUrls, DECORATION_HINT, GALLERY_HINT } from './picture';
import { getBranch, isOutsideProduct, linksToOtherPage } from './surroundings';

const MAX_IMAGES = 400;
const MAX_GALLERY_IMAGES = 60;
const RUNS_BEFORE = 150;
const RUNS_AFTER = 100;
const MAX_GALLERY_RUNS = 30;
const MAX_RUNS_IF_UNNAMED = 2;
const RUNS_BESIDE_NAME = 15;
const MAX_SIZES = 2;
const SMALLEST_THUMBNAIL = 40;
const PICTURE_FILE = /\.(?:jpe?g|png|webp|avif)(?:$|\?)/i;
const PRODUCT_GALLERY = / (?:product|pdp) (?:\w+ )?(?:gallery|media|images|photos) /;
const SLIDER_HINT = /thumb|slider|carousel|swiper|slick|flickity|splide/;
const NOT_A_PRODUCT_IMAGE = anyWord(
  'reviews?|ugc|instagram|social|share|video|play|arrow|trust|awards?'
);

/** A thumbnail mostly links to its full picture. */
function getImageAndLinkUrls(page: Page, image: Element): string[] {
  const linked = getAncestors(image, 3).map((element) => firstAttribute(page, element, ['href']));
  return [...linked.filter((address) => PICTURE_FILE.test(address)), ...getImageUrls(page, image)];
}

function mayShowProduct(page: Page, image: Element, nameElements: Element[]): boolean {
  const branch = getBranch(image, nameElements);
  const width = Number(attribute(page, image, 'width')) || Infinity;
  // A gallery's strip of thumbnails is often called its navigation, but has no words.
  const outside = branch.filter(
    (each) => runCount(page, each) > 0 || !hasHint(page, [each], / nav/)
  );
  return (
    width >= SMALLEST_THUMBNAIL &&
    !hasHint(page, branch.slice(0, 3), DECORATION_HINT) &&
    !hasHint(page, branch.slice(0, 4), NOT_A_PRODUCT_IMAGE) &&
    !linksToOtherPage(page, branch) &&
    !isOutsideProduct(page, outside)
  );
}

/**
 * The largest block around the picture with almost no text. A block named as a gallery may have
 * more.
 */
function galleryAround(page: Page, image: Element, nameElements: Element[]): Element | undefined {
  return getBranch(image, nameElements)
    .filter((block) => {
      const isNamed = [GALLERY_HINT, SLIDER_HINT].some((hint) => hasHint(page, [block], hint));
      return runCount(page, block) <= (isNamed ? MAX_GALLERY_RUNS : MAX_RUNS_IF_UNNAMED);
    })
    .at(-1);
}

/**
 * Finds pictures that are surely the product's, by URL, alt text or position, and adds the others
 * in their gallery. Each picture is a list of URLs, one per size.
 */
export function* findGalleryImages(
  page: Page,
  name: string,
  isKnown: (address: string) => boolean
): Steps<string[][]> {
  const nameElements = yield* findNameElements(page, name);
  const at = nameElements[0]?.firstRun ?? 0;
  const near = page.byTag.img.filter(
    ({ firstRun }) => at - RUNS_BEFORE <= firstRun && firstRun <= at + RUNS_AFTER
  );
  const pictures: { image: Element; addresses: string[]; isOwn: boolean }[] = [];
  for (const image of near.slice(0, MAX_IMAGES)) {
    yield;
    if (!mayShowProduct(page, image, nameElements)) continue;
    const addresses = getImageAndLinkUrls(page, image);
    const alt = firstAttribute(page, image, ['alt']).slice(0, 300);
    const isOwn =
      (name !== '' && wordOverlap(name, alt) > 0.8) ||
      addresses.some(isKnown) ||
      (Math.abs(image.firstRun - at) <= RUNS_BESIDE_NAME &&
        hasHint(page, getBranch(image, nameElements), PRODUCT_GALLERY));
    pictures.push({ image, addresses, isOwn });
    if (pictures.length === MAX_GALLERY_IMAGES) break;
  }
  // Lazy-loaded pictures all share one placeholder URL.
  const isPlaceholder = (address: string): boolean => {
    const itemsWithUrl = pictures.filter(({ addresses }) => addresses.includes(address));
    return new Set(itemsWithUrl.map(({ addresses }) => addresses[0])).size > MAX_SIZES;
  };
  const galleries = pictures.flatMap(
    ({ image, isOwn }) => (isOwn && galleryAround(page, image, nameElements)) || []
  );
  return pictures
    .filter(({ image, isOwn }) => isOwn || galleries.some((gallery) => contains(gallery, image)))
    .map(({ addresses }) => addresses.filter((address) => !isPlaceholder(address)));
}
