import { MAX_TARIFFS } from '@smart-meter/core/api/tariffs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { dayOf, isoDateOf } from '../calendar/dates';
import { FLAT_TARIFF, sitesAt } from '../energy/testing/site';
import { restamp } from '../prices/tariff-store';
import { TEST_DATABASE_URL } from '../testing/test-storage';

const addSite = sitesAt('2027-01-06T12:00Z');

test.skipIf(TEST_DATABASE_URL)('saving one of 998 tariffs rewrites no other', async () => {
  const site = await addSite({ tariff: FLAT_TARIFF });
  const { db } = site.server;
  const first = await db.selectFrom('tariffs').selectAll().executeTakeFirstOrThrow();
  const copies = Array.from({ length: MAX_TARIFFS - 3 }, (_, index) => ({
    ...first,
    effectiveFrom: isoDateOf(dayOf('2024-01-01') + index),
  }));
  await db.insertInto('tariffs').values(copies).execute();
  await restamp(db, first.meterId);
  const rowsWritten = async () =>
    (await sql<{ count: number }>`select total_changes() as count`.execute(db)).rows[0]!.count;

  const before = await rowsWritten();
  await site.saveTariff({ importPrice: '1.20', effectiveFrom: '2025-01-01' });
  expect((await rowsWritten()) - before).toBeLessThan(10);
  expect((await site.get('tariffs')).body).toHaveLength(998);
});
