import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { SHOWN_LOGS } from '../../../infrastructure/database/topics';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import type { ListedLog, LogFilter } from '../domain/listedLog';
import { LogListRepository } from '../infrastructure/LogListRepository';

export interface LogList {
  /** Empty until `loaded`. */
  logs: ListedLog[];
  loaded: boolean;
  hasMore: boolean;
  /** For a list's `onEndReached`. */
  loadMore: () => void;
  /** For `Unloaded`. */
  query: UseQueryResult<ListedLog[]>;
}

/** The logs that match, a page at a time. */
export function useLogList(filter: LogFilter, pageSize: number = 30): LogList {
  const repository = useService(LogListRepository);
  const filterKey = JSON.stringify(filter);
  const [paging, setPaging] = useState({ filterKey, limit: pageSize });
  const limit = paging.filterKey === filterKey ? paging.limit : pageSize;
  const query = useLocalQuery({
    key: ['log-list', filterKey, limit],
    topics: SHOWN_LOGS,
    keepPrevious: true,
    // One more than is shown tells whether there are more.
    read: () => repository.first(filter, limit + 1),
  });
  const rows = query.data ?? [];
  const hasMore = rows.length > limit;
  return {
    logs: rows.slice(0, limit),
    loaded: query.data !== undefined,
    hasMore,
    loadMore: () => hasMore && setPaging({ filterKey, limit: limit + pageSize }),
    query,
  };
}

/** Undefined while it is being read. */
export function useLogCount(filter: LogFilter): number | undefined {
  const repository = useService(LogListRepository);
  return useLocalQuery({ key: ['log-count', filter], topics: SHOWN_LOGS, read: () => repository.count(filter) }).data;
}
