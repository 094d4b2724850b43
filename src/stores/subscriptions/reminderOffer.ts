import { planReminder } from '@/domain/planning/reminders';
import { notifications } from '@/services/reminders/notifications';
import type { Change } from '@/domain/library/changes';
import { onStored } from '../library/changeLibrary';
import { changeSetting, useSettingsStore } from '../preferences/settingsStore';

/** Whether the change gives a wish a new decision date that a reminder could still come for. */
function setsDecisionDate({ batch, reverse }: Change, time: string): boolean {
  const before = new Map(reverse.putWishes.map(({ id, decisionDate }) => [id, decisionDate]));
  return batch.putWishes.some((wish) => {
    const reminder = wish.decisionDate !== before.get(wish.id) && planReminder(wish, time);
    return reminder && new Date(reminder.fireAt) > new Date();
  });
}

/**
 * Calls `offer` the first time that the user sets a decision date, anywhere, with reminders off.
 * Returns a way to stop watching.
 */
export function watchForFirstDecisionDate(offer: () => void): () => void {
  return onStored((change, { imported }) => {
    const { remindersOn, remindersOffered, reminderTime } = useSettingsStore.getState();
    if (!notifications.supported || remindersOn || remindersOffered || imported) return;
    if (!setsDecisionDate(change, reminderTime)) return;
    // If this cannot be stored, the offer is made once more.
    changeSetting('remindersOffered', true).catch(() => undefined);
    offer();
  });
}
