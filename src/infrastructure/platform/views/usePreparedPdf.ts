import { useEffect, useState } from 'react';

/** Something that a native view can show, and how to be rid of it. */
export interface Shown {
  uri: string;
  discard?(): void;
}

interface Preparation {
  uri: string | null;
  failed: boolean;
  fail(): void;
}

/** Prepares `bytes` for showing, and discards the result when they change or the view goes. */
export function usePreparedPdf(bytes: Uint8Array, prepare: (bytes: Uint8Array) => Promise<Shown>): Preparation {
  const [outcome, setOutcome] = useState<{ of: Uint8Array; uri: string | null } | null>(null);

  useEffect((): (() => void) => {
    let wanted = true;
    const preparing = prepare(bytes).catch((): null => null);
    preparing.then((shown: Shown | null): void => {
      if (wanted) setOutcome({ of: bytes, uri: shown?.uri ?? null });
    });
    return (): void => {
      wanted = false;
      preparing.then((shown: Shown | null): void => shown?.discard?.());
    };
  }, [bytes, prepare]);

  const current = outcome?.of === bytes ? outcome : null;
  return {
    uri: current?.uri ?? null,
    failed: current?.uri === null,
    fail: (): void => setOutcome({ of: bytes, uri: null }),
  };
}
