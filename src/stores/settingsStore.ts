import { create } from 'zustand';
import type { Settings } from '@/domain/types';
import type { SettingRecord } from '@/schemas/records';
import { regionCurrency } from '@/services/device/locale';
import { tables } from '@/services/storage/tables';
import { optimistic } from './optimistic';

const firstSettings = (): Settings => ({
  defaultCurrency: regionCurrency(),
  defaultSort: 'score',
  layout: 'grid',
  remindersOn: false,
  reminderTime: '09:00',
  lastListId: null,
  unreadableSeen: 0,
  remindersRefused: false,
  remindersOffered: false,
  lastBackupAt: null,
  backupDismissedAt: null,
  sparedPictures: [],
});

export const useSettingsStore = create<Settings>(firstSettings);

const settings = optimistic(useSettingsStore);

export async function readSettings(): Promise<void> {
  const stored = (await tables.settings.read()).map(({ id, value }) => [id, value]);
  settings.loaded({ ...firstSettings(), ...Object.fromEntries(stored) });
}

/** Shows at once, and is taken back if it cannot be stored. */
export function changeSetting<Name extends keyof Settings>(
  id: Name,
  value: Settings[Name]
): Promise<void> {
  const record = { id, value } as SettingRecord;
  return settings.change({ [id]: value }, () => tables.settings.write([record]));
}
