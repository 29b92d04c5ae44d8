import { useState } from 'react';
import { useStore } from 'zustand';
import type { BoreLog } from '../../../domain/boreLog';
import { changedFields, snapshotOf, type LogSnapshot } from '../../../domain/logContent';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { SYNC } from '../../../infrastructure/tokens';
import { useUnloadQuestion } from '../../../infrastructure/platform/views/useUnloadQuestion';
import { CorrectLog } from '../application/CorrectLog';
import { FormStore } from '../application/FormStore';
import { contentOfForm } from '../domain/formContent';
import { formOf } from '../domain/logForm';
import { overageWarning } from '../domain/warnings';
import { useFinalStep, type FinalStep } from './useFinalStep';
import { useLeaveGuard, type Keeper, type LeaveQuestion } from './useLeaveGuard';

class OpenCorrection implements Keeper {
  readonly editor: FormStore;
  saved = false;
  private readonly opened;

  constructor(readonly log: BoreLog) {
    this.opened = formOf(log);
    this.editor = new FormStore(this.opened);
  }

  get isTouched(): boolean {
    return this.editor.form !== this.opened;
  }

  /** Measured against the form as it opened, so that a field that was only respelled is no change. */
  get changes(): Partial<LogSnapshot> {
    return changedFields(contentOfForm(this.opened), contentOfForm(this.editor.form));
  }

  get isSettled(): boolean {
    return this.saved || (this.editor.form.head.reason.trim() === '' && Object.keys(this.changes).length === 0);
  }

  async flush(): Promise<boolean> {
    return this.isSettled;
  }
}

export interface CorrectionForm {
  editor: FormStore;
  save: FinalStep;
  leaving: LeaveQuestion | null;
}

/** A correction of `log` as it was first given. Nothing is stored until it is saved. */
export function useCorrection(log: BoreLog): CorrectionForm {
  const [correctLog, sync, navigator] = [useService(CorrectLog), useService(SYNC), useNavigator()];
  const [open] = useState(() => new OpenCorrection(log));
  const { editor } = open;
  const touched = useStore(editor.state, () => open.isTouched);

  useUnloadQuestion(touched);
  const overage = (): string | null => {
    const { changes } = open;
    return 'drilled_ft' in changes || 'installed_ft' in changes ? overageWarning(editor.form) : null;
  };
  const save = useFinalStep(
    () => (editor.check('reason') ? [overage()].filter(text => text !== null) : null),
    async () => {
      if (open.saved) {
        return;
      }
      await correctLog.run(open.log, {
        corrected: { ...snapshotOf(open.log), ...open.changes },
        reason: editor.form.head.reason,
        confirm_overage: overage() ? true : undefined,
      });
      open.saved = true;
      sync.sync();
      navigator.popTo('Log', { id: open.log.id });
    },
  );
  return { editor, save, leaving: useLeaveGuard(open, touched) };
}
