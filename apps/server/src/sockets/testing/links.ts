import type { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { startTestServer } from '../../testing/test-server';
import { TestSocket } from './test-socket';

type Node = { url: string };
type Identity = { serial: string; ingestKey: string };

export const basicAuth = ({ serial, ingestKey }: Identity) => ({
  authorization: `Basic ${Buffer.from(`${serial}:${ingestKey}`).toString('base64')}`,
});

export async function connectMeter(node: Node, meter: Identity, headers = {}) {
  const link = await TestSocket.open(`${node.url}/ingest`, { ...basicAuth(meter), ...headers });
  return Object.assign(link, { welcome: await link.next('welcome') });
}

/** Sends the token, and does not wait for the answer. */
export async function dialPhone(node: Node, token: string, meterId?: string) {
  const query = meterId === undefined ? '' : `?meter=${encodeURIComponent(meterId)}`;
  const phone = await TestSocket.open(`${node.url}/live${query}`);
  phone.send({ type: 'auth', token });
  return phone;
}

export async function connectPhone(node: Node, user: { token: string }, meterId?: string) {
  const phone = await dialPhone(node, user.token, meterId);
  await phone.next('ready');
  return phone;
}

const REGISTERS = { epoch: 1, importWh: 5120, exportWh: 880, solarWh: 9300 };

/** Of a six-channel meter, unless `fields` says otherwise. */
export const reading = (fields: object = {}) => ({
  type: 'reading',
  ts: 1_799_215_201_000,
  grid: [-400, -350, -250],
  solar: [1000, 1000, 1000],
  ...REGISTERS,
  ...fields,
});

export const entry = (seq: number, ts: number, fields: object = {}) => ({
  seq,
  ts,
  ...REGISTERS,
  ...fields,
});

export async function sendReading(link: TestSocket, fields?: object) {
  link.send(reading(fields));
  await link.roundTrip();
}

/** A reading now, and one every 10 s up to and including the end. */
export async function stream(link: TestSocket, clock: ManualClock, seconds: number, fields = {}) {
  await sendReading(link, fields);
  for (let left = seconds; left > 0; left -= 10) {
    await clock.advance(Math.min(left, 10) * 1000);
    await sendReading(link, fields);
  }
}

/** A server with one user, whose six-channel meter is connected. */
export async function startSite(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const user = await server.addUser();
  const meter = await server.addMeter({ owner: user, timezone: 'Europe/Berlin' });
  return { server, clock: server.clock, user, meter, link: await connectMeter(server, meter) };
}
