import type { AlertKind, DeviceToken } from '@smart-meter/core/api/alerts';
import type { FindingKind } from '@smart-meter/core/health/kinds';

export interface AlertRuleRow {
  id: string;
  /** The meter's owner or one of its members. Nobody else sees the rule or its events. */
  userId: string;
  meterId: string;
  kind: AlertKind;
  thresholdW: number | null;
  enabled: 0 | 1;
  createdAt: number;
  /** `waiting`: the meter went offline or online during the rule's silence, and still is. */
  episode: 'none' | 'waiting' | 'announced';
  /** The rule may not fire before this. */
  silentUntil: number;
  /** When a `solar_below_expected` rule is next looked at; null on the other kinds. */
  judgeAt: number | null;
  /** Hidden from the user: it stands for their setting for all meters. */
  isImplied: 0 | 1;
  /** What a `new_finding` rule last had to tell. */
  findingKind: FindingKind | null;
}

export interface AlertEventRow {
  id: string;
  userId: string;
  meterId: string;
  ruleId: string;
  ts: number;
  kind: AlertKind;
  meterName: string;
  thresholdW: number | null;
  valueW: number | null;
  findingKind: FindingKind | null;
  read: 0 | 1;
}

export interface AlertTables {
  /** Written only while the meter's row is held: see `withAlerts`. */
  alertRules: AlertRuleRow;
  alertEvents: AlertEventRow;
  /** Who hears of findings and outages on all their meters, and which they have left out. */
  allMeterAlerts: { userId: string };
  silencedMeters: { userId: string; meterId: string };
  deviceTokens: DeviceToken & { userId: string; updatedAt: number };
}
