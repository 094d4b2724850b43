import { useEffect } from 'react';
import { AppState } from 'react-native';
import { noteOnScreen } from '@/services/timeSlices';
import { followChanges } from '@/stores/followChanges';
import { openLibrary } from '@/stores/openLibrary';
import { syncReminders } from '@/stores/reminderSync';
import { followClock, refreshToday } from '@/stores/todayStore';

/** Opens the stored data, and keeps the day and the reminders current while the app runs. */
export function useAppLifecycle(): void {
  useEffect(() => {
    void openLibrary();
    const stops = [followChanges(), followClock()];
    const switching = AppState.addEventListener('change', (state) => {
      noteOnScreen(state !== 'background');
      if (state !== 'active') return;
      refreshToday();
      void syncReminders();
    });
    return () => {
      switching.remove();
      stops.forEach((stop) => stop());
    };
  }, []);
}
