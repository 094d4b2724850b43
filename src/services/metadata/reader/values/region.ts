import { shopHost } from '@/domain/links/links';
import type { Page } from '../page/page';

// Only the places whose currency shares its sign with another.
const CURRENCY_OF_COUNTRY = new Map(
  Object.entries({
    us: 'USD',
    ca: 'CAD',
    au: 'AUD',
    nz: 'NZD',
    mx: 'MXN',
    sg: 'SGD',
    hk: 'HKD',
    tw: 'TWD',
    ar: 'ARS',
    cl: 'CLP',
    co: 'COP',
    uy: 'UYU',
    do: 'DOP',
    jp: 'JPY',
    cn: 'CNY',
    se: 'SEK',
    no: 'NOK',
    dk: 'DKK',
    is: 'ISK',
    in: 'INR',
    pk: 'PKR',
    lk: 'LKR',
    np: 'NPR',
    ru: 'RUB',
    by: 'BYN',
  })
);
const COUNTRY_OF_LANGUAGE = new Map(
  Object.entries({ ja: 'jp', zh: 'cn', sv: 'se', nb: 'no', nn: 'no', no: 'no', da: 'dk', is: 'is' })
);
const GROUPS_WITH_DOT = /^(?:de|es|it|nl|pt|tr|da|id|ro|el|vi|hr|sl|sr|is)\b/;
const HAN = /[\u4e00-\u9fff]/;
const COUNTRY_IN_PATH = /^[^/]*\/\/[^/]*\/(?:[a-z]{2}[-_/])?([a-z]{2})(?:[-_][a-z]{2})?\//;

/** The currencies of the countries that the address and the language point to, surest first. */
export function regionalCurrencies({ url, locale, title, html }: Page): string[] {
  const labels = shopHost(url).split('.');
  // ".co" is sold worldwide as a short ".com".
  const domain = labels.at(-1) === 'co' && labels.at(-2) !== 'com' ? '' : labels.at(-1);
  const [language = '', ...subtags] = locale.split('-');
  return [
    domain,
    COUNTRY_IN_PATH.exec(url.toLowerCase())?.[1],
    /^[^/]*\/\/[^/]*\/([a-z]{2})\//.exec(url)?.[1],
    labels[0],
    subtags.at(-1),
    // A Chinese page that writes "shopping" in traditional characters is not the mainland's.
    (language === 'zh' || HAN.test(title)) && html.includes('購物') ? 'tw' : '',
    COUNTRY_OF_LANGUAGE.get(language),
  ].flatMap((country) => CURRENCY_OF_COUNTRY.get(country ?? '') ?? []);
}

export function groupsWithDot({ locale }: Page): boolean {
  return GROUPS_WITH_DOT.test(locale);
}
