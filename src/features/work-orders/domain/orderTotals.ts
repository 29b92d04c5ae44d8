import type { LogStatus } from '../../../domain/boreLog';

export interface Footage {
  logs: number;
  drilled_ft: number;
  installed_ft: number;
}

/** A work order's footage by status. A status with no logs is left out. */
export type OrderTotals = Partial<Record<LogStatus, Footage>>;
