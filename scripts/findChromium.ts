import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

/** The browser that `CHROMIUM_PATH` names, or else the first one on `PATH`. */
export function findChromium(env: Record<string, string | undefined>): string {
  const folders = (env.PATH ?? '').split(delimiter).filter(Boolean);
  const candidates = env.CHROMIUM_PATH
    ? [env.CHROMIUM_PATH]
    : NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = candidates.find((path) => existsSync(path));
  if (found) return found;
  throw new Error(
    env.CHROMIUM_PATH
      ? `CHROMIUM_PATH is ${env.CHROMIUM_PATH}, but there is no such file.`
      : 'The browser tests need Chromium or Chrome, and there is none on PATH.\n' +
          'Install it (on Debian: apt-get install chromium), or set CHROMIUM_PATH to its program file.'
  );
}
