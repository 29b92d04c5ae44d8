import type { Roster } from '../../../domain/Roster';
import type { LogGroup } from '../domain/logGroups';
import type { ProductionView } from '../domain/productionView';
import type { ReportedLog } from '../domain/report';
import type { Selection } from '../domain/selection';
import type { KeyedTally, PersonTally, Tally } from '../domain/tally';

export interface ProductionLedger {
  roster(): Promise<Roster>;
  /** Counted logs by author or by approver. */
  byPerson(selection: Selection, by: ProductionView['by']): Promise<PersonTally[]>;
  byDay(selection: Selection, group: LogGroup): Promise<KeyedTally[]>;
  byOrder(selection: Selection, group: LogGroup): Promise<KeyedTally[]>;
  total(selection: Selection, group: LogGroup): Promise<Tally>;
  logs(selection: Selection, group: LogGroup, limit?: number): Promise<ReportedLog[]>;
}

export interface ProductionStore {
  /** No write comes between the reads of one `work`, so its figures tie out even during a sync. */
  read<Result>(work: (ledger: ProductionLedger) => Promise<Result>): Promise<Result>;
}
