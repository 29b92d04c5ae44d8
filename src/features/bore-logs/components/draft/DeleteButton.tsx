import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Button, LockIcon, Trash2Icon } from '../../../../components';
import { goHome, useNavigator } from '../../../../infrastructure/react/routes';
import { useAction } from '../../../../infrastructure/react/useAction';
import { useHeldLog } from '../../../../infrastructure/react/useHeldLog';
import type { Autosave } from '../../application/Autosave';
import { DeleteDraftSheet } from '../DeleteDraftSheet';

/** For drafts only. It stays tappable while locked, so that its sheet can say why. */
export function DeleteButton({ autosave }: { autosave: Autosave }): ReactElement | null {
  const navigator = useNavigator();
  const logId = useStore(autosave.state, state => state.log?.id);
  const isDraft = useStore(autosave.state, state => (state.log?.status ?? 'draft') === 'draft');
  const locked = Boolean(useHeldLog(logId ?? '', logId !== undefined).data?.items.length);
  const [asking, setAsking] = useState(false);
  const ask = useAction(async () => {
    Keyboard.dismiss();
    await autosave.flush();
    // With no draft yet, there is only the screen to leave.
    autosave.log ? setAsking(true) : goHome(navigator);
  });
  const leave = (): void => {
    autosave.end();
    setAsking(false);
    goHome(navigator);
  };
  return isDraft ? (
    <>
      <Button kind="quiet" label="Delete" glyph={locked ? LockIcon : Trash2Icon} className="!px-2" onPress={ask.run} />
      {asking && logId && <DeleteDraftSheet logId={logId} onClose={() => setAsking(false)} onDeleted={leave} />}
    </>
  ) : null;
}
