import type { FailureBody } from '@ticket-inventory/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isMissingParent, isUnavailable } from '../database/failures';
import { TooManyTries } from './rate-limits';
import { invalid, notFound, Refusal, tooLarge } from './refusals';

export function answerFailure(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  if (refusal.status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
  if (refusal instanceof TooManyTries) void reply.header('retry-after', refusal.retryAfterSeconds);
  const body: FailureBody = { error: { code: refusal.code, message: refusal.message, ...refusal.extras } };
  void reply.status(refusal.status).send(body);
}

function asRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    const message = 'This file is over 20 MB. Attach a smaller one.';
    return tooLarge(message, { fields: { file: message } });
  }
  if (error.statusCode === 413)
    return tooLarge('This request is too large. JSON may be 1 MB, and a form may hold one file.');
  if (error.statusCode === 404 || error.statusCode === 403) return notFound('address');
  if (error.statusCode && error.statusCode < 500) {
    return invalid({ body: `This request could not be read as ${request.isMultipart?.() ? 'a form' : 'JSON'}.` });
  }
  if (isMissingParent(error)) return notFound('record');
  if (isUnavailable(error))
    return new Refusal(503, 'unavailable', 'The database is not answering. Try again in a moment.');
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}
