import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { findChromium } from '../../scripts/findChromium';

const folder = mkdtempSync(join(tmpdir(), 'browsers-'));
const onPath = join(folder, 'chromium');
const chosen = join(folder, 'my-browser');

beforeAll(() => [onPath, chosen].forEach((path) => writeFileSync(path, '')));
afterAll(() => rmSync(folder, { recursive: true }));

it('searches every folder on PATH', () => {
  expect(findChromium({ PATH: [__dirname, folder].join(delimiter) })).toBe(onPath);
});

it('prefers CHROMIUM_PATH, and says when that is wrong', () => {
  expect(findChromium({ PATH: folder, CHROMIUM_PATH: chosen })).toBe(chosen);
  expect(() => findChromium({ PATH: folder, CHROMIUM_PATH: `${chosen}-2` })).toThrow(
    'no such file'
  );
});

it('says what to do when there is no browser', () => {
  expect(() => findChromium({ PATH: __dirname })).toThrow(/Install it .* or set CHROMIUM_PATH/);
});
