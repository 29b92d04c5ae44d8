import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { LIMITS } from '../../src/domain/limits';
import { parseJson } from '../../src/domain/parseJson';
import { invalidInput, Refusal } from '../../src/domain/refusal';

export function tooLarge(limit: number): Refusal {
  return new Refusal(413, 'too_large', `That request is over the limit of ${limit / 2 ** 20} MB`);
}

function unreadable(message: string): Refusal {
  return new Refusal(422, 'unreadable', message);
}

function inflate(request: FastifyRequest, body: Buffer): Buffer {
  const encoding = request.headers['content-encoding']?.toLowerCase() ?? 'identity';
  if (encoding === 'identity' || body.length === 0) {
    return body;
  }
  if (encoding !== 'gzip') {
    throw unreadable('Content-Encoding must be gzip, or left out');
  }
  const limit = request.routeOptions.bodyLimit;
  try {
    return gunzipSync(body, { maxOutputLength: limit });
  } catch (error) {
    throw (error as { code?: string }).code === 'ERR_BUFFER_TOO_LARGE'
      ? tooLarge(limit)
      : unreadable('The body is not valid gzip');
  }
}

/** An empty body is no body, whatever its type says. */
export function readJson(request: FastifyRequest, body: Buffer = Buffer.alloc(0)): unknown {
  const bytes = inflate(request, body);
  if (!isUtf8(bytes)) {
    throw unreadable('The body is not UTF-8 text');
  }
  // Windows tools begin UTF-8 with a byte order mark.
  const text = bytes.toString().replace(/^\uFEFF/, '');
  try {
    return text === '' ? undefined : parseJson(text, LIMITS.jsonValues);
  } catch (error) {
    throw error instanceof RangeError
      ? invalidInput({ body: `At most ${LIMITS.jsonValues.toLocaleString('en-US')} values in one request` })
      : unreadable('The body is not valid JSON');
  }
}

/** `read` makes `request.body` of the bytes as they came. */
export function acceptJson(
  app: FastifyInstance,
  read: (request: FastifyRequest, body: Buffer) => unknown = readJson,
): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (request: FastifyRequest, body: Buffer) =>
    read(request, body),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request: FastifyRequest, body: Buffer) => {
    if (body.length > 0) {
      throw unreadable('Send JSON as application/json, and a PDF as application/pdf');
    }
  });
}

/** A body of another type is left unparsed, since it may be as large as a PDF. */
export function acceptPdf(app: FastifyInstance): void {
  acceptJson(app, () => undefined);
  app.addContentTypeParser('application/pdf', { parseAs: 'buffer' }, async (request: FastifyRequest, body: Buffer) =>
    inflate(request, body),
  );
}

const WORTH_COMPRESSING = 512;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Sizes one chunk to hold a whole page, since the compressing thread waits for the main one between chunks. */
const USUAL_SHRINKING = 3;

const compress = promisify(gzip);

/** The body to answer with. It is compressed on another thread, so that other requests go on meanwhile. */
export async function encodeJson(request: FastifyRequest, reply: FastifyReply, json: Buffer): Promise<Buffer> {
  const compressed = json.length >= WORTH_COMPRESSING && ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '');
  const body = compressed ? await compress(json, { chunkSize: Math.ceil(json.length / USUAL_SHRINKING) }) : json;
  reply.type('application/json; charset=utf-8').headers(compressed ? { 'content-encoding': 'gzip' } : {});
  return body;
}
