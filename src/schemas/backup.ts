// The files of a backup, apart from the records themselves. See docs/data.md.
import { z } from 'zod';

export const BACKUP_APP = 'wishlist-purchase-planner';

/** The fields that every release's manifest has, whatever its format. */
export const backupMark = z.object({ app: z.literal(BACKUP_APP), format: z.int().positive() });

export const backupManifest = backupMark.extend({
  createdAt: z.iso.datetime({ precision: 3 }),
  /** The CRC-32 of every other file, which shows a change even after zipping again. */
  files: z.record(z.string(), z.number()),
});

export type BackupManifest = z.infer<typeof backupManifest>;

export const recordsFile = z.array(z.unknown());

export const unreadableFile = z.array(z.string().regex(/^[^\n]*$/));
