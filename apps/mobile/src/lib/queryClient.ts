import { QueryClient } from '@tanstack/react-query';
import { DAY_MS, SECOND_MS } from '@smart-meter/core/clock';
import { hasCode } from './failure';

export const CACHE_LIFETIME_MS = 21 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always": without a network a call fails with its reason, and does not wait unseen.
    queries: {
      networkMode: 'always',
      staleTime: 30 * SECOND_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failures, error) =>
        failures < 1 && (hasCode(error, 'internal') || hasCode(error, 'unavailable')),
    },
    // A finished mutation is dropped at once, since its variables may hold a password.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
