import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { readUpTo } from '@/services/http/readUpTo';
import { RELAY_HEADERS, type RelayRequest } from '@/services/http/relayProtocol';
import { withDeadline } from '@/services/http/withDeadline';
import { followRedirects } from './followRedirects';
import { isLoopback, postedByOwnPage } from './guards';

// The app sends its own limits with each request. These bound what a request may ask for.
const MAX_BYTES = 32 * 1024 * 1024;
const MAX_TIMEOUT_MS = 60_000;

const relayRequestSchema: z.ZodType<RelayRequest> = z.object({
  url: z.string(),
  headers: z.object({
    'User-Agent': z.string(),
    Accept: z.string(),
    'Accept-Language': z.string(),
  }),
  maxBytes: z.int().positive().max(MAX_BYTES),
  timeoutMs: z.number().positive().max(MAX_TIMEOUT_MS),
});

// A shop's page must never run as if it were the app's own.
const NEVER_RENDERED = {
  'content-type': 'application/octet-stream',
  'content-disposition': 'attachment',
  'content-security-policy': "sandbox; default-src 'none'",
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store',
};

/** Makes one of the app's requests for the browser build, which may not read other sites itself. */
export async function relay(
  request: IncomingMessage,
  response: ServerResponse,
  loopbackOnly: boolean
): Promise<void> {
  const refuse = (status: number, reason: string) =>
    void response.writeHead(status, NEVER_RENDERED).end(reason);

  if (!postedByOwnPage(request)) return refuse(403, 'The relay answers only its own page');

  const pageLeft = new AbortController();
  response.on('close', () => pageLeft.abort());

  const { data: load } = relayRequestSchema.safeParse(await json(request).catch(() => null));
  if (!load) return refuse(400, 'Not a relay request');

  try {
    const { site, bytes } = await withDeadline(load.timeoutMs, pageLeft.signal, async (signal) => {
      const site = await followRedirects(
        load.url,
        { headers: load.headers, signal },
        (url) => !loopbackOnly || isLoopback(url)
      );
      // The byte past the limit lets the app see that the body was cut.
      return { site, bytes: await readUpTo(site.ok ? site.body : null, load.maxBytes + 1) };
    });
    const contentType = site.headers.get('content-type');
    response.writeHead(200, {
      ...NEVER_RENDERED,
      [RELAY_HEADERS.status]: site.status,
      [RELAY_HEADERS.url]: site.url,
      ...(contentType !== null && { [RELAY_HEADERS.contentType]: contentType }),
    });
    response.end(bytes);
  } catch (error) {
    refuse(502, String(error));
  }
}
