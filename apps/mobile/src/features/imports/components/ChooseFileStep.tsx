import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ImportPreview, MAX_IMPORT_BYTES } from '@smart-meter/core/api/imports';
import type { Meter } from '@smart-meter/core/api/meters';
import { chooseFile } from '@/lib/uploads';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { NoteLine } from '@/shared/components/NoteLine';
import { Page } from '@/shared/components/Page';
import { StepIllustration } from '@/shared/components/StepIllustration';
import { useFileUpload } from '../hooks/useImports';
import { ImportFailure } from './ImportFailure';
import { ImportProgress } from './ImportProgress';

const size = MAX_IMPORT_BYTES / 1e6;

interface Props {
  meter: Meter;
  onRead: (preview: ImportPreview) => void;
}

export function ChooseFileStep({ meter, onRead }: Props) {
  const { t } = useTranslation('imports');
  const { upload, sent } = useFileUpload(meter.id);
  const [isTooLarge, setIsTooLarge] = useState(false);

  async function choose() {
    const file = await chooseFile();
    if (!file) return;
    const fits = (file.bytes ?? 0) <= MAX_IMPORT_BYTES;
    setIsTooLarge(!fits);
    if (fits) upload.mutate(file, { onSuccess: onRead });
    else upload.reset();
  }

  const footer = upload.isPending ? (
    <ImportProgress
      label={t(sent < 1 ? 'choose.sending' : 'choose.reading', { name: upload.variables.name })}
      fraction={sent}
    />
  ) : (
    <>
      {isTooLarge && (
        <Banner
          tone="danger"
          title={t('choose.unreadable')}
          message={t('choose.tooLarge', { size })}
        />
      )}
      <ImportFailure error={upload.error} />
      <Button
        testID="choose-file"
        icon="document-outline"
        label={t('choose.button')}
        onPress={choose}
      />
    </>
  );
  return (
    <Page title={t('title')} subtitle={meter.name} footer={footer}>
      <StepIllustration icon="cloud-upload-outline" tone="info" />
      <AppText variant="title" heading={2} center>
        {t('choose.title')}
      </AppText>
      <AppText color="muted" center>
        {t('choose.message')}
      </AppText>
      <Card>
        <NoteLine icon="document-text-outline" text={t('choose.formats', { size })} />
        <NoteLine icon="shield-checkmark-outline" text={t('choose.safe')} />
      </Card>
    </Page>
  );
}
