import type { Station } from '../logContent';
import { flowingTable, type Block } from './blocks';
import { styled } from './grid';

/** Up to this many rows fit the first page in one column. */
const ONE_COLUMN_ROWS = 14;
/** A longer note would be a tall sliver in half a page. */
const TWO_UP_NOTE_LENGTH = 48;

const reading = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Always two decimals, so that a column's points line up. */
function spellReading(feet: number | null): string {
  return feet === null ? '' : reading.format(feet === 0 ? 0 : feet);
}

export function stationTable(stations: readonly Station[]): Block {
  const twoUp =
    stations.length > ONE_COLUMN_ROWS && stations.every(row => (row.note?.length ?? 0) <= TWO_UP_NOTE_LENGTH);
  const stationShare = stations.some(row => (row.station?.length ?? 0) > 6) ? 56 : 45;
  return flowingTable({
    title: 'Stations',
    twoUp,
    columns: [
      { heading: 'Station', share: stationShare, align: 'right' },
      { heading: 'Depth ft', share: 45, align: 'right' },
      { heading: 'Offset ft', share: 48, align: 'right' },
      { heading: twoUp ? 'Dir.' : 'Direction', share: twoUp ? 27 : 42 },
      { heading: 'Note', share: (twoUp ? 144 : 260) - stationShare },
    ],
    rows: stations.map(row => [
      row.station ?? '',
      spellReading(row.depth_ft),
      spellReading(row.offset_ft),
      row.direction ?? '',
      styled('quiet', row.note ?? ''),
    ]),
  });
}
