import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { BoreLog } from '../../../domain/boreLog';
import { mayDo } from '../../../domain/permissions';
import type { HeldLog } from '../../../domain/ports/logStore';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useHeldLog } from '../../../infrastructure/react/useHeldLog';

export interface OpenedLog {
  /** The log as it was when this user was first found to be allowed the action. */
  opened: BoreLog | null;
  held: UseQueryResult<HeldLog>;
}

/** Once a log is open in a form it stays open, whatever sync does to it, so that no typing is lost. */
export function useOpenedLog(logId: string, action: 'edit' | 'correct'): OpenedLog {
  const { me, roster } = useSignedIn();
  const [opened, setOpened] = useState<BoreLog | null>(null);
  const held = useHeldLog(logId, !opened);
  const log = held.isStale ? undefined : held.data?.shown;
  if (!opened && log && mayDo(roster.actorOn(me, log.work_order_id), action, log)) {
    setOpened(log);
  }
  return { opened, held };
}
