import type { MeterState } from '@smart-meter/core/api/meters';
import type { ToPhone } from '@smart-meter/core/link/phone-link';
import { pushGateway } from './pushGateway';
import { forgetMeter, metersQuery } from '@/features/meters/services/meterCache';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { reportServerReachable } from '@/stores/connectionStore';
import { forgetFrames, takeFrame } from '@/stores/liveStore';
import { RECENT_KEY } from './recent.service';

const announced = new Map<string, MeterState>();

export function handleLiveMessage(message: ToPhone, nowMs: number) {
  switch (message.type) {
    case 'frame':
      return takeFrame(message, message.ageMs, nowMs);
    case 'state':
      return void announced.set(message.meterId, message.state);
    case 'alert':
      return void pushGateway.deliver(message.event);
    case 'removed':
      forgetFrames(message.meterId);
      return forgetMeter(message.meterId);
    case 'ready':
      reportServerReachable(true);
      // The server remembers the alerts and the power that the phone missed while it was away.
      void queryClient.invalidateQueries({ queryKey: queryKeys.alertEvents });
      return void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[2] === RECENT_KEY,
      });
  }
}

/** Reloads the list once for all the meters that were added, or set up, on another device. */
export function catchUpMeterList() {
  if (announced.size === 0) return;
  const listed = queryClient.getQueryData(metersQuery.queryKey);
  if (!listed || queryClient.isFetching(metersQuery) > 0) return;
  for (const { id, state } of listed) {
    if (state !== 'provisioning' || announced.get(id) !== 'live') announced.delete(id);
  }
  if (announced.size > 0) void queryClient.invalidateQueries(metersQuery);
  announced.clear();
}
