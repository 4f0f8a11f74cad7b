import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from '@smart-meter/server/testing/api-client';
import pg from 'pg';
import { test, type TestContext } from 'vitest';
import { BUILT_COMMAND, startBuiltServer } from '../../harness/built-server';
import { startServices } from '../../harness/services';
import { eventually, startFleet } from './fleet';

async function startNode({ onTestFinished }: TestContext, env = {}) {
  const node = await startBuiltServer(env);
  onTestFinished(() => node.stop());
  return node;
}

function smallDisk(context: TestContext) {
  const folder = mkdtempSync(join(tmpdir(), 'smart-meter-disk-'));
  context.onTestFinished(() => rmdirSync(folder));
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', folder]);
  context.skip(mounted.status !== 0, 'mounting a small disk needs root');
  context.onTestFinished(() => void execFileSync('umount', ['--lazy', folder]));
  const ballast = join(folder, 'ballast');
  return {
    folder,
    fill: () =>
      context.expect(() => writeFileSync(ballast, Buffer.alloc(17 * 2 ** 20))).toThrow('ENOSPC'),
    free: () => rmSync(ballast),
  };
}

const healthOf = async ({ url }: { url: string }) => (await fetch(`${url}/health`)).status;

/** Starts `node` again with its log in `file`, and gives a call that logs a line. */
async function loggingTo(context: TestContext, file: string) {
  const node = await startNode(context);
  const { token } = await node.addAccount();
  await node.program.stop();
  const child = spawn(process.execPath, [BUILT_COMMAND, 'serve'], {
    env: { ...node.env, LOG_LEVEL: 'info' },
    stdio: ['ignore', openSync(file, 'a'), 'inherit'],
  });
  context.onTestFinished(() => void child.kill('SIGKILL'));
  await eventually(async () => context.expect(await healthOf(node)).toBe(200));
  const api = apiClient(() => node.url, token);
  return { child, write: async () => (await api.patch('/me', { displayName: 'Sam' })).status };
}

test('a server that cannot write its log serves on, and stops when it is asked to', async (context) => {
  const { child, write } = await loggingTo(context, '/dev/full');
  for (let count = 0; count < 20; count++) context.expect(await write()).toBe(200);
  child.kill('SIGTERM');
  context.expect(await once(child, 'exit')).toEqual([0, null]);
});

test('the log goes on when its disk has room again', async (context) => {
  const disk = smallDisk(context);
  const file = join(disk.folder, 'log');
  const { child, write } = await loggingTo(context, file);
  disk.fill();
  for (let count = 0; count < 60; count++) context.expect(await write()).toBe(200);
  disk.free();
  child.kill('SIGTERM');
  context.expect(await once(child, 'exit')).toEqual([0, null]);
  context.expect(readFileSync(file, 'utf8')).toMatch(/"stopped"}\n$/);
});

test("health fails for as long as the data's disk is full", async (context) => {
  const disk = smallDisk(context);
  const node = await startNode(context, { DATA_DIR: join(disk.folder, 'data') });
  disk.fill();
  context.expect(await healthOf(node)).toBe(503);
  disk.free();
  context.expect(await healthOf(node)).toBe(200);
});

test('health answers while PostgreSQL is frozen', async (context) => {
  const { postgres, env, stop } = await startServices();
  context.onTestFinished(stop);
  const node = await startNode(context, env);
  const { pid } = postgres.program;
  const backends = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g)!;
  const signalAll = (signal: string) =>
    [pid, ...backends].forEach((id) => process.kill(+id, signal));

  signalAll('SIGSTOP');
  const whileFrozen = await healthOf(node).finally(() => signalAll('SIGCONT'));
  context.expect(whileFrozen).toBe(503);
  await eventually(async () => context.expect(await healthOf(node)).toBe(200));
});

test('nodes start while NATS is down, and join when it is back', async (context) => {
  const { nats, env, stop } = await startServices();
  context.onTestFinished(stop);
  await nats.program.stop('SIGKILL');
  const nodes = [await startNode(context, env), await startNode(context, env)];
  const third = await startNode(context, env);
  context.expect(await third.program.stop()).toBe(0);
  const fleet = await startFleet(context, nodes, { count: 2, historyDays: 1 });
  await fleet.beginBackfill();

  await nats.program.start();
  await fleet.expectFramesAt(nodes[1]);
});

test('a lone server takes its lock again after PostgreSQL restarts', async (context) => {
  const { postgres, env, stop } = await startServices();
  context.onTestFinished(stop);
  const alone = { DATABASE_URL: env.DATABASE_URL };
  await startNode(context, alone);
  await postgres.program.stop('SIGQUIT');
  await postgres.program.start();

  await eventually(async () => {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    const { rows } = await client
      .query("select 1 from pg_locks where locktype = 'advisory'")
      .finally(() => client.end());
    context.expect(rows).toHaveLength(1);
  });
  await context.expect(startBuiltServer(env)).rejects.toThrow('another server is using');
});
