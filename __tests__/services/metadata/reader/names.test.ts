import { jsonLd, product, read, tags, TITLE } from './pages';

const titled = (title: string): string => tags({ 'og:title': title });

describe('the name', () => {
  it.each([
    'Oak stool | Pine',
    'Pine: Oak stool',
    'Pine.test - Oak stool',
    'Oak stool – The Pine Online Store',
    'Buy Oak stool online | Seating | Pine',
    'Oak stool at Pine',
    'Oak stool - Free shipping over $50',
    'Oak stool günstig online kaufen',
    'Купить Oak stool по низкой цене с доставкой',
    '[$29.00] Oak stool',
    'Save 20% on Oak stool',
    'Oak stool - $ 12.499',
    'US $2.50 30% OFF|Oak stool|Seating',
    '【楽天市場】Oak stool',
    'Oak stool-Pine.test',
  ])('in "%s" loses its padding', async (title) => {
    expect((await read(titled(title))).title).toBe('Oak stool');
  });

  it.each(['Oak stool - Black', 'Stool Quest: The Return', 'Stool Quest Online', 'Pine stool'])(
    '"%s" stays whole',
    async (title) => {
      expect((await read(titled(title))).title).toBe(title);
    }
  );

  it.each([
    ['the heading', 'Oak stool nyt edullisesti', '<h1>Oak stool <small>No. 5512</small></h1>'],
    ['a lesser heading', '[특가] Oak stool', '<h2>Oak stool</h2>'],
    ['the product data', 'Oak stool - Seating', jsonLd(product())],
  ])('is trimmed by %s', async (_, title, rest) => {
    expect((await read(titled(title) + rest)).title).toBe('Oak stool');
  });

  it("loses the name of the shop's account, and the heading its sales word", async () => {
    const html = tags({ 'og:title': 'Oak stool on Alder', 'twitter:site': '@alder' });
    expect((await read(`${html}<h1>Buy Oak stool</h1><h1>Buy the cushion</h1>`)).title).toBe(
      'Oak stool'
    );
  });

  it.each([
    [
      '<span>TORP</span> <span>Stool, oak, 45 cm</span>',
      'TORP Stool - oak - Pine',
      'TORP Stool, oak, 45 cm',
    ],
    ['<a href="/b">Alder Works</a><span>Oak stool</span>', 'Pine', 'Alder Works Oak stool'],
    ['H<sub>2</sub>O flask<sup>®</sup>', 'Pine', 'H2O flask®'],
    ['<i>New</i> Oak stool <b>€29</b>', 'Oak stool for €29 | Pine', 'Oak stool'],
    ['Oak stool <small>Item: 5512</small>', 'Pine', 'Oak stool'],
    ['Three-legged oak stool', 'Oak stool, three legs, cheap | Pine', 'Three-legged oak stool'],
    ['橡木三腳圓凳（小）', '橡木三腳圓凳特價中 | Pine', '橡木三腳圓凳（小）'],
  ])('is put together from the heading %s', async (heading, title, name) => {
    expect((await read(`<title>${title}</title><h1>${heading}</h1>`)).title).toBe(name);
  });

  it('stays as a plain og:title has it, though the heading says more', async () => {
    expect((await read(`${titled('Oak stool')}<h1>Oak stool deluxe</h1>`)).title).toBe('Oak stool');
  });

  it.each([
    ['a sentence that holds it', '<h1>How to oil your oak stool at home</h1><h1>Oak stool</h1>'],
    [
      "another product's tile",
      '<h2><a href="/p/2">Oak stool XL</a></h2><p class="product-name">Oak stool</p>',
    ],
  ])('is not %s', async (_, body) => {
    expect((await read(TITLE + body)).title).toBe('Oak stool');
  });

  it("is the heading that the link spells, where the title is the whole shop's", async () => {
    const html = '<title>Pine - made to last</title><h1>Seating</h1><h1>Low oak stool</h1>';
    expect((await read(html, { url: 'https://pine.test/low-oak-stool' })).title).toBe(
      'Low oak stool'
    );
  });

  it('is the part of the title that the address spells', async () => {
    const html = titled('Woodwork for the home | Oak stool');
    expect((await read(html, { url: 'https://pine.test/oak-stool' })).title).toBe('Oak stool');
  });

  it('is not cut down to a heading that holds only the category', async () => {
    const html = `${titled('Oak stool | Low seats')}<h1>Low seats</h1>`;
    expect((await read(html, { url: 'https://pine.test/oak-stool' })).title).toBe('Oak stool');
  });

  it('is not cut down to a heading that holds only the brand', async () => {
    const html = `${titled('Alder three-legged milking stool')}<h1>Alder</h1>`;
    expect((await read(html)).title).toBe('Alder three-legged milking stool');
  });

  it('is completed by the heading where the title was cut short', async () => {
    const html = `${titled('Oak stool with three…')}<h1>Oak stool with three legs</h1>`;
    expect((await read(html)).title).toBe('Oak stool with three legs');
  });

  it("is not the shop's slogan", async () => {
    const html = `${titled('Pine - furniture for life')}${TITLE}<h1>Oak stool</h1>`;
    expect((await read(html)).title).toBe('Oak stool');
  });

  it('is not the title of a drawing', async () => {
    expect((await read(`<svg><title>Basket</title><path/></svg>${TITLE}`)).title).toBe('Oak stool');
  });

  it('is cut at a word when over 120 characters', async () => {
    expect((await read(titled('wooden '.repeat(30)))).title).toBe('wooden '.repeat(17).trim());
  });

  it('is never cut inside a character', async () => {
    expect((await read(titled(`椅${'🇯🇵'.repeat(124)}`))).title).toBe(`椅${'🇯🇵'.repeat(119)}`);
  });
});

it('a title that is a list of keywords gives way to the heading', async () => {
  const html = '<meta property="og:title" content="seat, wood seat ,joiner ,"><h1>STOOL</h1>';
  expect((await read(html)).title).toBe('STOOL');
});

it.each([
  ['', { title: 'El faro', price: 12.5 }],
  ['<h2 class="product-title">La sal</h2>', { title: null }],
])(
  "an h2 that is called the product's name counts if it is the only one: %s",
  async (more, details) => {
    const html = `<title>Pine</title><meta property="og:image" content="/a.jpg">
    <h2 class="product-title">El faro</h2><p>12,50 €</p>${more}`;
    expect(await read(html)).toMatchObject(details);
  }
);

describe('a title that is written for search engines', () => {
  const PITCH = 'Hand-made seating for small kitchens';
  const DATA = jsonLd(product());
  const titled = (title: string): string =>
    `<title>${title} – Pine</title>${tags({ 'og:title': PITCH })}`;

  it.each([
    [
      'gives way to a heading that the data backs',
      `${titled(PITCH)}${DATA}<h1>Oak stool</h1>`,
      'Oak stool',
    ],
    ['holds against the data alone', titled(PITCH) + DATA, PITCH],
    [
      'is not assumed of a tag that the title does not repeat',
      `${titled('Seats')}${DATA}<h1>Oak stool</h1>`,
      PITCH,
    ],
    [
      "gives way to the data where it is the shop's slogan",
      tags({ 'og:title': 'Pine — Everyday goods' }) + DATA,
      'Oak stool',
    ],
  ])('%s', async (_, html, title) => {
    expect((await read(html)).title).toBe(title);
  });
});

it.each([
  '<h1><a href="/shop/alder-lane">Alder Lane Woodworks</a></h1>',
  '<header class="seller"><h1>Alder Lane Woodworks</h1></header>',
])("a seller's name in %s is not the product's", async (heading) => {
  const html = `<title>Oak stool - Alder Lane Woodworks</title>${heading}<h2 class="product-name">Oak stool</h2>`;
  expect((await read(html)).title).toBe('Oak stool');
});
