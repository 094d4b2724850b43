import type { Steps } from '@/domain/utils/steps';
import type { FetchedMetadata } from '@/domain/types';
import { runInSlices } from '../../scheduling/runInSlices';
import { decode } from './decode';
import { readHtml, type PageRequest } from './readHtml';

export const PAGE_BYTE_LIMIT = 2_097_152;

export interface LoadedPage extends PageRequest {
  bytes: Uint8Array;
  contentType: string | null;
}

export function decodePage(page: LoadedPage): Steps<string> {
  return decode(page.bytes.subarray(0, PAGE_BYTE_LIMIT), page.contentType);
}

function* decodeAndRead(page: LoadedPage): Steps<FetchedMetadata> {
  return yield* readHtml(yield* decodePage(page), page);
}

/**
 * Reads a product's details from its page. Throws a `MetadataError` for a block page, a not-found
 * page, a meta refresh, or a page with no details.
 */
export function readPage(page: LoadedPage, signal?: AbortSignal): Promise<FetchedMetadata> {
  return runInSlices(decodeAndRead(page), signal);
}
