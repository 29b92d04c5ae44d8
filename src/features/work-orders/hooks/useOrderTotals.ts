import type { UseQueryResult } from '@tanstack/react-query';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import type { OrderTotals } from '../domain/orderTotals';
import { OrderTotalsRepository } from '../infrastructure/OrderTotalsRepository';

export function useOrderTotals(workOrderId: string): UseQueryResult<OrderTotals> {
  const repository = useService(OrderTotalsRepository);
  return useLocalQuery({
    key: ['order-totals', workOrderId],
    topics: ['confirmed'],
    read: () => repository.of(workOrderId),
  });
}
