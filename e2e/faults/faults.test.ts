import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@smart-meter/core/clock';
import { test, type TestContext } from 'vitest';
import { startBuiltServer } from '../../harness/built-server';
import { eventually, startFleet } from './fleet';
import { startServices } from '../../harness/services';

/** Longer than the 120 s of silence after which a meter is offline. */
const OUTAGE_MS = 135 * SECOND_MS;
const KILLS = 50;
const STORM_METERS = Number(process.env.STORM_METERS ?? 500);

async function startNode({ onTestFinished, onTestFailed }: TestContext, env = {}) {
  const node = await startBuiltServer(env);
  onTestFailed(() => console.error(node.program.output));
  onTestFinished(() => node.stop());
  return node;
}

async function startCluster(context: TestContext, size: number) {
  const { postgres, nats, env, stop } = await startServices();
  context.onTestFinished(stop);
  const nodes = await Promise.all(Array.from({ length: size }, () => startNode(context, env)));
  return { postgres, nats, nodes };
}

test('50 kills during back-fill lose and double nothing', async (context) => {
  const node = await startNode(context);
  const fleet = await startFleet(context, [node], { count: KILLS, historyDays: 60 });

  for (const [index, meter] of fleet.meters.entries()) {
    // Each round starts another meter's back-fill, and ends at another point of a commit.
    await fleet.beginBackfill([meter]);
    if (index % 10 > 0) await sleep(index % 10);
    const killed = node.program.stop('SIGKILL');
    context.expect(fleet.entriesLeft()).toBeGreaterThan(0);
    await killed;
    await node.program.start();
  }
  fleet.silenceOneMeter();
  await fleet.expectOnlyTheTrueAlert();
  await fleet.expectEveryWh();
});

test('a fleet that reconnects at once keeps its energy, and its frames flow', async (context) => {
  const node = await startNode(context);
  const fleet = await startFleet(context, [node], { count: STORM_METERS, historyDays: 1 });
  await fleet.beginBackfill();

  const killed = node.program.stop('SIGKILL');
  context.expect(fleet.entriesLeft()).toBeGreaterThan(0);
  await killed;
  await node.program.start();
  fleet.silenceOneMeter();
  await fleet.expectFramesAt(node);
  await fleet.expectOnlyTheTrueAlert();
  await fleet.expectEveryWh();
});

test('a server that was down does not blame its meters for the silence', async (context) => {
  const node = await startNode(context);
  const fleet = await startFleet(context, [node], { count: 4, historyDays: 60 });
  await fleet.beginBackfill();
  await fleet.expectFramesAt(node);

  await node.program.stop('SIGKILL');
  fleet.silenceOneMeter();
  await sleep(OUTAGE_MS);
  await node.program.start();
  await fleet.expectOnlyTheTrueAlert();
  await fleet.expectEveryWh();
});

test('a full disk acknowledges nothing that it did not store', async (context) => {
  const disk = mkdtempSync(join(tmpdir(), 'smart-meter-disk-'));
  context.onTestFinished(() => rmdirSync(disk));
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=24m', 'tmpfs', disk]);
  context.skip(mounted.status !== 0, 'mounting a small disk needs root');
  context.onTestFinished(() => void execFileSync('umount', [disk]));
  const node = await startNode(context, { DATA_DIR: join(disk, 'data') });
  const fleet = await startFleet(context, [node], { count: 8, historyDays: 400 });
  await fleet.beginBackfill();

  const ballast = join(disk, 'ballast');
  context.expect(() => writeFileSync(ballast, Buffer.alloc(25 * 2 ** 20))).toThrow('ENOSPC');
  fleet.silenceOneMeter();
  await sleep(OUTAGE_MS);
  context.expect(fleet.entriesLeft()).toBeGreaterThan(0);
  await fleet.expectFramesAt(node);

  rmSync(ballast);
  await fleet.expectOnlyTheTrueAlert();
  await fleet.expectEveryWh();
});

test('a database that crashes and returns needs no operator', async (context) => {
  const { postgres, nodes } = await startCluster(context, 2);
  const fleet = await startFleet(context, nodes, { count: 6, historyDays: 200 });
  await fleet.beginBackfill();

  // PostgreSQL's immediate shutdown: it recovers from its write-ahead log at the next start.
  await postgres.program.stop('SIGQUIT');
  context.expect(fleet.entriesLeft()).toBeGreaterThan(0);
  fleet.silenceOneMeter();
  await sleep(OUTAGE_MS);
  await postgres.program.start();

  await fleet.expectOnlyTheTrueAlert();
  await fleet.expectFramesAt(nodes[1]);
  await fleet.expectEveryWh();
});

test('frames cross between nodes again after NATS restarts', async (context) => {
  const { nats, nodes } = await startCluster(context, 2);
  const fleet = await startFleet(context, nodes, { count: 6, historyDays: 200 });
  await fleet.beginBackfill();
  const frames = await fleet.expectFramesAt(nodes[1]);

  await nats.program.stop('SIGKILL');
  fleet.silenceOneMeter();
  await sleep(OUTAGE_MS);
  await nats.program.start();

  await frames.again();
  await fleet.expectOnlyTheTrueAlert();
  await fleet.expectEveryWh();
});

test('two nodes take over the meters of a third that is lost', async (context) => {
  const { nodes } = await startCluster(context, 3);
  const fleet = await startFleet(context, nodes, { count: 9, historyDays: 200 });
  await fleet.beginBackfill();
  await eventually(() => context.expect(fleet.meters.every(({ isOnline }) => isOnline)).toBe(true));

  const dropped = Promise.race(fleet.meters.map((meter) => once(meter, 'offline')));
  await nodes[2].program.stop('SIGKILL');
  await dropped;
  fleet.silenceOneMeter();

  await fleet.expectFramesAt(nodes[1]);
  await fleet.expectOnlyTheTrueAlert();
  await fleet.expectEveryWh();
});
