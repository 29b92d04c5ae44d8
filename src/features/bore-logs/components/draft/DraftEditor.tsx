import type { ReactElement } from 'react';
import type { BoreLog } from '../../../../domain/boreLog';
import type { LogContent } from '../../../../domain/logContent';
import { useDraft } from '../../hooks/useDraft';
import type { OrderChoice } from '../form/JobCard';
import { LogFormPage } from '../form/LogFormPage';
import { DeleteButton } from './DeleteButton';
import { DraftNotices } from './DraftNotices';
import { SaveFailure, SaveWords } from './SaveState';
import { SubmitCard } from './SubmitCard';

interface DraftEditorProps {
  log: BoreLog | null;
  content: LogContent;
  orderChoice: OrderChoice;
  onSavedAs: (logId: string) => void;
}

export function DraftEditor({ log, content, orderChoice, onSavedAs }: DraftEditorProps): ReactElement {
  const draft = useDraft(log, content, onSavedAs);
  return (
    <LogFormPage
      title={log ? 'Bore log' : 'New bore log'}
      subtitle={<SaveWords autosave={draft.autosave} />}
      actions={<DeleteButton autosave={draft.autosave} />}
      editor={draft.editor}
      orderChoice={orderChoice}
      alert={<SaveFailure autosave={draft.autosave} />}
      notices={<DraftNotices draft={draft} />}
    >
      <SubmitCard draft={draft} />
    </LogFormPage>
  );
}
