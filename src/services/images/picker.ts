import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { requestCameraAccess } from './cameraAccess';
import { recoverPhoto } from './pendingPhoto';

export type PhotoSource = 'camera' | 'library';
export type PhotoPick = { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'refused' };

// Full quality spares the picker an encoding that `storePicture` does anyway.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
const LAUNCH = { camera: launchCameraAsync, library: launchImageLibraryAsync };

let openPickers = 0;

/** Android 9 and older also ask for storage as the camera opens, and reject when it is refused. */
function isPermissionError(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

export async function pickPhoto(source: PhotoSource): Promise<PhotoPick> {
  if (source === 'camera' && !(await requestCameraAccess())) return { outcome: 'refused' };
  openPickers += 1;
  try {
    const uri = (await LAUNCH[source](OPTIONS)).assets?.[0]?.uri;
    return uri ? { outcome: 'picked', uri } : { outcome: 'cancelled' };
  } catch (error) {
    if (isPermissionError(error)) return { outcome: 'refused' };
    throw error;
  } finally {
    openPickers -= 1;
  }
}

/**
 * Returns, once, the photo that was being picked when Android killed the app or its activity. Call
 * it whenever the root component mounts, because it also resets a stuck picker.
 */
export function takePendingPhoto(): Promise<string | null> {
  return recoverPhoto(openPickers > 0).catch(() => null);
}

/** The system's photo picker runs outside the app, so the library needs no permission. */
export async function askPhotoPermissions(): Promise<{ camera: boolean; library: boolean }> {
  return { camera: await requestCameraAccess(), library: true };
}
