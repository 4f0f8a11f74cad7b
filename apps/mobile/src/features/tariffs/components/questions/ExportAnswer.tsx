import { hasSolar } from '@smart-meter/core/meter';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Choice } from '../fields/Choice';
import { MonthDayField } from '../fields/MonthDayField';
import { TierList } from '../fields/TierList';
import type { AnswerProps } from './props';

const OFFSETS = ['none', 'cycle', 'hour', 'gross'] as const;

export function ExportAnswer({ control, meter }: AnswerProps) {
  const { t } = useTranslation('tariffs');
  const [offset, surplus, exportTiers] = useWatch({
    control,
    name: ['offset', 'surplus', 'exportTiers'],
  });
  const yearStarts = useController({ control, name: 'yearStarts' }).field;
  const sellsByDay = offset !== 'cycle' && surplus !== 'banked';
  return (
    <>
      <Choice
        control={control}
        name="offset"
        label={t('export.offset')}
        values={OFFSETS.filter((value) => value !== 'gross' || hasSolar(meter.kind))}
        titleOf={(value) => t(`export.offsets.${value}`)}
        detailOf={(value) => t(`export.offsets.${value}Detail`)}
      />
      <Choice
        control={control}
        name="surplus"
        label={t(
          offset === 'cycle' || offset === 'hour' ? 'export.surplusNetted' : 'export.surplus',
        )}
        values={['paid', 'credited', 'banked'] as const}
        titleOf={(value) => t(`export.surpluses.${value}`)}
        detailOf={(value) => t(`export.surpluses.${value}Detail`)}
      />
      {surplus !== 'paid' && (
        <SwitchRow
          title={t('export.settled')}
          subtitle={t(`export.settles.${surplus}`)}
          value={yearStarts.value !== null}
          onChange={(on) => yearStarts.onChange(on ? '01-01' : null)}
        />
      )}
      {surplus !== 'paid' && yearStarts.value !== null && (
        <MonthDayField
          label={t('export.yearStarts')}
          value={yearStarts.value}
          onChange={yearStarts.onChange}
        />
      )}
      {(sellsByDay || exportTiers.length > 0) && (
        <>
          <Explanation>{t('export.tiers')}</Explanation>
          <TierList control={control} name="exportTiers" addLabel={t('export.addTier')} />
        </>
      )}
    </>
  );
}
