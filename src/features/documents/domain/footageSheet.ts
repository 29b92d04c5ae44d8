import { lastEvent, type BoreLog, type Correction } from '../../../domain/boreLog';
import { describeChanges, spellChange } from '../../../domain/correctionSummary';
import { dayOf } from '../../../domain/days';
import { fromHundredths, toHundredths } from '../../../domain/feet';
import type { Roster } from '../../../domain/Roster';
import { toCsvBytes, type SheetCell } from '../../../domain/spreadsheet';

export interface SheetEntry {
  log: BoreLog;
  /** Oldest first. */
  corrections: Correction[];
  /** Its PDF's name in the zip; null when the PDF has not arrived. */
  fileName: string | null;
}

/** A spreadsheet cell holds 32,767 characters; the PDF has the rest. */
const LONGEST_CELL = 32_000;

function dayOrBlank(moment: string | null | undefined): string | null {
  return moment ? dayOf(new Date(moment)) : null;
}

function columnsOf({ log, corrections, fileName }: SheetEntry, roster: Roster): Record<string, SheetCell> {
  const order = roster.order(log.work_order_id);
  // What may already have been invoiced is the log as it was approved.
  const approvedVersion = lastEvent(log, 'approve')?.version ?? log.version;
  const asApproved = corrections.find(correction => correction.version > approvedVersion)?.before ?? log;
  const gain = (field: 'drilled_ft' | 'installed_ft'): number =>
    fromHundredths(toHundredths(log[field] ?? 0) - toHundredths(asApproved[field] ?? 0));
  const story = corrections.map(({ version, reason, before, after }) => {
    const changes = describeChanges(before, after, id => roster.order(id)?.number).map(spellChange);
    return `Version ${version} (${reason}): ${changes.join('; ')}`;
  });
  return {
    Company: roster.companies.get(order?.company_id ?? '')?.name ?? null,
    Division: roster.divisions.get(order?.division_id ?? '')?.name ?? null,
    'Work order': order?.number ?? null,
    Job: order?.job_name ?? null,
    'Log date': log.log_date,
    'Logged by': roster.nameOf(log.author_id),
    'From station': log.stations[0]?.station ?? null,
    'To station': log.stations[log.stations.length - 1]?.station ?? null,
    'Drilled ft': log.drilled_ft,
    'Installed ft': log.installed_ft,
    'Conduit size in': log.conduit_size_in,
    'Conduit type': log.conduit_type,
    'Conduit count': log.conduit_count,
    Status: log.status,
    Version: log.version,
    'Approved by': roster.nameOf(log.approver_id),
    'Approved on': dayOrBlank(log.approved_at),
    'Last corrected on': dayOrBlank(corrections[corrections.length - 1]?.created_at),
    'Drilled ft change since approval': gain('drilled_ft'),
    'Installed ft change since approval': gain('installed_ft'),
    Corrections: story.join('\n').slice(0, LONGEST_CELL),
    PDF: fileName ?? 'Not arrived yet',
    'Log id': log.id,
  };
}

/** The CSV that goes with a zip of PDFs: a row for each log. */
export function footageSheet(entries: readonly SheetEntry[], roster: Roster): Uint8Array {
  const rows = entries.map(entry => columnsOf(entry, roster));
  return toCsvBytes(
    Object.keys(rows[0] ?? {}),
    rows.map(row => Object.values(row)),
  );
}
