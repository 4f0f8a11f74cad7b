import type { AlertEvent } from '@smart-meter/core/api/alerts';
import type { FindingKind } from '@smart-meter/core/health/kinds';
import type { AlertEventRow } from './tables';

const power = (watts: number | null) => `${((watts ?? 0) / 1000).toFixed(2)} kW`;

const FINDING_WORDS: Record<FindingKind, string> = {
  no_voltage: 'a phase has no voltage',
  voltage_high: 'the voltage is too high',
  voltage_low: 'the voltage is too low',
  solar_stopped: 'the solar has stopped',
  clamp_wrong_phase: 'a clamp is on the wrong phase',
  clamp_reversed: 'a clamp is reversed',
  clamps_on_load_side: 'the grid clamps measure the load',
  solar_unmeasured: 'the solar clamps read nothing',
  export_exceeds_solar: 'it exports more than its solar makes',
  solar_low: 'the solar makes less than it did',
  unexplained_export: 'it exports power that no measured solar explains',
  power_cut: 'there was a power cut',
};

function messageOf({ kind, meterName, thresholdW, valueW, findingKind }: AlertEventRow) {
  switch (kind) {
    case 'meter_offline':
      return `${meterName} went offline`;
    case 'meter_online':
      return `${meterName} is back online`;
    case 'new_finding':
      return `${meterName} needs attention${findingKind ? `: ${FINDING_WORDS[findingKind]}` : ''}`;
    case 'import_above':
      return `${meterName} is importing ${power(valueW)}, above ${power(thresholdW)}`;
    case 'export_above':
      return `${meterName} is exporting ${power(valueW)}, above ${power(thresholdW)}`;
    case 'solar_below_expected':
      return `Solar at ${meterName} averaged ${power(valueW)} around midday, below ${power(thresholdW)}`;
  }
}

export const toAlertEvent = (row: AlertEventRow): AlertEvent => ({
  id: row.id,
  ruleId: row.ruleId,
  meterId: row.meterId,
  ts: new Date(row.ts).toISOString(),
  message: messageOf(row),
  read: row.read === 1,
  kind: row.kind,
  meterName: row.meterName,
  thresholdW: row.thresholdW,
  valueW: row.valueW,
  findingKind: row.findingKind,
});
