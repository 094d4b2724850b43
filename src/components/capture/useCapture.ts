import { useRef, useState } from 'react';
import { openEditor } from '@/services/navigation';
import { openImport } from '@/components/import/openImport';
import { readLink, readLinks } from '@/domain/links';
import { useLinkLoader, type LinkLoader } from '@/hooks/useLinkLoader';
import { readClipboardText } from '@/services/device/clipboard';
import { applyDetails, beginWish } from '@/stores/edit';

export interface Capture {
  text: string;
  error?: string;
  loader: LinkLoader;
  change: (text: string) => void;
  paste: () => Promise<void>;
  load: (text: string) => Promise<void>;
  enterManually: () => void;
  importList: () => void;
}

interface Options {
  listId?: string;
  firstText?: string;
  /** Called as the editor or the import opens. */
  onLeave: () => void;
}

/** The way from some text, pasted or shared, to the editor of a new wish. */
export function useCapture({ listId, firstText = '', onLeave }: Options): Capture {
  const [text, setText] = useState(firstText);
  const [error, setError] = useState<string>();
  const loader = useLinkLoader();
  /** With all its lines and words, where the field shows only the link among them. */
  const pastedText = useRef('');

  const change = (next: string): void => {
    loader.cancel();
    pastedText.current = '';
    setText(next);
    setError(undefined);
  };

  /** Shows just the link, unless the text holds more of them, which can still be imported. */
  const take = (typed: string): string | null => {
    const reading = readLink(typed);
    change(reading.ok && readLinks(typed).length === 1 ? reading.url : typed);
    if (!reading.ok) setError(reading.message);
    return reading.ok ? reading.url : null;
  };

  const paste = async (): Promise<void> => {
    const pasted = (await readClipboardText()).trim();
    if (pasted === '') return setError('Nothing to paste. Copy a link first, or allow pasting.');
    take(pasted);
    pastedText.current = pasted;
  };

  const load = async (typed: string): Promise<void> => {
    if (typed.trim() === '') return setError('Paste or type a link first');
    const url = take(typed);
    const outcome = url === null ? null : await loader.load(url);
    if (url === null || outcome === null) return;
    onLeave();
    const id = beginWish({ listId, url });
    if (outcome.details) applyDetails(id, outcome.details);
    openEditor(id, true, outcome.failure);
  };

  const enterManually = (): void => {
    const reading = readLink(text);
    onLeave();
    openEditor(beginWish({ listId, url: reading.ok ? reading.url : undefined }), true);
  };

  const importList = (): void => {
    onLeave();
    openImport({ listId, text: pastedText.current || text.trim() || undefined });
  };

  return { text, error, loader, change, paste, load, enterManually, importList };
}
