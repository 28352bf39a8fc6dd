import { noop } from 'es-toolkit/function/noop';

import type { ActionContext } from '../src/actions/ActionContext';
import { analyzePages, type AnalyzeOptions } from '../src/actions/capture/analyzePages';
import { MAX_PAGE_COUNT } from '../src/domain/attachments';
import { copyIntoSandbox, type FakeFile } from './fakes/fakeFiles';
import type { FakeFileSystem } from './fakes/fileSystem';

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
