import { safeFileName } from './names';
import type { OutgoingFile } from './types';

const BYTES_PER_PART = 4_000_000;

let lastDownload = '';

export function createOutgoingFile(wantedName: string, mimeType: string): OutgoingFile {
  const name = safeFileName(wantedName);
  // The browser keeps a Blob outside the page's memory, and on disk once it is large.
  let parts: Blob[] = [];
  let buffered: Uint8Array<ArrayBuffer>[] = [];
  let bufferedBytes = 0;

  function flush(): void {
    parts.push(new Blob(buffered));
    buffered = [];
    bufferedBytes = 0;
  }

  return {
    name,
    append(bytes) {
      buffered.push(bytes.slice());
      bufferedBytes += bytes.length;
      if (bufferedBytes >= BYTES_PER_PART) flush();
    },
    close: flush,
    async share() {
      URL.revokeObjectURL(lastDownload);
      lastDownload = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
    },
    discard() {
      parts = [];
      buffered = [];
    },
  };
}

export async function clearWorkingFiles(): Promise<void> {}
