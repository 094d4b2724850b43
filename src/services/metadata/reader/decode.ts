import { labelToName, TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { MetadataError } from '../errors';
import type { Steps } from '@/domain/utils/steps';

const BYTES_PER_STEP = 2048;
// A charset named further down is more often that of a pasted fragment than the page's own.
const CHARSET_REACH = 16_384;
const BOM_LENGTH = 3;
// The decoder is 300 times slower on these encodings' four-byte letters, which real pages barely use.
const MAX_MS: Record<string, number> = { GBK: 300, gb18030: 300 };
const CHARSET = /;\s*charset\s*=\s*["']?([^\s;"']+)/i;

/** The page's text, or its start where the rest would take too long. */
export function* decode(bytes: Uint8Array, contentType: string | null): Steps<string> {
  const headerEncoding = labelToName(CHARSET.exec(contentType ?? '')?.[1] ?? '') ?? undefined;
  const encoding = getEncoding(bytes, {
    transportLayerEncodingLabel: headerEncoding,
    defaultEncoding: 'UTF-8',
    // Only a byte order mark outranks the header.
    maxBytes: headerEncoding ? BOM_LENGTH : CHARSET_REACH,
  });
  // The standard's name for the encodings that browsers refuse to read.
  if (encoding === 'replacement') throw new MetadataError('failed');

  const decoder = new TextDecoder(encoding);
  const parts = [];
  let msLeft = MAX_MS[encoding] ?? Infinity;
  for (let start = 0; start < bytes.length && msLeft > 0; start += BYTES_PER_STEP) {
    const began = Date.now();
    parts.push(decoder.decode(bytes.subarray(start, start + BYTES_PER_STEP), { stream: true }));
    msLeft -= Date.now() - began;
    yield;
  }
  return parts.join('');
}
