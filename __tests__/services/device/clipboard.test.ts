import { readClipboardText } from '@/services/device/clipboard';
import { device } from '../../support/device';

const LINK = 'https://pine.test/stool';

beforeEach(device.reset);

test.each([
  ['text', { text: `Look ${LINK}` }, `Look ${LINK}`],
  ['only a URL', { url: LINK }, LINK],
  ['nothing', {}, ''],
  ['text that the user will not share', { text: LINK, refused: true }, ''],
  ['a URL that the user will not share', { url: LINK, refused: true }, ''],
])('a clipboard with %s', async (_name, content, expected) => {
  Object.assign(device.clipboard, content);
  expect(await readClipboardText()).toBe(expected);
});
