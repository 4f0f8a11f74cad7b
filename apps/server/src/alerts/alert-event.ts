import { alertSentence } from '@smart-meter/core/alert-sentence';
import type { AlertEvent } from '@smart-meter/core/api/alerts';
import type { AlertEventRow } from './tables';

export const toAlertEvent = (row: AlertEventRow): AlertEvent => ({
  id: row.id,
  ruleId: row.ruleId,
  meterId: row.meterId,
  ts: new Date(row.ts).toISOString(),
  message: alertSentence(row),
  read: row.read === 1,
  kind: row.kind,
  meterName: row.meterName,
  thresholdW: row.thresholdW,
  valueW: row.valueW,
  findingKind: row.findingKind,
});
