import { pick } from 'es-toolkit/object/pick';
import { nanoid } from 'nanoid';

import { findOcrResult } from '../../database/ocrResults';
import { MANUAL_ORIGIN } from '../../domain/buildDocument';
import type { DocumentType } from '../../domain/document';
import { createEmptyForm, toFormValues, type FormValues } from '../../domain/documentForm';
import { normalizeIban } from '../../domain/paymentCodes';
import type { ActionContext } from '../ActionContext';
import { loadDocumentRecord, type DocumentRecord } from '../documents/loadDocumentRecord';
import { loadSettings } from '../loadSettings';
import type { Draft, DraftItem } from './Draft';
import { toDraftFiles } from './recognizedText';

async function createDraft(
  context: ActionContext,
  values: Partial<FormValues>,
  item: Partial<Omit<DraftItem, 'values'>> = {},
): Promise<Draft> {
  const emptyForm = createEmptyForm(await loadSettings(context));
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

/** What a dunning letter or a period's slip changes in the saved bill. */
function listSlipFields(values: FormValues): (keyof FormValues)[] {
  const fields = ['amount', 'dueDate', 'docDate', 'creditorName', 'iban', 'reference'] as const;
  const filledFields = fields.filter((field) => values[field]);
  // A QR code without a reference says that there is none.
  if (values.qrPayload) return [...filledFields, 'currency', 'reference', 'qrPayload'];
  // Without an amount, the currency is only the form's default.
  return values.amount ? [...filledFields, 'currency'] : filledFields;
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

  const slipFields = listSlipFields(item.values);
  const items = edit.items.map((editItem) => ({
    ...editItem,
    values: { ...editItem.values, ...pick(item.values, slipFields) },
    sources: pick(item.sources, slipFields),
  }));
  const savedIban = record.document.type === 'bill' ? record.document.details.iban : null;
  const isOtherAccount =
    savedIban && item.values.iban && normalizeIban(item.values.iban) !== savedIban;
  return {
    ...draft,
    id: edit.id,
    mode: edit.mode,
    files: [...edit.files, ...draft.files],
    items,
    notices: isOtherAccount ? [...draft.notices, 'accountChanged'] : draft.notices,
  };
}
