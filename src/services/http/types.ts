export interface LoadLimits {
  /** Counted after decompression. The read stops here, and what has arrived is returned. */
  maxBytes: number;
  /** For the whole load, redirects and body included. */
  timeoutMs: number;
}

export interface LoadedBytes {
  bytes: Uint8Array;
  /** Whether the body went on past `maxBytes`. */
  truncated: boolean;
  contentType: string | null;
  /** The address that answered, after redirects. */
  url: string;
}

export interface TransportRequest extends LoadLimits {
  url: string;
  accept: string;
  signal: AbortSignal;
}

export interface TransportReply {
  status: number;
  url: string;
  contentType: string | null;
  body: ReadableStream<Uint8Array> | null;
}
