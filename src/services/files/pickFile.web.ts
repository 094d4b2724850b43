import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './types';

export async function pickFile(): Promise<PickedFile | null> {
  // Without this the picker reads the whole file, whatever its size.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    name: file.name,
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
