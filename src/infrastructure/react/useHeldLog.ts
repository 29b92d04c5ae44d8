import type { UseQueryResult } from '@tanstack/react-query';
import type { HeldLog } from '../../domain/ports/logStore';
import { SHOWN_LOGS } from '../database/topics';
import { LOG_STORE } from '../tokens';
import { useService } from './ServicesContext';
import { useLocalQuery } from './useLocalQuery';

export function useHeldLog(logId: string, enabled: boolean = true): UseQueryResult<HeldLog> {
  const store = useService(LOG_STORE);
  return useLocalQuery({
    key: ['held-log', logId],
    topics: [...SHOWN_LOGS, 'queue'],
    enabled,
    read: () => store.read(ledger => ledger.hold(logId)),
  });
}
