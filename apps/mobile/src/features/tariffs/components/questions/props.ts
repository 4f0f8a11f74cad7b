import type { Meter } from '@smart-meter/core/api/meters';
import type { DraftControl } from '../../form/draft';

export interface AnswerProps {
  control: DraftControl;
  meter: Meter;
  currency: string;
  /** In the meter's zone. */
  today: string;
}
