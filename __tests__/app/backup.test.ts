import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from 'expo-router/testing-library';
import { tables } from '@/services/storage/tables';
import { closeBackupFlow } from '@/stores/backup/backupFlow';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  button,
  heading,
  launch,
  leaveApp,
  onFreshPhone,
  relaunch,
  storeDesk,
  tap,
} from '../support/phoneApp';

const SAMPLE = readFileSync(join(__dirname, '../fixtures/backup-format-2.zip'));
const FOLDER = 'file:///drive/Backups';
const NEVER = 'Back up now, No backup yet';
const TODAY = 'Back up now, Last backup: Mar 1, 2027';

const wishes = (count: number) => Array.from({ length: count }, (_, number) => sampleWish(number));

onFreshPhone();
beforeEach(() => {
  closeBackupFlow();
  tables.wishes.unreadableLines.clear();
});

test('a backup is called saved only once it is in a folder', async () => {
  storeDesk(wishes(1));
  await launch('/settings');
  await tap(NEVER);
  await tap('Save to a folder');
  expect(heading('Your backup is ready')).toBeOnTheScreen();

  device.nextFolder = new Error('The card was taken out');
  await tap('Save to a folder');
  expect(screen.getByText(/^Couldn't save it there/)).toBeOnTheScreen();

  device.nextFolder = FOLDER;
  await tap('Save to a folder');
  expect(screen.getByText('Backup saved.')).toBeOnTheScreen();
  expect(button(TODAY)).toBeOnTheScreen();
  expect([...device.files.keys()]).toEqual([`${FOLDER}/Wishlist backup 2027-03-01 1200.zip`]);
});

test('a shared backup counts only when the user says that it was kept', async () => {
  storeDesk(wishes(1));
  await launch('/settings');
  await tap(NEVER);
  device.shareSheetFails = true;
  await tap('Share');
  expect(screen.getByText("Couldn't open the share sheet.")).toBeOnTheScreen();

  device.shareSheetFails = false;
  await tap('Share');
  await tap('Not yet');
  await tap('Close');

  await tap(NEVER);
  await tap('Share');
  await tap('Yes, I kept it');
  expect(button(TODAY)).toBeOnTheScreen();
  expect(device.sharedFiles.map(({ mimeType }) => mimeType)).toEqual(
    Array(2).fill('application/zip')
  );
  // The app that took it may still be reading it, so it goes at the next start.
  expect(device.temporaryFiles()).toHaveLength(1);
  await relaunch();
  expect(device.temporaryFiles()).toEqual([]);
});

test('a backup that meets a full disk says so, and works on the next try', async () => {
  storeDesk(wishes(1));
  await launch('/settings');
  device.diskFull = true;
  await tap(NEVER);
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();

  device.freeDisk();
  await tap('Try again');
  expect(heading('Your backup is ready')).toBeOnTheScreen();
});

test('a new phone restores from its first screen, past a wrong file and a full disk', async () => {
  await launch();
  device.nextFile = { name: 'list.csv', bytes: Buffer.from('name\nLamp') };
  await tap('Restore from a backup');
  expect(screen.getByText(/isn't a Wishlist backup/)).toBeOnTheScreen();

  device.nextFile = { name: 'backup.zip', bytes: SAMPLE };
  await tap('Choose another file');
  expect(screen.getByText(/^Restoring adds 4 wishes\./)).toBeOnTheScreen();

  device.fillDiskAtWrite(7);
  await tap('Restore');
  expect(screen.getByText(/^1 of 4 restored\. .*Nothing is lost/)).toBeOnTheScreen();

  device.freeDisk();
  await tap('Restore');
  expect(button('All wishes, 4 wishes')).toBeOnTheScreen();
  expect(device.temporaryFiles()).toEqual([]);
});

test('Lists home suggests a backup until it is dismissed', async () => {
  storeDesk(wishes(10));
  await launch();
  expect(button('Back up now')).toBeOnTheScreen();

  await tap('Not now');
  await relaunch();
  expect(screen.queryByText('Back up now')).toBeNull();
});

test('after leaving the app, an emptied store is filled again and the app says so', async () => {
  storeDesk(wishes(2));
  await launch();
  await leaveApp();
  device.storage.clear();
  await relaunch();

  expect(button('Desk, 2 wishes')).toBeOnTheScreen();
  expect(screen.getByText(/brought back from a second copy/)).toBeOnTheScreen();
  await tap('Got it');
  expect(screen.queryByText(/second copy/)).toBeNull();
});
