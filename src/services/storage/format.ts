import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT } from '@/schemas/formats';
import { NewerFormatError } from './errors';

export const FORMAT_KEY = 'wishlist:format';

/**
 * Throws for data from a newer release. Otherwise says whether the stored format number is today's.
 */
export async function checkFormat(): Promise<boolean> {
  const stored = Number(await AsyncStorage.getItem(FORMAT_KEY));
  if (stored > FORMAT) throw new NewerFormatError();
  return stored === FORMAT;
}

export async function storeFormatNumber(): Promise<void> {
  if (!(await checkFormat())) await AsyncStorage.setItem(FORMAT_KEY, String(FORMAT));
}
