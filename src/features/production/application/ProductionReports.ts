import { adjacentRange } from '../domain/dayRange';
import { isWaiting, SIDE_GROUPS } from '../domain/logGroups';
import { peopleRows, totalOf } from '../domain/people';
import type { ProductionView } from '../domain/productionView';
import type { Breakdown, ReportedLog, SideTally, Summary } from '../domain/report';
import { selectionFor, type Selection, type Viewer } from '../domain/selection';
import { NO_LOGS, type PersonTally } from '../domain/tally';
import { timelineOf } from '../domain/timeline';
import type { ProductionLedger, ProductionStore } from './ProductionStore';

export class ProductionReports {
  constructor(private readonly store: ProductionStore) {}

  /** The production formula alone: each person's approved logs in the range. */
  perPerson(view: ProductionView, viewer: Viewer): Promise<PersonTally[]> {
    return this.store.read(ledger => ledger.byPerson(selectionFor(view, viewer), view.by));
  }

  summary(view: ProductionView, me: Viewer['me']): Promise<Summary> {
    const before = adjacentRange(view, -1);
    return this.within(view, me, async (ledger, selection, viewer) => {
      const now = await ledger.byPerson(selection, view.by);
      const then = before ? await ledger.byPerson({ ...selection, ...before }, view.by) : [];
      const people = peopleRows(now, then, view, viewer);
      const sides: SideTally[] = [];
      for (const group of SIDE_GROUPS) {
        sides.push({ group, ...(await ledger.total(selection, group)) });
      }
      const counted = sides.find(side => view.archived && side.group === 'archived');
      return {
        view,
        before,
        people,
        total: totalOf(people),
        timeline: timelineOf(view, await ledger.byDay(selection, 'counted')),
        beside: sides.filter(side => side.logs > 0 && side !== counted),
        archivedWithin: counted ?? NO_LOGS,
      };
    });
  }

  breakdown(view: ProductionView, me: Viewer['me'], limit: number): Promise<Breakdown> {
    // A waiting correction may move its log to another day or order, so those few logs are only listed.
    const listOnly = isWaiting(view.show);
    return this.within(view, me, async (ledger, selection) => ({
      total: await ledger.total(selection, view.show),
      orders: listOnly ? [] : await ledger.byOrder(selection, view.show),
      days: listOnly ? [] : await ledger.byDay(selection, view.show),
      logs: await ledger.logs(selection, view.show, limit),
    }));
  }

  everyLog(view: ProductionView, me: Viewer['me']): Promise<ReportedLog[]> {
    return this.within(view, me, (ledger, selection) => ledger.logs(selection, view.show));
  }

  /** The roster is read with the logs, so that a sync never pairs new logs with old assignments. */
  private within<Result>(
    view: ProductionView,
    me: Viewer['me'],
    work: (ledger: ProductionLedger, selection: Selection, viewer: Viewer) => Promise<Result>,
  ): Promise<Result> {
    return this.store.read(async ledger => {
      const viewer = { me, roster: await ledger.roster() };
      return work(ledger, selectionFor(view, viewer), viewer);
    });
  }
}
