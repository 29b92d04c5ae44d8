import { InvalidArgumentError, Option, type Command } from 'commander';
import { CommandError } from './CommandError';

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string;
}

export interface ServeSettings extends StorageSettings {
  port: number;
  host: string;
  publicUrl?: string;
  smtpUrl?: string;
  setupCode?: string;
  tlsCert?: string;
  tlsKey?: string;
  trustProxy?: string;
  allowPlainHttp?: string | true;
  logLevel: string;
}

/** A flag, and the variable of the same name: --data-dir and DATA_DIR. An empty variable counts as unset. */
function setting(flags: string, description: string): Option {
  const option = new Option(flags, description);
  const variable = option.name().toUpperCase().replaceAll('-', '_');
  if (process.env[variable]?.trim() === '') delete process.env[variable];
  return option.env(variable);
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text.trim()) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

function parseOrigin(text: string): string {
  const url = URL.parse(text);
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== `${url.origin}/`) {
    throw new InvalidArgumentError('Use an address with no path, like https://logs.example.com.');
  }
  return url.origin;
}

export function storageOptions(): Option[] {
  return [
    setting('--data-dir <folder>', 'where the SQLite database is kept').default('data'),
    setting('--database-url <url>', 'use PostgreSQL instead: postgres://user:password@host/name'),
  ];
}

export function publicUrlOption(): Option {
  const description = 'the address that people use, for set-up and invitation links';
  return setting('--public-url <url>', description).argParser(parseOrigin);
}

export function listenOptions(logLevel: string): Option[] {
  return [
    setting('--port <number>', 'port to listen on; 0 takes a free one').default(8080).argParser(parsePort),
    setting('--log-level <level>', 'how much to log, as JSON lines')
      .choices(['debug', 'info', 'warn', 'error', 'silent'])
      .default(logLevel),
  ];
}

export function serveOptions(): Option[] {
  return [
    ...listenOptions('info'),
    setting('--host <address>', 'address to listen on').default('127.0.0.1'),
    ...storageOptions(),
    publicUrlOption(),
    setting('--smtp-url <url>', 'mail invitations through smtps://user:password@host'),
    setting('--setup-code <code>', 'the first administrator’s one-time code (default: random, and printed)'),
    setting('--tls-cert <file>', 'serve HTTPS with this PEM certificate chain'),
    setting('--tls-key <file>', 'the certificate’s PEM private key'),
    setting('--trust-proxy <addresses>', 'believe X-Forwarded-For from these addresses or ranges, comma-separated'),
    // With a value, so that ALLOW_PLAIN_HTTP=false does not count as asking for it.
    setting(
      '--allow-plain-http [answer]',
      'listen off loopback without TLS, as behind a proxy on another machine',
    ).choices(['true', 'false']),
  ];
}

/** Checked here and not by the flag's parser, whose message would print the password. */
export function requireScheme(name: string, url: string | undefined, schemes: string[]): void {
  if (url !== undefined && !schemes.some(scheme => url.startsWith(`${scheme}://`))) {
    throw new CommandError(`${name} must start with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`);
  }
}

export function withOptions(command: Command, options: Option[]): Command {
  options.forEach(option => command.addOption(option));
  return command;
}
