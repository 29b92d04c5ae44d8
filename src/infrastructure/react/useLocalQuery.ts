import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../domain/ports/platform';
import type { DeviceDatabase } from '../database/DeviceDatabase';
import type { Topic } from '../database/topics';

export function createQueryCache(): QueryClient {
  // Without networkMode "always", reads of the local database would pause offline.
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Makes every commit refresh the reads that depend on what it wrote. */
export function refreshOnCommit(cache: QueryClient, database: DeviceDatabase): Unsubscribe {
  return database.subscribe(written => {
    cache.invalidateQueries({
      predicate: query => (query.meta?.topics as Topic[] | undefined)?.some(topic => written.has(topic)) ?? false,
    });
  });
}

/** Like `useIsFocused`, but true outside any screen. */
export function useIsShowing(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void): Unsubscribe => {
      const stops = [navigation?.addListener('focus', changed), navigation?.addListener('blur', changed)];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export interface LocalQuery<Data> {
  /** A name for the read, then everything that it takes. */
  key: readonly unknown[];
  topics: readonly Topic[];
  /** Must not give undefined. */
  read: () => Promise<Data>;
  enabled?: boolean;
  /** Keeps the last answer on the screen while a changed key is being read, for filters and paging. */
  keepPrevious?: boolean;
}

/** A cached read that follows commits. A covered screen catches up when it shows again, so typing stays cheap. */
export function useLocalQuery<Data>({
  key,
  topics,
  read,
  enabled,
  keepPrevious,
}: LocalQuery<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey: key,
    queryFn: read,
    meta: { topics },
    enabled,
    subscribed: useIsShowing(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
