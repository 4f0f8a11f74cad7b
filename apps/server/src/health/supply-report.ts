import type { SupplyReport } from '@smart-meter/core/api/phases';
import { MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { judgeMeanVolts } from '@smart-meter/core/health/voltage-rules';
import { PHASES } from '@smart-meter/core/meter';
import type { DayRange } from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import type { Db } from '../db/database';
import { StoredHistory } from '../history/stored-history';
import { siteOf } from '../meters/site';
import type { MeterRow } from '../meters/tables';
import { describeSupply } from '../phases/phase-history';
import { PhaseTally, visitPhases } from '../phases/phase-tally';
import { instantOf } from './finding-views';
import { findingsOf, toRecord } from './health-store';

const minutesOf = (seconds: number) => Math.round(seconds / 60);

export async function supplyReportOf(
  db: Db,
  meter: MeterRow,
  range: DayRange,
): Promise<SupplyReport> {
  const calendar = calendarOf(meter.timezone);
  const span = { start: calendar.startOf(range.from), end: calendar.startOf(range.to) };
  const [fromMs, toMs] = [span.start * QUARTER_HOUR_MS, span.end * QUARTER_HOUR_MS];
  const { phasesInUse, nominalVolts } = siteOf(meter);

  const phases = PHASES.map((phase) => ({ tally: new PhaseTally(phase), low: 0, high: 0 }));
  const indexes = phasesInUse.map((phase) => PHASES.indexOf(phase));
  await visitPhases(db, meter.id, await StoredHistory.open(db, meter), span, indexes, (seen) => {
    const phase = phases[seen.phase];
    phase?.tally.add(seen);
    if (!phase || seen.meanDv === undefined) return;
    const verdict = judgeMeanVolts(seen.meanDv / 10, nominalVolts);
    if (verdict !== 'passed')
      phase[verdict === 'voltage_high' ? 'high' : 'low'] += seen.seconds ?? 0;
  });

  const rows = await findingsOf(db, meter.id)
    .where('kind', 'in', ['power_cut', 'no_voltage', 'voltage_low', 'voltage_high'])
    .where('fromMs', '<', toMs)
    .where((row) => row.or([row('toMs', 'is', null), row('toMs', '>', fromMs)]))
    .orderBy('fromMs', 'desc')
    .execute();
  const findings = rows.map(toRecord).filter(({ status }) => status !== 'mistaken');
  const cuts = findings.flatMap(({ kind, from, to }) =>
    kind === 'power_cut' ? { from, to: to ?? from } : [],
  );
  const cutMs = cuts.reduce(
    (sum, { from, to }) => sum + Math.min(to, toMs) - Math.max(from, fromMs),
    0,
  );

  return {
    ...describeSupply(meter, range),
    powerCuts: cuts.map(({ from, to }) => ({ from: instantOf(from), to: instantOf(to) })),
    powerCutMinutes: Math.round((cutMs / MINUTE_MS) * 10) / 10,
    excursions: findings.flatMap(({ kind, phases, from, to, figures }) =>
      kind === 'no_voltage' || kind === 'voltage_low' || kind === 'voltage_high'
        ? {
            kind,
            phases,
            from: instantOf(from),
            to: to === null ? null : instantOf(to),
            volts: figures.volts ?? null,
          }
        : [],
    ),
    phases: phases
      .filter(({ tally }) => phasesInUse.includes(tally.phase))
      .map(({ tally, low, high }) => {
        const { phase, minV, meanV, maxV } = tally.figures;
        return {
          phase,
          measuredMinutes: minutesOf(tally.seconds),
          lowMinutes: minutesOf(low),
          highMinutes: minutesOf(high),
          minV,
          minAt: tally.minV.at,
          meanV,
          maxV,
          maxAt: tally.maxV.at,
        };
      }),
  };
}
