import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useNavigator } from '../../../infrastructure/react/routes';

export interface Keeper {
  /** Leaving now would lose nothing. */
  isSettled: boolean;
  /** Tries to make that so. */
  flush: () => Promise<boolean>;
}

export interface LeaveQuestion {
  leave: () => void;
  stay: () => void;
}

/**
 * Holds any way out of the screen until its text is safe, and gives a question to ask if it cannot be.
 * `atRisk` also holds iOS's swipe, which must be told beforehand.
 */
export function useLeaveGuard(keeper: Keeper, atRisk: boolean): LeaveQuestion | null {
  const navigator = useNavigator();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(atRisk, () => undefined);
  useEffect(
    () =>
      navigator.addListener('beforeRemove', async event => {
        if (atRisk || !keeper.isSettled) {
          event.preventDefault();
          const { action } = event.data;
          (await keeper.flush()) ? navigator.dispatch(action) : setHeld(action);
        }
      }),
    [atRisk, keeper, navigator],
  );
  return held && { leave: () => navigator.dispatch(held), stay: () => setHeld(null) };
}
