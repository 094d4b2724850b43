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

const LATEST_DELIVERY_MS = 86_400_000;

/** Android delivers inexactly, so a reminder that is just past its time may be still to come. */
function isRunningLate({ wishId, notificationId, fireAt }: ScheduledReminder): boolean {
  const { remindersOn, reminderTime } = useSettingsStore.getState();
  const overdue = Date.now() - Date.parse(fireAt);
  if (!remindersOn || overdue < 0 || overdue > LATEST_DELIVERY_MS) return false;
  const wish = findWish(wishId);
  return wish !== undefined && planReminder(wish, reminderTime)?.notificationId === notificationId;
}

/** Reminders that were asked for are on exactly while the system allows notifications. */
async function followPermission(): Promise<void> {
  const permitted = await notifications.isPermitted();
  const { remindersOn, remindersRefused } = useSettingsStore.getState();
  if (!(permitted ? remindersRefused : remindersOn)) return;
  await changeSettings({ remindersOn: permitted, remindersRefused: !permitted });
  if (!permitted) showMessage(NOTIFICATIONS_REFUSED);
}

/** A forced stop clears Android's alarms and leaves them listed, so each process sets its own. */
let setByThisProcess: string[] = [];

async function scheduleWanted(): Promise<void> {
  const recorded = [...(await tables.reminders.read()).values()];
  const pending = await notifications.pendingIds();
  const late = recorded.filter((one) => pending.includes(one.notificationId) && isRunningLate(one));
  const planned = planReminders(allWishes(), useSettingsStore.getState(), new Date(), late.length);

  const wanted = [...late, ...planned];
  const wantedIds = wanted.map(({ notificationId }) => notificationId);
  await notifications.cancel(pending.filter((id) => !wantedIds.includes(id)));
  const missing = planned.filter(
    ({ notificationId: id }) => !pending.includes(id) || !setByThisProcess.includes(id)
  );
  // Together, so that one whose time passes this very moment does not hold up the rest.
  await Promise.all(missing.map(notifications.schedule));
  setByThisProcess = wantedIds;

  const records = wanted.map(({ wishId, notificationId, fireAt }) => ({
    wishId,
    notificationId,
    fireAt,
  }));
  const recordedIds = recorded.map(({ wishId }) => wishId);
  // The device is in step by now, and the next run writes the records again.
  await enqueueWrite(() => tables.reminders.write(records, recordedIds)).catch(() => undefined);
}

let switching = false;

const sync = coalesceCalls(async () => {
  try {
    // Switching them and failing to store that would otherwise ask for another run, for ever.
    switching = true;
    await followPermission().finally(() => (switching = false));
    await scheduleWanted();
  } catch {
    showMessage("Couldn't update your reminders.");
  }
});

/** Works out which reminders should exist and makes the device agree. */
export async function syncReminders(): Promise<void> {
  // Before the wishes have loaded, every pending reminder would look unwanted.
  if (isLibraryOpen() && notifications.supported && !switching) await sync();
}

/** Resolves to false, and leaves reminders off for now, when the system refuses notifications. */
export async function switchReminders(on: boolean): Promise<boolean> {
  const allowed = !on || (await notifications.requestPermission());
  await changeSettings({
    remindersOn: on && allowed,
    remindersRefused: !allowed,
    remindersOffered: true,
  });
  return allowed;
}
