import { goHome, useNavigator } from '../../../infrastructure/react/routes';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { SYNC } from '../../../infrastructure/tokens';
import { SubmitLog } from '../application/SubmitLog';
import { COPY_WARNING, overageWarning } from '../domain/warnings';
import type { Draft } from './useDraft';
import { useFinalStep, type FinalStep } from './useFinalStep';

export function useSubmit({ editor, autosave }: Draft, signature: string | null, thenNextBore: boolean): FinalStep {
  const [submitLog, sync, navigator] = [useService(SubmitLog), useService(SYNC), useNavigator()];
  const examine = (): string[] | null =>
    editor.check()
      ? [overageWarning(editor.form), autosave.log?.copy_of ? COPY_WARNING : null].filter(text => text !== null)
      : null;
  return useFinalStep(examine, async () => {
    const options = {
      signature: signature ?? undefined,
      confirm_overage: overageWarning(editor.form) ? true : undefined,
    };
    const submitted = await autosave.finish(log => submitLog.run(log, options));
    if (submitted) {
      sync.sync();
      thenNextBore ? navigator.replace('Log', { id: 'new', after: submitted.id }) : goHome(navigator);
    }
  });
}
