import { expo } from '../../../app.json';

export type Platform = 'ios' | 'android';

/** What a phone keeps from one run of the app to the next. */
export interface Phone {
  platform: Platform;
  storage: Map<string, string>;
  /** By address. */
  files: Map<string, Buffer>;
  /** What another app has shared, until the app takes it. */
  shared: { value: string; shareType: string }[];
  /** What the user chooses in the next file picker. */
  fileToPick?: { name: string; bytes: Buffer };
}

/** The bundle's globals. Libraries refuse arrays and objects that were made with Node's. */
export type Realm = typeof globalThis;

export function copyInto(realm: Realm, data: object): object {
  return realm.JSON.parse(JSON.stringify(data));
}

export const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1, densityDpi: 480 };
export const SAFE_AREA = {
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  frame: { x: 0, y: 0, ...SCREEN },
};

export function createPhone(platform: Platform): Phone {
  return { platform, storage: new Map(), files: new Map(), shared: [] };
}

/** A share opens the app at this address. The app's icon opens it at none. */
export function launchUrl({ shared }: Phone): string | null {
  return shared.length > 0 ? `${expo.scheme}://expo-sharing` : null;
}
