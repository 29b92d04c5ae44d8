import { isCorrectable, isEditable, type BoreLog, type StatusAction } from './boreLog';
import type { Role } from './directory';
import { statusAfter } from './workflow';

/** Someone acting on one log. */
export interface Actor {
  id: string;
  role: Role;
  /** Whether they are assigned to that log's work order now. */
  assigned: boolean;
}

export type LogAction = StatusAction | 'edit' | 'delete' | 'correct' | 'upload_pdf' | 'regenerate_pdf';
type LogParties = Pick<BoreLog, 'author_id' | 'approver_id' | 'status'>;

export function maySee(actor: Actor, log: LogParties): boolean {
  if (actor.role === 'admin' || log.author_id === actor.id || log.approver_id === actor.id) {
    return true;
  }
  return actor.assigned && (actor.role === 'billing' ? log.status === 'approved' : log.status !== 'draft');
}

export function mayStartLogs(role: Role): boolean {
  return role === 'worker' || role === 'supervisor';
}

/** Whether this is the right person for the action, whatever the log's status. */
export function roleAllows(actor: Actor, action: LogAction, log: LogParties): boolean {
  const supervises = actor.role === 'supervisor' && actor.assigned;
  switch (action) {
    case 'edit':
    case 'delete':
    case 'submit':
      return log.author_id === actor.id;
    case 'approve':
    case 'reject':
      return supervises;
    case 'correct':
      return supervises || actor.role === 'admin';
    case 'upload_pdf':
      return supervises || actor.role === 'admin' || (actor.role === 'supervisor' && log.approver_id === actor.id);
    case 'archive':
    case 'regenerate_pdf':
      return actor.role === 'admin';
  }
}

function statusAllows(action: LogAction, { status }: LogParties): boolean {
  switch (action) {
    case 'edit':
      return isEditable(status);
    case 'delete':
      return status === 'draft';
    case 'correct':
      return isCorrectable(status);
    case 'upload_pdf':
    case 'regenerate_pdf':
      return status === 'approved' || status === 'archived';
    default:
      return statusAfter(status, action) !== undefined;
  }
}

/** Whether a screen should offer the action. */
export function mayDo(actor: Actor, action: LogAction, log: LogParties): boolean {
  return roleAllows(actor, action, log) && statusAllows(action, log);
}
