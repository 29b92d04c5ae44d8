import { useCallback, useRef, useState } from 'react';
import { explain } from '../../domain/explain';
import { Refusal, type FieldErrors } from '../../domain/refusal';

export interface Action<Args extends unknown[]> {
  /** Ignored while an earlier run is under way, so two taps do one thing. Never rejects. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, in plain words. */
  problem: string | null;
  fields: FieldErrors;
  clear: () => void;
}

const NO_FIELDS: FieldErrors = {};

export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const running = useRef(false);
  const latestWork = useRef(work);
  latestWork.current = work;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const run = useCallback(async (...args: Args): Promise<void> => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await latestWork.current(...args);
    } catch (error) {
      setFailure({ error });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);
  const clear = useCallback((): void => setFailure(null), []);

  const fields = (failure?.error instanceof Refusal && failure.error.fields) || NO_FIELDS;
  return { run, busy, problem: failure && explain(failure.error), fields, clear };
}
