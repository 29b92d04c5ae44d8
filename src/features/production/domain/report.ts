import type { Correction, LogStatus } from '../../../domain/boreLog';
import type { Day } from '../../../domain/days';
import type { StationSpan } from '../../../domain/stationing';
import type { DayRange } from './dayRange';
import type { SideGroup } from './logGroups';
import type { Figures, PersonRow } from './people';
import type { ProductionView } from './productionView';
import type { KeyedTally, Tally } from './tally';
import type { Timeline } from './timeline';

export interface SideTally extends Tally {
  group: SideGroup;
}

export interface Summary {
  view: ProductionView;
  /** What `change` is measured against. */
  before: DayRange | null;
  /** In no order; see `sortPeople`. */
  people: PersonRow[];
  total: Figures;
  timeline: Timeline;
  /** Only the groups that have logs, and none that is in the totals. */
  beside: SideTally[];
  /** How much of the total is archived. */
  archivedWithin: Tally;
}

export interface ReportedLog {
  id: string;
  work_order_id: string | null;
  author_id: string;
  approver_id: string | null;
  status: LogStatus;
  log_date: Day | null;
  drilled: number;
  installed: number;
  span: StationSpan | null;
  version: number;
  /** This device has changed it, and the server has not confirmed that. */
  waiting: boolean;
  /** Those that led to the values above, oldest first. */
  corrections: Pick<Correction, 'before' | 'after'>[];
}

/** One level down from a number. `orders` and `days` each add up to `total`, and so do all the logs. */
export interface Breakdown {
  total: Tally;
  orders: KeyedTally[];
  days: KeyedTally[];
  /** Newest first, up to the limit that was asked for. */
  logs: ReportedLog[];
}
