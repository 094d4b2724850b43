import { HEADING, jsonLd, offer, priceTags, product, read } from './pages';

describe('a stated price', () => {
  it.each([
    ['2.349 €', '', 2349, 'EUR'],
    ['3 480,50 zł', '', 3480.5, 'PLN'],
    ['8,400', 'JPY', 8400, 'JPY'],
    ['48,00', 'EUR', 48, 'EUR'],
    ['1.299,95', 'EUR', 1299.95, 'EUR'],
    ["1'299.50", 'CHF', 1299.5, 'CHF'],
    ['1,29,999', 'INR', 129999, 'INR'],
    ['49.990', 'CLP', 49990, 'CLP'],
    ['12.500', 'KWD', 12.5, 'KWD'],
    ['26.5000', 'USD', 26.5, 'USD'],
    ['19.999', 'USD', 20, 'USD'],
    ['1.005', 'USD', 1.01, 'USD'],
    ['Rs. 1,499', '', 1499, 'INR'],
    ['R$ 59,90', '', 59.9, 'BRL'],
    ['$20 CAD', '', 20, 'CAD'],
    ['1 299 рублей', '', 1299, 'RUB'],
    ['29€99', '', 29.99, 'EUR'],
    ['١٢٠ د.إ', '', 120, 'AED'],
    ['10', 'RUR', 10, 'RUB'],
    ['10', 'eur', 10, 'EUR'],
    ['10', '€', 10, 'EUR'],
    ['10', '', 10, null],
    ['118, 99 TL', '', 118.99, 'TRY'],
    ['1.118 ,99 €', '', 1118.99, 'EUR'],
  ])('"%s" in "%s" is %d %s', async (amount, written, price, currency) => {
    expect(await read(priceTags(amount, written))).toMatchObject({ price, currency });
  });

  it.each(['0', '0.001', '-5', '1e3', 'Call us', '1.2.3', '9'.repeat(13)])(
    '"%s" is no price, and takes its currency with it',
    async (amount) => {
      expect(await read(HEADING + priceTags(amount, 'EUR'))).toMatchObject({
        price: null,
        currency: null,
      });
    }
  );

  it.each([
    ['1.299', 1299],
    ['140.000', 140],
  ])('"%s" is %d euros on a page whose language groups with a dot', async (amount, price) => {
    expect((await read(`<html lang="de">${priceTags(amount, 'EUR')}`)).price).toBe(price);
  });

  it.each([
    ['a tag', priceTags('750', 'HRK')],
    ['its own text', priceTags('750 HRK')],
    ['data', jsonLd(product({ offers: offer(750, { priceCurrency: 'BTC' }) }))],
    ['a tag, and is shown bare', `${priceTags('750', 'HRK')}<p class="price">750</p>`],
    ['the text beside it', '<p><b class="price">750</b> <i>kn</i></p>'],
  ])('is left out where %s names a currency that the app lacks', async (_, html) => {
    expect(await read(HEADING + html)).toMatchObject({ price: null, currency: null });
  });

  it('in a currency that the app lacks gives way to one that it has', async () => {
    const html = `${priceTags('750', 'HRK')}${HEADING}<p class="price">99,54 €</p>`;
    expect(await read(html)).toMatchObject({ price: 99.54, currency: 'EUR' });
  });

  it('takes a missing currency from the price on show', async () => {
    const html = `${priceTags('29')}${HEADING}<p>£29.00</p>`;
    expect(await read(html)).toMatchObject({ price: 29, currency: 'GBP' });
  });
});

describe('a sign that several currencies share', () => {
  it.each([
    ['$29', 'https://pine.test/s', '', 'USD'],
    ['$29', 'https://pine.com.au/s', '', 'AUD'],
    ['$29', 'https://pine.co/s', '', 'USD'],
    ['$29', 'https://pine.test/s', '<html lang="en"><script>t = "購物"</script>', 'USD'],
    ['$29', 'https://pine.test/en-ca/s', '', 'CAD'],
    ['$29', 'https://pine.test/s', '<html lang="es-MX">', 'MXN'],
    ['$29', 'https://pine.test/s', '<script>shop = { currency: "NZD" }</script>', 'NZD'],
    ['299 kr', 'https://pine.dk/s', '', 'DKK'],
    ['299,- kr', 'https://pine.test/s', '<html lang="nb">', 'NOK'],
    ['¥299', 'https://pine.test/s', '<html lang="zh">', 'CNY'],
    ['￥299', 'https://pine.test/s', '<html lang="ja">', 'JPY'],
  ])('in "%s" at %s %s is %s', async (price, url, head, currency) => {
    expect(await read(`${head}${HEADING}<p>${price}</p>`, { url })).toMatchObject({ currency });
  });
});

describe('the price on show', () => {
  it.each([
    '<s>€40</s> <span>€29</span>',
    '<span style="text-decoration: line-through">€40</span> <b>€29</b>',
    '<span class="price--compare">€40</span><span class="price">€29</span>',
    '<div><span class="x1">€40</span> <span class="x2">€29</span></div>',
    '<p>Was €40, now €29</p>',
    '<p>Save €11</p><p>€29</p>',
    '<p>Price: €40</p><p>Saving: €11</p><p>You pay: €29</p>',
    '<p>€5.80 / kg</p><p>€29</p>',
    '<p><b>€2.50</b><i>/month</i></p><p>€29</p>',
    '<p>4 payments of €7.25</p><p>€29</p>',
    '<p>Free delivery over €50</p><p>€29</p>',
    '<p>€24.17 excl. VAT</p><p>€29 incl. VAT</p>',
    '<p>€29 – €35</p>',
    '<p><b>Size 42</b><b>€29</b></p>',
    '<p><b>Size 42</b> <b>29 €</b></p>',
    '<p>29 € inkl. gesetzl. MwSt. zzgl. Versand</p>',
    '<p><i>Free delivery and returns</i> <b>€29</b></p>',
    '<p>Discount price: €29</p>',
    '<p class="list-price">PVP: €29</p>',
    '<p class="price--with-savings">€29</p>',
    '<p>29,00 eur</p>',
    '<p>€29 <i>/</i> <i>each</i></p>',
    '<p>€58 <i>/</i> <i>kg</i></p><p>€29</p>',
    '<p><b class="price-including-tax">€29</b><b class="price-excluding-tax">€24</b></p>',
    '<p>€2.50 × 12</p><p>€29</p>',
    '<p>Pack of 2, 29 €</p>',
    '<div class="related-products"><p class="price">€9</p></div><p>€29</p>',
    '<a href="/p/bench"><p class="price">€9</p></a><p>€29</p>',
    '<p style="display:none">€35</p><ul><li>Oak<li>Oiled<li>Small<li>Light</ul><p>€29</p>',
    '<p><span>€</span><span>29</span></p>',
    '<p><span>29</span><span>,-</span> <span>€</span></p>',
    '<p>€<!-- -->29</p>',
  ])('is 29 in %s', async (body) => {
    expect(await read(HEADING + body)).toMatchObject({ price: 29, currency: 'EUR' });
  });

  it.each([
    '$<strong>1,029</strong><sup>.95</sup>',
    '<span>$</span><span>1,029<span>.</span></span><span>95</span>',
    '<span>1.029</span> <sup>95</sup> <span>€</span>',
    '<span>1 029</span><sup>€95</sup>',
    'Fiyat: 1.029, 95 TL',
  ])('is put together from %s', async (parts) => {
    expect((await read(`${HEADING}<p>${parts}</p>`)).price).toBe(1029.95);
  });

  it.each([
    '<p>Sold out</p><del>€40</del>',
    '<p>Shipping: €4.90</p>',
    '<p>45 cm high, 3 legs</p>',
    '<p>2 ft</p>',
    '<p>The first one cost us just €12 to make, back in the old workshop.</p>',
    '<footer><p class="price">€9</p></footer>',
  ])('is absent from %s', async (body) => {
    expect((await read(HEADING + body)).price).toBeNull();
  });

  it('takes no word of the name as its label', async () => {
    expect((await read('<div><h1>Gift card holder</h1><p>€29</p></div>')).price).toBe(29);
  });

  it('may have its sign drawn by an icon font', async () => {
    expect(
      (await read(`${HEADING}<p><b class="price">1 299</b><i class="rub">i</i></p>`)).price
    ).toBe(1299);
  });

  it('is found by a name that is in no heading', async () => {
    const html = '<title>Oak stool | Pine</title><div>Oak stool</div><div>€29</div>';
    expect((await read(html)).price).toBe(29);
  });
});

test('prices under a heading for other products are not taken', async () => {
  const others = '<h2>You may also like</h2><p>Ash table</p><span class="price">$300</span>';
  const details = await read(`${HEADING}<p>Sold out</p><section>${others}</section>`);
  expect(details.price).toBeNull();
});

test.each([
  ['加入購物車', 'TWD'],
  ['加入购物车', 'CNY'],
])('元 beside %s is %s', async (button, currency) => {
  const page = `<html lang="zh">${HEADING}<p class="price">294元</p><button>${button}</button>`;
  expect(await read(page)).toMatchObject({ price: 294, currency });
});

it.each([
  ['', 89],
  ['<h3>Ash bench</h3>', null],
  ['<a href="/p/bench">Ash bench</a>', null],
])('a "product card" with "%s" and a buy button gives %s', async (name, price) => {
  const card = `<div class="product-card">${name}<span class="price">€89</span><button>Add to cart</button></div>`;
  expect((await read(HEADING + card)).price).toBe(price);
});
