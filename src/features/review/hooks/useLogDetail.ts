import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { BoreLog } from '../../../domain/boreLog';
import { SHOWN_LOGS } from '../../../infrastructure/database/topics';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import type { Hint } from '../domain/hints';
import { LogDetailRepository, type LogDetail } from '../infrastructure/LogDetailRepository';

export type { LogDetail };

interface OpenLog {
  /** Undefined while it is being read, null when it is not on this device. */
  detail: LogDetail | null | undefined;
  query: UseQueryResult<LogDetail | null>;
}

export function useLogDetail(logId: string): OpenLog {
  const repository = useService(LogDetailRepository);
  const query = useLocalQuery({
    key: ['log-detail', logId],
    topics: [...SHOWN_LOGS, 'queue'],
    read: () => repository.find(logId),
  });
  // What an earlier visit left in the cache is never shown, or its refresh would pass for a change under the reader.
  const [current, setCurrent] = useState(false);
  if (!current && query.isSuccess && !query.isStale) {
    setCurrent(true);
  }
  return { detail: current ? query.data : undefined, query };
}

export function useHints(log: BoreLog): Hint[] {
  const repository = useService(LogDetailRepository);
  const key = ['log-hints', log.id, log.version, log.updated_at];
  return useLocalQuery({ key, topics: SHOWN_LOGS, keepPrevious: true, read: () => repository.hints(log) }).data ?? [];
}
