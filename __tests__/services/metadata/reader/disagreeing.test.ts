import { HEADING, jsonLd, lines, offer, priceTags, product, read, STOOL_URL, tags } from './pages';

const data = (price: string | number, members = {}): string =>
  jsonLd(product({ offers: offer(price, members) }));
const shown = (text: string): string => `<p class="price">${text}</p>`;
const marked = (amount: string, body: string): string =>
  `<main itemscope itemtype="https://schema.org/Product"><b itemprop="name">Oak stool</b>
  <div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
  <meta itemprop="price" content="${amount}"><meta itemprop="priceCurrency" content="EUR">${body}</div></main>`;
const SALE = tags({ 'product:sale_price:amount': '29' }) + priceTags('40', 'EUR');
const euros = (...prices: number[]) => prices.map((price) => ({ price, currency: 'EUR' }));

describe('a stated price that the page itself corrects', () => {
  it.each([
    ['by its sale tag', SALE],
    [
      'by showing that the sale is over',
      tags({ 'product:sale_price:amount': '19' }) + priceTags('29', 'EUR') + shown('€29'),
    ],
    ['by striking it out', marked('40', '<s>40 €</s> <b class="price">29 €</b>')],
    [
      'by calling it the regular one',
      `${data(40)}<p class="regular-price">€40</p><p class="current-price">€29</p>`,
    ],
    ['by calling it the old one', data(40) + shown('Was €40, now €29')],
    [
      'by striking it out in its data',
      priceTags('40', 'EUR') +
        data(29, { priceSpecification: offer(40, { priceType: 'ListPrice' }) }),
    ],
    ['by showing that it has three decimals', data('29,000') + shown('29,00 €')],
    ['by showing that it counts cents', data(2900) + shown('€29.00')],
  ])('%s is 29, and nothing else is offered', async (_, html) => {
    expect(await read(HEADING + html)).toMatchObject({
      price: 29,
      currency: 'EUR',
      otherPrices: [],
    });
  });

  it('by showing that its dot parts thousands', async () => {
    expect((await read(HEADING + data(1.299) + shown('1.299 €'))).price).toBe(1299);
  });

  it.each([
    ['', null],
    [shown('€29'), 29],
  ])('for a discontinued product needs the page to show it: "%s"', async (body, price) => {
    const html = data(29, { availability: 'https://schema.org/Discontinued' });
    expect((await read(HEADING + html + body)).price).toBe(price);
  });
});

it.each([data(40), ''])("a regular price holds beside a members' price: %s", async (stated) => {
  const html = `${stated}${shown('Regular price €40')}${shown('€36 for club members')}`;
  expect((await read(HEADING + html)).price).toBe(40);
});

it.each([
  ['a $50', 'USD'],
  ['A $50', 'AUD'],
])('"%s" is in %s', async (text, currency) => {
  expect((await read(HEADING + shown(text))).currency).toBe(currency);
});

it.each(['<b>2995</b> €', '29 € <i>and 95 cents</i>'])(
  'a price in markup is not overruled by its own pieces in %s',
  async (pieces) => {
    expect(await read(HEADING + marked('29.95', shown(pieces)))).toMatchObject({
      price: 29.95,
      otherPrices: [],
    });
  }
);

describe('a stated price that the page shows nowhere', () => {
  const FAR = `${lines(14)}<p class="price">€29</p>`;
  const REST = lines(300) + ' '.repeat(20_000);
  const SETTLED = jsonLd(product({ image: '/a.jpg', brand: 'Alder', offers: offer(64) }));

  it.each([
    ['a tag', priceTags('64', 'EUR') + shown('29,00 €')],
    ['data', data(64) + shown('29,00 €')],
    [
      'a tag, where the data backs a price that is less clear',
      priceTags('64', 'EUR') + data(29) + FAR,
    ],
    ['data, on a long page', SETTLED + shown('€29') + REST],
  ])('gives way and is offered, in %s', async (_, html) => {
    expect(await read(HEADING + html)).toMatchObject({ price: 29, otherPrices: euros(64) });
  });

  it.each([
    ['shows no price', data(64)],
    ['shows another, but not clearly', data(64) + FAR],
    ["shows only an accessory's", data(64) + shown('€9')],
    ['is sold out', data(64, { availability: 'SoldOut' }) + shown('€29')],
    ['shows it too, far below', `${SETTLED}${shown('€29')}${REST}<p>64,00 €</p>`],
  ])('holds where the page %s', async (_, html) => {
    expect((await read(HEADING + html)).price).toBe(64);
  });

  it.each([
    '<p>Ilmainen toimitus yli 60 €</p>',
    '<p>You are <b class="money">€50</b> away from a gift</p>',
    '<p class="price">€58 Member price</p>',
    '<p>55€以上で送料無料</p>',
    '<p class="price" hidden>€58</p>',
  ])('holds alone where a script has yet to draw it, beside %s', async (other) => {
    const html = `${HEADING}${data(64)}${other}<button>Add to cart</button>`;
    expect(await read(html)).toMatchObject({ price: 64, otherPrices: [] });
  });

  it('gives way to a far lower one where its number is that of another currency', async () => {
    const html = data(549.56) + shown('€132.34') + '<p>549.56 AED</p>';
    expect((await read(HEADING + html)).price).toBe(132.34);
  });

  it("gives way to the one in the shopper's currency", async () => {
    const html = `${priceTags('31.00', 'USD')}<p class="price">€22.40+ <s>€28.00+</s></p>${HEADING}`;
    expect(await read(html)).toMatchObject({ price: 22.4, currency: 'EUR' });
  });
});

describe("an amount that is not the product's is neither filled nor offered", () => {
  const range = { '@type': 'AggregateOffer', lowPrice: 12, highPrice: 40, priceCurrency: 'EUR' };
  const size = (name: string, price: string, state = ''): string =>
    `<li ${state}><span>${name}</span> <span class="price">${price}</span></li>`;

  it.each([
    ['an instalment', `<p><span>10x de</span> <b class="price">€2,90</b></p>${shown('€29')}`],
    [
      'an instalment with its sign apart',
      `${shown('€29')}<p><i>12x</i> <b><i>€</i><i>2,90</i></b></p>`,
    ],
    ['a used copy', `${jsonLd(product({ offers: range }))}${shown('€29')}<p>Used from €12</p>`],
    ['another size', `<ul>${size('Low', '€19')}${size('Tall', '€29', 'aria-checked="true"')}</ul>`],
    [
      'another size, by its radio button',
      `<input type="radio"><label>Low <b>€19</b></label><input type="radio" checked><label>Tall <b>€29</b></label>`,
    ],
    [
      'an extra to tick',
      `<label><input type="checkbox"> Care plan <b class="price">€9</b></label>${shown('€29')}`,
    ],
    [
      'a plan, on a page that shows no price',
      `${data(29)}<label>2 years <b class="price">€9</b></label>`,
    ],
    [
      "a tile's",
      `${data(29)}<div><a href="/b"><img src="/b.jpg"></a><a href="/b">Ash bench</a>${shown('€90')}</div>`,
    ],
  ])('%s', async (_, html) => {
    expect(await read(HEADING + html)).toMatchObject({ price: 29, otherPrices: [] });
  });

  it.each([
    '<div><a href="/brands/alder"><img src="/l.png"></a><a href="/brands/alder">Alder</a><b>€29</b></div>',
    '<div><a href="/reviews">12 reviews</a><b>€29</b></div>',
    '<label>Price: <b>€29</b></label>',
    '<div><h2>A novel</h2><a href="/author/ona">Ona Brisel</a><b>€29</b></div>',
    '<ul><li class="stars active">4.5</li><li class="price">€29</li></ul>',
    '<p>Pack of 4 <b>€29</b></p><p>Free shipping over €116</p>',
    '<p>Used <b>€29</b></p><s>€40</s>',
  ])('but the price is read in %s', async (html) => {
    expect((await read(HEADING + html)).price).toBe(29);
  });
});

describe('a price without and with tax', () => {
  const LINES = [
    shown('110.00 excl. VAT, 130.90 incl. VAT'),
    shown('€110.00 excl. VAT, €130.90 incl. VAT'),
    shown('Excl. VAT: €110.00 Incl. VAT: €130.90'),
    shown('<b>€110.00</b> <i>excl. VAT</i> <b>€130.90</b> <i>incl. VAT</i>'),
    shown('€130.90') + shown('(€110.00 netto)'),
  ];

  it.each(LINES)('are two prices in %s', async (line) => {
    expect(await read(HEADING + data(110) + line)).toMatchObject({
      price: 110,
      otherPrices: euros(130.9),
    });
    expect(await read(HEADING + data(130.9) + line)).toMatchObject({
      price: 130.9,
      otherPrices: euros(110),
    });
    expect((await read(HEADING + line)).price).toBe(130.9);
  });
});

describe('other prices', () => {
  it.each([
    ['with tax', priceTags('50', 'EUR') + shown('€60.00 inc. VAT'), 60, euros(50)],
    [
      'with tax, beside the one without',
      data(50) + shown('€50') + '<p>€60 incl. VAT</p>',
      50,
      euros(60),
    ],
    ['in the data', priceTags('29', 'EUR') + data(31), 29, euros(31)],
    [
      'as shown and in the data',
      priceTags('29', 'EUR') + data(31) + shown('€35'),
      35,
      euros(29, 31),
    ],
    ['in another currency', data(29) + shown('£25'), 25, euros(29)],
    ['in two currencies', data(29) + shown('29 € / 125 zł'), 29, [{ price: 125, currency: 'PLN' }]],
    ['in markup that the page overrules', marked('24', shown('29 €')), 29, euros(24)],
    [
      'beside the one that a script has too',
      `<p>€35</p>${lines(3)}<p>€29</p><script>p = { name: "Oak stool", price: 29 }</script>`,
      29,
      euros(35),
    ],
  ])('are offered %s', async (_, html, price, otherPrices) => {
    expect(await read(HEADING + html)).toMatchObject({ price, otherPrices });
  });

  it('are three at most', async () => {
    const html = ['€20', '€21', '€22', '€23', '€24'].map(shown).join('');
    expect(await read(HEADING + html)).toMatchObject({ price: 20, otherPrices: euros(21, 22, 23) });
  });

  it.each([
    ['says the same everywhere', priceTags('29', 'EUR') + data('29.00') + shown('29,00 €')],
    [
      'has other variants',
      priceTags('29', 'EUR') + jsonLd(product({ offers: [offer(20), offer(29)] })),
    ],
    ['shows a former price and a fee', `${data(29)}<s>€40</s>${shown('€29')}<p>Delivery €5</p>`],
    [
      'shows other products',
      `${data(29)}${shown('€29')}<div class="related">${shown('€90')}</div>`,
    ],
    ['writes a shared sign', data(29, { priceCurrency: 'CAD' }) + shown('$29')],
  ])('are not offered on a page that %s', async (_, html) => {
    expect(await read(HEADING + html)).toMatchObject({ price: 29, otherPrices: [] });
  });

  it("leave out the first variant's, which a page shows until its script runs", async () => {
    const html = jsonLd(product({ offers: [offer(20, { sku: 'a' }), offer(26, { sku: 'b' })] }));
    expect(await read(HEADING + html + shown('€20'), { url: `${STOOL_URL}?sku=b` })).toMatchObject({
      price: 26,
      otherPrices: [],
    });
  });
});

it.each(['Precio habitual', 'Regular price', 'Usually'])(
  'a price on show that is labelled "%s" does not supersede the stated sale price',
  async (label) => {
    const html = `${priceTags('99', 'EUR')}${HEADING}<p>${label} <span class="price">129,00 €</span></p>`;
    expect((await read(html)).price).toBe(99);
  }
);

it.each(['', priceTags('25.20', 'USD')])(
  'a one-time price goes before a selected subscription, in case %#',
  async (stated) => {
    const form = `<label><input type="radio" checked> Subscribe and save <span class="price">$25.20</span></label>
    <label><input type="radio"> One-time purchase <span class="price">$28.00</span></label>`;
    expect((await read(stated + HEADING + form)).price).toBe(28);
  }
);
