import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { RELAY_PATH } from '@/services/http/relayProtocol';
import { runExpo } from './runExpo';
import { checkStart } from './start';

const PLATFORMS = ['ios', 'android'];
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

/** Exports both phone bundles, which also catches imports that only a browser accepts. */
export async function checkBundles(folder: string): Promise<void> {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Plain text can be searched.
  runExpo('export', ...platforms, '--no-bytecode', '--source-maps', '--output-dir', folder);

  const read = (path: string) => readFileSync(join(folder, path), 'utf8');
  const { fileMetadata } = JSON.parse(read('metadata.json'));

  for (const platform of PLATFORMS) {
    const bundle: string = fileMetadata[platform].bundle;
    const sources: string[] = JSON.parse(read(`${bundle}.map`)).sources;
    assert.ok(
      sources.some((source) => /^\/?src\/services\/http\/transport\.ts$/.test(source)),
      `The ${platform} bundle lacks the phone's own transport`
    );
    const strays = sources.filter((source) => NOT_FOR_PHONES.test(source) || UNUSED.test(source));
    assert.ok(strays.length === 0, `The ${platform} bundle holds ${strays.join(', ')}`);
    assert.ok(!read(bundle).includes(RELAY_PATH), `The ${platform} bundle names the relay`);
    await checkStart(platform, join(folder, bundle));
  }
  await compile(PLATFORMS.map((platform) => join(folder, fileMetadata[platform].bundle)));
}
