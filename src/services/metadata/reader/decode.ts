import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';
import { MetadataError } from '../errors';
import type { Steps } from './pace';

const BYTES_PER_STEP = 16_384;
const CHARSET = /;\s*charset\s*=\s*["']?([^\s;"']+)/i;

export function* decode(bytes: Uint8Array, contentType: string | null): Steps<string> {
  const encoding = sniffEncoding(bytes, {
    transportLayerEncodingLabel: CHARSET.exec(contentType ?? '')?.[1],
    defaultEncoding: 'UTF-8',
  });
  // The standard's name for the encodings that browsers refuse to read.
  if (encoding === 'replacement') throw new MetadataError('failed');

  const decoder = new TextDecoder(encoding);
  const parts = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
    parts.push(decoder.decode(bytes.subarray(start, start + BYTES_PER_STEP), { stream: true }));
    yield;
  }
  return parts.join('');
}
