import { checkSize, textOfFile } from '@/domain/import/intake';
import { pickFile } from './files/pickFile';

/** Null when the user cancels. Rejects with an `ImportRefusal` for a file that is no text list. */
export async function pickListFile(): Promise<{ name: string; text: string } | null> {
  const file = await pickFile();
  if (!file) return null;
  try {
    checkSize(file.size);
    return { name: file.name, text: textOfFile(await file.read(0, file.size)) };
  } finally {
    file.release();
  }
}
