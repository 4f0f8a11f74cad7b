import * as z from 'zod';

export const memberRoleSchema = z.enum(['viewer', 'installer']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export const roleSchema = z.enum(['owner', ...memberRoleSchema.options]);
export type Role = z.infer<typeof roleSchema>;

const ROLES_WITH = {
  /** Power, energy, phases and health, with alert rules and a note of one's own. */
  view: ['owner', 'viewer', 'installer'],
  /** Any price, cost or saving. */
  viewMoney: ['owner', 'viewer'],
  /** Change the clamps, the site's fields and the Wi-Fi. */
  install: ['owner', 'installer'],
  /** Every other change. */
  manage: ['owner'],
} satisfies Record<string, Role[]>;
export type Permission = keyof typeof ROLES_WITH;

export const may = (role: Role, permission: Permission) =>
  ROLES_WITH[permission].some((allowed) => allowed === role);
