import { Platform } from 'react-native';
import { hasCameraAccess } from '@/services/images/cameraAccess';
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
  expect(await hasCameraAccess()).toBe(false);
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

if (onAndroid) {
  test.each([PHOTO, null])(
    'after a killed activity, both buttons work and %j is kept',
    async (photo) => {
      jest.useFakeTimers();
      const startCode = (): typeof import('@/services/images/picker') => {
        jest.resetModules();
        return require('@/services/images/picker');
      };
      const before = startCode();
      Object.assign(device, { nextPhoto: photo, killActivity: true });
      void before.pickPhoto('camera');
      await jest.runAllTimersAsync();

      // The new activity mounts the app again in the same run of the code.
      const wentOn = jest.fn();
      void before.takePendingPhoto().then(wentOn);
      await jest.runAllTimersAsync();
      jest.useRealTimers();
      expect(wentOn).not.toHaveBeenCalled();
      expect(device.reloads).toBe(1);

      const after = startCode();
      const uri = await after.takePendingPhoto();
      expect(await after.takePendingPhoto()).toBeNull();
      expect(uri && device.image(await storePicture(uri))).toEqual(photo);
      expect(device.temporaryFiles()).toEqual([]);
      for (const source of ['camera', 'library'] as const) {
        device.nextPhoto = PHOTO;
        expect((await after.pickPhoto(source)).outcome).toBe('picked');
      }
      expect(device.reloads).toBe(1);
    }
  );
}
