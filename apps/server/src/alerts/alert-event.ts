import type { AlertEvent } from '@smart-meter/core/api/alerts';
import type { AlertEventRow } from './tables';

const power = (watts: number | null) => `${((watts ?? 0) / 1000).toFixed(2)} kW`;

function messageOf({ kind, meterName, thresholdW, valueW }: AlertEventRow) {
  switch (kind) {
    case 'meter_offline':
      return `${meterName} went offline`;
    case 'meter_online':
      return `${meterName} is back online`;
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
});
