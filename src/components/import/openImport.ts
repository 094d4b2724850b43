import { router } from 'expo-router';
import { useImportStore } from '@/stores/importStore';

/** With `text`, opens on its preview. Nothing is stored or requested until the user says so. */
export function openImport({ text, listId }: { text?: string; listId?: string } = {}): void {
  useImportStore.setState({ handed: text ?? null, listId: listId ?? null });
  router.navigate('/import');
}
