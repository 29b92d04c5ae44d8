import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, DISCARD_TITLE, DiscardAnswers, Problem, Sheet, TextField } from '../../../components';
import { useDiscardQuestion } from '../../../infrastructure/react/useDiscardQuestion';
import type { Review } from '../hooks/useReview';
import { ChangedBanner } from './LogBanners';

/** Stays mounted between openings, so that a reason outlives a stray tap outside its sheet. */
export function DecisionSheets({ review, authorId }: { review: Review; authorId: string }): ReactElement | null {
  const [reason, setReason] = useState('');
  const { decide, asking } = review;
  const { answers } = useDiscardQuestion(asking === 'reject' && reason.trim() !== '');
  const disabled = review.missed !== null;
  const close = (): void => review.ask(null);
  const type = (text: string): void => {
    setReason(text);
    decide.clear();
  };
  const changed = <ChangedBanner review={review} authorId={authorId} />;
  if (answers) {
    return (
      <Sheet title={DISCARD_TITLE} onClose={answers.keep}>
        <DiscardAnswers {...answers} />
      </Sheet>
    );
  }
  if (asking === 'reject') {
    // No Cancel button: it would lie over Approve, where the second half of a double tap would land.
    return (
      <Sheet title="Reject this log" onClose={close}>
        {changed}
        <TextField
          autoFocus
          multiline
          label="Reason"
          hint="The log goes back to its author. Say what to fix."
          value={reason}
          onChangeText={type}
          error={decide.fields.reason}
        />
        <Problem message={decide.fields.reason ? null : decide.problem} />
        <Button
          kind="danger"
          label="Reject log"
          busy={decide.busy}
          disabled={disabled}
          onPress={() => decide.run({ action: 'reject', reason })}
        />
      </Sheet>
    );
  }
  return (
    asking && (
      <ConfirmSheet
        destructive
        title="Archive this log?"
        message="It leaves production totals and billing’s view, and can no longer be corrected. This cannot be undone."
        confirmLabel="Archive log"
        busy={decide.busy}
        disabled={disabled}
        problem={decide.problem}
        onConfirm={() => decide.run({ action: 'archive' })}
        onClose={close}
      >
        {changed}
      </ConfirmSheet>
    )
  );
}
