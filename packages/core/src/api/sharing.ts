import * as z from 'zod';
import { serialSchema } from '../meter';
import { memberRoleSchema, roleSchema } from '../roles';
import { idSchema, instantSchema } from './fields';

/** Without 0, 1, I, L, O and U, which are misread or misheard. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 8;
export const MAX_MEMBERS = 20;

/** Takes a code as people type or paste it: any letter case, with spaces or dashes. */
const codeSchema = z
  .string()
  .max(64)
  .overwrite((typed) => typed.replace(/[\s\p{Cf}\u2010-\u2015\u2212-]/gu, '').toUpperCase())
  .regex(/^[A-Z0-9]{8}$/, `expected ${CODE_LENGTH} letters and digits`);
export const codeRequestSchema = z.strictObject({ code: codeSchema });

/** With `serial`, a transfer code for any other meter is refused and stays unused. */
export const redeemSchema = codeRequestSchema.extend({ serial: serialSchema.optional() });
export type Redeem = z.infer<typeof redeemSchema>;

/** A transfer code or an invite, the only time that it can be read. */
export const issuedCodeSchema = z.object({ code: z.string(), expiresAt: instantSchema });
export type IssuedCode = z.infer<typeof issuedCodeSchema>;

export const inviteRequestSchema = z.strictObject({ role: memberRoleSchema });
export const inviteParamsSchema = z.object({ id: idSchema, role: memberRoleSchema });
export const openInviteSchema = z.object({ role: memberRoleSchema, expiresAt: instantSchema });
export type OpenInvite = z.infer<typeof openInviteSchema>;

const personSchema = z.object({ email: z.string(), displayName: z.string().nullable() });
export type Person = z.infer<typeof personSchema>;

export const memberSchema = personSchema.extend({
  userId: z.string(),
  role: roleSchema,
});
export type Member = z.infer<typeof memberSchema>;
export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const transferOptionsSchema = z.strictObject({
  /** Passes on `systemCost` and `savedBefore`. */
  includeCosts: z.boolean().default(false),
  /** Asks the new owner, who decides. */
  stayAsInstaller: z.boolean().default(false),
});
export type TransferOptions = z.infer<typeof transferOptionsSchema>;

export const openTransferSchema = transferOptionsSchema.extend({ expiresAt: instantSchema });
export type OpenTransfer = z.infer<typeof openTransferSchema>;

export const handoverSchema = z.object({
  id: z.string(),
  direction: z.enum(['given', 'received']),
  meterId: z.string(),
  /** As it was named at the handover. */
  meterName: z.string(),
  at: instantSchema,
  otherParty: personSchema,
  /** The giver's wish to stay as installer. */
  installerRequest: z.enum(['none', 'pending', 'accepted', 'declined']),
});
export type Handover = z.infer<typeof handoverSchema>;

export const handoverAnswerSchema = z.strictObject({ keepInstaller: z.boolean() });
