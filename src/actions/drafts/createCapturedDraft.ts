import { mapValues } from 'es-toolkit/object/mapValues';
import { nanoid } from 'nanoid';

import type { PaymentSlip, SuggestedValues, Suggestions } from '../../analysis/types';
import { findLatestFromSender } from '../../database/similarDocuments';
import { listPages } from '../../domain/attachments';
import type { Document, DocumentSource } from '../../domain/document';
import { createEmptyForm, toRenewalValues, type FormValues } from '../../domain/documentForm';
import { toDecimalString } from '../../domain/money';
import { formatIban, formatReference } from '../../domain/paymentCodes';
import type { ActionContext } from '../ActionContext';
import type { Capture } from '../capture/analyzePages';
import { loadSettings } from '../loadSettings';
import type { Draft, DraftItem } from './Draft';

function toSuggestedValues(suggestions: Suggestions): Partial<FormValues> {
  const entries = Object.entries(suggestions).flatMap(([field, suggestion]) =>
    suggestion ? [[field, suggestion.value]] : [],
  );
  const { amount, iban, reference, referenceType, renewalMonths, notice, ...plainValues } =
    Object.fromEntries(entries) as Partial<SuggestedValues>;
  return {
    ...plainValues,
    ...(amount !== undefined && { amount: toDecimalString(amount) }),
    ...(iban !== undefined && { iban: formatIban(iban) }),
    ...(reference !== undefined && { reference: formatReference(reference) }),
    ...(renewalMonths !== undefined && toRenewalValues(renewalMonths)),
    ...(notice && { noticeValue: notice.value, noticeUnit: notice.unit }),
  };
}

function toFieldSources(suggestions: Suggestions, { files }: Capture): DraftItem['sources'] {
  const pages = listPages(files);
  const { notice, referenceType, ...formSuggestions } = suggestions;
  return mapValues(
    { ...formSuggestions, noticeValue: notice, renewalMode: formSuggestions.renewalMonths },
    (suggestion) => {
      if (!suggestion) return undefined;
      const { source, location } = suggestion;
      const page = location && pages[location.pageIndex];
      return {
        kind: source,
        mark: page
          ? { localUri: page.file.localUri, pageIndex: page.pageIndex, box: location.box }
          : null,
      };
    },
  );
}

/** Takes the title, type and offsets that the user saved for this sender last time. */
function applyHistory(item: DraftItem, previous: Document): DraftItem {
  const { type, qrPayload } = item.values;
  // Unless the user corrected this very suggestion, a detected type has priority: a shop sends
  // both bills and receipts.
  const takesPreviousType =
    qrPayload === null && (type === null || type === previous.typeSuggested);
  if (type !== previous.type && !takesPreviousType) return item;

  // No offsets were right for that one document, such as a notice with nothing to pay.
  const hasOwnOffsets = !previous.usesDefaultOffsets && previous.reminderOffsets.length > 0;
  // A warranty is named after its product, which differs with each purchase.
  const reusesTitle = previous.type !== 'warranty';
  const history = { kind: 'history', mark: null } as const;
  return {
    ...item,
    values: {
      ...item.values,
      type: previous.type,
      ...(reusesTitle && { title: previous.title }),
      reminderOffsets:
        item.values.reminderOffsets ?? (hasOwnOffsets ? previous.reminderOffsets : null),
    },
    sources: {
      ...item.sources,
      ...(reusesTitle && { title: history }),
      ...(type !== previous.type && { type: history }),
    },
  };
}

async function createItem(
  context: ActionContext,
  capture: Capture,
  slip: PaymentSlip | null,
): Promise<DraftItem> {
  const { suggestions } = slip ?? capture.analysis;
  const sender = {
    iban: suggestions.iban?.value ?? null,
    issuer: suggestions.issuer?.value ?? null,
  };
  const settings = await loadSettings(context);
  const previous = await context.database.runQuery((session) =>
    findLatestFromSender(session, sender),
  );

  const isNothingToPay = slip?.qrBill.isNotice ?? false;
  const item: DraftItem = {
    documentId: nanoid(),
    values: {
      ...createEmptyForm(settings),
      ...toSuggestedValues(suggestions),
      type: capture.analysis.type,
      qrPayload: slip?.qrBill.payload ?? null,
      reminderOffsets: isNothingToPay ? [] : null,
    },
    sources: toFieldSources(suggestions, capture),
    isNothingToPay,
  };
  return previous ? applyHistory(item, previous) : item;
}

/** One item for each of `slips`, or a single item for a document without any. */
export async function createCapturedDraft(
  context: ActionContext,
  capture: Capture,
  source: DocumentSource,
  slips: readonly PaymentSlip[],
): Promise<Draft> {
  const { files, notices, analysis } = capture;
  const itemSlips = slips.length > 0 ? slips : [null];
  return {
    id: nanoid(),
    mode: 'create',
    origin: { source, typeSuggested: analysis.type, typeConfidence: analysis.typeConfidence },
    files,
    items: await Promise.all(itemSlips.map((slip) => createItem(context, capture, slip))),
    notices,
    printedDates: analysis.printedDates,
    textLanguage: analysis.language,
  };
}
