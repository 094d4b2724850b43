import { watchOffline } from '@/services/device/network';
import { dropDraftsOfDeleted, useDraftStore } from '../edit';
import { useLibraryStore } from '../library/libraryStore';
import { isLibraryOpen, useLoadStore } from '../library/loadStore';
import { subscribeToOtherTabs } from './otherTabs';
import { downloadPendingPictures } from './pictureDownloads';
import { syncReminders } from './reminderSync';
import { removeStaleFilters } from '../preferences/viewFilters';
import { watchCopiedRecords } from '../backup/recoveryCopySync';
import { useSettingsStore } from '../preferences/settingsStore';

/** Keeps all that depends on the wishes in step with them, until the returned function is called. */
export function subscribeToChanges(): () => void {
  const unsubscribes = [
    useLibraryStore.subscribe((now, before) => {
      if (now.wishes === before.wishes || !isLibraryOpen()) return;
      dropDraftsOfDeleted(before.wishes);
      removeStaleFilters(before.wishes);
      downloadPendingPictures();
      if (useSettingsStore.getState().remindersOn) void syncReminders();
    }),
    useLoadStore.subscribe((now, before) => {
      if (now.phase === 'ready' && before.phase !== 'ready') removeStaleFilters();
    }),
    useDraftStore.subscribe((now, before) => {
      if (now.drafts !== before.drafts) downloadPendingPictures();
    }),
    watchOffline((offline) => offline || downloadPendingPictures()),
    useSettingsStore.subscribe((now, before) => {
      if (now.remindersOn !== before.remindersOn || now.reminderTime !== before.reminderTime)
        void syncReminders();
    }),
    subscribeToOtherTabs(),
    watchCopiedRecords(),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
