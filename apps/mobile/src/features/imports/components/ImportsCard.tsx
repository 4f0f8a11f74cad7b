import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { Card } from '@/shared/components/Card';
import { ErrorState } from '@/shared/components/ErrorState';
import { ListRow } from '@/shared/components/ListRow';
import { useImports } from '../hooks/useImports';
import { datesText, QUANTITIES } from '../wording';
import { RemoveImportRow } from './RemoveImportRow';

export function ImportsCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { data: files, error, refetch } = useImports(meter.id);
  const isOwner = may(meter.role, 'manage');
  if (!isOwner && !files?.length) return null;
  return (
    <Card title={t('card.title')}>
      {!files && error && <ErrorState error={error} onRetry={refetch} />}
      {files?.map((file) => {
        const brought = QUANTITIES.filter(({ key }) => file.totals[key] !== null);
        const row = {
          icon: 'document-text-outline',
          title: file.name ?? t('card.unnamed'),
          subtitle: `${datesText(file)}\n${brought.map(({ name }) => t(`answers.${name}`)).join(' · ')}`,
        } as const;
        return isOwner ? (
          <RemoveImportRow key={file.id} meterId={meter.id} file={file} {...row} />
        ) : (
          <ListRow key={file.id} {...row} />
        );
      })}
      {isOwner && (
        <ListRow
          icon="cloud-upload-outline"
          title={t('card.add')}
          subtitle={t('card.addHint')}
          onPress={() => navigation.navigate('Import', { meterId: meter.id })}
        />
      )}
    </Card>
  );
}
