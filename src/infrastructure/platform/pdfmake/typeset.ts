import pdfmake from 'pdfmake';
import type { CustomTableLayout, Style } from 'pdfmake/interfaces';
import { CELL, INK, PAGE, RULINGS, TEXT_STYLES, type TextMeasures } from '../../../domain/print/sheetStyle';
import type { ConvertedPages } from './convertPages';

/** pdfmake's line height is a multiple of the font's own, which for Inter is this many ems. */
const INTER_LINE_EMS = 2478 / 2048;

function textStyle({ size, line, bold, color }: TextMeasures): Style {
  return { fontSize: size, lineHeight: line / (size * INTER_LINE_EMS), bold, color };
}

function tableLayout(ruleColor: string | null): CustomTableLayout {
  return {
    hLineWidth: (line): number => (ruleColor && line > 0 ? CELL.rule : 0),
    hLineColor: ruleColor ?? INK.rule,
    vLineWidth: (): number => 0,
    paddingLeft: (): number => CELL.padX,
    paddingRight: (): number => CELL.padX,
    paddingTop: (): number => CELL.padY,
    paddingBottom: (): number => CELL.padY,
  };
}

function mapValues<From, To>(table: Record<string, From>, convert: (value: From) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(table).map(([name, value]) => [name, convert(value)]));
}

/** Lays converted pages out as a PDF. `fonts` are paths in Node and addresses in a browser; nothing else is read. */
export async function typeset(pages: ConvertedPages, fonts: { normal: string; bold: string }): Promise<Uint8Array> {
  const isFont = (place: string): boolean => place === fonts.normal || place === fonts.bold;
  pdfmake.setUrlAccessPolicy(isFont);
  // The browser build reads no local files, and has no such method.
  pdfmake.setLocalAccessPolicy?.(isFont);
  pdfmake.setFonts({ Inter: { ...fonts } });
  pdfmake.setTableLayouts(mapValues(RULINGS, tableLayout));
  const pdf = pdfmake.createPdf({
    info: { title: pages.title, creator: 'Bore Log Field' },
    language: 'en-US',
    pageSize: 'LETTER',
    pageMargins: PAGE.margin,
    defaultStyle: { font: 'Inter', noWrap: true },
    styles: {
      ...mapValues<TextMeasures, Style>(TEXT_STYLES, textStyle),
      right: { alignment: 'right', fontFeatures: ['tnum'] },
      'html-th': { fillColor: INK.fill },
    },
    content: pages.content,
  });
  return new Uint8Array(await pdf.getBuffer());
}
