// Checks what can be known of the phone builds without Xcode or the Android SDK.
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { checkAndroid } from './android';
import { checkBundles } from './bundles';
import { checkIos } from './ios';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Works on a copy, as prebuild rewrites package.json and any android/ or ios/ that exists. */
async function checkProjects(copy: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) cpSync(input, join(copy, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  runExpo('prebuild', copy, '--no-install');
  await checkAndroid(join(copy, 'android'));
  checkIos(join(copy, 'ios'));
}

async function main(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'wishlist-native-'));
  try {
    await checkProjects(join(scratch, 'project'));
    await checkBundles(join(scratch, 'bundles'));
    console.log('The phone settings and both bundles are in order.');
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void main();
