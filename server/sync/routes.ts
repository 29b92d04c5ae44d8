import { Semaphore } from 'async-mutex';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { parseOrRefuse } from '../../src/domain/refusal';
import { pullPageSchema, pullQuerySchema, pushReplySchema, pushRequestSchema } from '../../src/domain/syncWire';
import { isSyncNews, noteSync, noteWaiting, waitingCountOf } from '../accounts/devices';
import type { Db } from '../database/tables';
import { acceptJson, encodeJson, readJson } from '../http/bodies';
import { write, type Context } from '../http/context';
import { route } from '../http/route';
import { checkCursorForm } from './cursor';
import { pull } from './pull';
import { correctionsOf } from './pullLogs';
import { applyPush, recordsOf, visibleRows } from './push';

/** As many as Node has threads to compress them, so that pages never wait in memory for one. */
const ANSWERS_AT_ONCE = 4;

/** Reads an answer, as JSON. */
type Answer = (db: Db) => Promise<string>;

async function takePull(context: Context, request: FastifyRequest): Promise<Answer> {
  const query = parseOrRefuse(pullQuerySchema, request.query);
  const waiting = waitingCountOf(request);
  if (isSyncNews(request.caller, waiting, context.now())) {
    // A full disk must not stop people from reading.
    await write(context, change => noteSync(change, request.caller, waiting)).catch((error: Error) =>
      request.log.error({ reason: error.message }, 'A sync could not be noted'),
    );
  }
  return db => pull(db, request.caller.id, query, context.now());
}

async function takePush(context: Context, request: FastifyRequest): Promise<Answer> {
  const { caller } = request;
  const { push, query, pushed } = await write(context, async change => {
    const input = parseOrRefuse(pushRequestSchema, readJson(request, request.body as Buffer | undefined));
    const wantedPage = input.on_behalf_of === undefined ? input.pull : undefined;
    checkCursorForm(wantedPage?.since);
    const result = await applyPush(change, caller, input);
    const waiting = waitingCountOf(request, result.delivered);
    if (input.on_behalf_of === undefined) {
      await noteSync(change, caller, waiting);
    } else if (waiting !== undefined) {
      await noteWaiting(change, input.on_behalf_of, caller.device_key, waiting);
    }
    return { push: input, query: wantedPage, pushed: result };
  });
  return async db => {
    const rows = await visibleRows(db, pushed);
    const corrections = await correctionsOf(db, rows);
    const page = query && (await pull(db, caller.id, query, context.now(), new Set(rows.map(row => row.id))));
    const members = [
      `"outcomes":${JSON.stringify(pushed.outcomes)}`,
      `"records":[${recordsOf(rows, push.writes).join(',')}]`,
      corrections.length > 0 && `"corrections":[${corrections.join(',')}]`,
      page && `"page":${page}`,
    ];
    return `{${members.filter(Boolean).join(',')}}`;
  };
}

export function syncRoutes(app: FastifyInstance, context: Context): void {
  const answering = new Semaphore(ANSWERS_AT_ONCE);
  const answer = (take: typeof takePull) => async (request: FastifyRequest, reply: FastifyReply) => {
    const read = await take(context, request);
    // As bytes at once: text that outlived the wait for compression would stay until the next full collection.
    const readBytes = (): Promise<Buffer> => context.store.read(db => read(db).then(Buffer.from));
    return answering.runExclusive(async () => encodeJson(request, reply, await readBytes()));
  };
  // A push stays compressed until its turn to be written, so that hundreds can wait in little memory.
  acceptJson(app, (_request, body) => body);
  route(
    app,
    'GET /sync/pull',
    { summary: 'One page of what changed for you', access: 'user', query: pullQuerySchema, reply: pullPageSchema },
    answer(takePull),
  );
  route(
    app,
    'POST /sync/push',
    {
      summary: 'Many queued writes, each with its own outcome',
      access: 'user',
      body: pushRequestSchema,
      reply: pushReplySchema,
    },
    answer(takePush),
  );
}
