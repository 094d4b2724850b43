import { isOffline } from '@/services/device/network';
import { metadataSource } from '@/services/metadata/source';
import * as slices from '@/services/scheduling/runInSlices';
import { startShop, type Shop } from '../../../e2e/support/shop';
import * as replies from '../http/replies';

jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));
jest.mock('@/services/device/network', () => ({ isOffline: jest.fn(async () => false) }));

const chairPage = (title = 'Oak Chair', image = '/oak.jpg') => `<html><head>
  <meta property="og:title" content="${title}">
  <meta property="og:image" content="${image}">
  <meta property="product:price:amount" content="120">
  <meta property="product:price:currency" content="EUR">
</head><body>`;

const FAILED = { reason: 'failed', message: "Couldn't load details." };
const REFUSED = { ...FAILED, reason: 'refused' };
const TIMEOUT = { ...FAILED, reason: 'timeout' };

let shop: Shop;
beforeEach(async () => {
  shop = await startShop();
});
afterEach(() => {
  jest.useRealTimers();
  return shop.close();
});

const load = (url: string, cancel = new AbortController()) =>
  metadataSource.load(url, cancel.signal);

describe('a page that loads', () => {
  it('gives its details after one request', async () => {
    expect(await load(shop.page('/chair', chairPage()))).toMatchObject({
      title: 'Oak Chair',
      imageUrl: `${shop.origin}/oak.jpg`,
      price: 120,
      currency: 'EUR',
    });
    expect(shop.requests.map(({ path }) => path)).toEqual(['/chair']);
  });

  it('finds a relative image from where the redirect ended', async () => {
    const other = await startShop();
    const short = shop.redirect('/k', other.page('/p/stool', chairPage('Stool', '../a.jpg')));

    const { imageUrl } = await load(short).finally(other.close);
    expect(imageUrl).toBe(`${other.origin}/a.jpg`);
  });

  it('tells of a redirect to another page, and not of one that only tidies the address', async () => {
    const chair = shop.page('/chair/', chairPage());
    expect(await load(shop.redirect('/stool', chair))).toHaveProperty('redirectedTo', chair);
    expect(await load(shop.redirect('/chair', chair))).not.toHaveProperty('redirectedTo');
    expect(await load(`${chair}#reviews`)).not.toHaveProperty('redirectedTo');
  });

  it.each([
    ['windows-1252', 'K\xe4se \x96 Brett', 'Käse – Brett'],
    ['Shift_JIS', '\x88\xd6\x8e\x71', '椅子'],
  ])('is read as %s when only the header says so', async (charset, raw, title) => {
    const bytes = Buffer.from(chairPage(raw), 'latin1');
    const url = shop.page('/a', bytes, `text/html; charset=${charset}`);
    expect(await load(url)).toMatchObject({ title });
  });

  it.each([{ 'content-type': 'application/xhtml+xml' }, { 'content-type': 'TEXT/HTML' }, {}])(
    'is read with the headers %j',
    async (headers) => {
      const url = shop.route('/a', (_, response) =>
        response.writeHead(200, headers).end(chairPage())
      );
      expect(await load(url)).toMatchObject({ title: 'Oak Chair' });
    }
  );

  it.each([
    ['an endless body', replies.endless(chairPage())],
    ['a compressed giant', replies.compressedGiant(chairPage())],
  ])('is read from the start of %s', async (_, reply) => {
    expect(await load(shop.route('/a', reply))).toMatchObject({ title: 'Oak Chair', price: 120 });
  });

  it('is not read past 2 MB', async () => {
    const url = shop.page('/a', ' '.repeat(2 * 1024 * 1024) + chairPage());
    await expect(load(url)).rejects.toMatchObject({
      reason: 'empty',
      message: 'No details found.',
    });
  });
});

describe('a meta refresh', () => {
  const refresh = (content: string) =>
    `<title>Redirect</title><meta http-equiv="Refresh" content="${content}">`;
  const paths = () => shop.requests.map(({ path }) => path);

  it.each(['0; url=/chair', "5;URL='chair'", '0,/chair'])('"%s" is followed', async (content) => {
    shop.page('/chair', chairPage());
    expect(await load(shop.page('/a', refresh(content)))).toMatchObject({ title: 'Oak Chair' });
    expect(paths()).toEqual(['/a', '/chair']);
  });

  it('is followed twice at most', async () => {
    shop.page('/chair', chairPage());
    shop.page('/c', refresh('0; url=/chair'));
    const twice = shop.page('/b', refresh('0; url=/c'));
    await expect(load(shop.page('/a', refresh('0; url=/b')))).rejects.toMatchObject(FAILED);
    expect(paths()).toEqual(['/a', '/b', '/c']);
    expect(await load(twice)).toMatchObject({ title: 'Oak Chair' });
  });

  it.each(['6; url=/chair', '0', '0; url=mailto:shop@pine.test'])(
    '"%s" is not followed',
    async (content) => {
      await expect(load(shop.page('/a', refresh(content)))).rejects.toThrow(FAILED.message);
      expect(paths()).toEqual(['/a']);
    }
  );

  it("is not followed from a product's page", async () => {
    expect(await load(shop.page('/a', chairPage() + refresh('0; url=/b')))).toMatchObject({
      price: 120,
    });
    expect(paths()).toEqual(['/a']);
  });
});

it('gives only the image for a link straight to one', async () => {
  const imageUrl = shop.picture('/oak.png');
  expect(await load(shop.redirect('/k', imageUrl))).toEqual({
    imageUrl,
    title: null,
    price: null,
    currency: null,
    brand: null,
    siteName: null,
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

describe('a load that fails', () => {
  it('says so when offline, and makes no request', async () => {
    jest.mocked(isOffline).mockResolvedValueOnce(true);

    await expect(load(shop.page('/a', chairPage()))).rejects.toMatchObject({
      reason: 'offline',
      message: "You're offline — enter details manually.",
    });
    expect(shop.requests).toEqual([]);
  });

  it.each([401, 403, 429, 503])('is a refusal with status %d', (status) =>
    expect(load(shop.route('/a', replies.status(status, chairPage())))).rejects.toMatchObject(
      REFUSED
    )
  );

  it.each([
    ['status 404', replies.status(404, chairPage())],
    ['status 500', replies.status(500, chairPage())],
    ['a dropped connection', replies.droppedMidway],
  ])('cannot load details after %s', (_, reply) =>
    expect(load(shop.route('/a', reply))).rejects.toMatchObject(FAILED)
  );

  it('cannot load details from a redirect loop', () =>
    expect(load(shop.redirect('/a', '/a'))).rejects.toMatchObject(FAILED));

  it.each(['application/pdf', 'application/json', 'video/mp4', 'image/svg+xml'])(
    'cannot load details from %s',
    (type) => expect(load(shop.page('/a', chairPage(), type))).rejects.toMatchObject(FAILED)
  );

  it('gives a slow drip 10 seconds in all', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'clearInterval'] });
    const { url, asked } = replies.watched(shop, replies.slowDrip);
    const failed = jest.fn();
    const loading = load(url).catch(failed);
    await asked;

    await jest.advanceTimersByTimeAsync(9999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await loading;
    expect(failed).toHaveBeenCalledWith(expect.objectContaining(TIMEOUT));
  });

  it('counts the reading in those 10 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'clearInterval'] });
    const reading = new Promise<AbortSignal | undefined>((resolve) =>
      jest.spyOn(slices, 'runInSlices').mockImplementationOnce((_, signal) => {
        resolve(signal);
        return new Promise(() => {});
      })
    );
    const outcome = load(shop.page('/a', chairPage())).catch((error: unknown) => error);
    const signal = await reading;

    await jest.advanceTimersByTimeAsync(10_000);
    expect(await outcome).toMatchObject(TIMEOUT);
    expect(signal?.aborted).toBe(true);
  });

  it('rejects and hangs up on Cancel', async () => {
    const cancel = new AbortController();
    const { url, asked } = replies.watched(shop, replies.slowDrip);
    const loading = load(url, cancel);
    await asked;
    cancel.abort();

    await expect(loading).rejects.toHaveProperty('cause.message', 'The load was cancelled');
    await shop.requests[0]?.closed;
  });
});
