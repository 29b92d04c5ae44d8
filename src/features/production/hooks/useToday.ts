import { useSyncExternalStore } from 'react';
import { dayOf, type Day } from '../../../domain/days';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { PLATFORM } from '../../../infrastructure/tokens';

/** Read again at each render and whenever the app comes forward, so that "this week" turns over on Monday. */
export function useToday(): Day {
  const { clock, foreground } = useService(PLATFORM);
  return useSyncExternalStore(
    listener => foreground.subscribe(listener),
    () => dayOf(clock.now()),
  );
}
