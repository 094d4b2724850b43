import { beginOutgoingFile } from './outgoing';

/**
 * Hands text, as a UTF-8 file, to the share sheet or the browser's downloads. Whether it was kept
 * is not known, so say nothing like "saved". Rejects if the file cannot be written.
 */
export async function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = beginOutgoingFile(name, mimeType);
  try {
    file.append(new TextEncoder().encode(text));
    file.close();
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.share();
}
