import type { AxiosAdapter } from 'axios';
import type { BackendApi } from '../../domain/ports/backendApi';
import { HttpBackendApi } from '../../infrastructure/api/HttpBackendApi';
import type { DeviceDatabase } from '../../infrastructure/database/DeviceDatabase';
import { DeviceDatabases } from '../../infrastructure/database/DeviceDatabases';
import type { KnownAccount } from '../../infrastructure/database/settings';
import type { Services } from '../../infrastructure/Services';
import { PLATFORM, type Token } from '../../infrastructure/tokens';
import { AccessControl } from './application/AccessControl';
import type { OpenWorkspace, Workspace } from './application/ports';
import { HttpFrontDoor } from './infrastructure/HttpFrontDoor';
import { StoredDeviceRecords } from './infrastructure/StoredDeviceRecords';

export const ACCESS: Token<AccessControl<Services>> = Symbol('AccessControl');

export interface WorkspaceParts {
  account: KnownAccount;
  database: DeviceDatabase;
  backend: BackendApi;
}

export function registerAccess(
  device: Services,
  transport: AxiosAdapter | undefined,
  assemble: (parts: WorkspaceParts) => Workspace<Services>,
): void {
  const platform = device.get(PLATFORM);
  const databases = device.get(DeviceDatabases);
  const open: OpenWorkspace<Services> = async ({ server_id, user_id }, session, url) => {
    const account = { server_id, user_id };
    const backend = new HttpBackendApi({ url, serverId: server_id, transport }, session, platform.ids);
    const { services, stop } = assemble({ account, database: await databases.of(account), backend });
    return {
      services,
      stop: (): void => {
        stop();
        backend.close();
      },
    };
  };
  device.provide(
    ACCESS,
    () =>
      new AccessControl(platform, new StoredDeviceRecords(databases, platform.ids), new HttpFrontDoor(transport), open),
  );
}
