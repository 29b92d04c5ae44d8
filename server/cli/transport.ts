import { readFileSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { CommandError, failWith } from './CommandError';
import type { ServeSettings } from './settings';

export function isLoopback(host: string): boolean {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return host === 'localhost' || (isIP(host) !== 0 && loopback.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4'));
}

/** The certificate to serve with, or nothing where plain HTTP is safe or was asked for. */
export function chooseTls(settings: ServeSettings): { cert: Buffer; key: Buffer } | undefined {
  const { tlsCert, tlsKey, host, allowPlainHttp } = settings;
  if (tlsCert && tlsKey) {
    try {
      const pair = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
      createSecureContext(pair);
      return pair;
    } catch (error) {
      return failWith('Cannot use --tls-cert and --tls-key')(error);
    }
  }
  if (tlsCert || tlsKey) throw new CommandError('Give both --tls-cert and --tls-key.');
  if (!isLoopback(host) && String(allowPlainHttp) !== 'true') {
    throw new CommandError(
      `Plain HTTP on ${host} would send passwords unencrypted. ` +
        'Give --tls-cert and --tls-key, or --allow-plain-http if a proxy in front provides HTTPS.',
    );
  }
  return undefined;
}
