import { SECOND_MS } from '@smart-meter/core/clock';
import type { ToPhone } from '@smart-meter/core/link/phone-link';
import { forgetMeter } from '@/features/meters/services/meterCache';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { reportServerReachable } from '@/stores/connectionStore';
import { forgetFrames, takeFrame, useFleetStore } from '@/stores/liveStore';
import { pushGateway } from './pushGateway';

/** In a large fleet something changes all the time. */
const LISTS_EVERY_MS = 2 * SECOND_MS;

/** Acts on what the server says in one session. Changes are gathered until `refreshChanged`. */
export function createLiveInbox() {
  const changedMeters = new Set<string>();
  let accountChanged = false;
  let listsChanged = false;
  let listsAtMs = 0;

  function noteChange(meterId: string | null) {
    if (meterId === null) accountChanged = true;
    else changedMeters.add(meterId);
    listsChanged = true;
  }

  function receive(message: ToPhone, nowMs: number) {
    switch (message.type) {
      case 'frame':
        return takeFrame(message, message.ageMs, nowMs);
      case 'changed':
        return noteChange(message.meterId);
      case 'state':
        // Every meter's state follows `ready`. A later one is news.
        return void (useFleetStore.getState().listening && noteChange(message.meterId));
      case 'alert':
        return pushGateway.deliver(message.event);
      case 'removed':
        forgetFrames(message.meterId);
        return forgetMeter(message.meterId);
      case 'ready':
        reportServerReachable(true);
        // Anything may have changed while the phone was not listening.
        return void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }
  }

  function refreshChanged(nowMs: number) {
    if (!listsChanged && !accountChanged && changedMeters.size === 0) return;
    const withLists = listsChanged && Math.abs(nowMs - listsAtMs) >= LISTS_EVERY_MS;
    void queryClient.invalidateQueries({
      predicate({ queryKey: [root, meterId] }) {
        if (root === queryKeys.everyMeter[0]) return changedMeters.has(String(meterId));
        return root === queryKeys.meters[0] ? withLists : accountChanged;
      },
    });
    changedMeters.clear();
    accountChanged = false;
    if (withLists) [listsChanged, listsAtMs] = [false, nowMs];
  }

  return { receive, refreshChanged };
}
