import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const FILE_NAME = /^(assets\/)?[\w-][\w.-]*\.\w+$/;
const OUTSIDE_THE_API = { schema: { hide: true } };

/** Serves the built browser app at /app/. Any address there that does not name a file is a screen. */
export async function hostWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, { root: folder, serve: false, preCompressed: true, cacheControl: false });
  for (const path of ['/', '/app']) {
    app.get(path, OUTSIDE_THE_API, (_request, reply) => reply.redirect('/app/'));
  }
  app.get<{ Params: { '*': string } }>('/app/*', OUTSIDE_THE_API, (request, reply) => {
    const file = FILE_NAME.test(request.params['*']) ? request.params['*'] : 'index.html';
    // An asset's name holds a hash of its content.
    const caching = file.startsWith('assets/') ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', caching).header('vary', 'accept-encoding').sendFile(file);
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (reply.statusCode >= 400) reply.header('cache-control', 'no-store');
    done();
  });
}
