import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import { test } from 'node:test';

import { difference } from 'es-toolkit/array/difference';
import { z } from 'zod';

import { runExpoCommand } from './commands';
import { listCaptures, projectDirectory, readProjectFile } from './nativeProjects';

const IOS_ONLY_FUNCTIONS = ['extractText'];

const appleModuleSchema = z.object({ modules: z.tuple([z.object({ class: z.string() })]) });

const androidModuleSchema = z.object({
  projects: z.tuple([z.object({ modules: z.tuple([z.object({ classifier: z.string() })]) })]),
});

/** The linked modules by package name. */
function resolveModules(platform: 'apple' | 'android'): Map<string, unknown> {
  const output = runExpoCommand(
    'autolinking',
    ['resolve', '--platform', platform, '--json'],
    projectDirectory,
  );
  const schema = z.object({ modules: z.array(z.looseObject({ packageName: z.string() })) });
  return new Map(
    schema.parse(JSON.parse(output)).modules.map((entry) => [entry.packageName, entry]),
  );
}

/** The module name, followed by the function names, of a Swift or Kotlin definition. */
function listDefinedNames(sourcePath: string): string[] {
  return listCaptures(
    readProjectFile(sourcePath),
    /\b(?:Name|AsyncFunction|Function)(?:<\w+>)?\("(\w+)"\)/g,
  );
}

const appleModules = resolveModules('apple');
const androidModules = resolveModules('android');

for (const moduleName of globSync('*', { cwd: 'modules' })) {
  const declaration = readProjectFile(`modules/${moduleName}/index.ts`);
  const expectedNames = [
    ...listCaptures(declaration, /requireNativeModule<\w+>\('(\w+)'\)/g),
    ...listCaptures(declaration, /^ {2}(\w+)\(/gm),
  ];

  void test(`iOS links a class that defines what ${moduleName} declares`, () => {
    const [linkedModule] = appleModuleSchema.parse(appleModules.get(moduleName)).modules;
    assert.deepEqual(
      listDefinedNames(`modules/${moduleName}/ios/${linkedModule.class}.swift`),
      expectedNames,
    );
  });

  void test(`Android links a class that defines what ${moduleName} declares`, () => {
    const [project] = androidModuleSchema.parse(androidModules.get(moduleName)).projects;
    const classPath = project.modules[0].classifier.replaceAll('.', '/');
    assert.deepEqual(
      listDefinedNames(`modules/${moduleName}/android/src/main/java/${classPath}.kt`),
      difference(expectedNames, IOS_ONLY_FUNCTIONS),
    );
  });
}
