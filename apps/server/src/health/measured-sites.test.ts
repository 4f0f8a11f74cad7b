import { DAY_MS, HOUR_MS, SECOND_MS } from '@smart-meter/core/clock';
import { FindingBook } from '@smart-meter/core/health/finding-book';
import { ReadingWatch } from '@smart-meter/core/health/reading-watch';
import { newHealthState, SiteHealth } from '@smart-meter/core/health/site-health';
import { Metrology } from '@smart-meter/simulator/meter/metrology';
import { sum } from '@smart-meter/simulator/sources/power-source';
import { channelsFor } from '@smart-meter/simulator/sources/read-recording';
import { recordedPower } from '@smart-meter/simulator/sources/recording';
import { hasMeasuredData, measuredRecording } from '@smart-meter/simulator/testing/measured-data';
import { describe, expect, test } from 'vitest';
import { eventually } from '../sockets/testing/test-socket';
import { judgedSiteOf } from './judged-site';
import { startSickSite } from './testing/sick-site';

const ZONES = {
  'aargau-business-15min.csv': 'Europe/Zurich',
  'sydney-home-30min.csv': 'Australia/Sydney',
  'dutch-home-60min.csv': 'Europe/Amsterdam',
  'cyprus-home-30s.csv': 'Asia/Nicosia',
  'three-phase-60s.csv': 'Europe/Amsterdam',
  'three-phase-1s.csv': 'Europe/Amsterdam',
};
type File = keyof typeof ZONES;
const FILES = Object.keys(ZONES) as File[];

/** With the clock at the recording's start, or at its end. */
async function startRecordedSite(file: File, at: 'startMs' | 'endMs') {
  const recording = await measuredRecording(file);
  const site = await startSickSite({
    source: recordedPower(recording),
    channels: channelsFor(recording),
    timezone: ZONES[file],
    now: recording[at],
    historyDays: Math.ceil((recording[at] - recording.startMs) / DAY_MS),
  });
  return Object.assign(site, { recording });
}

describe.skipIf(!hasMeasuredData)('real sites', () => {
  test.each(FILES)('the readings of %s raise nothing', async (file) => {
    const recording = await measuredRecording(file);
    const { startMs, intervalMs } = recording;
    const channels = channelsFor(recording);
    const identity = { serial: 'MEASURED', channels };
    const metrology = new Metrology({ identity, source: recordedPower(recording) }, startMs);
    const site = judgedSiteOf({
      kind: channels === 6 ? 'solar_6ch' : 'three_phase',
      timezone: ZONES[file],
      invert: '[]',
      site: null,
      unmeteredSolar: null,
    });
    const health = new SiteHealth(site, newHealthState(), new FindingBook([], () => ''), startMs);
    const watch = new ReadingWatch(site);
    metrology.powerOn(startMs);
    for (const rowMs of recording.startsMs) {
      metrology.countUpTo(rowMs);
      const reading = metrology.reading()!;
      // Twenty Dutch hours export more than they generate, which no sound wiring can read.
      if (sum([...reading.grid, ...(reading.solar ?? [])]) < 0) continue;
      for (let at = rowMs; at < rowMs + intervalMs; at += 10 * SECOND_MS) {
        // Nothing changes in the middle of a long row.
        if (at - rowMs > 90 * SECOND_MS) at = Math.max(at, rowMs + intervalMs - 10 * SECOND_MS);
        if (watch.observe(at, reading)) health.observe(watch.takeNews(), at);
      }
    }
    expect(
      health.book.records.map(
        ({ kind, detectedAt }) => `${kind} ${new Date(detectedAt).toISOString()}`,
      ),
    ).toEqual([]);
    expect(health.find('grid', 'B')?.verdict).toBe('passed');
  });

  test.each(FILES.slice(0, 3))('the log of %s raises nothing', async (file) => {
    const site = await startRecordedSite(file, 'endMs');
    await site.sendLog();
    expect(await site.findings()).toEqual([]);
    expect((await site.get('/solar')).verdict.status).toBe('normal');
  });

  test('a third lost in Aargau from June to September is dated, sized and ended', async () => {
    const site = await startRecordedSite('aargau-business-15min.csv', 'endMs');
    await site.sendLog(Date.parse('2019-05-31T22:00Z'));
    site.change({ faults: ['lost-string'] });
    await site.sendLog(Date.parse('2019-09-30T22:00Z'));
    const [finding] = await site.findings();
    expect(finding).toMatchObject({
      kind: 'solar_low',
      from: '2019-05-31T22:00:00.000Z',
      to: null,
    });
    expect(finding.lostShare).toBeCloseTo(1 / 3, 1);
    site.change({ faults: [] });
    await site.sendLog();
    // It ends with the first day that is bright enough to show the repair.
    const inFirstWeek = expect.stringMatching(/^2019-(09-30|10-0[1-6])/);
    expect(await site.findings()).toMatchObject([{ to: inFirstWeek }]);
  });

  test('the automatic solar alert is silent for a year in Sydney, and tells of a dead inverter', async () => {
    const site = await startRecordedSite('sydney-home-30min.csv', 'startMs');
    const { clock, recording } = site;
    const rule = { meterId: site.meter.id, kind: 'solar_below_expected', enabled: true };
    expect((await site.api.post('/alert-rules', rule)).status).toBe(201);
    for (let at = recording.startMs + 15 * HOUR_MS; at < recording.endMs; at += DAY_MS) {
      if (at + DAY_MS > recording.endMs) site.change({ faults: ['dead-inverter'] });
      await clock.jump(at - clock.now());
      await site.sendLog();
      await clock.jump(HOUR_MS);
    }
    await eventually(async () =>
      expect((await site.api.get('/alert-events')).body).toMatchObject([{ valueW: 0 }]),
    );
  });
});
