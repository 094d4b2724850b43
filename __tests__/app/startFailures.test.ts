import * as lists from '@/domain/library/lists';
import { FORMAT } from '@/schemas/formats';
import { FORMAT_KEY } from '@/services/storage/format';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { button, heading, storeDesk, launch, onFreshPhone, tap } from '../support/phoneApp';

onFreshPhone();

beforeEach(() => storeDesk([sampleWish(1)]));

test('storage that cannot be read is left alone, and Try again opens it', async () => {
  device.readsFail = true;
  await launch();
  expect(heading("Couldn't open your wishes")).toBeOnTheScreen();
  expect(device.writes).toEqual([]);

  device.readsFail = false;
  await tap('Try again');
  expect(button('Desk, 1 wish')).toBeOnTheScreen();
});

test("a newer release's data asks for an update and is left alone", async () => {
  device.storage.set(FORMAT_KEY, String(FORMAT + 1));
  await launch();
  await tap('Try again');
  expect(heading('Update the app')).toBeOnTheScreen();
  expect(device.writes).toEqual([]);
});

test('a screen that throws is caught, and Try again brings the app back', async () => {
  const logged = jest.mocked(console.error).mockImplementation(() => undefined);
  const fault = jest.spyOn(lists, 'summarizeLists').mockImplementation(() => {
    throw new Error('Cannot draw');
  });
  await launch();
  expect(heading('Something went wrong')).toBeOnTheScreen();

  fault.mockRestore();
  logged.mockClear();
  await tap('Try again');
  expect(button('Desk, 1 wish')).toBeOnTheScreen();
});
