import { create } from 'zustand';
import type { Settings } from '@/domain/types';
import type { SettingRecord } from '@/schemas/records';
import { regionCurrency } from '@/services/device/locale';
import { tables } from '@/services/storage/tables';
import { optimistic } from './optimistic';

const defaultSettings = (): Settings => ({
  defaultCurrency: regionCurrency(),
  defaultSort: 'score',
  layout: 'grid',
  smallTiles: false,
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

export const useSettingsStore = create<Settings>(defaultSettings);

const settings = optimistic(useSettingsStore);

/** Loads the settings. Resolves to the stored ones, without the defaults. */
export async function readSettings(): Promise<Partial<Settings>> {
  const records = [...(await tables.settings.read()).values()];
  const stored = Object.fromEntries(records.map(({ id, value }) => [id, value]));
  settings.loaded({ ...defaultSettings(), ...stored });
  return stored;
}

/** The changes show at once and are written together. They are rolled back if that fails. */
export function changeSettings(changes: Partial<Settings>): Promise<void> {
  const records = Object.entries(changes).map(([id, value]) => ({ id, value }) as SettingRecord);
  return settings.change(changes, () => tables.settings.write(records));
}

export function changeSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name]
): Promise<void> {
  return changeSettings({ [name]: value });
}
