import { z } from 'zod';
import { isCorrectable, isEditable, type BoreLog, type Correction, type LogEvent, type StatusAction } from './boreLog';
import { changedFields, contentOf, sameContent, snapshotOf, type LogContent } from './logContent';
import type { CorrectionRequest, StatusRequest, WriteBase } from './logWrites';
import { roleAllows, type Actor, type LogAction } from './permissions';
import { conflict, invalidInput, notAllowed, parseOrRefuse, Refusal } from './refusal';
import { findProblems, hasOverage, OVERAGE_MESSAGE, reasonSchema } from './validation';
import { statusAfter } from './workflow';

/*
 * Every change to a log, as pure functions that the server and the device both run. The caller has
 * checked sight; each then checks repeat, role, staleness, status and content, in that order.
 * A repeat returns the very log that it was given. Raising `revision` is the server's job.
 */

const WHO_MAY: Record<Exclude<LogAction, 'upload_pdf' | 'regenerate_pdf'>, string> = {
  edit: 'Only its author can edit a log',
  delete: 'Only its author can delete a draft',
  submit: 'Only its author can submit a log',
  approve: 'Only a supervisor on the work order can approve a log',
  reject: 'Only a supervisor on the work order can reject a log',
  correct: 'Only a supervisor on the work order or an administrator can correct a log',
  archive: 'Only an administrator can archive a log',
};
const PAST_TENSE: Record<StatusAction, string> = {
  submit: 'submitted',
  approve: 'approved',
  reject: 'rejected',
  archive: 'archived',
};
const withReason = z.object({ reason: reasonSchema });

function requireRoleAndBase(log: BoreLog, actor: Actor, action: keyof typeof WHO_MAY, base: WriteBase): void {
  if (!roleAllows(actor, action, log)) {
    throw notAllowed(WHO_MAY[action]);
  }
  if (base.version < log.version || (base.revision ?? log.revision) !== log.revision) {
    throw conflict(log);
  }
}

function requireComplete(content: LogContent, overageConfirmed: boolean): void {
  const problems = findProblems(content);
  if (Object.keys(problems).length > 0) {
    throw invalidInput(problems);
  }
  if (hasOverage(content) && !overageConfirmed) {
    throw new Refusal(422, 'overage_unconfirmed', OVERAGE_MESSAGE, { installed_ft: OVERAGE_MESSAGE });
  }
}

export type DraftIdentity = Pick<BoreLog, 'id' | 'client_key' | 'author_id' | 'copy_of'>;

export function startDraft(identity: DraftIdentity, content: LogContent, now: string): BoreLog {
  return {
    id: identity.id,
    client_key: identity.client_key,
    author_id: identity.author_id,
    status: 'draft',
    reject_reason: null,
    approver_id: null,
    approved_at: null,
    version: 1,
    revision: 0,
    late: false,
    copy_of: identity.copy_of,
    author_signature: null,
    approver_signature: null,
    events: [],
    created_at: now,
    updated_at: now,
    ...contentOf(content),
  };
}

export function applyEdit(log: BoreLog, actor: Actor, edit: LogContent & WriteBase, now: string): BoreLog {
  if (log.author_id === actor.id && sameContent(log, edit)) {
    return log;
  }
  requireRoleAndBase(log, actor, 'edit', edit);
  if (!isEditable(log.status)) {
    throw conflict(log);
  }
  return { ...log, ...contentOf(edit), updated_at: now };
}

export function checkDelete(log: BoreLog, actor: Actor, base: WriteBase): void {
  requireRoleAndBase(log, actor, 'delete', base);
  if (log.status !== 'draft') {
    throw notAllowed('Only a draft can be deleted');
  }
}

export function applyStatusChange(log: BoreLog, actor: Actor, request: StatusRequest, now: string): BoreLog {
  const { action } = request;
  const latest = log.events.filter(event => event.action !== 'deliver').pop();
  if (latest?.action === action && latest.by === actor.id) {
    return log;
  }
  requireRoleAndBase(log, actor, action, request);
  const status = statusAfter(log.status, action);
  if (status === undefined) {
    throw notAllowed(
      `This log is ${log.status === 'draft' ? 'a draft' : log.status}, so it cannot be ${PAST_TENSE[action]}`,
    );
  }
  const event: LogEvent = { action, by: actor.id, at: now, version: log.version };
  if (action === 'reject' || request.reason?.trim()) {
    event.reason = parseOrRefuse(withReason, request).reason;
  }
  const moved: BoreLog = { ...log, status, events: [...log.events, event], updated_at: now };
  const signature = request.signature ?? null;
  switch (action) {
    case 'submit':
      requireComplete(log, request.confirm_overage === true);
      return { ...moved, reject_reason: null, author_signature: signature };
    case 'approve':
      return { ...moved, approver_id: actor.id, approved_at: now, approver_signature: signature };
    case 'reject':
      return { ...moved, reject_reason: event.reason ?? null };
    case 'archive':
      return moved;
  }
}

export interface CorrectedLog {
  log: BoreLog;
  correction: Omit<Correction, 'id'>;
}

export function applyCorrection(log: BoreLog, actor: Actor, request: CorrectionRequest, now: string): CorrectedLog {
  requireRoleAndBase(log, actor, 'correct', request);
  if (!isCorrectable(log.status)) {
    throw notAllowed('Only a submitted or approved log can be corrected');
  }
  const { reason } = parseOrRefuse(withReason, request);
  const before = snapshotOf(log);
  const after = { ...before, ...request.after };
  const changes = changedFields(before, after);
  if (Object.keys(changes).length === 0) {
    throw invalidInput({ after: 'Nothing was changed' });
  }
  if ('work_order_id' in changes && actor.role !== 'admin') {
    throw invalidInput({ work_order_id: 'Only an administrator can move a log to another work order' });
  }
  // An overage that the correction leaves alone was confirmed when it was entered.
  const footageKept = !('drilled_ft' in changes || 'installed_ft' in changes);
  requireComplete({ ...after, typed: {} }, footageKept || request.confirm_overage === true);
  const version = log.version + 1;
  return {
    log: { ...log, ...after, version, updated_at: now },
    correction: { bore_log_id: log.id, editor_id: actor.id, reason, version, before, after, created_at: now },
  };
}
