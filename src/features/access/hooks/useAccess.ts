import { useSyncExternalStore } from 'react';
import { useService } from '../../../infrastructure/react/ServicesContext';
import type { Services } from '../../../infrastructure/Services';
import type { AccessControl, AccessState } from '../application/AccessControl';
import { ACCESS } from '../register';

export function useAccess(): { access: AccessControl<Services>; state: AccessState<Services> } {
  const access = useService(ACCESS);
  const state = useSyncExternalStore(
    listener => access.subscribe(listener),
    () => access.state(),
  );
  return { access, state };
}
