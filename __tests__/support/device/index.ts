import { filesIn, Paths } from './fileSystem';
import { decodePicture, encodePicture, type Picture } from './pictures';
import { app, freshState, state } from './state';

export { encodePicture, type Picture };

const IMAGES = `${Paths.join(Paths.document, 'images')}/`;
const PRESS = 1;

const controls = {
  /** A fresh install on a phone with no faults. */
  reset(): void {
    Object.assign(state, freshState());
  },

  /** Counted from now, 1 being the next: that write and all later ones throw. */
  stopAtWrite(position: number): void {
    state.writesBeforeStop = position - 1;
  },

  /** Lifts a stop. To start the app afresh, also reset Jest's modules and load it again. */
  restart(): void {
    Object.assign(state, { stopped: false, writesBeforeStop: Infinity });
  },

  /** Counted from now, among writes that need room: that one and all later ones find none. */
  fillDiskAtWrite(position: number): void {
    state.writesBeforeFull = position - 1;
  },

  freeDisk(): void {
    Object.assign(state, { diskFull: false, writesBeforeFull: Infinity });
  },

  imageNames: (): string[] => filesIn(IMAGES).map((uri) => uri.slice(IMAGES.length)),
  temporaryFiles: (): string[] => filesIn(Paths.cache.uri),

  image(name: string): Picture | undefined {
    const bytes = state.files.get(IMAGES + name);
    return bytes && decodePicture(bytes);
  },

  putImage(name: string, picture: Picture = { width: 800, height: 600 }): void {
    state.files.set(IMAGES + name, encodePicture(picture));
  },

  loseImage(name: string): void {
    state.files.delete(IMAGES + name);
  },

  /** Another app shares these, as iOS hands them over: a link apart from its words. */
  shareIn(...values: string[]): void {
    state.incomingShare = values.map((value) => ({
      value,
      shareType: /^https?:\/\/\S+$/.test(value) ? 'url' : 'text',
    }));
  },

  setOffline(offline: boolean): void {
    state.offline = offline;
    app.onConnectionChange();
  },

  forceStop(): void {
    state.lostAlarms = new Set(state.notifications.keys());
  },

  /** Fires a pending notification and taps it. With 'closed', start the app afterwards. */
  tapNotification(id: string, where: 'foreground' | 'background' | 'closed' = 'foreground'): void {
    const notification = state.notifications.get(id);
    if (!notification) throw new Error(`No notification ${id} is pending`);
    state.notifications.delete(id);
    // Android keeps every tap as the initial notification, and sends the event as well.
    state.launchTap = notification;
    if (where !== 'closed') app.onNotification({ type: PRESS, detail: { notification } }, where);
  },
};

/** The fake phone: read or set any field of its state, or use a control. */
export const device = Object.assign(state, controls);
