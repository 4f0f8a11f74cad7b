import type { CommissioningRecord } from '@smart-meter/core/api/commissioning';
import { phaseNameOf } from '@smart-meter/core/api/site';
import {
  CHECK_NAMES,
  CHECK_STATUS_WORDS,
  OUTCOME_WORDS,
  RESULT_SENTENCES,
} from '@smart-meter/core/commissioning/wording';
import { WEAK_SIGNAL_DBM } from '@smart-meter/core/health/limits';
import { CHANNELS_BY_KIND, channelOf, PHASES } from '@smart-meter/core/meter';
import type { Report } from '../http/report-page';
import type { MeterRow } from '../meters/tables';

const NONE = '—';
const ROLES = { grid: 'Grid', solar: 'Solar' };

const figure = (value: number | null | undefined, digits: number, unit = '') =>
  value === null || value === undefined ? NONE : `${value.toFixed(digits)} ${unit}`.trim();

function signalText(rssi: number | null) {
  if (rssi === null) return 'Not reported';
  return `${figure(rssi, 0, 'dBm')}, ${rssi < WEAK_SIGNAL_DBM ? 'weak' : 'good'}`;
}

function clampRows({ clamps, wiring, site }: CommissioningRecord) {
  return clamps.map(({ clamp, phase, outcome, testW }) => {
    const channel = channelOf(wiring.phaseOf, clamp, phase);
    const input = PHASES[channel % PHASES.length] ?? phase;
    const settings = [
      wiring.invert[channel] && 'Flipped',
      input !== phase && `On input ${phaseNameOf(site, input)}`,
      clamp === 'grid' && wiring.gridClamps === 'load' && 'At the load',
    ];
    return [
      `${ROLES[clamp]} ${phaseNameOf(site, phase)}`,
      OUTCOME_WORDS[outcome],
      figure(testW, 0, 'W'),
      settings.filter(Boolean).join(', ') || 'As fitted',
    ];
  });
}

export function reportOfRecord(
  record: CommissioningRecord,
  { name, timezone }: Pick<MeterRow, 'name' | 'timezone'>,
): Report {
  const { site, result, readings, checks } = record;
  const at = new Date(record.at).toLocaleString('en-GB', {
    timeZone: timezone,
    dateStyle: 'long',
    timeStyle: 'short',
  });
  return {
    title: 'Commissioning record',
    subtitle: `${name}, ${record.serial}`,
    conclusion: { text: RESULT_SENTENCES[result], tone: result === 'passed' ? 'good' : 'warning' },
    sections: [
      {
        title: 'The visit',
        rows: [
          ['When', `${at} (${timezone})`],
          ['By', record.by ?? 'An account that is deleted'],
          [
            'Meter',
            `${record.serial}, ${CHANNELS_BY_KIND[record.kind]}-channel, firmware ${record.firmware}`,
          ],
          ['Wi-Fi signal', signalText(record.rssi)],
          ['Nominal voltage', figure(site.nominalVolts, 0, 'V')],
          ['Main fuse', figure(site.fuseAmps, 0, 'A')],
          ['Panels', figure(site.solarKWp, 2, 'kWp')],
          ['Battery', site.battery === null ? NONE : site.battery ? 'Yes' : 'No'],
        ],
      },
      {
        title: 'Clamp test',
        head: ['Clamp', 'Result', 'Tested with', 'Setting'],
        rows: clampRows(record),
        note: 'A grid clamp passes when a heater, switched on and off, shows twice as import in step with its voltage. A solar clamp is judged in sunshine.',
      },
      {
        title: 'Readings',
        head: ['Phase', 'Grid', 'Solar', 'Voltage', 'Current', 'Power factor'],
        rows: readings.map(({ phase, gridW, solarW, volts, amps, pf }) => [
          phaseNameOf(site, phase),
          figure(gridW, 0, 'W'),
          figure(solarW, 0, 'W'),
          figure(volts, 1, 'V'),
          figure(amps, 2, 'A'),
          figure(pf, 2),
        ]),
        note:
          readings.length > 0 ? 'Grid power below zero is export.' : 'No readings were arriving.',
      },
      {
        title: 'The server’s checks at the time',
        rows: checks.map(({ check, status }) => [CHECK_NAMES[check], CHECK_STATUS_WORDS[status]]),
      },
    ],
  };
}
