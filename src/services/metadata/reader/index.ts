import type { FetchedMetadata } from '../../../domain/types';
import { decode } from './decode';
import { pace, type Steps } from './pace';
import { readHtml } from './readHtml';

export const PAGE_BYTE_LIMIT = 2_097_152;

export interface LoadedPage {
  bytes: Uint8Array;
  contentType: string | null;
  /** The address after redirects. */
  url: string;
  /** The address as pasted, which may choose a variant. */
  pastedUrl?: string;
}

function* decodeAndRead(page: LoadedPage): Steps<FetchedMetadata> {
  const html = yield* decode(page.bytes.subarray(0, PAGE_BYTE_LIMIT), page.contentType);
  return yield* readHtml(html, page);
}

/**
 * Reads a product's details from its page. Throws a `MetadataError`: 'failed' for a robot check,
 * a block page or a not-found page, and 'empty' when the page tells nothing.
 */
export function readPage(page: LoadedPage, signal?: AbortSignal): Promise<FetchedMetadata> {
  return pace(decodeAndRead(page), signal);
}
