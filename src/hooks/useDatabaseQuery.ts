import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedItems } from '../components/lists/GroupedList';
import { PAGE_SIZE } from '../database/lists/summaries';
import type { Session } from '../database/openDatabase';
import { useActionContext } from './appState';

/** Every query whose key starts with this is refetched after each commit. */
export const DATABASE_KEY = 'database';

/** While `key` changes, the previous result stays until the next one has loaded. */
export function useDatabaseQuery<Data>(
  key: unknown[],
  query: (session: Session) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useActionContext();
  return useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => database.runQuery(query),
    placeholderData: keepPreviousData,
  });
}

export function usePagedQuery<Item>(
  key: unknown[],
  listPage: (session: Session, offset: number) => Promise<Item[]>,
): PagedItems<Item> {
  const { database } = useActionContext();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: ({ pageParam, signal }) =>
      // A query that typing has superseded while it waited for the database is skipped.
      database.runQuery(async (session) => (signal.aborted ? [] : listPage(session, pageParam))),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { items, isError, refetch, loadNextPage };
}
