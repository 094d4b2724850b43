// How shops and their picture servers write a size into an address.

const EXTENSION = /(?:\.(?:jpe?g|png|webp|avif|gif))+(?:[_!@;].*)?$/;
const SIZE_IN_FILE = new RegExp(
  [
    // Amazon's "._AC_SL1500_", eBay's "s-l500", Etsy's "il_794xN." and BigCommerce's ".386.513".
    '\\._[^.]*_$|^s-l\\d+$|^il_\\w+\\.|\\.\\d{2,4}\\.\\d{2,4}$',
    '[-_.@]?(?:\\d{2,4}x\\d{2,4}|[-_]\\d{2,4}x|[-_]x\\d{2,4})(?:q\\d+)?(?:_crop_\\w+)?(?![a-z\\d])|@\\dx',
    '[-_.](?:pico|icon|thumb(?:nail)?|tn|small|compact|medium|large|grande|master|original|zoom|scaled|big|x{0,2}[sl]|m|sm|md|lg)$',
    '^(?:thumb(?:nail)?|small|medium|large|big)[-_]|^[a-z]_(?=\\d{5})',
  ].join('|'),
  'g'
);
// A folder that names a size, a cache or a transformation, and so no picture.
const SIZE_FOLDER =
  /^(?:.*\d+x\d*.*|.*[,=:].*|[a-z]|[a-z]{1,2}_\w+|\d{2,4}w?|[\da-f]{32}|.*(?:thumb|small|medium|large|zoom|original|default|cache|resize).*)$/;
const SIZE_PARAMETER = /^(?:w|wid|width|sw|imwidth|odnwidth|size)$/i;
const WIDTH_IN_ADDRESS =
  /[?&,/](?:w|wid|width|sw|imwidth|odnwidth)[=_](\d+)|(?:[-_/.]|images)(\d{2,4})x(?:\d+|n|\b|_)|\/(\d{2,4})w\/|s-l(\d+)\.|\._\w*?(?:s[lxys]|u[slxy]|sr)(\d+)/i;
const NAMED_SMALL = /[-_/.](?:pico|icon|thumb(?:nail)?s?|tn|small|compact)\b/i;
const MIN_UNIQUE_NAME_LENGTH = 7;
const UNKNOWN_WIDTH = 800;
const SMALL_WIDTH = 150;
const WIDE_ENOUGH = 400;
const RESIZING_PLATFORM =
  /\/cdn\/shop\/|\/\/cdn\.shopify\.com\/|\/stencil\/|\/wp-content\/uploads\//;

/** A key that is equal for two URLs of one picture, whatever their size, format or server. */
export function toImageKey(address: string): string {
  const { pathname, searchParams } = new URL(address);
  const parameters = [...searchParams].filter(([key]) => !SIZE_PARAMETER.test(key));
  // A resizing service has the picture's own address in a parameter.
  const inner = parameters
    .map(([, value]) => value.split('?')[0] ?? '')
    .find((value) => EXTENSION.test(value.toLowerCase()));
  const steps = (inner ?? pathname).toLowerCase().replace(/%2f/g, '/').split('/').filter(Boolean);
  const named = steps.findIndex((step) => EXTENSION.test(step));
  const at = named < 0 ? steps.length - 1 : named;
  const file = (steps[at] ?? '').replace(EXTENSION, '').replace(SIZE_IN_FILE, '');
  if (/\.(?:php|as[hp]x|jsp)$|^(?:image|img)$/.test(file) && named < 0)
    return pathname + parameters.join();
  if (file.length >= MIN_UNIQUE_NAME_LENGTH) return file;
  const folder = steps
    .slice(0, at)
    .filter((step) => !SIZE_FOLDER.test(step))
    .at(-1);
  return `${folder}/${file}`;
}

/** The picture's width as far as its address tells, to choose between two sizes of it. */
export function widthInUrl(address: string): number {
  const written = WIDTH_IN_ADDRESS.exec(address)?.slice(1).find(Boolean);
  return written ? Number(written) : NAMED_SMALL.test(address) ? SMALL_WIDTH : UNKNOWN_WIDTH;
}

/** The full picture for a thumbnail, on Shopify, BigCommerce and WordPress, whose addresses allow that. */
export function toFullSizeUrl(address: string): string {
  if (widthInUrl(address) >= WIDE_ENOUGH || !RESIZING_PLATFORM.test(address)) return address;
  return address
    .replace(/\/stencil\/\d+[wx]\d*\//, '/stencil/1280x1280/')
    .replace(/[-_](?:\d+x\d*|pico|icon|thumb|small|compact)(?:_crop_[a-z]+)?(?=\.\w+(?:$|\?))/, '')
    .replace(/([?&](?:width|height)=)\d+/g, `$1${UNKNOWN_WIDTH}`);
}

export const isThumbnail = (address: string): boolean => widthInUrl(address) < SMALL_WIDTH;
