import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useUnloadQuestion } from '../platform/views/useUnloadQuestion';

export interface DiscardQuestion {
  /** Leaves at once if nothing would be lost, and asks first otherwise. */
  leave: (go: () => void) => void;
  /** Set while the question is open. */
  answers: { discard: () => void; keep: () => void } | null;
}

/** Guards unsaved input, against going back and reloading as well. */
export function useDiscardQuestion(unsaved: boolean): DiscardQuestion {
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ go: () => void } | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeld({ go: () => navigation.dispatch(data.action) }));
  useUnloadQuestion(unsaved);
  const keep = (): void => setHeld(null);
  const discard = (): void => {
    keep();
    held?.go();
  };
  return { leave: go => (unsaved ? setHeld({ go }) : go()), answers: held && { discard, keep } };
}
