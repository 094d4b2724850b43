import { HEADING, priceTags, read } from './pages';

describe('a page that is not the product', () => {
  it.each([
    '<title>Robot check</title>',
    '<title>Just a moment...</title>',
    '<title>Attention Required! | Cloudflare</title>',
    '<title>Access to this page has been denied</title>',
    '<title>403 Forbidden</title>',
    '<title>404 Not Found – Pine</title>',
    '<title>Seite nicht gefunden | Pine</title>',
    '<title>Страница не найдена</title>',
    '<title>ページが見つかりません</title>',
    "<title>Pine</title><h1>Sorry, we can't find that page</h1><p class=price>€9</p>",
    '<title>pine.test</title><script src="https://ct.captcha-delivery.test/c.js"></script>',
  ])('%s fails to load', async (html) => {
    await expect(read(html)).rejects.toMatchObject({
      reason: 'failed',
      message: "Couldn't load details.",
    });
  });

  it.each([
    '',
    '<p>Hello</p>',
    '<title>Pine</title>',
    '<title>Loading…</title><div id="root">',
    '{"a":1}',
  ])('"%s" has no details', async (html) => {
    await expect(read(html)).rejects.toMatchObject({
      reason: 'empty',
      message: 'No details found.',
    });
  });
});

describe('a product that only sounds like one', () => {
  it.each([
    ['<title>Robot check shirt</title>', 'Robot check shirt'],
    [`<title>404 Not Found</title>${priceTags('19', 'EUR')}`, '404 Not Found'],
    [`<dialog><h1>Something went wrong</h1></dialog>${HEADING}`, 'Oak stool'],
  ])('%s is read', async (html, title) => {
    expect((await read(html)).title).toBe(title);
  });
});
