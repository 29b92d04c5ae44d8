import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UserDevice } from '../../../domain/accountWire';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useIsOnline, useSetting } from '../../../infrastructure/react/useDeviceState';
import { useIsShowing } from '../../../infrastructure/react/useLocalQuery';
import { BACKEND } from '../../../infrastructure/tokens';
import { LIST_DEVICES } from '../application/consoleCalls';

/** Everyone's devices. They are not synced, so the server is asked again after each sync. */
export function useDevices(): UseQueryResult<UserDevice[]> {
  const backend = useService(BACKEND);
  const syncedAt = useSetting('last_synced_at');
  const online = useIsOnline();
  const showing = useIsShowing();
  return useQuery({
    queryKey: ['devices', syncedAt],
    queryFn: async () => (await backend.call(LIST_DEVICES)).devices,
    enabled: online && showing && syncedAt !== undefined,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}
