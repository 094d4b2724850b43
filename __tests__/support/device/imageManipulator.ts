import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { File, Paths } from './fileSystem';
import { encodePicture, upright, type Picture } from './pictures';
import { state } from './state';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** A file's address, or what expo-image has loaded. */
type Source = string | { picture: Picture };

function load(source: Source): Picture {
  const picture =
    typeof source === 'string' ? upright(new File(source).bytesSync()) : source.picture;
  state.mostPixelsDecoded = Math.max(state.mostPixelsDecoded, picture.width * picture.height);
  return picture;
}

function imageRef(picture: Picture) {
  let released = false;
  return {
    width: picture.width,
    height: picture.height,
    release: () => void (released = true),
    async saveAsync({ format = SaveFormat.JPEG } = {}) {
      if (released) throw new Error('The image was released');
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      const transparent = format === SaveFormat.JPEG ? undefined : picture.transparent;
      // iOS writes all or nothing. Android ignores whether its encoder could write.
      try {
        file.write(encodePicture({ ...picture, transparent }));
      } catch (error) {
        if (state.stopped) throw error;
        if (Platform.OS === 'ios') {
          state.files.delete(file.uri);
          throw error;
        }
      }
      return { uri: file.uri, width: picture.width, height: picture.height };
    },
  };
}

function manipulate(source: Source) {
  let size: Pick<Picture, 'width' | 'height'> | undefined;
  const context = {
    resize(to: typeof size) {
      size = to;
      return context;
    },
    async renderAsync() {
      const picture = { ...load(source), ...size };
      if (picture.width < 1 || picture.height < 1) throw new Error('width and height must be > 0');
      return imageRef(picture);
    },
    release: () => undefined,
  };
  return context;
}

export const ImageManipulator = { manipulate };
