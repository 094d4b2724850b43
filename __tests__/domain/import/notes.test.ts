import { briefs, readFields, read } from './read';

test.each<[string, string]>([
  ['[Oak bench](https://a.test/b) - 45 €', 'Oak bench | 45 EUR | a.test/b'],
  [
    '[Lamp (tall)](https://a.test/Lamp_(desk) "A lamp") by Pine',
    'Lamp (tall) | a.test/Lamp_(desk)',
  ],
  [
    '**Monitor** – 27" 4K, around 400€ ([Amazon](https://a.test/1))',
    'Monitor | 400 EUR | a.test/1',
  ],
  ['<a href="https://a.test/1">K&auml;se</a>', 'Käse | a.test/1'],
  ['![](https://a.test/a.png) Rug <https://a.test/rug>', 'Rug | a.test/rug'],
  ['Kettle: www.a.test/kettle', 'Kettle | www.a.test/kettle'],
  ['https://a.test/1 # the stool', 'the stool | a.test/1'],
  ['Lampe (ca. 20,- €)', 'Lampe | 20 EUR'],
  ['Lamp - for the desk at home', 'Lamp'],
  ['Phone 15 999 €', 'Phone 15 | 999 EUR'],
  ['PS5 - $499', 'PS5 | 499 USD'],
  ['Phone 15 - 999 €', 'Phone 15 | 999 EUR'],
  ['Lamp: 20 - 30 €', 'Lamp | 20 EUR'],
  ['Lamp 2 $40', 'Lamp 2 | 40 USD'],
  ['Console 349.99', 'Console | 349.99'],
  ['15€ Socks', 'Socks | 15 EUR'],
  ['Emma (paperback, £7)', 'Emma | 7 GBP'],
  ['~~The Hobbit~~ (thanks Mum!)', 'The Hobbit'],
  ['Kettle (RRP £30)', 'Kettle | 30 GBP'],
  ['Kettle,https://a.test/k,20.50', 'Kettle | 20.5 | a.test/k'],
  ['Set https://a.test/set,1031', 'Set | a.test/set,1031'],
  ['[12/03/2026, 10:16] Ann: Desk lamp 40€', 'Desk lamp | 40 EUR'],
  ['A $50 gift card', 'A $50 gift card | 50 USD'],
  ['Lampe 49,-', 'Lampe | 49'],
  ['Sofa 1.299,- in Grau', 'Sofa | 1299'],
  ['Festival 3.- 5. Mai', 'Festival 3.- 5. Mai'],
  ['Dad - golf balls - $25', 'Dad - golf balls | 25 USD'],
  ['Dad - golf balls ($25)', 'Dad - golf balls | 25 USD'],
  ['Perfume: Chanel $90', 'Perfume: Chanel | 90 USD'],
  ['**Book**: Dune', 'Book: Dune'],
  ['book: the long way home', 'book: the long way home'],
  ['Title: Dune', 'Dune'],
  ['Gift idea: Scarf $20', 'Scarf | 20 USD'],
  ...[
    'Lamp 2000',
    'Socks, size 42',
    'AMD 5600',
    'Puzzle 500 pieces',
    'Nokia X2',
    '4 Seasons print',
    'Cable - 6 ft',
    'Dune - 1965',
    'Pine - Low Tide',
    'M*A*S*H',
    'Node.js book',
  ].map((name): [string, string] => [name, name]),
])('the line %s is %s', (line, expected) => {
  expect(briefs(`- ${line}`)).toEqual([expected]);
});

test.each<[string, string, string[]]>([
  [
    'details and wishes under bullets',
    '- Headphones\n  - Price: $199\n  - [Shop](https://a.test/h)\n- Cables\n  - [USB](https://a.test/u) $9\n  - HDMI\n- Bike\n  - blue',
    ['Headphones | 199 USD | a.test/h', 'USB | 9 USD | a.test/u', 'HDMI', 'Bike'],
  ],
  [
    'a link under its numbered line',
    '1. Desk lamp\n   https://a.test/lamp\n2. Rug\nhttps://a.test/rug',
    ['Desk lamp | a.test/lamp', 'Rug | a.test/rug'],
  ],
  [
    'a heading for each wish',
    '# Christmas\n## Stool\nA small one, so that I can put my shoes on.\n\n**Price:** 45 €\n\n[Buy here](https://a.test/s)\n## [Lamp](https://a.test/l)\n## Socks\nI always need more of these in winter.',
    ['Stool | 45 EUR | a.test/s', 'Lamp | a.test/l', 'Socks'],
  ],
  [
    'bare links under headings',
    'Wishlist\n====\n\nHome\n----\n* https://a.test/lamp\n* https://a.test/rug\n\nOther\n----\n* https://a.test/hat',
    ['Lamp | a.test/lamp', 'Rug | a.test/rug', 'Hat | a.test/hat'],
  ],
  [
    'a paragraph for each wish',
    'Stool\nFor the hallway\n$45\nhttps://a.test/s\n\nhttps://a.test/k\nKettle',
    ['Stool | 45 USD | a.test/s', 'Kettle | a.test/k'],
  ],
  [
    'labelled lines',
    'Name: Stool\nPrice: 45\nURL: https://a.test/s\nName: Lamp\nPrice: 20',
    ['Stool | 45 | a.test/s', 'Lamp | 20'],
  ],
  [
    'plain lines under a title',
    'Birthday wishlist\n\nBooks:\nDo Androids Dream of Electric Sheep?\nTides - £12',
    ['Do Androids Dream of Electric Sheep?', 'Tides | 12 GBP'],
  ],
  [
    'names under a heading, beside a heading with one link',
    '# Books\nDune\nHello Kitty\n# Other\nhttps://a.test/hat',
    ['Dune', 'Hello Kitty', 'Hat | a.test/hat'],
  ],
  [
    'numbers with no sign on most lines',
    'lamp - 45\nstool - 1,200\nphone 15',
    ['lamp | 45', 'stool | 1200', 'phone 15'],
  ],
  [
    'commas that separate nothing',
    'Lamp - $1,299\nDesk - $2,499\nChair, red',
    ['Lamp | 1299 USD', 'Desk | 2499 USD', 'Chair, red'],
  ],
  [
    'columns lined up with spaces',
    'Item      Price    Shop\nLamp      20       Pine\nStool     45       Oak',
    ['Lamp | 20', 'Stool | 45'],
  ],
  [
    'several links in a message',
    'Look at https://a.test/lamp and https://b.test/rug',
    ['Lamp | a.test/lamp', 'Rug | b.test/rug'],
  ],
  [
    'tables among other lines',
    '| Item | Price | Link |\n|:-|-:|---|\n| Kettle | $30 | [Amazon](https://a.test/k) |\n| **Total** | $30 | |\n\n- Socks\n\nName | Cost\n--- | ---\n[Tides](https://a.test/t)<br>PC | $9',
    ['Kettle | 30 USD | a.test/k', 'Socks', 'Tides | 9 USD | a.test/t'],
  ],
])('reads a text with %s', (_, text, expected) => {
  expect(briefs(text)).toEqual(expected);
});

const PAGE = `---
title: Wishes
---
# My wishlist

This is what I'd like some day. Inspired by [Sam's list](https://sam.test/list).

- [Tech](#tech)

## Tech
- [ ] [Keyboard][k] - brown switches
- [x] Mouse
- ~~Webcam~~
<!-- - Secret -->
## Bought
- Rug
## Licence
MIT

[k]: https://a.test/k`;

test('headings give categories, ticks and strokes give Purchased, and every other line is unticked', () => {
  expect(readFields(PAGE)).toMatchObject([
    {
      name: 'Keyboard',
      url: 'https://a.test/k',
      category: 'Tech',
      status: 'wanted',
      notes: 'brown switches',
    },
    { name: 'Mouse', status: 'purchased' },
    { name: 'Webcam', status: 'purchased' },
    { name: 'Rug', category: null, status: 'purchased' },
  ]);
  expect(read(PAGE).skipped.map(({ line }) => line)).toEqual([2, 4, 6, 8, 10, 14, 15, 17, 18, 20]);
});

test.each<[string, string, string[]]>([
  [
    'commas in prices',
    'Lampe, 18,75 €\nSocken, 9,99 €\nBuch, 12,50 €',
    ['Lampe | 18.75 EUR', 'Socken | 9.99 EUR', 'Buch | 12.5 EUR'],
  ],
  [
    'model numbers',
    'Phone S24 799 €\nCamera A7 999€\nXR5 499€',
    ['Phone S24 | 799 EUR', 'Camera A7 | 999 EUR', 'XR5 | 499 EUR'],
  ],
  [
    'priced lines under a wish',
    '- Jacket 200€\n  - Scarf 20€\n- Farbe: Wandfarbe weiß 30 €',
    ['Jacket | 200 EUR', 'Scarf | 20 EUR', 'Farbe: Wandfarbe weiß | 30 EUR'],
  ],
  [
    'remarks under a wish',
    '- Loft ladder\n  - The hatch is too high for our steps\n  - The one in the shed is broken\n- Kettle',
    ['Loft ladder', 'Kettle'],
  ],
  [
    'a link’s label under a wish',
    '1. Чайник\n2. Свет <br>\n   [пример](https://a.test/l)\n3. Табурет',
    ['Чайник', 'Свет | a.test/l', 'Табурет'],
  ],
  [
    'variants under a wish',
    '* [ ] Ring\n  * [ ] [Thin](https://a.test/a)\n  * [ ] [Wide](https://a.test/b)',
    ['Ring – Thin | a.test/a', 'Ring – Wide | a.test/b'],
  ],
  [
    'amounts under a wish',
    '- Tokens\n\t- 500 - £4.49\n\t- 1,000 - £8.39',
    ['Tokens – 500 | 4.49 GBP', 'Tokens – 1,000 | 8.39 GBP'],
  ],
  [
    'bold lines',
    '# Kitchen\n**Tin**\n**Whisk**\n# Garden\n- Trowel\n- Twine',
    ['Tin', 'Whisk', 'Trowel', 'Twine'],
  ],
  [
    'bare lines beside bullets',
    '# Garden\n- Trowel\n- Twine\nSieve\n# Kitchen\nWhisk\nApron',
    ['Trowel', 'Twine', 'Sieve', 'Whisk', 'Apron'],
  ],
  [
    'a heading called Notes',
    '## Tools\n- Trowel\n\n## Notes\n- Index cards\n\n## Note\n- Prices are from last year, so do check them.',
    ['Trowel', 'Index cards'],
  ],
  [
    'a gap in its front matter',
    '---\nlayout: page\n\nsummary: Some things\n---\n\n * Kettle',
    ['Kettle'],
  ],
  [
    'indented lines with no bullets',
    'Games\n  Hades\n  Tetris\nBooks\n  Dune\n  Emma',
    ['Hades', 'Tetris', 'Dune', 'Emma'],
  ],
  [
    'details under plain lines',
    'Lamp\n- https://a.test/l\n- the blue one\n\nRug\n- https://a.test/r',
    ['Lamp | a.test/l', 'Rug | a.test/r'],
  ],
  ['full-width digits', '急須 １，２９９円\n茶碗', ['急須 | 1299 JPY', '茶碗']],
  [
    'plain lines above a heading',
    '# Things\nSocks\n\nA pen\n## More\nHat\n## Licence\n[MIT](https://a.test/m)',
    ['Socks', 'A pen', 'Hat'],
  ],
  [
    'comments on top',
    '# Exported: 2026-05-08\n# Source: Pine\nLampe, 18,75 €',
    ['Lampe | 18.75 EUR'],
  ],
  [
    'budgets as headings',
    '**Under $25**\n- Tea\n\n**$25 - $100**\n- Slippers\n## Tech ($500 budget)\n- Tablet\n- Watch',
    ['Tea', 'Slippers', 'Tablet', 'Watch'],
  ],
  [
    'a price under a named detail',
    '- Running shoes\n  - Pine Ghost 15\n  - $140\n- Bottle',
    ['Running shoes | 140 USD', 'Bottle'],
  ],
  [
    'details in capitals',
    '- A good chef’s knife\n  - Steel\n  - Wooden handle\n- Reader\n  - Needs a light\n  - No adverts\n- Socken\n  - Größe 43\n- Cookbooks\n  - Salt\n  - Bread',
    ['A good chef’s knife', 'Reader', 'Socken', 'Salt', 'Bread'],
  ],
  [
    'one detail each, beside linked wishes',
    '- [Keyboard](https://a.test/k)\n  - [Alternative](https://b.test/k)\n- Monitor light\n  - Pine or Oak',
    ['Keyboard | a.test/k', 'Monitor light'],
  ],
  [
    'titles and long group names',
    '- Books I want to read\n  - No Country\n  - For Whom\n- Games (any of these)\n  - Go\n  - Chess',
    ['No Country', 'For Whom', 'Go', 'Chess'],
  ],
  [
    'names like budgets',
    '## Over-ear phones - $199\n## Under Pine hoodie - $45',
    ['Over-ear phones | 199 USD', 'Under Pine hoodie | 45 USD'],
  ],
  [
    'a title above priced lines',
    'Herbst\n\nLampe, 18,75 €\nBuch, 12,50 €',
    ['Lampe | 18.75 EUR', 'Buch | 12.5 EUR'],
  ],
  ['headings in capitals', 'KITCHEN\nkettle\n\nGARDEN\ntrowel', ['kettle', 'trowel']],
  [
    'names in capitals',
    'Kettle\nLEGO\nSocks\nNERF\nHat',
    ['Kettle', 'LEGO', 'Socks', 'NERF', 'Hat'],
  ],
  [
    'dots that lead to prices, and a sum under a rule',
    'Tent ...... 199\nStove ..... 35\n-----\nTotal ..... 234',
    ['Tent | 199', 'Stove | 35'],
  ],
  ['a sum after a wish with no price', '- Lamp 40 €\n- Rug\nTotal: 40 €', ['Lamp | 40 EUR', 'Rug']],
  [
    'rules between blocks',
    'Item: Lamp\nCost: $40\n-----\nItem: Rug\nCost: $30\n-----',
    ['Lamp | 40 USD', 'Rug | 30 USD'],
  ],
  ['a name that could be a label', 'Lamp: $40\nBooks: $25', ['Lamp | 40 USD', 'Books | 25 USD']],
  ['a first wish that stands apart', 'Kettle\n\nSocks\nHat', ['Kettle', 'Socks', 'Hat']],
])('reads a note with %s', (_, text, expected) => {
  expect(briefs(text)).toEqual(expected);
});

test('a bare number after a price has a remark', () => {
  expect(read('75 €, 18,Lampe\nRug 40 €, 2 m wide\nPot 9 €, 2,5 l').wishes).toMatchObject([
    { remarks: ['The 18 after its price may be a quantity, or part of the price'] },
    { remarks: [] },
    { remarks: [] },
  ]);
});

test('a price that can be read two ways has a remark', () => {
  expect(read('Jeans 501 120€\nSofa 1 299 €\nLampe, 18, 75 €\nRug 40 €').wishes).toMatchObject([
    { fields: { name: 'Jeans 501', price: 120 }, remarks: ['Its price may be 501 120 €'] },
    { fields: { name: 'Sofa', price: 1299 }, remarks: ['Its price may be 299 €'] },
    { remarks: ['Its price may be 18,75 €'] },
    { remarks: [] },
  ]);
});

test('one answer makes indented lines details, or wishes with a category', () => {
  const text = '- Bike\n  - blue\n- Books\n  - Dune, 9 €\n  - Emma';
  const answered = (indented: string) =>
    readFields(text, '', { answers: { indented } }).map(({ name, category, notes }) => [
      name,
      category,
      notes,
    ]);
  expect(read(text).questions).toMatchObject([{ id: 'indented', answer: 'mixed' }]);
  expect(answered('details')).toEqual([
    ['Bike', null, 'blue'],
    ['Books', null, 'Dune\nEmma'],
  ]);
  expect(answered('wishes')).toEqual([
    ['blue', 'Bike', null],
    ['Dune', 'Books', null],
    ['Emma', 'Books', null],
  ]);
  expect(read('- Bike\n  https://a.test/b').questions).toEqual([]);
});

test('names and prices that alternate under a bullet are wishes', () => {
  expect(readFields('- Kitchen\n  - Kettle\n  - 40 €\n  - Toaster\n  - 25 €')).toMatchObject([
    { name: 'Kettle', price: 40, category: 'Kitchen' },
    { name: 'Toaster', price: 25, category: 'Kitchen' },
  ]);
});

test('a count is the quantity, but a model’s x is not', () => {
  expect(readFields('- 2x Mug\n- Chair × 6, 59 €\n- Socks 2x 9,50 €\n- ThinkPad x1')).toMatchObject(
    [
      { name: 'Mug', quantity: 2 },
      { name: 'Chair', quantity: 6, price: 59 },
      { name: 'Socks', quantity: 2, price: 9.5 },
      { name: 'ThinkPad x1', quantity: 1 },
    ]
  );
});

test.each([
  ['[ 10 ] Tulip bulbs', 'Tulip bulbs', 10, null],
  ['3 pcs Hooks', 'Hooks', 3, null],
  ['Mugs (x4)', 'Mugs', 4, null],
  ['Socks x3', 'Socks', 3, null],
  ['Носки 3 шт', 'Носки', 3, null],
  ['Mug - Price: $12 each - Qty: 2', 'Mug', 2, 12],
  ['4 chairs 59€ each', 'chairs', 4, 59],
  ['2 x Pillow @ £8', 'Pillow', 2, 8],
  ['Candles, 4 for $10', 'Candles', 4, 2.5],
  ['6x Chair, 354 € total', 'Chair', 6, 59],
  ['Chairs 4 x $59', 'Chairs', 4, 59],
  ['Stühle 4 x 59 €', 'Stühle', 4, 59],
  ['Boards (12 × $18.50)', 'Boards', 12, 18.5],
  ['Stools $59 x4', 'Stools', 4, 59],
  ['Bolts $2 x 10 = $20', 'Bolts', 10, 2],
  ['Rug 200 x 300 $90', 'Rug 200 x 300', 1, 90],
  ['Lumber 2 x 4 $5', 'Lumber 2 x 4', 1, 5],
  ['Lumber 2 x 4 $5 x 6', 'Lumber 2 x 4', 6, 5],
  ['Phone $30 x 12 months', 'Phone', 1, 30],
])('%s is %s, %i at %s', (line, name, quantity, price) => {
  const { wishes, questions } = read(`- ${line}`);
  expect([wishes, questions]).toMatchObject([[{ fields: { name, quantity, price } }], []]);
});

test.each([
  ['Rain jacket was $180 now $129', 'Rain jacket', 129, 'was $180'],
  ['Stiefel statt 140 € nur 99 €', 'Stiefel', 99, 'statt 140 €'],
  ['Scarf £20 (was £35)', 'Scarf', 20, 'was £35'],
  ['Reader $160 -> $125', 'Reader', 125, 'was $160'],
  ['Mouse ~~$99~~ $79', 'Mouse', 79, 'was $99'],
  ['Skillet, $20 off, $45', 'Skillet', 45, '$20 off'],
  ['Tent 300 €, now 240 €', 'Tent', 240, 'was 300 €'],
])('%s is %s at %i, and keeps the other amount', (line, name, price, notes) => {
  expect(readFields(line)).toMatchObject([{ name, price, notes }]);
});

test('numbers that only end most names are prices once the user says so', () => {
  const text = 'laptop 1200\nmouse 25\nmat';
  expect(briefs(text)).toEqual(['laptop 1200', 'mouse 25', 'mat']);
  expect(read(text).questions).toMatchObject([{ id: 'numbers', answer: 'names' }]);
  expect(briefs(text, '', { answers: { numbers: 'prices' } })).toEqual([
    'laptop | 1200',
    'mouse | 25',
    'mat',
  ]);
  expect(briefs('Saga - 4\nSaga - 5', '', { answers: { numbers: 'names' } })).toEqual([
    'Saga - 4',
    'Saga - 5',
  ]);
});

test.each([
  ['Stiefel Gr. 39 149,95 €', 'Stiefel Gr. 39', 149.95, []],
  ['Boots size: 42 120€', 'Boots size: 42', 120, []],
  ['Boots 42/43 120€', 'Boots 42/43', 120, ['Its price may be 43 120 €']],
  ['Air Max 90 120€', 'Air Max 90', 120, ['Its price may be 90 120 €']],
  ['Scent No. 5 120 €', 'Scent No. 5', 120, ['Its price may be 5 120 €']],
  ['Skor storlek 42 899 kr', 'Skor storlek 42', 899, ['Its price may be 42 899 kr']],
  ['Boots, 42 120€', 'Boots', 42120, ['Its price may be 120 €']],
  ['Canapé : 2 499 €', 'Canapé', 2499, []],
  ['Sofa ca. 2 499 €', 'Sofa', 2499, []],
  ['Диван - 42 990 руб', 'Диван', 42990, []],
])('a number before the price: %s is %s at %d', (line, name, price, remarks) => {
  expect(read(line).wishes).toMatchObject([{ fields: { name, price }, remarks }]);
});

test.each([
  ['Boots, size: 42, colour: tan 120€', { size: '42', color: 'tan' }],
  ['Boots, colour: tan, size: 42 120€', { size: '42', color: 'tan' }],
  ['Boots, size: 9 for $120', { size: '9', quantity: 1 }],
  ['Boots, colour: tan was 150€ now 120€', { color: 'tan', notes: 'was 150€' }],
])('a price ends the detail before it: %s', (line, details) => {
  expect(read(line).wishes).toMatchObject([
    { fields: { name: 'Boots', price: 120, ...details }, remarks: [] },
  ]);
});

test('a number that may be a count or a model stays in the name, with a remark', () => {
  expect(read('Loupe 10x $8').wishes).toMatchObject([
    {
      fields: { name: 'Loupe 10x', quantity: 1 },
      remarks: ['The 10x before its price may be a quantity'],
    },
  ]);
});

test.each([
  ['## Bought\n### Books\n- Dune $10', { status: 'purchased', category: 'Books' }],
  ['## Books\n### High priority\n- Dune $10\n## Games', { priority: 3, category: 'Books' }],
  ['## Books\n### Novels\n- Dune $10\n## Games', { category: 'Novels' }],
  ['## Books (bought)\n- Dune $10\n## Games', { status: 'purchased', category: 'Books' }],
  ['# Bought\n## To buy\n- Dune $10', { status: 'wanted', category: null }],
  [
    '- Bought\n  - Books\n    - Dune $10\n    - Emma $8',
    { status: 'purchased', category: 'Books' },
  ],
  ['Bought:\nDune $10\nEmma $8', { status: 'purchased' }],
  [
    '# Winter\n## Bought\n### Books\n| Item | Price |\n|---|---|\n| Dune | 10 |',
    { status: 'purchased', category: 'Books' },
  ],
  [
    '# Winter\n## Bought\n## Must have\n| Item | Price |\n|---|---|\n| Dune | 10 |',
    { status: 'wanted', priority: 3, category: null },
  ],
])('each heading above a wish gives its own field: %j', (text, fields) => {
  expect(readFields(text)[0]).toMatchObject({ name: 'Dune', ...fields });
});

test('a bare line heads its paragraph only where all paragraphs have that shape', () => {
  const kitchen = 'Kitchen\nToaster $30\nKettle $25';
  const both = `${kitchen}\n\nBathroom\nTowels $40\nMat $15`;
  expect(readFields(both).map(({ name, category }) => `${category}: ${name}`)).toEqual([
    'Kitchen: Toaster',
    'Kitchen: Kettle',
    'Bathroom: Towels',
    'Bathroom: Mat',
  ]);
  for (const text of [kitchen, `${both}\nSoap`, `${both}\n\nLamp $40\nRug $90`])
    expect(briefs(text)).toContain('Kitchen');
});

test.each([
  '\n$130 total',
  '$130 total',
  '\n= $130',
  '\n$130',
  '\nPaid: $130',
  '\n- Paid: $130',
  '\nBudget: $400\nDeadline: Dec 20 2027',
])('a closing line about the whole list is no part of the last wish: %j', (closing) => {
  for (const list of [
    'Lamp $40\nRug $90\nMug',
    '## Home\n- Lamp $40\n- Rug $90\n- Mug',
    '## Home\n- Lamp\n- Rug',
  ]) {
    const text = `${list}\n${closing}`;
    expect(readFields(text)).toEqual(readFields(list));
    expect(read(text).skipped.at(-1).text).toBe(closing.split('\n').at(-1));
  }
});

test('a detail after an empty line belongs to a wish that stands alone', () => {
  expect(briefs('Lamp\n\n$40\n\nRug\n\nPrice: $90')).toEqual(['Lamp | 40 USD', 'Rug | 90 USD']);
  for (const text of ['6x Chair\n\n354 € total', 'Chair\nQty: 6\n354 € total'])
    expect(readFields(text)).toMatchObject([{ quantity: 6, price: 59 }]);
});

test('every joined line can be made its own row', () => {
  const text = 'Lamp $40\nMug\nPaid: $130';
  const separatedLines = read(text).wishes[1].joinedLines.map(({ id }) => id);
  expect(read(text, '', { separatedLines })).toMatchObject({
    wishes: [{}, { fields: { name: 'Mug', status: 'wanted', paid: null } }],
    skipped: [{ text: 'Paid: $130' }],
  });
});
