import { takeSharedText } from '@/services/device/shares';
import { device } from '../../support/device';

beforeEach(device.reset);

test('a share is handed over once, and makes no request', () => {
  device.shareIn('Look: https://pine.test/p');

  expect(takeSharedText()).toBe('Look: https://pine.test/p');
  expect(takeSharedText()).toBeNull();
  expect(device.requests).toEqual([]);
});

test('the shared page comes before the words beside it', () => {
  device.shareIn('Stool, from https://pine.test', 'https://pine.test/p');
  expect(takeSharedText()).toBe('https://pine.test/p\nStool, from https://pine.test');
});

test('a link that also comes as text is still a lone link', () => {
  device.incomingShare = [
    { shareType: 'text', value: 'https://pine.test/Acme_Inc. ' },
    { shareType: 'url', value: 'https://pine.test/Acme_Inc.' },
  ];
  expect(takeSharedText()).toBe('https://pine.test/Acme_Inc.');
});

test('a blank text or a file is nothing, and is cleared', () => {
  device.incomingShare = [
    { shareType: 'text', value: ' ' },
    { shareType: 'image', value: 'file:///group/a.jpg' },
  ];
  expect(takeSharedText()).toBeNull();
  expect(device.incomingShare).toEqual([]);
});

test('a build without its app group has no shares', () => {
  device.incomingShare = new Error('Failed to resolve the app group id');
  expect(takeSharedText()).toBeNull();
});
