import { useNavigation } from '@react-navigation/native';
import type { CommissioningRecord } from '@smart-meter/core/api/commissioning';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/lib/routes';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ChoiceRow } from '@/shared/components/ChoiceRow';
import { EmptyState } from '@/shared/components/EmptyState';
import { Page } from '@/shared/components/Page';
import { SharePageButton } from '@/shared/components/SharePageButton';
import { useRoom } from '@/shared/hooks/useRoom';
import { recordDateText } from '../recordLooks';
import { RecordView } from './RecordView';

export function RecordBrowser({
  meter,
  records,
}: {
  meter: Meter;
  records: CommissioningRecord[];
}) {
  const { t } = useTranslation('commissioning');
  const navigation = useNavigation();
  const [pickedId, setPickedId] = useState<string>();
  const record = records.find(({ id }) => id === pickedId) ?? records[0];
  const { isStacked } = useRoom();
  const header = {
    title: t(isStacked ? 'record.shortTitle' : 'record.title'),
    subtitle: meter.name,
  };
  const mayCheck = may(meter.role, 'install');
  const check = () => navigation.navigate('Commissioning', { meterId: meter.id });

  if (!record) {
    return (
      <Page {...header}>
        <EmptyState
          icon="clipboard-outline"
          title={t('record.none.title')}
          message={t(mayCheck ? 'record.none.message' : 'record.none.notYours')}
          action={mayCheck ? { label: t('start'), onPress: check } : undefined}
        />
      </Page>
    );
  }
  return (
    <Page
      // Another record starts at its top.
      key={record.id}
      {...header}
      footer={
        <SharePageButton
          label={t('record.share')}
          url={routes.commissioningPage(meter.id, record.id)}
          fileName={`${record.serial}_commissioning_${record.at.slice(0, 10)}`}
        />
      }
    >
      <RecordView meter={meter} record={record} />
      {mayCheck && <Button variant="secondary" label={t('record.again')} onPress={check} />}
      {records.length > 1 && (
        <Card role="radiogroup" aria-label={t('record.all')} title={t('record.all')}>
          {records.map((each) => (
            <ChoiceRow
              key={each.id}
              title={recordDateText(each)}
              detail={t(`results.${each.result}`)}
              selected={each === record}
              onPress={() => setPickedId(each.id)}
            />
          ))}
        </Card>
      )}
    </Page>
  );
}
