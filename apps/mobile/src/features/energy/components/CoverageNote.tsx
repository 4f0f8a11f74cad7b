import type { Coverage } from '@smart-meter/core/api/energy';
import { useTranslation } from 'react-i18next';
import { NoteLine } from '@/shared/components/NoteLine';
import { dateText } from '@/lib/dates';

interface Props {
  coverage: Coverage;
  /** With both, a period that began before the history says so. */
  from?: string;
  firstDate?: string | null;
}

/** Says so when totals rest on estimated or missing readings. */
export function CoverageNote({ coverage, from, firstDate }: Props) {
  const { t } = useTranslation('energy');
  if (coverage !== 'partial' && coverage !== 'estimated') return null;
  const beganEarlier = coverage === 'partial' && from && firstDate && from <= firstDate;
  const text = beganEarlier
    ? t('coverageNotes.beganEarlier', { date: dateText(firstDate) })
    : t(`coverageNotes.${coverage}`);
  return (
    <NoteLine
      testID="coverage-note"
      icon="information-circle-outline"
      color="warningText"
      text={text}
    />
  );
}
