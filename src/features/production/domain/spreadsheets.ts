import type { Day } from '../../../domain/days';
import { fromHundredths } from '../../../domain/feet';
import { printedMoment } from '../../../domain/print/pagedDocument';
import type { Roster } from '../../../domain/Roster';
import { toCsvBytes, type SheetCell } from '../../../domain/spreadsheet';
import { spellSpan } from '../../../domain/stationing';
import { spellFreshness, type Freshness } from './freshness';
import { personLabeller, spellPerson, type Figures } from './people';
import { FILTER_LABELS } from './productionView';
import type { ReportedLog, Summary } from './report';
import type { Viewer } from './selection';
import { coverage, spellCorrections, spellTrend } from './wording';

export function summaryCsv(summary: Summary, viewer: Viewer, freshness: Freshness, today: Day): Uint8Array {
  const { view, people, total } = summary;
  const cells = (row: Figures): SheetCell[] => [
    row.logs,
    fromHundredths(row.drilled),
    fromHundredths(row.installed),
    row.days,
    row.rate === null ? null : fromHundredths(row.rate),
    fromHundredths(row.drilledBefore),
    fromHundredths(row.change),
    view.from,
    view.to,
  ];
  const figures = ['Logs', 'Drilled ft', 'Installed ft', 'Days worked', 'Ft per day', 'Drilled ft before', 'Change ft'];
  const about = [...coverage(view, viewer), spellTrend(summary, today), spellFreshness(freshness, printedMoment)]
    .filter(Boolean)
    .join('; ');
  return toCsvBytes(
    [FILTER_LABELS[view.by], ...figures, 'From', 'To', 'Person ID', 'Note'],
    [...people.map(row => [row.name, ...cells(row), row.id, row.note]), ['Total', ...cells(total), null, about]],
  );
}

/** A row for each log and nothing else, so that a spreadsheet's own sum of a column gives the total. */
export function logsCsv(logs: readonly ReportedLog[], roster: Roster): Uint8Array {
  const labelOf = personLabeller(roster);
  const nameOf = (id: string | null): SheetCell => id && spellPerson(labelOf(id));
  const place = ['Company', 'Division', 'Work order', 'Job', 'Stations'];
  return toCsvBytes(
    [
      'Date',
      'Worker',
      'Supervisor',
      'Drilled ft',
      'Installed ft',
      ...place,
      'Status',
      'Version',
      'Corrections',
      'Log ID',
    ],
    logs.map(log => {
      const order = roster.order(log.work_order_id);
      return [
        log.log_date,
        nameOf(log.author_id),
        nameOf(log.approver_id),
        fromHundredths(log.drilled),
        fromHundredths(log.installed),
        roster.companies.get(order?.company_id ?? '')?.name ?? null,
        roster.divisions.get(order?.division_id ?? '')?.name ?? null,
        order?.number ?? null,
        order?.job_name ?? null,
        spellSpan(log.span),
        log.status,
        log.version,
        spellCorrections(log, roster).join('; '),
        log.id,
      ];
    }),
  );
}
