import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Banner, ConfirmSheet, pageColumn } from '../../../../components';
import type { Autosave, SaveState } from '../../application/Autosave';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUnloadQuestion } from '../../../../infrastructure/platform/views/useUnloadQuestion';
import { LAID_OUT_ALONE } from '../form/laidOutAlone';

function spellSaveState({ log, unsaved, problem }: SaveState): string {
  if (unsaved) {
    return problem ? 'Not saved' : 'Saving…';
  }
  return log ? 'Saved on this device' : 'Saves as you type';
}

export function SaveWords({ autosave }: { autosave: Autosave }): ReactElement {
  return (
    <AppText variant="caption" className={`web:h-5 web:truncate ${LAID_OUT_ALONE}`}>
      {useStore(autosave.state, spellSaveState)}
    </AppText>
  );
}

/** Shows a failed save, and asks before the screen is left with one. */
export function SaveFailure({ autosave }: { autosave: Autosave }): ReactElement | null {
  const problem = useStore(autosave.state, state => state.problem);
  const leaving = useLeaveGuard(autosave, problem !== null);
  useUnloadQuestion(useStore(autosave.state, state => state.unsaved));
  return problem ? (
    <View className={`px-4 py-2 ${pageColumn()}`}>
      <Banner
        tone="danger"
        title="Your last changes are not saved"
        message={`${problem} Stay on this screen: it keeps trying.`}
      />
      {leaving && (
        <ConfirmSheet
          destructive
          title="Leave without saving?"
          message="Your last changes could not be saved on this device. If you leave now, they are lost."
          confirmLabel="Leave and lose changes"
          onConfirm={leaving.leave}
          onClose={leaving.stay}
        />
      )}
    </View>
  ) : null;
}
