import { planReminders, planReminder } from '@/domain/planning/reminders';
import type { ScheduledReminder } from '@/domain/types';
import { coalesceCalls } from '@/services/scheduling/coalesceCalls';
import { notifications } from '@/services/reminders/notifications';
import { tables } from '@/services/storage/tables';
import { isLibraryOpen, enqueueWrite } from '../library/loadStore';
import { changeSettings, useSettingsStore } from '../preferences/settingsStore';
import { showMessage } from '../screen/messageStore';
import { allWishes, findWish } from '../library/libraryStore';

export const NOTIFICATIONS_REFUSED =
  'Reminders are off because notifications are not allowed for this app.';

const MAX_DELIVERY_DELAY_MS = 86_400_000;

/** Android delivers inexactly, so a reminder that is just past its time may be still to come. */
function isRunningLate({ wishId, notificationId, fireAt }: ScheduledReminder): boolean {
  const { remindersOn, reminderTime } = useSettingsStore.getState();
  const overdue = Date.now() - Date.parse(fireAt);
  if (!remindersOn || overdue < 0 || overdue > MAX_DELIVERY_DELAY_MS) return false;
  const wish = findWish(wishId);
  return wish !== undefined && planReminder(wish, reminderTime)?.notificationId === notificationId;
}

/** Turns reminders off when the system refuses notifications, and on again once it allows them. */
async function syncWithPermission(): Promise<void> {
  const permitted = await notifications.isPermitted();
  const { remindersOn, remindersRefused } = useSettingsStore.getState();
  if (!(permitted ? remindersRefused : remindersOn)) return;
  await changeSettings({ remindersOn: permitted, remindersRefused: !permitted });
  if (!permitted) showMessage(NOTIFICATIONS_REFUSED);
}

/**
 * A forced stop clears Android's alarms but leaves them listed, so each start schedules them again.
 */
let scheduledByThisProcess: string[] = [];

async function updateSchedule(): Promise<void> {
  const recorded = [...(await tables.reminders.read()).values()];
  const pending = await notifications.pendingIds();
  const late = recorded.filter(
    (reminder) => pending.includes(reminder.notificationId) && isRunningLate(reminder)
  );
  const planned = planReminders(allWishes(), useSettingsStore.getState(), new Date(), late.length);

  const desired = [...late, ...planned];
  const desiredIds = desired.map(({ notificationId }) => notificationId);
  await notifications.cancel(pending.filter((id) => !desiredIds.includes(id)));
  const missing = planned.filter(
    ({ notificationId: id }) => !pending.includes(id) || !scheduledByThisProcess.includes(id)
  );
  // Together, so that one whose time passes this very moment does not hold up the rest.
  await Promise.all(missing.map(notifications.schedule));
  scheduledByThisProcess = desiredIds;

  const records = desired.map(({ wishId, notificationId, fireAt }) => ({
    wishId,
    notificationId,
    fireAt,
  }));
  const recordedIds = recorded.map(({ wishId }) => wishId);
  // A failed write is harmless: the reminders are scheduled, and the next run writes these again.
  await enqueueWrite(() => tables.reminders.write(records, recordedIds)).catch(() => undefined);
}

let syncingPermission = false;

const sync = coalesceCalls(async () => {
  try {
    // A change of the setting starts another sync, so a write that keeps failing would loop
    // forever.
    syncingPermission = true;
    await syncWithPermission().finally(() => (syncingPermission = false));
    await updateSchedule();
  } catch {
    showMessage("Couldn't update your reminders.");
  }
});

/** Schedules the reminders that should exist, and cancels the others. */
export async function syncReminders(): Promise<void> {
  // Before the wishes have loaded, every pending reminder would look unwanted.
  if (isLibraryOpen() && notifications.supported && !syncingPermission) await sync();
}

/** Resolves to false, and leaves reminders off for now, when the system refuses notifications. */
export async function setRemindersEnabled(on: boolean): Promise<boolean> {
  const allowed = !on || (await notifications.requestPermission());
  await changeSettings({
    remindersOn: on && allowed,
    remindersRefused: !allowed,
    remindersOffered: true,
  });
  return allowed;
}
