import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { describeIssues } from '@smart-meter/core/api/errors';
import { channelsSchema, serialSchema, type Channels } from '@smart-meter/core/meter';
import { enrollMeters, findUserByEmail, readEnrollFile } from '@smart-meter/server';
import { randomIdentity, type LinkIdentity } from '@smart-meter/simulator/meter/identity';
import * as z from 'zod';
import { withContext } from '../with-context';
import type { SimulateOptions } from './options';

const identitySchema = z.object({
  serial: serialSchema,
  channels: channelsSchema,
  ingestKey: z.string().toLowerCase(),
});

export async function readIdentities(file: string): Promise<LinkIdentity[]> {
  const identities = (await readEnrollFile(file)).flatMap((line, index) => {
    if (line === undefined) return [];
    const { data, error } = identitySchema.safeParse(line);
    if (error) throw new Error(`${file}: line ${index + 1}: ${describeIssues(error.issues)}`);
    return [data];
  });
  if (identities.length === 0) throw new Error(`${file} lists no meters`);
  return identities;
}

export async function enrollNewMeters(
  { owner = '', count = 1, save }: SimulateOptions,
  meters: { channels: Channels; timezone?: string; sinceMs: number },
): Promise<LinkIdentity[]> {
  const batch = randomBytes(3).toString('hex').toUpperCase();
  const numberOf = (index: number) => String(index + 1).padStart(String(count).length, '0');
  const lines = Array.from({ length: count }, (_, index) => ({
    ...randomIdentity(meters.channels, `SIM-${batch}-${numberOf(index)}`),
    owner,
    timezone: meters.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    since: new Date(meters.sinceMs).toISOString(),
  }));

  await withContext(async (context) => {
    if (!(await findUserByEmail(context.db, owner))) {
      const data = context.settings.databaseUrl ? 'DATABASE_URL' : context.settings.dataDir;
      throw new Error(`there is no account for ${owner} in ${data}. Is DATA_DIR the server's?`);
    }
    const text = lines.map((line) => `${JSON.stringify(line)}\n`).join('');
    if (save) await writeFile(save, text, { mode: 0o600, flag: 'wx' });
    await enrollMeters(context, lines);
  });
  console.error(`Enrolled for ${owner}: ${count > 1 ? `SIM-${batch}-*` : lines[0]?.serial}`);
  return lines;
}
