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
import type { ContractTerms } from '../src/domain/document';
import { createEmptyForm, type FormValues } from '../src/domain/documentForm';
import type {
  BillInput,
  ContractInput,
  DocumentInput,
  WarrantyInput,
} from '../src/domain/documentInput';
import { resolveReminders } from '../src/domain/formDates';
import { validateForm } from '../src/domain/validateForm';
import { createTestServices } from './fakes/createTestServices';

type OtherInput = Extract<DocumentInput, { type: 'other' }>;

const EMPTY_FIELDS = { issuer: null, docDate: null, notes: null };

export function createBillInput(overrides: Partial<BillInput> = {}): BillInput {
  return {
    ...EMPTY_FIELDS,
    type: 'bill',
    title: 'Electricity',
    reminderOffsets: [7, 1],
    amount: 12050,
    currency: 'CHF',
    dueDate: '2027-02-05',
    iban: null,
    reference: null,
    creditorName: null,
    qrPayload: null,
    isPaid: false,
    isPaidAutomatically: false,
    intervalMonths: null,
    recurrenceEndDate: null,
    reusesPaymentSlip: null,
    appliesToLaterPeriods: false,
    ...overrides,
  };
}

export function createWarrantyInput(overrides: Partial<WarrantyInput> = {}): WarrantyInput {
  return {
    ...EMPTY_FIELDS,
    type: 'warranty',
    title: 'Espresso machine',
    reminderOffsets: [30],
    purchaseDate: '2026-03-15',
    warrantyMonths: 24,
    overriddenEndDate: null,
    ...overrides,
  };
}

export function createContractTerms(overrides: Partial<ContractTerms> = {}): ContractTerms {
  return {
    startDate: '2024-05-01',
    minTermMonths: 12,
    printedLastDay: null,
    renewalMonths: 12,
    endMonths: [],
    noticeValue: 3,
    noticeUnit: 'months',
    isHealthInsuranceCH: false,
    ...overrides,
  };
}

export function createContractInput(overrides: Partial<ContractInput> = {}): ContractInput {
  return {
    ...EMPTY_FIELDS,
    ...createContractTerms(),
    type: 'contract',
    title: 'Gym membership',
    reminderOffsets: [60, 14],
    ...overrides,
  };
}

export function createOtherInput(overrides: Partial<OtherInput> = {}): OtherInput {
  return {
    ...EMPTY_FIELDS,
    type: 'other',
    title: 'Passport',
    reminderOffsets: [90, 30],
    expiryDate: null,
    ...overrides,
  };
}

export function createFormValues(overrides: Partial<FormValues> = {}): FormValues {
  return { ...createEmptyForm({ country: 'CH' }), title: 'Title', ...overrides };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Launches the app's actions on a new simulated phone. */
export async function createTestContext(options?: Parameters<typeof createTestServices>[0]) {
  const services = createTestServices(options);
  return { ...(await startApp(services)), services };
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

/** Sets the clock to the morning of `date`, and brings the app to the foreground. */
export function openAppOn(context: TestContext, date: string) {
  context.services.clock.setNow(`${date}T08:00`);
  return refreshDocuments(context);
}

/** A new phone that holds one document. */
export async function createContextWith(input: DocumentInput) {
  const context = await createTestContext();
  return { context, id: await saveInput(context, input) };
}
