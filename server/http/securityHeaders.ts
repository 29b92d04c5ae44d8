import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Sync answers are only ever data, and on a weak link a page's headers would outweigh an idle one. */
const SYNC_HEADERS = { 'content-security-policy': "default-src 'none'", 'x-content-type-options': 'nosniff' };

/** They are the same for every request, so helmet is asked once. */
function helmetHeaders(): OutgoingHttpHeaders {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } })(
    response.req,
    response,
    () => {},
  );
  return response.getHeaders();
}

const PAGE_HEADERS = helmetHeaders();

export function securityHeadersFor(url: string): OutgoingHttpHeaders {
  return url.startsWith('/sync/') ? SYNC_HEADERS : PAGE_HEADERS;
}
