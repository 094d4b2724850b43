import { createOutgoingFile } from './outgoing';
import type { OutgoingFile } from './types';

/** Resolves to a file that is ready to hand over, and what `fill` gave. A failure leaves no file. */
export async function writeOutgoingFile<Result>(
  name: string,
  mimeType: string,
  fill: (file: OutgoingFile) => Result | Promise<Result>
): Promise<{ file: OutgoingFile; result: Result }> {
  const file = createOutgoingFile(name, mimeType);
  try {
    const result = await fill(file);
    file.close();
    return { file, result };
  } catch (error) {
    file.discard();
    throw error;
  }
}
