import { browserHeaders } from '@/services/http/browserHeaders';
import { RELAY_HEADERS, RELAY_PATH } from '@/services/http/relayProtocol';
import { startShop, type Shop } from '../../e2e/support/shop';
import { startPreview, type Preview } from '../../scripts/preview/server';
import { endless, slowDrip } from '../services/http/replies';
import { settingsOnLoopback } from './previewSettings';

const post = globalThis.fetch;
let preview: Preview;
let shop: Shop;
let fetchedByRelay: string[];

beforeEach(async () => {
  preview = await startPreview(settingsOnLoopback);
  shop = await startShop();
  fetchedByRelay = [];
  // Should a guard break, the request is recorded here and still goes nowhere but the shop.
  globalThis.fetch = async (url, init) => {
    fetchedByRelay.push(String(url));
    if (new URL(String(url)).origin !== shop.origin) throw new Error('Not the shop');
    return post(url, init);
  };
});
afterEach(async () => {
  globalThis.fetch = post;
  await Promise.all([preview.close(), shop.close()]);
});

function order(url: string, changes?: object, init?: RequestInit): Promise<Response> {
  const limits = { maxBytes: 1000, timeoutMs: 50_000 };
  return post(preview.origin + RELAY_PATH, {
    method: 'POST',
    headers: { origin: preview.origin },
    body: JSON.stringify({ url, headers: browserHeaders('*/*'), ...limits, ...changes }),
    ...init,
  });
}

it("returns a page as a download, and none of the shop's headers", async () => {
  const url = shop.route('/a', (_, response) =>
    response.writeHead(200, { 'content-type': 'text/html', 'set-cookie': 'a=1' }).end('<h1>Lamp')
  );
  const response = await order(url);

  expect(await response.text()).toBe('<h1>Lamp');
  expect(response.headers.has('set-cookie')).toBe(false);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
    [RELAY_HEADERS.status]: '200',
    [RELAY_HEADERS.contentType]: 'text/html',
    [RELAY_HEADERS.url]: url,
  });
});

it('passes on no header but the three that the app sends', async () => {
  await order(shop.page('/a', 'x'), { headers: { ...browserHeaders('*/*'), Cookie: 'a=1' } });
  expect(shop.requests.map(({ headers }) => headers.cookie)).toEqual([undefined]);
});

it('follows a redirect whose address is unescaped UTF-8', async () => {
  shop.page('/bücher', 'found');
  const url = shop.route('/a', ({ socket }) =>
    socket.end('HTTP/1.1 302 Found\r\nLocation: /bücher\r\n\r\n')
  );
  expect(await (await order(url)).text()).toBe('found');
});

it("keeps the app's limits by itself", async () => {
  const cut = await order(shop.route('/endless', endless()));
  expect(await cut.text()).toHaveLength(1001);

  const late = await order(shop.route('/slow', slowDrip), { timeoutMs: 100, maxBytes: 1_000_000 });
  expect([late.status, await late.text()]).toEqual([502, expect.stringContaining('too long')]);
});

it.each<[string, RequestInit]>([
  ['another origin', { headers: { origin: 'http://other.test' } }],
  ['a sandboxed page', { headers: { origin: 'null' } }],
  ['no origin', { headers: {} }],
  ['a GET', { method: 'GET', body: null }],
])('refuses %s', async (_, init) => {
  expect((await order(shop.page('/a', 'x'), {}, init)).status).toBe(403);
  expect(fetchedByRelay).toEqual([]);
});

it('refuses an order that is malformed or asks for too much', async () => {
  const url = shop.page('/a', 'x');
  expect((await order(url, {}, { body: '{' })).status).toBe(400);
  expect((await order(url, { maxBytes: 2 ** 40 })).status).toBe(400);
  expect((await order(url, { timeoutMs: 3_600_000 })).status).toBe(400);
  expect(fetchedByRelay).toEqual([]);
});

describe.each([
  'http://shop.test/a',
  'http://127.0.0.1.shop.test/a',
  'http://localhost.test/a',
  'http://127.0.0.1@shop.test/a',
  'data:text/html,x',
])('kept to loopback, it refuses %s before any look-up', (url) => {
  it('when ordered', async () => {
    expect((await order(url)).status).toBe(502);
    expect(fetchedByRelay).toEqual([]);
  });

  it('when redirected there', async () => {
    const short = shop.redirect('/k', url);
    expect((await order(short)).status).toBe(502);
    expect(fetchedByRelay).toEqual([short]);
  });
});
