import {
  isEditable,
  lastEvent,
  wasApprovedAt,
  type BoreLog,
  type Correction,
  type LogEvent,
  type LogStatus,
} from '../boreLog';
import type { LogSnapshot } from '../logContent';

export interface Signing extends LogEvent {
  signature: string | null;
}

export interface LogAtVersion {
  content: LogSnapshot;
  status: LogStatus;
  /** Those that led up to this version, oldest first. */
  corrections: Correction[];
  submission: Signing | undefined;
  approval: Signing | undefined;
}

/** A log as it stood at one of its versions. Earlier content comes from the corrections' snapshots. */
export function logAtVersion(log: BoreLog, corrections: readonly Correction[], version: number): LogAtVersion {
  const latest = version === log.version;
  // A rejected log can be edited between two corrections, so only the next one knows how this version ended.
  const content = latest ? log : corrections.find(entry => entry.version === version + 1)?.before;
  if (!content) {
    throw new RangeError(`Version ${version} of this log is not on this device.`);
  }
  const approved = wasApprovedAt(log, version);
  const status = latest ? log.status : approved ? 'approved' : 'submitted';
  const [submit, approve] = [lastEvent(log, 'submit'), lastEvent(log, 'approve')];
  // A rejected log is back in its author's hands, and may no longer be what they signed.
  const submitted = submit && submit.version <= version && !isEditable(status);
  return {
    content,
    status,
    corrections: corrections.filter(entry => entry.version <= version).sort((a, b) => a.version - b.version),
    submission: submitted ? { ...submit, signature: log.author_signature } : undefined,
    approval: approve && approved ? { ...approve, signature: log.approver_signature } : undefined,
  };
}
