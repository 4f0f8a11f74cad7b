import { EventEmitter } from 'node:events';
import { HOUR_MS, MINUTE_MS, SECOND_MS, systemClock, type Clock } from '@smart-meter/core/clock';
import type { LogEntry, ToMeter } from '@smart-meter/core/link/meter-link';
import { METER_FEATURES, PHASES, type MeterConfig, type Phase } from '@smart-meter/core/meter';
import { drawing } from '../sources/equipment';
import type { PowerSource } from '../sources/power-source';
import type { Fault } from './faults';
import { SIMULATED_FIRMWARE, type LinkIdentity } from './identity';
import { LogUpload } from './log-upload';
import { Metrology, type MetrologyOptions } from './metrology';
import type { Flash } from './register-log';
import { ServerLink, type LinkOptions } from './server-link';

export interface MeterOptions extends LinkOptions, Omit<MetrologyOptions, 'identity'> {
  clock?: Clock;
  /** False for a meter that waits for `joinNetwork`. */
  hasNetwork?: boolean;
  /** The Wi-Fi signal in dBm. */
  rssi?: number;
}

const GOOD_RSSI = -55;
const WEAK_RSSI = -84;
const KETTLE_W = 2000;

interface MeterEvents {
  /** The server has welcomed the meter. */
  online: [];
  offline: [cause?: Error];
  /** An attempt to connect has failed, and another will follow. */
  unreachable: [cause: Error];
  logged: [];
  /** `dropped` counts the entries that the server left out, by reason. */
  acknowledged: [upTo: number, dropped?: Record<string, number>];
  refused: [error: Extract<ToMeter, { type: 'error' }>];
}

/** A meter as its firmware behaves on the link to the server. */
export class SimulatedMeter extends EventEmitter<MeterEvents> {
  readonly identity: LinkIdentity;
  isOnline = false;
  private readonly clock: Clock;
  private readonly metrology: Metrology;
  private readonly link: ServerLink;
  private readonly upload: LogUpload;
  private hasNetwork: boolean;
  private isPaused = false;
  private clockOffsetMs = 0;
  private dialledAt = 0;
  private bootedAt = 0;
  private rssi: number;
  private stopGreeting?: () => void;
  private stopTicking?: () => void;
  private cancelLogDelay?: () => void;

  constructor(private readonly options: MeterOptions) {
    super();
    this.identity = options.identity;
    this.clock = options.clock ?? systemClock;
    this.hasNetwork = options.hasNetwork ?? true;
    this.rssi = options.rssi ?? GOOD_RSSI;
    this.metrology = new Metrology(options, this.clock.now());
    this.link = new ServerLink(options, {
      onDial: () => (this.dialledAt = this.clock.now()),
      onMessage: (message) => this.receive(message),
      onClose: (cause) => (this.isOnline ? this.goOffline(cause) : this.emit('unreachable', cause)),
    });
    this.upload = new LogUpload(this.metrology.log, this.link);
  }

  /** The energy counted up to this instant: the truth that the server's totals must equal. */
  get registers() {
    this.count();
    return this.metrology.log.registers;
  }

  get flash(): Flash {
    return this.metrology.log.flash;
  }

  get log(): readonly LogEntry[] {
    return this.flash.entries;
  }

  get config(): MeterConfig {
    return this.metrology.setting.config;
  }

  get unacknowledgedEntries() {
    return this.upload.entriesLeft;
  }

  powerOn() {
    if (this.stopTicking) return;
    this.bootedAt = this.clock.now();
    this.metrology.powerOn(this.now());
    this.stopTicking = this.clock.every(SECOND_MS, () =>
      this.isPaused ? this.count() : this.sendReading(),
    );
    if (this.hasNetwork) this.link.open();
  }

  powerOff() {
    this.count();
    this.stopTicking?.();
    this.cancelLogDelay?.();
    this.stopTicking = this.cancelLogDelay = undefined;
    this.disconnect();
  }

  /** Stops the readings. The link stays open, and the registers and their log go on. */
  pause() {
    this.isPaused = true;
  }

  resume() {
    this.isPaused = false;
    this.sendReading();
  }

  /** `setupSession` is for the first connection over newly given Wi-Fi credentials. */
  joinNetwork({ setupSession }: { setupSession?: string } = {}) {
    this.disconnect();
    this.hasNetwork = true;
    this.link.setupSession = setupSession;
    if (this.stopTicking) this.link.open();
  }

  leaveNetwork() {
    this.hasNetwork = false;
    this.disconnect();
  }

  setSource(source: PowerSource) {
    this.change(() => this.metrology.change({ source }));
  }

  setFaults(faults: readonly Fault[]) {
    this.change(() => this.metrology.change({ faults }));
  }

  /** Adds a resistive load on a true phase, whatever the clamps make of it. */
  switchKettleOn(phase: Phase, watts = KETTLE_W) {
    this.change(() =>
      this.metrology.change({ appliances: [drawing(watts, [PHASES.indexOf(phase)])] }),
    );
  }

  switchKettleOff() {
    this.change(() => this.metrology.change({ appliances: [] }));
  }

  setSignal(rssi: number) {
    this.rssi = rssi;
    this.sayHello();
  }

  /** Sends the present power at once, as the meter does by itself each second. */
  sendReading() {
    this.count();
    const reading = this.isOnline && this.metrology.reading();
    if (reading) this.link.sendReading(reading);
  }

  /** Sends the log without its random delay, and resolves once the server has all of it. */
  synced() {
    this.count();
    this.sendLog();
    return new Promise<void>((resolve) => {
      const check = () => {
        if (!this.isOnline || this.unacknowledgedEntries > 0) return;
        this.off('online', check).off('acknowledged', check);
        resolve();
      };
      this.on('online', check).on('acknowledged', check);
      check();
    });
  }

  private now() {
    return this.clock.now() + this.clockOffsetMs;
  }

  private count() {
    if (!this.stopTicking || !this.metrology.countUpTo(this.now())) return;
    this.emit('logged');
    // The whole fleet logs at the same instant, but must not send at it.
    this.cancelLogDelay ??= this.clock.after(Math.random() * MINUTE_MS, () => {
      this.cancelLogDelay = undefined;
      this.sendLog();
    });
  }

  /** The energy so far is counted the old way, and the next reading shows the new. */
  private change(apply: () => void) {
    this.count();
    apply();
    if (!this.isPaused) this.sendReading();
  }

  private receive(message: ToMeter) {
    switch (message.type) {
      case 'welcome':
        this.setClock(message.now);
        this.isOnline = true;
        this.sayHello();
        this.change(() => this.metrology.configure(message.config));
        this.metrology.log.continueAbove(message.logAfter);
        this.metrology.log.logNow();
        this.upload.resumeAfter(message.logAfter);
        return void this.emit('online');
      case 'config':
        return this.change(() => {
          if (!this.metrology.configure(message.config) || this.options.oldFirmware) return;
          // An entry of its own, so that energy counted the wrong way cannot cancel what follows.
          this.metrology.log.logNow();
          this.sendLog();
        });
      case 'ack':
        this.upload.resumeAfter(message.upTo);
        return void this.emit('acknowledged', message.upTo, message.dropped);
      case 'error':
        return void this.emit('refused', message);
    }
  }

  private sayHello() {
    this.stopGreeting?.();
    if (!this.isOnline || this.options.oldFirmware) return;
    this.link.sendHello({
      type: 'hello',
      firmware: SIMULATED_FIRMWARE,
      features: [...METER_FEATURES],
      rssi: this.metrology.setting.faults.includes('weak-signal') ? WEAK_RSSI : this.rssi,
      uptimeS: Math.floor((this.clock.now() - this.bootedAt) / SECOND_MS),
    });
    this.stopGreeting = this.clock.after(HOUR_MS, () => this.sayHello());
  }

  /** The welcome was written between dialling and now, so only a time outside that shows an error. */
  private setClock(serverNow: number) {
    const ownTime = serverNow - this.clockOffsetMs;
    if (ownTime > this.dialledAt - SECOND_MS && ownTime < this.clock.now() + SECOND_MS) return;
    this.count();
    this.clockOffsetMs = serverNow - this.clock.now();
    this.flash.countedUpTo = serverNow;
  }

  private sendLog() {
    if (this.isOnline) this.upload.send();
  }

  private disconnect() {
    this.link.close();
    if (this.isOnline) this.goOffline();
  }

  private goOffline(cause?: Error) {
    this.isOnline = false;
    this.stopGreeting?.();
    this.emit('offline', cause);
  }
}
