import fc from 'fast-check';
import {
  findByLink,
  isWebLink,
  LINK_TOO_LONG,
  NOT_A_WEB_LINK,
  readLink,
  shopOf,
} from '@/domain/links';
import { sampleWish } from '../../scripts/samples/records';

const LONG = `https://pine.test/${'a'.repeat(1500)}`;

test.each([
  ['Look (https://pine.test/stool)!', 'https://pine.test/stool'],
  ['https://wiki.test/Lamp_(desk)', 'https://wiki.test/Lamp_(desk)'],
  ['(see https://wiki.test/Lamp_(desk)).', 'https://wiki.test/Lamp_(desk)'],
  ['HTTPS://Pine.test/a?size=m&utm_source=x', 'HTTPS://Pine.test/a?size=m'],
  ['https://bücher.test/ä', 'https://bücher.test/ä'],
  [LONG, LONG],
  ['  \nhttp://pine.test/a\r\n', 'http://pine.test/a'],
  ['Stool https://a.test/1 or https://b.test/2', 'https://a.test/1'],
  ['https://pine.test/a?fbclid=1&variant=2&gclid=3#blue', 'https://pine.test/a?variant=2#blue'],
  ['https://pine.test/a?utm_source=x#top', 'https://pine.test/a#top'],
  ['https://pine.test/a?q=a%20b+c&&x', 'https://pine.test/a?q=a%20b+c&&x'],
  ['https://pine.test/#/a?utm_source=x', 'https://pine.test/#/a?utm_source=x'],
  ...['😍', '❤️', '（おすすめ）', '—so nice', '`', '；好'].map((after) => [
    `https://pine.test/a${after}`,
    'https://pine.test/a',
  ]),
  ['https://pine.test/椅子（赤）/p/1', 'https://pine.test/椅子（赤）/p/1'],
  ['<https://pine.test/a>', 'https://pine.test/a'],
  ['[https://pine.test/a](https://pine.test/a)', 'https://pine.test/a'],
  ['【椅子】https://pine.test/a。見て', 'https://pine.test/a'],
  ['https://pine.test/a?ids[]', 'https://pine.test/a?ids[]'],
])('finds the link in %j', (pasted, url) => {
  expect(readLink(pasted)).toEqual({ ok: true, url });
});

test.each([
  ['ftp://x.test/item', null],
  ['javascript:alert(1)', null],
  ['file:///a.jpg', null],
  ['someone@pine.test', null],
  ['a lamp', null],
  ['https://', null],
  ['https://pine.test:99999/', null],
  ['shop.test/lamp', 'https://shop.test/lamp'],
  ['see www.shop.test.', 'https://www.shop.test'],
])('refuses %j, suggesting %j', (pasted, suggestion) => {
  expect(readLink(pasted)).toEqual({ ok: false, message: NOT_A_WEB_LINK, suggestion });
});

test('takes 8,192 characters and no more', () => {
  const longest = 'https://pine.test/'.padEnd(8192, 'a');
  expect(readLink(longest)).toEqual({ ok: true, url: longest });
  expect(readLink(`${longest}a`)).toMatchObject({ message: LINK_TOO_LONG });
  expect(readLink(longest + ')'.repeat(1e6))).toMatchObject({ message: LINK_TOO_LONG });
});

test('a link that was read is a web link, and reads as itself', () => {
  const piece = fc.constantFrom(
    ...'https:// pine.test / ? & # ( ) . ! utm_x=1 a=b ä ] ['.split(' '),
    ' '
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const reading = readLink(`https://pine.test/${pieces.join('')}`);
      if (!reading.ok) throw new Error('refused');
      expect(isWebLink(reading.url)).toBe(true);
      expect(readLink(reading.url)).toEqual(reading);
    }),
    { seed: 1, numRuns: 1000 }
  );
});

test('names the shop', () => {
  expect(shopOf('HTTPS://user@www.Pine.test/a')).toBe('pine.test');
});

test('a saved link is found whatever its scheme or host case, but not for another variant', () => {
  const wishes = [sampleWish(0), sampleWish(1, { url: 'http://www.Pine.test/stool/?v=1' })];
  expect(findByLink(wishes, 'https://pine.test/stool?v=1')).toEqual([wishes[1]]);
  expect(findByLink(wishes, 'https://pine.test/stool?v=2')).toEqual([]);
  expect(findByLink(wishes, 'https://pine.test')).toEqual([]);
});
