import { URL as PhoneUrl } from 'expo/src/winter/url';
import fc from 'fast-check';
import {
  findByLink,
  isWebLink,
  LINK_TOO_LONG,
  NOT_A_WEB_LINK,
  readLink,
  readLinks,
  shopHost,
} from '@/domain/links/links';
import { sampleWish } from '../../../scripts/samples/records';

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
  ...[
    'https://pine.test/p⭐',
    'https://pine.test/p!⭐️',
    'https://pine.test/p1️⃣',
    '_https://pine.test/p_',
    '~~https://pine.test/p~~',
    '||https://pine.test/p||',
    '_do see https://pine.test/p_!',
    'see https://pine.test/p...what do you think',
    'see https://pine.test/p…nice',
    'see https://pine.test/p??really',
    '(https://pine.test/p)or not',
    '<a href="https://pine.test/p">Stool</a>',
    'https://pine.test/p,https://pine.test/q',
    'https://pine.test/p、https://pine.test/q',
    '\u202ahttps://pine.test/p\u202c',
  ].map((pasted) => [pasted, 'https://pine.test/p']),
  ['see https://pine.test/v/a1_', 'https://pine.test/v/a1_'],
  ['see https://pine.test/Wait...-Stool/p/1', 'https://pine.test/Wait...-Stool/p/1'],
  ['https://pine.test!', 'https://pine.test'],
])('finds the link in %j', (pasted, url) => {
  expect(readLink(pasted)).toEqual({ ok: true, url });
});

test.each([
  'https://pine.test/Acme_Inc.',
  'https://pine.test/p?size=27"&c=red',
  'https://pine.test/p?size=27"',
  'https://pine.test/Hello!',
  'https://pine.test/a)',
  'https://pine.test/a...b',
  'https://pine.test/a—b',
  'https://pine.test/椅子（赤）',
  'https://pine.test/⭐/p',
  'https://pine.test/p?',
  'https://archive.test/2020/https://pine.test/p',
  'https://pine.test/go?to=https://a.test/1,https://b.test/2',
])('%j alone is kept whole', (url) => {
  expect(readLink(` ${url}\n`)).toEqual({ ok: true, url });
  expect(readLinks(` ${url}\n`)).toEqual([{ url, start: 1, end: url.length + 1 }]);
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
  ['(shop.test/lamp).', 'https://shop.test/lamp'],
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
    ...'https:// pine.test / ? & # ( ) . ! utm_x=1 a=b ä ] [ ⭐ _ " ... （ ） , 、'.split(' '),
    ' '
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const reading = readLink(`https://pine.test/${pieces.join('')}`);
      if (!reading.ok) throw new Error('refused');
      expect(isWebLink(reading.url)).toBe(true);
      expect(readLink(reading.url)).toEqual(reading);
    }),
    { seed: 1, numRuns: 5000 }
  );
});

test('every link of a text is found where it stands, whatever is around it', () => {
  const link = fc.constantFrom(
    'https://a.test/1',
    'HTTP://b.test/Lamp_(desk)',
    'https://c.test/?v=2'
  );
  const around = fc.constantFrom(
    ...['|', '(|)', '[Stool](|)', '_|_', '"|",', '|⭐', 'see |...ok', '<|>', '|.']
  );
  const gap = fc.constantFrom(' ', '\n', ' or ');
  fc.assert(
    fc.property(fc.array(fc.tuple(link, around, gap), { minLength: 2 }), (parts) => {
      const text = parts.map(([url, words, after]) => words.replace('|', url) + after).join('');
      const found = readLinks(text);
      expect(found.map(({ url }) => url)).toEqual(parts.map(([url]) => url));
      for (const { url, start, end } of found) expect(text.slice(start, end)).toBe(url);
      expect(readLink(text)).toEqual({ ok: true, url: parts[0][0] });
    }),
    { seed: 5, numRuns: 300 }
  );
});

test('the place of a link covers its trackers, and what is no web link is passed over', () => {
  expect(readLinks('https://x.test:99999/ https://a.test/?gclid=1 ftp://b.test')).toEqual([
    { url: 'https://a.test/', start: 22, end: 45 },
  ]);
});

// Work that grew with the square of these would take hours.
test.each([')', '(', '）', '.', '（', '_', '?a', ',https://a.test/', 'https://'])(
  'a megabyte of %j after a link is read',
  (piece) => {
    const text = `see https://pine.test/p ${`https://pine.test/q${piece.repeat(1e6 / piece.length)}`}`;
    expect(readLinks(text)[0].url).toBe('https://pine.test/p');
  }
);

test('closing brackets after a link do not count towards its length', () => {
  const url = 'https://pine.test/p';
  expect(readLink(`see ${url}${')'.repeat(1e6)}`)).toEqual({ ok: true, url });
});

test.each([
  ["a browser's", URL],
  ["a phone's", PhoneUrl],
])('a web link is exactly what %s URL parser takes', (_, Parser) => {
  const piece = fc.constantFrom(...'a shop.test . .test - xn-- 0x 9 : @ / ? # % \\ [ ä'.split(' '));
  const parses = (link) => {
    try {
      return new Parser(link).hostname !== '';
    } catch {
      return false;
    }
  };
  const original = URL;
  globalThis.URL = Parser;
  try {
    fc.assert(
      fc.property(fc.array(piece, { minLength: 1, maxLength: 6 }), (pieces) => {
        const link = `https://${pieces.join('')}`;
        expect(isWebLink(link)).toBe(pieces[0] !== '/' && parses(link));
      }),
      { seed: 1, numRuns: 3000 }
    );
  } finally {
    globalThis.URL = original;
  }
});

test('names the shop', () => {
  expect(shopHost('HTTPS://user@www.Pine.test/a')).toBe('pine.test');
});

test('a saved link is found whatever its scheme or host case, but not for another variant', () => {
  const wishes = [sampleWish(0), sampleWish(1, { url: 'http://www.Pine.test/stool/?v=1' })];
  expect(findByLink(wishes, 'https://pine.test/stool?v=1')).toEqual([wishes[1]]);
  expect(findByLink(wishes, 'https://pine.test/stool?v=2')).toEqual([]);
  expect(findByLink(wishes, 'https://pine.test')).toEqual([]);
});
