import { getStringAsync, getUrlAsync, hasStringAsync, hasUrlAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

/** "Copy link" on iOS can leave a URL with no text. Looking for either shows no paste prompt. */
async function holdsOnlyUrl(): Promise<boolean> {
  return Platform.OS === 'ios' && !(await hasStringAsync()) && hasUrlAsync();
}

/** Empty when there is nothing to paste or the user refuses. */
export async function readClipboardText(): Promise<string> {
  try {
    return ((await holdsOnlyUrl()) ? await getUrlAsync() : await getStringAsync()) ?? '';
  } catch {
    return '';
  }
}
