import { pick } from 'es-toolkit/object/pick';
import { nanoid } from 'nanoid';

import { MANUAL_ORIGIN } from '../../domain/buildDocument';
import type { DocumentType } from '../../domain/document';
import { createEmptyForm, toFormValues, type FormValues } from '../../domain/documentForm';
import { isOpen } from '../../domain/documentStatus';
import { normalizePaymentCode } from '../../domain/paymentCodes';
import { toRestored } from '../../domain/statusTransitions';
import type { ActionContext } from '../ActionContext';
import { loadDocumentRecord, type DocumentRecord } from '../documents/loadDocumentRecord';
import { loadSettings } from '../loadSettings';
import type { Draft, DraftItem, UpdateNotice } from './Draft';
import { loadPages } from './draftPages';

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

/** A slip with a new amount or date is a new demand, so it reopens a paid or archived bill. */
function listUpdateNotices({ document, series }: DocumentRecord, slip: FormValues): UpdateNotice[] {
  const saved = toFormValues(document, series);

  function isChanged(field: 'iban' | 'amount' | 'dueDate'): boolean {
    const [before, after] = [saved[field], slip[field]];
    return Boolean(before && after && normalizePaymentCode(before) !== normalizePaymentCode(after));
  }

  const notices: UpdateNotice[] = [];
  if (isChanged('iban')) notices.push('accountChanged');
  if (!isOpen(document) && (isChanged('amount') || isChanged('dueDate')))
    notices.push('billReopened');
  return notices;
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
  const notices = listUpdateNotices(record, item.values);
  const document = notices.includes('billReopened')
    ? toRestored(record.document, context.services.clock.getNow())
    : record.document;
  const edit = await createEditDraft(context, { ...record, document });

  const slipFields = listSlipFields(item.values);
  const items = edit.items.map((editItem) => ({
    ...editItem,
    values: {
      ...editItem.values,
      ...pick(item.values, slipFields),
      notes: [document.notes, item.values.notes].filter(Boolean).join('\n'),
    },
    sources: pick(item.sources, slipFields),
  }));
  const files = [...edit.files, ...draft.files];
  return {
    ...draft,
    id: edit.id,
    mode: edit.mode,
    files,
    items,
    notices: [...draft.notices, ...notices],
  };
}
