import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { notFound, Refusal } from '../../src/domain/refusal';
import { spellOut } from '../logs/restLog';
import { tooLarge } from './bodies';

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return tooLarge(request.routeOptions.bodyLimit);
  }
  if (status === 403 || status === 404) {
    return notFound('Address');
  }
  if (status < 500) {
    return new Refusal(422, 'unreadable', 'The request could not be read');
  }
  // A database error's other fields may quote the row.
  request.log.error({ code: error.code, stack: error.stack }, 'Request failed');
  return new Refusal(500, 'server_error', 'The server could not finish that. Try again shortly.');
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message, fields, record } = asRefusal(error, request);
  if (status === 413) {
    // Fastify would hang up on a client that is still sending, which then sees a broken pipe and not this answer.
    reply.header('connection', 'keep-alive');
  }
  return reply
    .status(status)
    .type('application/json; charset=utf-8')
    .send({ code, message, fields, record: record && spellOut(record) });
}
