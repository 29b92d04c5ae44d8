import { createMachine, getNextSnapshot } from 'xstate';
import { STATUS_ACTIONS, STATUSES, type LogStatus, type StatusAction } from './boreLog';

const statusWorkflow = createMachine({
  id: 'status',
  types: { events: {} as { type: StatusAction } },
  initial: 'draft',
  states: {
    draft: { on: { submit: 'submitted' } },
    submitted: { on: { approve: 'approved', reject: 'rejected' } },
    rejected: { on: { submit: 'submitted' } },
    approved: { on: { archive: 'archived' } },
    archived: {},
  },
});

// The machine is walked once here, since the server asks on every status write.
const moves = new Map<string, LogStatus>();
for (const status of STATUSES) {
  const snapshot = statusWorkflow.resolveState({ value: status, context: {} });
  for (const type of STATUS_ACTIONS.filter(action => snapshot.can({ type: action }))) {
    moves.set(`${status} ${type}`, getNextSnapshot(statusWorkflow, snapshot, { type }).value as LogStatus);
  }
}

/** The status that an action leads to, or undefined where the workflow has no such move. */
export function statusAfter(status: LogStatus, action: StatusAction): LogStatus | undefined {
  return moves.get(`${status} ${action}`);
}
