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
