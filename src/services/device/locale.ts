import countryToCurrency from 'country-to-currency';
import { getLocales, type Locale } from 'expo-localization';
import { isCurrencyCode } from '@/domain/money/currencies';

const CURRENCY_OF_REGION: Record<string, string> = countryToCurrency;
const DEFAULT_LOCALE = 'en-US';
/** English with each common way to write numbers: 1,234.5 and 1.234,5 and 1 234,5 and 1’234.5. */
const STAND_INS = [DEFAULT_LOCALE, 'en-DE', 'en-SE', 'en-CH'];

/** Null for a tag that Intl refuses. */
function sampleNumber(tag: string): string | null {
  try {
    return new Intl.NumberFormat(tag).format(1234567.5);
  } catch {
    return null;
  }
}

const evenSpaces = (text: string): string => text.replace(/\s/g, ' ');

/** iOS sets language and region apart, and its language tag need not name the region. */
function ownTags({ languageTag, languageRegionCode, regionCode, ...locale }: Locale): string[] {
  if (!regionCode || regionCode === languageRegionCode) return [languageTag];
  const regional = [locale.languageCode, locale.languageScriptCode, regionCode].filter(Boolean);
  return [regional.join('-'), languageTag];
}

function chooseLocale(device: Locale): string {
  const tags = [...ownTags(device), ...STAND_INS];
  const firstWriting = (...separators: (string | null)[]): string | undefined =>
    tags.find((tag) => {
      const sample = sampleNumber(tag);
      // Without its digits the sample reads: grouping, grouping, decimal separator.
      const marks = sample === null ? null : evenSpaces(sample.replace(/\p{Nd}/gu, ''));
      return marks?.endsWith(evenSpaces(separators.join('')));
    });
  return (
    firstWriting(device.digitGroupingSeparator, device.decimalSeparator) ??
    firstWriting(device.decimalSeparator) ??
    firstWriting() ??
    DEFAULT_LOCALE
  );
}

let chosen: string | undefined;

/** A tag that Intl accepts and that writes numbers as the device does. */
export function deviceLocale(): string {
  chosen ??= chooseLocale(getLocales()[0]);
  return chosen;
}

/** A browser names no currency, and an old phone may name one that has been withdrawn. */
export function regionCurrency(): string {
  const { currencyCode, regionCode } = getLocales()[0];
  const candidates = [currencyCode, CURRENCY_OF_REGION[regionCode ?? '']];
  return candidates.find((code) => code && isCurrencyCode(code)) ?? 'USD';
}
