import { create } from 'zustand';
import { StorageRefusal } from '@/services/storage/errors';

export interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useMessageStore = create<{ message: Message | null }>(() => ({ message: null }));

export function showMessage(text: string, action?: Message['action']): void {
  useMessageStore.setState({ message: { text, action } });
}

export function hideMessage(): void {
  useMessageStore.setState({ message: null });
}

export function saveFailureText(error: unknown): string {
  return error instanceof StorageRefusal
    ? error.message
    : "Couldn't save. The device may be out of space. Free some and try again.";
}

/** Tells the user when a change could not be stored. Resolves to whether it was. */
export async function tellIfFails(change: Promise<unknown>): Promise<boolean> {
  try {
    await change;
    return true;
  } catch (error) {
    showMessage(saveFailureText(error));
    return false;
  }
}
