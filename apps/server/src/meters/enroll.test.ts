import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { enrollMeters } from './enroll';
import { readEnrollFile } from './enroll-file';
import { authenticateMeter } from './link-access';

const keys = { channels: 6, ingestKey: 'a1'.repeat(32), claimKey: 'b2'.repeat(32) };
const line = (serial: string, more = {}) => JSON.stringify({ serial, ...keys, ...more });

async function prepare() {
  const server = await startTestServer();
  const owner = await server.addUser('owner@example.com');
  const file = join(server.env.DATA_DIR!, '..', 'meters.jsonl');
  async function enroll(content: string | Buffer) {
    await writeFile(file, content);
    return enrollMeters(server.context, await readEnrollFile(file));
  }
  return { server, owner, enroll };
}

test('a line with an owner is assigned at once, named after its serial', async () => {
  const { owner, enroll } = await prepare();
  const since = '2026-07-01 02:00:00+0200';
  await enroll(line('SM-1', { owner: 'Owner@Example.com', timezone: 'Europe/Zurich', since }));
  expect((await owner.get('/meters')).body).toMatchObject([
    { name: 'SM-1', timezone: 'Europe/Zurich', createdAt: '2026-07-01T00:00:00.000Z' },
  ]);
});

test('a missing zone is marked as assumed until the owner gives one, even UTC itself', async () => {
  const { owner, enroll } = await prepare();
  const assigned = { owner: owner.email };
  await enroll(`${line('SM-1', assigned)}\n${line('SM-2', { ...assigned, timezone: 'UTC' })}`);
  const [unzoned, zoned] = (await owner.get('/meters')).body;
  expect([unzoned.timezoneAssumed, zoned.timezoneAssumed]).toEqual([true, false]);

  const patch = async (body: object) => (await owner.patch(`/meters/${unzoned.id}`, body)).body;
  expect(await patch({ name: 'Barn' })).toMatchObject({ timezoneAssumed: true });
  expect(await patch({ timezone: 'UTC' })).toMatchObject({ timezoneAssumed: false });
});

test('a file saved on Windows, with blank lines and capital hex, reads as a clean one', async () => {
  const { server, enroll } = await prepare();
  const capitals = { ingestKey: keys.ingestKey.toUpperCase(), channels: '6', owner: null };
  const result = await enroll(`\uFEFF${line('SM-1')}\r\n\r\n ${line('SM-2', capitals)} \r\n`);

  expect(result).toEqual({ enrolled: 2, known: 0, assigned: 0 });
  expect(await authenticateMeter(server.db, 'SM-2', keys.ingestKey)).toBeDefined();
  expect(await authenticateMeter(server.db, 'SM-2', keys.claimKey)).toBeUndefined();
  const stored = await server.db.selectFrom('enrollments').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(keys.ingestKey);
});

test('running a file again changes nothing', async () => {
  const { owner, enroll } = await prepare();
  const file = line('SM-1', { owner: owner.email });
  await enroll(file);
  const before = (await owner.get('/meters')).body;

  expect(await enroll(file)).toEqual({ enrolled: 0, known: 1, assigned: 0 });
  expect((await owner.get('/meters')).body).toEqual(before);
});

test('one bad line enrolls nothing, and is named without its keys', async () => {
  const { server, owner, enroll } = await prepare();
  await server.addUser('other@example.com');
  await enroll(line('SM-OLD', { owner: owner.email }));
  const cases = {
    'expected one whole JSON object': line('SM-2').slice(0, -9),
    'serial: expected 4 to 20': line('sm 2'),
    'channels: expected 1, 3 or 6': line('SM-2', { channels: 2 }),
    'claimKey: expected 64 hex': line('SM-2', { claimKey: 'b2' }),
    'Unrecognized key: "onwer"': line('SM-2', { onwer: owner.email }),
    'SM-1 is also on line 1': line('SM-1'),
    'no account for nobody@example.com': line('SM-2', { owner: 'nobody@example.com' }),
    'unknown time zone': line('SM-2', { owner: owner.email, timezone: 'Europe/Atlantis' }),
    'since: expected an instant': line('SM-2', { owner: owner.email, since: '2026-07-01 10:00' }),
    'since is in the future': line('SM-2', { owner: owner.email, since: '2099-01-01T00:00:00Z' }),
    'need an owner': line('SM-2', { timezone: 'UTC' }),
    'already enrolled with other keys': line('SM-OLD', { claimKey: 'c3'.repeat(32) }),
    'belongs to another account': line('SM-OLD', { owner: 'other@example.com' }),
  };
  for (const [cause, bad] of Object.entries(cases)) {
    const { message } = await enroll(`${line('SM-1')}\n\n${bad}`).then(
      () => new Error('enrolled'),
      (error) => error,
    );
    expect(message).toMatch(/^line 3: /);
    expect(message).toContain(cause);
    expect(message).not.toMatch(/a1a1|b2b2/);
  }
  const enrolled = await server.db.selectFrom('enrollments').select('serial').execute();
  expect(enrolled).toEqual([{ serial: 'SM-OLD' }]);
});

test('an empty file or one in UTF-16 is not reported as enrolled', async () => {
  const { enroll } = await prepare();
  await expect(enroll('\n')).rejects.toThrow('lists no meters');
  await expect(enroll(Buffer.from(line('SM-1'), 'utf16le'))).rejects.toThrow('save it as UTF-8');
});
