import { Directory, File, Paths } from 'expo-file-system';

const folder = new Directory(Paths.document, 'records');
const CURRENT = 'copy.jsonl';
const NEXT = 'next.jsonl';

/**
 * Neither system can rename over a file, so a crash may leave only the new file. It is then
 * complete.
 */
function currentFile(): File {
  const [current, next] = [new File(folder, CURRENT), new File(folder, NEXT)];
  if (!current.exists && next.exists) next.rename(CURRENT);
  return current;
}

export async function readCopyFile(): Promise<string> {
  const file = currentFile();
  return file.exists ? file.text() : '';
}

/** After a crash or a full disk, the file has either the old text or the new. */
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
