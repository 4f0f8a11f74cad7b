import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { apiClient } from '@smart-meter/server/testing/api-client';
import { signInAs } from '@smart-meter/server/testing/browser-sign-in';
import { createTestStorage, TEST_DATABASE_URL } from '@smart-meter/server/testing/test-storage';
import { expect, onTestFinished, test, vi } from 'vitest';

const BUILT_COMMAND =
  process.env.SMART_METER_BIN ??
  resolve(import.meta.dirname, '../../../../dist/bin/smart-meter.js');
const EMAIL = 'owner@example.com';

/** The built command, on data of its own. */
async function installation() {
  const { folder, env, remove } = await createTestStorage();
  onTestFinished(remove);
  const start = (args: string[], settings = {}) =>
    spawn(process.execPath, [BUILT_COMMAND, ...args], { env: { PORT: '0', ...env, ...settings } });

  return {
    folder,
    async run(args: string[], input = '', settings = {}) {
      const child = start(args, settings);
      child.stdin.end(input);
      const [out, err, [status]] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'exit'),
      ]);
      return { out, err, status };
    },
    async serve() {
      const child = start(['serve']);
      const exited = once(child, 'close');
      onTestFinished(() => void child.kill('SIGKILL'));
      let log = '';
      child.stdout.on('data', (chunk) => (log += chunk));
      await vi.waitFor(() => expect(log).toContain('"ready"'), 30_000);
      return {
        url: /"url":"([^"]+)"/.exec(log)![1]!,
        async stop() {
          child.kill('SIGTERM');
          const [status] = await exited;
          return {
            status,
            lines: log
              .trim()
              .split('\n')
              .map((line) => JSON.parse(line)),
          };
        },
      };
    },
  };
}

test('the commands work before the first start and beside a running server', async () => {
  const { folder, run, serve } = await installation();
  await run(['user', 'add', EMAIL], '\uFEFF spaces stay \r\n');
  const server = await serve();
  const phone = await signInAs(server, { email: EMAIL, password: ' spaces stay ' });

  const token = await run(['user', 'token', EMAIL]);
  expect(token).toEqual({ out: expect.stringMatching(/^[\w.-]+\n$/), err: '', status: 0 });
  const api = apiClient(() => server.url, token.out.trim());

  const file = join(folder, 'meters.jsonl');
  const keys = { ingestKey: 'a'.repeat(64), claimKey: 'b'.repeat(64) };
  await writeFile(file, JSON.stringify({ serial: 'SM-1', channels: 1, ...keys, owner: EMAIL }));
  await run(['meter', 'enroll', file]);
  expect((await api.get('/meters')).body).toMatchObject([{ serial: 'SM-1' }]);
  expect((await run(['backup', join(folder, 'backup.db')])).status).toBe(0);
  await run(['meter', 'release', 'sm-1']);
  expect((await api.get('/meters')).body).toEqual([]);

  await run(['user', 'reset-password', EMAIL], 'other words');
  expect((await apiClient(() => server.url, phone.access_token).get('/me')).status).toBe(401);
  await signInAs(server, { email: EMAIL, password: 'other words' });

  const { status, lines } = await server.stop();
  expect([status, lines.at(-1).msg]).toEqual([0, 'stopped']);

  const elsewhere = await installation();
  await elsewhere.run(['restore', join(folder, 'backup.db')]);
  const restored = await elsewhere.serve();
  const meters = await apiClient(() => restored.url, phone.access_token).get('/meters');
  expect(meters.body).toHaveLength(1);
  await restored.stop();
});

test('`import` asks what is in doubt, reaches a running server, and can be undone', async () => {
  const { folder, run, serve } = await installation();
  await run(['user', 'add', EMAIL], 'a few words');
  const [meters, file] = [join(folder, 'meters.jsonl'), join(folder, 'past.csv')];
  const keys = { ingestKey: 'a'.repeat(64), claimKey: 'b'.repeat(64) };
  await writeFile(meters, JSON.stringify({ serial: 'SM-1', channels: 1, ...keys, owner: EMAIL }));
  await run(['meter', 'enroll', meters]);
  await writeFile(file, 'Tag;Bezug\u001b[2J (kWh)\n01.06.2020;5,5\n02.06.2020;4');
  const server = await serve();
  const api = apiClient(() => server.url, (await run(['user', 'token', EMAIL])).out.trim());
  const [{ id }] = (await api.get('/meters')).body;
  const importWh = async () =>
    (await api.get(`/meters/${id}/summary?from=2020-01-01&to=2021-01-01`)).body.importWh;

  const asked = await run(['import', 'sm-1', file]);
  expect(asked).toMatchObject({
    status: 1,
    err: expect.stringContaining('--answer column_1=import|'),
  });
  expect(asked.err).not.toContain('\u001b');
  expect(await importWh()).toBe(0);

  const { out } = await run(['import', 'SM-1', file, '--answer', 'column_1=import']);
  expect(out).toContain('Import: 9.5 kWh. Export: unknown.');
  expect(await importWh()).toBe(9500);
  await run(/smart-meter (.*)/.exec(out)![1]!.split(' '));
  expect(await importWh()).toBe(0);
});

test('first commands that start together do not trip over the migrations', async () => {
  const { run } = await installation();
  const adding = [1, 2, 3].map((n) => run(['user', 'add', `${n}@example.com`], 'a few words'));
  expect((await Promise.all(adding)).map(({ err }) => err)).toEqual(['', '', '']);
});

test('accounts can be managed while NATS is down', async () => {
  const { run } = await installation();
  const settings = { NATS_URL: 'nats://127.0.0.1:1' };
  expect(await run(['user', 'add', EMAIL], 'a few words', settings)).toMatchObject({ status: 0 });
});

const NO_DATA = TEST_DATABASE_URL
  ? 'it is empty; check that the settings'
  : 'there is no database; check DATA_DIR';

test.each([
  [['meter', 'enroll', '.'], '', {}, '. is a folder'],
  [['user', 'token', EMAIL], '', {}, `cannot open .* ${NO_DATA}`],
  [['user', 'add', EMAIL], 'short', {}, 'password: at least 8 characters'],
  [['serve'], '', { HOST: '0.0.0.0' }, 'HOST: 0.0.0.0 is a public address without TLS'],
])('%j fails with one line that names the cause', async (args, input, settings, cause) => {
  const { out, err, status } = await (await installation()).run(args, input, settings);
  expect({ out, status }).toEqual({ out: '', status: 1 });
  expect(err).toMatch(new RegExp(`^error: ${cause}.*\n$`));
});
