import { ApiError } from '../../http/api-error';
import type { UrdbRate } from './rate';
import type { Grid } from './times';

const ALL_IN_FIRST = Array.from({ length: 12 }, () => Array<number>(24).fill(0));

export function checkPeriods(field: string, named: number[], count: number) {
  const highest = Math.max(...named);
  if (highest < count) return;
  throw new ApiError('invalid_input', `${field}: names period ${highest}, which has no prices`);
}

/** A rate with one period needs no schedule. */
export function gridOf(rate: UrdbRate, kind: 'energy' | 'demand'): Grid {
  const count = rate[`${kind}ratestructure`]?.length ?? 0;
  const scheduleOf = (days: 'weekday' | 'weekend') => {
    const field = `${kind}${days}schedule` as const;
    const schedule = rate[field] ?? (count === 1 ? ALL_IN_FIRST : undefined);
    if (!schedule)
      throw new ApiError('invalid_input', `${field}: is missing, but there are ${count} periods`);
    checkPeriods(field, schedule.flat(), count);
    return schedule;
  };
  return { weekday: scheduleOf('weekday'), weekend: scheduleOf('weekend') };
}
