import fc from 'fast-check';
import { amountAsText, gapBetween, describeGap, formatMoney } from '@/domain/money/money';
import { CURRENCIES, isCurrencyCode, searchCurrencies } from '@/domain/money/currencies';
import { readTypedAmount } from '@/domain/money/typedAmount';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'ja-JP', 'de-CH', 'en-IN', 'es-ES', 'ar-EG', 'fa-IR'];

describe('a typed price', () => {
  test.each([
    ['en-US', '1,299', 1299],
    ['en-US', '18,75', 18.75],
    ['en-US', '1.299,5', 1299.5],
    ['en-US', '$ 1,299.00', 1299],
    ['en-US', '.5', 0.5],
    ['en-US', '12.', 12],
    ['en-US', '0', 0],
    ['en-US', '  ', null],
    ['en-US', '999,999,999,999.99', 999_999_999_999.99],
    ['de-DE', '18,75', 18.75],
    ['de-DE', '1.299', 1299],
    ['de-DE', '20,- €', 20],
    ['fr-FR', '3\u202f480,50 zł', 3480.5],
    ['de-CH', 'Fr. 1’299.90', 1299.9],
    ['en-IN', 'Rs.1,29,999', 129_999],
    ['ja-JP', '￥８，４００', 8400],
    ['ar-EG', '١٬٢٣٤٫٥', 1234.5],
    ['hi-IN', '४९९', 499],
  ])('in %s, %j is %j', (locale, text, amount) => {
    expect(readTypedAmount(text, locale)).toMatchObject({ ok: true, amount });
  });

  test.each([
    ['en-US', '1.299', 'at most 2 decimals'],
    ['de-DE', '1,299', 'at most 2 decimals'],
    ['fr-FR', '1,299', 'at most 2 decimals'],
    ['en-US', '0,125', 'at most 2 decimals'],
    ['en-US', '-5', 'negative'],
    ['en-US', '$−5', 'negative'],
    ['en-US', '1e3', 'Enter a number'],
    ['en-US', '5k', 'Enter a number'],
    ['en-US', '10-20', 'Enter a number'],
    ['en-US', '12 50', 'Enter a number'],
    ['en-US', '1.2.3', 'Enter a number'],
    ['en-US', '10²', 'Enter a number'],
    ['en-US', '50¢', 'Enter a number'],
    ['en-US', '€40 USD', 'Use one currency'],
    ['en-US', 'free', 'Enter a number'],
    ['en-US', '1000000000000', 'The most is 999,999,999,999.99'],
  ])('in %s, %j is refused: %s', (locale, text, cause) => {
    expect(readTypedAmount(text, locale)).toEqual({
      ok: false,
      message: expect.stringContaining(cause),
    });
  });

  test.each([
    ['40 €', 'EUR'],
    ['usd 40', 'USD'],
    ['CA$40', 'CAD'],
    ['CDN$ 40', 'CAD'],
    ['$40 CAD', 'CAD'],
    ['CAD $40', 'CAD'],
    ['US $40', 'USD'],
    ['S$40', 'SGD'],
    ['R$ 40', 'BRL'],
    ['40 yen', 'JPY'],
    ['40円', 'JPY'],
    ['40 грн', 'UAH'],
  ])('%j names the currency %j', (text, currency) => {
    expect(readTypedAmount(text, 'en-US')).toEqual({
      ok: true,
      amount: 40,
      currency,
      currencies: [currency],
    });
  });

  test.each([
    ['$40', ['USD', 'CAD', 'MXN', 'JMD']],
    ['40 Dollars', ['USD', 'AUD']],
    ['40 pounds', ['GBP', 'EGP']],
    ['Rs. 40', ['INR', 'PKR']],
    ['40 руб.', ['RUB', 'BYN']],
    ['40 kr.', ['SEK', 'DKK']],
  ])('%j may be any of %j, and is no euro amount', (text, codes) => {
    const reading = readTypedAmount(text, 'en-US');
    expect(reading).toMatchObject({ currency: null, currencies: expect.arrayContaining(codes) });
    expect(reading.currencies[0]).toBe(codes[0]);
    expect(reading.currencies).not.toContain('EUR');
    expect(reading.currencies.every(isCurrencyCode)).toBe(true);
  });

  test.each(['40', ''])('%j has no sign', (text) => {
    expect(readTypedAmount(text, 'en-US')).toMatchObject({ currency: null, currencies: [] });
  });

  test('any price, shown in any locale and typed back, is the same price', () => {
    const cents = fc.oneof(
      fc.integer({ min: 0, max: 99_999_999_999_999 }),
      fc.nat(2_000_000),
      fc.nat(2_000_000).map((whole) => whole * 100)
    );
    const codes = fc.constantFrom('JPY', ...CURRENCIES.map(({ code }) => code));
    fc.assert(
      fc.property(cents, fc.constantFrom(...LOCALES), codes, (count, locale, currency) => {
        const amount = count / 100;
        expect(readTypedAmount(formatMoney(amount, currency, locale), locale)).toEqual({
          ok: true,
          amount,
          currency,
          currencies: [currency],
        });
        expect(readTypedAmount(amountAsText(amount, locale), locale)).toMatchObject({ amount });
      }),
      { seed: 2, numRuns: 3000 }
    );
  });
});

test.each([
  [40, 'EUR', 'en-US', '40.00 EUR'],
  [1299.5, 'EUR', 'de-DE', '1.299,50 EUR'],
  [8400, 'JPY', 'en-US', '8,400 JPY'],
  [10.5, 'JPY', 'en-US', '10.50 JPY'],
  [3, 'KWD', 'en-US', '3.00 KWD'],
])('%d %s shows in %s as %s', (amount, currency, locale, shown) => {
  expect(formatMoney(amount, currency, locale)).toBe(shown);
});

test.each([
  [50, 60, '10.00 EUR (17%) under comfort'],
  [0.3, 0.1, '0.20 EUR (200%) over comfort'],
  [1000.01, 1000, '0.01 EUR (<1%) over comfort'],
  [0.4, 100, '99.60 EUR (99%) under comfort'],
  [0, 100, '100.00 EUR (100%) under comfort'],
  [5, 0, '5.00 EUR over comfort'],
  [0, 0, 'Right at comfort'],
])('price %d against comfort %d is %s', (price, comfort, words) => {
  expect(describeGap(gapBetween(price, comfort), 'EUR', 'en-US')).toBe(words);
});

test("currencies are found by code, name or sign, the user's own first", () => {
  const codes = (query, own = []) => searchCurrencies(query, own).map(({ code }) => code);
  expect(codes('', ['SEK', 'JPY', 'SEK']).slice(0, 3)).toEqual(['SEK', 'JPY', 'AED']);
  expect(codes('eur')[0]).toBe('EUR');
  expect(codes('YEN')).toContain('JPY');
  expect(codes('£')).toEqual(['GBP']);
  expect(codes('gold')).not.toContain('XAU');
});
