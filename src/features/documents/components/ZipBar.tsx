import type { ReactElement } from 'react';
import { Banner, Button, Problem } from '../../../components';
import { counted } from '../../../domain/plural';
import type { ZipModel } from '../hooks/useArchiveOrder';
import { SEND_GLYPHS } from './sendGlyphs';

export function ZipBar({ zip }: { zip: ZipModel }): ReactElement {
  const { made, progress } = zip;
  const gap = made?.missing ? ` The CSV marks ${counted(made.missing, 'log')} whose PDF has not arrived yet.` : '';
  return (
    <>
      <Problem message={zip.problem} />
      {made && (
        <Banner
          tone={gap ? 'warning' : 'success'}
          message={`The zip holds ${counted(made.pdfs, 'PDF')} and a CSV.${gap}`}
        />
      )}
      <Button
        label={progress ? `Getting PDF ${progress.done + 1} of ${progress.total}` : `${zip.verb} PDFs and CSV`}
        glyph={SEND_GLYPHS[zip.verb]}
        busy={zip.busy}
        onPress={zip.run}
      />
    </>
  );
}
