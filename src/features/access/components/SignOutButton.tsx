import { useState, type ReactElement } from 'react';
import { Banner, Button, CloudUploadIcon, ConfirmSheet, LogOutIcon } from '../../../components';
import { counted } from '../../../domain/plural';
import { useAction } from '../../../infrastructure/react/useAction';
import { usePendingCount } from '../../sync';
import { useAccess } from '../hooks/useAccess';

export function SignOutButton(): ReactElement {
  const { access } = useAccess();
  const unsent = usePendingCount() ?? 0;
  const [asking, setAsking] = useState(false);
  const signOut = useAction(() => access.signOut());
  return (
    <>
      <Button kind="secondary" label="Sign out" glyph={LogOutIcon} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Sign out?"
          message="Signing in again needs a connection."
          confirmLabel={unsent > 0 ? 'Sign out anyway' : 'Sign out'}
          destructive={unsent > 0}
          busy={signOut.busy}
          problem={signOut.problem}
          onConfirm={signOut.run}
          onClose={() => setAsking(false)}
        >
          {unsent > 0 && (
            <Banner
              tone="warning"
              glyph={CloudUploadIcon}
              title={`${counted(unsent, 'log')} not sent yet`}
              message="Unsent work stays on this device, and reaches the office only after you sign in here again."
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
