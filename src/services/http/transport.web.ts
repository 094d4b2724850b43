import { browserHeaders } from './browserHeaders';
import { RELAY_HEADERS, RELAY_PATH, type RelayRequest } from './relayProtocol';
import type { TransportReply, TransportRequest } from './types';

export async function send({ accept, signal, ...load }: TransportRequest): Promise<TransportReply> {
  const request: RelayRequest = { ...load, headers: browserHeaders(accept) };
  const { ok, headers, body } = await fetch(RELAY_PATH, {
    method: 'POST',
    body: JSON.stringify(request),
    credentials: 'omit',
    signal,
  });
  const url = headers.get(RELAY_HEADERS.url);
  if (!ok || url === null) throw new Error('The preview server could not load this address');
  return {
    status: Number(headers.get(RELAY_HEADERS.status)),
    url,
    contentType: headers.get(RELAY_HEADERS.contentType),
    body,
  };
}
