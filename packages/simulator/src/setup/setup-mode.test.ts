import { once } from 'node:events';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { DEVELOPMENT_ROOT_PUBLIC_KEY } from '@smart-meter/provisioning/development-root';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { developmentIdentity, developmentRoot } from './development-identity';
import { SetupMode, type SetupModeOptions } from './setup-mode';
import { startVirtualRadio } from './virtual-radio';

const identity = developmentIdentity({ serial: 'SM-000123', channels: 1 });
const uplink = { joinNetwork() {}, leaveNetwork() {}, on() {} };

function powerUp(options: Partial<SetupModeOptions> = {}) {
  const clock = new ManualClock();
  return { clock, meter: new SetupMode({ identity, uplink, networks: [], clock, ...options }) };
}

it('signs with the root that the web build trusts', () => {
  expect(developmentRoot().publicKey).toBe(DEVELOPMENT_ROOT_PUBLIC_KEY);
});

it('stops advertising 10 minutes after power-up, until its button is pressed', async () => {
  const { meter, clock } = powerUp();
  await clock.advance(10 * MINUTE_MS - 1);
  expect(meter.isAdvertising).toBe(true);
  await clock.advance(1);
  expect(meter.connect(() => {})).toBeUndefined();
  meter.pressButton();
  expect(meter.isAdvertising).toBe(true);
});

it('does not open a working meter to passers-by after a power cut', () => {
  expect(powerUp({ joinedTo: { name: 'Home' } }).meter.isAdvertising).toBe(false);
});

it('talks to one phone at a time, for at most 10 minutes', async () => {
  const { meter, clock } = powerUp({ keepAdvertising: true });
  const onClose = vi.fn();
  meter.connect(onClose);
  expect(meter.connect(() => {})).toBeUndefined();
  await clock.advance(10 * MINUTE_MS);
  expect([onClose.mock.calls.length, meter.isAdvertising]).toEqual([1, true]);
});

it('is freed by the virtual radio when a phone sends more than a message may hold', async () => {
  const { meter } = powerUp();
  const radio = await startVirtualRadio({ meters: [meter] });
  onTestFinished(() => radio.close());
  const phone = new WebSocket(`${radio.url}/meters/${meter.serial}`);
  await once(phone, 'message');
  expect(meter.isConnected).toBe(true);

  phone.send(new Uint8Array(481));
  await once(phone, 'close');
  await expect.poll(() => meter.isAdvertising).toBe(true);
});
