import { planReminder } from '@/domain/planning/reminders';
import { subscribeToClock, refreshToday, useTodayStore } from '@/stores/screen/todayStore';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';

jest.useFakeTimers({ now: new Date('2027-01-06T10:30Z') });

function travelTo(timeZone: string): string {
  device.timeZone = timeZone;
  refreshToday();
  return useTodayStore.getState().today;
}

test('today and new reminders follow the device to another time zone', () => {
  expect(travelTo('Pacific/Pago_Pago')).toBe('2027-01-05');
  expect(travelTo('Pacific/Kiritimati')).toBe('2027-01-07');

  const wish = sampleWish(0, { decisionDate: '2027-02-01' });
  expect(planReminder(wish, '09:00')?.fireAt).toBe('2027-01-31T19:00:00.000Z');
  expect(travelTo('Nowhere/Known')).toBe('2027-01-07');
});

test("the day moves on at the new zone's midnight", () => {
  travelTo('Pacific/Pago_Pago');
  const stop = subscribeToClock();
  jest.advanceTimersByTime(30 * 60_000);
  expect(useTodayStore.getState().today).toBe('2027-01-06');
  stop();
});
