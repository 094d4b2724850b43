import { wishesToStore } from '@/domain/import/batch';
import { runSteps } from '@/domain/utils/steps';
import { read } from './read';

const STORE_CONTEXT = {
  now: '2027-01-06T08:00:00.000Z',
  currency: 'EUR',
  idForKey: String,
  listIdFor: String,
};
const stored = (text, answers = {}) =>
  runSteps(wishesToStore(read(text, '', { answers }).wishes, STORE_CONTEXT));

test.each([
  'Title,Price,Owned\nTides,12,yes',
  '- [x] Tides, 12 €',
  '## Bought\n- Tides, 12 €\n## Other\n',
])('a purchase has no day and no amount unless the file gives them: %j', (text) => {
  const unknown = { status: 'purchased', price: 12, purchasedOn: null, purchasedAt: null };
  expect(stored(text)).toMatchObject([{ ...unknown, paid: null }]);
  expect(stored(text, { 'prices paid': 'yes' })).toMatchObject([
    { ...unknown, paid: { amount: 12, currency: 'EUR' } },
  ]);
});

test('the day and the amount that the file gives are kept, and nothing is asked', () => {
  const text = 'Item,Price,Paid,Bought\nLamp,40,£35,2024-03-02\nRug,30,,';
  expect(stored(text)).toMatchObject([
    { status: 'purchased', purchasedOn: '2024-03-02', paid: { amount: 35, currency: 'GBP' } },
    { status: 'wanted', purchasedOn: null, paid: null },
  ]);
  expect(read(text).questions).toEqual([]);
});

const statuses = (text) => stored(text).map(({ name, status }) => `${name}: ${status}`);

test.each(['Schon gekauft:', 'Bereits gekauft:', 'Déjà acheté :', 'Already have:'])(
  'the heading %s is a status, and no category',
  (heading) => {
    expect(stored(`Lamp\n\n${heading}\n- Rug\n- Mug`).slice(-2)).toMatchObject([
      { status: 'purchased', category: null },
      { status: 'purchased', category: null },
    ]);
  }
);

test.each([
  ['Rug $90 - bought', 'Rug: purchased'],
  ['Desk - BOUGHT', 'Desk: purchased'],
  ['Lamp (ordered) $40', 'Lamp: purchased'],
  ['Lampe, schon gekauft', 'Lampe: purchased'],
  ['Rug $90 - not bought', 'Rug: wanted'],
  ['Rug $90 - bought?', 'Rug: wanted'],
  ['Rug $90 - bought one for Ann', 'Rug: wanted'],
  ['Watch $90 - pre-owned', 'Watch: wanted'],
])('the line %s is %s', (line, expected) => {
  expect(statuses(`- ${line}`)).toEqual([expected]);
});

test('an empty line ends a block of plain lines under "Bought:"', () => {
  expect(statuses('Bought:\nTowels $40\nMat $15\n\nMirror $20')).toEqual([
    'Towels: purchased',
    'Mat: purchased',
    'Mirror: wanted',
  ]);
  expect(statuses('Bought:\n\nTowels $40\n\nMat $15')).toEqual([
    'Towels: purchased',
    'Mat: purchased',
  ]);
});

test.each([
  ['Quantity', 'Purchased'],
  ['Quantity', 'Has'],
  ['Qty', 'Qty purchased'],
  ['Need', 'Have'],
])('a count below the %s under %s stays Wanted, and goes to the notes', (asked, bought) => {
  const text = `Item,Price,${asked},${bought}\nPlates,12.95,8,2\nTowels,18,6,6\nMixer,449,1,0\nCups,3,4,1 of 4`;
  expect(stored(text)).toMatchObject([
    { status: 'wanted', quantity: 8, notes: `${bought}: 2` },
    { status: 'purchased', quantity: 6, notes: null },
    { status: 'wanted', notes: null },
    { status: 'wanted', notes: `${bought}: 1 of 4` },
  ]);
  expect(read(text).wishes[0].remarks).toEqual(['With 2 of 8 bought, it stays Wanted']);
});

test.each(['Pre-owned OK?', 'Not bought yet', 'To be purchased'])(
  'a yes under %s is no purchase, and goes to the notes',
  (heading) => {
    expect(stored(`Item,Price,${heading}\nLamp,40,Yes\nRug,90,No`)).toMatchObject([
      { status: 'wanted', notes: `${heading}: Yes` },
      { status: 'wanted', notes: `${heading}: No` },
    ]);
  }
);

test.each(['Already bought?', 'Bought yet?', 'isOwned', 'Purchased Y/N'])(
  'a yes under %s is a purchase',
  (heading) => {
    expect(statuses(`Item,Price,${heading}\nLamp,40,Yes`)).toEqual(['Lamp: purchased']);
  }
);
