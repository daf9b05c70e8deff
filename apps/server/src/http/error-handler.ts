import { DomainError, type ErrorBody, type ErrorCode } from '@superapp/domain/errors.ts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const CODE_BY_FRAMEWORK_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToDomainError(error: FastifyError | DomainError, request: FastifyRequest): DomainError {
  if (error instanceof DomainError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new DomainError('payload_too_large', `body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`);
  if (statusCode < 500) return new DomainError(CODE_BY_FRAMEWORK_STATUS[statusCode] ?? 'invalid_input', error.message);
  request.log.error(
    { err: error },
    `Unhandled error in ${request.method} ${request.routeOptions.url}, requestId=${request.id}`,
  );
  return new DomainError('internal_error', `Unexpected error in requestId=${request.id}`);
}

/** Converts every error to `{code, message, details?}`. Unexpected errors are logged and never described to the client. */
export function handleError(error: FastifyError | DomainError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = convertToDomainError(error, request);
  if (details?.retryAfterSeconds) void reply.header('retry-after', details.retryAfterSeconds);
  void reply.status(statusCode).send({ code, message, details } satisfies ErrorBody);
}
