import { act, screen } from '@testing-library/react-native';
import { openWish } from '@/services/navigation';
import { allWishes } from '@/stores/library/libraryStore';
import { redirectSystemPath } from '../../app/+native-intent';
import { sampleWish } from '../../scripts/samples/records';
import { device, encodePicture } from '../support/device';
import type { LocalMetadataSource } from '../support/localMetadataSource';
import {
  currentPath,
  DESK_ROUTE,
  field,
  fire,
  heading,
  launch,
  onFreshPhone,
  readLinksLocally,
  relaunch,
  returnToApp,
  settle,
  storeDesk,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

const LINK = 'https://pine.test/stool';
const LAMP = sampleWish(1, { name: 'Lamp', url: 'https://pine.test/lamp' });
const SHARE_ADDRESS = 'wishlist://expo-sharing';

let shop: LocalMetadataSource;
beforeEach(() => {
  storeDesk([LAMP]);
  shop = readLinksLocally();
  shop.replyWith({ title: 'Stool', price: 45, currency: 'EUR' });
});

/** The system both opens the share's address and brings the app to the front. */
async function shareWhileRunning(...values: string[]): Promise<void> {
  device.shareIn(...values);
  act(() => {
    expect(redirectSystemPath({ path: SHARE_ADDRESS, initial: false })).toBeNull();
  });
  await returnToApp();
  await settle();
}

const names = (): string[] => allWishes().map(({ name }) => name);

test('from a cold start, a link among words is one Save from being a wish, and only once', async () => {
  const firstScreen = redirectSystemPath({ path: SHARE_ADDRESS, initial: true });
  device.shareIn(`Look at this! ${LINK}?utm_source=app`);
  await launch(firstScreen!);
  await settle();
  expect(field('Name').props.value).toBe('Stool');

  await tap('Save');
  expect(allWishes()[0]).toMatchObject({ name: 'Stool', url: LINK, price: 45, source: 'link' });
  await returnToApp();
  await relaunch();

  expect(currentPath()).toBe('/');
  expect(shop.requests).toEqual([LINK]);
});

test('a shared link is a wish in the right colour and size after three taps', async () => {
  const variants = Object.entries({ Black: 120, Red: 140 }).flatMap(([color, price]) =>
    ['39', '40'].map((size) => ({
      color,
      size,
      price,
      currency: 'EUR',
      inStock: true,
      imageUrl: `${LINK}/${color}.jpg`,
    }))
  );
  shop.replyWith({ title: 'Trail shoe', price: 120, currency: 'EUR', variants });
  await launch();
  await shareWhileRunning(LINK);
  // So that the picture waits, and is not requested.
  device.offline = true;

  await fire(screen.getByRole('radio', { name: 'Red' }), 'press');
  await fire(screen.getByRole('radio', { name: '40' }), 'press');
  await tap('Save');

  expect(allWishes()[0]).toMatchObject({
    color: 'Red',
    size: '40',
    price: 140,
    pendingImageUrl: `${LINK}/Red.jpg`,
  });
});

test('a share whose address never arrives is found on return', async () => {
  await launch();
  device.shareIn(LINK);

  await returnToApp();
  await settle();

  expect(field('Name').props.value).toBe('Stool');
});

test.each([
  ['an edit', async () => [await tap(/^Lamp, /), await tap('Edit')]],
  ['a new wish', async () => [await tap('Add wish'), await tap('Enter manually')]],
])('a share over %s costs that draft nothing', async (_name, openEditor) => {
  await launch(DESK_ROUTE);
  await openEditor();
  await write('Name', 'Tall lamp');
  const editing = currentPath();

  await shareWhileRunning(LINK);
  expect(field('Name').props.value).toBe('Stool');
  await tap('Save');
  await tap('Back');

  expect(currentPath()).toBe(editing);
  await tap('Save');
  expect(names()).toEqual(expect.arrayContaining(['Stool', 'Tall lamp']));
  expect(shop.requests).toEqual([LINK]);
});

test('words with no link become the name, and those that do not fit stay in the notes', async () => {
  await launch();
  await shareWhileRunning('A red\nkettle');
  expect(field('Name').props.value).toBe('A red kettle');

  const long = 'A kettle that sings. '.repeat(10).trim();
  await shareWhileRunning(long);
  await tap('Save');

  expect(allWishes()[0]).toMatchObject({ notes: long, source: 'manual' });
  expect(long.startsWith(names()[0]!)).toBe(true);
  expect(shop.requests).toEqual([]);
});

test('a link that fails to load opens the editor with that link', async () => {
  shop.replyWith('offline');
  await launch();

  await shareWhileRunning(LINK);

  expect(screen.getByText("You're offline — enter details manually.")).toBeTruthy();
  expect(field('Link').props.value).toBe(LINK);
});

test("a blocked shop's link is two taps from a named wish", async () => {
  shop.replyWith('timeout');
  await launch();
  await shareWhileRunning(`Check out this Alder Oak Side Table on Pine! ${LINK}`);
  expect(field('Name').props.value).toBe('');

  await tap('Open page');
  expect(device.openedLinks).toEqual([LINK]);
  await tap('Use "Alder Oak Side Table"');
  await tap('Save');

  expect(allWishes()[0]).toMatchObject({ name: 'Alder Oak Side Table', url: LINK, source: 'link' });
});

test("a share outlives a reminder's jump to another screen", async () => {
  let answer!: (reply: { title: string }) => void;
  shop.replyWith(new Promise((resolve) => (answer = resolve)));
  await launch();
  await shareWhileRunning(LINK);

  act(() => openWish(LAMP.id));
  await settle();
  answer({ title: 'Stool' });
  await settle();

  expect(field('Name').props.value).toBe('Stool');
  expect(shop.requests).toEqual([LINK]);
});

describe('a shared picture', () => {
  async function sharePicture(...words: string[]): Promise<void> {
    const value = 'file:///group/1/IMG.png';
    device.files.set(value, encodePicture({ width: 600, height: 1200, subject: 'screenshot' }));
    device.shareIn(...words);
    device.incomingShare = [{ shareType: 'image', value }, ...(device.incomingShare as [])];
    await returnToApp();
    await settle();
  }

  test.each([
    ['alone', [], ''],
    ['with words', ['Red kettle'], 'Red kettle'],
    ['with a link', [LINK], 'Stool'],
  ])('%s opens the editor with it', async (_name, words, name) => {
    shop.replyWith({ title: 'Stool', imageUrl: 'https://pine.test/stool.jpg' });
    await launch();

    await sharePicture(...words);
    expect(field('Name').props.value).toBe(name);
    await write('Name', 'Mine');
    await tap('Save');

    expect(device.image(allWishes()[0]!.imagePath!)?.subject).toBe('screenshot');
    expect(device.requests).toEqual([]);
    expect([...device.files.keys()].filter((uri) => uri.includes('Caches'))).toEqual([]);
  });

  test('that is put away leaves no file', async () => {
    await launch();
    await sharePicture(LAMP.url!);

    await tap('Close');

    expect([...device.files.keys()].filter((uri) => !uri.includes('records'))).toEqual([]);
  });
});

test('a shared text file points to Import', async () => {
  await launch();
  device.incomingShare = [{ shareType: 'text', value: 'content://files/list.txt' }];
  await returnToApp();

  await tap('Import');

  expect(currentPath()).toBe('/import');
});

test('a link that is already saved says so before anything is loaded', async () => {
  await launch();
  await shareWhileRunning(LAMP.url!);

  await tap('Open that wish');

  expect(currentPath()).toBe(`/wish/${LAMP.id}`);
  expect(shop.requests).toEqual([]);
});

test('a second share during a load joins the first, and both can be imported', async () => {
  shop.replyWith('hang');
  await launch();
  await shareWhileRunning(LINK);
  await shareWhileRunning('https://pine.test/bench');

  await tap('Import them all');

  expect(currentPath()).toBe('/import');
  expect(screen.getAllByRole('checkbox', { name: /stool|bench/i })).toHaveLength(2);
});

test('the address alone does nothing, and any other is left as it is', async () => {
  await launch();

  await shareWhileRunning();

  expect(heading('Add wish')).toBeNull();
  expect(redirectSystemPath({ path: 'wishlist://settings', initial: false })).toBe(
    'wishlist://settings'
  );
});
