import NativeActionSheet from 'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager';
import NativeShare from 'react-native/Libraries/Share/NativeShareModule';
import { exportWishes, shareWishes } from '@/components/send/send';
import { hideMessage, useMessageStore } from '@/stores/screen/messageStore';
import { sampleList, sampleWish } from '../../../scripts/samples/records';
import { device } from '../../support/device';

jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: {},
}));

const LAMP = sampleWish(1, { name: 'Lamp', price: 40 });
const message = () => useMessageStore.getState().message?.text;

let texts: string[];
let reply: 'shared' | 'cancelled' | 'failed';

// Each phone's native share module, replying as its source does.
beforeEach(() => {
  device.reset();
  hideMessage();
  texts = [];
  reply = 'shared';
  NativeActionSheet.showShareActionSheetWithOptions = ({ message: text }, onFailure, onEnd) => {
    texts.push(text);
    if (reply === 'failed') onFailure(new Error('No window'));
    else onEnd(reply === 'shared', null);
  };
  NativeShare.share = async ({ message: text }) => {
    texts.push(text);
    if (reply === 'failed') throw new Error('Failed to open share dialog');
    // Android does not tell whether the user went on.
    return { action: 'sharedAction' };
  };
});

test.each(['shared', 'cancelled'] as const)('text that is %s needs no message', async (outcome) => {
  reply = outcome;
  await shareWishes([LAMP]);
  expect([texts, message()]).toEqual([['Lamp – 40.00 EUR'], undefined]);
});

test('a share sheet that fails says so, and the next try works', async () => {
  reply = 'failed';
  await shareWishes([LAMP]);
  expect(message()).toBe("Couldn't share. Try again.");
  reply = 'shared';
  await shareWishes([LAMP]);
  expect(texts).toHaveLength(2);
});

test('with no wishes, no sheet opens', async () => {
  await shareWishes([]);
  expect(message()).toMatch(/^Nothing to share/);
  await exportWishes([], [], 'Desk');
  expect([message(), texts, device.sharedFiles]).toEqual([
    'There are no wishes to export yet.',
    [],
    [],
  ]);
});

test('text too long for a message goes as a file', async () => {
  await shareWishes(Array(6000).fill(LAMP), 'Desk');
  expect([texts, device.sharedFiles]).toMatchObject([[], [{ name: 'Desk.txt' }]]);
});

test('a CSV goes to the share sheet under its list’s name', async () => {
  await exportWishes([LAMP], [sampleList(0)], 'Home/office');
  const [{ name, mimeType, bytes }] = device.sharedFiles;
  expect([name, mimeType]).toEqual(['Home office.csv', 'text/csv']);
  expect(Buffer.from(bytes).toString()).toContain('\r\nLamp,40,EUR,,List 0,');
});

test('a CSV that cannot be written or handed over says so, and no part of one goes out', async () => {
  device.fillDiskAtWrite(3);
  await exportWishes([LAMP], [], 'Desk');
  expect([message(), device.temporaryFiles()]).toEqual([
    expect.stringMatching(/^Couldn't export/),
    [],
  ]);
  device.freeDisk();
  hideMessage();
  device.shareSheetFails = true;
  await exportWishes([LAMP], [], 'Desk');
  expect([message(), device.sharedFiles]).toEqual(["Couldn't share. Try again.", []]);
});
