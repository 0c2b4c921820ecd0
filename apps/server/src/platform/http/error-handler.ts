import { ApiError, createFieldError, isApiError } from '@company-manager/contract';
import { AmountRangeError } from '@company-manager/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

// Connection failure, serialisation failure or deadlock, exhausted resources, lock timeout, cancellation or shutdown.
const TRANSIENT_SQLSTATE = /^(08|40|53|55P03|57)/;
const SOCKET_ERROR_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// pg reports these conditions as plain errors without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

export function convertDatabaseError({ code = '', severity, table, constraint = '' }: pg.DatabaseError): ApiError {
  if (severity === 'FATAL' || TRANSIENT_SQLSTATE.test(code)) {
    return new ApiError('service_unavailable');
  }
  if (code === '22003') {
    return new ApiError('amount_too_large');
  }
  // A unique constraint that users can violate is named <table>_<column>_unique.
  if (code === '23505' && constraint.endsWith('_unique')) {
    const column = constraint.slice(`${table}_`.length, -'_unique'.length);
    return new ApiError('duplicate_value', {
      field: column.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase()),
    });
  }
  return new ApiError('internal_error');
}

function convertError(error: FastifyError, request: FastifyRequest): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (error instanceof AmountRangeError) {
    return new ApiError('amount_too_large');
  }
  if (error instanceof pg.DatabaseError) {
    return convertDatabaseError(error);
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', { limitBytes: request.routeOptions.bodyLimit });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createFieldError('', error.message);
  }
  if (SOCKET_ERROR_CODE.test(error.code) || CONNECTION_ERROR_MESSAGE.test(error.message)) {
    return new ApiError('service_unavailable');
  }
  return new ApiError('internal_error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertError(error, request);
  if (apiError.status >= 500) {
    // Other properties of a database or validation error can hold row values.
    request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  }
  if (isApiError(apiError, 'rate_limited')) {
    reply.header('Retry-After', apiError.data.retryAfterSeconds);
  }
  reply.status(apiError.status).send({ error: apiError.code, ...apiError.data });
}
