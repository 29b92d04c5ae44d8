import escapeHtml from 'escape-html';
import { CELL, RULINGS, TEXT_STYLES, type Ruling, type TextStyle } from './sheetStyle';
import { wrapText } from './wrapText';

/** Markup whose height in points is known. */
export interface Piece {
  html: string;
  height: number;
}

export interface StyledText {
  text: string;
  style: TextStyle;
}

/** Plain strings are body text. Text is always escaped; only a `Piece`, such as a drawing, is markup. */
export type CellPart = string | StyledText | Piece;
/** Its parts stand one under another. */
export type Cell = CellPart | CellPart[];

export interface Column {
  heading?: string;
  /** Its part of the table's width, against the other columns' shares. */
  share: number;
  align?: 'right';
}

/** For each cell, its lines. */
export type GridRow = Piece[][];

export function styled(style: TextStyle, text: string): StyledText {
  return { style, text };
}

export function heightOf(pieces: readonly Piece[]): number {
  return pieces.reduce((sum, piece) => sum + piece.height, 0);
}

export function stacked(pieces: readonly Piece[]): Piece {
  return { html: pieces.map(piece => piece.html).join(''), height: heightOf(pieces) };
}

/** Options for html-to-pdfmake, which reads no style sheet. */
export function pdfmakeHint(options: object): string {
  return `data-pdfmake="${escapeHtml(JSON.stringify(options))}"`;
}

export function below(gap: number, { html, height }: Piece): Piece {
  return {
    html: `<div style="padding-top:${gap}pt" ${pdfmakeHint({ marginTop: gap })}>${html}</div>`,
    height: gap + height,
  };
}

function linesOf(part: CellPart, width: number): Piece[] {
  if (typeof part === 'string') {
    return linesOf(styled('body', part), width);
  }
  if ('html' in part) {
    return [part];
  }
  return wrapText(part.text, part.style, width).map(line => ({
    html: `<div class="${part.style}">${escapeHtml(line) || '&nbsp;'}</div>`,
    height: TEXT_STYLES[part.style].line,
  }));
}

/** Columns of fixed width: the one shape that everything on a page is made of. */
export class Grid {
  private readonly innerWidths: number[];

  constructor(
    private readonly columns: readonly Column[],
    private readonly width: number,
    private readonly ruling: Ruling,
  ) {
    const shares = columns.reduce((sum, column) => sum + column.share, 0);
    this.innerWidths = columns.map(({ share }) => Math.floor((width * share * 100) / shares) / 100 - 2 * CELL.padX);
  }

  layOut(cells: readonly Cell[]): GridRow {
    return this.innerWidths.map((width, index) => [cells[index] ?? ''].flat().flatMap(part => linesOf(part, width)));
  }

  rowHeight(row: GridRow): number {
    return Math.max(0, ...row.map(heightOf)) + 2 * CELL.padY + (RULINGS[this.ruling] ? CELL.rule : 0);
  }

  draw(rows: readonly GridRow[], heading?: GridRow): Piece {
    const cols = this.innerWidths.map(width => `<col style="width:${width + 2 * CELL.padX}pt">`).join('');
    const body = [...(heading ? [this.drawRow(heading, 'th')] : []), ...rows.map(row => this.drawRow(row, 'td'))];
    const hint = pdfmakeHint({ layout: this.ruling, widths: this.innerWidths });
    const { html, height } = stacked(body);
    const opening = `<table class="${this.ruling}" style="width:${this.width}pt" ${hint}>`;
    return { html: `${opening}<colgroup>${cols}</colgroup>${html}</table>`, height };
  }

  private drawRow(row: GridRow, tag: 'th' | 'td'): Piece {
    const cells = row.map((lines, index) => {
      const align = this.columns[index]?.align;
      return `<${tag}${align ? ` class="${align}"` : ''}>${stacked(lines).html}</${tag}>`;
    });
    return { html: `<tr>${cells.join('')}</tr>`, height: this.rowHeight(row) };
  }
}
