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

const EXTENSION = 'expo-sharing-extension';
const APP_GROUP = `group.${expo.ios.bundleIdentifier}`;

/** The extension hands a share to the app through their app group, and then opens the app. */
function checkShareExtension(project: string): void {
  const read = (target: string, file: string) =>
    plist.parse(readFileSync(join(project, target, file), 'utf8'));
  for (const target of [expo.name, EXTENSION]) {
    assert.deepEqual(
      { ...read(target, `${target}.entitlements`) },
      { 'com.apple.security.application-groups': [APP_GROUP] }
    );
  }
  assert.equal(read(expo.name, 'Info.plist').ExpoShareIntoAppGroupId, APP_GROUP);

  const info = read(EXTENSION, 'Info.plist');
  assert.deepEqual(
    [info.CFBundleDisplayName, info.AppGroupId, info.MainTargetUrlScheme],
    [expo.name, APP_GROUP, expo.scheme]
  );
  assert.deepEqual(
    { ...info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
    {
      NSExtensionActivationDictionaryVersion: 2,
      NSExtensionActivationSupportsImageWithMaxCount: 1,
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    }
  );
  const xcode = readFileSync(join(project, `${expo.name}.xcodeproj/project.pbxproj`), 'utf8');
  assert.ok(xcode.includes(`${EXTENSION}.appex`), 'The app does not carry its share extension');
}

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
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true, 'Wishes go into backups');
  assert.match(
    read('AppDelegate.swift'),
    /\["images","records"\].*isExcludedFromBackup = true/s,
    'Pictures or the recovery copy of the records go into backups'
  );
  assert.match(
    read('AppDelegate.swift'),
    /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.*startReactNative/s,
    'Pages stay in the system cache'
  );
  checkShareExtension(project);
}
