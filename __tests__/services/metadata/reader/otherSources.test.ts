import { HEADING, read, STOOL_URL, tags, TITLE } from './pages';

const DETAILS = {
  title: 'Oak stool',
  imageUrl: 'https://pine.test/a.jpg',
  price: 29.5,
  currency: 'EUR',
  brand: 'Alder',
};
const DATA = { name: 'Oak stool', brand: 'Alder', image: '/a.jpg', price: 29.5, currency: 'EUR' };
const script = (code: string): string => `${TITLE}<script>${code}</script>`;

describe('each further source', () => {
  it.each([
    [
      'microdata',
      `${TITLE}<div itemscope itemtype="https://schema.org/Product">
        <p itemprop="brand" itemscope itemtype="https://schema.org/Brand"><b itemprop="name">Alder</b></p>
        <p itemprop="name">Oak stool</p><link itemprop="image" href="/a.jpg">
        <div itemscope itemtype="https://schema.org/Product"><b itemprop="name">Ash bench</b><b itemprop="price">90</b></div>
        <div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
          <del itemprop="price">40</del><span itemProp="price">29<sup>50</sup></span>
          <meta itemprop="priceCurrency" content="EUR">
        </div></div>`,
    ],
    [
      'RDFa',
      `<div vocab="https://schema.org/" typeof="Product"><p property="name">Oak stool</p>
        <link property="image" href="/a.jpg"><p property="schema:brand">Alder</p>
        <p property="offers" typeof="Offer"><b property="price" content="29.50"></b><b property="priceCurrency">EUR</b></p></div>`,
    ],
    [
      'product tags',
      TITLE +
        tags({
          'og:image:url': '/a.jpg',
          'og:price:amount': '29,50',
          'og:price:currency': 'EUR',
          'product:brand': 'Alder',
        }),
    ],
    [
      'a Twitter card',
      tags({
        'twitter:title': 'Oak stool',
        'twitter:image': '/a.jpg',
        'twitter:label1': 'Price',
        'twitter:data1': '€29.50',
        'twitter:label2': 'Brand',
        'twitter:data2': 'Alder',
      }),
    ],
    [
      'a data layer',
      script(`dataLayer.push({ items: [{ item_name: 'Ash bench', price: 90 },
        { item_name: 'Oak stool', item_brand: 'Alder', image: '/a.jpg', price: '29.50', currency: 'EUR' }] });`),
    ],
    [
      'app state',
      script(
        JSON.stringify({
          props: { product: { ...DATA, price: { current: { centAmount: 2950 } } } },
        })
      ),
    ],
    [
      'state inside a string',
      script(`self.__next_f.push([1,${JSON.stringify(JSON.stringify(DATA))}])`),
    ],
    [
      'state inside an attribute',
      `${TITLE}<div data-product="${JSON.stringify(DATA).replace(/"/g, '&quot;')}">`,
    ],
    [
      'the visible page',
      `<img src="/a.jpg" alt="Oak stool">${HEADING}<p>29,50 €</p><table><tr><th>Marke<td>Alder</table>`,
    ],
  ])('%s gives every detail', async (_, html) => {
    expect(await read(html)).toMatchObject(DETAILS);
  });

  it('microdata about another product is left alone', async () => {
    const tile =
      '<p itemscope itemtype="https://schema.org/Product"><b itemprop="name">Ash bench</b><meta itemprop="price" content="90">';
    expect(await read(TITLE + tile)).toMatchObject({ title: 'Oak stool', price: null });
  });

  it('a microdata price outside any product is taken', async () => {
    expect((await read(`${TITLE}<meta itemprop="price" content="29">`)).price).toBe(29);
  });

  it('an og:price that the page does not show gives way to the one that it does', async () => {
    const html = `${tags({ 'og:price:amount': '12' })}${HEADING}<p class="price">€29</p>`;
    expect((await read(html)).price).toBe(29);
  });

  it.each([
    ['', null],
    ['<option>29.00</option>', 29],
  ])('a whole number that may count cents needs the page to say so: "%s"', async (shown, price) => {
    expect((await read(script('p = { name: "Oak stool", price: 2900 }') + shown)).price).toBe(
      price
    );
  });
});

describe('a price in a script that does not name the product', () => {
  const PRODUCT = tags({ 'og:type': 'product' });

  it.each([
    [PRODUCT, `a = { "productPrice": "29.50" }; b = { ecomm_totalvalue: 29.5, price: 0 }`, 29.5],
    [PRODUCT, 'a = [{ price: 29.50 }, { price: 9.00 }]', null],
    [PRODUCT, 'a = { price: 2950 }', null],
    ['', 'a = { price: 29.50 }', null],
  ])(
    'counts if a product page has just one, with its cents: case %#',
    async (head, code, price) => {
      expect((await read(head + script(code))).price).toBe(price);
    }
  );
});

describe('Shopify', () => {
  const html = script(`Shopify.currency = {"active":"CAD","rate":"1.0"};
    var meta = {"product":{"vendor":"Alder","variants":[{"id":11,"price":2000},{"id":12,"price":2650}]}};`);

  it.each([
    ['', 20],
    ['?variant=12', 26.5],
  ])('gives the price for "%s"', async (query, price) => {
    expect(await read(html, { url: STOOL_URL + query })).toMatchObject({
      price,
      currency: 'CAD',
      brand: 'Alder',
    });
  });
});

describe('the largest shops', () => {
  const amazon = (price: string): Promise<unknown> =>
    read(
      `<title>Amazon.de: Oak stool : Home</title><h1><span id="productTitle"> Oak stool </span></h1>
      <a id="bylineInfo">Visit the Alder Store</a><p class="a-price">9,99 €</p>${price}
      <img id="landingImage" src="/s.jpg" data-old-hires="https://pine.test/a.jpg">`,
      { url: 'https://www.amazon.de/dp/A1' }
    );

  it('Amazon is read by its own rules', async () => {
    const price = `<div id="corePriceDisplay_desktop_feature_div"><span class="a-price priceToPay">
      <span>29<span>,</span></span><span>50</span><span>€</span></span></div>`;
    expect(await amazon(price)).toMatchObject(DETAILS);
  });

  it('Amazon has no price where its own block has none', async () => {
    expect(await amazon('')).toMatchObject({ title: 'Oak stool', price: null });
  });

  it('eBay is read by its own rules', async () => {
    const html = `<div class="x-price-primary"><span>US $29.50</span></div><h1 class="x-item-title__mainTitle">Oak stool</h1>`;
    expect(await read(html, { url: 'https://www.ebay.com/itm/1' })).toMatchObject({
      title: 'Oak stool',
      price: 29.5,
      currency: 'USD',
    });
  });
});

describe('the brand', () => {
  const SHOP_AS_BRAND = tags({ 'product:brand': 'Pine' });

  it.each([
    [`<p class="product__vendor">Alder</p>${HEADING}`, 'Alder'],
    [`${HEADING}<a href="/brands/alder">Alder</a>`, 'Alder'],
    [`${HEADING}<li>Brand: Alder</li>`, 'Alder'],
    [
      '<title>Alder stool</title><script>a = { brand: "Birch" }; b = { brand: "Alder" }</script>',
      'Alder',
    ],
    ['<title>Pine stool No. 2</title>', 'Pine'],
    [`${HEADING}<p>Every Pine Oak stool is signed.</p>`, 'Pine'],
    [`${TITLE}<h1><a href="/a">Alder</a> Oak stool</h1>`, 'Alder'],
    [`${HEADING}<a href="/brand/alder"><img src="/l.png" alt="Alder logo"></a>`, 'Alder'],
    [
      '<title>Alder stool</title><nav><a href="/brands/birch">Birch</a><a href="/brands/alder">Alder</a></nav>',
      'Alder',
    ],
    [`${script('page = { product_brand: ["Alder"] }')}<p>Made by Alder</p>`, 'Alder'],
    [script('settings = { brand: "Storefront" }'), null],
    [`${script('texts = { "Brand": "Varumärke" }')}<p>Varumärke</p>`, null],
    [`${HEADING}<meta itemprop="brand" content="$metabrand">`, null],
    [`${HEADING}<p>Designer</p><p>Ansa Verlo</p>`, null],
    ['<title>Oak stool</title><nav><a href="/brands/alder/oak">Oak</a></nav>', null],
    [script('a = { brand: "Birch" }; b = { brand: "Alder" }'), null],
    [
      `${SHOP_AS_BRAND}<title>Alder stool</title><h1>Stool</h1><dl><dt>Hersteller<dd>Alder</dl>`,
      'Alder',
    ],
    [`${SHOP_AS_BRAND}${HEADING}<dl><dt>Hersteller<dd>Holzwerk Nord GmbH</dl>`, 'Pine'],
    [`${SHOP_AS_BRAND}${HEADING}<div><span>Designer</span><p>Ansa Verlo</p></div>`, 'Pine'],
    [`${SHOP_AS_BRAND}${HEADING}`, 'Pine'],
    ['<title>Alder Oak stool</title><h3>Alder</h3><h1>Oak stool</h1>', 'Alder'],
    [`${TITLE}<meta itemprop="brand" content="Alder">`, 'Alder'],
    ['<title>Alder stool</title><div><a href="/a">Alder</a><h1>Alder stool</h1></div>', 'Alder'],
    [`${TITLE}<div><a href="/">Home</a><a href="/oak">Oak</a><h1>Oak stool</h1></div>`, null],
    [script('track({ item_id: 1, item_brand: "Pine" })'), 'Pine'],
    [script('site = { brand: "Pine" }'), null],
    [`${script('a = { brand: "visa" }; b = { brand: "Alder" }')}<p>By Alder</p>`, 'Alder'],
    [tags({ 'product:brand': 'pine-dev' }) + HEADING, 'Pine'],
    [`${tags({ 'product:brand': 'Pine Kids' })}${HEADING}<p>Pine Kids</p>`, 'Pine Kids'],
    [HEADING, null],
    [`<a class="navbar-brand">Pine</a>${HEADING}`, null],
  ])('in %s is %s', async (html, brand) => {
    expect((await read(html)).brand).toBe(brand);
  });
});
