import type { Meter } from '@smart-meter/core/api/meters';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import type { PendingJoin } from '../machine/ports';

/** How long firmware keeps trying new credentials. */
const METER_TRIES_FOR_MS = 5 * MINUTE_MS;

export type JoinOutcome = 'trying' | 'joined' | 'failed';

/** Kept with the cached answers, so that it survives a restart and ends at sign-out. */
export const rememberLeftJoin = (join: PendingJoin | null) =>
  void queryClient.setQueryData(queryKeys.leftJoin, join);

/** A later run of the wizard has brought this meter online, and tells so itself. */
export function forgetLeftJoinOf(serial: string) {
  const join = queryClient.getQueryData<PendingJoin | null>(queryKeys.leftJoin);
  if (join?.meter.serial === serial) rememberLeftJoin(null);
}

/** `present` is the meter as the server had it at `atMs`. A reservation that lapsed leaves none. */
export function outcomeOf(join: PendingJoin, present: Meter | null, atMs: number): JoinOutcome {
  if (!present) return 'failed';
  if (present.setupSession !== join.meter.setupSession) return 'joined';
  return atMs - join.sentAtMs > METER_TRIES_FOR_MS ? 'failed' : 'trying';
}
