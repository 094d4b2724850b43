import { useEffect, useRef, useState } from 'react';
import { shopOf } from '@/domain/links';
import type { FetchedMetadata } from '@/domain/types';
import { MetadataError, type MetadataFailure } from '@/services/metadata/errors';
import { metadataSource } from '@/services/metadata/source';

export type LinkOutcome =
  { details: FetchedMetadata; failure?: undefined } | { details: null; failure: MetadataFailure };

export interface LinkLoader {
  /** The shop being read, while one is. */
  shop: string | null;
  /** Resolves to null when cancelled, however the request then ends. */
  load: (url: string) => Promise<LinkOutcome | null>;
  cancel: () => void;
}

export function useLinkLoader(): LinkLoader {
  const [shop, setShop] = useState<string | null>(null);
  const current = useRef<AbortController>(null);

  useEffect(() => () => current.current?.abort(), []);

  const cancel = (): void => {
    current.current?.abort();
    setShop(null);
  };

  const load = async (url: string): Promise<LinkOutcome | null> => {
    current.current?.abort();
    const { signal } = (current.current = new AbortController());
    setShop(shopOf(url));
    const outcome = await metadataSource.load(url, signal).then(
      (details): LinkOutcome => ({ details }),
      (error): LinkOutcome => ({
        details: null,
        failure: error instanceof MetadataError ? error.reason : 'failed',
      })
    );
    if (signal.aborted) return null;
    setShop(null);
    return outcome;
  };

  return { shop, load, cancel };
}
