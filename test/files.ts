import { noop } from 'es-toolkit/function/noop';

import type { ActionContext } from '../src/actions/ActionContext';
import { analyzePages, type AnalyzeOptions } from '../src/actions/capture/analyzePages';
import { createLocalUri, getFileName } from '../src/actions/files/fileLocations';
import { MAX_PAGE_COUNT, type LocatedFile } from '../src/domain/attachments';
import { copyIntoSandbox, createFakeImage, type FakeFile } from './fakes/fakeFiles';
import type { FakeFileSystem } from './fakes/fileSystem';
import type { TestContext } from './testContext';

/** Hands `files` to the analysis, as the file picker does. */
export function captureFiles(
  context: ActionContext & { services: { fileSystem: FakeFileSystem } },
  files: FakeFile[],
  options: Partial<AnalyzeOptions> = {},
) {
  const pickedFiles = files.map((file) => copyIntoSandbox(context.services.fileSystem, file));
  return analyzePages(context, pickedFiles, {
    maxPageCount: MAX_PAGE_COUNT,
    livePayload: null,
    skipSignal: new AbortController().signal,
    onProgress: noop,
    ...options,
  });
}

/** Writes a file as an open draft holds it. */
export function stageFile(
  context: TestContext,
  content: Uint8Array,
  overrides: Partial<LocatedFile> = {},
): LocatedFile {
  const mime = overrides.mime ?? 'image/jpeg';
  const localUri = createLocalUri(mime);
  const uri = `${context.stagingDirectoryUri}/${getFileName(localUri)}`;
  context.services.fileSystem.writeBytes(uri, content);
  const size = { width: 1414, height: 2000, bytes: content.length };
  return { uri, localUri, mime, ...size, pageCount: 1, qrPayloads: [], ...overrides };
}

export function stagePhoto(context: TestContext, text: string): LocatedFile {
  return stageFile(context, createFakeImage({ lines: [text] }).bytes);
}

export function listStoredFiles({ services: { fileSystem } }: TestContext) {
  return fileSystem.listAllFiles(fileSystem.documentDirectoryUri);
}

export function listTemporaryFiles({ services: { fileSystem } }: TestContext) {
  return fileSystem.listAllFiles(fileSystem.cacheDirectoryUri);
}
