import type { ReactElement } from 'react';
import { Card, CheckIcon, ConfirmSheet, EmptyState, LockIcon, Page, Unloaded } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useParams } from '../../../infrastructure/react/routes';
import { FinalButton } from '../components/form/FinalButton';
import { LongTextField } from '../components/form/JobCard';
import { LogFormPage } from '../components/form/LogFormPage';
import { SteadyButtons } from '../components/form/Spot';
import { useCorrection } from '../hooks/useCorrection';
import { useOpenedLog } from '../hooks/useOpenedLog';

const TITLE = 'Correct bore log';

function CorrectionEditor({ log }: { log: BoreLog }): ReactElement {
  const { me, roster } = useSignedIn();
  const { editor, save, leaving } = useCorrection(log);
  const orderChoice =
    me.role === 'admin'
      ? { orders: [...roster.workOrders.values()] }
      : { orders: [], lockedBecause: 'Only an administrator can move a log.' };
  return (
    <LogFormPage
      title={TITLE}
      subtitle={`Makes version ${log.version + 1}. The original is kept.`}
      editor={editor}
      orderChoice={orderChoice}
    >
      <Card className="mt-3 gap-3 p-4">
        <LongTextField cell="reason" label="Reason" placeholder="What was wrong, and how you know" />
        <SteadyButtons className="gap-3">
          <FinalButton step={save} label="Save correction" glyph={CheckIcon} confirmLabel="Confirm and save" />
        </SteadyButtons>
      </Card>
      {leaving && (
        <ConfirmSheet
          destructive
          title="Discard this correction?"
          message="It has not been saved. The log stays as it was."
          confirmLabel="Discard changes"
          onConfirm={leaving.leave}
          onClose={leaving.stay}
        />
      )}
    </LogFormPage>
  );
}

export function CorrectionScreen(): ReactElement {
  const { id } = useParams<'Correction'>();
  const { opened, held } = useOpenedLog(id, 'correct');
  return opened ? (
    <CorrectionEditor log={opened} />
  ) : (
    <Page title={TITLE}>
      {held.isStale ? (
        <Unloaded query={held} />
      ) : (
        <EmptyState
          glyph={LockIcon}
          title="You cannot correct this log"
          detail="A supervisor on its work order or an administrator can, while it is submitted or approved."
        />
      )}
    </Page>
  );
}
