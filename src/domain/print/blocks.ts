import {
  below,
  Grid,
  stacked,
  styled,
  type Cell,
  type Column,
  type GridRow,
  type Piece,
  type StyledText,
} from './grid';
import { PAGE, type Ruling } from './sheetStyle';

/** Part of a document. Given the room left on a page, it gives what fits there, or null if nothing does. */
export type Block = (room: number) => { piece: Piece; rest?: Block } | null;

export interface TableSpec {
  title?: string;
  columns: readonly Column[];
  rows: readonly (readonly Cell[])[];
  ruling?: Ruling;
  /** Runs down the left half of each page and then the right, for many narrow rows. */
  twoUp?: boolean;
}

const BLOCK_GAP = 9;
const GUTTER = 12;
/** A row of more lines than this may be parted between pages. */
const WHOLE_ROW_LINES = 8;
const TITLE_GRID = new Grid([{ share: 1 }], PAGE.width, 'open');

function titled(title: string | undefined, pieces: Piece[]): Piece {
  const heading = title ? [TITLE_GRID.draw([TITLE_GRID.layOut([styled('section', title.toUpperCase())])])] : [];
  return below(BLOCK_GAP, stacked([...heading, ...pieces]));
}

/** One row across the page. */
export function band(columns: readonly Column[], cells: readonly Cell[], ruling: Ruling = 'open'): Piece {
  const grid = new Grid(columns, PAGE.width, ruling);
  return grid.draw([grid.layOut(cells)]);
}

/** Pieces that move to the next page together rather than be parted. */
export function keptTogether(title: string | undefined, pieces: Piece[]): Block {
  const piece = titled(title, pieces);
  return room => (piece.height <= room ? { piece } : null);
}

function fill(grid: Grid, rows: readonly GridRow[], room: number): [taken: GridRow[], left: GridRow[]] {
  let [count, free] = [0, room];
  for (const row of rows) {
    if (grid.rowHeight(row) > free) {
      let lines = 0;
      const top = (length: number): GridRow => row.map(cell => cell.slice(0, length));
      while (row.some(cell => cell.length > WHOLE_ROW_LINES) && grid.rowHeight(top(lines + 1)) <= free) {
        lines += 1;
      }
      return lines < 2
        ? [rows.slice(0, count), rows.slice(count)]
        : [
            [...rows.slice(0, count), top(lines)],
            [row.map(cell => cell.slice(lines)), ...rows.slice(count + 1)],
          ];
    }
    [count, free] = [count + 1, free - grid.rowHeight(row)];
  }
  return [[...rows], []];
}

/** The rows of each half of the page, levelled when the table ends here, and the rows left over. */
function fillTwoUp(grid: Grid, rows: readonly GridRow[], room: number): [halves: GridRow[][], left: GridRow[]] {
  const [first, others] = fill(grid, rows, room);
  const [second, left] = fill(grid, others, room);
  const middle = Math.ceil(rows.length / 2);
  const level = [rows.slice(0, middle), rows.slice(middle)];
  const fitsLevel = left.length === 0 && level.every(half => fill(grid, half, room)[1].length === 0);
  return [fitsLevel ? level : [first, second], left];
}

function sideBySide(halves: Piece[]): Piece {
  const columns = halves.map(({ html }) => `<div>${html}</div>`).join('');
  return {
    html: `<div class="pair" data-pdfmake-type="columns" data-pdfmake='{"columnGap":${GUTTER}}'>${columns}</div>`,
    height: Math.max(...halves.map(half => half.height)),
  };
}

/** A table that flows over pages, with its title and column headings on each. With no rows it prints nothing. */
export function flowingTable({ title, columns, rows, ruling = 'ruled', twoUp = false }: TableSpec): Block {
  const grid = new Grid(columns, twoUp ? (PAGE.width - GUTTER) / 2 : PAGE.width, ruling);
  const heading = columns.some(column => column.heading)
    ? grid.layOut(columns.map(column => styled('label', column.heading ?? '')))
    : undefined;
  const overhead = titled(title, []).height + (heading ? grid.rowHeight(heading) : 0);

  const from =
    (remaining: GridRow[], shownTitle: string | undefined): Block =>
    room => {
      const [whole, afterWhole] = fill(grid, remaining, room - overhead);
      const [parts, left] = twoUp ? fillTwoUp(grid, remaining, room - overhead) : [[whole], afterWhole];
      const tables = parts.filter(part => part.length > 0).map(part => grid.draw(part, heading));
      if (tables.length === 0) {
        return remaining.length === 0 ? { piece: stacked([]) } : null;
      }
      const piece = titled(shownTitle, twoUp ? [sideBySide(tables)] : tables);
      return { piece, rest: left.length > 0 ? from(left, title && `${title}, continued`) : undefined };
    };
  return from(
    rows.map(cells => grid.layOut(cells)),
    title,
  );
}

/** A small label over its value, for a `band` of facts or figures. */
export function fact(label: string, value: string, style: 'strong' | 'figure' = 'strong'): StyledText[] {
  return [styled('label', label.toUpperCase()), styled(style, value)];
}
