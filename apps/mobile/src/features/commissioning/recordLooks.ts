import type { CommissioningRecord } from '@smart-meter/core/api/commissioning';
import { phoneClockFormat } from '@/lib/locale';

export const RESULT_LOOKS = {
  passed: { icon: 'shield-checkmark', tone: 'good' },
  incomplete: { icon: 'time', tone: 'neutral' },
  failed: { icon: 'warning', tone: 'danger' },
} as const;

/** With its year: a record is read years later. */
export const recordDateText = ({ at }: CommissioningRecord) =>
  phoneClockFormat({ day: 'numeric', month: 'short', year: 'numeric' }).format(new Date(at));
