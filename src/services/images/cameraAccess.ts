import { requestCameraPermissionsAsync } from 'expo-image-picker';

export async function requestCameraAccess(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}
