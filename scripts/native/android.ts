import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { expo } from '../../app.json';
import { dependencies } from '../../package.json';

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const STORAGE_SOURCE =
  'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java';

// Notifee's prebuilt core adds more at build time: docs/phone-build.md lists them.
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

async function permissionsIn(path: string): Promise<{ name: string; removed: boolean }[]> {
  const { manifest } = await readAndroidManifestAsync(path);
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    removed: $['tools:node'] === 'remove',
  }));
}

/** Merges the app's permissions with those of its libraries, as Gradle will. */
async function checkPermissions(appManifest: string): Promise<void> {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const all = (await Promise.all([appManifest, ...libraryManifests].map(permissionsIn))).flat();
  const removed = all.filter((permission) => permission.removed).map(({ name }) => name);
  const kept = all.map(({ name }) => name).filter((name) => !removed.includes(name));

  assert.deepEqual([...new Set(kept)].sort(), EXPECTED_PERMISSIONS);
  assert.ok(removed.includes('SCHEDULE_EXACT_ALARM'), "Notifee's exact alarm permission is kept");
}

async function checkApplication(main: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(join(main, 'AndroidManifest.xml'));
  const { $: application } = getMainApplicationOrThrow(manifest);
  assert.equal(application['android:usesCleartextTraffic'], 'true', 'http links are blocked');
  assert.equal(application['android:allowBackup'], 'false', 'Cloud backup is on');

  const rulesFile = `${application['android:dataExtractionRules']?.replace('@', 'res/')}.xml`;
  const rules = readFileSync(join(main, rulesFile), 'utf8');
  const section = (name: string): string =>
    new RegExp(`<${name}>(.*)</${name}>`, 's').exec(rules)?.[1] ?? '';
  for (const domain of ['root', 'database', 'file']) {
    const excluded = section('cloud-backup').includes(`<exclude domain="${domain}" path="."`);
    assert.ok(excluded, `Cloud backup takes ${domain}`);
  }
  const transfer = section('device-transfer');
  assert.doesNotMatch(transfer, /<exclude/, 'Device transfer leaves something out');
  assert.match(transfer, /<include domain="file" path="\."/, 'Device transfer leaves the pictures');
  const database = /<include domain="database" path="(\w+)"/.exec(transfer)?.[1];
  assert.ok(
    readFileSync(STORAGE_SOURCE, 'utf8').includes(`DATABASE_NAME = "${database}"`),
    'Device transfer leaves the wishes'
  );
}

async function checkShareTarget(main: string): Promise<void> {
  const activity = getMainActivityOrThrow(
    await readAndroidManifestAsync(join(main, 'AndroidManifest.xml'))
  );
  const sharedTypes = (activity['intent-filter'] ?? [])
    .filter(({ action }) => action?.some(({ $ }) => $['android:name'].includes('.SEND')))
    .flatMap(({ data = [] }) => data.map(({ $ }) => $['android:mimeType']));
  assert.deepEqual(sharedTypes, ['text/plain', 'image/*']);
  assert.equal(activity.$['android:launchMode'], 'singleTask', 'A share opens a second app');

  const read = (path: string) => readFileSync(join(main, path), 'utf8');
  assert.match(
    read('res/values/strings.xml'),
    new RegExp(`"share_into_scheme"[^>]*>${expo.scheme}<`)
  );
  const kotlin = read(`java/${expo.android.package.replaceAll('.', '/')}/MainActivity.kt`);
  for (const start of ['onCreate', 'onNewIntent']) {
    const listed = new RegExp(`listSharedParts\\(intent\\)[^}]*super\\.${start}\\(`);
    assert.match(kotlin, listed, `${start} loses the words beside a shared picture`);
  }
  assert.match(
    kotlin,
    /LAUNCHED_FROM_HISTORY.*ACTION_MAIN.*super\.onCreate/s,
    'An old share is handled again'
  );
}

function checkReminderIcon(main: string): void {
  const adapter = readFileSync('src/services/reminders/notifications.ts', 'utf8');
  const icon = /smallIcon: '(\w+)'/.exec(adapter)?.[1];
  assert.ok(existsSync(join(main, `res/drawable/${icon}.xml`)), 'Reminders have no icon');
}

function checkGradleProperties(project: string): void {
  const text = readFileSync(join(project, 'gradle.properties'), 'utf8');
  const properties = new Map(
    AndroidConfig.Properties.parsePropertiesFile(text).flatMap((line) =>
      line.type === 'property' ? [[line.key, line.value]] : []
    )
  );
  // 10,000 wishes with the longest link and notes take about 250 MB.
  assert.ok(
    Number(properties.get('AsyncStorage_db_size_in_MB')) >= 500,
    'AsyncStorage is too small'
  );

  const repos: { url: string }[] = JSON.parse(properties.get('android.extraMavenRepos') ?? '[]');
  assert.ok(
    repos.some(({ url }) => existsSync(resolve(project, 'app', url, 'app/notifee/core'))),
    "No Maven repository holds Notifee's core"
  );
}

export async function checkAndroid(project: string): Promise<void> {
  const main = join(project, 'app/src/main');
  await checkApplication(main);
  await checkShareTarget(main);
  checkReminderIcon(main);
  await checkPermissions(join(main, 'AndroidManifest.xml'));
  checkGradleProperties(project);
}
