import {
  QueryClient,
  QueryClientProvider,
  type Query,
} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';

import type {ChangedEntity} from '../../services/database/database';
import {useAccount} from './AccountContext';
import {useDeviceServices} from './DeviceServicesContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {entities: readonly ChangedEntity[]};
  }
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A query that nothing shows is dropped, so no screen opens on outdated rows.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

async function refetchQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // Invalidation alone lets a first read finish with rows from before the commit.
  await queryClient.cancelQueries({predicate});
  await queryClient.invalidateQueries({predicate});
}

/** Holds one account's query cache, and refreshes it when the database changes. */
export function QueryProvider({children}: {children: ReactNode}): ReactElement {
  const {database} = useAccount();
  const {appState} = useDeviceServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribe(changedEntities => {
        refetchQueries(
          queryClient,
          query =>
            query.meta?.entities.some(entity => changedEntities.has(entity)) ??
            false,
        );
      }),
    [database, queryClient],
  );

  // Results such as "this month" depend on the date, which changes in the background.
  useEffect(
    () =>
      appState.subscribe(isForeground => {
        if (isForeground) {
          refetchQueries(queryClient, query =>
            Boolean(query.meta?.entities.length),
          );
        }
      }),
    [appState, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
