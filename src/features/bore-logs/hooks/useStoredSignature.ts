import { DeviceDatabase } from '../../../infrastructure/database/DeviceDatabase';
import { writeSetting } from '../../../infrastructure/database/settings';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useSetting } from '../../../infrastructure/react/useDeviceState';

interface StoredSignature {
  /** Undefined while it is being read. */
  stored: string | null | undefined;
  store: (path: string) => Promise<void>;
}

export function useStoredSignature(): StoredSignature {
  const database = useService(DeviceDatabase);
  return {
    stored: useSetting('signature'),
    store: path => database.write(queries => writeSetting(queries, 'signature', path)),
  };
}
