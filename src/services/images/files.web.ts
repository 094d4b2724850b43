import { createStore, del, get, keys, set } from 'idb-keyval';
import { fileExtension, newFileName } from './names';
import type { ImageFiles } from './types';

const store = createStore('wishlist-images', 'images');
const objectUrls = new Map<string, string>();

function createObjectUrl(name: string, picture: Blob): string {
  const uri = objectUrls.get(name) ?? URL.createObjectURL(picture);
  objectUrls.set(name, uri);
  return uri;
}

async function addBlob(picture: Blob, extension: string): Promise<string> {
  const name = newFileName(extension);
  await set(name, picture, store);
  // Known at once, so that a new picture is drawn without a blank frame.
  createObjectUrl(name, picture);
  return name;
}

export const imageFiles: ImageFiles = {
  async add(sourceUri, extension) {
    const response = await fetch(sourceUri);
    return addBlob(await response.blob(), extension);
  },
  async copy(name) {
    const picture = await get<Blob>(name, store);
    return picture ? addBlob(picture, fileExtension(name)) : null;
  },
  async read(name) {
    const picture = await get<Blob>(name, store);
    return picture ? new Uint8Array(await picture.arrayBuffer()) : null;
  },
  // A blob without a type is decoded by its content, and never as SVG.
  write: (name, bytes) => set(name, new Blob([bytes.slice()]), store),
  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },
  list: () => keys<string>(store),
  peekUri: (name) => objectUrls.get(name) ?? null,
  async loadUri(name) {
    const picture = await get<Blob>(name, store);
    return picture ? createObjectUrl(name, picture) : null;
  },
};
