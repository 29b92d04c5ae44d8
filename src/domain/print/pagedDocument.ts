import escapeHtml from 'escape-html';
import { format } from 'date-fns/format';
import { spellMoment } from '../days';
import { band, type Block } from './blocks';
import { below, pdfmakeHint, stacked, styled, type Cell, type Piece } from './grid';
import { PAGE, SHEET_CSS } from './sheetStyle';

export interface DocumentSpec {
  /** The PDF's own title, which viewers show. */
  name: string;
  /** The two sides of the head of every page. */
  header: { left: Cell; right: Cell };
  /** Beside "Page n of m" at the foot of every page. */
  footer: string;
  blocks: readonly Block[];
}

const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";
const FOOTER_GAP = 6;

/** Paper travels between time zones, so it names the one that it was printed in. */
export function printedMoment(moment: string | number): string {
  return `${spellMoment(moment)} ${format(new Date(moment), 'O')}`;
}

function paginate(blocks: readonly Block[], pageRoom: number): Piece[] {
  const pages: Piece[] = [];
  let page = stacked([]);
  for (const block of blocks) {
    let pending: Block | undefined = block;
    while (pending) {
      const placed: ReturnType<Block> = pending(pageRoom - page.height);
      if (placed) {
        page = stacked([page, placed.piece]);
        pending = placed.rest;
      } else if (page.height === 0) {
        throw new RangeError('Part of this document is taller than a page.');
      }
      if (pending) {
        pages.push(page);
        page = stacked([]);
      }
    }
  }
  return [...pages, page];
}

/**
 * A whole HTML document of Letter pages, for a `PdfRenderer`. It is cut into pages here, because iOS
 * neither repeats a table's heading nor counts pages.
 */
export function pagedDocument({ name, header, footer, blocks }: DocumentSpec): string {
  const head = band([{ share: 2 }, { share: 1, align: 'right' }], [header.left, header.right], 'underlined');
  const foot = (place: string): Piece =>
    band([{ share: 5 }, { share: 1, align: 'right' }], [styled('quiet', footer), styled('quiet', place)]);
  const room = PAGE.height - head.height - foot('').height - FOOTER_GAP;
  const pages = paginate(blocks, room).map((body, index, all) => {
    const closing = below(room - body.height + FOOTER_GAP, foot(`Page ${index + 1} of ${all.length}`));
    const hint = pdfmakeHint(index === 0 ? {} : { pageBreak: 'before' });
    return `<div class="page" ${hint}>${stacked([head, body, closing]).html}</div>`;
  });
  return (
    '<!doctype html><html lang="en"><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">` +
    `<title>${escapeHtml(name)}</title><style>${SHEET_CSS}</style></head><body>${pages.join('')}</body></html>`
  );
}
