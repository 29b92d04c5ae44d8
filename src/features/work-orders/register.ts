import type { Services } from '../../infrastructure/Services';

export function registerWorkOrders(_services: Services): void {}
