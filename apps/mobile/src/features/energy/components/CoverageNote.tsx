import { useTranslation } from 'react-i18next';
import type { Marks } from '@smart-meter/core/api/energy';
import { dateText } from '@/lib/dates';
import { lookOf, type Qualified } from '@/shared/components/charts/looks';
import { NoteLine } from '@/shared/components/NoteLine';

interface Props extends Qualified, Marks {
  /** With both, a period that began before the history says so. */
  from?: string;
  firstDate?: string | null;
}

/** Says so when totals rest on anything but sound measurements. */
export function CoverageNote({ from, firstDate, ...period }: Props) {
  const { t } = useTranslation('energy');
  const look = lookOf(period);
  const beganEarlier = look === 'partial' && from && firstDate && from <= firstDate;
  const notes = [
    beganEarlier && t('coverageNotes.beganEarlier', { date: dateText(firstDate) }),
    !beganEarlier && look !== 'measured' && t(`coverageNotes.${look}`),
    (period.unknown || period.partlyUnknown) && t('coverageNotes.unknown'),
    period.moneyEstimated && t('coverageNotes.moneyEstimated'),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <NoteLine
      testID="coverage-note"
      icon="information-circle-outline"
      color={look === 'imported' && notes.length === 1 ? 'muted' : 'warningText'}
      text={notes.join(' ')}
    />
  );
}
