import { DeviceDatabase } from '../../infrastructure/database/DeviceDatabase';
import type { Services } from '../../infrastructure/Services';
import { PLATFORM } from '../../infrastructure/tokens';
import { ExportProduction } from './application/ExportProduction';
import { ProductionReports } from './application/ProductionReports';
import { DrizzleProductionStore } from './infrastructure/DrizzleProductionStore';

export function registerProduction(services: Services): void {
  services.provide(
    ProductionReports,
    () => new ProductionReports(new DrizzleProductionStore(services.get(DeviceDatabase))),
  );
  services.provide(
    ExportProduction,
    () => new ExportProduction(services.get(ProductionReports), services.get(PLATFORM)),
  );
}
