import { parseTypedWish } from '@/domain/capture/typedWish';
import { dateToDay } from '@/domain/dates/dates';
import { LIMITS } from '@/domain/limits';
import { deviceLocale } from '@/services/device/locale';
import { beginWish } from '@/stores/actions/editActions';
import { useSettingsStore } from '@/stores/preferences/settingsStore';

export const TOO_LONG_FOR_A_WISH = 'That text is too long for a wish.';

interface Options {
  listId?: string;
  alternativeTo?: string;
  /** A name for the editor to offer, should the text give none. */
  sharedName?: string | null;
}

/** Begins a wish from typed or shared text. Returns its id, or null if the text is too long. */
export function beginFromText(text: string, options: Options = {}): string | null {
  if (text.length > LIMITS.typed) return null;
  const fields = parseTypedWish(text, {
    locale: deviceLocale(),
    currency: useSettingsStore.getState().defaultCurrency,
    today: dateToDay(new Date()),
  });
  return beginWish({ ...fields, ...options });
}
