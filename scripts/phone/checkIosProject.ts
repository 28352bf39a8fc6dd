import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '../../src/domain/settings';
import { listCaptures, readProjectFile } from './nativeProjects';

const TARGET_DIRECTORY = 'ios/DueDates';

/** expo-dev-launcher adds this key, and its build phase removes it from a release. */
const DEVELOPMENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

const infoPlist = readProjectFile(`${TARGET_DIRECTORY}/Info.plist`);

void test('iOS has no push or other entitlement', () => {
  const entitlements = readProjectFile(`${TARGET_DIRECTORY}/DueDates.entitlements`);
  assert.deepEqual(listCaptures(entitlements, /<key>(.*)<\/key>/g), []);
});

void test('iOS has no default permission text of a library', () => {
  assert.deepEqual(listCaptures(infoPlist, /(Allow \$\(PRODUCT_NAME\)[^<]*)/g), []);
});

for (const language of LANGUAGES) {
  void test(`iOS has every permission text in the language ${language}`, () => {
    const expectedKeys = listCaptures(infoPlist, /<key>(NS\w+UsageDescription)<\/key>/g).filter(
      (key) => key !== DEVELOPMENT_PERMISSION_KEY,
    );
    const texts = readProjectFile(
      `${TARGET_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`,
    );
    assert.deepEqual(listCaptures(texts, /^"(\w+)" = ".+";$/gm).sort(), expectedKeys.sort());
  });
}

void test('iOS opens PDF, JPEG, PNG, HEIC and zip', () => {
  const [contentTypes = ''] = listCaptures(infoPlist, /LSItemContentTypes(.*?)<\/array>/gs);
  assert.deepEqual(listCaptures(contentTypes, /<string>(.*)<\/string>/g), [
    'com.adobe.pdf',
    'public.jpeg',
    'public.png',
    'public.heic',
    'public.zip-archive',
  ]);
});

void test('iOS hands over a copy of an opened file', () => {
  assert.match(infoPlist, /<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
});
