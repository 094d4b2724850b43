import type { FetchedMetadata } from '@/domain/types';
import { MetadataError, type MetadataFailure } from './errors';
import { metadataSource, type PageOptions } from './source';

export type LinkOutcome =
  { details: FetchedMetadata; failure?: undefined } | { details: null; failure: MetadataFailure };

/** Loads one page without its picture. It never rejects, so check `signal.aborted` first. */
export function loadPage(
  url: string,
  signal: AbortSignal,
  options?: PageOptions
): Promise<LinkOutcome> {
  return metadataSource.load(url, signal, options).then(
    (details) => ({ details }),
    (error: unknown) => ({
      details: null,
      failure: error instanceof MetadataError ? error.reason : 'failed',
    })
  );
}
