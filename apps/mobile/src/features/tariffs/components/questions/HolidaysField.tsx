import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/shared/components/SelectField';
import { HolidaysSheet } from './HolidaysSheet';
import type { AnswerProps } from './props';

export function HolidaysField({ control, today }: AnswerProps) {
  const { t } = useTranslation('tariffs');
  const { field } = useController({ control, name: 'holidays' });
  const [editing, setEditing] = useState(false);
  const dates = [...field.value].sort();
  const [first, last] = [dates[0]?.slice(0, 4), dates.at(-1)?.slice(0, 4)];
  const years = first === last ? `${first}` : `${first}–${last}`;
  return (
    <>
      <SelectField
        label={t('holidays.label')}
        value={first ? t('holidays.chosen', { count: dates.length, years }) : t('holidays.none')}
        hint={t('holidays.hint')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <HolidaysSheet
          stored={dates}
          today={today}
          onKeep={(chosen) => {
            field.onChange(chosen);
            setEditing(false);
          }}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
