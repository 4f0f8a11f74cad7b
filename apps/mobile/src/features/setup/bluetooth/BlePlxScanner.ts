import { SECOND_MS, type Clock } from '@smart-meter/core/clock';
import { serialSchema } from '@smart-meter/core/meter';
import { SERVICE_UUID } from '@smart-meter/provisioning/gatt';
import { Platform } from 'react-native';
import { BleErrorCode, ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import { failureOf } from './blePlxConnection';
import type { Advertisement } from './port';

// Android refuses a sixth scan start within 30 s; the extra second allows for its own clock.
const MAX_STARTS = 5;
const STARTS_WINDOW_MS = 31 * SECOND_MS;
const PROBE_MS = 300;

/** The library's one scan. */
export class BlePlxScanner {
  #startsAtMs: number[] = [];
  #stopCurrent: (() => void) | undefined;
  #stopped: Promise<unknown> = Promise.resolve();
  #isLocationOff = false;

  constructor(
    private readonly manager: BleManager,
    private readonly clock: Clock,
  ) {}

  start(onSeen: (meter: Advertisement) => void, onFailure: () => void): () => void {
    void this.stop();
    const serials = new Map<string, string>();
    let isActive = true;

    const fail = (error: unknown) => {
      if (!isActive) return;
      this.#isLocationOff = failureOf(error).code === BleErrorCode.LocationServicesDisabled;
      // The library refuses that start itself, so Android never counts it.
      if (this.#isLocationOff) this.#startsAtMs.pop();
      stop();
      onFailure();
    };
    const see = ({ id, localName, name, rssi }: Device) => {
      // The serial is in the scan response, which not every sighting has; iOS caches `name`.
      const serial = serialSchema.safeParse(localName ?? serials.get(id) ?? name).data;
      if (!serial) return;
      serials.set(id, serial);
      // iOS reports 127 when it has no measurement.
      if (rssi !== null && rssi < 0) onSeen({ id, serial, rssi });
    };
    const begin = async () => {
      await this.#stopped;
      if (!isActive) return;
      this.#startsAtMs = [...this.#startsAtMs, this.clock.now()].slice(-MAX_STARTS);
      await this.manager.startDeviceScan(
        [SERVICE_UUID],
        { allowDuplicates: true, scanMode: ScanMode.LowLatency },
        (error, device) => (device ? see(device) : fail(error)),
      );
    };
    const cancelStart = this.clock.after(this.#waitBeforeStartMs(), () => begin().catch(fail));
    const stop = () => {
      if (!isActive) return;
      isActive = false;
      cancelStart();
      this.#stopped = this.manager.stopDeviceScan().catch(() => undefined);
    };
    return (this.#stopCurrent = stop);
  }

  stop() {
    this.#stopCurrent?.();
    return this.#stopped;
  }

  /** Only a scan tells whether location services are on, so after a refusal this tries one. */
  async isLocationOff() {
    if (!this.#isLocationOff) return false;
    const wasRefused = await new Promise<boolean>((resolve) => {
      const stop = this.start(
        () => undefined,
        () => resolve(true),
      );
      this.clock.after(this.#waitBeforeStartMs() + PROBE_MS, () => {
        stop();
        resolve(false);
      });
    });
    return (this.#isLocationOff &&= wasRefused);
  }

  #waitBeforeStartMs() {
    const oldest = this.#startsAtMs.at(-MAX_STARTS);
    if (Platform.OS !== 'android' || oldest === undefined) return 0;
    return Math.max(0, oldest + STARTS_WINDOW_MS - this.clock.now());
  }
}
