import { useEffect } from 'react';
import { AppState } from 'react-native';
import { syncReminders } from '@/stores/reminderSync';
import { followChanges, openLibrary } from '@/stores/startup';
import { followClock, refreshToday } from '@/stores/todayStore';

/** Opens the stored data, and keeps the day and the reminders current while the app runs. */
export function useAppLifecycle(): void {
  useEffect(() => {
    void openLibrary();
    const stops = [followChanges(), followClock()];
    const returning = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      refreshToday();
      void syncReminders();
    });
    return () => {
      returning.remove();
      stops.forEach((stop) => stop());
    };
  }, []);
}
