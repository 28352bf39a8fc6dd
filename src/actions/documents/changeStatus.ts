import type { DateTime } from 'luxon';

import {
  deleteDeadlineEvents,
  listDeadlineEvents,
  writeDeadlineEvents,
} from '../../database/deadlineEvents';
import type { Session } from '../../database/openDatabase';
import { findDocument } from '../../database/readDocuments';
import { advanceTimestamp, toIsoDate, type IsoDate } from '../../domain/dates';
import type { Document } from '../../domain/document';
import {
  toArchived,
  toDecided,
  toDone,
  toRestored,
  type ContractDecision,
} from '../../domain/statusTransitions';
import type { ActionContext } from '../ActionContext';
import { reconcileNotifications } from '../notifications/reconcileNotifications';
import { findMembership, refreshSeriesPeriods } from './seriesPeriods';
import { storeDocuments } from './storeDocuments';

/** What `undoStatusChange` needs. */
export interface StatusChange {
  previous: Document;
  changed: Document;
}

/** Returns null when it does not apply to the document's current state. */
type Transition = (document: Document, now: DateTime) => Document | null;

/** The deadline that `change` answered with "Kept", if any. */
function getKeptDeadline({ previous, changed }: StatusChange): IsoDate | null {
  if (previous.type !== 'contract' || changed.type !== 'contract') return null;
  const { keptDeadline } = changed.details;
  return keptDeadline === previous.details.keptDeadline ? null : keptDeadline;
}

async function recordDecision(
  session: Session,
  change: StatusChange,
  today: IsoDate,
): Promise<void> {
  const { changed } = change;
  if (changed.type !== 'contract') return;
  const { outcome, cancelDeadline } = changed.details;
  const deadlineDate = getKeptDeadline(change);
  if (deadlineDate) {
    await writeDeadlineEvents(session, [
      { documentId: changed.id, deadlineDate, outcome: 'kept', eventDate: today },
    ]);
  } else if (outcome === 'cancelled' && cancelDeadline <= today) {
    // The notice arrived in time, so this deadline was not missed.
    await deleteDeadlineEvents(session, changed.id, [cancelDeadline]);
  }
}

function markChangedByUser(document: Document, now: DateTime): Document {
  const updated = { ...document, updatedAt: advanceTimestamp(document.updatedAt, now) };
  if (updated.type !== 'bill') return updated;
  return { ...updated, details: { ...updated.details, isGenerated: false } };
}

async function storeWithPeriods(
  session: Session,
  document: Document,
  today: IsoDate,
): Promise<void> {
  await storeDocuments(session, [document], today);
  const membership = await findMembership(session, document);
  if (membership) await refreshSeriesPeriods(session, membership.series, today);
}

/** Resolves to null when the document no longer exists or the transition does not apply. */
async function applyTransition(
  context: ActionContext,
  documentId: string,
  transition: Transition,
): Promise<StatusChange | null> {
  const now = context.services.clock.getNow();
  const today = toIsoDate(now);
  const appliedChange = await context.database.runTransaction(async (session) => {
    const previous = await findDocument(session, documentId);
    const transitioned = previous && transition(previous, now);
    if (!previous || !transitioned) return null;

    const change = { previous, changed: markChangedByUser(transitioned, now) };
    await recordDecision(session, change, today);
    await storeWithPeriods(session, change.changed, today);
    return change;
  });
  await reconcileNotifications(context);
  return appliedChange;
}

/** For a bill, a warranty or another document. A contract takes `decideContract`. */
export function markDocumentDone(
  context: ActionContext,
  documentId: string,
): Promise<StatusChange | null> {
  return applyTransition(context, documentId, (document, now) =>
    document.status === 'done' || document.type === 'contract' ? null : toDone(document, now),
  );
}

export function decideContract(
  context: ActionContext,
  documentId: string,
  decision: ContractDecision,
): Promise<StatusChange | null> {
  return applyTransition(context, documentId, (document, now) =>
    document.type === 'contract' && document.status !== 'done'
      ? toDecided(document, decision, now)
      : null,
  );
}

export function archiveDocument(
  context: ActionContext,
  documentId: string,
): Promise<StatusChange | null> {
  return applyTransition(context, documentId, toArchived);
}

export function restoreDocument(
  context: ActionContext,
  documentId: string,
): Promise<StatusChange | null> {
  return applyTransition(context, documentId, (document, now) =>
    document.status === 'active' ? null : toRestored(document, now),
  );
}

/** Does nothing when the document was edited or deleted after `change`. */
export async function undoStatusChange(
  context: ActionContext,
  change: StatusChange,
): Promise<void> {
  const now = context.services.clock.getNow();
  await context.database.runTransaction(async (session) => {
    const current = await findDocument(session, change.changed.id);
    if (current?.updatedAt !== change.changed.updatedAt) return;

    const keptDeadline = getKeptDeadline(change);
    if (keptDeadline) await deleteDeadlineEvents(session, current.id, [keptDeadline]);
    const updatedAt = advanceTimestamp(current.updatedAt, now);
    await storeWithPeriods(session, { ...change.previous, updatedAt }, toIsoDate(now));
  });
  await reconcileNotifications(context);
}

/** Withdraws "Kept" for every deadline that has not passed yet. */
export async function reconsiderContract(
  context: ActionContext,
  documentId: string,
): Promise<void> {
  const now = context.services.clock.getNow();
  const today = toIsoDate(now);
  await context.database.runTransaction(async (session) => {
    const contract = await findDocument(session, documentId);
    if (contract?.type !== 'contract') return;

    const events = await listDeadlineEvents(session, documentId);
    const openDates = events.map(({ deadlineDate }) => deadlineDate).filter((date) => date > today);
    await deleteDeadlineEvents(session, documentId, openDates);
    const details = { ...contract.details, keptDeadline: null };
    await storeDocuments(session, [markChangedByUser({ ...contract, details }, now)], today);
  });
  await reconcileNotifications(context);
}
