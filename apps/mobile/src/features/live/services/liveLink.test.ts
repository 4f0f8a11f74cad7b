import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { ScriptedFrames } from '../testing/scriptedFrames';
import { LiveLink } from './liveLink';

async function connected(health: ScriptedFrames['health'] = 'up') {
  const clock = new ManualClock(0);
  const server = new ScriptedFrames(clock);
  server.health = health;
  const parts = {
    clock,
    openSocket: server.open,
    validToken: jest.fn(async () => 'first'),
    renewToken: jest.fn(async () => 'renewed'),
    onMessage: jest.fn(),
    onUnreachable: jest.fn(),
  };
  const link = new LiveLink(parts);
  const pass = async (seconds: number) => {
    for (let second = 0; second < seconds; second++) {
      await clock.advance(1000);
      await jest.advanceTimersByTimeAsync(0);
    }
  };
  link.connect();
  await pass(1);
  const tokens = () => server.received.flatMap((sent) => (sent.type === 'auth' ? sent.token : []));
  return { clock, server, link, parts, pass, tokens };
}

it('backs off 1, 2, 4 and up to 30 s, and starts over after a success', async () => {
  const { clock, server, pass } = await connected('down');
  await pass(91);
  const waits = server.openedAt.slice(1).map((at, index) => (at - server.openedAt[index]) / 1000);
  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30]);

  server.health = 'up';
  await pass(31);
  server.drop();
  await pass(1);
  expect(server.openedAt.at(-1)).toBe(clock.now());
});

it('does not sit out a long backoff when told to connect', async () => {
  const { clock, server, link, pass } = await connected('down');
  await pass(40);
  link.connect();
  expect(server.openedAt.at(-1)).toBe(clock.now());
});

it('replaces a half-open socket within 15 s', async () => {
  const { server, pass } = await connected();
  server.health = 'mute';
  await pass(14);
  expect(server.openedAt).toHaveLength(2);
});

it('keeps a quiet socket that answers pings', async () => {
  const { server, pass } = await connected();
  await pass(120);
  expect(server.openedAt).toHaveLength(1);
});

it('does not ping while frames flow', async () => {
  const { server, pass } = await connected();
  server.stream('meter', { grid: [100] });
  await pass(60);
  expect(server.received).toEqual([{ type: 'auth', token: 'first' }]);
});

it('gives up on a server that accepts the socket and never answers', async () => {
  const { server, parts, pass } = await connected('mute');
  await pass(10);
  expect(parts.onUnreachable).toHaveBeenCalledTimes(1);
  expect(server.openedAt).toEqual([0, 11_000]);
});

it('sends a refreshed token on the same socket, even after a failed refresh', async () => {
  const { server, parts, pass, tokens } = await connected();
  parts.validToken.mockRejectedValueOnce(new Error('timeout')).mockResolvedValue('second');
  await pass(10);
  expect(tokens()).toEqual(['first', 'second']);
  expect(server.openedAt).toHaveLength(1);
});

it('does not offer a refused token again', async () => {
  const { server, parts, pass, tokens } = await connected();
  server.drop(4401);
  await pass(1);
  expect(tokens()).toEqual(['first', 'renewed']);
  expect(parts.onUnreachable).not.toHaveBeenCalled();
});

it('stays closed while it rests', async () => {
  const { server, link, pass } = await connected();
  link.rest();
  await pass(120);
  expect(server.isOpen).toBe(false);
  expect(server.openedAt).toHaveLength(1);
});
