import type { Steps } from '@/domain/utils/steps';
import {
  ancestry,
  attribute,
  contains,
  firstAttribute,
  hasHint,
  runCount,
} from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { anyWord, shareIn } from '../../values/words';
import { anchorsOf } from './heading';
import { addressesOf, DECORATION_HINT, GALLERY_HINT } from './picture';
import { branchOf, isElsewhere, leadsAway } from './surroundings';

const MOST_IMAGES = 400;
const MOST_IN_A_GALLERY = 60;
const RUNS_BEFORE = 150;
const RUNS_AFTER = 100;
const MOST_RUNS_OF_A_GALLERY = 30;
const MOST_RUNS_IF_UNNAMED = 2;
const RUNS_BESIDE_NAME = 15;
const MOST_SIZES = 2;
const SMALLEST_THUMBNAIL = 40;
const PICTURE_FILE = /\.(?:jpe?g|png|webp|avif)(?:$|\?)/i;
const PRODUCT_GALLERY = / (?:product|pdp) (?:\w+ )?(?:gallery|media|images|photos) /;
const SLIDER_HINT = /thumb|slider|carousel|swiper|slick|flickity|splide/;
const NO_PICTURE_OF_IT = anyWord(
  'reviews?|ugc|instagram|social|share|video|play|arrow|trust|awards?'
);

/** A thumbnail mostly links to its full picture. */
function allAddressesOf(page: Page, image: Element): string[] {
  const linked = ancestry(image, 3).map((element) => firstAttribute(page, element, ['href']));
  return [...linked.filter((address) => PICTURE_FILE.test(address)), ...addressesOf(page, image)];
}

function mayShowProduct(page: Page, image: Element, anchors: Element[]): boolean {
  const branch = branchOf(image, anchors);
  const width = Number(attribute(page, image, 'width')) || Infinity;
  // A gallery's strip of thumbnails is often called its navigation, but has no words.
  const outside = branch.filter(
    (each) => runCount(page, each) > 0 || !hasHint(page, [each], / nav/)
  );
  return (
    width >= SMALLEST_THUMBNAIL &&
    !hasHint(page, branch.slice(0, 3), DECORATION_HINT) &&
    !hasHint(page, branch.slice(0, 4), NO_PICTURE_OF_IT) &&
    !leadsAway(page, branch) &&
    !isElsewhere(page, outside)
  );
}

/** The largest block around the picture that has next to no words, or few and is called a gallery. */
function galleryAround(page: Page, image: Element, anchors: Element[]): Element | undefined {
  return branchOf(image, anchors)
    .filter((block) => {
      const isNamed = [GALLERY_HINT, SLIDER_HINT].some((hint) => hasHint(page, [block], hint));
      return runCount(page, block) <= (isNamed ? MOST_RUNS_OF_A_GALLERY : MOST_RUNS_IF_UNNAMED);
    })
    .at(-1);
}

/**
 * The pictures that stand with one that is the product's, by its address, its description or its place.
 * Each comes as the addresses of its sizes.
 */
export function* galleryOf(
  page: Page,
  name: string,
  isKnown: (address: string) => boolean
): Steps<string[][]> {
  const anchors = yield* anchorsOf(page, name);
  const at = anchors[0]?.firstRun ?? 0;
  const near = page.byTag.img.filter(
    ({ firstRun }) => at - RUNS_BEFORE <= firstRun && firstRun <= at + RUNS_AFTER
  );
  const pictures: { image: Element; addresses: string[]; isOwn: boolean }[] = [];
  for (const image of near.slice(0, MOST_IMAGES)) {
    yield;
    if (!mayShowProduct(page, image, anchors)) continue;
    const addresses = allAddressesOf(page, image);
    const alt = firstAttribute(page, image, ['alt']).slice(0, 300);
    const isOwn =
      (name !== '' && shareIn(name, alt) > 0.8) ||
      addresses.some(isKnown) ||
      (Math.abs(image.firstRun - at) <= RUNS_BESIDE_NAME &&
        hasHint(page, branchOf(image, anchors), PRODUCT_GALLERY));
    pictures.push({ image, addresses, isOwn });
    if (pictures.length === MOST_IN_A_GALLERY) break;
  }
  // Pictures that load late all show one stand-in until then.
  const isStandIn = (address: string): boolean => {
    const sharers = pictures.filter(({ addresses }) => addresses.includes(address));
    return new Set(sharers.map(({ addresses }) => addresses[0])).size > MOST_SIZES;
  };
  const galleries = pictures.flatMap(
    ({ image, isOwn }) => (isOwn && galleryAround(page, image, anchors)) || []
  );
  return pictures
    .filter(({ image, isOwn }) => isOwn || galleries.some((gallery) => contains(gallery, image)))
    .map(({ addresses }) => addresses.filter((address) => !isStandIn(address)));
}
