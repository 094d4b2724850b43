import { fetch } from 'expo/fetch';
import { send } from '@/services/http/transport';

jest.mock('expo/fetch', () => ({ fetch: jest.fn(async () => new Response('x')) }));

async function request(url: string) {
  const { signal } = new AbortController();
  await send({ url, accept: 'text/html', signal, maxBytes: 10, timeoutMs: 10 });
  const [address, init] = jest.mocked(fetch).mock.lastCall ?? [];
  return { address, headers: new Headers(init?.headers) };
}

test.each([
  ['https://pine.test/a%20b/ä?f[x]=1|2', 'https://pine.test/a%20b/%C3%A4?f%5Bx%5D=1%7C2'],
  ['https://pine.test/?off=50%&size=27"#a#b', 'https://pine.test/?off=50%25&size=27%22#a%23b'],
  ['https://pine.test/?next=a%252Fb', 'https://pine.test/?next=a%252Fb'],
  ['https://bücher.test?ä', 'https://bücher.test?%C3%A4'],
  ['http://[::1]:8080/a', 'http://[::1]:8080/a'],
])('%s leaves the phone nothing to escape again', async (link, address) => {
  expect(await request(link)).toMatchObject({ address });
});

test("a reply neither comes from the system's cache nor goes into it", async () => {
  const { headers } = await request('https://pine.test/p');
  expect(headers.get('cache-control')).toBe('no-cache, no-store');
});
