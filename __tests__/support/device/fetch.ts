import { runInThisContext } from 'node:vm';
import { state } from './state';

// Expo replaces the global inside the test's sandbox.
const nodeFetch: typeof globalThis.fetch = runInThisContext('globalThis.fetch');

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];
const MAX_REDIRECTS = 20;

/** Real HTTP. Redirects are followed here, so that none can lead off this machine. */
export async function fetch(url: string, init?: RequestInit, redirects = 0): Promise<Response> {
  state.requests.push(url);
  if (state.offline) throw new Error('The Internet connection appears to be offline');
  if (!LOOPBACK.includes(new URL(url).hostname)) throw new Error(`${url} is not on loopback`);

  const response = await nodeFetch(url, { ...init, redirect: 'manual' });
  const location = response.headers.get('location');
  if (!location || Math.floor(response.status / 100) !== 3) return response;
  await response.body?.cancel();
  if (redirects === MAX_REDIRECTS) throw new Error('Too many redirects');
  return fetch(new URL(location, url).href, init, redirects + 1);
}
