import { gunzipSync } from 'node:zlib';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../../server/app';
import { openDatabase } from '../../server/database/open';
import { SERVER_ID_HEADER } from '../../src/domain/syncWire';

export const SETUP_CODE = 'test-setup-code';

export interface Exchange {
  method: string;
  path: string;
  /** The request's JSON, decompressed. */
  body: ReturnType<typeof JSON.parse>;
  config: InternalAxiosRequestConfig;
}
export interface Answer {
  status: number;
  headers: Record<string, unknown>;
  data: unknown;
}
/** Stands between a device and the server. `pass` hands the request on, as often as it is called. */
export type Interference = (exchange: Exchange, pass: () => Promise<Answer>) => Promise<Answer>;

/** The stand-in backend: the server's own routes over an in-memory database, with no socket. */
export class InMemoryBackend {
  serverId = '';
  app!: FastifyInstance;
  store!: Awaited<ReturnType<typeof openDatabase>>;

  constructor(private readonly now: () => number) {}

  /** With a file, the server can be stopped and started again. */
  async start(file = ':memory:') {
    this.store = await openDatabase({ file });
    this.app = await buildApp({
      store: this.store,
      now: this.now,
      setupCode: SETUP_CODE,
      publicUrl: () => 'http://127.0.0.1',
      passwordCost: { memoryCost: 8, timeCost: 1 },
    });
    this.serverId = (await this.app.inject('/health')).json().server_id;
    return this;
  }

  async stop() {
    await this.app.close();
    await this.store.close();
  }

  async answer(config: InternalAxiosRequestConfig): Promise<Answer> {
    const query = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
    const reply = await this.app.inject({
      method: config.method as 'get',
      url: config.url,
      query: Object.fromEntries(query.map(([name, value]) => [name, String(value)])),
      headers: Object.fromEntries(
        Object.entries(config.headers.toJSON()).map(([name, value]) => [name, String(value)]),
      ),
      payload: config.data instanceof ArrayBuffer || config.data?.byteLength ? Buffer.from(config.data) : config.data,
    });
    const data = config.responseType === 'arraybuffer' ? new Uint8Array(reply.rawPayload).buffer : reply.body;
    return { status: reply.statusCode, headers: reply.headers, data };
  }
}

export function transportTo(
  backend: (url: string) => InMemoryBackend,
  interference: () => Interference | null,
): AxiosAdapter {
  return async config => {
    const gzipped = config.headers.get('Content-Encoding') === 'gzip';
    const json = gzipped ? gunzipSync(Buffer.from(config.data)).toString() : config.data;
    const exchange = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      config,
      body: typeof json === 'string' ? JSON.parse(json) : undefined,
    };
    const pass = () => backend(String(config.baseURL)).answer(config);
    const answer = await (interference()?.(exchange, pass) ?? pass());
    return { ...answer, statusText: '', config } as Awaited<ReturnType<AxiosAdapter>>;
  };
}

/** Ways for the backend to fail, time out or refuse. */
export const faults = {
  unreachable: (async () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'))) as Interference,
  timeOut: (async () => Promise.reject(new AxiosError('timeout of 20000ms exceeded', 'ECONNABORTED'))) as Interference,
  /** The server does the work, and the device never hears. */
  loseReply: (async (exchange, pass) => pass().then(() => faults.timeOut(exchange, pass))) as Interference,
  refuse:
    (backend: InMemoryBackend, status: number, message = `Refused with ${status}`): Interference =>
    async () => ({
      status,
      headers: { [SERVER_ID_HEADER]: backend.serverId },
      data: JSON.stringify({ code: 'test', message }),
    }),
  /** A captive portal or a proxy answers instead. */
  stranger:
    (status: number, data: string): Interference =>
    async () => ({ status, headers: {}, data }),
  only:
    (path: string, fault: Interference): Interference =>
    (exchange, pass) =>
      exchange.path.includes(path) ? fault(exchange, pass) : pass(),
};
