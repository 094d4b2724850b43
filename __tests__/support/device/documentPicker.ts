import { randomUUID } from 'node:crypto';
import { Paths } from './fileSystem';
import { state } from './state';

/** The picker hands over a copy in the cache, under a name of its own. */
export async function getDocumentAsync() {
  const file = state.nextFile;
  state.nextFile = null;
  if (file instanceof Error) throw file;
  if (!file) return { canceled: true, assets: null };
  const uri = Paths.join(Paths.cache, 'DocumentPicker', randomUUID());
  state.files.set(uri, file.bytes);
  return { canceled: false, assets: [{ uri, name: file.name }] };
}
