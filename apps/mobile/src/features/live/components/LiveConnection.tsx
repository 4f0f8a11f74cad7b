import { useEffect } from 'react';
import { startLiveSession } from '../services/liveSession';
import { openLiveSocket, type OpenLiveSocket } from '../services/liveSocket';

/** Mounted once while signed in: one socket carries every meter's frames, and the alerts. */
export function LiveConnection({ openSocket = openLiveSocket }: { openSocket?: OpenLiveSocket }) {
  useEffect(() => startLiveSession(openSocket), [openSocket]);
  return null;
}
