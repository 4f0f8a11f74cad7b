import type { Insights } from '@smart-meter/core/api/insights';
import type { Meter } from '@smart-meter/core/api/meters';

export interface InsightProps {
  meter: Meter;
  insights: Insights;
}

export type Period = 'today' | 'month' | 'year' | 'all' | 'dates';
