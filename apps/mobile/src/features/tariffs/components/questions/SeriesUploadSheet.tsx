import { zodResolver } from '@hookform/resolvers/zod';
import { seriesParamsSchema } from '@smart-meter/core/api/prices';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { numberText, priceText, shareText } from '@/lib/figures';
import { timeZoneLabel } from '@/lib/timeZones';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Explanation } from '@/shared/components/Explanation';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { FormTextField } from '@/shared/components/FormTextField';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { useSeriesUpload } from '../../hooks/usePriceSeries';
import type { SeriesFile } from '../../services/series.service';

interface Props extends Omit<SeriesFile, 'name'> {
  /** The user's series that the file is likely to continue. */
  addingTo?: string;
  onUploaded: (name: string) => void;
  onClose: () => void;
}

const nameFrom = (fileName: string) =>
  fileName
    .replace(/\.\w+$/, '')
    .replace(/[^\w-]+/g, '-')
    .slice(0, 64);

export function SeriesUploadSheet({ addingTo, onUploaded, onClose, ...series }: Props) {
  const { t } = useTranslation('tariffs');
  const { file, currency, timezone } = series;
  const upload = useSeriesUpload();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(seriesParamsSchema),
    defaultValues: { name: addingTo ?? nameFrom(file.name) },
  });
  const send = handleSubmit(({ name }) =>
    upload.mutate({ ...series, name }, { onSuccess: (saved) => onUploaded(saved.name) }),
  );
  const read = upload.data?.read;

  return (
    <Sheet visible title={t('series.upload')} busy={upload.isPending} onClose={onClose}>
      <ListRow icon="document-text-outline" title={file.name} />
      {read ? (
        <>
          <Banner
            tone="good"
            title={t('series.read', { count: read.prices, shown: numberText(read.prices) })}
            message={t('series.range', {
              lowest: priceText(read.lowest, currency),
              highest: priceText(read.highest, currency),
            })}
          />
          <Button label={t('done', { ns: 'common' })} onPress={onClose} />
        </>
      ) : (
        <>
          <Explanation>
            {t('series.format', { currency, zone: timeZoneLabel(timezone) })}
          </Explanation>
          <FormTextField
            control={control}
            name="name"
            label={t('series.name')}
            hint={t('series.nameHint')}
            invalidText={t('series.invalidName')}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={() => send()}
          />
          <FailureBanner error={upload.failure} />
          <Button
            label={
              upload.isPending
                ? t('series.sending', { share: shareText(upload.progress) })
                : t('series.send')
            }
            loading={upload.isPending}
            onPress={send}
          />
        </>
      )}
    </Sheet>
  );
}
