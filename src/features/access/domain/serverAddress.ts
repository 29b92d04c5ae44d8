import { invalidInput } from '../../../domain/refusal';

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#].*)?$/i;

/** The origin of whatever was typed or pasted: a bare host name, or any link into the app. */
export function readServerAddress(typed: string, allowsPlainHttp: boolean): string {
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) {
    throw invalidInput({ server: 'Enter your server’s address, like logs.example.com' });
  }
  if (scheme.toLowerCase() === 'http' && !allowsPlainHttp) {
    throw invalidInput({ server: 'The address must start with https://' });
  }
  return `${scheme}://${host}${port}`.toLowerCase();
}
