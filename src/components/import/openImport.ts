import { router } from 'expo-router';
import { usePastedListStore } from '@/stores/screen/pastedListStore';

/** With `text`, opens on its preview. Nothing is stored or requested until the user says so. */
export function openImport({ text, listId }: { text?: string; listId?: string } = {}): void {
  usePastedListStore.setState({ handed: text ?? null, listId: listId ?? null });
  router.navigate('/import');
}
