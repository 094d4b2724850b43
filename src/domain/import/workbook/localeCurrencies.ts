import countryToCurrency from 'country-to-currency';

/** Windows locale ids, for the regions whose currency shares its sign with another. */
const LOCALE_IDS: Record<string, number[]> = {
  AR: [0x2c0a],
  AU: [0xc09],
  BY: [0x423],
  BZ: [0x2809],
  CA: [0x1009, 0xc0c],
  CL: [0x340a],
  CN: [0x804],
  CO: [0x240a],
  DK: [0x406, 0x438, 0x46f],
  DO: [0x1c0a],
  HK: [0xc04, 0x3c09],
  IN: [0x439, 0x4009],
  IS: [0x40f],
  JM: [0x2009],
  JP: [0x411],
  LK: [0x45b, 0x849],
  MX: [0x80a],
  NO: [0x414, 0x814],
  NP: [0x461],
  NZ: [0x1409, 0x481],
  PK: [0x420, 0x846],
  RU: [0x419],
  SE: [0x41d],
  SG: [0x1004, 0x4809],
  TT: [0x2c09],
  TW: [0x404],
  US: [0x409, 0x540a],
  UY: [0x380a],
};

const REGION_BY_ID = new Map(
  Object.entries(LOCALE_IDS).flatMap(([region, ids]) => ids.map((id) => [id, region] as const))
);

/** The currency of a number format's locale, which is a hexadecimal id ("C09") or a tag ("en-AU"). */
export function getLocaleCurrency(locale: string): string | undefined {
  const region = /^[\da-f]+$/i.test(locale)
    ? REGION_BY_ID.get(parseInt(locale.slice(-4), 16))
    : /-([A-Z]{2})\b/.exec(locale)?.[1];
  return countryToCurrency[region as keyof typeof countryToCurrency];
}
