import { useEffect, useState } from 'react';
import { downloadPicture, PICTURES_AT_ONCE } from '@/services/images/download';
import { releasePictures } from '@/stores/library/pictureCleanup';

/** By address: the stored file, null for one that failed, and nothing while it loads. */
type Files = Readonly<Record<string, string | null | undefined>>;

/** Fetches the pictures while it is mounted, and then deletes all that no draft has taken. */
export function usePagePictures(urls: readonly string[]): Files {
  const [files, setFiles] = useState<Files>({});

  useEffect(() => {
    const stop = new AbortController();
    const waiting = [...urls];
    const stored: (string | null)[] = [];
    const work = async (): Promise<void> => {
      for (let url; !stop.signal.aborted && (url = waiting.shift());) {
        const found = { [url]: await downloadPicture(url, stop.signal).catch(() => null) };
        stored.push(...Object.values(found));
        if (!stop.signal.aborted) setFiles((before) => ({ ...before, ...found }));
      }
    };
    const working = Promise.all(Array.from({ length: PICTURES_AT_ONCE }, work));
    return () => {
      stop.abort();
      void working.then(() => releasePictures(stored));
    };
  }, [urls]);

  return files;
}
