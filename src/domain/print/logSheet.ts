import type { BoreLog, Correction } from '../boreLog';
import { describeChanges, spellChange } from '../correctionSummary';
import { spellDay } from '../days';
import type { Company, Division, WorkOrder } from '../directory';
import { formatAmount, formatFeet } from '../feet';
import type { LogSnapshot } from '../logContent';
import { spellSpan, stationSpan } from '../stationing';
import { band, fact, flowingTable, keptTogether, type Block } from './blocks';
import { profileDrawing, signatureDrawing } from './drawings';
import { styled, type Cell, type CellPart, type Column } from './grid';
import { logAtVersion, type LogAtVersion, type Signing } from './logAtVersion';
import { pagedDocument, printedMoment } from './pagedDocument';
import { stationTable } from './stationTable';

export interface LogSheet {
  log: BoreLog;
  corrections: readonly Correction[];
  version: number;
  /** The order that the log was on at that version (see `logAtVersion`), with its company and division. */
  workOrder: Pick<WorkOrder, 'number' | 'job_name'> | undefined;
  company: Pick<Company, 'name'> | undefined;
  division: Pick<Division, 'name'> | undefined;
  nameOf(userId: string): string;
  /** Names the orders in a correction that moved the log. */
  orderNumberOf?(workOrderId: string): string | undefined;
  /** Made for a look on this device only, so it must not pass for the approved PDF. */
  preview?: boolean;
}

const NOTHING = '—';
const UNAPPROVED = { draft: 'Draft', submitted: 'Submitted for review', rejected: 'Rejected' } as const;

function shares(...sizes: number[]): Column[] {
  return sizes.map(share => ({ share }));
}

function standing({ version, preview }: LogSheet, { status }: LogAtVersion): Cell {
  const caption = (words: string): CellPart => styled('body', `${words}Version ${version}`);
  if (status !== 'approved' && status !== 'archived') {
    return [styled('alert', 'NOT APPROVED'), caption(`${UNAPPROVED[status]} · `)];
  }
  return preview
    ? [styled('alert', 'PREVIEW'), caption('Not the filed PDF · ')]
    : [styled('good', 'APPROVED'), caption(status === 'archived' ? 'Archived · ' : '')];
}

function summary({ log, workOrder, nameOf }: LogSheet, content: LogSnapshot): Block[] {
  const size = content.conduit_size_in === null ? NOTHING : `${formatAmount(content.conduit_size_in)} in`;
  const job = [
    fact('Work order', workOrder?.number ?? NOTHING),
    fact('Job', workOrder?.job_name ?? NOTHING),
    fact('Date', spellDay(content.log_date)),
    fact('Logged by', nameOf(log.author_id)),
  ];
  const figures = [
    fact('Drilled', formatFeet(content.drilled_ft), 'figure'),
    fact('Installed', formatFeet(content.installed_ft), 'figure'),
    fact('Conduit size', size, 'figure'),
    fact('Conduit count', formatAmount(content.conduit_count), 'figure'),
    fact('Conduit type', content.conduit_type || NOTHING, 'figure'),
  ];
  return [
    flowingTable({ columns: shares(1, 2, 1, 1.4), rows: [job] }),
    flowingTable({ columns: shares(1, 1, 1, 1, 1.4), rows: [figures] }),
  ];
}

function correctionTable({ nameOf, orderNumberOf }: LogSheet, corrections: Correction[]): Block {
  return flowingTable({
    title: 'Corrections',
    columns: [
      { heading: 'Version', share: 44 },
      { heading: 'Corrected by', share: 146 },
      { heading: 'Reason', share: 160 },
      { heading: 'Changes', share: 190 },
    ],
    rows: corrections.map(({ version, editor_id, created_at, reason, before, after }) => [
      String(version),
      [nameOf(editor_id), styled('quiet', printedMoment(created_at))],
      reason,
      describeChanges(before, after, orderNumberOf).map(spellChange),
    ]),
  });
}

function signatures({ version, nameOf }: LogSheet, { submission, approval }: LogAtVersion): Block {
  const side = (label: string, signing: Signing | undefined, remarks: string[]): Cell[] => {
    if (!signing) {
      return [fact(label, NOTHING), ''];
    }
    const outdated = signing.version < version ? [`Corrected after signing (v${signing.version})`] : [];
    const account = [
      ...fact(label, nameOf(signing.by)),
      styled('quiet', printedMoment(signing.at)),
      ...[...remarks, ...outdated].map(remark => styled('caution', remark)),
    ];
    return [account, signatureDrawing(signing.signature) ?? ''];
  };
  const cells = [
    ...side('Submitted by', submission, []),
    ...side('Approved by', approval, approval?.by === submission?.by ? ['Self-approved'] : []),
  ];
  return keptTogether(undefined, [band(shares(158, 118, 158, 106), cells, 'ruled')]);
}

/** The printed bore log, as it was at `version`. Throws when the corrections given do not reach back that far. */
export function logSheetHtml(sheet: LogSheet): string {
  const { log, version, workOrder, company, division } = sheet;
  const then = logAtVersion(log, sheet.corrections, version);
  const { content } = then;
  const span = spellSpan(stationSpan(content.stations));
  const profile = profileDrawing(content.stations);
  const identity = [workOrder?.number, spellDay(content.log_date), span].filter(Boolean).join(' · ');
  const prose = (title: string, text: string | null): Block =>
    flowingTable({ title, columns: shares(1), rows: text?.trim() ? [[text]] : [], ruling: 'open' });
  return pagedDocument({
    name: `Bore log ${identity} · Version ${version}`,
    header: {
      left: [styled('title', 'Bore Log'), [company?.name, division?.name].filter(Boolean).join(' · ')],
      right: standing(sheet, then),
    },
    footer: `${identity} · Log ${log.id.slice(-8)}`,
    blocks: [
      ...summary(sheet, content),
      prose('Reason for rejection', then.status === 'rejected' ? log.reject_reason : null),
      ...(profile ? [keptTogether(`Depth profile, ${span}`, [band(shares(1), [profile])])] : []),
      stationTable(content.stations),
      prose('Notes', content.notes),
      correctionTable(sheet, then.corrections),
      signatures(sheet, then),
    ],
  });
}
