import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT } from '@/schemas/formats';
import { NewerFormatError } from './errors';

export const FORMAT_KEY = 'wishlist:format';

/** Refuses data from a newer release. Tells whether the data is marked with this format yet. */
export async function checkFormat(): Promise<boolean> {
  const stored = Number(await AsyncStorage.getItem(FORMAT_KEY));
  if (stored > FORMAT) throw new NewerFormatError();
  return stored === FORMAT;
}

export async function storeFormatNumber(): Promise<void> {
  if (!(await checkFormat())) await AsyncStorage.setItem(FORMAT_KEY, String(FORMAT));
}
