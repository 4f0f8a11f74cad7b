import type * as z from 'zod';
import type { User } from '@smart-meter/core/api/account';
import type { AlertEvent, AlertRule } from '@smart-meter/core/api/alerts';
import { describeIssues, ERROR_STATUS, type ErrorCode } from '@smart-meter/core/api/errors';
import type { Meter } from '@smart-meter/core/api/meters';
import type { Tariff } from '@smart-meter/core/api/tariffs';

export const createState = () => ({
  users: [] as (User & { password: string })[],
  meters: [] as Meter[],
  tariffs: new Map<string, Tariff>(),
  rules: [] as AlertRule[],
  events: [] as AlertEvent[],
  deviceTokens: new Set<string>(),
  transferCodes: new Map<string, { meterId: string; expiresAtMs: number }>(),
  /** Manufactured meters' claim keys, by serial. */
  claimKeys: new Map<string, string>(),
  nonces: new Set<string>(),
  lastId: 0,
});
export type State = ReturnType<typeof createState>;

export interface Call {
  state: State;
  user: State['users'][number];
  /** The path's `:id`. */
  id: string;
  /** All the path's `:names`, in order. */
  params: string[];
  query: Record<string, string>;
  body: unknown;
}

/** By `METHOD /path`. A handler that returns nothing answers 204. */
export type Handlers = Record<string, (call: Call) => unknown>;

export class Refusal extends Error {
  readonly status: number;
  constructor(
    readonly code: ErrorCode,
    message: string = code,
  ) {
    super(message);
    this.status = ERROR_STATUS[code];
  }
}

export function refuse(code: ErrorCode, message?: string): never {
  throw new Refusal(code, message);
}

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal('invalid_input', describeIssues(result.error.issues));
  return result.data;
}

export const nextId = (state: State, prefix: string) => `${prefix}-${++state.lastId}`;

export const owns = ({ state, user }: Call, meterId: string) =>
  state.meters.some((meter) => meter.id === meterId && meter.ownerId === user.id);

export const ownMeter = ({ state, user, id }: Call, meterId = id) =>
  state.meters.find((meter) => meter.id === meterId && meter.ownerId === user.id) ??
  refuse('not_found');
