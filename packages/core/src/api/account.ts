import * as z from 'zod';
import { currencySchema } from '../money/currencies';
import { instantSchema, lineSchema } from './fields';

export const OAUTH_CLIENT_ID = 'smart-meter-app';

export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 256;
export const DISPLAY_NAME_MAX_LENGTH = 60;

/** Finds an account. Any address that was ever accepted passes. */
export const knownEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(254, 'at most 254 characters')
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, 'expected an email address');

const WORD = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[\\p{L}\\p{N}](?:[\\p{L}\\p{M}\\p{N}-]*[\\p{L}\\p{M}\\p{N}])?';
/** RFC 6531's unquoted form, at a domain that has a dot. Zod's own patterns are ASCII or too lax. */
const DELIVERABLE = new RegExp(`^${WORD}(?:\\.${WORD})*@(?:${LABEL}\\.)+(?=\\p{L}.)${LABEL}$`, 'u');

/** An address that an account may be given. */
export const emailSchema = knownEmailSchema.pipe(
  z.string().regex(DELIVERABLE, 'expected an email address, such as name@example.com'),
);

export const passwordSchema = z
  .string()
  .min(PASSWORD_MIN_LENGTH, `at least ${PASSWORD_MIN_LENGTH} characters`)
  .max(PASSWORD_MAX_LENGTH, `at most ${PASSWORD_MAX_LENGTH} characters`);

export const displayNameSchema = lineSchema(DISPLAY_NAME_MAX_LENGTH);

export const userSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  /** A new address whose link has not been followed yet. */
  pendingEmail: z.string().nullable(),
  displayName: z.string().nullable(),
  currency: z.string(),
  alertsByMail: z.boolean(),
  /** Whether this server can send mail at all. */
  mailEnabled: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const userPatchSchema = z.strictObject({
  displayName: displayNameSchema.nullable().optional(),
  currency: currencySchema.optional(),
  alertsByMail: z.boolean().optional(),
});
export type UserPatch = z.input<typeof userPatchSchema>;

const currentPasswordSchema = z.string().min(1, 'must not be empty').max(PASSWORD_MAX_LENGTH);

export const emailChangeSchema = z.strictObject({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type EmailChange = z.infer<typeof emailChangeSchema>;

export const passwordChangeSchema = z.strictObject({
  currentPassword: currentPasswordSchema,
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

// OAuth bodies are not strict: RFC 6749 has the server ignore parameters that it does not know.
const parameter = z.string().min(1).max(512);

export const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    client_id: parameter,
    code: parameter,
    code_verifier: parameter,
    redirect_uri: parameter,
  }),
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: parameter }),
]);
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const refreshRequestSchema = z.object({ refresh_token: parameter });
export const revokeRequestSchema = z.object({ token: parameter });

export const tokensSchema = z.object({
  token_type: z.literal('Bearer'),
  access_token: z.string(),
  /** Seconds. */
  expires_in: z.number(),
  refresh_token: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;
