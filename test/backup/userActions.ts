import * as fc from 'fast-check';

import {
  archiveDocument,
  decideContract,
  markDocumentDone,
  restoreDocument,
  undoStatusChange,
} from '../../src/actions/documents/changeStatus';
import { deleteDocument } from '../../src/actions/documents/deleteDocument';
import { updateSettings } from '../../src/actions/updateSettings';
import { listDocuments } from '../../src/database/readDocuments';
import { INTERVAL_MONTHS } from '../../src/domain/billSeries';
import { addDays } from '../../src/domain/dates';
import { DOCUMENT_SOURCES, DOCUMENT_TYPES, NOTICE_UNITS } from '../../src/domain/document';
import { documentInputSchema } from '../../src/domain/documentInput';
import { CURRENCIES, MAX_AMOUNT } from '../../src/domain/money';
import { BACKUP_MODES, LANGUAGES, THEME_PREFERENCES } from '../../src/domain/settings';
import { stageFile } from '../files';
import { openAppAt, saveInput, type TestContext } from '../testContext';

const CHARACTERS = [...'aZ7 üß’€漢🧾%_"\'\\/\n\r\t\u0301\u2028\uFEFF'];

const text = fc.string({ unit: fc.constantFrom(...CHARACTERS) });
const date = fc.nat(150).map((dayCount) => addDays('2026-11-01', dayCount));
const offsets = fc.uniqueArray(fc.nat(365), { maxLength: 5 });

const commonFields = {
  title: text,
  issuer: fc.option(text),
  docDate: fc.option(date),
  notes: fc.option(text),
  reminderOffsets: offsets,
};

const billInput = fc.record({
  ...commonFields,
  type: fc.constant('bill'),
  amount: fc.option(fc.integer({ min: 0, max: MAX_AMOUNT })),
  currency: fc.constantFrom(...CURRENCIES),
  dueDate: date,
  iban: fc.constantFrom(null, 'CH08 0899 9000 0071 5302 6', 'DE45999000000048271650'),
  reference: fc.oneof(
    fc.constantFrom(null, '700000000482716002027030120', 'RF85 4827 1620 2703'),
    text,
  ),
  creditorName: fc.option(text),
  qrPayload: fc.option(text),
  isPaid: fc.boolean(),
  isPaidAutomatically: fc.boolean(),
  intervalMonths: fc.constantFrom(null, ...INTERVAL_MONTHS),
  recurrenceEndDate: fc.option(date, { freq: 2 }),
  reusesPaymentSlip: fc.boolean(),
  appliesToLaterPeriods: fc.boolean(),
});

const warrantyInput = fc.record({
  ...commonFields,
  type: fc.constant('warranty'),
  purchaseDate: date,
  warrantyMonths: fc.nat(240),
  overriddenEndDate: fc.option(date, { freq: 2 }),
});

const contractInput = fc.record({
  ...commonFields,
  type: fc.constant('contract'),
  startDate: date,
  minTermMonths: fc.constantFrom(0, 1, 12, 600),
  printedLastDay: fc.option(date, { freq: 2 }),
  renewalMonths: fc.constantFrom(0, 1, 12, 600),
  endMonths: fc.subarray([3, 6, 9]),
  noticeValue: fc.nat(24),
  noticeUnit: fc.constantFrom(...NOTICE_UNITS),
  isHealthInsuranceCH: fc.boolean(),
});

const otherInput = fc.record({
  ...commonFields,
  type: fc.constant('other'),
  expiryDate: fc.option(date),
});

const draft = fc.record({
  input: fc
    .oneof({ weight: 4, arbitrary: billInput }, warrantyInput, contractInput, otherInput)
    .filter((input) => documentInputSchema.safeParse(input).success),
  origin: fc.record({
    source: fc.constantFrom(...DOCUMENT_SOURCES),
    typeSuggested: fc.constantFrom(null, ...DOCUMENT_TYPES),
    typeConfidence: fc.option(fc.double({ min: 0, max: 1, noNaN: true })),
  }),
  fileContents: fc.array(fc.uint8Array({ maxLength: 64 }), { maxLength: 2 }),
  recognizedText: fc.option(fc.record({ text, lang: fc.constantFrom(null, ...LANGUAGES) })),
});

const settings = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  theme: fc.constantFrom(...THEME_PREFERENCES),
  country: fc.constantFrom('CH', 'DE', 'US'),
  notificationsOn: fc.boolean(),
  notifyTime: fc.constantFrom('00:00', '23:59'),
  defaultOffsets: fc.record(
    {
      bill: offsets,
      warranty: offsets,
      contract: offsets,
      other: offsets,
    },
    { noNullPrototype: true },
  ),
  followUpsOn: fc.boolean(),
  backupMode: fc.constantFrom(...BACKUP_MODES),
  senderAddress: fc.option(text),
});

const DOCUMENT_COMMANDS: Record<string, (context: TestContext, id: string) => Promise<unknown>> = {
  markDone: markDocumentDone,
  archive: archiveDocument,
  restore: restoreDocument,
  delete: deleteDocument,
  endSeries: (context, id) => deleteDocument(context, id, { endsSeries: true }),
  keep: (context, id) => decideContract(context, id, 'kept'),
  cancel: (context, id) => decideContract(context, id, 'cancelled'),
  async markDoneAndUndo(context, id) {
    const change = await markDocumentDone(context, id);
    if (change) await undoStatusChange(context, change);
  },
};

const creation = fc.record({ kind: fc.constant('create'), id: fc.noBias(fc.uuid()), draft });
const command = fc.record({
  kind: fc.constant('command'),
  documentIndex: fc.nat(20),
  name: fc.constantFrom(...Object.keys(DOCUMENT_COMMANDS)),
});
const userAction = fc.oneof(
  creation,
  { weight: 3, arbitrary: command },
  fc.record({ kind: fc.constant('edit'), documentIndex: fc.nat(20), draft }),
  fc.record({ kind: fc.constant('wait'), days: fc.nat(70) }),
  fc.record({ kind: fc.constant('configure'), settings }),
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type UserAction = ValueOf<typeof userAction>;

export const creations = fc.array(creation, { minLength: 1, maxLength: 3 });
export const userActions = fc.array(userAction, { maxLength: 6 });

function saveDraft(context: TestContext, id: string, values: ValueOf<typeof draft>) {
  const { input, fileContents, ...request } = values;
  const files = fileContents.map((content) => stageFile(context, content));
  return saveInput(context, input, { ...request, id, files });
}

async function applyUserAction(context: TestContext, action: UserAction) {
  if (action.kind === 'create') return saveDraft(context, action.id, action.draft);
  if (action.kind === 'configure') return updateSettings(context, action.settings);
  if (action.kind === 'wait') {
    const now = context.services.clock.getNow().plus({ days: action.days, minutes: 1 });
    return openAppAt(context, now.toISO()!);
  }
  const ids = (await context.database.runQuery(listDocuments)).map(({ id }) => id).sort();
  const id = ids[action.documentIndex % ids.length];
  if (id === undefined) return;
  if (action.kind === 'edit') return saveDraft(context, id, action.draft);
  return DOCUMENT_COMMANDS[action.name]!(context, id);
}

/** Runs the real actions, so that the result is a state that the app can reach. */
export async function applyUserActions(context: TestContext, actions: readonly UserAction[]) {
  for (const action of actions) await applyUserAction(context, action);
}
