import { File, filesIn } from './fileSystem';
import { state } from './state';

export function getSharedPayloads() {
  if (state.incomingShare instanceof Error) throw state.incomingShare;
  return state.incomingShare;
}

/** On iOS this also deletes the files that the share's extension has copied. */
export function clearSharedPayloads(): void {
  filesIn('file:///group/').forEach((uri) => state.files.delete(uri));
  state.incomingShare = [];
}

/** Both phones resolve alike whether the file was sent or the sheet was closed. */
export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
  if (state.shareSheetFails) throw new Error('Failed to share the file');
  const file = new File(uri);
  state.sharedFiles.push({ name: file.name, mimeType, bytes: await file.bytes() });
}
