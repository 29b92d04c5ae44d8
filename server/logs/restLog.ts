import { v5 as nameBasedId } from 'uuid';
import { z } from 'zod';
import { logStandingFields, type BoreLog } from '../../src/domain/boreLog';
import { logContentSchema, stationSchema } from '../../src/domain/logContent';

export const restLogSchema = z.object({
  ...logStandingFields,
  ...logContentSchema.shape,
  stations: z.array(stationSchema.extend({ id: z.string(), seq: z.number() })),
});

/** Outside sync, each station has a `seq` from 1, and an id: one for the log, ending in `seq`. */
export function spellOut(log: BoreLog): z.infer<typeof restLogSchema> {
  const stem = nameBasedId(log.id, nameBasedId.URL).slice(0, -3);
  const stations = log.stations.map((station, index) => {
    const seq = index + 1;
    return { id: stem + seq.toString(16).padStart(3, '0'), seq, ...station };
  });
  return { ...log, stations };
}
