import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export async function requestCameraAccess(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/** Never prompts. */
export async function hasCameraAccess(): Promise<boolean> {
  return (await getCameraPermissionsAsync()).granted;
}
