import { SECOND_MS } from '@smart-meter/core/clock';
import { useSummary } from './useSummary';

/** Today's energy and money, moving with the readings. */
export const useTodayTotals = (meterId: string) => useSummary(meterId, {}, 5 * SECOND_MS);
