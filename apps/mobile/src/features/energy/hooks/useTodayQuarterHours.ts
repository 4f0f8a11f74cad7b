import { useBuckets } from './useBuckets';

export const useTodayQuarterHours = (meterId: string) =>
  useBuckets(meterId, { granularity: 'quarter_hour' });
