import fc from 'fast-check';
import { isMeantAsLink, parseTypedWish } from '@/domain/capture/typedWish';

const LINK = 'https://pine.test/lamp';
const DEFAULTS = { quantity: '1', priority: 2, status: 'wanted' };

/** The fields that differ from an empty editor's. */
function filled(text, context = {}) {
  const usual = { locale: 'en-US', currency: 'USD', today: '2027-01-06' };
  const fields = Object.entries(parseTypedWish(text, { ...usual, ...context }));
  return Object.fromEntries(fields.filter(([name, value]) => value && value !== DEFAULTS[name]));
}

test.each([
  ['  ', {}],
  ['Wool socks 12€', { name: 'Wool socks', price: '12', currency: 'EUR' }],
  ['2x Mug', { name: 'Mug', quantity: '2' }],
  ['2x Mug $9.50', { name: 'Mug', quantity: '2', price: '9.50', currency: 'USD' }],
  ['Boots, size: 42, colour: tan', { name: 'Boots', size: '42', color: 'tan' }],
  ['Kettle £30 for mum', { name: 'Kettle', price: '30', currency: 'GBP', notes: 'for mum' }],
  ['Lamp 39.90', { name: 'Lamp', price: '39.90' }],
  ['Candles, 3 for $12', { name: 'Candles', quantity: '3', price: '4', currency: 'USD' }],
  ['12€', { price: '12', currency: 'EUR' }],
  [LINK, { url: LINK }],
  ['https://pine.test/Acme_Inc.', { url: 'https://pine.test/Acme_Inc.' }],
  ['pine.test/lamp', { url: LINK }],
  ['Lamp from pine.test/lamp', { name: 'Lamp', url: LINK }],
  [`Lamp 40 € ${LINK}?utm_source=x`, { name: 'Lamp', price: '40', currency: 'EUR', url: LINK }],
  [`Lamp ${LINK}.jpg`, { name: 'Lamp', url: `${LINK}.jpg` }],
  [`${LINK} https://heron.test/rug`, { url: LINK, notes: 'https://heron.test/rug' }],
  ['ftp://x.test/item', { notes: 'ftp://x.test/item' }],
])('%j fills %j', (text, fields) => {
  expect(filled(text)).toEqual(fields);
});

test.each([
  'Phone 15',
  '1984',
  '4 Seasons',
  'Dr.Alder kettle',
  'Dune - 1965',
  'Dune: Part Two',
  '#1 Dad mug',
  '1. FC Pine scarf',
  'Salt, Fat, Acid, Heat',
  'Wishlist',
  'Total',
  'None',
  'M*A*S*H',
  'C++',
  '🎁',
  '木製スツール',
])('%j is just a name', (name) => {
  expect(filled(name)).toEqual({ name });
});

test.each(['✔ Boots 120€', 'Boots 120€ ✅', 'Boots (bought) 120€ for mum', '~~Boots~~ 120€'])(
  '%j begins no purchase, and is whole in the notes',
  (text) => {
    expect(filled(text)).toEqual({ name: 'Boots', price: '120', currency: 'EUR', notes: text });
  }
);

test('a price is written as the device writes numbers', () => {
  expect(filled('Sofa 1.299,50 €', { locale: 'de-DE' })).toMatchObject({ price: '1299,50' });
});

test('a price that can be read two ways reaches the editor as it was written', () => {
  expect(filled('Lamp $40', { currency: 'EUR' })).toEqual({ name: 'Lamp', price: '40 $' });
  expect(filled('Sofa 1.299 €')).toEqual({ name: 'Sofa', price: '1.299', currency: 'EUR' });
  expect(filled('Candles, 3 for $12', { currency: 'EUR' })).toMatchObject({ price: '4 $' });
  expect(filled('Bike $2k', { currency: 'EUR' })).toMatchObject({ price: '2000 $' });
});

test.each([10, 200, 1000])('a text of %i sentences is whole in the notes', (count) => {
  const text = 'A kettle that sings.\n'.repeat(count).trim();
  expect(filled(text)).toEqual({ name: expect.stringMatching(/^A kettle.{0,112}$/), notes: text });
});

test('no word is lost, whatever stands around it', () => {
  const word = fc.constantFrom('Alder', 'stool', 'Käse', '木製', 'x200b');
  const other = fc.constantFrom(
    '12€',
    '$5',
    '2x',
    '-',
    ',',
    '(',
    ')',
    '|',
    'size:',
    'Price:',
    LINK
  );
  const part = fc.oneof(
    word.map((text) => ({ text, isWord: true })),
    other.map((text) => ({ text, isWord: false }))
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 8 }), (parts) => {
      const kept = Object.values(filled(parts.map(({ text }) => text).join(' '))).join(' ');
      for (const { text, isWord } of parts) if (isWord) expect(kept).toContain(text);
    }),
    { seed: 28, numRuns: 500 }
  );
});

test.each([
  [`Look: ${LINK}`, true],
  ['pine.test/lamp', true],
  ['www.pine.test', true],
  ['ftp://x.test/item', true],
  ['Lamp from pine.test/lamp', false],
  ['Dr.Martens', false],
  ['AC/DC', false],
])('%j is meant as a link: %s', (text, expected) => {
  expect(isMeantAsLink(text)).toBe(expected);
});

test.each(['Air Force 1 120€', 'Jeans 501 120€ in blue'])(
  'the price in %j can be read two ways, so the notes keep the line',
  (text) => {
    expect(filled(text).notes).toBe(text);
  }
);
