const NOT_LOADED = "Couldn't load details.";

export const METADATA_MESSAGES = {
  offline: "You're offline — enter details manually.",
  /** The shop answered with a block page, a queue, a sign-in page, or a status such as 403. */
  refused: NOT_LOADED,
  /** Loading and reading the page took longer than the deadline. */
  timeout: NOT_LOADED,
  /** The page is gone, broken or out of reach, which says nothing about the shop's other pages. */
  failed: NOT_LOADED,
  empty: 'No details found.',
} as const;

export type MetadataFailure = keyof typeof METADATA_MESSAGES;

/** Its message is the one that the user sees. */
export class MetadataError extends Error {
  constructor(
    readonly reason: MetadataFailure,
    options?: ErrorOptions
  ) {
    super(METADATA_MESSAGES[reason], options);
    this.name = 'MetadataError';
  }
}

/** The page has no product, only a meta refresh. The load fails unless `target` is loaded next. */
export class PageMovedError extends MetadataError {
  constructor(readonly target: string) {
    super('failed');
  }
}
