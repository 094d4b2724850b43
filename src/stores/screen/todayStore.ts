import { create } from 'zustand';
import { currentDay, msUntilTomorrow } from '@/domain/dates/dates';
import type { Day } from '@/domain/types';
import { syncTimeZone } from '@/services/device/timeZone';

export const useTodayStore = create<{ today: Day }>(() => ({ today: currentDay() }));

// The clock or the time zone may be changed while a timer waits.
const MAX_WAIT_MS = 60_000;

export function refreshToday(): void {
  syncTimeZone();
  useTodayStore.setState({ today: currentDay() });
}

/** Updates `today` at midnight, until the returned function is called. */
export function subscribeToClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    refreshToday();
    timer = setTimeout(tick, Math.min(msUntilTomorrow(new Date()), MAX_WAIT_MS));
  };
  tick();
  return () => clearTimeout(timer);
}
