import { HEADING, priceTags, read, tags } from './pages';

const withImage = (address: string): string =>
  HEADING + tags({ 'og:image': address }) + priceTags('29', 'EUR');

describe('the address of the image', () => {
  it('is relative to the page after redirects', async () => {
    const { imageUrl } = await read(withImage('../a.jpg'), { pastedUrl: 'https://s.test/k' });
    expect(imageUrl).toBe('https://pine.test/a.jpg');
  });

  it.each(['http', 'https'])('takes the scheme of an %s page', async (scheme) => {
    const { imageUrl } = await read(withImage('//img.test/a.jpg'), {
      url: `${scheme}://pine.test/s`,
    });
    expect(imageUrl).toBe(`${scheme}://img.test/a.jpg`);
  });

  it('is the https one where the page gives both', async () => {
    const html =
      withImage('http://img.test/a.jpg') +
      tags({ 'og:image:secure_url': 'https://safe.test/a.jpg' });
    expect((await read(html)).imageUrl).toBe('https://safe.test/a.jpg');
  });

  it.each([
    '[&quot;https://img.test/a&quot;,&quot;https://img.test/b&quot;]',
    'https://img.test/a,https://img.test/b',
  ])('is the first of the list %s', async (list) => {
    expect((await read(withImage(list))).imageUrl).toBe('https://img.test/a');
  });

  it('follows a base tag', async () => {
    const { imageUrl } = await read(`<base href="/media/">${withImage('a.jpg')}`);
    expect(imageUrl).toBe('https://pine.test/media/a.jpg');
  });

  it.each([
    '/a.svg?v=2',
    'file:///a.jpg',
    'data:image/png;base64,AAAA',
    'javascript:void(0)',
    '/pine-logo.png',
    '/pine.png',
    '/favicon/icon-192x192',
    '/android-chrome-512x512.png',
    '/placeholder/default.jpg',
    '/{{ image }}',
    'Shop.Views.Picture',
    `/${'a'.repeat(9000)}.jpg`,
  ])('is refused in case %#, which costs no other field', async (address) => {
    expect(await read(withImage(address))).toMatchObject({
      title: 'Oak stool',
      price: 29,
      imageUrl: null,
    });
  });

  it('may say "logo" where it is named after the product', async () => {
    const { imageUrl } = await read(withImage('/stool-logo-side.jpg'));
    expect(imageUrl).toBe('https://pine.test/stool-logo-side.jpg');
  });
});

describe('the main picture', () => {
  const others = `<header><img class="logo" src="/top.png"></header>
    <div class="related"><a href="/p/bench"><img src="/bench.jpg" width="400"></a></div>`;

  it.each([
    '<img src="/a.jpg" alt="Oak stool">',
    '<picture><source srcset="/a.jpg 800w"><img alt="Oak stool"></picture>',
    '<div class="gallery"><img src="/a.jpg"><img src="/b.jpg"></div>',
    '<img class="product-image" src="data:image/gif;base64,R0" data-src="/a.jpg">',
    '<img alt="Oak stool" srcset="/w_1,h_1/s.jpg 200w,/a.jpg 900w, /m.jpg 400w">',
  ])('is found in %s', async (picture) => {
    expect((await read(others + picture + HEADING)).imageUrl).toBe('https://pine.test/a.jpg');
  });

  it("is not the logo or another product's", async () => {
    expect((await read(others + HEADING)).imageUrl).toBeNull();
  });
});

describe("a picture that may be the whole shop's", () => {
  const own = '<img src="/a.jpg" alt="Oak stool">';

  it.each([
    tags({ 'og:type': 'website', 'og:title': 'Online store Pine.test', 'og:image': '/b.jpg' }),
    tags({ 'og:url': 'https://pine.test/', 'og:title': 'Made to last', 'og:image': '/b.jpg' }),
    tags({ 'og:image': '/share-b.jpg' }),
    tags({ 'og:image': '/assets/og-image.1a2b.jpg' }),
    tags({ 'og:image': '/themes/wood/b.jpg' }),
    `${tags({ 'og:image': '/b.png' })}<link rel="apple-touch-icon" href="/b.png">`,
  ])("gives way to the product's own in case %#, and is taken for want of one", async (head) => {
    expect(await read(head + HEADING + own)).toMatchObject({
      title: 'Oak stool',
      imageUrl: 'https://pine.test/a.jpg',
    });
    expect((await read(head + HEADING)).imageUrl).toMatch(/b\.(jpg|png)$/);
  });
});
