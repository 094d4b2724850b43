import { data as table } from 'currency-codes';
import { currenciesForSign } from './currencySigns';
import { fold } from '../text/text';

export interface Currency {
  code: string;
  name: string;
  hasMinorUnits: boolean;
}

// ISO 4217 also lists metals, funds and test codes, which no shop charges in.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly Currency[] = table
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, hasMinorUnits: digits > 0 }));

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

const THREE_DECIMALS = new Set(table.filter(({ digits }) => digits === 3).map(({ code }) => code));

export function isCurrencyCode(code: string): boolean {
  return BY_CODE.has(code);
}

export function hasMinorUnits(code: string): boolean {
  return BY_CODE.get(code)?.hasMinorUnits ?? true;
}

export function hasThreeDecimals(code: string): boolean {
  return THREE_DECIMALS.has(code);
}

/** Currencies whose code or name matches: code matches first, and among equals the user's `own`. */
export function searchCurrencies(query: string, own: readonly string[]): Currency[] {
  const wanted = fold(query.trim());
  const ownFirst = [...new Set([...own.flatMap((code) => BY_CODE.get(code) ?? []), ...CURRENCIES])];
  const byCode = ownFirst.filter(
    ({ code }) => code.toLowerCase().startsWith(wanted) || currenciesForSign(query).includes(code)
  );
  const byName = ownFirst.filter(({ name }) => fold(name).includes(wanted));
  return [...new Set([...byCode, ...byName])];
}
