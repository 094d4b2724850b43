/** Signs and words that stand for one currency wherever they are written, in lower case. */
const OWN_SIGNS: Record<string, string> = {
  EUR: '€ euro euros',
  USD: 'us$ u$s $us',
  CAD: 'c$ ca$ can$ cdn$ $ca',
  AUD: 'a$ au$',
  NZD: 'nz$',
  HKD: 'hk$',
  SGD: 's$ sg$',
  TWD: 'nt$ ntd',
  MXN: 'mx$ mex$',
  RUB: '₽ rur',
  UAH: '₴ грн гривен',
  KZT: '₸ тг тнг тенге',
  BGN: 'лв',
  RSD: 'дин рсд din',
  PLN: 'zł zl',
  HUF: 'ft',
  RON: 'lei',
  TRY: '₺ tl',
  CHF: 'fr sfr',
  ILS: '₪ nis ש"ח ש״ח',
  CNY: 'rmb cn¥',
  JPY: '円 yen jp¥',
  IDR: 'rp',
  MYR: 'rm',
  VND: '₫ đ vnđ',
  THB: '฿ บาท',
  BDT: '৳ tk',
  KES: 'ksh',
  PEN: 's/',
  AED: 'د.إ dhs',
  SAR: 'ر.س',
  EGP: 'ج.م e£',
  KWD: 'د.ك kd',
  GEL: '₾',
  AZN: '₼',
  AMD: '֏',
  GBP: '£',
  INR: '₹',
  KRW: '원 ₩',
  PHP: '₱',
  NGN: '₦',
  CZK: 'kč',
  BRL: 'r$',
  DOP: 'rd$',
  JMD: 'j$',
  TTD: 'tt$',
  CRC: '₡',
  PYG: '₲',
  GHS: '₵ gh₵',
  MNT: '₮',
  LAK: '₭',
  KHR: '៛',
  AFN: '؋',
};

const OTHER_DOLLARS = 'BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD';

/** Signs that several currencies share. The first is taken where there is no other clue. */
const SHARED_SIGNS: Record<string, string> = {
  $: `USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP UYU BRL CUP CVE DOP MOP NIO ${OTHER_DOLLARS}`,
  '¥': 'JPY CNY',
  元: 'CNY TWD HKD',
  kr: 'SEK NOK DKK ISK',
  rs: 'INR PKR LKR NPR MUR SCR',
  '₨': 'PKR INR LKR NPR MUR SCR',
  руб: 'RUB BYN',
  рублей: 'RUB BYN',
  рубля: 'RUB BYN',
  р: 'RUB BYN',
  r: 'ZAR',
};

/** Words that are money in a price field, but on a page may be a weight or part of a name. */
const TYPED_WORDS: Record<string, string> = {
  'dollar dollars': `USD CAD AUD NZD SGD HKD TWD ${OTHER_DOLLARS}`,
  'pound pounds': 'GBP EGP FKP GIP LBP SDG SHP SSP SYP',
  'peso pesos': 'MXN ARS CLP COP PHP UYU CUP DOP',
  'rupee rupees': 'INR PKR LKR NPR MUR SCR',
  'franc francs': 'CHF XOF XAF XPF BIF CDF DJF GNF KMF RWF',
  'ruble rubles rouble roubles': 'RUB BYN',
  'krona kronor': 'SEK ISK',
  'krone kroner': 'NOK DKK',
  franken: 'CHF',
  yuan: 'CNY',
  won: 'KRW',
  zloty: 'PLN',
  kc: 'CZK',
};

const CURRENCIES_BY_WORD = new Map(
  Object.entries(TYPED_WORDS).flatMap(([words, codes]) =>
    words.split(' ').map((word): [string, string[]] => [word, codes.split(' ')])
  )
);

const FULL_WIDTH: Record<string, string> = { '＄': '$', '￥': '¥', '￡': '£', '￦': '₩' };

const CURRENCIES_BY_SIGN = new Map<string, string[]>([
  ...Object.entries(SHARED_SIGNS).map(([sign, codes]): [string, string[]] => [
    sign,
    codes.split(' '),
  ]),
  ...Object.entries(OWN_SIGNS).flatMap(([code, signs]) =>
    signs.split(' ').map((sign): [string, string[]] => [sign, [code]])
  ),
]);

/** The currencies that a sign such as "€", "kr." or "Rs" may stand for. */
export function currenciesForSign(written: string): string[] {
  const sign = written.toLowerCase().replace(/\s|\.$/g, '');
  return CURRENCIES_BY_SIGN.get(FULL_WIDTH[sign] ?? sign) ?? [];
}

/** Also accepts words such as "pounds", which mean money when a user writes them beside an amount. */
export function currenciesForTypedSign(written: string): string[] {
  return CURRENCIES_BY_WORD.get(written.trim().toLowerCase()) ?? currenciesForSign(written);
}
