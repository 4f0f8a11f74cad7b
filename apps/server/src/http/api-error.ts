import { describeIssues, ERROR_STATUS, type ErrorCode } from '@smart-meter/core/api/errors';
import type * as z from 'zod';

/** A refusal whose message is fit to show to the caller. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
  }
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_input', describeIssues(result.error.issues));
  return result.data;
}
