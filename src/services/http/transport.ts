import { fetch } from 'expo/fetch';
import { browserHeaders } from './browserHeaders';
import { encodeOnce } from './encodeOnce';
import type { TransportReply, TransportRequest } from './types';

// The host is left to the system, which has the punycode that Expo's URL lacks.
const AFTER_HOST = /^([^/]*\/\/[^/?#]*)(.*)$/;

export async function send({ url, accept, signal }: TransportRequest): Promise<TransportReply> {
  const address = url.replace(AFTER_HOST, (_, origin, rest) => origin + encodeOnce(rest));
  const response = await fetch(address, {
    // Android would keep the reply on disk. On iOS plugins/withoutIosCopies.ts sees to that.
    headers: { ...browserHeaders(accept), 'Cache-Control': 'no-cache, no-store' },
    credentials: 'omit',
    signal,
  });
  return {
    status: response.status,
    url: response.url || url,
    contentType: response.headers.get('content-type'),
    body: response.body,
  };
}
