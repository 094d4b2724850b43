import type { Change } from '@/domain/library/changes';

/** A storage error whose message can be shown to the user. */
export class StorageError extends Error {}

export class NewerFormatError extends StorageError {
  constructor() {
    super('Your wishes were saved by a newer version of the app. Update the app to open them.');
  }
}

/** A change to many wishes that failed after some of them were stored. */
export class PartlyStoredError extends Error {
  constructor(
    readonly stored: number,
    readonly total: number,
    /** The part that was stored. */
    readonly change: Change,
    options: ErrorOptions
  ) {
    super(`Stored ${stored} of ${total} wishes`, options);
  }
}
