import { useTranslation } from 'react-i18next';
import { Columns } from './Columns';
import type { DateSpan } from '@/lib/dates';
import { DateField } from './DateField';

interface Props {
  value: DateSpan;
  today: string;
  onChange: (span: DateSpan) => void;
}

/** An end that is moved past the other takes it along, so the span is never reversed. */
export function DateSpanFields({ value: { first, last }, today, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Columns minWidth={140}>
      <DateField
        label={t('firstDay')}
        value={first}
        max={today}
        onChange={(date) => onChange({ first: date, last: date > last ? date : last })}
      />
      <DateField
        label={t('lastDay')}
        value={last}
        max={today}
        onChange={(date) => onChange({ first: date < first ? date : first, last: date })}
      />
    </Columns>
  );
}
