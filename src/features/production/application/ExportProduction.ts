import { dayOf } from '../../../domain/days';
import { safeFileName } from '../../../domain/fileNames';
import type { DevicePlatform } from '../../../domain/ports/platform';
import { CSV_MIME_TYPE } from '../../../domain/spreadsheet';
import { SIDE_LABELS } from '../domain/logGroups';
import { sortPeople } from '../domain/people';
import type { ProductionView } from '../domain/productionView';
import { reportSheetHtml } from '../domain/reportSheet';
import type { Viewer } from '../domain/selection';
import { logsCsv, summaryCsv } from '../domain/spreadsheets';
import type { Freshness } from '../domain/freshness';
import type { ProductionReports } from './ProductionReports';

export type ExportKind = 'summary' | 'logs' | 'report';

/** Hands a view to the share sheet or the browser's downloads. */
export class ExportProduction {
  constructor(
    private readonly reports: ProductionReports,
    private readonly platform: Pick<DevicePlatform, 'pdf' | 'sharing' | 'clock'>,
  ) {}

  async run(kind: ExportKind, view: ProductionView, viewer: Viewer, freshness: Freshness): Promise<void> {
    const subject = kind !== 'logs' ? `by ${view.by}` : view.show === 'counted' ? 'logs' : SIDE_LABELS[view.show];
    const name = ['production', subject.toLowerCase(), view.from, view.to, freshness.complete ? null : 'incomplete'];
    await this.platform.sharing.sendFile({
      name: safeFileName(name, kind === 'report' ? 'pdf' : 'csv'),
      mimeType: kind === 'report' ? 'application/pdf' : CSV_MIME_TYPE,
      bytes: await this.bytesOf(kind, view, viewer, freshness),
    });
  }

  private async bytesOf(
    kind: ExportKind,
    view: ProductionView,
    viewer: Viewer,
    freshness: Freshness,
  ): Promise<Uint8Array> {
    if (kind === 'logs') {
      return logsCsv(await this.reports.everyLog(view, viewer.me), viewer.roster);
    }
    const unsorted = await this.reports.summary(view, viewer.me);
    const summary = { ...unsorted, people: sortPeople(unsorted.people, view) };
    const now = this.platform.clock.now();
    return kind === 'summary'
      ? summaryCsv(summary, viewer, freshness, dayOf(now))
      : this.platform.pdf.render(reportSheetHtml(summary, viewer, freshness, now));
  }
}
