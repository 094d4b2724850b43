import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './types';

/** Each read of a file is a round trip to another process, and a zip is read in many small ones. */
const READ_AHEAD_BYTES = 2_000_000;

export async function pickFile(): Promise<PickedFile | null> {
  // Without this the picker reads the whole file, whatever its size.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  let ahead = { start: 0, bytes: new Uint8Array() };
  return {
    name: file.name,
    size: file.size,
    async read(start, length) {
      const end = Math.min(start + length, file.size);
      if (start < ahead.start || end > ahead.start + ahead.bytes.length) {
        const part = file.slice(start, Math.max(end, start + READ_AHEAD_BYTES));
        ahead = { start, bytes: new Uint8Array(await part.arrayBuffer()) };
      }
      return ahead.bytes.slice(start - ahead.start, end - ahead.start);
    },
    release: () => URL.revokeObjectURL(uri),
  };
}
