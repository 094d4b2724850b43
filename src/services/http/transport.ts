import { fetch } from 'expo/fetch';
import { browserHeaders } from './browserHeaders';
import type { TransportReply, TransportRequest } from './types';

export async function send({ url, accept, signal }: TransportRequest): Promise<TransportReply> {
  const response = await fetch(url, {
    headers: browserHeaders(accept),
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
