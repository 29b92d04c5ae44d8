import { describeChanges, spellChange } from '../../../domain/correctionSummary';
import type { Day } from '../../../domain/days';
import { formatAmount } from '../../../domain/feet';
import type { Role } from '../../../domain/directory';
import { counted } from '../../../domain/plural';
import type { Roster } from '../../../domain/Roster';
import { spellRange } from './dayRange';
import { isWaiting, SIDE_LABELS } from './logGroups';
import { personLabeller, spellPerson, type FigureColumn, type Figures } from './people';
import { FILTER_LABELS, FILTERS, type Filter, type ProductionView } from './productionView';
import type { ReportedLog, Summary } from './report';
import { seesCrews, type Viewer } from './selection';
import { spellDifference, spellFootage, spellHundredths } from './tally';

export const FIGURE_COLUMNS: Record<FigureColumn, { heading: string; spell: (row: Figures) => string }> = {
  logs: { heading: 'Logs', spell: row => formatAmount(row.logs) },
  drilled: { heading: 'Drilled ft', spell: row => spellHundredths(row.drilled) },
  installed: { heading: 'Installed ft', spell: row => spellHundredths(row.installed) },
  days: { heading: 'Days', spell: row => formatAmount(row.days) },
  rate: { heading: 'Ft per day', spell: row => spellHundredths(row.rate) },
  change: { heading: 'Change ft', spell: row => spellDifference(row.change) },
};

export function spellScope(role: Role): string {
  if (role === 'admin') {
    return 'All work orders';
  }
  return role === 'supervisor' ? 'Your work orders and approvals' : 'Your own logs';
}

export function spellCounted(logs: number, { archived }: Pick<ProductionView, 'archived'>): string {
  return counted(logs, archived ? 'approved or archived log' : 'approved log');
}

/**
 * "+120 ft drilled (+12%) against Dec 28 – Jan 3". Null when there is no period before. A period that is not over
 * gets no percentage, since two days against seven would read as a slump.
 */
export function spellTrend({ view, total, before }: Summary, today: Day): string | null {
  if (!before) {
    return null;
  }
  const change = `${spellDifference(total.change)} ft drilled`;
  if (view.to >= today) {
    return `${change} so far, against all of ${spellRange(before)}`;
  }
  const percent = total.drilledBefore > 0 ? Math.round((100 * total.change) / total.drilledBefore) : 0;
  return `${change}${percent === 0 ? '' : ` (${spellDifference(percent * 100)}%)`} against ${spellRange(before)}`;
}

/** Keeps a reader from adding to the totals a log that is in them already. */
export function spellOverlap({ beside }: Summary): string | null {
  return beside.some(({ group }) => group === 'correcting' || group === 'changing')
    ? 'An approved log with a change waiting is still in the totals, at its last synced values. Do not add it again.'
    : null;
}

/** What may yet change the totals. A waiting correction has no footage here, since its log may be in them already. */
export function spellNotCountedYet({ beside }: Summary): string | null {
  const parts = beside.flatMap(({ group, logs, drilled }) => {
    if (group === 'submitted' || group === 'approving') {
      return [`${spellFootage(drilled)} ${group === 'submitted' ? 'awaiting review' : 'approved but not synced'}`];
    }
    return isWaiting(group)
      ? [`${counted(logs, group === 'correcting' ? 'correction' : 'change')} waiting to sync`]
      : [];
  });
  return parts.length > 0 ? `Not counted yet: ${parts.join(', ')}.` : null;
}

export function filterNamer(roster: Roster): (filter: Filter, id: string) => string {
  const labelOf = personLabeller(roster);
  return (filter, id) => {
    switch (filter) {
      case 'company':
        return roster.companies.get(id)?.name ?? '';
      case 'division':
        return roster.divisions.get(id)?.name ?? '';
      case 'order':
        return roster.orderLabel(id);
      default:
        return spellPerson(labelOf(id));
    }
  };
}

/** "Worker: José Núñez", for each filter in force. */
export function activeFilters(view: ProductionView, roster: Roster): { filter: Filter; text: string }[] {
  const nameOf = filterNamer(roster);
  return FILTERS.flatMap(filter => {
    const id = view[filter];
    return id ? [{ filter, text: `${FILTER_LABELS[filter]}: ${nameOf(filter, id)}` }] : [];
  });
}

/** What the figures cover, for a reader who has the file and not the screen. */
export function coverage(view: ProductionView, { me, roster }: Viewer): string[] {
  return [
    spellScope(me.role).replace('Your', () => `${roster.nameOf(me.id)}’s`),
    ...activeFilters(view, roster).map(({ text }) => text),
    view.archived ? 'Approved and archived logs' : 'Approved logs',
  ];
}

/** A breakdown is named for its group or its person; `covers` says what else narrows it. */
export function breakdownHeading(view: ProductionView, { me, roster }: Viewer): { title: string; covers: string } {
  const personId = view.show === 'counted' ? view[view.by] : undefined;
  const group = view.show === 'counted' ? 'Production' : SIDE_LABELS[view.show];
  const others = activeFilters(view, roster).filter(({ filter }) => !personId || filter !== view.by);
  const part = personId ? [view.by === 'worker' ? 'As author' : 'As approver'] : [];
  return {
    title: personId ? filterNamer(roster)(view.by, personId) : group,
    covers: [...others.map(({ text }) => text), ...(seesCrews(me) ? part : []), spellScope(me.role)].join(' · '),
  };
}

export function spellCorrections(log: ReportedLog, roster: Roster): string[] {
  return log.corrections
    .flatMap(({ before, after }) => describeChanges(before, after, id => roster.order(id)?.number))
    .map(spellChange);
}
