import type { ApiErrorBody } from '@ksg/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import Joi from 'joi';

import { ApiError, invalid, notFound } from './errors';
import { explainOutage } from './hosting/outages';

const SERVER_ERROR = new ApiError(
  500,
  'server_error',
  'Something went wrong on our side. Please try again.',
);

function explain(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validationContext === 'params') return notFound();
  const status = error.statusCode ?? 500;
  if (Joi.isError(error))
    return invalid(error.details[0]?.path.join('.') || undefined, error.message);
  // A path that the file server will not open. Our own 403 means an expired plan and nothing else.
  if (status === 403) return notFound();
  if (status === 413) return new ApiError(413, 'too_large', 'That is too large to send.');
  if (status === 415) return invalid(undefined, 'That content type is not accepted here.');
  if (status < 500) return invalid(undefined, 'The request could not be read.');
  return undefined;
}

/** Gives every failure the one error shape. */
export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = explain(error) ?? explainOutage(error);
  if (!refusal || refusal.status >= 500) {
    request.log.error(
      { err: error, route: request.routeOptions.url },
      refusal?.code ?? 'Request failed',
    );
  }
  const { status, code, message, field } = refusal ?? SERVER_ERROR;
  const body: ApiErrorBody = { error: { code, message, field } };
  void reply.code(status).send(body);
}
