import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { createLogWriter } from '@smart-meter/server';
import type { TestServer, TestUser } from '@smart-meter/server/testing/test-server';

/** A home that has imported 1 kW for four days. Its register jumps by `jumpsWh`, one a day from the second. */
export async function addJumpyMeter(server: TestServer, owner: TestUser, jumpsWh: number[]) {
  const since = (Math.floor(server.clock.now() / DAY_MS) - 4) * DAY_MS;
  const meter = await server.addMeter({ owner, since, timezone: 'UTC' });
  await owner.patch(`/meters/${meter.id}`, { name: 'Family home' });
  const entries = Array.from({ length: 4 * 96 + 1 }, (_, index) => {
    const jumps = jumpsWh.filter((_, day) => index > 96 * (day + 1) + 40);
    const importWh = jumps.reduce((sum, jumpWh) => sum + jumpWh, 250 * index);
    const ts = since + index * QUARTER_HOUR_MS;
    return { seq: index + 1, ts, epoch: 1, importWh, exportWh: 0, solarWh: 0 };
  });
  await createLogWriter(server.context).append(meter.serial, entries);
  return meter;
}
