import { dateToDay } from '@/domain/dates/dates';
import { briefs, readFields, read } from './read';

test.each<[string, string, string[]]>([
  [
    'a price headed by a joined word',
    'Artikel;Gesamtpreis;Einzelpreis\nSchraube;5,00;0,05',
    ['Schraube | 0.05'],
  ],
  [
    'a title, semicolons, the currency in the header and a sum',
    '\ufeffMeine Liste;;\r\n;;\r\nArtikel;Preis (EUR);Link\r\nBank;1.299,50;https://a.test/b\r\nKanne;18,75;\r\n;;\r\nSumme;1.318,25;',
    ['Bank | 1299.5 EUR | a.test/b', 'Kanne | 18.75 EUR'],
  ],
  [
    'no header, the link first and spaces after the commas',
    'https://a.test/b, Bench, CA$45.00\nhttps://a.test/l, "Lamp, tall",',
    ['Bench | 45 CAD | a.test/b', 'Lamp, tall | a.test/l'],
  ],
  [
    'no header, an id and a category first',
    '1,Books,Tide Tables,12.99\n2,Books,Knots,9.5\n3,Home,Lamp, with arm,40',
    ['Tide Tables | 12.99', 'Knots | 9.5', 'Lamp, with arm | 40'],
  ],
  [
    'no header, where years and ranks are no prices',
    'Pine,Low Tide,1977,1\nPine,High Tide,1979,2\nOak,Acorns,2001,3',
    ['Low Tide', 'High Tide', 'Acorns'],
  ],
  [
    'only links',
    'https://a.test/p/oak-bench\nhttps://a.test/Steel-Kettle/dp/B01ABCDEFG?utm_source=x\nhttps://a.test/12345',
    [
      'Oak bench | a.test/p/oak-bench',
      'Steel Kettle | a.test/Steel-Kettle/dp/B01ABCDEFG',
      'a.test | a.test/12345',
    ],
  ],
  [
    'one column',
    'title\nDune\n"Oak, Ash and Thorn"\nTotal Recall',
    ['Dune', 'Oak, Ash and Thorn', 'Total Recall'],
  ],
  [
    'headings in an unknown language',
    'Nimike,Maksaa,Osoite\nLamppu,20,https://a.test/1\nTuoli,35,https://a.test/2',
    ['Lamppu | 20 | a.test/1', 'Tuoli | 35 | a.test/2'],
  ],
  [
    'Russian headings, and a link with no scheme',
    'Название;Цена, руб.;Ссылка\nЛампа;1 299;a.test/lampa',
    ['Лампа | 1299 RUB | a.test/lampa'],
  ],
  [
    'unquoted commas in a name and a price',
    'name, price, url\nStool, alder, $1,299.00, https://a.test/s\nKettle, steel, $35, https://a.test/k',
    ['Stool, alder | 1299 USD | a.test/s', 'Kettle, steel | 35 USD | a.test/k'],
  ],
  [
    'rows narrower than the header',
    'name,price,url\nMug\nRug,https://a.test/rug\nPot,4,https://a.test/pot',
    ['Mug', 'Rug | a.test/rug', 'Pot | 4 | a.test/pot'],
  ],
  [
    'rows wider than the header',
    'name;url\nLamp;https://a.test/1;20\nStool;https://a.test/2;45',
    ['Lamp | 20 | a.test/1', 'Stool | 45 | a.test/2'],
  ],
  [
    'row numbers that the header leaves out',
    'name,price\n1,Lamp,20\n2,Stool,45',
    ['Lamp | 20', 'Stool | 45'],
  ],
  [
    'stray quotes',
    'Artist,Album\nPine,"Low" Tide\nElm,The 12" Mixes\nOak,"Acorns\nAsh,Keys',
    ['"Low" Tide', 'The 12" Mixes', '"Acorns', 'Keys'],
  ],
  [
    'a title that is a number',
    'Id,Title,Title Type,Year\n1,1917,movie,2019\n2,1984,movie,1984',
    ['1917', '1984'],
  ],
  [
    'items that are row numbers, and a sale on one',
    'Item,Description,Price,Sale Price,Shipping Cost\n1,Desk lamp,40,30,5\n2,Stool,45,,5',
    ['Desk lamp | 30', 'Stool | 45'],
  ],
  [
    'a name that is the wisher’s',
    'Name,Gift,Cost\nAnn,Lamp,20\nAnn,Stool,free',
    ['Lamp | 20', 'Stool | 0'],
  ],
  [
    'a database’s columns',
    'user_id,product_id,product_name,product_price,image_url,product_url\n1,101,Lamp,19.989999,https://i.test/1,https://a.test/1',
    ['Lamp | 19.99 | a.test/1'],
  ],
  [
    'a unit price beside a total',
    '"No.","Product Name","Unit Price","Qty","Total Price"\n"1","Lamp","£4.00","2","£8.00"\n"","","","Subtotal","£8.00"',
    ['Lamp | 4 GBP'],
  ],
  [
    'a second header, and a repeated one',
    'Item,Price\nLamp,20\nItem,Price\nRug,30\n\nLink,Title\nhttps://a.test/1,Dune',
    ['Lamp | 20', 'Rug | 30', 'Dune | a.test/1'],
  ],
  [
    'rows that head sections',
    'Item,Price,Qty\nHOME,,\nLamp,20,1\nRug,30,1\nTOOLS,,\nSaw,9,1\nAxe,9,1',
    ['Lamp | 20', 'Rug | 30', 'Saw | 9', 'Axe | 9'],
  ],
  [
    'a name in capitals with nothing beside it',
    'Item,Price,Qty\nLamp,20,1\nLEGO,,\nRug,30,1',
    ['Lamp | 20', 'LEGO', 'Rug | 30'],
  ],
  [
    'brackets that are no link',
    'Title,Price per copy\nDune [Blu-ray] (2021),9',
    ['Dune [Blu-ray] (2021) | 9'],
  ],
  [
    'article numbers, and a set’s name',
    'Item,Theme,Set name\n10294,Ships,Liner\n10182,Town,Corner café',
    ['Liner', 'Corner café'],
  ],
  [
    'decimal commas that nobody quoted',
    'Item,Price\nLamp,12,50\nRug,30\nPot,4,99',
    ['Lamp | 12.5', 'Rug | 30', 'Pot | 4.99'],
  ],
  [
    'a first wish with no price yet',
    'Bike stand,TBD\nPump,35.00\nTool,14.50',
    ['Bike stand', 'Pump | 35', 'Tool | 14.5'],
  ],
  [
    'as many placeholders as prices',
    'Bike stand,TBD\nPump,\nTool,14.50',
    ['Bike stand', 'Pump', 'Tool | 14.5'],
  ],
  [
    'a formula’s error in its first row',
    'Bike stand,#DIV/0!\nPump,35.00\nTool,14.50',
    ['Bike stand', 'Pump | 35', 'Tool | 14.5'],
  ],
  [
    'links in formulas',
    'Name;Price\n"=HYPERLINK(""https://a.test/s"";""The """"Low"""" stool"")";449\n=HYPERLINK("https://a.test/desk-lamp");40',
    ['The "Low" stool | 449 | a.test/s', 'Desk lamp | 40 | a.test/desk-lamp'],
  ],
  [
    'spaces after its commas, and none in its prices',
    'Lampe, 18,75 €\nSocken, 9,99 €\nBuch, 12 €',
    ['Lampe | 18.75 EUR', 'Socken | 9.99 EUR', 'Buch | 12 EUR'],
  ],
  ['a former price in a cell', 'Item,Price\nJacket,was $180 now $129', ['Jacket | 129 USD']],
  ['two offers for one wish', 'Item,Price,,Shop,Price\nLamp,20,,Pine,22', ['Lamp | 20']],
  [
    'Finnish headings',
    'Kauppa;Tuote;Hinta;Linkki\nPine Oy;Lamppu;20;a.test/1',
    ['Lamppu | 20 | a.test/1'],
  ],
  [
    'headings for groups of columns',
    'Details,Values,,,\nKitchen,Price,,Garden,Price\nKettle,20,,Trowel,5',
    ['Kettle | 20', 'Trowel | 5'],
  ],
  ['a named delimiter', 'sep=;\nItem;Price\nLamp, tall;20', ['Lamp, tall | 20']],
  [
    'a description beside a shop',
    'Omschrijving;Prijs;Winkel\nLamp;€ 79,95;Pine\nBoek;€ 20,-;Alder',
    ['Lamp | 79.95 EUR', 'Boek | 20 EUR'],
  ],
  ['a wish made of headings’ words', 'Item,Type\nLamp,Home\nGame,Console', ['Lamp', 'Game']],
])('reads a sheet with %s', (_, text, expected) => {
  expect(briefs(text, 'list.csv')).toEqual(expected);
});

test('pasted cells are a table without a file’s name to say so', () => {
  expect(briefs('Tides\tA Pine\t$12.00\nKnots\tB Oak\t$9.00')).toEqual([
    'Tides | 12 USD',
    'Knots | 9 USD',
  ]);
  expect(briefs('Item,Price\nLamp,20')).toEqual(['Lamp | 20']);
});

const SHELF = `Id\tList\tAuthor\tTitle\tOriginal price\tCurrent price\tPriority\tDate added\tOwned
4\tReading\tElm Press\tRiver Maps\t$30.00\t$21.50\t★★★\t14/02/2026\tno
5\tReading\tElm Press\t=Ropes\t$8.00\t$8.00\t★\t02/03/2026\tyes`;

test('a shop’s export fills every field that it has, and the rest goes to the notes', () => {
  const { wishes, questions } = read(SHELF);
  expect(wishes).toMatchObject([
    {
      list: 'Reading',
      fields: {
        name: 'River Maps',
        price: 21.5,
        brand: 'Elm Press',
        priority: 3,
        status: 'wanted',
        notes: 'Original price: $30.00',
      },
    },
    { fields: { name: '=Ropes', priority: 1, status: 'purchased' } },
  ]);
  expect(wishes.map(({ fields }) => dateToDay(new Date(fields.createdAt)))).toEqual([
    '2026-02-14',
    '2026-03-02',
  ]);
  expect(questions.map(({ id }) => id)).toEqual(['prices paid']);
  expect(readFields(SHELF, '', { keepExtras: false })[0].notes).toBeNull();
});

test('each row that seems no wish says why', () => {
  const text = 'Gifts 2027\n\nItem,Price\nLamp,20\n,5\n# Rug,9\nTotal,25';
  expect(read(text, 'a.csv').skipped).toEqual([
    { line: 1, text: 'Gifts 2027', reason: 'The title' },
    { line: 5, text: '5', reason: 'No name or link' },
    { line: 6, text: '# Rug, 9', reason: 'Reads as a remark' },
    { line: 7, text: 'Total, 25', reason: 'A sum' },
  ]);
});

test('what a field cannot hold is kept in the notes, with a remark', () => {
  const name = 'Very long '.repeat(15).trim();
  const [{ fields, remarks }] = read(`Item,Price,Link,Due\n${name},TBD,ftp://a.test/1,soon`).wishes;
  expect(fields).toMatchObject({ name: 'Very long '.repeat(12).trim(), price: null, url: null });
  expect(fields.notes).toBe(`${name}\nLink: ftp://a.test/1\nPrice: TBD\nDue: soon`);
  expect(remarks).toHaveLength(4);
});

test('cells that span lines keep their rows apart, however long the file', () => {
  const rows = Array.from({ length: 2000 }, (_, at) => `Wish ${at},"one\n""two"", three"`);
  const { wishes } = read(`Name,Notes\n${rows.join('\n')}`);
  expect(wishes.map(({ line, fields }) => [line, fields.name, fields.notes])).toEqual(
    rows.map((_, at) => [at + 2, `Wish ${at}`, 'one\n"two", three'])
  );
});

test.each<[string, string, object[]]>([
  [
    'comments on top',
    '# Exported: 2026-05-08\n# Source: Pine\nhttps://a.test/s, Stool, $45.00\nhttps://a.test/l, Lamp,',
    [
      { name: 'Stool', category: null },
      { name: 'Lamp', category: null },
    ],
  ],
  [
    'ids',
    'Moss Valley,412870,03/04/2026,y\nTin Harbour,298150,03/04/2026,y',
    [{ price: null }, { price: null }],
  ],
  [
    'short names',
    'XR7;Consoles;Pine;370.00\nSlate M2;Notebook;Alder;800.00\nmug;a;b;10.00',
    [{ name: 'XR7' }, { name: 'Slate M2' }, { name: 'mug' }],
  ],
  [
    'labelled sections',
    'Nr,Item,Price,Sum\n,Area: Kitchen,,30.00\n,Kettle,20.00,\n,Area: Garden,,5.00\n,Trowel,5.00,',
    [
      { name: 'Kettle', category: 'Kitchen' },
      { name: 'Trowel', category: 'Garden' },
    ],
  ],
  [
    'sums, and a date to come',
    'Artikel;Preis;Gekauft?;Datum\nLampe;40,00;FALSCH;24.12.2031\nStuhl;12,00;WAHR;\nZwischensumme;52,00;;\nInsgesamt;52,00;;',
    [{ status: 'wanted', notes: 'Datum: 24.12.2031' }, { status: 'purchased' }],
  ],
  [
    'quantities',
    'Item,Qty,Price,Total\nGlass,7,2.50,17.50\nChair,many,59,',
    [
      { quantity: 7, price: 2.5 },
      { quantity: 1, notes: 'Qty: many' },
    ],
  ],
  [
    'a total as its only price',
    'Item,Qty,Total\nGlass,7,17.50',
    [{ quantity: 7, price: 2.5, notes: null }],
  ],
  [
    'wide digits',
    'Name,Price\n急須,"１，２９９円"\n茶碗,"¥1，299"\nÇaydanlık,"118, 99 TL"',
    [{ price: 1299 }, { price: 1299 }, { price: 118.99 }],
  ],
  [
    'an amount paid',
    'Item,Amount paid,Status\nLamp,35,\nRug,20,Paused',
    [
      { status: 'purchased', paid: { amount: 35 } },
      { status: 'paused', notes: 'Amount paid: 20' },
    ],
  ],
  [
    'a photo as its only address',
    'Item,Link\nRing,https://a.test/ring.HEIC',
    [{ url: null, notes: 'Picture: https://a.test/ring.HEIC' }],
  ],
  [
    'a day that no calendar has',
    'Item,Added\nLamp,2026-02-30T10:00:00.000Z',
    [{ createdAt: null, notes: 'Added: 2026-02-30T10:00:00.000Z' }],
  ],
  [
    'two rows of headings',
    'Details,Values,,\nItem,Qty,Price,Total\nGlass,7,2.50E+00,17.50',
    [{ name: 'Glass', price: 2.5 }],
  ],
  [
    'a fence around it',
    '```csv\nXR7;Pine;370.00\nMug;Oak;10.00\n```',
    [{ name: 'XR7' }, { name: 'Mug' }],
  ],
  [
    'two lists side by side',
    'Kitchen,Price,,Garden,Price\nKettle,20,,Trowel,5\n,,,Hose,24',
    [
      { name: 'Kettle', price: 20, category: 'Kitchen' },
      { name: 'Trowel', price: 5, category: 'Garden' },
      { name: 'Hose', price: 24, category: 'Garden' },
    ],
  ],
  [
    'two lists under their titles, with no gap',
    'Kitchen,,Garden,\nItem,Cost,Item,Cost\nKettle,20,Trowel,5',
    [
      { name: 'Kettle', category: 'Kitchen' },
      { name: 'Trowel', category: 'Garden' },
    ],
  ],
  [
    'words and a second link in its Link cells',
    'Name,Link\nLamp,"https://a.test/l (blue, not red)"\nChair,"https://a.test/c\nhttps://b.test/c"\nRug,https://a.test/r;https://b.test/r',
    [
      { url: 'https://a.test/l', notes: 'blue, not red' },
      { url: 'https://a.test/c', notes: 'https://b.test/c' },
      { url: 'https://a.test/r', notes: 'https://b.test/r' },
    ],
  ],
  [
    'a size too long for its field',
    `Item,Size\nRug,${'wide '.repeat(30)}end`,
    [{ size: null, notes: `Size: ${'wide '.repeat(30)}end` }],
  ],
  [
    'a gap before its totals',
    'Item,Price,,Needed,Total\nKettle,20,,yes,20',
    [{ name: 'Kettle', price: 20 }],
  ],
  [
    'two lists, each with its prices first',
    'Price,Garden,,Price,Kitchen\n5,Trowel,,20,Kettle',
    [
      { name: 'Trowel', category: 'Garden' },
      { name: 'Kettle', category: 'Kitchen' },
    ],
  ],
  [
    'sums before its sections',
    'Sum,Price,Item\n20.00,,Area: Kitchen\n,20.00,Kettle',
    [{ name: 'Kettle', price: 20, category: 'Kitchen' }],
  ],
  [
    'an error among its ids',
    'Tin Harbour,298150\nMoss Valley,#DIV/0!\nKite,733020',
    [{ price: null }, { price: null }, { price: null }],
  ],
  ['a title like a section', 'Nr,Item,Price\n,Room: A Novel,9', [{ name: 'Room: A Novel' }]],
])('reads the fields of a sheet with %s', (_, text, expected) => {
  expect(readFields(text, 'list.csv')).toMatchObject(expected);
});

test.each(['**Area: Kitchen**', '<b>Area: Kitchen</b>&nbsp;'])('%s heads a section', (cell) => {
  expect(readFields(`Item,Price,Sum\n${cell},,20\nKettle,20,`, 'a.csv')).toMatchObject([
    { name: 'Kettle', category: 'Kitchen' },
  ]);
});

const GUESS = 'Its price is a guess: see Columns';

test.each([
  ['Lampe;18;75 €\nSocken;9;99 €\nBuch;12;50 €', [GUESS]],
  ['75 €, 18,Lampe\n99 €, 9,Socken\n50 €, 12,Buch', [GUESS]],
  ['Moss Valley,4128\nTin Harbour,2981', [GUESS]],
  ['Item,Amount\nScrews,50\nHinges,12', [GUESS]],
  ['Item,Price\nPen,30,12\nPot,4', ['It has more cells than its table has columns']],
  ['Lampe;18,75 €\nSocken;9,99 €', []],
  ['Item,Price,Qty\nLamp,20,12', []],
  ['Price,,Garden,Price\n20,,Trowel,5\n6,,Hose,24', [GUESS]],
  ['Item,Price,Currency\nChair,$8400,JPY', ['Its currency may be JPY']],
  ['Item,Price,Currency\nChair,$84,CAD', []],
])('a price that may be something else has a remark: %j', (text, remarks) => {
  expect(read(text, 'a.csv').wishes[0].remarks).toEqual(remarks);
});

test.each(['412870', '412,870', '412.870', '412\u202f870', '4.1287E+05'])(
  'the id %s is no price',
  (id) => {
    expect(briefs(`Moss Valley;${id}\nTin Harbour;${id}`)).toEqual(['Moss Valley', 'Tin Harbour']);
  }
);

test('a header of unknown words can be ticked as a wish', () => {
  expect(read('Lamp,ask Ann\nRug,30\nPot,40', 'a.csv').rows[0]).toMatchObject({
    reason: "The columns' headings",
    fields: { name: 'Lamp' },
  });
});

test.each([
  ['Item,Price (£),Sale price\nCoat,225,\nLoafers,175,122.50', 'GBP'],
  ['Item,Price (£),Sale price\nLoafers,175,122.50', 'GBP'],
  ['Item;Price\nLamp;18,75 €\nSofa;1.299', 'EUR'],
  ['Item,Price,Currency\nLamp,40,CHF\nRug,90,', 'CHF'],
  ['Lampe 49,-\nTeppich 89 €', 'EUR'],
  ['Item,Price\nLamp,£40\nRug,90 €\nMug,5', 'USD'],
  ['Item,Price\nLamp,40', 'USD'],
  ['Lamp 40 €\nSocks', 'USD'],
])('rows of %j that name no currency start in %s', (text, currency) => {
  expect(read(text).currency).toBe(currency);
  expect(read(text, '', { currency: 'CAD', currencyIsChosen: true }).currency).toBe('CAD');
});

test('a price with no sign follows the answer about the list’s sign', () => {
  const text = 'Item,Price\nSaw,40 kr\nAxe,90';
  const [{ id }] = read(text).questions;
  expect(read(text).currency).toBe('SEK');
  expect(read(text, '', { answers: { [id]: 'NOK' } }).currency).toBe('NOK');
});
