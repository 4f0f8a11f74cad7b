import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { HistoryImport } from '@smart-meter/core/api/imports';
import type { Meter } from '@smart-meter/core/api/meters';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { ContentsCard } from './ContentsCard';
import { MoneyQuestions } from './MoneyQuestions';
import { RemoveImportRow } from './RemoveImportRow';

interface Props {
  meter: Meter;
  file: HistoryImport;
  onAnotherFile: () => void;
}

export function AppliedStep({ meter, file, onAnotherFile }: Props) {
  const { t } = useTranslation('imports');
  const { t: common } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page
      title={t('title')}
      subtitle={file.name ?? undefined}
      footer={<Button label={common('done')} onPress={navigation.goBack} />}
    >
      <Banner tone="good" message={t('done.title')} />
      <ContentsCard file={file} />
      {!!file.from && !!file.to && <MoneyQuestions meter={meter} from={file.from} to={file.to} />}
      <Card>
        <ListRow icon="document-outline" title={t('done.another')} onPress={onAnotherFile} />
        <RemoveImportRow
          icon="arrow-undo-outline"
          title={t('done.undo')}
          meterId={meter.id}
          file={file}
          onRemoved={onAnotherFile}
        />
      </Card>
    </Page>
  );
}
