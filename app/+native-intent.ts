import { receiveShare } from '@/stores/screen/shareStore';

const SHARE_ADDRESS = /^[\w+.-]+:\/\/expo-sharing\b/;

/** A share opens the app at an address that is no screen. Whatever is open then stays. */
export function redirectSystemPath(opened: { path: string; initial: boolean }): string | null {
  if (!SHARE_ADDRESS.test(opened.path)) return opened.path;
  void receiveShare();
  return opened.initial ? '/' : null;
}
