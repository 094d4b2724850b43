import { openSystemSettings, openWebLink } from '@/services/device/system';
import { device } from '../../support/device';

beforeEach(device.reset);

test.each([
  ['HTTPS://Pine.test/A?size=m#top', 'https://Pine.test/A?size=m#top'],
  ['https://bücher.test/ä%20b', 'https://b%C3%BCcher.test/%C3%A4%20b'],
  ['https://pine.test/?off=50%&f[a]=1|2', 'https://pine.test/?off=50%25&f%5Ba%5D=1%7C2'],
  ['https://pine.test/?next=a%252Fb', 'https://pine.test/?next=a%252Fb'],
  ['http://[::1]:8080/a', 'http://[::1]:8080/a'],
])('%s opens as %s', async (link, opened) => {
  await openWebLink(link);
  expect(device.openedLinks).toEqual([opened]);
});

test.each(['ftp://x.test/item', 'tel:123', 'pine.test', ''])('"%s" is not opened', async (link) => {
  await expect(openWebLink(link)).rejects.toThrow('Only web links are supported');
  expect(device.openedLinks).toEqual([]);
});

test('opens the system settings', async () => {
  await openSystemSettings();
  expect(device.settingsOpened).toBe(1);
});
