const MAX_REDIRECTS = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** A GET that follows redirects by hand, so that `mayLoad` sees each address before it is used. */
export async function followRedirects(
  address: string,
  init: Pick<RequestInit, 'headers' | 'signal'>,
  mayLoad: (url: URL) => boolean
): Promise<Response> {
  let url = new URL(address);
  for (let hops = 0; hops <= MAX_REDIRECTS; hops += 1) {
    if (!/^https?:$/.test(url.protocol) || !mayLoad(url)) throw new Error(`Refused ${url}`);
    const response = await fetch(url, { ...init, redirect: 'manual' });
    const location = response.headers.get('location');
    if (location === null || !REDIRECT_STATUSES.includes(response.status)) return response;
    await response.body?.cancel();
    // Header values arrive as Latin-1, but browsers read an unescaped address as UTF-8.
    url = new URL(Buffer.from(location, 'latin1').toString(), url);
  }
  throw new Error('Too many redirects');
}
