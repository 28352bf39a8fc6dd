import { noop } from 'es-toolkit/function/noop';
import { nanoid } from 'nanoid';

import { analyzePages } from '../../../src/actions/capture/analyzePages';
import { discardDraftFiles } from '../../../src/actions/capture/draftFiles';
import { joinFileTexts } from '../../../src/actions/drafts/recognizedText';
import { updateSettings } from '../../../src/actions/updateSettings';
import { MAX_PAGE_COUNT } from '../../../src/domain/attachments';
import type { DocumentInput } from '../../../src/domain/documentInput';
import type { Settings } from '../../../src/domain/settings';
import { createTestContext, saveInput } from '../../factories';
import { copyIntoSandbox, type FakeFile } from '../../fakes/fakeFiles';

type TestContext = Awaited<ReturnType<typeof createTestContext>>;
type SavedDocument = DocumentInput & { id?: string; files?: FakeFile[] };

export interface Installation {
  /** A local time in Zurich. The default is Saturday 9 January 2027, 08:00. */
  now?: string;
  settings?: Partial<Settings>;
  documents?: SavedDocument[];
}

async function captureFiles(context: TestContext, files: FakeFile[]) {
  const pickedFiles = files.map((file) => copyIntoSandbox(context.services.fileSystem, file));
  const capture = await analyzePages(context, pickedFiles, {
    maxPageCount: MAX_PAGE_COUNT,
    livePayload: null,
    skipSignal: new AbortController().signal,
    onProgress: noop,
  });
  return capture.files;
}

async function saveWithFiles(context: TestContext, document: SavedDocument) {
  const files = document.files ? await captureFiles(context, document.files) : [];
  const text = joinFileTexts(files);
  await saveInput(context, document, {
    id: document.id ?? nanoid(),
    files,
    recognizedText: text === null ? null : { text, lang: null },
  });
  await discardDraftFiles(context, files);
}

/** A phone with the app closed, after onboarding. Its data is written by the real actions. */
export async function installApp({ now, settings, documents = [] }: Installation = {}) {
  const context = await createTestContext({ now });
  await updateSettings(context, { onboarded: true, ...settings });
  for (const document of documents) await saveWithFiles(context, document);
  await context.database.close();
  return context.services;
}
