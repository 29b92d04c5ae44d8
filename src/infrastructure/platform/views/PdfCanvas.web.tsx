import type { PDFPageProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PdfNotice } from './PdfNotice';

/** Enough to pinch it larger. More would make small type ragged when the browser scales it down. */
const LEAST_DENSITY = 2;

/** One page, as wide as its parent. It holds a picture only while it is on the screen, since each takes megabytes. */
export function PdfCanvas({ page }: { page: PDFPageProxy }): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const [failed, setFailed] = useState(false);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect((): (() => void) => {
    let drawing: RenderTask | undefined;
    const watcher = new IntersectionObserver((entries): void => {
      drawing?.cancel();
      frame.current?.replaceChildren();
      const latest = entries[entries.length - 1];
      if (latest?.isIntersecting) {
        const pixels = latest.boundingClientRect.width * Math.max(LEAST_DENSITY, devicePixelRatio);
        const viewport = page.getViewport({ scale: pixels / width });
        const size = { width: viewport.width, height: viewport.height, className: 'block h-full w-full' };
        const canvas = Object.assign(document.createElement('canvas'), size);
        drawing = page.render({ canvas, viewport });
        drawing.promise.then(
          (): void => frame.current?.replaceChildren(canvas),
          (error: Error): void => setFailed(error.name !== 'RenderingCancelledException'),
        );
      }
    });
    if (frame.current) watcher.observe(frame.current);
    return (): void => {
      watcher.disconnect();
      drawing?.cancel();
    };
  }, [page, width]);

  const shape = { aspectRatio: width / height };
  return failed ? <PdfNotice failed /> : <div ref={frame} aria-hidden className="w-full bg-white" style={shape} />;
}
