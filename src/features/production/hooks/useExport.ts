import type { Sharing } from '../../../domain/ports/platform';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction, type Action } from '../../../infrastructure/react/useAction';
import { PLATFORM } from '../../../infrastructure/tokens';
import { ExportProduction, type ExportKind } from '../application/ExportProduction';
import type { ProductionView } from '../domain/productionView';
import type { Freshness } from '../domain/freshness';

export function useExport(
  kind: ExportKind,
  view: ProductionView,
  freshness: Freshness,
): Action<[]> & { verb: Sharing['fileVerb'] } {
  const exporter = useService(ExportProduction);
  const viewer = useSignedIn();
  return {
    ...useAction(() => exporter.run(kind, view, viewer, freshness)),
    verb: useService(PLATFORM).sharing.fileVerb,
  };
}
