import { ApiError } from '@company-manager/contract';
import * as v from 'valibot';

/** Validates a request's params, query or body, and throws `invalid_request` with the invalid fields. */
export function parseRequestValue<Output>(schema: v.GenericSchema<unknown, Output>, value: unknown): Output {
  const result = v.safeParse(schema, value, { abortPipeEarly: true });
  if (!result.success) {
    const fields = result.issues.map((issue) => ({ path: v.getDotPath(issue) ?? '', message: issue.message }));
    throw new ApiError('invalid_request', { fields: fields.slice(0, 100) });
  }
  return result.output;
}
