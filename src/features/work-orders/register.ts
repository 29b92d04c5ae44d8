import { DeviceDatabase } from '../../infrastructure/database/DeviceDatabase';
import type { Services } from '../../infrastructure/Services';
import { OrderTotalsRepository } from './infrastructure/OrderTotalsRepository';

export function registerWorkOrders(services: Services): void {
  services.provide(OrderTotalsRepository, () => new OrderTotalsRepository(services.get(DeviceDatabase)));
}
