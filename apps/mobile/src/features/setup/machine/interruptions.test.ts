import { MINUTE_MS } from '@smart-meter/core/clock';
import { MAX_MESSAGE_BYTES } from '@smart-meter/provisioning/gatt';
import { credentialsOf } from '@smart-meter/simulator/setup/simulated-wifi';
import fc from 'fast-check';
import type { RadioFault } from '../testing/FakeBluetooth';
import { HOME, OLD, pass, startWizard } from '../testing/rig';

afterEach(() => jest.clearAllTimers());

type Rig = Awaited<ReturnType<typeof startWizard>>;
const wrong = { ...HOME, password: 'not the one' };
const isJoin = (request: Uint8Array) => request.length === MAX_MESSAGE_BYTES;
const obstacle = (rig: Rig, expected?: string) =>
  rig.until(() => rig.wizard.getState().obstacle === expected);

describe('cutting the link', () => {
  /** A wrong password and then the right one, on a meter that works. */
  async function rerun(radioFault: Rig['bluetooth']['radioFault']) {
    const rig = await startWizard({ working: true });
    rig.bluetooth.radioFault = radioFault;
    await rig.join(wrong);
    expect((await rig.reach('password', 90_000)).rejection).toBe('auth_failed');
    expect(rig.meter.wifi.saved).toEqual(credentialsOf(OLD));
    await rig.join(HOME);
    await rig.reach('online', 90_000);
    expect(rig.meter.wifi.saved).toEqual(credentialsOf(HOME));
    expect(rig.stepsSeen().slice(3)).toEqual([
      'networks',
      'password',
      'joining',
      'password',
      'joining',
      'online',
    ]);
    jest.clearAllTimers();
    return rig.bluetooth.exchanges;
  }

  it.each(['lose_request', 'lose_reply', 'silence'] as const)(
    'recovers from %s at every message, without starting over',
    async (radioFault) => {
      const messages = await rerun(() => undefined);
      expect(messages).toBeGreaterThan(12);
      for (let cutAt = 0; cutAt < messages; cutAt++) {
        await rerun((exchange) => (exchange === cutAt ? radioFault : undefined));
      }
    },
  );

  it('recovers or explains under any radio faults, and never strands a working meter', async () => {
    const radioFault = fc.constantFrom<RadioFault>(
      'lose_request',
      'lose_reply',
      'garble_request',
      'garble_reply',
      'silence',
    );
    const world = fc.record({
      radioFaults: fc.array(radioFault, { maxLength: 4 }),
      at: fc.uniqueArray(fc.nat(16), { minLength: 4, maxLength: 4 }),
      goneAt: fc.option(fc.nat(16), { freq: 2 }),
      typed: fc.constantFrom(HOME, wrong),
      stuckAt: fc.constantFrom(undefined, undefined, 'no_server' as const),
    });
    const holds = fc.asyncProperty(world, async ({ radioFaults, at, goneAt, typed, stuckAt }) => {
      const rig = await startWizard({ working: true, networks: [{ ...HOME, stuckAt }] });
      rig.bluetooth.radioFault = (exchange) => {
        if (exchange === goneAt) rig.bluetooth.inRange = false;
        return radioFaults[at.indexOf(exchange)];
      };
      await rig.join(typed).catch(() => undefined);
      await pass(2 * MINUTE_MS);

      const state = rig.wizard.getState();
      const works = typed === HOME && !stuckAt;
      const isExplained = state.obstacle || ['refused', 'timedOut'].includes(state.step);
      if (state.step === 'online') expect(works).toBe(true);
      else if (state.step === 'password')
        expect([typed, state.rejection]).toEqual([wrong, 'auth_failed']);
      else expect(isExplained).toBeTruthy();

      rig.wizard.act({ type: 'cancel' });
      await pass(5 * MINUTE_MS);
      expect([rig.uplink.isOnline, rig.meter.isConnected]).toEqual([true, false]);
      expect((works ? [OLD, HOME] : [OLD]).map(credentialsOf)).toContainEqual(rig.meter.wifi.saved);
      jest.clearAllTimers();
    });
    await fc.assert(holds, { seed: 11, numRuns: 50 });
  });

  it('learns of success from the server when Bluetooth goes for good with the reply', async () => {
    const rig = await startWizard();
    rig.bluetooth.radioFault = (_, request) => {
      if (!isJoin(request)) return;
      void Promise.resolve().then(() => (rig.bluetooth.inRange = false));
      return 'lose_reply';
    };
    await rig.join();
    await rig.reach('online');
  });
});

describe('goes on by itself', () => {
  it.each(['denied', 'off', 'unsupported', 'location_off'] as const)(
    'after %s',
    async (problem) => {
      const rig = await startWizard();
      rig.bluetooth.current = problem;
      await obstacle(rig, problem);
      rig.bluetooth.current = 'ready';
      await rig.listNetworks();
      expect(rig.bluetooth.scans).toBe(0);
    },
  );

  it('when the phone is back online, on the same connection', async () => {
    const rig = await startWizard();
    const connect = jest.spyOn(rig.bluetooth, 'connect');
    rig.backend.reachable = false;
    await rig.pickMeter();
    await obstacle(rig, 'no_network');
    rig.backend.reachable = true;
    await rig.listNetworks();
    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('when the server is back, without blaming the phone', async () => {
    const rig = await startWizard();
    const failing = jest.spyOn(rig.backend, 'request').mockReturnValue({ status: 500, body: {} });
    await rig.pickMeter();
    await obstacle(rig, 'server_down');
    failing.mockRestore();
    await rig.listNetworks();
  });

  it('without blaming a meter that is online while the phone is not', async () => {
    const rig = await startWizard();
    await rig.join();
    await rig.until(() => rig.meter.wifi.latest.status === 'joining');
    rig.backend.reachable = false;
    await pass(2 * MINUTE_MS);
    expect(rig.wizard.getState()).toMatchObject({ step: 'joining', obstacle: 'no_network' });
    rig.backend.reachable = true;
    await rig.reach('online');
  });

  it('with the typed password, when session, setup mode and reservation have all lapsed', async () => {
    const rig = await startWizard();
    await rig.listNetworks();
    await pass(16 * MINUTE_MS);
    rig.backend.state.meters = [];
    await rig.join();
    await obstacle(rig, 'out_of_reach');
    rig.meter.pressButton();
    expect((await rig.reach('online')).meter.id).toBe(rig.record()!.id);
  });

  it('when the app was suspended past the countdown', async () => {
    const rig = await startWizard();
    await rig.join();
    await rig.until(() => rig.meter.wifi.latest.status === 'joining');
    rig.meter.dropConnection();
    rig.uplink.joinNetwork({ setupSession: rig.meter.wifi.latest.session });
    jest.setSystemTime(Date.now() + 3 * MINUTE_MS);
    await rig.reach('online');
    expect(rig.stepsSeen()).not.toContain('timedOut');
  });

  it('when the meter gets through after the timeout', async () => {
    const rig = await startWizard({ networks: [{ ...HOME, stuckAt: 'no_server' }] });
    await rig.join();
    await rig.reach('timedOut', 65_000);
    rig.uplink.joinNetwork({ setupSession: rig.meter.wifi.latest.session });
    await rig.reach('online');
  });

  it('when the nonce lapsed on its way to the server', async () => {
    const rig = await startWizard();
    rig.bluetooth.radioFault = (exchange) =>
      void (exchange === 2 && rig.backend.state.nonces.clear());
    expect(await rig.listNetworks()).toHaveLength(1);
  });
});

it('does not take the late success of abandoned credentials for that of the next', async () => {
  const rig = await startWizard({ networks: [{ ...HOME, stuckAt: 'joining' }] });
  await rig.join();
  await rig.reach('timedOut', 65_000);
  rig.wizard.act({ type: 'back' });
  rig.uplink.joinNetwork({ setupSession: rig.meter.wifi.latest.session });
  await rig.join({ ...HOME, password: 'another try' });
  rig.bluetooth.radioFault = (_, request) => (isJoin(request) ? 'silence' : undefined);
  await pass(10_000);
  expect(rig.stepsSeen()).not.toContain('online');
});

describe.each(['back', 'cancel'] as const)('%s releases the meter and stops all work', (type) => {
  const ways: Record<string, (rig: Rig) => Promise<unknown>> = {
    meters: (rig) => rig.reach('meters'),
    connecting: (rig) => rig.pickMeter(),
    owned: (rig) => {
      rig.backend.addMeter({ serial: rig.meter.serial, ownerId: 'someone else' });
      return rig.pickMeter().then(() => rig.reach('owned'));
    },
    networks: (rig) => rig.listNetworks(),
    password: (rig) => rig.join(wrong).then(() => rig.reach('password')),
    joining: (rig) => rig.join(),
    timedOut: (rig) => rig.join({ name: 'Stuck' }).then(() => rig.reach('timedOut', 65_000)),
    online: (rig) => rig.join().then(() => rig.reach('online')),
  };

  it.each(Object.keys(ways))('at %s', async (step) => {
    const rig = await startWizard({ networks: [HOME, { name: 'Stuck', stuckAt: 'joining' }] });
    await ways[step](rig);
    rig.wizard.act({ type });
    await pass(100);
    expect(rig.wizard.getState().step).not.toBe(step);
    expect(rig.meter.isConnected).toBe(false);

    const activity = () => [rig.bluetooth.exchanges, rig.backend.calls.length];
    const before = activity();
    await pass(20_000);
    expect(activity()).toEqual(before);
    if (type === 'cancel')
      expect([rig.wizard.submitted(), rig.bluetooth.scans]).toEqual([undefined, 0]);
  });
});

it('frees a meter that was picked by mistake, but never one that works', async () => {
  for (const working of [false, true]) {
    const rig = await startWizard({ working });
    await rig.listNetworks();
    rig.wizard.act({ type: 'back' });
    await pass(100);
    expect(rig.record() !== undefined).toBe(working);
  }
});

it('lets the system ask only after the user has read why', async () => {
  const rig = await startWizard();
  rig.bluetooth.current = 'unasked';
  rig.wizard.act({ type: 'cancel' });
  rig.wizard.start();
  await pass(5000);
  expect([rig.wizard.getState(), rig.bluetooth.timesAsked]).toEqual([
    { step: 'access', prompt: 'explaining' },
    0,
  ]);
  rig.wizard.act({ type: 'allow' });
  await rig.reach('meters');
});
