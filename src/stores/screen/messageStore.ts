import { create } from 'zustand';
import { deviceLocale } from '@/services/device/locale';
import { PartlyStoredError, StorageError } from '@/services/storage/errors';

export interface MessageAction {
  label: string;
  onPress: () => unknown;
}

export interface Message {
  text: string;
  actions: readonly MessageAction[];
  /** Shows until the user dismisses it, as after a change to many wishes. */
  stays?: boolean;
}

/** The one short message that shows over the foot of the screen. */
export const useMessageStore = create<{ message: Message | null }>(() => ({ message: null }));

export function showMessage(text: string, ...actions: MessageAction[]): void {
  useMessageStore.setState({ message: { text, actions } });
}

export function hideMessage(): void {
  useMessageStore.setState({ message: null });
}

export const OUT_OF_SPACE = 'The device may be out of space. Free some and try again.';

/** `verb` says what became of the wishes that were stored before the failure. */
export function describeSaveError(error: unknown, verb = 'saved'): string {
  if (error instanceof StorageError) return error.message;
  if (!(error instanceof PartlyStoredError)) return `Couldn't save. ${OUT_OF_SPACE}`;
  if (error.stored === 0) return describeSaveError(error.cause);
  const [stored, total] = [error.stored, error.total].map((n) => n.toLocaleString(deviceLocale()));
  return `${stored} of ${total} ${verb}. ${OUT_OF_SPACE}`;
}

/** Tells the user when a change could not be stored. Resolves to whether it was. */
export async function showErrorOnFailure(
  change: Promise<unknown>,
  verb?: string
): Promise<boolean> {
  try {
    await change;
    return true;
  } catch (error) {
    showMessage(describeSaveError(error, verb));
    return false;
  }
}
