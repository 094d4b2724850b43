import { safeFileName } from './names';
import type { OutgoingFile } from './types';

const BYTES_PER_PART = 4_000_000;

let lastDownload = '';

export function beginOutgoingFile(wantedName: string, mimeType: string): OutgoingFile {
  const name = safeFileName(wantedName);
  // The browser keeps a Blob outside the page's memory, and on disk once it is large.
  let parts: Blob[] = [];
  let loose: Uint8Array<ArrayBuffer>[] = [];
  let looseBytes = 0;

  function gather(): void {
    parts.push(new Blob(loose));
    loose = [];
    looseBytes = 0;
  }

  return {
    name,
    append(bytes) {
      loose.push(bytes.slice());
      looseBytes += bytes.length;
      if (looseBytes >= BYTES_PER_PART) gather();
    },
    close: gather,
    async share() {
      URL.revokeObjectURL(lastDownload);
      lastDownload = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
    },
    discard() {
      parts = [];
      loose = [];
    },
  };
}

export async function clearWorkingFiles(): Promise<void> {}
