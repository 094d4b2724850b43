import { useRef, useState } from 'react';
import { openEditor } from '@/services/navigation';
import { openImport } from '@/components/import/openImport';
import { isMeantAsLink } from '@/domain/capture/typedWish';
import { readLink, readLinks, type LinkReading } from '@/domain/links/links';
import { nameToOffer } from '@/domain/links/offeredName';
import { useLinkLoader, type LinkLoader } from '@/hooks/async/useLinkLoader';
import { readClipboardText } from '@/services/device/clipboard';
import type { LinkOutcome } from '@/services/metadata/loadPage';
import { beginWish } from '@/stores/actions/editActions';
import { applyDetails } from '@/stores/edit';
import { beginFromText, TOO_LONG_FOR_A_WISH } from './beginFromText';

export interface Capture {
  text: string;
  /** The field holds words and no link, so Enter manually is the next step. */
  holdsName: boolean;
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
  alternativeTo?: string;
  initialText?: string;
  onBegun?: (id: string) => void;
  /** Called as the editor or the import opens. */
  onLeave: () => void;
}

/** Add wish's state and actions, which lead from typed, pasted or shared text to the editor. */
export function useCapture(options: Options): Capture {
  const { listId, alternativeTo, initialText = '', onBegun, onLeave } = options;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const loader = useLinkLoader();
  /** The text as it was pasted, while the field shows only its link, or its lines as one. */
  const originalText = useRef('');

  const change = (next: string): void => {
    loader.cancel();
    originalText.current = '';
    setText(next);
    setError(undefined);
  };

  /** Reduces the field to the text's link, unless there are several, which can still be imported. */
  const extractLink = (typed: string): LinkReading => {
    const reading = readLink(typed);
    const original = (typed === text && originalText.current) || typed;
    change(reading.ok && readLinks(typed).length === 1 ? reading.url : typed);
    originalText.current = original;
    return reading;
  };

  const paste = async (): Promise<void> => {
    const pasted = (await readClipboardText()).trim();
    if (pasted === '') return setError('Nothing to paste. Copy a link first, or allow pasting.');
    const reading = extractLink(pasted);
    if (!reading.ok && isMeantAsLink(pasted)) setError(reading.message);
  };

  const open = (id: string, outcome?: LinkOutcome): void => {
    onBegun?.(id);
    onLeave();
    if (outcome?.details) applyDetails(id, outcome.details);
    openEditor(id, true, outcome?.failure);
  };

  const load = async (typed: string): Promise<void> => {
    if (typed.trim() === '') return setError('Paste or type a link first');
    const reading = extractLink(typed);
    if (!reading.ok) return setError(reading.message);
    const sharedName = nameToOffer(originalText.current);
    const outcome = await loader.load(reading.url);
    if (outcome !== null)
      open(beginWish({ listId, alternativeTo, url: reading.url, sharedName }), outcome);
  };

  const enterManually = (): void => {
    const sharedName = nameToOffer(originalText.current);
    const id = beginFromText(text, { listId, alternativeTo, sharedName });
    if (id === null) setError(TOO_LONG_FOR_A_WISH);
    else open(id);
  };

  const importList = (): void => {
    onLeave();
    openImport({ listId, text: originalText.current || text.trim() || undefined });
  };

  const holdsName = text.trim() !== '' && !isMeantAsLink(text);
  return { text, holdsName, error, loader, change, paste, load, enterManually, importList };
}
