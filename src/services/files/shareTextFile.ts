import { writeOutgoingFile } from './writeOutgoingFile';

/**
 * Hands text, as a UTF-8 file, to the share sheet or the browser's downloads. Whether it was kept
 * is not known, so say nothing like "saved". Rejects if the file cannot be written.
 */
export async function shareTextFile(name: string, mimeType: string, text: string): Promise<void> {
  const bytes = new TextEncoder().encode(text);
  const { file } = await writeOutgoingFile(name, mimeType, (empty) => empty.append(bytes));
  await file.share();
}
