import type { LoadLimits } from './types';

/** Where the browser build posts a `RelayRequest`, as browsers may not read other sites' pages. */
export const RELAY_PATH = '/__relay';

/** The reply's body is the site's. These headers say what it is and where it came from. */
export const RELAY_HEADERS = {
  status: 'x-relay-status',
  url: 'x-relay-url',
  contentType: 'x-relay-content-type',
} as const;

export interface RelayRequest extends LoadLimits {
  url: string;
  headers: Record<string, string>;
}
