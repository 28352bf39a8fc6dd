import { eq } from 'drizzle-orm';

import type { Attachment } from '../domain/attachments';
import { insertRows, isOneOf } from './bulkStatements';
import type { Session } from './openDatabase';
import { attachments } from './schema/documents';

export function listAttachments(session: Session, documentId: string): Promise<Attachment[]> {
  return session
    .select()
    .from(attachments)
    .where(eq(attachments.documentId, documentId))
    .orderBy(attachments.page);
}

export async function replaceAttachments(
  session: Session,
  documentId: string,
  rows: readonly Attachment[],
): Promise<void> {
  await session.delete(attachments).where(eq(attachments.documentId, documentId));
  await insertRows(session, attachments, rows);
}

/** The members of `localUris` that no attachment refers to. */
export async function selectUnreferencedUris(
  session: Session,
  localUris: readonly string[],
): Promise<string[]> {
  const rows = await session
    .select({ localUri: attachments.localUri })
    .from(attachments)
    .where(isOneOf(attachments.localUri, localUris));
  const referencedUris = new Set(rows.map(({ localUri }) => localUri));
  return localUris.filter((localUri) => !referencedUris.has(localUri));
}

export async function listAllLocalUris(session: Session): Promise<string[]> {
  const rows = await session.selectDistinct({ localUri: attachments.localUri }).from(attachments);
  return rows.map(({ localUri }) => localUri);
}
