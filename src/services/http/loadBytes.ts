import axios, { isAxiosError } from 'axios';
import { isWebLink } from '@/domain/links/links';
import { readUpTo } from './readUpTo';
import { send } from './transport';
import type { LoadedBytes, LoadLimits, TransportRequest } from './types';
import { withDeadline } from './withDeadline';

export interface LoadOptions extends LoadLimits {
  accept: string;
  signal?: AbortSignal;
}

/** The reply had begun, and its connection broke before the end. */
class ConnectionLostError extends Error {}

const FINAL_URL = 'x-final-url';

/**
 * Stands in for fetch under axios, whose own `maxContentLength` downloads the whole body first on a
 * phone. It reads one byte past the cap, which tells a cut body from one that just fits.
 */
async function boundedFetch(_input: unknown, init?: RequestInit): Promise<Response> {
  const { load } = init as { load: TransportRequest };
  const { status, url, contentType, body } = await send(load);
  const bytes = await readUpTo(status < 300 ? body : null, load.maxBytes + 1).catch((cause) => {
    throw new ConnectionLostError('The reply broke off', { cause });
  });
  const headers = { [FINAL_URL]: url, 'content-type': contentType ?? '' };
  return new Response(bytes.buffer, { status, headers });
}

// axios keeps an adapter for every `env.fetch` that it has seen, so all loads share one function.
const client = axios.create({
  adapter: 'fetch',
  responseType: 'arraybuffer',
  env: { fetch: boundedFetch },
});

/** Tells an HTTP error status from a reply that broke off, and from no reply at all. */
export function classifyFailure(error: unknown): 'httpError' | 'connectionLost' | 'noResponse' {
  if (!isAxiosError(error)) return 'noResponse';
  if (error.cause instanceof ConnectionLostError) return 'connectionLost';
  return error.response ? 'httpError' : 'noResponse';
}

/** One GET with no cookies. Rejects on an HTTP error, at the deadline, and on Cancel. */
export async function loadBytes(url: string, options: LoadOptions): Promise<LoadedBytes> {
  // expo/fetch would read file: addresses on both phones.
  if (!isWebLink(url)) throw new Error('Only http and https addresses are loaded');

  const { data, headers } = await withDeadline(options.timeoutMs, options.signal, (signal) => {
    const load: TransportRequest = { ...options, url, signal };
    return client.get<ArrayBuffer>(url, { fetchOptions: { load } });
  });
  return {
    bytes: new Uint8Array(data).subarray(0, options.maxBytes),
    truncated: data.byteLength > options.maxBytes,
    contentType: String(headers['content-type'] ?? '') || null,
    url: headers[FINAL_URL],
  };
}
