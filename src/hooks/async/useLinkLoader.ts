import { shopHost } from '@/domain/links/links';
import { loadPage, type LinkOutcome } from '@/services/metadata/loadPage';
import type { PageOptions } from '@/services/metadata/source';
import { useJob } from './useJob';

export interface LinkLoader {
  /** The shop being read, while one is. */
  shop: string | null;
  /** Resolves to null when cancelled, however the request then ends. */
  load: (url: string, options?: PageOptions) => Promise<LinkOutcome | null>;
  cancel: () => void;
}

export function useLinkLoader(): LinkLoader {
  const { progress: shop, start, cancel } = useJob<string>();
  const load = (url: string, options?: PageOptions): Promise<LinkOutcome | null> =>
    start(shopHost(url), async (signal) => {
      const outcome = await loadPage(url, signal, options);
      return signal.aborted ? null : outcome;
    });
  return { shop, load, cancel };
}
