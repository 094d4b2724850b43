import { useRef, useState } from 'react';
import { openEditor } from '@/services/navigation';
import { openImport } from '@/components/import/openImport';
import { readLink, readLinks } from '@/domain/links/links';
import { nameToOffer } from '@/domain/links/offeredName';
import { useLinkLoader, type LinkLoader } from '@/hooks/async/useLinkLoader';
import { readClipboardText } from '@/services/device/clipboard';
import type { LinkOutcome } from '@/services/metadata/loadPage';
import { beginWish } from '@/stores/actions/editActions';
import { applyDetails } from '@/stores/edit';
import { beginFromWords, TOO_LONG_FOR_A_WISH } from './beginFromWords';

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
  onBegun?: (id: string) => void;
  /** Called as the editor or the import opens. */
  onLeave: () => void;
}

/** An address that is no web link is no name either, but "Dr.Martens boots" is one. */
const ADDRESS = /:\/\/|\bwww\.|\w\.[a-z]{2,24}\//i;

/** The way from some text, pasted or shared, to the editor of a new wish. */
export function useCapture({ listId, firstText = '', onBegun, onLeave }: Options): Capture {
  const [text, setText] = useState(firstText);
  const [error, setError] = useState<string>();
  const loader = useLinkLoader();
  /** With all its lines and words, where the field shows only the link among them. */
  const wholeText = useRef('');

  const change = (next: string): void => {
    loader.cancel();
    wholeText.current = '';
    setText(next);
    setError(undefined);
  };

  /** Shows just the link, unless the text holds more of them, which can still be imported. */
  const take = (typed: string): string | null => {
    const reading = readLink(typed);
    const whole = (typed === text && wholeText.current) || typed;
    change(reading.ok && readLinks(typed).length === 1 ? reading.url : typed);
    wholeText.current = whole;
    if (!reading.ok) setError(reading.message);
    return reading.ok ? reading.url : null;
  };

  const paste = async (): Promise<void> => {
    const pasted = (await readClipboardText()).trim();
    if (pasted === '') return setError('Nothing to paste. Copy a link first, or allow pasting.');
    take(pasted);
  };

  const beginFromLink = (url: string): string =>
    beginWish({ listId, url, sharedName: nameToOffer(wholeText.current || text) });

  const open = (id: string, outcome?: LinkOutcome): void => {
    onBegun?.(id);
    onLeave();
    if (outcome?.details) applyDetails(id, outcome.details);
    openEditor(id, true, outcome?.failure);
  };

  const load = async (typed: string): Promise<void> => {
    if (typed.trim() === '') return setError('Paste or type a link first');
    const url = take(typed);
    const outcome = url === null ? null : await loader.load(url);
    if (url === null || outcome === null) return;
    open(beginFromLink(url), outcome);
  };

  const enterManually = (): void => {
    const reading = readLink(text);
    const words = ADDRESS.test(text) ? '' : text.trim();
    const id = reading.ok ? beginFromLink(reading.url) : beginFromWords(words, listId);
    if (id === null) setError(TOO_LONG_FOR_A_WISH);
    else open(id);
  };

  const importList = (): void => {
    onLeave();
    openImport({ listId, text: wholeText.current || text.trim() || undefined });
  };

  return { text, error, loader, change, paste, load, enterManually, importList };
}
