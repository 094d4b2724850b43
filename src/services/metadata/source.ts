import { isAxiosError } from 'axios';
import { linkKey } from '@/domain/links/links';
import type { FetchedMetadata } from '@/domain/types';
import { isOffline } from '@/services/device/network';
import { loadBytes } from '@/services/http/loadBytes';
import { withDeadline } from '@/services/http/withDeadline';
import { MetadataError, PageMovedError } from './errors';
import { PAGE_BYTE_LIMIT, readPage } from './reader';

export interface PageOptions {
  /** Also find the product's other pictures. None of them is requested. */
  otherImages?: boolean;
}

export interface MetadataSource {
  /** Rejects with a `MetadataError`. After Cancel it rejects too, so check `signal.aborted` first. */
  load(url: string, signal: AbortSignal, options?: PageOptions): Promise<FetchedMetadata>;
}

const PAGE_REQUEST = {
  maxBytes: PAGE_BYTE_LIMIT,
  timeoutMs: 10_000,
  accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
};

const MAX_REFRESHES = 2;
const REFUSING_STATUSES = [401, 403, 429, 503];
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
    highestPrice: null,
    variants: [],
    linkedVariant: null,
    inStock: null,
    otherImages: [],
  };
}

const toPageKey = (link: string): string => linkKey(new URL(link).href.replace(/#.*/, ''));

async function loadOnce(
  address: string,
  pastedUrl: string,
  signal: AbortSignal,
  options?: PageOptions
): Promise<FetchedMetadata> {
  const { bytes, contentType, url } = await loadBytes(address, { ...PAGE_REQUEST, signal });
  if (contentType === null || PAGE_TYPE.test(contentType)) {
    const details = await readPage({ ...options, bytes, contentType, url, pastedUrl }, signal);
    return toPageKey(url) === toPageKey(pastedUrl) ? details : { ...details, redirectedTo: url };
  }
  if (PICTURE_TYPE.test(contentType)) return pictureOnly(url);
  throw new MetadataError('failed');
}

function asMetadataError(cause: unknown): MetadataError {
  if (cause instanceof MetadataError) return cause;
  const isRefused = isAxiosError(cause) && REFUSING_STATUSES.includes(cause.response?.status ?? 0);
  return new MetadataError(isRefused ? 'refused' : 'failed', { cause });
}

async function loadFollowingRefreshes(
  pastedUrl: string,
  signal: AbortSignal,
  options?: PageOptions
): Promise<FetchedMetadata> {
  for (let address = pastedUrl, refreshes = 0; ; refreshes += 1) {
    try {
      return await loadOnce(address, pastedUrl, signal, options);
    } catch (error) {
      if (!(error instanceof PageMovedError) || refreshes === MAX_REFRESHES) {
        throw asMetadataError(error);
      }
      address = error.target;
    }
  }
}

export const metadataSource: MetadataSource = {
  async load(pastedUrl, signal, options) {
    if (await isOffline()) throw new MetadataError('offline');

    // One deadline covers every request and the reading.
    return withDeadline(PAGE_REQUEST.timeoutMs, signal, (stop) =>
      loadFollowingRefreshes(pastedUrl, stop, options)
    ).catch((cause: unknown) => {
      if (cause instanceof MetadataError) throw cause;
      throw new MetadataError(signal.aborted ? 'failed' : 'timeout', { cause });
    });
  },
};
