import { File } from './fileSystem';
import { upright } from './pictures';
import { state } from './state';

/** The static functions of expo-image's component. */
export const Image = {
  async loadAsync(uri: string, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const whole = upright(new File(uri).bytesSync());
    const scale = Math.min(1, maxWidth / whole.width, maxHeight / whole.height);
    const side = (length: number): number => Math.max(1, Math.round(length * scale));
    state.imageDiskCache.push(uri);
    const picture = { ...whole, width: side(whole.width), height: side(whole.height) };
    return { picture, release: () => undefined };
  },

  async clearDiskCache() {
    state.imageDiskCache = [];
    return true;
  },
};
