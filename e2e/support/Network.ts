import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { BrowserContext } from '@playwright/test';

/** The wire between one browser and the server. Pages, workers and the service worker all pass through it. */
export class Network {
  /** "METHOD /path" of each request that the server has answered, whatever became of the answer. */
  readonly answered: string[] = [];
  private isCut = false;
  private fault: { kind: 'hold' | 'drop'; path: RegExp } | null = null;
  private held: (() => void)[] = [];

  private readonly proxy = createServer((incoming, outgoing) => {
    if (this.isCut) return void incoming.socket.destroy();
    const { method, headers, url: path = '/' } = incoming;
    const forwarded = request(this.serverUrl + path, { method, headers, agent: false }, reply => {
      this.answered.push(`${method} ${path}`);
      reply.on('error', () => outgoing.destroy());
      const deliver = () => {
        const { connection: _connection, ...replyHeaders } = reply.headers;
        reply.pipe(outgoing.writeHead(reply.statusCode!, replyHeaders));
      };
      if (!this.fault?.path.test(path)) deliver();
      else if (this.fault.kind === 'hold') this.held.push(deliver);
      else outgoing.destroy();
    });
    forwarded.on('error', () => outgoing.destroy());
    outgoing.on('close', () => forwarded.destroy());
    incoming.pipe(forwarded);
  });

  /** The browser that is told when the network goes and comes. */
  context?: BrowserContext;

  constructor(private readonly serverUrl: string) {}

  /** Returns the address for the browser to use. */
  async listen() {
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
  }

  /** Airplane mode. With `silently`, the browser still believes that it is online. */
  async cut({ silently = false } = {}) {
    this.isCut = true;
    this.proxy.closeAllConnections();
    if (!silently) await this.context?.setOffline(true);
  }

  /** Requests reach the server; their replies wait for `restore`. */
  holdReplies(path = /./) {
    this.fault = { kind: 'hold', path };
  }

  /** Requests reach the server; their replies are lost. */
  dropReplies(path = /./) {
    this.fault = { kind: 'drop', path };
  }

  /** Ends every fault, and delivers what was held. */
  async restore() {
    this.isCut = false;
    this.fault = null;
    this.held.splice(0).forEach(deliver => deliver());
    await this.context?.setOffline(false);
  }

  close() {
    this.proxy.close();
    this.proxy.closeAllConnections();
  }
}
