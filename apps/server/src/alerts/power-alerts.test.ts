import { MINUTE_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { connectMeter, sendReading, stream } from '../sockets/testing/links';
import { startAlertSite } from './testing/alert-site';

const HIGH = { grid: [3000, 3000, -800] };
const LOW = { grid: [5500, 0, -1500] };

test('import must stay above the threshold for 30 s, summed over the phases', async () => {
  const { clock, meter, link, events } = await startAlertSite('import_above', 5000);
  await stream(link, clock, 40, { grid: [5000, 0, 0] });
  await stream(link, clock, 29, HIGH);
  await sendReading(link, LOW);
  await stream(link, clock, 29, HIGH);
  expect(await events()).toEqual([]);

  await stream(link, clock, 1, HIGH);
  expect(await events()).toMatchObject([
    {
      message: `${meter.serial} is importing 5.20 kW, above 5.00 kW`,
      thresholdW: 5000,
      valueW: 5200,
    },
  ]);
});

test('import does not set off an export rule', async () => {
  const { clock, link, events } = await startAlertSite('export_above', 0);
  await stream(link, clock, 40, HIGH);
  expect(await events()).toEqual([]);
  await stream(link, clock, 30, { grid: [-400, -350, -250] });
  expect(await events()).toMatchObject([{ kind: 'export_above', valueW: 1000 }]);
});

test('time without readings does not count towards the 30 s', async () => {
  const { clock, link, events } = await startAlertSite('import_above', 5000);
  await sendReading(link, HIGH);
  await clock.advance(60_000);
  await stream(link, clock, 20, HIGH);
  expect(await events()).toEqual([]);
});

test('a long episode is not announced again after the silence, nor after a restart', async () => {
  const { server, clock, meter, link, events } = await startAlertSite('import_above', 5000);
  await stream(link, clock, 31 * 60, HIGH);
  await server.restart();
  const again = await connectMeter(server, meter);
  await stream(again, clock, 60, HIGH);
  expect(await events()).toHaveLength(1);

  await sendReading(again, LOW);
  await stream(again, clock, 30, HIGH);
  expect(await events()).toHaveLength(2);
});

test('an episode that began in the silence fires when that ends, restart or not', async () => {
  const { server, clock, meter, link, events } = await startAlertSite('import_above', 5000);
  await stream(link, clock, 30, HIGH);
  const firedAt = clock.now();
  await sendReading(link, LOW);
  await server.restart();
  await stream(await connectMeter(server, meter), clock, 30 * 60, HIGH);
  const times = (await events()).map(({ ts }: any) => Date.parse(ts));
  expect(times).toEqual([firedAt + 30 * MINUTE_MS, firedAt]);
});

test('an episode does not last through a time offline', async () => {
  const { clock, link, events } = await startAlertSite('import_above', 5000);
  await stream(link, clock, 30, HIGH);
  await clock.advance(30 * MINUTE_MS);
  await stream(link, clock, 30, HIGH);
  expect(await events()).toHaveLength(2);
});

test('an edit takes effect at once, and toggling does not get around the silence', async () => {
  const { clock, user, link, rule, events, settle } = await startAlertSite('import_above', 9000);
  const edit = (change: object) => user.patch(`/alert-rules/${rule.id}`, change).then(settle);
  await edit({ thresholdW: 5000 });
  await stream(link, clock, 30, HIGH);
  expect(await events()).toHaveLength(1);

  await edit({ enabled: false });
  await edit({ enabled: true });
  await stream(link, clock, 60, HIGH);
  expect(await events()).toHaveLength(1);
});
