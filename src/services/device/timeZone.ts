import { getCalendars } from 'expo-localization';
import { setTimeZone } from '@/domain/dates/timeZone';

const deviceZone = (): string | null => getCalendars()[0].timeZone;

const startingZone = deviceZone();
let currentZone = startingZone;

/** Moves the app's days and times to the device's time zone, if that has changed. */
export function syncTimeZone(): void {
  const zone = deviceZone();
  if (zone === currentZone) return;
  currentZone = zone;
  try {
    setTimeZone(zone === startingZone ? null : zone);
  } catch {
    // A zone that Intl does not know takes effect at the next start.
  }
}
