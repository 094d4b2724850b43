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

it.each(['<b>2995</b> €', '29 € <i>and 95 cents</i>'])(
  'a price in markup is not overruled by its own pieces in %s',
  async (pieces) => {
    expect(await read(HEADING + marked('29.95', shown(pieces)))).toMatchObject({
      price: 29.95,
      otherPrices: [],
    });
  }
);

describe('other prices', () => {
  it.each([
    ['with tax', priceTags('50', 'EUR') + shown('€60.00 inc. VAT'), 50, euros(60)],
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
      29,
      euros(35, 31),
    ],
    ['in another currency', data(29) + shown('£25'), 29, [{ price: 25, currency: 'GBP' }]],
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
