import { nanoid } from 'nanoid';

import { discardDraftFiles } from '../../../src/actions/capture/draftFiles';
import { joinFileTexts } from '../../../src/actions/drafts/recognizedText';
import { updateSettings } from '../../../src/actions/updateSettings';
import type { DocumentInput } from '../../../src/domain/documentInput';
import type { Settings } from '../../../src/domain/settings';
import type { FakeFile } from '../../fakes/fakeFiles';
import { captureFiles } from '../../files';
import { createTestContext, saveInput, type TestContext } from '../../testContext';
type SavedDocument = DocumentInput & { id?: string; files?: FakeFile[] };

export interface Installation {
  /** A local time in Zurich. The default is Saturday 9 January 2027, 08:00. */
  now?: string;
  settings?: Partial<Settings>;
  documents?: SavedDocument[];
}

async function saveWithFiles(context: TestContext, document: SavedDocument) {
  const files = document.files ? (await captureFiles(context, document.files)).files : [];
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
