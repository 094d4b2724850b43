import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { RELAY_PATH } from '@/services/http/relayProtocol';
import { checkMainJob } from './mainJob';
import type { Platform } from './phone/state';
import { readBundle, type Bundle } from './readBundle';
import { runExpo } from './runExpo';
import { startShop } from './shop';

const PLATFORMS: Platform[] = ['ios', 'android'];
const NOT_FOR_PHONES = /^\/?(scripts|e2e|__tests__)\/|^\/?(app|src)\/.*\.web\.tsx?$/;
const UNUSED =
  /react-native-paper\/(lib\/module|src)\/index\.|zod\/v4\/locales\/(?!en\.)|\/Material(Community|Symbols)\w*\.ttf/;

const HERMESC: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Hermes refuses syntax and regular expressions that Node takes. Optimizing would only cost time. */
async function compile(bundles: string[]): Promise<void> {
  const machine = `${process.platform}-${process.arch}`;
  const binary = HERMESC[machine];
  if (!binary) return console.warn(`Not compiled: hermesc has no build for ${machine}.`);
  const hermesc = join('node_modules/hermes-compiler/hermesc', binary);
  const run = promisify(execFile);
  await Promise.all(
    bundles.map((bundle) =>
      run(hermesc, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle])
    )
  );
}

function checkContents({ platform, sources, code }: Bundle): void {
  assert.ok(
    sources.some((source) => /^\/?src\/services\/http\/transport\.ts$/.test(source)),
    `The ${platform} bundle lacks the phone's own transport`
  );
  const unwanted = sources.filter((source) => NOT_FOR_PHONES.test(source) || UNUSED.test(source));
  assert.ok(unwanted.length === 0, `The ${platform} bundle holds ${unwanted.join(', ')}`);
  assert.ok(!code.includes(RELAY_PATH), `The ${platform} bundle names the relay`);
}

/** Exports both phone bundles, which also catches imports that only a browser accepts. */
export async function checkBundles(folder: string): Promise<void> {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Node can search and run plain JavaScript, but not bytecode.
  runExpo('export', ...platforms, '--no-bytecode', '--source-maps', '--output-dir', folder);
  const bundles = PLATFORMS.map((platform) => readBundle(folder, platform));

  const shop = await startShop();
  try {
    for (const bundle of bundles) {
      checkContents(bundle);
      await checkMainJob(bundle, shop.origin);
    }
  } finally {
    await shop.close();
  }
  await compile(bundles.map(({ path }) => path));
}
