import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { createTemporaryDirectory, runExpoCommand } from './commands';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'locales',
  'modules',
  'plugins',
];

/** Works on a copy, because prebuild rewrites package.json and an existing ios/ and android/. */
function generateNativeProjects(): string {
  const directory = createTemporaryDirectory();
  for (const path of PREBUILD_INPUTS) cpSync(path, join(directory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');
  runExpoCommand('cli', ['prebuild', '--no-install'], directory);
  return directory;
}

export const projectDirectory = generateNativeProjects();

export function readProjectFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

/** The first capture group of each match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
