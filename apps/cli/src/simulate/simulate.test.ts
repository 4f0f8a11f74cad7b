import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@smart-meter/core/clock';
import { apiClient } from '@smart-meter/server/testing/api-client';
import {
  hasMeasuredData,
  measuredFile,
  measuredTotals,
} from '@smart-meter/simulator/testing/measured-data';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import {
  runCommand,
  startBuiltServer,
  startCommand,
  type BuiltServer,
} from '../../../../harness/built-server';

let server: BuiltServer;
beforeAll(async () => void (server = await startBuiltServer()));
afterAll(() => server.stop());

const simulate = (...args: string[]) => runCommand(['simulate', ...args], server.env);

async function addOwner() {
  const { email, token } = await server.addAccount();
  return { email, ...apiClient(() => server.url, token) };
}

test.skipIf(!hasMeasuredData)(
  'a real year, back-filled twice, does not miss its totals',
  async () => {
    const owner = await addOwner();
    const expected = measuredTotals().filter(({ file }) => file.startsWith('aargau'));
    const [{ file, timezone }] = expected;
    const keys = join(server.dataDir, 'aargau.jsonl');
    await simulate(
      '--backfill',
      measuredFile(file),
      '--owner',
      owner.email,
      '--timezone',
      timezone,
      '--save',
      keys,
    );
    await simulate(keys, '--backfill', measuredFile(file));

    const [{ id }] = (await owner.get('/meters')).body;
    await owner.put(`/meters/${id}/tariff`, {
      currency: 'CHF',
      importPrice: '0.30',
      exportPrice: '0.08',
    });
    expect(expected).toHaveLength(4);
    for (const { from, to, savings, ...energy } of expected) {
      const { totals } = (
        await owner.get(`/meters/${id}/buckets?granularity=day&from=${from}&to=${to}`)
      ).body;
      for (const register of ['solarWh', 'importWh', 'exportWh'] as const) {
        expect(
          Math.abs(totals[register] - energy[register]),
          `${register} from ${from}`,
        ).toBeLessThanOrEqual(1);
      }
      expect(Number(totals.savings)).toBeCloseTo(savings, 2);
    }

    const later = await owner.get(
      `/meters/${id}/buckets?granularity=month&from=2021-01-01&to=2021-02-01`,
    );
    expect(later.body.buckets).toMatchObject([{ coverage: 'none' }]);
  },
);

test('a back-fill that the server cannot place fails, and prints no totals', async () => {
  const owner = await addOwner();
  const keys = join(server.dataDir, 'two-years.jsonl');
  async function recordingOf(year: number) {
    const file = join(server.dataDir, `${year}.csv`);
    const rows = ['00', '01', '02', '03'].map((hour) => `${year}-06-01T${hour}:00:00Z,1000`);
    await writeFile(file, ['time,grid_w', ...rows].join('\n'));
    return file;
  }
  await simulate('--backfill', await recordingOf(2025), '--owner', owner.email, '--save', keys);
  const older = simulate(keys, '--backfill', await recordingOf(2024));
  await expect(older).rejects.toThrow(/did not store \d+ log entries, because they are older/);
  await expect(older).rejects.not.toThrow('Counted');
});

test('a fleet comes online with its history, and Ctrl-C leaves nothing running', async () => {
  const owner = await addOwner();
  const options = ['--count', '4', '--kind', 'three_phase', '--history', '3', '--timezone', 'UTC'];
  const fleet = await startCommand(
    ['simulate', '--owner', owner.email, ...options],
    server.env,
    '4 online',
  );
  onTestFinished(async () => void (await fleet.stop('SIGKILL')));

  const meters = await vi.waitFor(async () => {
    const { body } = await owner.get('/meters');
    expect(body).toMatchObject(Array(4).fill({ kind: 'three_phase', state: 'live' }));
    return body;
  }, 30_000);
  const day = new Date(Date.now() - 2 * DAY_MS).toISOString().slice(0, 10);
  const { body } = await owner.get(`/meters/${meters[0].id}/summary?from=${day}`);
  expect(JSON.stringify(body)).toMatch(/"importWh":[1-9]\d{3}/);

  expect(await fleet.stop('SIGINT')).toBe(0);
  expect(fleet.output).toMatch(/Counted: solar 0.000 kWh, import \d+/);
});

test('a meter that the server does not know is not retried for ever', async () => {
  const other = await startBuiltServer();
  onTestFinished(() => other.stop());
  const file = await other.enroll([
    { serial: 'SM-1', channels: 1, ingestKey: 'a'.repeat(64), claimKey: 'b'.repeat(64) },
  ]);
  await expect(simulate(file)).rejects.toThrow('does not know SM-1');
});

test.each([
  [[], 'give either a file'],
  [['--owner', 'nobody@example.com'], 'no account for nobody@example.com'],
  [['--owner', 'a@example.com', '--count', '1.5'], 'Expected a whole number'],
  [['--owner', 'a@example.com', '--timezone', 'Mars/Base'], '--timezone: unknown time zone'],
  [['--owner', 'a@example.com', '--count', '9000', '--history', '365'], 'over the limit'],
  [['--owner', 'a@example.com', '--replay', 'missing.csv'], 'missing.csv: ENOENT'],
])('%j is refused with its cause', async (args, cause) => {
  await expect(simulate(...args)).rejects.toThrow(cause);
});
