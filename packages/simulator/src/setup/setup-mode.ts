import { randomBytes } from '@noble/hashes/utils.js';
import { MINUTE_MS, systemClock, type Clock } from '@smart-meter/core/clock';
import type { MeterIdentity } from '@smart-meter/provisioning/identity';
import { MeterSession } from '@smart-meter/provisioning/meter-session';
import { WifiKeeper } from '@smart-meter/provisioning/wifi-keeper';
import { SIMULATED_FIRMWARE } from '../meter/identity';
import { credentialsOf, SimulatedWifi, type SimulatedNetwork, type Uplink } from './simulated-wifi';

const ADVERTISING_MS = 10 * MINUTE_MS;
const SESSION_MS = 10 * MINUTE_MS;

export interface SetupModeOptions {
  identity: MeterIdentity;
  uplink: Uplink;
  networks: readonly SimulatedNetwork[];
  /** The network of a meter that already works. Without one, it advertises from power-up. */
  joinedTo?: SimulatedNetwork;
  /** As if its button were pressed for ever: nobody can press a button in a demo. */
  keepAdvertising?: boolean;
  /** Bluetooth signal at the phone, in dBm. */
  rssi?: number;
  /** How long each stage of joining Wi-Fi takes. */
  stageMs?: number;
  clock?: Clock;
}

export interface PeripheralConnection {
  info: Uint8Array;
  answer(request: Uint8Array): Uint8Array;
  close(): void;
}

/** A simulated meter's Bluetooth side: when it advertises, and its one connection. */
export class SetupMode {
  readonly serial: string;
  readonly rssi: number;
  readonly wifi: WifiKeeper;
  readonly #options: SetupModeOptions;
  readonly #clock: Clock;
  readonly #chip: SimulatedWifi;
  #advertisingUntilMs = -Infinity;
  #connection: PeripheralConnection | undefined;

  constructor(options: SetupModeOptions) {
    const { identity, uplink, networks, joinedTo, clock = systemClock, stageMs = 400 } = options;
    this.serial = identity.serial;
    this.rssi = options.rssi ?? -52;
    this.#options = options;
    this.#clock = clock;
    this.#chip = new SimulatedWifi(networks, uplink, clock, stageMs);
    this.wifi = new WifiKeeper(this.#chip, clock, joinedTo && credentialsOf(joinedTo));
    if (!joinedTo) this.pressButton();
  }

  pressButton() {
    this.#advertisingUntilMs = this.#clock.now() + ADVERTISING_MS;
  }

  get isConnected() {
    return this.#connection !== undefined;
  }

  get isAdvertising() {
    const inSetupMode =
      this.#options.keepAdvertising || this.#clock.now() < this.#advertisingUntilMs;
    return inSetupMode && !this.isConnected;
  }

  /** Gives nothing unless the meter is advertising. `onClose` runs whichever end closes. */
  connect(onClose: () => void): PeripheralConnection | undefined {
    if (!this.isAdvertising) return undefined;
    const { identity } = this.#options;
    const session = new MeterSession({
      identity,
      firmware: SIMULATED_FIRMWARE,
      wifi: this.wifi,
      random: randomBytes,
    });
    const cancelExpiry = this.#clock.after(SESSION_MS, () => connection.close());
    const connection: PeripheralConnection = {
      info: session.info,
      answer: (request) => session.answer(request),
      close: () => {
        if (this.#connection !== connection) return;
        this.#connection = undefined;
        cancelExpiry();
        onClose();
      },
    };
    return (this.#connection = connection);
  }

  /** The phone has gone out of range. */
  dropConnection() {
    this.#connection?.close();
  }

  stop() {
    this.dropConnection();
    this.wifi.stop();
    this.#chip.stop();
  }
}
