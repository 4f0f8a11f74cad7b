import type { PriceSeries } from '@smart-meter/core/api/prices';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dateText } from '@/lib/dates';
import { describeFailure } from '@/lib/failure';
import { chooseFile, type ChosenFile } from '@/lib/uploads';
import { Button } from '@/shared/components/Button';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { usePriceSeries, useSeriesRemoval } from '../../hooks/usePriceSeries';
import { PickField } from '../fields/PickField';
import type { AnswerProps } from './props';
import { SeriesUploadSheet } from './SeriesUploadSheet';

/** The market's prices: a series that the operator loaded, or the user's own file. */
export function SeriesField({ control, meter, currency }: AnswerProps) {
  const { t } = useTranslation('tariffs');
  const { field, fieldState } = useController({ control, name: 'dynamic.series' });
  const { data, error } = usePriceSeries();
  const removal = useSeriesRemoval(field.value, () => field.onChange(''));
  const [file, setFile] = useState<ChosenFile | null>(null);

  const usable = data?.filter((series) => series.currency === currency) ?? [];
  const chosen = usable.find(({ name }) => name === field.value);
  const detailOf = ({ isOwn, end }: PriceSeries) =>
    t(isOwn ? 'series.own' : 'series.shared', { date: dateText(end.slice(0, 10)) });
  const state = data
    ? usable.length === 0 && t('series.none', { currency })
    : error && describeFailure(error);

  return (
    <>
      <PickField
        label={t('series.label')}
        value={field.value}
        shown={field.value || t('choose')}
        error={fieldState.error?.message}
        hint={chosen ? detailOf(chosen) : state || undefined}
        options={() =>
          usable.map((series) => ({
            value: series.name,
            label: series.name,
            detail: detailOf(series),
          }))
        }
        onChange={field.onChange}
      />
      <Button
        compact
        variant="secondary"
        icon="cloud-upload-outline"
        label={t('series.upload')}
        onPress={async () => setFile(await chooseFile())}
      />
      {chosen?.isOwn && (
        <ConfirmRow
          danger
          icon="trash-outline"
          title={t('series.delete')}
          question={t('series.deleteTitle', { name: chosen.name })}
          message={t('series.deleteMessage')}
          confirmLabel={t('series.deleteConfirm')}
          action={removal}
        />
      )}
      {file && (
        <SeriesUploadSheet
          file={file}
          currency={currency}
          timezone={meter.timezone}
          addingTo={chosen?.isOwn ? chosen.name : undefined}
          onUploaded={field.onChange}
          onClose={() => setFile(null)}
        />
      )}
    </>
  );
}
