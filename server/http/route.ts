import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { idSchema } from '../../src/domain/directory';
import { notFound, parseOrRefuse } from '../../src/domain/refusal';
import { errorSchema, writeIdSchema } from '../../src/domain/syncWire';
import type { WriteKey } from '../database/receipts';

export type Access = 'public' | 'user' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

/** The schemas document the route. Its handler applies them, since sight is checked before shape. */
export interface RouteSpec {
  summary: string;
  access: Access;
  body?: z.ZodType;
  query?: z.ZodType;
  reply: z.ZodType;
  consumes?: string;
  produces?: string;
  bodyLimit?: number;
}

/** Parsing the largest body can take a second, which only a signed-in user may ask for. */
const PUBLIC_BODY_BYTES = 2 ** 20;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Handler = (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

export function route(app: FastifyInstance, line: `${Method} /${string}`, spec: RouteSpec, handler: Handler): void {
  const [method, url] = line.split(' ') as [Method, string];
  app.route({
    method,
    url,
    handler,
    bodyLimit: spec.access === 'public' ? PUBLIC_BODY_BYTES : spec.bodyLimit,
    config: { access: spec.access },
    schema: {
      summary: spec.summary,
      security: spec.access === 'public' ? [] : [{ bearer: [] }],
      response: { 200: spec.reply, default: errorSchema },
      ...(url.includes(':id') && { params: z.object({ id: z.guid() }) }),
      ...(method !== 'GET' && { headers: writeHeaders }),
      ...(spec.body && { body: spec.body }),
      ...(spec.query && { querystring: spec.query }),
      ...(spec.consumes && { consumes: [spec.consumes] }),
      ...(spec.produces && { produces: [spec.produces] }),
    },
  });
}

/** The id in the path. One that is no UUID names nothing. */
export function pathId(request: FastifyRequest, what: string): string {
  const id = idSchema.safeParse((request.params as { id?: string }).id);
  if (!id.success) {
    throw notFound(what);
  }
  return id.data;
}

const writeHeaders = z.object({ 'idempotency-key': writeIdSchema.optional() });

export function writeIdOf(request: FastifyRequest): string | undefined {
  return parseOrRefuse(writeHeaders, request.headers)['idempotency-key'];
}

export function writeKeyOf(request: FastifyRequest, userId: string = request.caller.id): WriteKey {
  const { id = '' } = request.params as { id?: string };
  const target = `${request.method} ${request.routeOptions.url} ${encodeURIComponent(id.toLowerCase())}`;
  return { userId, writeId: writeIdOf(request), target };
}
