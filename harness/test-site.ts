import type { Channels } from '@smart-meter/core/meter';
import type { TestServer, TestUser } from '@smart-meter/server/testing/test-server';
import { SimulatedMeter, type MeterOptions } from '@smart-meter/simulator/meter/simulated-meter';
import { developmentIdentity } from '@smart-meter/simulator/setup/development-identity';
import { SetupMode, type SetupModeOptions } from '@smart-meter/simulator/setup/setup-mode';
import type { VirtualRadio } from '@smart-meter/simulator/setup/virtual-radio';
import type { SitePower } from '@smart-meter/simulator/sources/power-source';
import { fixedPower } from '@smart-meter/simulator/sources/scripted';

export const HOME_WIFI = { name: 'Home', password: 'sunny-side-up' };

interface SiteMeterOptions extends Omit<MeterOptions, 'identity' | 'serverUrl' | 'clock'> {
  channels?: Channels;
  serial?: string;
  /** Steady watts, in place of `source`. With neither, the meter is in a household. */
  power?: SitePower;
}

interface OwnedMeterOptions extends SiteMeterOptions {
  owner?: TestUser;
  name?: string;
  timezone?: string;
  /** The body of `PUT /meters/:id/tariff`. */
  tariff?: object;
}

export type SiteMeter = SimulatedMeter & { id: string; serial: string };

async function accepted(answer: ReturnType<TestUser['get']>) {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`the server answered ${status}: ${JSON.stringify(body)}`);
}

/** The simulated meters of one test. */
export class TestSite {
  private readonly meters: SimulatedMeter[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly account: TestUser,
    private readonly radio: VirtualRadio,
  ) {}

  /** A working meter. Unless it has no network, the server has its whole log on return. */
  async addMeter({ owner = this.account, name, tariff, ...options }: OwnedMeterOptions = {}) {
    const { channels, serial, timezone = 'Europe/Berlin', historyFrom: since } = options;
    const enrolled = await this.server.addMeter({ owner, channels, serial, timezone, since });
    if (name) await accepted(owner.patch(`/meters/${enrolled.id}`, { name }));
    if (tariff) await accepted(owner.put(`/meters/${enrolled.id}/tariff`, tariff));
    const meter = this.powerOn(enrolled, options);
    if (options.hasNetwork !== false) await meter.synced();
    return meter;
  }

  /** A meter out of its box: it has no owner and no Wi-Fi, and advertises on the radio. */
  async addNewMeter(options: SiteMeterOptions & Partial<SetupModeOptions> = {}) {
    const { channels, serial } = options;
    const enrolled = await this.server.addMeter({ channels, serial });
    const meter = this.powerOn(enrolled, { ...options, hasNetwork: false });
    return { meter, setup: this.advertise(meter, { joinedTo: undefined, ...options }) };
  }

  /** Presses the setup button of a meter that works on HOME_WIFI. */
  advertise(meter: SiteMeter, options: Partial<SetupModeOptions> = {}) {
    const setup = new SetupMode({
      identity: developmentIdentity(meter.identity),
      uplink: meter,
      networks: [HOME_WIFI],
      joinedTo: HOME_WIFI,
      clock: this.server.clock,
      ...options,
    });
    setup.pressButton();
    this.radio.meters.add(setup);
    return setup;
  }

  powerOff() {
    for (const meter of this.meters) meter.powerOff();
  }

  private powerOn(
    { id, ...identity }: MeterOptions['identity'] & { id: string },
    { power, ...options }: SiteMeterOptions,
  ): SiteMeter {
    const meter = new SimulatedMeter({
      source: power && fixedPower(power),
      backoff: { firstMs: 100, maxMs: 500 },
      ...options,
      identity,
      serverUrl: this.server.url,
      clock: this.server.clock,
    });
    this.meters.push(meter);
    meter.powerOn();
    return Object.assign(meter, { id, serial: identity.serial });
  }
}
