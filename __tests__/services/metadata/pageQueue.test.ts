import type { ServerResponse } from 'node:http';
import { isOffline } from '@/services/device/network';
import { loadPages } from '@/services/metadata/pageQueue';
import { startShop, type Shop } from '../../../e2e/support/shop';

jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));
jest.mock('@/services/device/network', () => ({ isOffline: jest.fn(async () => false) }));

const PAGE = `<meta property="og:title" content="Oak Chair">
  <meta property="og:image" content="/oak.png">
  <meta property="product:price:amount" content="120">`;
const answer = (response: ServerResponse, status = 200) =>
  response.writeHead(status, { 'content-type': 'text/html' }).end(status === 200 ? PAGE : '');

let shops: Shop[];
beforeEach(async () => {
  shops = await Promise.all(Array.from({ length: 6 }, startShop));
});
afterEach(() => Promise.all(shops.map((shop) => shop.close())));

/** Each link's price or failure, in the order given; undefined where nothing was reported. */
async function loadOutcomes(urls: string[], signal = new AbortController().signal) {
  const outcomes = urls.map(() => undefined);
  await loadPages(
    urls.map((url, at) => ({ url, at })),
    signal,
    ({ at }, { details, failure }) => (outcomes[at] = failure ?? details.price)
  );
  return outcomes;
}

const answering = (shop: Shop, statuses: number[]): string[] =>
  statuses.map((status, at) => shop.route(`/${at}`, (_, response) => answer(response, status)));

test('four shops are asked at once, each for one page at a time, and for no picture', async () => {
  const open: Shop[] = [];
  const held: (() => void)[] = [];
  let most = 0;
  let overlapped = false;
  const urls = shops.flatMap((shop) =>
    [0, 1, 2].map((at) =>
      shop.route(`/${at}`, (_, response) => {
        overlapped ||= open.includes(shop);
        most = Math.max(most, open.push(shop));
        held.push(() => {
          open.splice(open.indexOf(shop), 1);
          answer(response);
        });
        if (most >= 4) held.splice(0).forEach((release) => setTimeout(release, 20));
      })
    )
  );

  expect(await loadOutcomes(urls)).toEqual(urls.map(() => 120));
  expect({ most, overlapped }).toEqual({ most: 4, overlapped: false });
  expect(shops.map(({ requests }) => requests.length)).toEqual([3, 3, 3, 3, 3, 3]);
});

test('a shop that has refused twice is left alone, but pages that are gone are no refusal', async () => {
  const [stern, tidy] = shops;
  const urls = [
    ...answering(stern, [403, 200, 429, 200, 200]),
    ...answering(tidy, [404, 410, 200]),
  ];

  expect(await loadOutcomes(urls)).toEqual([
    ...['refused', 120, 'refused', 'skipped', 'skipped'],
    ...['failed', 'failed', 120],
  ]);
  expect(stern.requests).toHaveLength(3);
});

test('pages that take too long are no refusal, and their shop is asked for the rest', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const [shop] = shops;
  const slow = ['/a', '/b'].map((path) => shop.route(path, () => jest.advanceTimersByTime(11_000)));
  const outcomes = loadOutcomes([...slow, ...answering(shop, [200])]);

  expect(await outcomes.finally(jest.useRealTimers)).toEqual(['timeout', 'timeout', 120]);
});

test('a link that two wishes share is loaded once', async () => {
  const [url] = answering(shops[0], [200]);
  expect(await loadOutcomes([url, url])).toEqual([120, 120]);
  expect(shops[0].requests).toHaveLength(1);
});

test('Cancel hangs up, asks for nothing more, and reports nothing more', async () => {
  const [shop] = shops;
  const cancel = new AbortController();
  const [first, last] = answering(shop, [200, 200]);
  const hanging = shop.route('/hang', () => cancel.abort());

  expect(await loadOutcomes([first, hanging, last], cancel.signal)).toEqual([
    120,
    undefined,
    undefined,
  ]);
  await shop.requests[1].closed;
  expect(shop.requests).toHaveLength(2);
});

test('once the device is offline, the rest fail without a request', async () => {
  jest.mocked(isOffline).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect(await loadOutcomes(answering(shops[0], [200, 200, 200]))).toEqual([
    120,
    'offline',
    'offline',
  ]);
  expect(shops[0].requests).toHaveLength(1);
});
