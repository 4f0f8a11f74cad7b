import type { PeriodSummary } from '@smart-meter/core/api/energy';
import type { Insights } from '@smart-meter/core/api/insights';
import type { Meter } from '@smart-meter/core/api/meters';

export interface InsightProps {
  meter: Meter;
  insights: Insights;
}

export interface PeriodProps extends InsightProps {
  summary: PeriodSummary;
}
