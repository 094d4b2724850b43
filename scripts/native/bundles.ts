import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RELAY_PATH } from '@/services/http/relayProtocol';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_PHONES = /^\/?(scripts|e2e|__tests__)\/|^\/?(app|src)\/.*\.web\.tsx?$/;

/** Exports both phone bundles, which also catches imports that only a browser accepts. */
export function checkBundles(folder: string): void {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Plain text can be searched, and the bytecode compiler has no build for Linux on Arm.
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
    const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
    assert.ok(strays.length === 0, `The ${platform} bundle holds ${strays.join(', ')}`);
    assert.ok(!read(bundle).includes(RELAY_PATH), `The ${platform} bundle names the relay`);
  }
}
