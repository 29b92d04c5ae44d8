import type { LogStatus } from '../../../domain/boreLog';

export interface StatusGroup {
  status: LogStatus;
  title: string;
  /** How many of its logs Home shows. */
  onHome: number;
}

/** What needs the author's hand comes first. */
export const STATUS_GROUPS: StatusGroup[] = [
  { status: 'rejected', title: 'Rejected', onHome: 5 },
  { status: 'draft', title: 'Drafts', onHome: 5 },
  { status: 'submitted', title: 'Submitted', onHome: 5 },
  { status: 'approved', title: 'Approved', onHome: 3 },
  { status: 'archived', title: 'Archived', onHome: 1 },
];
