import { startTransition, useEffect, useState } from 'react';
import type { Station } from '../../../domain/logContent';
import { stationsOf } from '../domain/formContent';
import { useOpenForm } from './FormContext';

const SETTLE_MS = 600;

/** The form's stations, brought up to date when typing pauses. */
export function useSettledStations(): Station[] {
  const { editor } = useOpenForm();
  const [stations, setStations] = useState(() => stationsOf(editor.form));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = editor.state.subscribe(({ form }, before) => {
      if (form.rows !== before.form.rows) {
        clearTimeout(timer);
        timer = setTimeout(() => startTransition(() => setStations(stationsOf(form))), SETTLE_MS);
      }
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [editor]);
  return stations;
}
