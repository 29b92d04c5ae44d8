import { useState, type ReactElement } from 'react';
import { ConfirmSheet, TextField } from '../../../components';
import type { Review } from '../hooks/useReview';
import { ChangedBanner } from './LogBanners';

/** Stays mounted between openings, so that a reason outlives a stray tap outside its sheet. */
export function DecisionSheets({ review, authorId }: { review: Review; authorId: string }): ReactElement | null {
  const [reason, setReason] = useState('');
  const { decide, asking } = review;
  const shared = {
    busy: decide.busy,
    disabled: review.missed !== null,
    problem: decide.fields.reason ? null : decide.problem,
    onClose: () => review.ask(null),
  };
  const changed = <ChangedBanner review={review} authorId={authorId} />;
  if (asking === 'reject') {
    return (
      <ConfirmSheet
        destructive
        title="Reject this log"
        confirmLabel="Reject log"
        onConfirm={() => decide.run({ action: 'reject', reason })}
        {...shared}
      >
        {changed}
        <TextField
          autoFocus
          multiline
          label="Reason"
          hint="The log goes back to its author. Say what to fix."
          value={reason}
          onChangeText={text => {
            setReason(text);
            decide.clear();
          }}
          error={decide.fields.reason}
        />
      </ConfirmSheet>
    );
  }
  return (
    asking && (
      <ConfirmSheet
        destructive
        title="Archive this log?"
        message="It leaves production totals and billing’s view, and can no longer be corrected. This cannot be undone."
        confirmLabel="Archive log"
        onConfirm={() => decide.run({ action: 'archive' })}
        {...shared}
      >
        {changed}
      </ConfirmSheet>
    )
  );
}
