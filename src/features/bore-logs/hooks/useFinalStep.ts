import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAction } from '../../../infrastructure/react/useAction';

export interface FinalStep {
  /** Checks the form, then goes ahead or raises `warnings`. */
  start: () => void;
  /** What must be confirmed first. Empty while no question is open. */
  warnings: string[];
  confirm: () => void;
  cancel: () => void;
  busy: boolean;
  problem: string | null;
}

/** The last step of a form. `examine` gives null while it has errors, and otherwise its warnings. */
export function useFinalStep(examine: () => string[] | null, work: () => Promise<void>): FinalStep {
  const [warnings, setWarnings] = useState<string[]>([]);
  const { run, clear, busy, problem } = useAction(work);
  const start = (): void => {
    clear();
    const found = examine();
    if (found) {
      Keyboard.dismiss();
      found.length > 0 ? setWarnings(found) : run();
    }
  };
  const confirm = (): void => {
    setWarnings([]);
    run();
  };
  return { start, warnings, confirm, cancel: () => setWarnings([]), busy, problem };
}
