import type { SupplyReport } from '@smart-meter/core/api/phases';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { dayOf, isoDateOf } from '../calendar/dates';
import type { Report } from '../http/report-page';
import { siteOf } from '../meters/site';
import type { MeterRow } from '../meters/tables';

const EXCURSION_NAMES = {
  no_voltage: 'No voltage',
  voltage_low: 'Too low',
  voltage_high: 'Too high',
};

const volts = (value: number | null) => (value === null ? '—' : `${value.toFixed(1)} V`);

function duration(minutes: number) {
  if (minutes > 0 && minutes < 1) return `${Math.round(minutes * 60)} s`;
  const whole = Math.round(minutes);
  return whole < 60 ? `${whole} min` : `${Math.floor(whole / 60)} h ${whole % 60} min`;
}

const lengthOf = (from: string, to: string) =>
  duration((Date.parse(to) - Date.parse(from)) / MINUTE_MS);

function conclusionOf({
  powerCuts,
  powerCutMinutes,
  excursions,
  phases,
}: SupplyReport): Report['conclusion'] {
  const outsideMinutes = Math.max(
    ...phases.map(({ lowMinutes, highMinutes }) => lowMinutes + highMinutes),
  );
  const problems = [
    powerCuts.length > 0 &&
      `The supply failed ${powerCuts.length === 1 ? 'once' : `${powerCuts.length} times`}, for ${duration(powerCutMinutes)} in all.`,
    outsideMinutes > 0
      ? `The voltage was outside its limits for ${duration(outsideMinutes)} on the worst phase.`
      : excursions.length > 0 && 'The voltage left its limits.',
  ].filter(Boolean);
  if (problems.length > 0) return { text: problems.join(' '), tone: 'warning' };
  return phases.some(({ measuredMinutes }) => measuredMinutes > 0)
    ? {
        text: 'While it was measured, the supply had no cut and stayed within its limits.',
        tone: 'good',
      }
    : {
        text: 'The meter logged no voltage in this period, so nothing can be said of the supply.',
        tone: 'warning',
      };
}

/** The supply report for a reader at the utility. It holds no energy and no money. */
export function supplyPageOf(meter: MeterRow, report: SupplyReport): Report {
  const { timezone: timeZone, phases } = report;
  const site = siteOf(meter);
  const clock = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  const time = (instant: string | null) => (instant ? clock.format(Date.parse(instant)) : '—');
  const row = (name: string, value: (phase: SupplyReport['phases'][number]) => string) => [
    name,
    ...phases.map((phase) => (phase.measuredMinutes > 0 ? value(phase) : '—')),
  ];
  return {
    title: 'Supply report',
    subtitle: `${meter.name}, ${report.from} to ${isoDateOf(dayOf(report.to) - 1)}`,
    conclusion: conclusionOf(report),
    sections: [
      {
        title: 'Meter',
        rows: [
          ['Serial', meter.serial],
          ['Times', timeZone],
          ['Nominal voltage', `${report.nominalVolts} V, phase to neutral`],
          ['Limits', `${volts(report.lowV)} to ${volts(report.highV)}`],
        ],
        note: 'Measured by the customer’s own monitor, which is not a certified power quality instrument.',
      },
      {
        title: 'Voltage',
        head: ['', ...phases.map(({ phase }) => `Phase ${phaseNameOf(site, phase)}`)],
        rows: [
          row('Measured for', ({ measuredMinutes }) => duration(measuredMinutes)),
          row('Below the limit', ({ lowMinutes }) => duration(lowMinutes)),
          row('Above the limit', ({ highMinutes }) => duration(highMinutes)),
          row('Mean', ({ meanV }) => volts(meanV)),
          row('Lowest', ({ minV, minAt }) => `${volts(minV)}, ${time(minAt)}`),
          row('Highest', ({ maxV, maxAt }) => `${volts(maxV)}, ${time(maxAt)}`),
        ],
        note: 'Time outside the limits counts quarter-hours by their mean. An extreme is dated by the start of its quarter-hour.',
      },
      {
        title: 'Power cuts',
        head: ['From', 'To', 'Length'],
        rows: report.powerCuts.map(({ from, to }) => [time(from), time(to), lengthOf(from, to)]),
        note:
          report.powerCuts.length > 0
            ? 'The meter’s own breaker being off looks the same as a cut.'
            : 'None was logged.',
      },
      {
        title: 'Voltage faults',
        head: ['From', 'Length', 'Fault', 'Phases', 'Worst'],
        rows: report.excursions.map((each) => [
          time(each.from),
          each.to ? lengthOf(each.from, each.to) : 'Goes on',
          EXCURSION_NAMES[each.kind],
          each.phases.map((phase) => phaseNameOf(site, phase)).join(', '),
          volts(each.volts),
        ]),
        note: report.excursions.length > 0 ? undefined : 'None was seen.',
      },
    ],
  };
}
