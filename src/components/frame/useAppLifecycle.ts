import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setForeground } from '@/services/scheduling/timeSlices';
import { subscribeToChanges } from '@/stores/subscriptions/subscribeToChanges';
import { openLibrary } from '@/stores/startup/openLibrary';
import { syncReminders } from '@/stores/subscriptions/reminderSync';
import { refreshCopyIfStale } from '@/stores/backup/recoveryCopySync';
import { receiveShare } from '@/stores/screen/shareStore';
import { subscribeToClock, refreshToday } from '@/stores/screen/todayStore';

/** Opens the stored data, and keeps the day, the reminders and shares current while the app runs. */
export function useAppLifecycle(): void {
  useEffect(() => {
    void openLibrary();
    void receiveShare();
    const unsubscribes = [subscribeToChanges(), subscribeToClock()];
    const subscription = AppState.addEventListener('change', (state) => {
      setForeground(state !== 'background');
      // On iOS an app that is closed from the switcher is only ever inactive.
      if (state !== 'active') return void refreshCopyIfStale();
      void receiveShare();
      refreshToday();
      void syncReminders();
    });
    return () => {
      subscription.remove();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }, []);
}
