import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/shared/components/SelectField';
import type { DraftControl } from '../../form/draft';
import { timesText, type Times } from '../../times';
import { TimesSheet } from './TimesSheet';

interface Props {
  control: DraftControl;
  name: `${'windows' | 'demand'}.${number}.times`;
  others?: readonly Times[];
}

export function TimesField({ control, name, others }: Props) {
  const { t } = useTranslation('tariffs');
  const { field, fieldState } = useController({ control, name });
  const [editing, setEditing] = useState(false);
  return (
    <>
      <SelectField
        label={t('times.label')}
        value={timesText(field.value)}
        error={fieldState.error?.message}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <TimesSheet
          title={t('times.title')}
          value={field.value}
          others={others}
          onKeep={(times) => {
            field.onChange(times);
            setEditing(false);
          }}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
