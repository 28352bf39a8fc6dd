import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadDocumentRecord, type DocumentRecord } from '../actions/documents/loadDocumentRecord';
import { getPageImageUri, type PageImageSize } from '../actions/files/pageImages';
import {
  findNextReminder,
  listUnseenReminderDocumentIds,
} from '../database/reminders/reminderQueries';
import { listRelatedBills } from '../database/similarDocuments';
import type { Page } from '../domain/attachments';
import type { Timestamp } from '../domain/dates';
import type { Bill } from '../domain/document';
import { useActionContext } from './appState';
import { DATABASE_KEY, useDatabaseQuery } from './useDatabaseQuery';

export function useDocumentRecord(documentId: string): UseQueryResult<DocumentRecord | null> {
  const context = useActionContext();
  return useQuery({
    queryKey: [DATABASE_KEY, 'document', documentId],
    queryFn: () => loadDocumentRecord(context, documentId),
  });
}

export function usePageImageUri(page: Page, size: PageImageSize): UseQueryResult<string> {
  const context = useActionContext();
  return useQuery({
    queryKey: ['pageImage', page.file.uri, page.pageIndex, size],
    queryFn: () => getPageImageUri(context, page, size),
  });
}

export function useRelatedBills(iban: string | null, reference: string | null): Bill[] {
  const query = useDatabaseQuery(['relatedBills', iban, reference], async (session) =>
    iban === null ? [] : listRelatedBills(session, { iban, reference }),
  );
  return query.data ?? [];
}

export function useUnseenReminderDocumentIds(): string[] {
  return useDatabaseQuery(['unseenReminders'], listUnseenReminderDocumentIds).data ?? [];
}

export function useNextReminder(): { fireAt: Timestamp; title: string } | null {
  return useDatabaseQuery(['nextReminder'], findNextReminder).data ?? null;
}
