import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { emptySchema } from '../../src/domain/accountWire';
import { correctionRequestSchema, editSchema, statusChangeSchema } from '../../src/domain/logWrites';
import { parseOrRefuse } from '../../src/domain/refusal';
import type { PushOp } from '../../src/domain/syncWire';
import { write, type Context } from '../http/context';
import { pathId, route, writeIdOf } from '../http/route';
import { getVisibleLog, logOf } from './logRows';
import { restLogSchema, spellOut } from './restLog';
import { writeLog } from './writeLog';

const count = z.coerce.number('Must be a whole number').int().min(0).optional();
const deleteQuerySchema = z.object({ version: count, revision: count });

export function logRoutes(app: FastifyInstance, context: Context): void {
  const toLog = { access: 'user', reply: restLogSchema } as const;

  const writing = (op: PushOp) => async (request: FastifyRequest) => {
    const { caller } = request;
    const readBody = (): unknown => (op === 'delete' ? parseOrRefuse(deleteQuerySchema, request.query) : request.body);
    const wanted = { op, logId: pathId(request, 'Bore log'), writeId: writeIdOf(request), readBody };
    const { log, logId } = await write(context, change => writeLog(change, caller, wanted));
    return op === 'delete' ? {} : spellOut(log ?? logOf((await getVisibleLog(context.store.db, caller, logId)).row));
  };

  route(app, 'GET /bore-logs/:id', { ...toLog, summary: 'Read a log' }, async request => {
    const { row } = await getVisibleLog(context.store.db, request.caller, pathId(request, 'Bore log'));
    return spellOut(logOf(row));
  });
  route(app, 'PUT /bore-logs/:id', { ...toLog, summary: 'Start or edit a log', body: editSchema }, writing('upsert'));
  route(
    app,
    'POST /bore-logs/:id/status',
    { ...toLog, summary: 'Submit, approve, reject or archive a log', body: statusChangeSchema },
    writing('status_change'),
  );
  route(
    app,
    'POST /bore-logs/:id/corrections',
    { ...toLog, summary: 'Correct a log', body: correctionRequestSchema },
    writing('correction'),
  );
  route(
    app,
    'DELETE /bore-logs/:id',
    { summary: 'Delete your draft', access: 'user', query: deleteQuerySchema, reply: emptySchema },
    writing('delete'),
  );
}
