import { PAGE_BYTE_LIMIT, readPage } from '@/services/metadata/reader';
import { readHtml } from '@/services/metadata/reader/readHtml';
import { HEADING, jsonLd, lines, offer, priceTags, product, read, STOOL_URL, tags } from './pages';

const OPEN_GRAPH = tags({ 'og:title': 'Oak stool', 'og:image': '/og.jpg' });
const DATA = jsonLd(product({ image: '/data.jpg', brand: 'Alder', offers: offer(31) }));
const FILLER = '<p>Solid wood.</p>'.repeat(20_000);

function stepsFor(html: string): number {
  return [...readHtml(html, { url: STOOL_URL })].length;
}

describe('the order of sources', () => {
  it('reads the example of the specification', async () => {
    const html =
      tags({
        'og:title': 'Oak Chair',
        'og:image': 'https://shop.test/oak.jpg',
        'og:site_name': 'Shop',
      }) + priceTags('120', 'EUR');
    expect(await read(html, { url: 'https://shop.test/oak' })).toEqual({
      title: 'Oak Chair',
      imageUrl: 'https://shop.test/oak.jpg',
      price: 120,
      currency: 'EUR',
      brand: null,
      siteName: 'Shop',
      color: null,
      size: null,
      category: null,
      otherPrices: [],
      inStock: null,
      otherImages: [],
      highestPrice: null,
      variants: [],
      linkedVariant: null,
    });
  });

  it('puts Open Graph before JSON-LD, field by field, wherever each stands', async () => {
    const html = HEADING + DATA + tags({ 'og:title': 'Milking seat' }) + priceTags('29', 'GBP');
    expect(await read(html)).toMatchObject({
      title: 'Milking seat',
      price: 29,
      currency: 'GBP',
      imageUrl: 'https://pine.test/data.jpg',
      brand: 'Alder',
    });
  });

  it('puts JSON-LD before the visible page and the title', async () => {
    const html = `<title>Seat</title>${DATA}<h1>Seat</h1><p class="price">€12</p><p>€31</p>`;
    expect(await read(html)).toMatchObject({ title: 'Oak stool', price: 31 });
  });

  it('falls back on the title', async () => {
    expect(await read('<title>Oak stool – Pine</title>')).toMatchObject({
      title: 'Oak stool',
      price: null,
    });
  });

  it('counts a price of 0, the logo and the name of the shop as empty', async () => {
    const html =
      tags({ 'og:title': 'Pine', 'og:image': '/img/logo.png' }) + priceTags('0.00', 'USD');
    expect(await read(html + DATA)).toMatchObject({
      title: 'Oak stool',
      imageUrl: 'https://pine.test/data.jpg',
      price: 31,
      currency: 'EUR',
    });
  });
});

describe('how much is read', () => {
  it('stops once nothing later could change the answer', async () => {
    const settled = OPEN_GRAPH + DATA + HEADING + FILLER;
    expect(stepsFor(settled + FILLER)).toBe(stepsFor(settled));
    expect(await read(settled)).toEqual(await read(OPEN_GRAPH + DATA + HEADING));
  });

  it.each([
    ['a price tag', priceTags('29', 'EUR'), ''],
    ["the link's variant", jsonLd(product({ offers: offer(29, { sku: 'b' }) })), '?sku=b'],
  ])('reads on to %s at the end', async (_, end, query) => {
    const html = OPEN_GRAPH + DATA + HEADING + FILLER + end;
    expect((await read(html, { url: STOOL_URL + query })).price).toBe(29);
  });

  it('reads on where a field is still missing', async () => {
    const html = OPEN_GRAPH + priceTags('29', 'EUR') + HEADING + lines(390) + ' '.repeat(20_000);
    expect((await read(`${html}<p>Brand: Alder</p>`)).brand).toBe('Alder');
  });

  it('ignores what lies beyond 2 MB', async () => {
    const html = HEADING + ' '.repeat(PAGE_BYTE_LIMIT) + priceTags('29', 'EUR');
    expect(await read(html)).toMatchObject({ title: 'Oak stool', price: null });
  });

  it('reads a tag wherever the steps of the parser happen to cut it', async () => {
    for (let padding = 8100; padding < 8200; padding += 1) {
      const html = `${' '.repeat(padding)}${priceTags('29.50', 'EUR')}<h1>Oak stool</h1>`;
      expect(await read(html)).toMatchObject({ title: 'Oak stool', price: 29.5, currency: 'EUR' });
    }
  });

  it('gives up when cancelled', async () => {
    const cancel = new AbortController();
    cancel.abort(new Error('Cancelled'));
    const page = { bytes: Buffer.from(HEADING), contentType: null, url: STOOL_URL };
    await expect(readPage(page, cancel.signal)).rejects.toThrow('Cancelled');
  });

  it.each([
    ['100,000 nested tags', '<div>'.repeat(100_000)],
    ['a huge attribute', `<p title="${'a'.repeat(1_500_000)}">`],
    ['deep JSON-LD', jsonLd('{"a":['.repeat(100_000))],
    ['50,000 prices', `<p>€31</p>${'<i>$1</i>'.repeat(50_000)}`],
    ['JSON-LD that only opens lists', jsonLd('['.repeat(1_500_000))],
    [
      'microdata prices inside each other',
      '<b itemprop="price price">'.repeat(390) + '<s>$1 $2</s>'.repeat(12),
    ],
  ])('reads past %s', async (_, awkward) => {
    expect(await read(HEADING + awkward + DATA)).toMatchObject({ title: 'Oak stool', price: 31 });
  });
});
