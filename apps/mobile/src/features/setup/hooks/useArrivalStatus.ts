import { useLive } from '@/features/live/hooks/useLive';

/** What the last step may claim: that the meter once reached the server does not make it live. */
export const useArrivalStatus = (meterId: string) =>
  useLive(meterId, ({ isLive, frame }) => (isLive ? 'live' : frame ? 'offline' : 'silent'));
