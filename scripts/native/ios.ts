import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { expo } from '../../app.json';

// A build phase of expo-dev-client takes the local network one out of release builds.
const EXPECTED_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXTENSION = 'expo-sharing-extension';
const SCENE_DELEGATE = 'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift';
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

/** An app built with the iOS 27 SDK stops at launch unless a scene delegate starts it. */
function checkSceneLifeCycle(sceneManifest: object | undefined, appDelegate: string): void {
  const className = /@objc\((\w+)\)/.exec(readFileSync(SCENE_DELEGATE, 'utf8'))?.[1];
  assert.ok(
    JSON.stringify(sceneManifest ?? {}).includes(`"UISceneDelegateClassName":"${className}"`),
    'The app has no scene delegate and will not start when built with Xcode 27: set ios.enableSceneSupport'
  );
  assert.match(
    appDelegate,
    /class AppDelegate: [^{]*ExpoReactNativeFactoryProvider.*reactNativeFactory = factory/s,
    'The scene delegate gets no React Native factory'
  );
  assert.doesNotMatch(appDelegate, /startReactNative/, 'React Native is started twice');
}

/** The app and the extension each bundle one manifest, which gives the reason for their shared defaults. */
function checkPrivacyManifests(project: string): void {
  const xcode = IOSConfig.XcodeUtils.getPbxproj(dirname(project));
  const resourcePhases = xcode.hash.project.objects.PBXResourcesBuildPhase;
  for (const name of [expo.name, EXTENSION]) {
    const [, target] = IOSConfig.Target.findNativeTargetByName(xcode, name);
    const manifests = target.buildPhases
      .flatMap(({ value }: { value: string }) => resourcePhases[value]?.files ?? [])
      .filter(({ comment }: { comment: string }) => comment.startsWith('PrivacyInfo.xcprivacy'));
    assert.equal(manifests.length, 1, `${name} bundles ${manifests.length} privacy manifests`);
    assert.match(
      readFileSync(join(project, name, 'PrivacyInfo.xcprivacy'), 'utf8'),
      /CategoryUserDefaults.*1C8F\.1/s,
      `${name} gives no reason for using the app group's UserDefaults`
    );
  }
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
    EXPECTED_PERMISSIONS
  );
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true, 'Wishes go into backups');
  assert.match(
    read('AppDelegate.swift'),
    /\["images","records"\].*isExcludedFromBackup = true/s,
    'Pictures or the recovery copy of the records go into backups'
  );
  assert.match(
    read('AppDelegate.swift'),
    /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.*ExpoReactNativeFactory\(/s,
    'Pages stay in the system cache'
  );
  checkSceneLifeCycle(info.UIApplicationSceneManifest, read('AppDelegate.swift'));
  checkShareExtension(project);
  checkPrivacyManifests(project);
}
