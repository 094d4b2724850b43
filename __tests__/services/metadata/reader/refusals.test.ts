import { HEADING, jsonLd, lines, priceTags, product, read, tags } from './pages';

const NOT_LOADED = "Couldn't load details.";
const PASSWORD = '<form><input type="email"><input type="password"><button>OK</button></form>';

describe('a page that is not the product', () => {
  it.each([
    '<title>Robot check</title>',
    '<title>Just a moment...</title>',
    '<title>Attention Required! | Cloudflare</title>',
    '<title>Access to this page has been denied</title>',
    '<title>403 Forbidden</title>',
    '<title>pine.test</title><script src="https://ct.captcha-delivery.test/c.js"></script>',
    '<title>Hetkinen</title><script id="pow_challenge">{}</script><h1>Hetkinen</h1><img src="/w.webp" width="400">',
    '<title>Hetki</title><h1>Hetki</h1><script src="/.within.website/x/cmd/anubis/static/js/main.mjs"></script>',
    '<title>Chwileczkę</title><script>document.cookie = "a=1"; location.reload()</script>',
    '<title>Du står i kø</title><meta http-equiv="refresh" content="30"><p>Nummer 512</p>',
    '<title>Sıradasınız</title><script src="https://static.queue-it.test/q.js"></script>',
    '<title>Evästeet</title><form action="/consent/save"><button>Hyväksy</button></form>',
    '<title>Toegang geweigerd</title><p>Reference #18.2d351ab8</p>',
    '<title>Prístup zamietnutý</title><meta name="robots" content="noindex">',
    `<title>Kirjaudu</title>${PASSWORD}`,
    '<title>Kirjaudu</title><form action="/ap/signin"><input type="email"></form>',
    `${tags({ 'og:title': 'Fila virtual' })}<h1>Fila virtual</h1><p id="queue-position">512</p>`,
    `<title>Anmelden | Pine</title><nav>${lines(200)}</nav><h1>Anmelden</h1>${PASSWORD}`,
  ])('is a refusal in case %#', async (html) => {
    await expect(read(html)).rejects.toMatchObject({ reason: 'refused', message: NOT_LOADED });
  });

  it('is a refusal where the shop sent the app on to sign in', async () => {
    const reading = read('<title>Dein Konto</title>', {
      url: 'https://pine.test/account/login?to=1',
    });
    await expect(reading).rejects.toMatchObject({ reason: 'refused' });
  });

  it('is gone where the shop sent the app to its home page', async () => {
    const reading = read('<title>Fine woodwork</title><h1>Spring sale</h1><p>€9</p>', {
      url: 'https://pine.test/',
      pastedUrl: 'https://www.pine.test/p/stool',
    });
    await expect(reading).rejects.toMatchObject({ reason: 'failed' });
  });

  it.each([
    '<title>404 Not Found – Pine</title>',
    '<title>Seite nicht gefunden | Pine</title>',
    '<title>Страница не найдена</title>',
    '<title>ページが見つかりません</title>',
    "<title>Pine</title><h1>Sorry, we can't find that page</h1><p class=price>€9</p>",
    '<title>Sivua ei löydy (404)</title>',
    '<title>Hoppá</title><body class="template-404">',
    '<title>Hoppá</title><link rel="canonical" href="https://pine.test/404">',
  ])('%s is gone', async (html) => {
    await expect(read(html)).rejects.toMatchObject({ reason: 'failed', message: NOT_LOADED });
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
    ['<title>Roadster 404</title><h1>Roadster 404</h1><p>€29</p>', 'Roadster 404'],
    [`${tags({ 'og:title': 'Alder seat' })}<script src="/recaptcha.js"></script>`, 'Alder seat'],
    ['<title>Oak stool</title><script src="/recaptcha.js"></script>', 'Oak stool'],
    [`<header>${PASSWORD}</header>${HEADING}${lines(70)}`, 'Oak stool'],
    [`${jsonLd(product())}${HEADING}<p>Sign in to see our prices</p>${PASSWORD}`, 'Oak stool'],
  ])('is read in case %#', async (html, title) => {
    expect((await read(html)).title).toBe(title);
  });
});

it('a page is gone if the block around its first heading is called "not found"', async () => {
  const head =
    '<meta property="og:title" content="Home goods"><meta property="og:image" content="/a.jpg">';
  const block = '<div class="page-not-found"><h2>Oops!</h2></div>';
  await expect(read(head + block)).rejects.toMatchObject({ reason: 'failed' });
  expect((await read(`${head}<div hidden>${block}</div>`)).title).toBe('Home goods');
  expect((await read(`${head}${block}<h1>Home goods</h1>`)).title).toBe('Home goods');
});
