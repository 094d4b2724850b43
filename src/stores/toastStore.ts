import { create } from 'zustand';
import { StorageRefusal } from '@/services/storage/errors';

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { text, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function saveFailureText(error: unknown): string {
  return error instanceof StorageRefusal
    ? error.message
    : "Couldn't save. The device may be out of space. Free some and try again.";
}

/** Tells the user when a change could not be stored. Resolves to whether it was. */
export async function reported(change: Promise<unknown>): Promise<boolean> {
  try {
    await change;
    return true;
  } catch (error) {
    showToast(saveFailureText(error));
    return false;
  }
}
