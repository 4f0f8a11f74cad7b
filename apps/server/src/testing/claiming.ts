import { randomBytes } from 'node:crypto';
import { claimProof } from '@smart-meter/provisioning/claim';
import { confirmSetupSession } from '../meters/link-access';
import type { ApiClient } from './api-client';
import type { TestMeter, TestServer, TestUser } from './test-server';

export const randomSession = () => randomBytes(32).toString('hex');

/** The body of POST /meters, as the wizard has it after a Bluetooth session with the meter. */
export async function provenClaim(
  user: ApiClient,
  meter: Pick<TestMeter, 'serial' | 'channels' | 'claimKey'>,
  timezone = 'Europe/Berlin',
) {
  const { serial, channels } = meter;
  const { nonce } = (await user.post('/claims', { serial })).body;
  const claim = { serial, nonce, session: randomSession(), channels, firmware: '1.4.2' };
  return { ...claim, proof: claimProof(meter.claimKey, claim), timezone };
}

export async function claim(user: TestUser, meter: TestMeter, timezone?: string) {
  const body = await provenClaim(user, meter, timezone);
  return { ...(await user.post('/meters', body)), session: body.session };
}

/** A whole setup: the claim, and the meter coming online. Gives the Meter. */
export async function setUp(server: TestServer, user: TestUser, meter: TestMeter) {
  const { body, session } = await claim(user, meter);
  await confirmSetupSession(server.context, meter.serial, session);
  return (await user.get(`/meters/${body.id}`)).body;
}
