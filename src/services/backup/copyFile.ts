import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.document, 'records');
const CURRENT = 'copy.jsonl';
const NEXT = 'next.jsonl';

/** Neither system renames over a file, so a stop may leave only the next one, which is then whole. */
function currentFile(): File {
  const [current, next] = [new File(folder, CURRENT), new File(folder, NEXT)];
  if (!current.exists && next.exists) next.rename(CURRENT);
  return current;
}

export async function readCopyFile(): Promise<string> {
  const file = currentFile();
  return file.exists ? file.text() : '';
}

/** A stop or a full disk leaves the old text or the new. */
export async function replaceCopyFile(text: string): Promise<void> {
  folder.create({ idempotent: true });
  const current = currentFile();
  const next = new File(folder, NEXT);
  try {
    next.write(text);
  } catch (error) {
    if (next.exists) next.delete();
    throw error;
  }
  if (current.exists) current.delete();
  next.rename(CURRENT);
}
