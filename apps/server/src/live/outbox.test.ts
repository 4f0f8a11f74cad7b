import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocketServer } from 'ws';
import { eventually, TestSocket } from '../sockets/testing/test-socket';
import { MAX_HELD_ALERTS } from './limits';
import { Outbox } from './outbox';

const METERS = 100;

test('a phone that stops reading costs bounded memory, then gets the newest of everything', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const accepted = once(server, 'connection');
  const phone = await TestSocket.open(`ws://127.0.0.1:${(server.address() as AddressInfo).port}`);
  const [ws, { socket }] = await accepted;
  const clock = new ManualClock();
  const outbox = new Outbox(ws, socket, clock, true);

  phone.ws.pause();
  let round = 0;
  function sendRound() {
    round++;
    for (let meter = 0; meter < METERS; meter++) {
      outbox.send({ meterId: `m${meter}`, at: clock.now(), reading: { grid: [round, 0, 0] } });
    }
  }
  for (; outbox.heldCount === 0; await nextTurn()) sendRound();
  const roundsWritten = round;
  for (let count = 0; count < 2000; count++) {
    sendRound();
    outbox.send({ type: 'alert', event: { id: String(count) } as any });
  }
  outbox.send({ type: 'state', meterId: 'm0', state: 'offline' });
  outbox.send({ type: 'removed', meterId: 'm1' });
  expect(outbox.heldCount).toBe(METERS - 1 + MAX_HELD_ALERTS + 2);
  expect(ws.bufferedAmount).toBeLessThan(128 * 1024);

  await clock.advance(40_000);
  phone.ws.resume();
  await phone.next('removed');
  await eventually(() => expect(outbox.heldCount).toBe(0));
  const late = phone.all('frame').filter(({ gridW }) => gridW > roundsWritten);
  expect(late).toHaveLength(METERS - 1);
  for (const frame of late) expect(frame).toMatchObject({ gridW: round, ageMs: 40_000 });
  expect(phone.all('state')).toHaveLength(1);
  expect(phone.all('alert').map(({ event }) => event.id)).toContain('1999');
});
