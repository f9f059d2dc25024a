import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {ChangedEntity, Database} from '../../services/database/database';
import {useAccount} from './AccountContext';

interface QueryOptions {
  /** Names the query and every parameter that `read` depends on. */
  key: QueryKey;
  /** The query runs again after a commit that changes one of these. */
  entities: readonly ChangedEntity[];
}

/**
 * Reads from the account's database and stays current. Returns undefined until
 * the first read ends. A failed read goes to the error boundary.
 */
export function useDatabaseQuery<Result>({
  key,
  entities,
  read,
}: QueryOptions & {read: (database: Database) => Promise<Result>}):
  Result | undefined {
  const {database} = useAccount();
  return useQuery({
    queryKey: key,
    queryFn: () => read(database),
    meta: {entities},
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}

export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

export interface PagedItems<Item> {
  items: Item[] | undefined;
  loadNextPage: () => void;
}

/** `useDatabaseQuery` for a keyset-paged list. */
export function usePagedDatabaseQuery<Item, Cursor>({
  key,
  entities,
  read,
}: QueryOptions & {
  read: (
    database: Database,
    cursor: Cursor | null,
  ) => Promise<Page<Item, Cursor>>;
}): PagedItems<Item> {
  const {database} = useAccount();
  const {data, hasNextPage, fetchNextPage} = useInfiniteQuery({
    queryKey: key,
    queryFn: ({pageParam}) => read(database, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: page => page.nextCursor,
    meta: {entities},
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);

  function loadNextPage(): void {
    if (hasNextPage) {
      // Cancelling a refetch would keep the pages that it was about to replace.
      fetchNextPage({cancelRefetch: false});
    }
  }
  return {items, loadNextPage};
}
