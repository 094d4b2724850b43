import type { Wish, Wishlist } from '@/domain/types';
import { sendAsText, writeCsvFile } from '@/services/lists/send';
import { OUT_OF_SPACE, showMessage } from '@/stores/screen/messageStore';
import { useNotesQuestionStore } from '@/stores/screen/notesQuestionStore';

const showShareError = (): void => showMessage("Couldn't share. Try again.");
const showExportError = (): void => showMessage(`Couldn't export. ${OUT_OF_SPACE}`);

/** Shares exactly these wishes, whatever their status. If any has notes, it asks about them first. */
export async function shareWishes(
  wishes: readonly Wish[],
  title: string | null = null
): Promise<void> {
  if (wishes.length === 0)
    return showMessage('Nothing to share: no wish here is Wanted or Considering.');
  const share = async (withNotes: boolean): Promise<void> => {
    const copied = await sendAsText(wishes, title, withNotes).catch(showShareError);
    if (copied) showMessage('Copied. Paste it into a message.');
  };
  if (wishes.some(({ notes }) => notes !== null)) useNotesQuestionStore.setState({ share });
  else await share(false);
}

let writing = false;

export async function exportWishes(
  wishes: readonly Wish[],
  lists: readonly Wishlist[],
  title: string
): Promise<void> {
  if (wishes.length === 0) return showMessage('There are no wishes to export yet.');
  // A second export would take the place of the file that the first is writing.
  if (writing) return;
  writing = true;
  const file = await writeCsvFile(wishes, lists, title).catch(showExportError);
  writing = false;
  if (file) await file.share().catch(showShareError);
}
