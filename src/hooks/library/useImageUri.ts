import { useEffect, useState } from 'react';
import { imageFiles } from '@/services/images/files';

/** A stored picture's address. Undefined while it is looked up, and null when there is no picture. */
export function useImageUri(name: string | null): string | null | undefined {
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  const known = name === null ? null : (imageFiles.peekUri(name) ?? undefined);

  useEffect(() => {
    if (name === null || known !== undefined) return;
    let current = true;
    void imageFiles
      .loadUri(name)
      .catch(() => null)
      .then((uri) => current && setFound({ name, uri }));
    return () => {
      current = false;
    };
  }, [name, known]);

  return known === undefined && found?.name === name ? found.uri : known;
}
