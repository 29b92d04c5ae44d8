import type { UseQueryResult } from '@tanstack/react-query';
import type { BoreLog } from '../../../domain/boreLog';
import type { HeldLog } from '../../../domain/ports/logStore';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction, type Action } from '../../../infrastructure/react/useAction';
import { useHeldLog } from '../../../infrastructure/react/useHeldLog';
import { SYNC } from '../../../infrastructure/tokens';
import { DeleteDraft } from '../application/DeleteDraft';

export function useDeleteDraft(
  logId: string,
  onDeleted: () => void,
): { held: UseQueryResult<HeldLog>; remove: Action<[BoreLog]> } {
  const deleteDraft = useService(DeleteDraft);
  const sync = useService(SYNC);
  const remove = useAction(async (draft: BoreLog) => {
    await deleteDraft.run(draft);
    onDeleted();
    sync.sync();
  });
  return { held: useHeldLog(logId), remove };
}
