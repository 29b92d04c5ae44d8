import { and, between, count, countDistinct, desc, eq, min, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Day } from '../../../domain/days';
import type { CorrectionPayload } from '../../../domain/queue/syncItem';
import type { Roster } from '../../../domain/Roster';
import { isAmong } from '../../../infrastructure/database/bulk';
import type { DeviceDatabase, Queries } from '../../../infrastructure/database/DeviceDatabase';
import { loadRoster } from '../../../infrastructure/database/loadRoster';
import { confirmedLogs, corrections, syncItems, workingLogs } from '../../../infrastructure/database/schema';
import type { ProductionLedger, ProductionStore } from '../application/ProductionStore';
import { daysAfter, lengthInDays, type DayRange } from '../domain/dayRange';
import { isWaiting, type LogGroup } from '../domain/logGroups';
import type { ProductionView } from '../domain/productionView';
import type { ReportedLog } from '../domain/report';
import type { Selection } from '../domain/selection';
import { addUp, NO_LOGS, type KeyedTally, type PersonTally, type Tally } from '../domain/tally';
import { logsOf, type LogTable } from './logConditions';

type GroupColumn = 'author_id' | 'approver_id' | 'work_order_id' | 'log_date';
type GroupRow = [key: string, days: number, logs: number, drilled: number, installed: number];

const orZero = (value: SQLWrapper): SQL<number> => sql<number>`coalesce(${value}, 0)`;
const keyOf = (column: SQLWrapper): SQL<string> => sql<string>`coalesce(${column}, '')`;

function sums(logs: LogTable): Record<keyof Tally, SQL<number>> {
  return {
    logs: count(),
    drilled: orZero(sql`sum(${logs.drilled_hundredths})`),
    installed: orZero(sql`sum(${logs.installed_hundredths})`),
  };
}

class DrizzleProductionLedger implements ProductionLedger {
  constructor(
    private readonly queries: Queries,
    private readonly daysInSlice: number,
  ) {}

  roster(): Promise<Roster> {
    return loadRoster(this.queries);
  }

  byPerson(selection: Selection, by: ProductionView['by']): Promise<PersonTally[]> {
    return this.grouped(selection, 'counted', by === 'worker' ? 'author_id' : 'approver_id');
  }

  byDay(selection: Selection, group: LogGroup): Promise<KeyedTally[]> {
    return this.grouped(selection, group, 'log_date');
  }

  byOrder(selection: Selection, group: LogGroup): Promise<KeyedTally[]> {
    return this.grouped(selection, group, 'work_order_id');
  }

  async total(selection: Selection, group: LogGroup): Promise<Tally> {
    const { logs, where } = logsOf(selection, group);
    return (await this.queries.select(sums(logs)).from(logs).where(where).get()) ?? NO_LOGS;
  }

  async logs(selection: Selection, group: LogGroup, limit: number = -1): Promise<ReportedLog[]> {
    const { logs, where } = logsOf(selection, group);
    const { id, work_order_id, author_id, approver_id, status, log_date, version, span_from, span_to } = logs;
    const rows = await this.queries
      .select({
        ...{ id, work_order_id, author_id, approver_id, status, log_date, version, span_from, span_to },
        drilled: orZero(logs.drilled_hundredths),
        installed: orZero(logs.installed_hundredths),
        waiting: sql`${id} in (select id from ${workingLogs})`.mapWith(Boolean),
      })
      .from(logs)
      .where(where)
      .orderBy(desc(log_date), desc(author_id), desc(id))
      .limit(limit);
    const correctedIds = rows.filter(row => row.version > 1).map(row => row.id);
    const history = await this.correctionsOf(correctedIds, isWaiting(group));
    return rows.map(({ span_from: from, span_to: to, ...log }) => ({
      ...log,
      span: from === null || to === null ? null : { from, to },
      corrections: history.get(log.id) ?? [],
    }));
  }

  /** Slices share no date, so their counts of days add up like everything else. */
  private async grouped(selection: Selection, group: LogGroup, column: GroupColumn): Promise<PersonTally[]> {
    const merged = new Map<string, PersonTally>();
    for (const slice of await this.slicesOf(selection)) {
      const { logs, where } = logsOf({ ...selection, ...slice }, group);
      // As plain values: Drizzle takes longer to make objects of a month's rows than SQLite takes to sum them.
      const rows = (await this.queries
        .select({ key: keyOf(logs[column]), days: countDistinct(logs.log_date), ...sums(logs) })
        .from(logs)
        .where(where)
        .groupBy(logs[column])
        .values()) as GroupRow[];
      for (const [key, days, logCount, drilled, installed] of rows) {
        const [tally, sofar] = [{ logs: logCount, drilled, installed }, merged.get(key)];
        merged.set(key, { key, ...addUp([sofar ?? NO_LOGS, tally]), days: (sofar?.days ?? 0) + days });
      }
    }
    return [...merged.values()];
  }

  /** SQLite groups by sorting in memory. A long range is cut up, so that the sort stays small however long it is. */
  private async slicesOf({ from, to }: DayRange): Promise<DayRange[]> {
    const first = lengthInDays({ from, to }) > this.daysInSlice && (await this.firstApprovedDay({ from, to }));
    if (!first || lengthInDays({ from: first, to }) <= this.daysInSlice) {
      return [{ from, to }];
    }
    const next = daysAfter(first, this.daysInSlice);
    return [{ from, to: daysAfter(next, -1) }, ...(await this.slicesOf({ from: next, to }))];
  }

  private async firstApprovedDay({ from, to }: DayRange): Promise<Day | null> {
    const first = await this.queries
      .select({ day: min(confirmedLogs.log_date) })
      .from(confirmedLogs)
      .where(and(eq(confirmedLogs.status, 'approved'), between(confirmedLogs.log_date, from, to)))
      .get();
    return first?.day ?? null;
  }

  private async correctionsOf(ids: string[], queuedToo: boolean): Promise<Map<string, ReportedLog['corrections']>> {
    const history = new Map<string, ReportedLog['corrections']>(ids.map(id => [id, []]));
    const confirmed = await this.queries
      .select({ record: corrections.record })
      .from(corrections)
      .where(isAmong(corrections.bore_log_id, ids))
      .orderBy(corrections.version);
    confirmed.forEach(({ record }) => history.get(record.bore_log_id)?.push(record));
    if (queuedToo) {
      const queued = await this.queries
        .select({ logId: syncItems.record_id, payload: syncItems.payload })
        .from(syncItems)
        .where(and(eq(syncItems.op, 'correction'), isAmong(syncItems.record_id, ids)))
        .orderBy(syncItems.position);
      for (const { logId, payload } of queued) {
        const { before, after } = payload as CorrectionPayload;
        history.get(logId)?.push({ before, after: { ...before, ...after } });
      }
    }
    return history;
  }
}

export class DrizzleProductionStore implements ProductionStore {
  constructor(
    private readonly database: DeviceDatabase,
    private readonly daysInSlice: number = 184,
  ) {}

  read<Result>(work: (ledger: ProductionLedger) => Promise<Result>): Promise<Result> {
    return this.database.read(queries => work(new DrizzleProductionLedger(queries, this.daysInSlice)));
  }
}
