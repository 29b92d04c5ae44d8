import type { ServerOptions as TlsOptions } from 'node:https';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance, type FastifyReply, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { healthSchema } from '../src/domain/accountWire';
import { LIMITS } from '../src/domain/limits';
import { notFound } from '../src/domain/refusal';
import { SERVER_ID_HEADER } from '../src/domain/syncWire';
import { guardRoutes } from './accounts/authenticate';
import { codeRoutes, needsSetup } from './accounts/codeRoutes';
import { deviceRoutes } from './accounts/devices';
import { Passwords, type PasswordCost } from './accounts/secrets';
import { sessionRoutes } from './accounts/sessionRoutes';
import type { Store } from './database/Store';
import { directoryRoutes } from './directory/routes';
import { acceptJson } from './http/bodies';
import type { Context } from './http/context';
import { sendError } from './http/errors';
import { route } from './http/route';
import { securityHeadersFor } from './http/securityHeaders';
import { logRoutes } from './logs/routes';
import { pdfRoutes } from './logs/pdfRoutes';
import { syncRoutes } from './sync/routes';

export { CHEAP_PASSWORDS, type PasswordCost } from './accounts/secrets';

export interface AppOptions {
  store: Store;
  /** The only clock, in milliseconds. */
  now?: () => number;
  setupCode: string;
  publicUrl: () => string;
  smtpUrl?: string;
  logger?: FastifyServerOptions['logger'];
  https?: TlsOptions;
  trustProxy?: FastifyServerOptions['trustProxy'];
  passwordCost?: PasswordCost;
}

/** A phone that loses its signal mid-upload closes nothing, and what it had sent would stay in memory for good. */
const SILENCE_LIMIT = 2 * 60_000;

/** The whole API, not yet listening. Closing it leaves the store open. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { store, now = Date.now, setupCode, publicUrl, smtpUrl, logger = false, https, trustProxy } = options;
  const context: Context = {
    store,
    now,
    setupCode,
    publicUrl,
    smtpUrl,
    passwords: new Passwords(options.passwordCost),
  };
  const { server_id } = await store.db.selectFrom('meta').select('server_id').executeTakeFirstOrThrow();
  const stamp = (reply: FastifyReply): FastifyReply =>
    reply.header(SERVER_ID_HEADER, server_id).header('cache-control', 'no-store');

  const app = Fastify({
    ...(https && { https }),
    logger,
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    connectionTimeout: SILENCE_LIMIT,
    // Fastify's own request lines hold the query, and set-up and invitation links carry their code there.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: (_error, request, reply) => sendError(notFound('Address'), request, stamp(reply as FastifyReply)),
  } satisfies FastifyServerOptions);
  app.addHook('onRequest', (request, reply, done) => {
    stamp(reply).headers(securityHeadersFor(request.url));
    done();
  });
  if (logger) {
    app.addHook('onResponse', async ({ log, method, url, ip }, { statusCode: status, elapsedTime }) => {
      log.info({ method, path: url.split('?')[0], status, ms: Math.round(elapsedTime), ip }, 'Request');
    });
  }
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('Address'), request, reply));
  // A request to an address that names nothing is answered without reading its body.
  app.removeAllContentTypeParsers();
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bore Log Field', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });

  await app.register(async api => {
    api.setValidatorCompiler(() => () => true);
    api.setSerializerCompiler(() => data => JSON.stringify(data));
    acceptJson(api);
    guardRoutes(api, context);
    route(api, 'GET /health', { summary: 'Readiness', access: 'public', reply: healthSchema }, async () => ({
      server_id,
      needs_setup: await needsSetup(store.db),
    }));
    route(
      api,
      'GET /openapi.json',
      { summary: 'This document', access: 'public', reply: z.looseObject({}) },
      async () => app.swagger(),
    );
    for (const routes of [codeRoutes, sessionRoutes, deviceRoutes, directoryRoutes, logRoutes, pdfRoutes, syncRoutes]) {
      api.register(async scope => routes(scope, context));
    }
  });
  return app;
}
