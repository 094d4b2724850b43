// Runs the given browser tests, or all of them. Flags such as --test-name-pattern=… go to node:test.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium } from './findChromium';

function allTests(): string[] {
  return readdirSync('e2e')
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => join('e2e', name));
}

function run(args: string[]): number {
  const flags = args.filter((arg) => arg.startsWith('-'));
  const given = args.filter((arg) => !arg.startsWith('-'));
  const files = given.length > 0 ? given : allTests();
  // With no files, node:test would run whatever it finds in the tree.
  if (files.length === 0) throw new Error('There are no browser tests in e2e.');

  const env = {
    ...process.env,
    CHROMIUM_PATH: findChromium(process.env),
    PREVIEW_LOOPBACK_ONLY: '1',
  };
  const runner = ['--import', 'tsx', '--test', '--test-reporter=spec', '--test-concurrency=1'];
  return (
    spawnSync(process.execPath, [...runner, ...flags, ...files], { stdio: 'inherit', env })
      .status ?? 1
  );
}

try {
  process.exitCode = run(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
