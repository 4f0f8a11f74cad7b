import { SECOND_MS, systemClock } from '@smart-meter/core/clock';
import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import type { PendingJoin } from '../machine/ports';
import { outcomeOf } from '../services/leftJoin';
import { setupService } from '../services/setup.service';

const POLL_MS = 3 * SECOND_MS;

/** The meter that the user left while it was joining a network, and what has become of it. */
export function useLeftJoin() {
  const join = useQuery<PendingJoin | null>({
    queryKey: queryKeys.leftJoin,
    queryFn: skipToken,
  }).data;
  const { data: outcome = 'trying' } = useQuery({
    queryKey: queryKeys.leftJoinOutcome(join?.sentAtMs),
    queryFn: join
      ? async () => {
          const present = await setupService.findMeter(join.meter.id);
          return outcomeOf(join, present ?? null, systemClock.now());
        }
      : skipToken,
    enabled: ({ state }) => !!join && (state.data ?? 'trying') === 'trying',
    refetchInterval: POLL_MS,
  });
  return join ? { meter: join.meter, outcome } : undefined;
}
