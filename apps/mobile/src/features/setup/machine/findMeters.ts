import { SECOND_MS } from '@smart-meter/core/clock';
import { warmUpCurves } from '@smart-meter/provisioning/warm-up';
import type { Advertisement } from '../bluetooth/port';
import { problemIn, type Activity } from './Activity';

const CHECK_MS = SECOND_MS;
const GONE_AFTER_MS = 10 * SECOND_MS;
const HELP_AFTER_MS = 6 * SECOND_MS;
const MAX_NEARBY = 100;

/** Waits until Bluetooth can be used. The system asks only after the user has read why. */
export async function gainAccess(activity: Activity, mayAsk: boolean) {
  const { bluetooth } = activity.ports;
  // A request that fails leaves the permission unsettled, which is shown as denied.
  if (mayAsk) await bluetooth.requestAccess().catch(() => undefined);
  for (;;) {
    const state = await bluetooth.state();
    if (state === 'ready') return activity.send({ type: 'bluetoothReady' });
    if (state === 'unasked' && !mayAsk) return activity.send({ type: 'needsConsent' });
    activity.report(problemIn(state));
    await activity.wait(state === 'starting' ? CHECK_MS / 10 : CHECK_MS);
  }
}

/** Lists meters in the order first heard, so that no row moves under a thumb. */
export async function findMeters(activity: Activity, onlySerial?: string) {
  const { bluetooth, clock } = activity.ports;
  const heard = new Map<string, { meter: Advertisement; atMs: number }>();
  const startMs = clock.now();
  let scan: AbortController | undefined;

  const stopScan = () => {
    scan?.abort();
    scan = undefined;
  };
  const publish = () => {
    for (const [id, { atMs }] of heard) if (clock.now() - atMs > GONE_AFTER_MS) heard.delete(id);
    const nearby = [...heard.values()].map(({ meter }) => meter);
    activity.send({ type: 'sighted', nearby, needsHelp: clock.now() - startMs >= HELP_AFTER_MS });
  };
  const onSeen = (meter: Advertisement) => {
    const isNew = !heard.has(meter.id);
    if ((onlySerial && meter.serial !== onlySerial) || (isNew && heard.size >= MAX_NEARBY)) return;
    heard.set(meter.id, { meter, atMs: clock.now() });
    if (isNew) publish();
  };

  activity.signal.addEventListener('abort', stopScan);
  // While the phone listens, and not after the user's tap.
  activity.signal.addEventListener('abort', clock.after(0, warmUpCurves));
  for (;;) {
    const state = await bluetooth.state();
    activity.throwIfStopped();
    activity.report(problemIn(state));
    if (state !== 'ready') {
      stopScan();
    } else if (!scan) {
      const started = (scan = new AbortController());
      bluetooth.scan(started.signal, onSeen, () => scan === started && stopScan());
    }
    await activity.wait(CHECK_MS);
    publish();
  }
}
