import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { describeIssues } from '@smart-meter/core/api/errors';
import { channelsSchema, serialSchema } from '@smart-meter/core/meter';
import type { FactoryRoot } from '@smart-meter/provisioning/certificate';
import { createMeterIdentity, enrollmentOf } from '@smart-meter/provisioning/identity';
import * as z from 'zod';
import { nativeCurves } from './native-curves';

const MAX_COUNT = 1_000_000;
const CHUNK = 250;

export const IDENTITIES_FILE = 'identities.jsonl';
export const ENROLL_FILE = 'enroll.jsonl';

const countMessage = `expected a whole number from 1 to ${MAX_COUNT}`;
const batchSchema = z.object({
  first: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(serialSchema.regex(/\d$/, 'expected a serial that ends in a number')),
  count: z.coerce
    .number(countMessage)
    .int(countMessage)
    .min(1, countMessage)
    .max(MAX_COUNT, countMessage),
  channels: z.string().transform(Number).pipe(channelsSchema),
});

export type Batch = ReturnType<typeof planBatch>;

/** Checks the options as typed. Serials count up from the first, and keep its width. */
export function planBatch(options: unknown) {
  const { data, error } = batchSchema.safeParse(options);
  if (error) throw new Error(`--${describeIssues(error.issues.slice(0, 1))}`);
  const { first, count, channels } = data;
  const prefix = first.replace(/\d+$/, '');
  const digits = first.slice(prefix.length);
  const serialAt = (index: number) =>
    prefix + String(BigInt(digits) + BigInt(index)).padStart(digits.length, '0');
  if (serialAt(count - 1).length > first.length) {
    throw new Error(`${count} serials from ${first} need more digits than it has`);
  }
  return { count, channels, serialAt };
}

/** The folder appears only when it is complete, so half a batch cannot be flashed or enrolled. */
export async function writeBatch(
  folder: string,
  root: FactoryRoot,
  { count, channels, serialAt }: Batch,
  onProgress: (made: number) => void,
) {
  if (existsSync(folder)) throw new Error(`${folder} exists; give each batch a new folder`);
  await mkdir(dirname(resolve(folder)), { recursive: true });
  const draft = await mkdtemp(`${resolve(folder)}.unfinished-`);
  const append = (file: string, lines: object[]) =>
    appendFile(join(draft, file), lines.map((line) => `${JSON.stringify(line)}\n`).join(''), {
      mode: 0o600,
    });
  try {
    const curves = nativeCurves(root);
    for (let made = 0; made < count; made += CHUNK) {
      const identities = Array.from({ length: Math.min(CHUNK, count - made) }, (_, offset) =>
        createMeterIdentity(
          root,
          { serial: serialAt(made + offset), channels },
          randomBytes,
          curves,
        ),
      );
      await append(IDENTITIES_FILE, identities);
      await append(ENROLL_FILE, identities.map(enrollmentOf));
      onProgress(made + identities.length);
    }
    await rename(draft, folder);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
