import { HEADING, jsonLd, offer, priceTags, product, read, STOOL_URL, tags } from './pages';

const variant = (id: number, color: string, size: string): object =>
  product({ color, size, offers: offer(20 + id, { url: `${STOOL_URL}?variant=${id}` }) });
const group = (...hasVariant: object[]): string =>
  jsonLd(product({ '@type': 'ProductGroup', hasVariant }));
const MIXED = group(variant(1, 'Red', 'S'), variant(2, 'Red', 'M'), variant(3, 'Blue', 'M'));

const SHOPIFY = `${priceTags('20', 'EUR')}<script>var meta = {"product":{"type":"Stools","variants":[
  {"id":1,"price":2000,"public_title":"S / Red"},{"id":2,"price":2600,"public_title":"M / Red"}]}};
  theme = {"variants":[{"options":["S","Red"]}],"options":["Size","Colour"]}</script>`;

const VARIATIONS = JSON.stringify([
  { attributes: { attribute_pa_color: 'red', attribute_size: '' }, display_price: 20 },
  { attributes: { attribute_pa_color: 'navy-blue', attribute_size: '' }, display_price: 26 },
]).replace(/"/g, '&quot;');
const WOO = `${priceTags('20', 'EUR')}<form data-product_variations="${VARIATIONS}">
  <select name="attribute_pa_color"><option value="navy-blue">Navy blue</option></select></form>`;

describe('colour and size', () => {
  it.each([
    ['data', jsonLd(product({ color: 'Red', size: { name: 'M' }, offers: offer(29) }))],
    [
      'rows in the data',
      jsonLd(
        product({
          additionalProperty: [
            { name: 'Farbe', value: 'Red' },
            { name: 'Größe', value: 'M' },
          ],
        })
      ),
    ],
    ['tags', tags({ 'product:color': 'Red', 'product:size': 'M' })],
    [
      'microdata',
      '<p itemscope itemtype="https://schema.org/Product"><b itemprop="color">Red</b><meta itemprop="size" content="M">',
    ],
    ['a table', '<table><tr><th>Colour<td>Red<tr><th>Size:<td>M</table>'],
  ])('are read from %s for a product that has only one', async (_, html) => {
    expect(await read(HEADING + html)).toMatchObject({ color: 'Red', size: 'M' });
  });

  it.each([
    ['?variant=3', MIXED, { color: 'Blue', size: 'M', price: 23 }],
    ['?color=red', MIXED, { color: 'Red', size: null }],
    ['', MIXED + tags({ 'product:color': 'Red' }), { color: null, size: null }],
    ['', group(variant(1, 'Red', 'S'), variant(2, 'Red', 'M')), { color: 'Red', size: null }],
    [
      '',
      jsonLd(product({ color: 'Red', size: 'S', offers: [offer(20), offer(26)] })),
      { color: 'Red', size: null },
    ],
    ['?variant=2', SHOPIFY, { color: 'Red', size: 'M', price: 26, currency: 'EUR' }],
    ['', SHOPIFY, { color: 'Red', size: null, price: 20 }],
    [
      '?attribute_pa_color=navy-blue',
      WOO,
      { color: 'Navy blue', size: null, price: 26, currency: 'EUR' },
    ],
    ['', WOO, { color: null, price: 20 }],
  ])('hold for all that the link "%s" may mean, in case %#', async (query, html, details) => {
    expect(await read(HEADING + html, { url: STOOL_URL + query })).toMatchObject(details);
  });

  it.each([
    jsonLd(product({ color: ['Red', 'Blue'], size: 'S, M, L' })),
    jsonLd(product({ color: '#aa0000', size: 'Select a size' })),
    jsonLd(product({ color: 'UK-R1-40', size: 'Default Title' })),
    '<table><tr><th>Colour<td><select><option>Red</select><a>Clear</a><tr><th>Size<td>S<td>M</table>',
    '<table><tr><td>Size<td>Height</table>',
  ])('are not a list, a code or a prompt, in case %#', async (html) => {
    expect(await read(HEADING + html)).toMatchObject({ color: null, size: null });
  });
});

describe('the category', () => {
  const trail = (...names: string[]): string =>
    jsonLd({
      '@type': 'BreadcrumbList',
      itemListElement: names.map((name) => ({ item: { name } })),
    });

  it.each([
    [jsonLd(product({ category: 'Home > Seating > Stools' })), 'Stools'],
    [trail('Home', 'Stools', 'Oak stool'), 'Stools'],
    [trail('Home', 'All Stools', 'Alder') + jsonLd(product({ brand: 'Alder' })), 'Stools'],
    [
      '<ol class="breadcrumbs"><li><a href="/">Home</a><li><a href="/s">Stools</a><li>Oak stool</ol>',
      'Stools',
    ],
    [tags({ 'product:category': 'Stools' }), 'Stools'],
    [SHOPIFY, 'Stools'],
    [tags({ 'product:category': '5512' }), null],
    [trail('Pine', 'Products', 'Sale', 'Oak stool'), null],
  ])('is read in case %#', async (html, category) => {
    expect((await read(html + HEADING)).category).toBe(category);
  });
});

it('a link back or home is no category, in any language', async () => {
  const trail =
    '<div class="breadcrumb"><a href="javascript:history.back()">Terug</a><a href="/">Thuis</a></div>';
  expect((await read(trail + HEADING)).category).toBeNull();
});
