import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { addUsedAccount } from '@smart-meter/server/testing/used-account';
import { startTestServer } from '@smart-meter/server/testing/test-server';
import { expect, test } from 'vitest';
import { runCommand } from '../../../../harness/built-server';

const columnsOf = (table: string) => table.split('\n').map((line) => line.split(/ {2,}/));

test('a support call needs no SQL, and shows no key or note', async () => {
  const server = await startTestServer();
  const { user, meter, deleted } = await addUsedAccount(server, 'owner@example.com');
  const boxed = await server.addMeter({ serial: 'AA-BOXED' });
  const run = (...args: string[]) => runCommand(args, server.env);
  const [users, all, owned, shown, gone] = await Promise.all([
    run('user', 'list'),
    run('meter', 'list'),
    run('meter', 'list', '--owner', 'Owner@example.com'),
    run('meter', 'show', meter.serial.toLowerCase()),
    run('meter', 'show', deleted.serial),
  ]);

  const counts = columnsOf(users).map(([email, , owns, shares]) => [email, owns, shares]);
  expect(counts).toContainEqual([user.email, String(columnsOf(owned).length - 1), '0']);
  expect(counts).toContainEqual(['partner@example.com', '0', '1']);
  expect(columnsOf(all)[1]).toEqual([boxed.serial, 'unowned', '-', '-', '-', '-']);
  expect(columnsOf(owned)).toContainEqual([
    meter.serial,
    'offline',
    '-',
    'unknown',
    user.email,
    'Barn ☀️',
  ]);
  expect(Object.fromEntries(columnsOf(shown))).toMatchObject({
    Id: meter.id,
    Owner: user.email,
    'Shared with': 'partner@example.com (viewer)',
    'Time zone': 'Europe/Berlin',
    'Last log entry': '2027-01-06T12:00:00Z',
  });
  expect(gone).toContain(`${user.email}; its history is kept until 2027-02-05`);
  expect(users + all + shown).not.toMatch(new RegExp(`${meter.claimKey}|stone`));
});

test('no command makes a database of a mistyped or forgotten DATA_DIR', async () => {
  const server = await startTestServer({ env: { DATABASE_URL: undefined } });
  const { dataDir } = server.context.settings;
  const parent = join(dataDir, '..');
  const add = ['user', 'add', 'new@example.com'];
  const slips: [string[], string][] = [
    [add, `${dataDir}a`],
    [add, join(`${parent}a`, 'data')],
    ...(existsSync('data') ? [] : [[add, ''] as [string[], string]]),
    [['user', 'list'], parent],
  ];
  for (const [args, DATA_DIR] of slips) {
    const running = runCommand(args, { DATA_DIR, DATABASE_URL: '' }, 'a few words');
    await expect(running, DATA_DIR).rejects.toThrow('there is no database; check DATA_DIR');
  }
  expect(await readdir(parent)).toEqual(['data']);
  expect(existsSync(`${parent}a`)).toBe(false);
});
