import type { FetchedMetadata } from '@/domain/types';
import { MetadataError } from '@/services/metadata/errors';
import type { MetadataSource } from '@/services/metadata/source';

/** Details, one of the spec's failures, or `hang`, which waits until it is cancelled. */
export type LocalReply = Partial<FetchedMetadata> | 'offline' | 'timeout' | 'empty' | 'hang';

export interface LocalMetadataSource extends MetadataSource {
  /** Every address that was asked for, in order. */
  requests: string[];
  /** Sets the reply to later loads. A promise lets a test choose the moment that it arrives. */
  replyWith(reply: LocalReply | Promise<LocalReply>): void;
}

export const NO_DETAILS: FetchedMetadata = {
  title: null,
  imageUrl: null,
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

function untilCancelled(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const fail = () => reject(new MetadataError('failed'));
    if (signal.aborted) fail();
    signal.addEventListener('abort', fail);
  });
}

export function localMetadataSource(first: LocalReply = 'empty'): LocalMetadataSource {
  const requests: string[] = [];
  let next: LocalReply | Promise<LocalReply> = first;
  return {
    requests,
    replyWith(reply) {
      next = reply;
    },
    async load(url, signal) {
      requests.push(url);
      const reply = await next;
      if (reply === 'hang') return untilCancelled(signal);
      if (typeof reply === 'object') return { ...NO_DETAILS, ...reply };
      throw new MetadataError(reply);
    },
  };
}
