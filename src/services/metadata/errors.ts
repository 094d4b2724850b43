export const METADATA_MESSAGES = {
  offline: "You're offline — enter details manually.",
  failed: "Couldn't load details.",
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
