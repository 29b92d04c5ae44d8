import type { Services } from '../../infrastructure/Services';

export function registerProduction(_services: Services): void {}
