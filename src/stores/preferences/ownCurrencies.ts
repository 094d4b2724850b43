import { valuesInUse } from '@/domain/wish/suggestions';
import { regionCurrency } from '@/services/device/locale';
import { allWishes } from '../library/libraryStore';
import { useSettingsStore } from './settingsStore';

/** The currencies that the user is likeliest to mean, likeliest first. */
export function ownCurrencies(): string[] {
  const { defaultCurrency } = useSettingsStore.getState();
  return [defaultCurrency, ...valuesInUse(allWishes(), 'currency'), regionCurrency()];
}
