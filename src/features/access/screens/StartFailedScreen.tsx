import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, Problem } from '../../../components';
import { useAction } from '../../../infrastructure/react/useAction';
import { Doorway } from '../components/Doorway';
import { useAccess } from '../hooks/useAccess';

export function StartFailedScreen({ problem, locked }: { problem: string; locked: boolean }): ReactElement {
  const { access } = useAccess();
  const [asking, setAsking] = useState(false);
  const retry = useAction(() => access.start());
  const startAfresh = useAction(() => access.startAfresh());
  return (
    <Doorway
      title="Your logs could not be opened"
      subtitle="Nothing on this device was changed. If it has just restarted, unlock it and try again."
    >
      <Problem message={problem} />
      <Button label="Try again" busy={retry.busy} onPress={retry.run} />
      {locked && <Button kind="quiet" label="It keeps failing" onPress={() => setAsking(true)} />}
      {asking && (
        <ConfirmSheet
          title="Start with empty storage?"
          message="Do this only if trying again and restarting the device have not helped. The unreadable data is set aside, not deleted. Synced logs come back when you sign in; unsent ones cannot be read without the lost key."
          confirmLabel="Set it aside and start again"
          destructive
          busy={startAfresh.busy}
          problem={startAfresh.problem}
          onConfirm={startAfresh.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Doorway>
  );
}
