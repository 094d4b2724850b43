import { StorageError } from '../storage/errors';

/** The same for making and restoring, so that no backup is made that could not be restored. */
export const BACKUP_LIMITS = {
  /** The total size of its files, unpacked. */
  bytes: 4_000_000_000,
  /** Zipping again on a Mac doubles the entries, so a backup is made with half at most. */
  entries: 60_000,
  bytesPerFile: 20_000_000,
  recordBytes: 100_000_000,
} as const;

const MESSAGES = {
  foreign: "This file isn't a Wishlist backup. Choose the zip that “Back up now” made.",
  cut: 'This backup is cut short, as when a copy or a download stops early. Copy it again.',
  altered: 'This backup has been damaged or changed since it was made. Try another copy of it.',
  newer: 'This backup was made by a newer version of the app. Update the app to restore it.',
  locked: 'This zip has a password. Unzip it, and zip it again without one.',
  packing: "This zip is packed in a way that the app can't read. Unzip it, and zip it again.",
  several: 'This zip holds several backups. Unzip it, and zip the one you want.',
  tooLarge: 'A backup can be 4 GB at most, with 100 MB of text and 20 MB in any one file.',
  tooMany: 'This is too many files for a backup, which can have 30,000 at most.',
  unreadable: "Couldn't read this file. Save it on this device, and choose it again.",
} as const;

export class BackupError extends StorageError {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }
}

/** Returns a function that adds up a backup's files, and throws once they pass a limit. */
export function createSizeCheck(): (size: number, isRecords: boolean) => void {
  let bytes = 0;
  let recordBytes = 0;
  return (size, isRecords) => {
    bytes += size;
    if (isRecords) recordBytes += size;
    if (
      size > BACKUP_LIMITS.bytesPerFile ||
      bytes > BACKUP_LIMITS.bytes ||
      recordBytes > BACKUP_LIMITS.recordBytes
    ) {
      throw new BackupError('tooLarge');
    }
  };
}
