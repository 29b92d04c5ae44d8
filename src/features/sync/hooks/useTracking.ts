import { useEffect, useReducer } from 'react';
import type { SyncItem } from '../../../domain/queue/syncItem';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useIsOnline } from '../../../infrastructure/react/useDeviceState';
import { useIsShowing } from '../../../infrastructure/react/useLocalQuery';
import { PLATFORM } from '../../../infrastructure/tokens';
import { trackLog, type Tracking } from '../domain/trackLog';

/** A log's tracking, counting down to its next try. */
export function useTracking(items: readonly SyncItem[]): Tracking {
  const { clock } = useService(PLATFORM);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const counting = useIsShowing() && items.some(item => item.attempts > 0);
  useEffect(() => {
    const timer = counting ? setInterval(tick, 1000) : undefined;
    return () => clearInterval(timer);
  }, [counting]);
  return trackLog(items, clock.now(), useIsOnline());
}
