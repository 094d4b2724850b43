import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { Paths } from './fileSystem';
import { encodePicture, type Picture } from './pictures';
import { state } from './state';

const codedError = (code: string): Error => Object.assign(new Error(code), { code });

/** The picker hands over a copy in the cache. */
function picked(photo: Picture) {
  const uri = Paths.join(Paths.cache, 'ImagePicker', `${randomUUID()}.jpg`);
  state.files.set(uri, encodePicture(photo));
  return { canceled: false, assets: [{ uri, width: photo.width, height: photo.height }] };
}

export async function requestCameraPermissionsAsync() {
  return { granted: state.permissions.camera };
}

export const getCameraPermissionsAsync = requestCameraPermissionsAsync;

export async function launchImageLibraryAsync() {
  const photo = state.pickerOpen ? null : state.nextPhoto;
  state.nextPhoto = null;
  if (photo instanceof Error) throw photo;
  if (state.killActivity) {
    // The call never returns, and the library goes on believing that its picker is open.
    Object.assign(state, { killActivity: false, pickerOpen: true, pendingPhoto: photo });
    await new Promise(() => undefined);
  }
  return photo ? picked(photo) : { canceled: true, assets: null };
}

export async function launchCameraAsync() {
  const { camera, storage } = state.permissions;
  if (Platform.OS === 'ios' && !camera) throw codedError('ERR_MISSING_CAMERA_PERMISSION');
  if (Platform.OS === 'android' && !(camera && storage)) {
    throw codedError('ERR_USER_REJECTED_PERMISSIONS');
  }
  return launchImageLibraryAsync();
}

export async function getPendingResultAsync() {
  const photo = state.pendingPhoto;
  state.pendingPhoto = null;
  return photo && Platform.OS === 'android' ? picked(photo) : null;
}
