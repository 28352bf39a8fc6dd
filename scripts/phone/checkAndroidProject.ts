import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';

import { listCaptures, readProjectFile } from './nativeProjects';

const SOURCE_DIRECTORY = 'android/app/src';
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDED_DOMAIN = /<exclude domain="(\w+)" path="\."/g;

const mainManifest = readProjectFile(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`);
const releaseManifest = readProjectFile(`${SOURCE_DIRECTORY}/release/AndroidManifest.xml`);

function listRemovedNames(manifest: string): string[] {
  return listCaptures(manifest, /android:name="([^"]+)"[^>]*tools:node="remove"/g);
}

function readResource(path: string): string {
  return readProjectFile(`${SOURCE_DIRECTORY}/main/res/${path}`);
}

// Only Gradle sees the manifests of Maven dependencies, so this covers the npm packages.
void test('an Android release keeps only the expected permissions', () => {
  const packageManifests = globSync(
    'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
  ).map((path) => readFileSync(path, 'utf8'));
  const declaredPermissions = [mainManifest, ...packageManifests].flatMap((manifest) =>
    listCaptures(manifest, /<uses-permission[^>]*android:name="([^"]+)"/g),
  );
  const removedNames = [mainManifest, releaseManifest].flatMap(listRemovedNames);

  assert.deepEqual(difference(uniq(declaredPermissions), removedNames).sort(), [
    'android.permission.CAMERA',
    // expo-screen-capture registers a callback at launch that requires it on Android 14.
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
  ]);
});

for (const name of [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'com.google.mlkit.vision.DEPENDENCIES',
]) {
  void test(`an Android release removes ${name}`, () => {
    assert.ok(listRemovedNames(releaseManifest).includes(name));
  });
}

void test('an Android development build can reach Metro', () => {
  assert.match(mainManifest, /<uses-permission android:name="android.permission.INTERNET"\/>/);
});

void test('the Android manifest refers to the backup rules', () => {
  assert.match(mainManifest, /android:allowBackup="true"/);
  assert.match(mainManifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(mainManifest, /android:fullBackupContent="@xml\/backup_rules"/);
});

void test('Android 12 excludes every domain from cloud backup', () => {
  const rules = readResource('xml/data_extraction_rules.xml');
  const [cloudRules = ''] = listCaptures(rules, /<cloud-backup>(.*)<\/cloud-backup>/gs);
  assert.deepEqual(listCaptures(cloudRules, EXCLUDED_DOMAIN), BACKUP_DOMAINS);
});

void test('Android 12 transfers the files to a new device', () => {
  assert.match(
    readResource('xml/data_extraction_rules.xml'),
    /<device-transfer>\s*<include domain="file" path="\." \/>\s*<\/device-transfer>/,
  );
});

void test('Android 9 includes the files only in a device transfer', () => {
  assert.deepEqual(listCaptures(readResource('xml-v28/backup_rules.xml'), /<include (.*) \/>/g), [
    'domain="file" path="." requireFlags="deviceToDeviceTransfer"',
  ]);
});

void test('Android 7 excludes every domain from backup', () => {
  assert.deepEqual(
    listCaptures(readResource('xml/backup_rules.xml'), EXCLUDED_DOMAIN),
    BACKUP_DOMAINS,
  );
});

for (const action of ['VIEW', 'SEND']) {
  void test(`the Android ${action} intent accepts PDF, JPEG, PNG, HEIC and zip`, () => {
    const mimeTypes = listCaptures(mainManifest, /<intent-filter(.*?)<\/intent-filter>/gs)
      .filter((intentFilter) => intentFilter.includes(`"android.intent.action.${action}"`))
      .flatMap((intentFilter) => listCaptures(intentFilter, /android:mimeType="([^"]+)"/g));
    const expectedTypes = [
      'application/pdf',
      'image/jpeg',
      'image/png',
      'image/heic',
      'application/zip',
    ];
    assert.deepEqual(difference(expectedTypes, mimeTypes), []);
  });
}

const mainActivity = readProjectFile(
  `${SOURCE_DIRECTORY}/main/java/ch/duedates/app/MainActivity.kt`,
);

void test('MainActivity discards a repeated intent before React Native reads it', () => {
  assert.match(mainActivity, /fun onCreate.*LAUNCHED_FROM_HISTORY.*super\.onCreate\(/s);
});

void test('MainActivity keeps an intent that arrives during startup', () => {
  assert.match(mainActivity, /fun onNewIntent[^}]*setIntent\(intent\)/);
});
