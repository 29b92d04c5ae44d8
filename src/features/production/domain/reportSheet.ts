import { dayOf } from '../../../domain/days';
import { formatAmount } from '../../../domain/feet';
import { band, fact, flowingTable, keptTogether, type Block } from '../../../domain/print/blocks';
import { caption, drawing, stroke } from '../../../domain/print/drawings';
import { styled, type Cell, type Column, type Piece } from '../../../domain/print/grid';
import { pagedDocument, printedMoment } from '../../../domain/print/pagedDocument';
import { CELL, INK, PAGE } from '../../../domain/print/sheetStyle';
import { barChart, SERIES, SERIES_LABELS, type Box, type Series } from './barChart';
import { spellRange } from './dayRange';
import { spellFreshness, type Freshness } from './freshness';
import { SIDE_LABELS } from './logGroups';
import type { FigureColumn, PersonRow } from './people';
import { FILTER_LABELS } from './productionView';
import type { Summary } from './report';
import type { Viewer } from './selection';
import { spellDifference, spellFootage, spellHundredths } from './tally';
import type { Timeline } from './timeline';
import { coverage, FIGURE_COLUMNS, spellOverlap, spellTrend } from './wording';

const CHART = { width: PAGE.width - 2 * CELL.padX, height: 138, legend: 9, fontSize: 7 };
/** Dark against light, so that the two stay apart on a black-and-white printer. */
const SERIES_INK: Record<Series, string> = { drilled: INK.accent, installed: '#F0A35E' };
const WHOLE_WIDTH: Column[] = [{ share: 1 }];

function bar({ x, y, width, height }: Box, series: Series): string {
  return height > 0 ? `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${SERIES_INK[series]}"/>` : '';
}

function chartDrawing({ buckets }: Timeline): Piece {
  const { width, height, legend, fontSize } = CHART;
  const { plot, ticks, slots } = barChart(buckets, width, height - legend, fontSize);
  const key = SERIES.flatMap((series, index) => {
    const x = width / 2 - 50 + index * 54;
    return [
      bar({ x, y: height - 7, width: 6, height: 6 }, series),
      caption(SERIES_LABELS[series], x + 24, height - 1.5, 'middle'),
    ];
  });
  return drawing(CHART, [
    stroke(ticks.map(({ y }) => `M${plot.x} ${y}H${width}`).join(''), INK.rule, 0.5),
    ...ticks.map(({ y, label }) => caption(label, plot.x - 4, y + 2.5, 'end')),
    ...slots.flatMap(slot => SERIES.map(series => bar(slot[series], series))),
    ...slots
      .filter(slot => slot.labelled)
      .map(({ bucket, column }) =>
        caption(bucket.label, column.x + column.width / 2, plot.y + plot.height + 10, 'middle'),
      ),
    ...key,
  ]);
}

function figureColumns(names: FigureColumn[]): Column[] {
  return names.map(name => ({
    heading: FIGURE_COLUMNS[name].heading,
    share: name === 'logs' || name === 'days' ? 42 : 72,
    align: 'right',
  }));
}

function peopleTable({ view, people, total }: Summary): Block {
  const columns = Object.values(FIGURE_COLUMNS);
  const who = ({ name, note }: PersonRow): Cell => (note ? [name, styled('quiet', note)] : name);
  return flowingTable({
    title: `By ${view.by}`,
    columns: [
      { heading: FILTER_LABELS[view.by], share: 168 },
      ...figureColumns(Object.keys(FIGURE_COLUMNS) as FigureColumn[]),
    ],
    rows: [
      ...people.map(row => [who(row), ...columns.map(({ spell }) => spell(row))]),
      ['Total', ...columns.map(({ spell }) => spell(total))].map(text => styled('strong', text)),
    ],
  });
}

function besideTable({ beside }: Summary): Block {
  return flowingTable({
    title: 'Not in the totals',
    columns: [{ heading: 'Status', share: 354 }, ...figureColumns(['logs', 'drilled', 'installed'])],
    rows: beside.map(side => [
      SIDE_LABELS[side.group],
      formatAmount(side.logs),
      spellHundredths(side.drilled),
      spellHundredths(side.installed),
    ]),
  });
}

/** The summary on paper, with its people in the order given. */
export function reportSheetHtml(summary: Summary, viewer: Viewer, freshness: Freshness, printedAt: number): string {
  const { view, total, timeline, before } = summary;
  const figures = [
    fact('Drilled', spellFootage(total.drilled), 'figure'),
    fact('Installed', spellFootage(total.installed), 'figure'),
    fact('Logs', FIGURE_COLUMNS.logs.spell(total), 'figure'),
    fact('Change in drilled', before ? `${spellDifference(total.change)} ft` : '—', 'figure'),
  ];
  const method = [
    spellOverlap(summary),
    `Each log counts once, on its log date and at its corrected values, for the person who ${view.by === 'worker' ? 'wrote' : 'approved'} it.`,
    'Days are the dates on which a person has a log. Ft per day is drilled feet over days.',
    before && `Change: ${spellTrend(summary, dayOf(printedAt))}.`,
  ];
  const synced = styled(freshness.complete ? 'quiet' : 'caution', spellFreshness(freshness, printedMoment));
  return pagedDocument({
    name: `Production by ${view.by}, ${spellRange(view)}`,
    header: {
      left: [styled('title', 'Production'), `By ${view.by} · ${spellRange(view)}`],
      right: freshness.complete ? '' : [styled('alert', 'INCOMPLETE'), 'Sync unfinished'],
    },
    footer: `Printed by ${viewer.roster.nameOf(viewer.me.id)}, ${printedMoment(printedAt)}`,
    blocks: [
      flowingTable({ columns: WHOLE_WIDTH, rows: [[[...fact('Covers', coverage(view, viewer).join(' · ')), synced]]] }),
      flowingTable({ columns: figures.map(() => ({ share: 1 })), rows: [figures] }),
      ...(total.logs > 0
        ? [keptTogether(`Feet by ${timeline.period}`, [band(WHOLE_WIDTH, [chartDrawing(timeline)])])]
        : []),
      peopleTable(summary),
      besideTable(summary),
      keptTogether(undefined, [band(WHOLE_WIDTH, [styled('quiet', method.filter(Boolean).join(' '))])]),
    ],
  });
}
