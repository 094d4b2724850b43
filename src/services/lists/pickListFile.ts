import type { ParsedList } from '@/domain/import/types';
import { pickFile } from '../files/pickFile';
import { readListFile } from './readListFile';

/** Null when the user cancels. */
export async function pickListFile(): Promise<ParsedList | null> {
  const file = await pickFile();
  return file && readListFile(file, file.name).finally(() => file.release());
}
