import type { UseQueryResult } from '@tanstack/react-query';
import { SHOWN_LOGS } from '../../../infrastructure/database/topics';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import { ProductionReports } from '../application/ProductionReports';
import type { ProductionView } from '../domain/productionView';
import type { Summary } from '../domain/report';

export function useSummary(view: ProductionView, enabled: boolean = true): UseQueryResult<Summary> {
  const reports = useService(ProductionReports);
  const { me } = useSignedIn();
  // Sorting needs no new read.
  const { sort, dir, ...asked } = view;
  return useLocalQuery({
    key: ['production', asked, me.role],
    topics: [...SHOWN_LOGS, 'directory'],
    enabled,
    keepPrevious: true,
    read: () => reports.summary(view, me),
  });
}
