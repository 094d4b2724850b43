import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { state } from './state';

/** Android hands over the provider's own file, and iOS a copy in `tmp`. */
export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (copyToCacheDirectory) throw new Error("This copies on Android's UI thread");
  const file = state.nextFile;
  state.nextFile = null;
  if (file instanceof Error) throw file;
  if (!file) return { canceled: true, assets: null };
  const folder = Platform.OS === 'android' ? 'content://drive/document' : 'file:///app/tmp';
  const uri = `${folder}/${randomUUID()}`;
  state.files.set(uri, file.bytes);
  return { canceled: false, assets: [{ uri, name: file.name, size: file.bytes.length }] };
}
