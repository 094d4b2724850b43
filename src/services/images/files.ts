import { Directory, File, Paths } from 'expo-file-system';
import { fileExtension, newFileName } from './names';
import type { ImageFiles } from './types';

const folder = new Directory(Paths.document, 'images');
// `Paths.join` parses a URL, which is too slow for every cell. Stored names need no escaping.
const folderUri = folder.uri.replace(/\/?$/, '/');

async function remove(name: string): Promise<void> {
  const file = new File(folder, name);
  if (file.exists) file.delete();
}

async function create(name: string, fill: (file: File) => void | Promise<void>): Promise<void> {
  folder.create({ idempotent: true });
  try {
    await fill(new File(folder, name));
  } catch (error) {
    // Running out of space leaves part of the file.
    await remove(name);
    throw error;
  }
}

async function add(sourceUri: string, extension: string): Promise<string> {
  const source = new File(sourceUri);
  // On a full disk Android's encoder reports success and leaves an empty file.
  if (!source.size) throw new Error('The picture could not be written');
  const name = newFileName(extension);
  await create(name, (file) => source.copy(file));
  return name;
}

async function loadUri(name: string): Promise<string | null> {
  const file = new File(folder, name);
  return file.exists ? file.uri : null;
}

export const imageFiles: ImageFiles = {
  add,
  remove,
  loadUri,
  async copy(name) {
    const uri = await loadUri(name);
    return uri === null ? null : add(uri, fileExtension(name));
  },
  async read(name) {
    const file = new File(folder, name);
    return file.exists ? file.bytes() : null;
  },
  // Writes under a temporary name first, so that a crash leaves no wish with half a picture.
  write: (name, bytes) =>
    create(newFileName('part'), (file) => {
      file.write(bytes);
      // Android writes what fits on the disk, and reports success.
      if (file.size !== bytes.length) throw new Error('The picture could not be written');
      file.rename(name);
    }),
  list: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
  peekUri: (name) => folderUri + name,
};
