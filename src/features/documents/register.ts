import type { Services } from '../../infrastructure/Services';

export function registerDocuments(_services: Services): void {}
