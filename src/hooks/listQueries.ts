import type { UseQueryResult } from '@tanstack/react-query';

import type { PagedItems } from '../components/lists/GroupedList';
import {
  countDocuments,
  getFolderStatistics,
  listFolderPage,
  listRecentDocuments,
} from '../database/lists/folders';
import { listHistoryPage, listPaidTotals } from '../database/lists/history';
import { listSearchPage } from '../database/lists/search';
import { listOpenBillTotals, listUpcomingPage } from '../database/lists/upcoming';
import type { IsoMonth } from '../domain/dates';
import type { DocumentType } from '../domain/document';
import type {
  DocumentSummary,
  FolderStatistics,
  HistoryEntry,
  MonthlyTotal,
  SearchResult,
} from '../domain/listEntries';
import type { DailyBillTotal } from '../domain/upcoming';
import { useToday } from './appState';
import { useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useUpcomingDocuments(): PagedItems<DocumentSummary> {
  return usePagedQuery(['upcoming'], listUpcomingPage);
}

export function useOpenBillTotals(): DailyBillTotal[] | undefined {
  return useDatabaseQuery(['openBillTotals'], listOpenBillTotals).data;
}

export function useDocumentCount(): number {
  return useDatabaseQuery(['documentCount'], countDocuments).data ?? 0;
}

export function useFolderStatistics(): UseQueryResult<
  Partial<Record<DocumentType, FolderStatistics>>
> {
  const today = useToday();
  return useDatabaseQuery(['folderStatistics', today], (session) =>
    getFolderStatistics(session, today),
  );
}

export function useRecentDocuments(): DocumentSummary[] {
  return useDatabaseQuery(['recentDocuments'], listRecentDocuments).data ?? [];
}

export function useFolderDocuments(
  type: DocumentType,
  terms: string[],
): PagedItems<DocumentSummary> {
  return usePagedQuery(['folder', type, terms], (session, offset) =>
    listFolderPage(session, { type, terms }, offset),
  );
}

export function useSearchResults(terms: string[]): PagedItems<SearchResult> {
  return usePagedQuery(['search', terms], (session, offset) =>
    listSearchPage(session, terms, offset),
  );
}

export function useHistoryEntries(type: DocumentType | null): PagedItems<HistoryEntry> {
  return usePagedQuery(['history', type], (session, offset) =>
    listHistoryPage(session, type, offset),
  );
}

export function usePaidTotals(firstMonth: IsoMonth): MonthlyTotal[] {
  return (
    useDatabaseQuery(['paidTotals', firstMonth], (session) => listPaidTotals(session, firstMonth))
      .data ?? []
  );
}
