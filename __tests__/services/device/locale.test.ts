import { device } from '../../support/device';

function startApp(locale: typeof device.locale): typeof import('@/services/device/locale') {
  device.reset();
  Object.assign(device.locale, locale);
  jest.resetModules();
  return require('@/services/device/locale');
}

const COMMA = { decimalSeparator: ',', digitGroupingSeparator: '.' };

test.each([
  ['nothing unusual', {}, 'en-US'],
  [
    'German',
    { languageTag: 'de-DE', languageRegionCode: 'DE', regionCode: 'DE', ...COMMA },
    'de-DE',
  ],
  ['US English in Britain', { regionCode: 'GB' }, 'en-GB'],
  ['US English in Germany', { regionCode: 'DE', ...COMMA }, 'en-DE'],
  ['a tag that Intl refuses', { languageTag: 'en-US@posix' }, 'en-US'],
])('the locale for %s', (_name, locale, expected) => {
  expect(startApp(locale).deviceLocale()).toBe(expected);
});

test.each([
  ['BR', '.', '1.234.567,5'],
  ['RU', '\u00a0', '1 234 567,5'],
])('English in %s writes numbers as the region does', (regionCode, grouping, expected) => {
  const { deviceLocale } = startApp({ regionCode, ...COMMA, digitGroupingSeparator: grouping });
  expect((1234567.5).toLocaleString(deviceLocale()).replace(/\s/g, ' ')).toBe(expected);
});

test.each([
  ['JPY', 'JP', 'JPY'],
  [null, 'PL', 'PLN'],
  ['HRK', 'HR', 'EUR'],
  ['XXX', '419', 'USD'],
  [null, null, 'USD'],
])('currency %s in region %s gives %s', (currencyCode, regionCode, expected) => {
  expect(startApp({ currencyCode, regionCode }).regionCurrency()).toBe(expected);
});
