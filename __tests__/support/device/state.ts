import type { Event, Notification } from '@notifee/react-native';
import type { Locale } from 'expo-localization';
import type { SharePayload } from 'expo-sharing';
import type { Picture } from './pictures';

export interface Write {
  kind: 'setKey' | 'removeKey' | 'writeFile' | 'renameFile' | 'deleteFile';
  /** A storage key or a file's address. */
  target: string;
}

interface DateDialog {
  mode: 'date' | 'time';
  value: Date;
  /** Null dismisses the dialog. */
  answer(date: Date | null): void;
}

export function freshState() {
  return {
    storage: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    folders: new Set<string>(),
    /** Set aside for a file that is written in pieces. A benchmark must not time its growth. */
    roomPerFile: 0,
    writes: [] as Write[],

    writesBeforeStop: Infinity,
    stopped: false,
    diskFull: false,
    /** How many more writes that need room succeed before `diskFull` sets itself. */
    writesBeforeFull: Infinity,
    unreadableKeys: new Set<string>(),
    unreadableFiles: new Set<string>(),
    readsFail: false,

    /** How the user answers when asked. `storage` is what Android 9 needs for the camera. */
    permissions: { camera: true, storage: true, notifications: true },
    /** What the next picker returns. Null is Cancel. */
    nextPhoto: null as Picture | Error | null,
    /** The photo that Android holds for an app that it killed. */
    pendingPhoto: null as Picture | null,
    /** Android kills the activity, but not the process, behind the next picker. */
    killActivity: false,
    pickerOpen: false,
    reloads: 0,
    mostPixelsDecoded: 0,
    imageDiskCache: [] as string[],

    /** What another app has shared with this one. */
    incomingShare: [] as SharePayload[] | Error,
    /** What this app has handed to the share sheet. */
    sharedFiles: [] as { name: string; mimeType?: string; bytes: Uint8Array }[],
    shareSheetFails: false,

    /** What the next file picker returns. Null is Cancel. */
    nextFile: null as { name: string; bytes: Uint8Array } | Error | null,
    /** The drive hands over a pipe, not a file. */
    driveStreams: false,
    /** A copy from a drive halts halfway until this settles. */
    slowCopy: null as Promise<void> | null,
    /** The address that the next folder picker returns. Null is Cancel. */
    nextFolder: null as string | Error | null,

    /** The pending ones, by id. */
    notifications: new Map<string, Notification & { fireAt: number; whileIdle: boolean }>(),
    /** Pending ones that will never fire, as a forced stop has cleared their alarms. */
    lostAlarms: new Set<string>(),
    channels: new Set<string>(),
    channelBlocked: false,
    launchTap: null as Notification | null,

    offline: false,
    requests: [] as string[],
    clipboard: { text: '', url: null as string | null, refused: false },
    openedLinks: [] as string[],
    settingsOpened: 0,
    /** Android's date or time dialog, while it is open. */
    dateDialog: null as DateDialog | null,
    /** Changing it leaves `Date` in the zone that it started in, as on Hermes. */
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    locale: {
      languageTag: 'en-US',
      languageCode: 'en',
      languageRegionCode: 'US',
      regionCode: 'US',
      currencyCode: 'USD',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    } as Partial<Locale>,
  };
}

function freshDevice() {
  return {
    state: freshState(),
    /** Set by each fake as it loads, so only the app that was started last is told. */
    app: {
      onNotification: (_event: Event, _where: 'foreground' | 'background'): void => undefined,
      onConnectionChange: (): void => undefined,
    },
  };
}

// On the global object, so that the device outlives a reload of the app's modules.
const host = globalThis as { fakeDevice?: ReturnType<typeof freshDevice> };
export const { state, app } = (host.fakeDevice ??= freshDevice());
