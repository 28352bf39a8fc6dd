import { nanoid } from 'nanoid';

import type { ActionContext } from '../src/actions/ActionContext';
import { loadDocumentRecord } from '../src/actions/documents/loadDocumentRecord';
import { refreshDocuments } from '../src/actions/documents/refreshDocuments';
import { saveDocument, type SaveRequest } from '../src/actions/documents/saveDocument';
import { createEditDraft } from '../src/actions/drafts/createDrafts';
import { loadSettings } from '../src/actions/loadSettings';
import { startApp } from '../src/actions/startApp';
import { findDocument } from '../src/database/readDocuments';
import { MANUAL_ORIGIN } from '../src/domain/buildDocument';
import type { FormValues } from '../src/domain/documentForm';
import type { DocumentInput } from '../src/domain/documentInput';
import { resolveReminders } from '../src/domain/formDates';
import { validateForm } from '../src/domain/validateForm';
import { createTestServices, type TestServices } from './fakes/createTestServices';

export type TestContext = ActionContext & { services: TestServices };

/** Launches the app's actions. With the services of an earlier context, this is a restart. */
export async function startTestApp(services: TestServices): Promise<TestContext> {
  return { ...(await startApp(services)), services };
}

/** Launches the app's actions on a new simulated phone. */
export function createTestContext(options?: Parameters<typeof createTestServices>[0]) {
  return startTestApp(createTestServices(options));
}

/** Saves through the real action, and returns the document's id. */
export async function saveInput(
  context: ActionContext,
  input: DocumentInput,
  overrides: Partial<SaveRequest> = {},
) {
  const request = {
    id: nanoid(),
    input,
    origin: MANUAL_ORIGIN,
    files: [],
    recognizedText: null,
    ...overrides,
  };
  await saveDocument(context, request);
  return request.id;
}

export function loadDocument(context: ActionContext, id: string) {
  return context.database.runQuery((session) => findDocument(session, id));
}

/** Opens a saved document's form, applies `changes` and saves, as Review does. */
export async function editDocument(
  context: ActionContext,
  id: string,
  changes: Partial<FormValues>,
) {
  const record = await loadDocumentRecord(context, id);
  const { items, files } = await createEditDraft(context, record!);
  const values = { ...items[0]!.values, ...changes };
  const now = context.services.clock.getNow();
  const { offsets } = resolveReminders(values, await loadSettings(context), now);
  const { input, errors } = validateForm(values, offsets);
  if (!input) throw new Error(`The form is invalid: ${JSON.stringify(errors)}`);
  await saveInput(context, input, { id, files });
}

/** Sets the clock, and brings the app to the foreground. */
export function openAppAt(context: TestContext, localTime: string) {
  context.services.clock.setNow(localTime);
  return refreshDocuments(context);
}

export function openAppOn(context: TestContext, date: string) {
  return openAppAt(context, `${date}T08:00`);
}

/** A new phone that holds one document. */
export async function createContextWith(input: DocumentInput) {
  const context = await createTestContext();
  return { context, id: await saveInput(context, input) };
}
