import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { z } from 'zod';

import { createTemporaryDirectory, runExpoCommand } from './commands';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATH = /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\.tsx?$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const outputDirectory = createTemporaryDirectory();
runExpoCommand('cli', ['export', '--output-dir', outputDirectory, '--source-maps'], process.cwd());

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(join(outputDirectory, '_expo/static/js', platform, '*.hbc'));
  assert.ok(bundlePath, `expo export wrote no Hermes bytecode for ${platform}`);
  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));

  void test(`the ${platform} bundle contains the device services`, () => {
    assert.ok(sourceMap.sources.includes('/src/platform/createDeviceServices.ts'));
  });

  void test(`the ${platform} bundle contains no development or test code`, () => {
    assert.deepEqual(
      sourceMap.sources.filter((path) => DEVELOPMENT_SOURCE_PATH.test(path)),
      [],
    );
  });

  void test(`the ${platform} bundle is smaller than ${MAX_BUNDLE_BYTES} bytes`, (context) => {
    const { size } = statSync(bundlePath);
    context.diagnostic(`${size} bytes`);
    assert.ok(size < MAX_BUNDLE_BYTES);
  });
}
