import fc from 'fast-check';
import { HEADING, jsonLd, offer, priceTags, product, read, tags } from './pages';

const URL = 'https://pine.test/products/oak-stool';
const SOLD_OUT = { availability: 'https://schema.org/OutOfStock' };
const IN_STOCK = { availability: 'https://schema.org/InStock' };

const readAt = (html: string, query = '') => read(HEADING + html, { url: URL + query });

/** Each variant as "size | colour | price | stock", with "-" for null. */
async function list(html: string, query = '') {
  return (await readAt(html, query)).variants.map(({ size, color, price, inStock }) =>
    [size, color, price, inStock].map((value) => value ?? '-').join(' | ')
  );
}

const group = (hasVariant: object[], members = {}) =>
  jsonLd(product({ '@type': 'ProductGroup', hasVariant, ...members }));
const member = (id: number, members: object, price = 20, terms = {}) =>
  product({ ...members, offers: offer(price, { url: `${URL}?variant=${id}`, ...terms }) });
const named = (...names: string[]) => names.map((name, id) => member(id, { name }));
const offers = (...list: object[]) => jsonLd(product({ offers: list }));
const inAttribute = (data: unknown) => JSON.stringify(data).replace(/"/g, '&quot;');
const script = (data: unknown) => `<script>${JSON.stringify(data)}</script>`;

describe('schema.org data', () => {
  const SHOES = group([
    member(1, { color: 'Black', size: '38', image: '/black.jpg' }, 120, IN_STOCK),
    member(2, { color: 'Red', size: '38', image: '/red.jpg' }, 140, IN_STOCK),
    member(3, { color: 'Red', size: '39', image: '/red.jpg' }, 140, SOLD_OUT),
    { url: 'https://pine.test/products/oak-stool-white' },
  ]);

  it("lists a group's members in order, without those that are only a link", async () => {
    expect(await list(SHOES)).toEqual([
      '38 | Black | 120 | true',
      '38 | Red | 140 | true',
      '39 | Red | 140 | false',
    ]);
  });

  it.each([
    ['', { linkedVariant: null, price: 120, size: null, color: null, inStock: true }, 'black'],
    [
      '?variant=3',
      { linkedVariant: 2, price: 140, size: '39', color: 'Red', inStock: false },
      'red',
    ],
    ['?color=red', { linkedVariant: null, price: 140, size: null, color: 'Red' }, 'red'],
    ['?variant=9', { linkedVariant: null, price: 120, color: null }, 'black'],
  ])('fills the fields for the link "%s"', async (query, fields, picture) => {
    expect(await readAt(tags({ 'og:image': '/black.jpg' }) + SHOES, query)).toMatchObject({
      ...fields,
      imageUrl: `https://pine.test/${picture}.jpg`,
    });
  });

  it('takes the variant whose own page this is as the linked one', async () => {
    const html = group([
      product({ color: 'Red', url: `${URL}-red`, offers: offer(20) }),
      product({ color: 'Blue', url: URL, offers: offer(26) }),
    ]);
    expect(await readAt(html)).toMatchObject({ linkedVariant: 1, price: 26, color: 'Blue' });
  });

  it.each([
    ['names', group(named('Oak stool - Red / S', 'Oak stool - Moss / M')), ['S | Red', 'M | Moss']],
    [
      'names with a range',
      group(named('Oak stool - XS - M', 'Oak stool - L - XL')),
      ['XS - M | -', 'L - XL | -'],
    ],
    [
      'labels in names',
      group(named('Oak stool - Colour: Fog', 'Oak stool - Colour: Moss')),
      ['- | Fog', '- | Moss'],
    ],
    [
      'names that reword the product',
      group(named('Stool, oak - Low', 'Stool, oak - Tall')),
      ['Low | -', 'Tall | -'],
    ],
    [
      'names and what the group varies by',
      group(named('Oak stool, STOOL, Fog', 'Oak stool, STOOL, Moss'), {
        variesBy: 'https://schema.org/color',
      }),
      ['- | Fog', '- | Moss'],
    ],
    [
      'names, where the stated colours are only families',
      group(
        ['Mars red', 'Brick red'].map((shade, id) =>
          member(id, { color: 'Red', name: `Oak stool ${shade}` })
        )
      ),
      ['- | Mars red', '- | Brick red'],
    ],
    [
      "colours that repeat the product's name",
      group(['Fog', 'Moss'].map((color, id) => member(id, { color: `Oak stool - ${color}` }))),
      ['- | Fog', '- | Moss'],
    ],
    [
      "the shop's own properties",
      group(
        ['Oiled', 'Waxed'].map((value, id) =>
          member(id, { size: 'M', additionalProperty: { name: 'Finish', value } })
        ),
        { variesBy: ['finish'] }
      ),
      ['M / Oiled | -', 'M / Waxed | -'],
    ],
    [
      'named offers',
      offers(offer(20, { name: 'Seat only' }), offer(20, { name: 'Complete' })),
      ['Seat only | -', 'Complete | -'],
    ],
    [
      'sizes offered inside a colour',
      group([
        product({ color: 'Red', offers: [offer(20, { name: 'S' }), offer(20, { name: 'M' })] }),
      ]),
      ['S | Red', 'M | Red'],
    ],
    [
      'products that point to one group',
      jsonLd(['S', 'M'].map((size, id) => member(id, { size, inProductGroupWithID: 'g' }))),
      ['S | -', 'M | -'],
    ],
    [
      'microdata',
      `<div itemscope itemtype="https://schema.org/ProductGroup"><b itemprop="name">Oak stool</b>${[
        'S',
        'M',
      ].map(
        (
          size
        ) => `<div itemprop="hasVariant" itemscope itemtype="https://schema.org/Product"><meta itemprop="size" content="${size}">
          <div itemprop="offers" itemscope itemtype="https://schema.org/Offer"><meta itemprop="price" content="20"></div></div>`
      )}</div>`,
      ['S | -', 'M | -'],
    ],
  ])('reads the options from %s', async (_, html, options) => {
    expect(await list(html)).toEqual(options.map((each) => `${each} | 20 | -`));
  });

  it.each([
    ['one variant', group([member(1, { size: 'M' })])],
    ['offers without names', offers(offer(20, { sku: 'a' }), offer(26, { sku: 'b' }))],
    ['members that nothing tells apart', group([member(1, {}), member(2, {}, 26)])],
    [
      'names that differ by a code',
      group(['AB-101', 'AB-102'].map((sku, id) => member(id, { sku, name: `Oak stool ${sku}` }))),
    ],
    ['colours that are codes', group(['0012', 'BLK_01'].map((color, id) => member(id, { color })))],
    ['terms of sale', offers(offer(20, { name: 'Regular price' }), offer(18, { name: 'Members' }))],
    ['sellers', offers(...['Alder', 'Birch'].map((name) => offer(20, { name, seller: { name } })))],
    [
      'a used copy',
      offers(
        offer(20, { name: 'New' }),
        offer(9, { name: 'Good', itemCondition: 'UsedCondition' })
      ),
    ],
    [
      'other products',
      offers(offer(20, { name: 'Oak stool' }), offer(9, { name: 'Wax', url: '/products/wax' })),
    ],
    [
      "another product's group",
      offers(offer(20)) + group(named('Wax - 1 l', 'Wax - 2 l'), { name: 'Wax' }),
    ],
  ])('finds no choice in %s', async (_, html) => {
    expect(await readAt(html)).toMatchObject({ variants: [], linkedVariant: null });
  });

  it('keeps 250 variants, with the linked one among them', async () => {
    const html = group(
      Array.from({ length: 280 }, (_, id) => member(id, { size: `${id} cm` }, 20 + id))
    );
    const { variants, linkedVariant, price } = await readAt(html, '?variant=270');
    expect(variants).toHaveLength(250);
    expect(variants[linkedVariant!]).toMatchObject({ size: '270 cm', price: 290 });
    expect(price).toBe(290);
  });
});

describe('Shopify', () => {
  const ROWS = [
    { id: 11, option1: 'Fog', option2: 'S', price: 2000, available: false },
    { id: 12, option1: 'Moss', option2: 'M', price: 2600, available: true },
  ];
  const ANALYTICS = `<script>var meta = {"product":${JSON.stringify({
    variants: ROWS.map(({ id, price, option1, option2 }) => ({
      id,
      price,
      public_title: `${option1} / ${option2}`,
    })),
  })}};</script>`;
  const THEME = {
    id: 1,
    title: 'Oak stool',
    handle: 'oak-stool',
    variants: ROWS,
    options: ['Seat colour', 'Height'],
  };
  const ADD_ON = {
    ...THEME,
    handle: 'oak-stool-cover',
    variants: ROWS.map((row) => ({ ...row, id: row.id + 10, price: 99 })),
  };
  const STOCK = offers(
    offer(20, { url: '?variant=11', ...SOLD_OUT }),
    offer(26, { url: '?variant=12', ...IN_STOCK })
  );

  it.each([
    ["the theme's product beside an add-on", script(ADD_ON) + script(THEME)],
    [
      'a product after many links to itself',
      `<link rel="alternate" href="${URL}">`.repeat(200) + script(THEME),
    ],
    ['indented JSON', `<script>${JSON.stringify(THEME, null, 2)}</script>`],
    ['a product in an attribute', `${ANALYTICS}<div data-product="${inAttribute(THEME)}"></div>`],
    [
      'a bare list and radio buttons',
      `${ANALYTICS}${script(ROWS)}<input type="radio" name="Color-1" value="Fog">`,
    ],
    [
      'analytics, offers and a menu',
      `${ANALYTICS}${STOCK}<label>Farbe</label><select><option value="Fog">Fog</select>`,
    ],
    [
      'analytics, offers and a list of options',
      ANALYTICS + STOCK + script([{ name: 'Color', values: ['Fog', 'Moss'] }]),
    ],
  ])('reads %s', async (_, html) => {
    expect(await list(html)).toEqual(['S | Fog | 20 | false', 'M | Moss | 26 | true']);
    expect(await readAt(html, '?variant=12')).toMatchObject({
      linkedVariant: 1,
      price: 26,
      color: 'Moss',
    });
  });

  it("takes no add-on's variants for a product that has none", async () => {
    expect(await list(script(ADD_ON))).toEqual([]);
  });

  it('is in stock although the tags speak of the sold-out first variant', async () => {
    expect((await readAt(tags({ 'og:availability': 'oos' }) + script(THEME))).inStock).toBe(true);
  });
});

describe('WooCommerce', () => {
  const form = (id: number, ...rows: object[]) =>
    `<form data-product_id="${id}" data-product_variations="${inAttribute(
      rows.map((attributes, at) => ({ attributes, display_price: 20 + at, is_in_stock: at === 0 }))
    )}"></form>`;
  const OWN = form(
    7,
    { attribute_pa_color: 'navy-blue', attribute_size: '' },
    { attribute_pa_color: 'red', attribute_size: 'S' }
  );
  const OTHER = form(8, { attribute_tin: '1 l' }, { attribute_tin: '2 l' });

  it('uses the words of the menus, and expands an option that may have any value', async () => {
    const menus = `<select name="attribute_pa_color"><option value="navy-blue">Navy &amp; blue</option></select>
      <select name="attribute_size"><option value="">Choose</option><option value="S">S</option><option value="M">M</option></select>`;
    expect(await list(OWN + menus)).toEqual([
      'S | Navy & blue | 20 | true',
      'M | Navy & blue | 20 | true',
      'S | Red | 21 | false',
    ]);
    expect(
      await readAt(OWN + menus, '?attribute_pa_color=navy-blue&attribute_size=M')
    ).toMatchObject({ linkedVariant: 1 });
  });

  it.each([
    [
      "the page's id",
      `<script>$(".a .postid-8")</script><body class="single postid-7">${OTHER}${OWN}`,
    ],
    ['its place', `<div class="upsells">${OTHER}</div>${OWN}`],
  ])("finds the product's own form by %s", async (_, html) => {
    expect(await list(html)).toEqual(['- | Navy blue | 20 | true', 'S | Red | 21 | false']);
  });
});

describe('listed prices that the page supersedes', () => {
  const sizes = (...prices: number[]) =>
    group(prices.map((price, id) => member(id, { size: `${id + 1} kg` }, price)));
  const COLORS = group([member(0, { color: 'Red' }, 40), member(1, { color: 'Blue' }, 40)]);
  const SALE = '<p class="price"><s>€40</s> <b>€29</b></p>';

  it.each([
    ['another currency', `<p class="price">£34</p>${sizes(40, 40)}`, '', [34, 34]],
    [
      'another currency, with a link',
      `<p class="price">£34</p>${sizes(40, 40)}`,
      '?variant=1',
      [34, 34],
    ],
    [
      "no price but the first size's",
      `<p class="price">€999</p>${sizes(999, 1299).replace('1299', '"1,299.00"')}`,
      '?variant=1',
      [999, 1299],
    ],
    ['tax', `<p class="price">€48</p>${sizes(40, 60)}`, '', [48, null]],
    ['a sale', SALE + sizes(40, 60), '', [29, null]],
    ['a sale of the linked size', SALE + sizes(60, 40), '?variant=1', [null, 29]],
    ['a sale of an unknown colour', SALE + COLORS, '', [null, null]],
    ['a sale of the linked colour', SALE + COLORS, '?variant=1', [null, 29]],
    ["another variant's sale", SALE + sizes(29, 40), '?variant=1', [29, 40]],
  ])('by %s', async (_, html, query, prices) => {
    expect((await readAt(html, query)).variants.map(({ price }) => price)).toEqual(prices);
  });

  it('are still offered where the sale may be for another colour', async () => {
    expect(await readAt(SALE + COLORS)).toMatchObject({
      price: 29,
      otherPrices: [{ price: 40, currency: 'EUR', superseded: true }],
    });
  });

  it("never leave the linked variant at odds with the page's price", async () => {
    const amount = fc.constantFrom(20, 29, 40, 48);
    const shown = fc.tuple(fc.constantFrom('', '<s>€40</s>'), fc.constantFrom('€', '£'), amount);
    const prices = fc.array(amount, { minLength: 2, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(
        prices,
        shown,
        fc.option(amount),
        fc.nat(1),
        async (listed, parts, tag, id) => {
          const html = `${tag ? priceTags(`${tag}`, 'EUR') : ''}<p class="price">${parts.join('')}</p>`;
          const { variants, linkedVariant, price, currency } = await readAt(
            html + sizes(...listed),
            `?variant=${id}`
          );
          expect(linkedVariant).toBe(id);
          expect(variants[id]).toMatchObject({ price, currency });
        }
      ),
      { seed: 1, numRuns: 150 }
    );
  });
});

describe('a price range', () => {
  const RANGE = offers({
    '@type': 'AggregateOffer',
    lowPrice: 20,
    highPrice: 35,
    priceCurrency: 'EUR',
  });

  it.each([
    [RANGE, 35],
    ['<p class="price">€20 – €35</p>', 35],
    ['<p class="price">20,00 € bis 35,00 €</p>', 35],
    ['<p class="price"><bdi><i>€</i>20.00</bdi> <span>–</span> <bdi><i>€</i>35.00</bdi></p>', 35],
    ['<p class="price"><b>€20</b> <b>€35</b></p>', null],
    ['<p class="price">€20 - <s>€35</s></p>', null],
    [`${RANGE}<p class="price"><s>€35</s> €20</p>`, null],
    [offers({ lowPrice: 20, highPrice: 20 }), null],
  ])('in %s ends at %s', async (html, highestPrice) => {
    expect(await readAt(html)).toMatchObject({ price: 20, highestPrice });
  });
});

describe('an offered price', () => {
  const SHOWN = '<p class="price">€58</p>';

  it.each([
    ['a tag that the page contradicts', priceTags('64', 'EUR') + SHOWN, true],
    [
      'data behind a tag that the page shows',
      priceTags('58', 'EUR') + offers(offer(64)) + SHOWN,
      true,
    ],
    ['data on a page that shows no price', priceTags('58', 'EUR') + offers(offer(64)), undefined],
    ['a second amount on show', '<p>€58</p><p>Oiled</p><p>€64</p>', undefined],
  ])('from %s is marked as superseded only if it is hidden', async (_, html, superseded) => {
    expect((await readAt(html)).otherPrices).toEqual([{ price: 64, currency: 'EUR', superseded }]);
  });
});
