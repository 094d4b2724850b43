import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, screen } from 'expo-router/testing-library';
import { tables } from '@/services/storage/tables';
import { closeBackupFlow } from '@/stores/backup/backupFlow';
import { findWish } from '@/stores/library/libraryStore';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  button,
  currentPath,
  fire,
  heading,
  launch,
  leaveApp,
  onFreshPhone,
  relaunch,
  returnToApp,
  settle,
  storeDesk,
  tap,
  testOn,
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
  expect(screen.getByText(/^Restoring adds 4 wishes and 2 lists\./)).toBeOnTheScreen();

  device.fillDiskAtWrite(7);
  await tap('Restore');
  expect(screen.getByText(/^1 of 4 restored\. .*Nothing is lost/)).toBeOnTheScreen();

  device.freeDisk();
  await tap('Restore');
  expect(button('All wishes, 4 wishes')).toBeOnTheScreen();
  expect(device.temporaryFiles()).toEqual([]);
});

test('a later version replaces the wish on this device only when that is ticked', async () => {
  const own = sampleWish(1, { name: 'My chair', price: 80 });
  storeDesk([own]);
  await launch('/settings');
  const choose = () => {
    device.nextFile = { name: 'backup.zip', bytes: SAMPLE };
    return tap('Restore from a backup');
  };
  await choose();
  expect(screen.queryByText(/Nothing on this device is deleted/)).toBeNull();
  await tap('Restore');
  expect(screen.getByText('Restored 3 wishes.')).toBeOnTheScreen();
  expect(findWish(own.id)).toEqual(own);

  await choose();
  await fire(
    screen.getByRole('checkbox', { name: /^Replace 1 wish that/, checked: false }),
    'press'
  );
  await tap('Restore and replace');
  expect(findWish(own.id)).toMatchObject({ name: 'Oak chair', price: 119.9 });
});

testOn('android', 'a backup on a slow drive shows its progress, and can be cancelled', async () => {
  await launch();
  let finish: () => void;
  device.slowCopy = new Promise((resolve) => (finish = resolve));
  device.nextFile = { name: 'backup.zip', bytes: SAMPLE };
  await tap('Restore from a backup');
  expect(
    screen.getByRole('progressbar', { name: /^Fetching the file… (49|50)%/ })
  ).toBeOnTheScreen();

  await tap('Cancel');
  finish();
  await settle();
  expect(heading('Restore from a backup')).toBeNull();
  expect(device.temporaryFiles()).toEqual([]);
});

test('a backup says that a picture still loading is not in it', async () => {
  storeDesk([sampleWish(1, { pendingImageUrl: 'http://127.0.0.1:9/a.png' })]);
  device.offline = true;
  await launch('/settings');
  await tap(NEVER);
  expect(screen.getByRole('alert')).toHaveTextContent(/^1 picture was still loading.*not in it\.$/);
});

test('a backup that was kept is called so, even if its day cannot be stored', async () => {
  storeDesk(wishes(1));
  await launch('/settings');
  await tap(NEVER);
  await tap('Share');
  device.diskFull = true;
  await tap('Yes, I kept it');

  expect(screen.getByText(/^Backup done\. .*couldn't note the day\.$/)).toBeOnTheScreen();
});

test.each([
  ['a tap on a reminder', () => device.tapNotification([...device.notifications.keys()][0])],
  ['a share', () => device.shareIn('Walking boots')],
])('a finished backup waits through %s', async (_name, interrupt) => {
  storeDesk([sampleWish(1, { decisionDate: '2027-03-09' })], { remindersOn: true });
  await launch('/settings');
  await tap(NEVER);
  await act(async () => interrupt());
  await returnToApp();
  expect(currentPath()).toMatch(/^\/wish\//);

  device.nextFolder = FOLDER;
  await tap('Save to a folder');
  expect([...device.files.keys()]).toEqual([`${FOLDER}/Wishlist backup 2027-03-01 1200.zip`]);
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
  expect(screen.getByText(/brought back from a recovery copy/)).toBeOnTheScreen();
  await tap('Got it');
  expect(screen.queryByText(/recovery copy/)).toBeNull();
});
