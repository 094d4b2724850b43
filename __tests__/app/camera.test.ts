import { screen } from '@testing-library/react-native';
import { device } from '../support/device';
import { heading, launchIntoNewWish, onFreshPhone, tap, write } from '../support/phoneApp';

onFreshPhone();

const storedSubjects = () => device.imageNames().map((name) => device.image(name)?.subject);

beforeEach(async () => {
  device.nextPhoto = { width: 4000, height: 3000, subject: 'lamp' };
  await launchIntoNewWish();
  await tap('Add picture');
});

test('acceptance 11: a refused camera explains itself, links to settings, and Choose photo works', async () => {
  device.permissions.camera = false;
  await tap('Take photo');
  expect(screen.getByRole('alert')).toHaveTextContent(/isn't allowed to use the camera/);
  expect(storedSubjects()).toEqual([]);

  await tap('Open settings');
  expect(device.settingsOpened).toBe(1);

  await tap('Choose photo');
  await write('Name', 'Lamp');
  await tap('Save');
  expect(heading('Lamp')).toBeOnTheScreen();
  expect(screen.getByLabelText('Picture of Lamp')).toBeOnTheScreen();
  expect(storedSubjects()).toEqual(['lamp']);
});

test('a photo that is taken and then discarded leaves no file', async () => {
  await tap('Take photo');
  expect(storedSubjects()).toEqual(['lamp']);

  await tap('Close');
  await tap('Discard');
  expect([...device.imageNames(), ...device.temporaryFiles()]).toEqual([]);
});
