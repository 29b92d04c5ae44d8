import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction, type Action } from '../../../infrastructure/react/useAction';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import { SYNC } from '../../../infrastructure/tokens';
import type { QueuedLog, ShownNotice } from '../application/QueueView';
import { DrizzleQueueView } from '../infrastructure/DrizzleQueueView';

/** How many logs are waiting to sync; undefined until it has been read. */
export function usePendingCount(): number | undefined {
  const view = useService(DrizzleQueueView);
  return useLocalQuery({ key: ['pending-count'], topics: ['queue'], read: () => view.countWaitingLogs() }).data;
}

export function useQueuedLogs(): UseQueryResult<QueuedLog[]> {
  const view = useService(DrizzleQueueView);
  return useLocalQuery({ key: ['queued-logs'], topics: ['queue'], read: () => view.queuedLogs() });
}

export function useNotices(): { notices: ShownNotice[]; dismiss: Action<[id: string]> } {
  const view = useService(DrizzleQueueView);
  const query = useLocalQuery({ key: ['notices'], topics: ['notices', 'queue'], read: () => view.notices() });
  return { notices: query.data ?? [], dismiss: useAction((id: string) => view.dismissNotice(id)) };
}

export function useRetryNow(): Action<[]> {
  const sync = useService(SYNC);
  return useAction(() => sync.retryNow());
}

export function useSyncOnFocus(): void {
  const sync = useService(SYNC);
  useFocusEffect(useCallback(() => void sync.sync(), [sync]));
}
