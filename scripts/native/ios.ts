import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { expo } from '../../app.json';

// A build phase of expo-dev-client takes the local network one out of release builds.
const USED = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export function checkIos(project: string): void {
  const read = (file: string) => readFileSync(join(project, expo.name, file), 'utf8');
  const info = plist.parse(read('Info.plist'));

  // iOS ignores NSAllowsArbitraryLoads when a narrower key stands beside it.
  assert.deepEqual({ ...info.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: true });
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    USED
  );
  assert.deepEqual(Object.keys(plist.parse(read(`${expo.name}.entitlements`))), []);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true, 'Wishes go into backups');
  assert.match(
    read('AppDelegate.swift'),
    /appendingPathComponent\("images".*isExcludedFromBackup = true/s,
    'Images go into backups'
  );
}
