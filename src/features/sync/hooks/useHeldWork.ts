import type { UseQueryResult } from '@tanstack/react-query';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction, type Action } from '../../../infrastructure/react/useAction';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import { SYNC } from '../../../infrastructure/tokens';
import { HeldWork, type HeldQueue } from '../application/HeldWork';

export function useHeldWork(): { held: UseQueryResult<HeldQueue[]>; deliver: Action<[userId: string]> } {
  const heldWork = useService(HeldWork);
  const sync = useService(SYNC);
  const held = useLocalQuery({ key: ['held-work'], topics: ['directory'], read: () => heldWork.list() });
  const deliver = useAction(async (userId: string) => {
    // Commits to another user's database do not reach this user's cache.
    await heldWork.deliver(userId).finally(held.refetch);
    await sync.sync();
  });
  return { held, deliver };
}
