import type { LoadOptions } from '@/services/http/loadBytes';
import { startShop, type Shop } from '../../../e2e/support/shop';
import { browser, phone, type Platform } from './platforms';
import * as replies from './replies';

describe.each([
  ['on a phone', phone],
  ['in a browser, through the relay', browser],
])('loadBytes %s', (_name, startPlatform) => {
  let platform: Platform;
  let shop: Shop;

  beforeAll(async () => {
    platform = await startPlatform();
  });
  beforeEach(async () => {
    shop = await startShop();
  });
  afterEach(() => shop.close());
  afterAll(() => platform.close());

  const load = (url: string, options?: Partial<LoadOptions>) =>
    platform.loadBytes(url, {
      maxBytes: 100_000,
      timeoutMs: 50_000,
      accept: 'text/html',
      ...options,
    });

  /** Waits for ever, and so fails the test, if the app is still downloading. */
  const hungUp = () => Promise.all(shop.requests.map(({ closed }) => closed));

  it('returns every byte as sent, with its type and address', async () => {
    const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte);
    const url = shop.page('/a', everyByte, 'text/html; charset=Shift_JIS');

    expect(await load(url)).toEqual({
      bytes: everyByte,
      truncated: false,
      contentType: 'text/html; charset=Shift_JIS',
      url,
    });
    expect(shop.requests).toHaveLength(1);
  });

  it('gives no type when the reply names none', async () => {
    const url = shop.route('/a', (_, response) => response.end('x'));
    expect((await load(url)).contentType).toBeNull();
  });

  it('takes an upper-case scheme and letters beyond ASCII', async () => {
    const url = shop.page('/bücher/椅子?size=m', 'x').replace('http', 'HTTP');
    expect((await load(url)).url).toBe(new URL(url).href);
  });

  it('asks as a browser would', async () => {
    await load(shop.page('/a', 'x'), { accept: 'image/png' });

    expect(shop.requests[0]?.headers).toMatchObject({
      'user-agent': expect.stringMatching(/^Mozilla\/5\.0 .*Safari/),
      'accept-language': expect.stringMatching(/^[\w-]+(,\w+;q=0\.\d)*$/),
      accept: 'image/png',
    });
  });

  it('follows redirects and reports where they ended', async () => {
    const url = shop.page('/p/stool', 'x');
    shop.redirect('/second', 'p/stool');
    expect((await load(shop.redirect('/first', '/second'))).url).toBe(url);
  });

  it('sends no cookies, even after a shop has set one', async () => {
    shop.page('/b', 'x');
    const url = shop.route('/a', (_, response) =>
      response.writeHead(302, { location: '/b', 'set-cookie': 'visitor=1' }).end()
    );
    await load(url);
    await load(url);

    expect(shop.requests.map(({ headers }) => headers.cookie)).toEqual(Array(4).fill(undefined));
  });

  it.each([
    [999, false],
    [1000, false],
    [1001, true],
  ])('at a limit of 1000, a body of %i bytes is truncated: %s', async (size, truncated) => {
    const loaded = await load(shop.page('/a', 'x'.repeat(size)), { maxBytes: 1000 });
    expect([loaded.bytes.length, loaded.truncated]).toEqual([Math.min(size, 1000), truncated]);
  });

  it.each([
    ['an endless body', replies.endless('start')],
    ['a compressed giant', replies.compressedGiant('start')],
  ])('keeps the start of %s and hangs up', async (_, reply) => {
    const { bytes, truncated } = await load(shop.route('/a', reply));

    expect([bytes.length, truncated]).toEqual([100_000, true]);
    expect(Buffer.from(bytes).toString().trim()).toBe('start');
    await hungUp();
  });

  it.each([
    ['a slow drip', replies.slowDrip],
    ['a shop that never answers', () => {}],
  ])('gives up on %s at the deadline and hangs up', async (_, reply) => {
    await expect(load(shop.route('/a', reply), { timeoutMs: 300 })).rejects.toThrow('too long');
    await hungUp();
  });

  it.each([403, 404, 500])('rejects status %i, with no retry', async (status) => {
    await expect(load(shop.route('/a', replies.status(status)))).rejects.toMatchObject({ status });
    expect(shop.requests).toHaveLength(1);
  });

  it('does not download the body of an error', async () => {
    const url = shop.route('/a', (_, response) => response.writeHead(503).write('and so on'));
    await expect(load(url)).rejects.toMatchObject({ status: 503 });
    await hungUp();
  });

  it('rejects a redirect loop', async () => {
    await expect(load(shop.redirect('/a', '/a'))).rejects.toThrow();
    expect(shop.requests.length).toBeLessThanOrEqual(21);
  });

  it.each([
    ['before the reply', replies.droppedAtOnce],
    ['in the body', replies.droppedMidway],
  ])('rejects a connection dropped %s', async (_, reply) => {
    await expect(load(shop.route('/a', reply))).rejects.toMatchObject({ isAxiosError: true });
  });

  it.each([
    ['before the reply', () => {}],
    ['in the body', replies.slowDrip],
  ])('hangs up on Cancel %s', async (_, reply) => {
    const cancel = new AbortController();
    const { url, asked } = replies.watched(shop, reply);
    const loading = load(url, { signal: cancel.signal });
    await asked;
    cancel.abort();

    await expect(loading).rejects.toThrow('cancelled');
    await hungUp();
  });

  it('makes no request when already cancelled', async () => {
    const cancel = new AbortController();
    cancel.abort();

    await expect(load(shop.page('/a', 'x'), { signal: cancel.signal })).rejects.toThrow(
      'cancelled'
    );
    expect(shop.requests).toEqual([]);
  });

  it.each(['file:///a.jpg', 'data:text/html,x', 'ftp://x.test/item', '/a'])('refuses %s', (url) =>
    expect(load(url)).rejects.toThrow('Only http and https')
  );
});
