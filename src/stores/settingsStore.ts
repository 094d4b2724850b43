import { create } from 'zustand';
import type { Settings } from '@/domain/types';
import type { SettingRecord } from '@/schemas/records';
import { regionCurrency } from '@/services/device/locale';
import { tables } from '@/services/storage/tables';
import { transact } from './loadStore';

const firstSettings = (): Settings => ({
  defaultCurrency: regionCurrency(),
  defaultSort: 'score',
  layout: 'grid',
  remindersOn: false,
  reminderTime: '09:00',
  lastListId: null,
  unreadableSeen: 0,
});

export const useSettingsStore = create<Settings>(firstSettings);

export async function readSettings(): Promise<void> {
  const stored = (await tables.settings.read()).map(({ id, value }) => [id, value]);
  useSettingsStore.setState({ ...firstSettings(), ...Object.fromEntries(stored) });
}

/** Shows at once, and is taken back if it cannot be stored. */
export async function changeSetting<Name extends keyof Settings>(
  id: Name,
  value: Settings[Name]
): Promise<void> {
  const before = useSettingsStore.getState()[id];
  useSettingsStore.setState({ [id]: value });
  try {
    await transact(() => tables.settings.write([{ id, value } as SettingRecord]));
  } catch (error) {
    useSettingsStore.setState({ [id]: before });
    throw error;
  }
}
