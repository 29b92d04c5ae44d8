import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { SHOWN_LOGS } from '../../../infrastructure/database/topics';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import { ProductionReports } from '../application/ProductionReports';
import type { ProductionView } from '../domain/productionView';
import type { Breakdown } from '../domain/report';

export function useBreakdown(
  view: ProductionView,
  enabled: boolean,
): { query: UseQueryResult<Breakdown>; loadMore: () => void } {
  const reports = useService(ProductionReports);
  const { me } = useSignedIn();
  const [limit, setLimit] = useState(50);
  const query = useLocalQuery({
    key: ['production-breakdown', view, me.role, limit],
    topics: [...SHOWN_LOGS, 'directory'],
    enabled,
    keepPrevious: true,
    read: () => reports.breakdown(view, me, limit),
  });
  // Each read starts from the top, so doubling keeps a long scroll linear.
  return { query, loadMore: () => query.data?.logs.length === limit && setLimit(2 * limit) };
}
