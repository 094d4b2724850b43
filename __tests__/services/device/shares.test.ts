import { takeShare } from '@/services/device/shares';
import { receiveShare, useShareStore } from '@/stores/screen/shareStore';
import { device, encodePicture } from '../../support/device';

beforeEach(device.reset);

test('a share is handed over once, and makes no request', async () => {
  device.shareIn('Look: https://pine.test/p');

  expect((await takeShare())?.text).toBe('Look: https://pine.test/p');
  expect(await takeShare()).toBeNull();
  expect(device.requests).toEqual([]);
});

test('the shared page comes before the words beside it', async () => {
  device.shareIn('Stool, from https://pine.test', 'https://pine.test/p');
  expect((await takeShare())?.text).toBe('https://pine.test/p\nStool, from https://pine.test');
});

test('a link that also comes as text is still a lone link', async () => {
  device.incomingShare = [
    { shareType: 'text', value: 'https://pine.test/Acme_Inc. ' },
    { shareType: 'url', value: 'https://pine.test/Acme_Inc.' },
  ];
  expect((await takeShare())?.text).toBe('https://pine.test/Acme_Inc.');
});

const SHOT = encodePicture({ width: 600, height: 1200, subject: 'screenshot' });

// The payloads are as expo-sharing's ShareIntoViewController.swift makes them.
test("on iOS a picture is copied before clearing deletes the extension's file", async () => {
  device.files.set('file:///group/1/IMG.png', SHOT);
  device.incomingShare = [
    { shareType: 'image', value: 'file:///group/1/IMG.png', mimeType: 'image/png' },
    { shareType: 'url', value: 'https://pine.test/p', mimeType: 'text/html' },
  ];

  const share = await takeShare();

  expect(share).toMatchObject({ text: 'https://pine.test/p', skipped: null });
  expect([...device.files]).toEqual([[share?.picture, SHOT]]);
});

// And as its SimpleShareIntentDataParser.kt does, from the intent that withShareTarget rewrites.
test('on Android the words beside a picture come as an address of the same type', async () => {
  device.files.set('content://media/7', SHOT);
  const words = 'Käse & Brot, 100% https://pine.test/p?a=1%202';
  device.incomingShare = [
    { shareType: 'image', value: 'content://media/7', mimeType: 'image/png' },
    { shareType: 'image', value: `data:text/plain,${encodeURIComponent(words)}` },
  ];

  const share = await takeShare();

  expect(share?.text).toBe(words);
  expect(device.files.get(share!.picture!)).toEqual(SHOT);
  expect(device.files.has('content://media/7')).toBe(true);
});

test.each([
  ['file', 'file:///group/1/list.txt', 'file'],
  ['text', 'content://files/list.txt', 'file'],
  ['image', 'content://media/gone', 'picture'],
  ['image', 'https://pine.test/a.jpg', 'file'],
] as const)('a share typed %s at %s is told of, and cleared', async (shareType, value, skipped) => {
  device.incomingShare = [{ shareType, value }];

  expect(await takeShare()).toEqual({ text: '', picture: null, skipped });
  expect([device.incomingShare, device.requests]).toEqual([[], []]);
});

test('a picture that a cloud app streams is copied whole', async () => {
  device.files.set('content://drive/7', SHOT);
  device.driveStreams = true;
  device.incomingShare = [{ shareType: 'image', value: 'content://drive/7' }];

  const share = await takeShare();

  expect(device.files.get(share!.picture!)).toEqual(SHOT);
});

test('a slow picture is copied once, and a share that arrives meanwhile is not lost', async () => {
  let finishCopy!: () => void;
  device.slowCopy = new Promise((resolve) => (finishCopy = resolve));
  device.files.set('content://drive/7', SHOT);
  device.incomingShare = [{ shareType: 'image', value: 'content://drive/7' }];
  const calls = [receiveShare(), receiveShare()];
  await new Promise((resolve) => setTimeout(resolve));
  expect(useShareStore.getState().share).toBeNull();

  device.shareIn('https://pine.test/p');
  calls.push(receiveShare());
  finishCopy();
  await Promise.all(calls);

  const { text, picture } = useShareStore.getState().share!;
  expect(text).toBe('https://pine.test/p');
  expect([...device.files]).toEqual([
    ['content://drive/7', SHOT],
    [picture, SHOT],
  ]);
  expect(device.incomingShare).toEqual([]);
});

test('a build without its app group has no shares', async () => {
  device.incomingShare = new Error('Failed to resolve the app group id');
  expect(await takeShare()).toBeNull();
});
