import type { Steps } from '@/domain/utils/steps';
import type { Page } from '../page/page';
import { jsonLd } from '../sources/jsonLd';
import { largeShopGallery } from '../sources/largeShops';
import { openGraph } from '../sources/metaTags';
import { microdata } from '../sources/microdata';
import { scriptData } from '../sources/scriptData';
import { findGalleryImages } from '../sources/visible/gallery';
import { splitUrlList, parseImageUrl, looksSiteWide } from '../values/image';
import { toFullSizeUrl, isThumbnail, toImageKey, widthInUrl } from '../values/imageSizes';
import { isShopName } from '../values/shop';

const MAX_OTHER_IMAGES = 8;
const MAX_PER_SOURCE = 30;
// A video's poster, or a banner that the shop shows among every product's pictures.
const OTHER_MEDIA = /ytimg|vimeocdn|preview_images|[/_]videos?[/\d]|\/(?:banners?|badges?)\//i;

/** The product's pictures other than `main`: first from its data, then from its gallery. */
export function* findOtherImages(page: Page, name: string, main: string | null): Steps<string[]> {
  const pictures: { keys: string[]; address: string }[] = [];
  const pictureWith = (keys: string[]): (typeof pictures)[number] | undefined =>
    pictures.find((picture) => picture.keys.some((key) => keys.includes(key)));

  /** Adds one picture, given the URLs of its sizes, and keeps the widest. */
  function add(written: string[]): void {
    const addresses = written
      .flatMap((each) => parseImageUrl(page, each, name) ?? [])
      .filter(
        (address) => !looksSiteWide(page, address, name, false) && !OTHER_MEDIA.test(address)
      );
    const keys = addresses.map(toImageKey);
    const known = pictureWith(keys);
    const [address] = [...(known ? [known.address] : []), ...addresses].sort(
      (a, b) => widthInUrl(b) - widthInUrl(a)
    );
    if (address === undefined) return;
    if (known) Object.assign(known, { keys: [...new Set([...known.keys, ...keys])], address });
    else pictures.push({ keys, address });
  }

  function isKnown(written: string): boolean {
    const address = parseImageUrl(page, written, name);
    return address !== null && pictureWith([toImageKey(address)]) !== undefined;
  }

  if (main) pictures.push({ keys: [toImageKey(main)], address: main });
  const shops = yield* largeShopGallery(page);
  for (const sizes of shops) add(sizes);
  for (const source of shops.length > 0 ? [] : [jsonLd, microdata, openGraph]) {
    const { images = [] } = yield* source.read(page, name);
    for (const written of images.flatMap(splitUrlList).slice(0, MAX_PER_SOURCE)) {
      add([written]);
      yield;
    }
  }
  for (const sizes of shops.length > 0 ? [] : yield* findGalleryImages(page, name, isKnown)) {
    add(sizes);
    yield;
  }
  // A page that is rendered in the browser has its gallery only in script data.
  if (pictures.length <= 1) {
    const { images = [] } = yield* scriptData.read(page, name);
    for (const written of images.slice(0, MAX_PER_SOURCE)) add([written]);
  }
  return pictures
    .slice(main ? 1 : 0)
    .filter(({ keys }) => !keys.some((key) => isShopName(page, key)))
    .map(({ address }) => toFullSizeUrl(address))
    .filter((address) => !isThumbnail(address))
    .slice(0, MAX_OTHER_IMAGES);
}
