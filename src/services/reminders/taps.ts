// Android restarts a killed app with the tap that first opened it, so handled taps are stored.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { splitLines } from '../storage/lines';
import { enqueue } from '../storage/queue';

const TAPS_KEY = 'wishlist:taps';
const MAX_TAPS = 50;

/** Resolves to whether the tap is new. Where storage fails, it counts as new. */
export function rememberTap(tap: string): Promise<boolean> {
  return enqueue(async () => {
    const known = splitLines(await AsyncStorage.getItem(TAPS_KEY));
    if (known.includes(tap)) return false;
    await AsyncStorage.setItem(TAPS_KEY, [tap, ...known].slice(0, MAX_TAPS).join('\n'));
    return true;
  }).catch(() => true);
}
