import { randomBytes } from '@noble/hashes/utils.js';
import type { Channels } from '@smart-meter/core/meter';
import { systemClock } from '@smart-meter/core/clock';
import { DEVELOPMENT_ROOT_PUBLIC_KEY } from '@smart-meter/provisioning/development-root';
import type { MeterIdentity } from '@smart-meter/provisioning/identity';
import { nameOfSsid, ssidFromName } from '@smart-meter/provisioning/wifi';
import { developmentIdentity } from '@smart-meter/simulator/setup/development-identity';
import { SetupMode } from '@smart-meter/simulator/setup/setup-mode';
import type { SimulatedNetwork } from '@smart-meter/simulator/setup/simulated-wifi';
import { fakeBackend } from '@/testing/fakeBackend';
import type { Bluetooth } from '../bluetooth/port';
import type { WizardPorts } from '../machine/ports';
import { SetupWizard } from '../machine/SetupWizard';
import type { StateOf, Step } from '../machine/state';
import { setupService } from '../services/setup.service';
import { FakeBluetooth } from './FakeBluetooth';

export const SERIAL = 'SM-000123';
export const HOME = { name: 'Home', password: 'sunny-side-up' };
export const OLD = { name: 'Old router', password: 'old password' };

const identity = developmentIdentity({ serial: SERIAL, channels: 3 });

export interface SiteOptions {
  channels?: number;
  networks?: SimulatedNetwork[];
  /** The meter is the user's already, and works on OLD. */
  working?: boolean;
  identity?: Partial<MeterIdentity>;
}

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** One simulated meter, the in-memory server, and the ports through which a wizard reaches them. */
export async function createSite({ channels = 3, working = false, ...options }: SiteOptions = {}) {
  const backend = await fakeBackend();
  backend.state.claimKeys.set(SERIAL, identity.claimKey);
  if (working)
    backend.addMeter({ serial: SERIAL, kind: 'three_phase', state: 'live', name: 'Barn' });
  const record = () => backend.state.meters.find(({ serial }) => serial === SERIAL);

  let onOnline = () => {};
  const uplink = {
    isOnline: working,
    on: (_: string, listener: () => void) => (onOnline = listener),
    leaveNetwork: () => void (uplink.isOnline = false),
    joinNetwork({ setupSession }: { setupSession?: string } = {}) {
      uplink.isOnline = true;
      if (setupSession) Object.assign(record() ?? {}, { setupSession, state: 'live' });
      onOnline();
    },
  };
  const networks = [...(options.networks ?? [HOME]), ...(working ? [OLD] : [])];
  const meter = new SetupMode({
    identity: { ...identity, channels: channels as Channels, ...options.identity },
    uplink,
    networks,
    joinedTo: working ? OLD : undefined,
  });
  meter.pressButton();
  const bluetooth = new FakeBluetooth();
  bluetooth.meters.push(meter);

  const ports: WizardPorts = {
    bluetooth,
    server: setupService,
    isLive: () => uplink.isOnline,
    onLeftJoining: () => {},
    trustedRoots: [DEVELOPMENT_ROOT_PUBLIC_KEY],
    random: randomBytes,
    clock: systemClock,
  };
  return { backend, bluetooth, meter, networks, uplink, record, ports };
}

/** A running wizard, and a user to drive it. */
export async function startWizard(
  options: SiteOptions = {},
  adapt?: (meter: SetupMode) => Bluetooth,
) {
  const site = await createSite(options);
  const ports = { ...site.ports, bluetooth: adapt?.(site.meter) ?? site.bluetooth };
  const wizard = new SetupWizard(
    ports,
    options.working ? { serial: SERIAL, purpose: 'newWifi' } : undefined,
  );
  const history = [wizard.getState()];
  wizard.subscribe(() => history.push(wizard.getState()));
  wizard.start();

  async function until(isThere: () => boolean, withinMs = 30_000) {
    for (let ms = 0; ms < withinMs && !isThere(); ms += 200) await pass(200);
    if (!isThere()) throw new Error(`stuck at ${JSON.stringify(wizard.getState())}`);
  }
  async function reach<Name extends Step['step']>(step: Name, withinMs?: number) {
    await until(() => {
      const state = wizard.getState();
      return state.step === step && !('isScanning' in state && state.isScanning);
    }, withinMs);
    return wizard.getState() as StateOf<Name>;
  }
  async function pickMeter() {
    await until(() => (wizard.getState() as StateOf<'meters'>).nearby?.length > 0);
    wizard.act({ type: 'pickMeter', target: (await reach('meters')).nearby[0] });
  }
  async function listNetworks() {
    if (['access', 'meters'].includes(wizard.getState().step)) await pickMeter();
    return (await reach('networks', 90_000)).claimed.networks;
  }
  /** Picks the network, or types its name if it is not listed, and submits the password. */
  async function join({ name, password = '' }: SimulatedNetwork = HOME) {
    if (wizard.getState().step !== 'password') {
      const listed = (await listNetworks()).find(({ ssid }) => nameOfSsid(ssid) === name);
      wizard.act({ type: 'pickNetwork', choice: listed ?? 'other' });
    }
    const { choice } = await reach('password');
    wizard.submit({ ssid: choice === 'other' ? ssidFromName(name) : choice.ssid, password });
  }
  const stepsSeen = () =>
    history.map(({ step }) => step).filter((step, at, all) => step !== all[at - 1]);

  return { ...site, wizard, history, until, reach, pickMeter, listNetworks, join, stepsSeen };
}
