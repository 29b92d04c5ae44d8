import type { Services } from '../../infrastructure/Services';

export function registerAdmin(_services: Services): void {}
