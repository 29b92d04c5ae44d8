import { randomBytes } from 'node:crypto';
import { isIPv6, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { needsSetup } from '../accounts/codeRoutes';
import { buildApp } from '../app';
import type { Store } from '../database/open';
import { CommandError, failWith } from './CommandError';
import { hostWebApp } from './hostWebApp';
import { requireScheme, type ServeSettings } from './settings';
import { openStorage } from './storage';
import { chooseTls } from './transport';

const GRACE_MS = 5000;

async function listen(app: FastifyInstance, { host, port }: ServeSettings): Promise<number> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') return failWith(`Cannot listen on ${host}, port ${port}`)(error);
    throw new CommandError(`Port ${port} is already in use. Stop what is using it, or choose another with --port.`);
  });
  return (app.server.address() as AddressInfo).port;
}

/** Requests under way get a moment to finish. One that is cut short is simply sent again by its device. */
function stopOnSignal(app: FastifyInstance, store: Store): void {
  let stopping = false;
  const stop = async (): Promise<void> => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    await store.close();
    process.exit(0);
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
}

/** Runs the API and the browser app in `webFolder` until a signal stops it. Resolves once it is listening. */
export async function serve(settings: ServeSettings, webFolder: string): Promise<void> {
  const { host, smtpUrl, trustProxy, setupCode = randomBytes(12).toString('hex') } = settings;
  requireScheme('SMTP_URL', smtpUrl, ['smtp', 'smtps']);
  const https = chooseTls(settings);
  const store = await openStorage(settings);
  let address = '';
  const publicUrl = (): string => settings.publicUrl ?? address;
  // A log on a full disk, or a closed pipe, must not stop the server.
  process.stdout.on('error', () => undefined);
  const logger = { level: settings.logLevel, stream: process.stdout };
  const app = await buildApp({ store, setupCode, publicUrl, smtpUrl, logger, https, trustProxy }).catch(
    failWith('Cannot start with these settings'),
  );
  await hostWebApp(app, webFolder);
  const awaitsSetup = await needsSetup(store.db);
  stopOnSignal(app, store);
  address = `${https ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${await listen(app, settings)}`;

  const next = awaitsSetup
    ? `Create the first administrator at ${publicUrl()}/app/setup?code=${encodeURIComponent(setupCode)}`
    : `Open ${publicUrl()}/app/`;
  console.log(`Bore Log Field is listening on ${address}\n${next}`);
}
