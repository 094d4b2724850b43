import { useEffect, useRef, useState } from 'react';
import { shopOf } from '@/domain/links';
import { loadPage, type LinkOutcome } from '@/services/metadata/loadPage';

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
    const outcome = await loadPage(url, signal);
    if (signal.aborted) return null;
    setShop(null);
    return outcome;
  };

  return { shop, load, cancel };
}
