import { useTranslation } from 'react-i18next';
import { lookOf, type Qualified } from '@/shared/components/charts/looks';
import { NoteLine } from '@/shared/components/NoteLine';
import { dateText } from '@/lib/dates';

interface Props extends Qualified {
  /** With both, a period that began before the history says so. */
  from?: string;
  firstDate?: string | null;
}

/** Says so when totals rest on anything but sound measurements. */
export function CoverageNote({ from, firstDate, ...period }: Props) {
  const { t } = useTranslation('energy');
  const look = lookOf(period);
  if (look === 'measured') return null;
  const beganEarlier = look === 'partial' && from && firstDate && from <= firstDate;
  const text = beganEarlier
    ? t('coverageNotes.beganEarlier', { date: dateText(firstDate) })
    : t(`coverageNotes.${look}`);
  return (
    <NoteLine
      testID="coverage-note"
      icon="information-circle-outline"
      color={look === 'imported' ? 'muted' : 'warningText'}
      text={text}
    />
  );
}
