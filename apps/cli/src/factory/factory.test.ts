import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { verifyCertificate } from '@smart-meter/provisioning/certificate';
import { createMeterIdentity } from '@smart-meter/provisioning/identity';
import { enrollMeters } from '@smart-meter/server';
import { startTestServer } from '@smart-meter/server/testing/test-server';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { planBatch, writeBatch } from './meter-batch';
import { readRoot, writeNewRoot } from './root-file';

let folder: string, rootFile: string, publicKey: string;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'factory-'));
  rootFile = join(folder, 'root.json');
  publicKey = await writeNewRoot(rootFile);
});
afterEach(() => rm(folder, { recursive: true }));

const options = { first: 'sm-000998', count: '3', channels: '6' };
const make = async (onProgress = () => {}) =>
  writeBatch(join(folder, 'batch'), await readRoot(rootFile), planBatch(options), onProgress);
const textOf = (file: string) => readFile(join(folder, 'batch', file), 'utf8');
const linesOf = async (file: string) =>
  (await textOf(file))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

it('makes meters that the app trusts and the server enrolls', async () => {
  await make();
  const certified = (await linesOf('identities.jsonl')).map(
    ({ certificate }) => verifyCertificate(Buffer.from(certificate, 'hex'), [publicKey]).serial,
  );
  expect(certified).toEqual(['SM-000998', 'SM-000999', 'SM-001000']);

  const { context } = await startTestServer();
  expect(await enrollMeters(context, await linesOf('enroll.jsonl'))).toMatchObject({ enrolled: 3 });
});

it('certifies the key that the meter is given, just as the portable code would', async () => {
  await make();
  const root = await readRoot(rootFile);
  for (const made of await linesOf('identities.jsonl')) {
    const again = createMeterIdentity(root, made, () => Buffer.from(made.privateKey, 'hex'));
    expect(made.certificate).toBe(again.certificate);
  }
});

it('tells the server no private key, and other users of the machine nothing', async () => {
  await make();
  for (const { privateKey } of [await readRoot(rootFile), ...(await linesOf('identities.jsonl'))]) {
    expect(await textOf('enroll.jsonl')).not.toContain(privateKey);
  }
  for (const file of ['root.json', 'batch', 'batch/enroll.jsonl', 'batch/identities.jsonl']) {
    expect((await stat(join(folder, file))).mode & 0o077).toBe(0);
  }
});

it('overwrites neither a root nor a batch', async () => {
  await make();
  await expect(make()).rejects.toThrow('give each batch a new folder');
  await expect(writeNewRoot(rootFile)).rejects.toThrow('left as it is');
  expect((await readRoot(rootFile)).publicKey).toBe(publicKey);
});

it('leaves nothing of a batch that fails halfway', async () => {
  const fail = () => {
    throw new Error('disk full');
  };
  await expect(make(fail)).rejects.toThrow('disk full');
  expect(await readdir(folder)).toEqual(['root.json']);
});

it('reads a root that an editor has saved again', async () => {
  const text = await readFile(rootFile, 'utf8');
  const saved = text.replaceAll('\n', '\r\n').replace(publicKey, publicKey.toUpperCase());
  await writeFile(rootFile, `\ufeff${saved}`);
  expect((await readRoot(rootFile)).publicKey).toBe(publicKey);
});

it('signs nothing with a damaged root, and never quotes it', async () => {
  const root = await readRoot(rootFile);
  await writeFile(rootFile, JSON.stringify({ ...root, privateKey: '0'.repeat(64) }));
  await expect(make()).rejects.toThrow('its two keys do not belong together');
  await writeFile(rootFile, root.privateKey);
  await expect(make()).rejects.toThrow(/root.json is not a root made by "[a-z -]+"$/);
});

it.each([
  [{ channels: '2' }, '--channels: expected 1, 3 or 6 channels'],
  [{ count: 'many' }, '--count: expected a whole number'],
  [{ count: '0' }, '--count: expected a whole number'],
  [{ first: 'METER' }, 'ends in a number'],
  [{ first: 'SM_1' }, '--first: expected 4 to 20 characters'],
  [{ first: 'SM-998' }, 'need more digits'],
])('names what is wrong with %j', (change, message) => {
  expect(() => planBatch({ ...options, ...change })).toThrow(message);
});
