import fc from 'fast-check';
import { toAbsoluteUrl } from '@/services/metadata/reader/page/page';
import { STOOL_URL } from './pages';

it('resolves an address as the URL parser does, also where it skips the parser', () => {
  const start = fc.constantFrom(
    'https://img.pine.test/',
    'https://Pine.test:443/',
    '//pine.test/',
    '/p',
    '/p/',
    'a'
  );
  const piece = fc.constantFrom(...'a B 1 .jpg / . .. ? = & % %2e + , @ - _ # é'.split(' '), ' ');
  fc.assert(
    fc.property(start, fc.array(piece, { maxLength: 6 }), (first, rest) => {
      const address = first + rest.join('');
      const parsed = new URL(address, STOOL_URL).href;
      expect(toAbsoluteUrl(address, STOOL_URL)).toBe(parsed);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
