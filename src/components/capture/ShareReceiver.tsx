import { useEffect, type ReactElement } from 'react';
import { openEditor } from '@/services/navigation';
import { cutAtWord } from '@/domain/cutAtWord';
import { LIMITS } from '@/domain/limits';
import { tidyName } from '@/domain/text';
import { useWishesReady } from '@/hooks/useLibrary';
import { beginWish, editFields } from '@/stores/edit';
import { showMessage } from '@/stores/screen/messageStore';
import { endShare, useShareStore } from '@/stores/screen/shareStore';
import { AddWishSheet } from './AddWishSheet';

const holdsLink = (text: string): boolean => /https?:\/\//i.test(text);

/** Words that do not fit a name are kept whole in the notes. */
function beginFromWords(words: string): void {
  if (words.length > LIMITS.typed) return showMessage('That text is too long for a wish.');
  const whole = tidyName(words);
  const name = cutAtWord(whole, LIMITS.name);
  const id = beginWish({ name });
  if (name !== whole) editFields(id, { notes: words });
  openEditor(id, true);
}

/** Turns what another app has shared into a new wish, over whatever screen is open. */
export function ShareReceiver(): ReactElement | null {
  const ready = useWishesReady();
  const text = useShareStore((state) => (ready ? state.text : null));

  useEffect(() => {
    if (text === null || holdsLink(text)) return;
    endShare();
    beginFromWords(text);
  }, [text]);

  if (text === null || !holdsLink(text)) return null;
  return <AddWishSheet key={text} shared={text} onClose={endShare} />;
}
