import type { ReactElement } from 'react';
import { PdfCanvas } from './PdfCanvas.web';
import { PdfNotice } from './PdfNotice';
import type { PdfViewProps } from './props';
import { usePdfPages } from './usePdfPages.web';

export function PdfPages({ bytes, label }: PdfViewProps): ReactElement {
  const pages = usePdfPages(bytes);
  if (!pages) return <PdfNotice failed={pages === null} />;
  return (
    <div role="document" aria-label={label} tabIndex={0} className="min-h-0 flex-1 overflow-y-auto px-2 pt-2">
      {pages.map(({ page, text }) => (
        <section
          key={page.pageNumber}
          aria-label={`Page ${page.pageNumber}`}
          className="relative mx-auto mb-3 max-w-4xl border border-solid border-border"
        >
          <PdfCanvas page={page} />
          <p className="sr-only top-0 whitespace-pre-line">{text}</p>
        </section>
      ))}
    </div>
  );
}
