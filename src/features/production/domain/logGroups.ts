/** Changes that this device has made and the server has not confirmed. */
export const WAITING_GROUPS = ['approving', 'correcting', 'changing'] as const;
export type WaitingGroup = (typeof WAITING_GROUPS)[number];

/** What is shown beside the totals. */
export const SIDE_GROUPS = [...WAITING_GROUPS, 'submitted', 'rejected', 'archived'] as const;
export type SideGroup = (typeof SIDE_GROUPS)[number];

export type LogGroup = 'counted' | SideGroup;

export const SIDE_LABELS: Record<SideGroup, string> = {
  approving: 'Approvals waiting to sync',
  correcting: 'Corrections waiting to sync',
  changing: 'Other changes waiting to sync',
  submitted: 'Awaiting review',
  rejected: 'Rejected',
  archived: 'Archived',
};

export function isWaiting(group: LogGroup): group is WaitingGroup {
  return WAITING_GROUPS.some(waiting => waiting === group);
}
