import { useState } from 'react';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { BACKEND, PLATFORM, SYNC } from '../../../infrastructure/tokens';
import { ConsoleWriter } from '../application/ConsoleWriter';

/** A writer that lives as long as its form. */
export function useConsoleWriter(): ConsoleWriter {
  const backend = useService(BACKEND);
  const sync = useService(SYNC);
  const { ids } = useService(PLATFORM);
  return useState(() => new ConsoleWriter(backend, sync, ids))[0];
}
