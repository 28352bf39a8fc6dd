import { and, desc, eq, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';

import type { Bill, Document } from '../domain/document';
import { normalizeSearchText } from '../domain/search';
import type { Session } from './openDatabase';
import { findDocument, listDocuments } from './readDocuments';
import { billDetails } from './schema/details';
import { documents } from './schema/documents';

async function findLatestDocument(session: Session, condition: SQL): Promise<Document | null> {
  const [row] = await session
    .select({ id: documents.id })
    .from(documents)
    .leftJoin(billDetails, eq(billDetails.documentId, documents.id))
    .where(condition)
    .orderBy(desc(documents.updatedAt))
    .limit(1);
  return row ? findDocument(session, row.id) : null;
}

/** The document that the user last saved with this IBAN or, failing that, this issuer. */
export async function findLatestFromSender(
  session: Session,
  { iban, issuer }: { iban: string | null; issuer: string | null },
): Promise<Document | null> {
  const sameAccount = iban ? await findLatestDocument(session, eq(billDetails.iban, iban)) : null;
  if (sameAccount || !issuer) return sameAccount;
  return findLatestDocument(session, eq(documents.searchIssuer, normalizeSearchText(issuer)));
}

/** The bills to `iban` that have `reference`, or are open periods of a series without a slip. */
export async function listRelatedBills(
  session: Session,
  { iban, reference }: { iban: string; reference: string | null },
): Promise<Bill[]> {
  const awaitsSlip = and(
    isNotNull(billDetails.seriesId),
    isNull(billDetails.reference),
    isNull(billDetails.paidAt),
  );
  const hasReference = reference === null ? undefined : eq(billDetails.reference, reference);
  const relatedIds = session
    .select({ id: billDetails.documentId })
    .from(billDetails)
    .where(and(eq(billDetails.iban, iban), or(hasReference, awaitsSlip)));
  const relatedDocuments = await listDocuments(session, inArray(documents.id, relatedIds));
  return relatedDocuments.filter((document) => document.type === 'bill');
}
