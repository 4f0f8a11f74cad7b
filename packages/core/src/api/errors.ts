import * as z from 'zod';

/** Every error that the API gives, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  invalid_grant: 400,
  invalid_client: 400,
  unsupported_grant_type: 400,
  unauthorized: 401,
  forbidden: 403,
  wrong_password: 403,
  invalid_proof: 403,
  not_found: 404,
  invalid_code: 404,
  too_slow: 408,
  conflict: 409,
  email_taken: 409,
  meter_owned: 409,
  meter_reserved: 409,
  already_yours: 409,
  other_meter: 409,
  has_history: 409,
  too_many_members: 409,
  mail_off: 409,
  email_unverified: 409,
  in_progress: 409,
  outcome_unknown: 409,
  too_large: 413,
  unsupported_type: 415,
  key_reused: 422,
  rate_limited: 429,
  headers_too_large: 431,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  // A string, so that an older app can read the errors of a newer server.
  code: z.string(),
  message: z.string(),
});

/** Zod's issues as one line: `grid: expected 3 values; ts: expected a number`. */
export function describeIssues(issues: readonly { path: PropertyKey[]; message: string }[]) {
  return issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message))
    .join('; ')
    .slice(0, 500);
}
