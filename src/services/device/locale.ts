import countryToCurrency from 'country-to-currency';
import { getLocales, type Locale } from 'expo-localization';
import { isCurrencyCode } from '@/domain/money/currencies';

const CURRENCY_BY_REGION: Record<string, string> = countryToCurrency;
const DEFAULT_LOCALE = 'en-US';
/** English with each common way to write numbers: 1,234.5 and 1.234,5 and 1 234,5 and 1’234.5. */
const FALLBACK_TAGS = [DEFAULT_LOCALE, 'en-DE', 'en-SE', 'en-CH'];

/** Null for a tag that Intl refuses. */
function sampleNumber(tag: string): string | null {
  try {
    return new Intl.NumberFormat(tag).format(1234567.5);
  } catch {
    return null;
  }
}

const normalizeSpaces = (text: string): string => text.replace(/\s/g, ' ');

/** iOS sets language and region apart, and its language tag need not name the region. */
function deviceTags({ languageTag, languageRegionCode, regionCode, ...locale }: Locale): string[] {
  if (!regionCode || regionCode === languageRegionCode) return [languageTag];
  const regional = [locale.languageCode, locale.languageScriptCode, regionCode].filter(Boolean);
  return [regional.join('-'), languageTag];
}

function chooseLocale(device: Locale): string {
  const tags = [...deviceTags(device), ...FALLBACK_TAGS];
  const firstTagUsing = (...separators: (string | null)[]): string | undefined =>
    tags.find((tag) => {
      const sample = sampleNumber(tag);
      // Without its digits the sample reads: grouping, grouping, decimal separator.
      const marks = sample === null ? null : normalizeSpaces(sample.replace(/\p{Nd}/gu, ''));
      return marks?.endsWith(normalizeSpaces(separators.join('')));
    });
  return (
    firstTagUsing(device.digitGroupingSeparator, device.decimalSeparator) ??
    firstTagUsing(device.decimalSeparator) ??
    firstTagUsing() ??
    DEFAULT_LOCALE
  );
}

let cachedLocale: string | undefined;

/** A tag that Intl accepts and that writes numbers as the device does. */
export function deviceLocale(): string {
  cachedLocale ??= chooseLocale(getLocales()[0]);
  return cachedLocale;
}

/** A browser names no currency, and an old phone may name one that has been withdrawn. */
export function regionCurrency(): string {
  const { currencyCode, regionCode } = getLocales()[0];
  const candidates = [currencyCode, CURRENCY_BY_REGION[regionCode ?? '']];
  return candidates.find((code) => code && isCurrencyCode(code)) ?? 'USD';
}
