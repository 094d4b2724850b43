import { HEADING, jsonLd, offer, priceTags, product, read, STOOL_URL, TITLE } from './pages';

const STOOL = product({ offers: offer(29) });
const TEXT = JSON.stringify(STOOL);
const BENCH = product({ name: 'Ash bench', offers: offer(90) });
const SOLD_OUT = { availability: 'https://schema.org/OutOfStock' };

describe('JSON-LD', () => {
  it.each<[string, unknown]>([
    ['a graph', { '@graph': [{ '@type': 'WebSite', name: 'Pine' }, STOOL] }],
    ['an array', [[STOOL]]],
    ['a web page', { '@type': 'ItemPage', mainEntity: STOOL }],
    ['an offer of a product', offer(29, { itemOffered: product() })],
    [
      'any letter case',
      { '@type': 'product', Name: 'Oak stool', Offers: { Price: '29', PriceCurrency: 'eur' } },
    ],
    [
      'a full type address',
      product({ '@type': ['Thing', 'http://schema.org/Product'], offers: [offer('29.00')] }),
    ],
    ['a group', product({ '@type': 'ProductGroup', hasVariant: [product({ offers: offer(29) })] })],
    [
      'an aggregate offer',
      product({ offers: { lowPrice: 29, highPrice: 40, priceCurrency: 'EUR' } }),
    ],
    [
      'price specifications',
      product({
        offers: { priceSpecification: [offer(40, { priceType: 'StrikethroughPrice' }), offer(29)] },
      }),
    ],
    [
      'a sale price beside the usual one',
      product({ offers: offer(40, { priceSpecification: offer(29, { priceType: 'SalePrice' }) }) }),
    ],
    ['a reference', [product({ offers: { '@id': '#offer' } }), offer(29, { '@id': '#offer' })]],
    ['several products', [BENCH, STOOL]],
    ['two descriptions of one product', [product(), STOOL]],
    ['a sold-out variant', product({ offers: [offer(20, SOLD_OUT), offer(29)] })],
    ['a sold-out product beside another', [product({ offers: offer(29, SOLD_OUT) }), BENCH]],
    ['a comment wrapper', `<!--\n${TEXT}\n-->`],
    ['a CDATA wrapper', `/*<![CDATA[*/${TEXT}/*]]>*/`],
    [
      'raw newlines and stray commas',
      TEXT.replace('{', '{"description":"Oiled\nby hand",,').replace('}}', ',},};'),
    ],
    ['unescaped quotes', TEXT.replace('{', '{"description":"An 18" seat, "solid" oak",')],
    ['escaped quotes', TEXT.replace(/"/g, '&quot;')],
    ['two objects in a row', JSON.stringify(BENCH) + TEXT],
  ])('is read with %s', async (_, data) => {
    expect(await read(TITLE + jsonLd(data))).toMatchObject({
      title: 'Oak stool',
      price: 29,
      currency: 'EUR',
    });
  });

  it.each([
    ['text', { brand: 'Alder', image: '/a.jpg' }],
    ['objects', { brand: { name: 'Alder' }, image: [{ '@type': 'ImageObject', url: '/a.jpg' }] }],
    [
      'a maker',
      { brand: 'Unbranded', manufacturer: { name: 'Alder' }, image: ['/logo.png', '/a.jpg'] },
    ],
  ])('gives the brand and the image as %s', async (_, members) => {
    expect(await read(jsonLd(product(members)))).toMatchObject({
      brand: 'Alder',
      imageUrl: 'https://pine.test/a.jpg',
    });
  });

  it.each([
    ['a list', { '@type': 'ItemList', itemListElement: [{ item: BENCH }] }],
    ['a related product', product({ isRelatedTo: BENCH })],
    [
      'products unlike the title',
      [BENCH, { ...BENCH, name: 'Elm desk' }, { ...BENCH, name: 'Fir bed' }],
    ],
  ])('takes no price from %s', async (_, data) => {
    expect((await read(TITLE + jsonLd(data))).price).toBeNull();
  });

  it('is not read from a comment', async () => {
    expect(
      (await read(`${TITLE}<!-- ${jsonLd({ '@type': 'Product', offers: offer(29) })} -->`)).price
    ).toBeNull();
  });

  it('takes no number that the end of the page cut in two', async () => {
    const cut = jsonLd(product({ offers: offer(2900) })).split('00,')[0];
    expect(await read(TITLE + cut)).toMatchObject({ title: 'Oak stool', price: null });
  });
});

describe('variants', () => {
  const variants = jsonLd(
    product({
      offers: [
        offer(20, { url: '/p/stool?variant=1' }),
        offer(26, { url: '/p/stool?variant=2', sku: 'B' }),
      ],
    })
  );

  it.each([
    [{}, 20],
    [{ url: `${STOOL_URL}?variant=2` }, 26],
    [{ pastedUrl: `${STOOL_URL}?variant=2` }, 26],
    [{ pastedUrl: `${STOOL_URL}#b` }, 26],
    [{ url: `${STOOL_URL}?variant=22` }, 20],
  ])('the link %j chooses the one at %d', async (link, price) => {
    expect((await read(variants, link)).price).toBe(price);
  });

  it("the link outranks a tag that holds another variant's price", async () => {
    const html = priceTags('20', 'EUR') + variants;
    expect((await read(html, { url: `${STOOL_URL}?variant=2` })).price).toBe(26);
  });

  it('the one on show is taken where the link names none', async () => {
    expect((await read(`${variants}${HEADING}<p class="price">€26</p>`)).price).toBe(26);
  });
});

it.each([
  [{ '@type': 'Book', author: { name: 'Ada Reed' }, brand: 'Alder Press' }, 'Ada Reed'],
  [{ '@type': 'MusicAlbum', byArtist: { name: 'The Alders' } }, 'The Alders'],
  [{ author: { name: 'Site admin' } }, null],
  [{ brand: 'OEM' }, null],
])('the brand in %j is %s', async (members, brand) => {
  expect((await read(jsonLd(product({ ...members, offers: offer(8) })))).brand).toBe(brand);
});
