import { Platform } from 'react-native';
import { askPhotoPermissions, pickPhoto, takePendingPhoto } from '@/services/images/picker';
import { storePicture } from '@/services/images/store';
import { device } from '../../support/device';

const PHOTO = { width: 40, height: 30, subject: 'lamp' };
const onAndroid = Platform.OS === 'android';

beforeEach(device.reset);

describe.each(['camera', 'library'] as const)('from the %s', (source) => {
  test("a photo is stored and the picker's copy goes", async () => {
    device.nextPhoto = PHOTO;
    const { uri } = (await pickPhoto(source)) as { uri: string };

    expect(device.image(await storePicture(uri))).toEqual(PHOTO);
    expect(device.temporaryFiles()).toEqual([]);
  });

  test('Cancel is no error', async () => {
    expect(await pickPhoto(source)).toEqual({ outcome: 'cancelled' });
  });

  test('any other failure is thrown', async () => {
    device.nextPhoto = new Error('No app can do this');
    await expect(pickPhoto(source)).rejects.toThrow('No app can do this');
  });
});

test('a refused camera leaves the library working', async () => {
  device.permissions.camera = false;
  device.nextPhoto = PHOTO;

  expect(await pickPhoto('camera')).toEqual({ outcome: 'refused' });
  expect((await pickPhoto('library')).outcome).toBe('picked');
  expect(await askPhotoPermissions()).toEqual({ camera: false, library: true });
});

test('refusing storage refuses the camera on Android only', async () => {
  device.permissions.storage = false;
  device.nextPhoto = PHOTO;

  expect((await pickPhoto('camera')).outcome).toBe(onAndroid ? 'refused' : 'picked');
});

test('Android hands over the photo of a killed app once', async () => {
  device.pendingPhoto = PHOTO;

  expect(await takePendingPhoto()).toEqual(onAndroid ? expect.stringMatching(/^file:/) : null);
  expect(await takePendingPhoto()).toBeNull();
});
