import { pick } from 'es-toolkit/object/pick';
import { nanoid } from 'nanoid';

import { findOcrResult } from '../../database/ocrResults';
import { getSettings } from '../../database/settings';
import { MANUAL_ORIGIN } from '../../domain/buildDocument';
import type { DocumentType } from '../../domain/document';
import { createEmptyForm, toFormValues, type FormValues } from '../../domain/documentForm';
import type { ActionContext } from '../ActionContext';
import { loadDocumentRecord, type DocumentRecord } from '../documents/loadDocumentRecord';
import type { Draft, DraftItem } from './Draft';
import { toDraftFiles } from './recognizedText';

/** What a dunning letter or a period's slip changes in the saved bill. */
const SLIP_FIELDS = [
  'amount',
  'currency',
  'dueDate',
  'docDate',
  'creditorName',
  'iban',
  'reference',
  'qrPayload',
] as const;

async function createDraft(
  context: ActionContext,
  values: Partial<FormValues>,
  item: Partial<Omit<DraftItem, 'values'>> = {},
): Promise<Draft> {
  const emptyForm = createEmptyForm(await context.database.runQuery(getSettings));
  return {
    id: nanoid(),
    mode: 'create',
    origin: MANUAL_ORIGIN,
    files: [],
    items: [
      {
        documentId: nanoid(),
        values: { ...emptyForm, ...values },
        sources: {},
        isNothingToPay: false,
        ...item,
      },
    ],
    notices: [],
    printedDates: [],
    textLanguage: null,
  };
}

async function loadPages(
  context: ActionContext,
  { document, files }: DocumentRecord,
): Promise<Pick<Draft, 'files' | 'textLanguage'>> {
  const result = await context.database.runQuery((session) => findOcrResult(session, document.id));
  return { files: toDraftFiles(files, result?.text ?? ''), textLanguage: result?.lang ?? null };
}

export function createManualDraft(context: ActionContext, type: DocumentType): Promise<Draft> {
  return createDraft(context, { type });
}

export async function createEditDraft(
  context: ActionContext,
  record: DocumentRecord,
): Promise<Draft> {
  const { document, series } = record;
  const draft = await createDraft(context, toFormValues(document, series), {
    documentId: document.id,
  });
  return { ...draft, ...(await loadPages(context, record)), mode: series ? 'period' : 'edit' };
}

/** A new warranty with the issuer, date and pages of a bill. */
export async function createWarrantyDraft(
  context: ActionContext,
  billRecord: DocumentRecord,
): Promise<Draft> {
  const { title, issuer, creditorName, docDate } = toFormValues(billRecord.document, null);
  const values = {
    type: 'warranty',
    title,
    issuer: issuer || creditorName,
    docDate,
    purchaseDate: docDate,
  } as const;
  const origin = { ...MANUAL_ORIGIN, source: billRecord.document.source };
  return {
    ...(await createDraft(context, values)),
    ...(await loadPages(context, billRecord)),
    origin,
  };
}

/** An edit of the saved bill `billId` that takes the pages of `draft` and the slip of `item`. */
export async function createUpdateDraft(
  context: ActionContext,
  billId: string,
  draft: Draft,
  item: DraftItem,
): Promise<Draft> {
  const record = await loadDocumentRecord(context, billId);
  if (!record) throw new Error(`No document has billId ${billId}`);
  const edit = await createEditDraft(context, record);

  const filledFields = SLIP_FIELDS.filter((field) => item.values[field]);
  const items = edit.items.map((editItem) => ({
    ...editItem,
    values: { ...editItem.values, ...pick(item.values, filledFields) },
    sources: pick(item.sources, filledFields),
  }));
  return { ...draft, id: edit.id, mode: edit.mode, files: [...edit.files, ...draft.files], items };
}
