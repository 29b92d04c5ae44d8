import { useState } from 'react';
import type { z } from 'zod';
import type { ApiCall } from '../../domain/ports/backendApi';
import { RetryKey } from '../../domain/RetryKey';
import { BACKEND, PLATFORM, SYNC } from '../tokens';
import { useService } from './ServicesContext';

type ServerWrite = <Reply extends z.ZodType>(call: ApiCall<Reply>) => Promise<z.output<Reply>>;

/** Sends one form's write straight to the server. It resolves after a sync, so that the lists show the change. */
export function useServerWrite(): ServerWrite {
  const backend = useService(BACKEND);
  const sync = useService(SYNC);
  const { ids } = useService(PLATFORM);
  const [key] = useState(() => new RetryKey(ids));
  return async call => {
    const reply = await key.attempt([call.method, call.path, call.body], writeId => backend.call({ ...call, writeId }));
    await sync.sync();
    return reply;
  };
}
