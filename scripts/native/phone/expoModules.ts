import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { expo } from '../../../app.json';
import { fetchModule } from './fetch';
import { APP_FOLDERS, fileSystemModule, readFile } from './fileSystem';
import { launchUrl, type Phone, type Realm } from './state';
import { moduleRegistry, SilentEmitter } from './stubs';

const LOCALE = { languageTag: 'en-US', regionCode: 'US', languageRegionCode: 'US' };
/** The props of Expo's views that the check reads. React passes on only those that are listed. */
const VIEW_PROPS = { source: true, enforceEarlyResizing: true };

/** Takes a PNG and saves it unchanged. */
function imageManipulatorModule(phone: Phone): object {
  return {
    manipulate(sourceUri: string) {
      const bytes = readFile(phone, sourceUri);
      const { width, height } = PNG.sync.read(bytes);
      const saveAsync = async (): Promise<object> => {
        const uri = APP_FOLDERS.cacheDirectory + randomUUID();
        phone.files.set(uri, bytes);
        return { uri };
      };
      const context = {
        resize: () => context,
        renderAsync: async () => ({ width, height, saveAsync, release() {} }),
        release() {},
      };
      return context;
    },
  };
}

/** Android hands over the provider's own file, and iOS a temporary copy. */
function documentPickerModule(phone: Phone): object {
  return {
    async getDocumentAsync() {
      if (!phone.fileToPick) return { canceled: true, assets: null };
      const { name, bytes } = phone.fileToPick;
      const uri =
        (phone.platform === 'android' ? 'content://drive/' : 'file:///tmp/') + randomUUID();
      phone.files.set(uri, bytes);
      return { canceled: false, assets: [{ uri, name, size: bytes.length }] };
    },
  };
}

/** The `expo` global, through which Expo's libraries find their native modules. */
export function expoGlobal(phone: Phone, realm: Realm): object {
  return {
    modules: moduleRegistry({
      ExponentConstants: { manifest: expo, executionEnvironment: 'bare' },
      ExponentFileSystem: { ...APP_FOLDERS, bundleDirectory: null },
      ExpoAsset: { downloadAsync: async (uri: string) => uri },
      ExpoDocumentPicker: documentPickerModule(phone),
      ExpoFetchModule: fetchModule(realm),
      ExpoFontLoader: { getLoadedFonts: () => [] },
      ExpoImage: { Image: SilentEmitter },
      ExpoImageManipulator: imageManipulatorModule(phone),
      ExpoLinking: { getLinkingURL: () => launchUrl(phone) },
      ExpoLocalization: { getLocales: () => [LOCALE], getCalendars: () => [{ timeZone: null }] },
      ExpoSharing: {
        getSharedPayloads: () => phone.shared,
        clearSharedPayloads: () => void (phone.shared = []),
      },
      FileSystem: fileSystemModule(phone, realm),
    }),
    EventEmitter: SilentEmitter,
    NativeModule: SilentEmitter,
    SharedObject: SilentEmitter,
    SharedRef: SilentEmitter,
    getViewConfig: () => ({ validAttributes: VIEW_PROPS, directEventTypes: {} }),
  };
}
