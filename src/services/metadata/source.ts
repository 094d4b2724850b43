import type { FetchedMetadata } from '@/domain/types';
import { isOffline } from '@/services/device/network';
import { loadBytes } from '@/services/http/loadBytes';
import { MetadataError } from './errors';
import { PAGE_BYTE_LIMIT, readPage } from './reader';

export interface MetadataSource {
  /** Rejects with a `MetadataError`. After Cancel it rejects too, so check `signal.aborted` first. */
  load(url: string, signal: AbortSignal): Promise<FetchedMetadata>;
}

const PAGE_REQUEST = {
  maxBytes: PAGE_BYTE_LIMIT,
  timeoutMs: 10_000,
  accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
};

const PAGE_TYPE = /^\s*(text\/html|application\/xhtml\+xml)/i;
const PICTURE_TYPE = /^\s*image\/(?!svg)/i;

function pictureOnly(imageUrl: string): FetchedMetadata {
  return {
    title: null,
    imageUrl,
    price: null,
    currency: null,
    brand: null,
    siteName: null,
    color: null,
    size: null,
    category: null,
    otherPrices: [],
  };
}

export const metadataSource: MetadataSource = {
  async load(pastedUrl, signal) {
    if (await isOffline()) throw new MetadataError('offline');

    const { bytes, contentType, url } = await loadBytes(pastedUrl, {
      ...PAGE_REQUEST,
      signal,
    }).catch((cause: unknown) => {
      throw new MetadataError('failed', { cause });
    });

    if (contentType === null || PAGE_TYPE.test(contentType)) {
      return readPage({ bytes, contentType, url, pastedUrl }, signal);
    }
    if (PICTURE_TYPE.test(contentType)) return pictureOnly(url);
    throw new MetadataError('failed');
  },
};
