import type { Clock } from '@smart-meter/core/clock';
import {
  ssidFromName,
  type AccessPoint,
  type WifiCredentials,
  type WifiSecurity,
} from '@smart-meter/provisioning/wifi';
import type { JoinTrial, WifiHardware } from '@smart-meter/provisioning/wifi-keeper';

export interface SimulatedNetwork {
  name: string;
  /** The name's bytes in hex, where they are not its UTF-8. */
  ssid?: string;
  /** None makes an open network. */
  password?: string;
  security?: WifiSecurity;
  rssi?: number;
  /** A meter has a 2.4 GHz radio only. */
  band?: '2.4' | '5';
  hidden?: boolean;
  /** The stage at which a meter with the right password gets stuck. */
  stuckAt?: 'joining' | 'no_ip' | 'no_server';
}

/** The part of a simulated meter that talks to the server. */
export interface Uplink {
  joinNetwork(options?: { setupSession?: string }): void;
  leaveNetwork(): void;
  on(event: 'online', listener: () => void): unknown;
}

const ssidOf = (network: SimulatedNetwork) => network.ssid ?? ssidFromName(network.name);

export const credentialsOf = (network: SimulatedNetwork): WifiCredentials => ({
  ssid: ssidOf(network),
  password: network.password ?? '',
});

/** A Wi-Fi chip among the given networks, which may be changed at any time. */
export class SimulatedWifi implements WifiHardware {
  readonly bands = ['2.4'];
  #trial: JoinTrial | undefined;
  #cancelStage: (() => void) | undefined;

  constructor(
    private readonly networks: readonly SimulatedNetwork[],
    private readonly uplink: Uplink,
    private readonly clock: Clock,
    private readonly stageMs: number,
  ) {
    uplink.on('online', () => this.#trial?.report('online'));
  }

  scan(): AccessPoint[] {
    return this.#audible().map((network) => ({
      ssid: network.hidden ? '' : ssidOf(network),
      rssi: network.rssi ?? -55,
      security: network.security ?? (network.password ? 'wpa2' : 'open'),
    }));
  }

  join({ ssid, password }: WifiCredentials, trial?: JoinTrial) {
    this.leave();
    this.#trial = trial;
    this.#nextStage(() => {
      const named = this.#audible().filter((network) => ssidOf(network) === ssid);
      if (named.length === 0) return trial?.report('not_found');
      const network = named.find((candidate) => credentialsOf(candidate).password === password);
      if (!network) return trial?.report('auth_failed');
      if (network.stuckAt === 'joining') return;

      trial?.report('no_ip');
      if (network.stuckAt === 'no_ip') return;
      this.#nextStage(() => {
        trial?.report('no_server');
        if (!network.stuckAt) this.uplink.joinNetwork({ setupSession: trial?.session });
      });
    });
  }

  leave() {
    this.stop();
    this.uplink.leaveNetwork();
  }

  stop() {
    this.#cancelStage?.();
    this.#trial = undefined;
  }

  #nextStage(stage: () => void) {
    this.#cancelStage = this.clock.after(this.stageMs, stage);
  }

  #audible() {
    return this.networks.filter((network) => network.band !== '5');
  }
}
