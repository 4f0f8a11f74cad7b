import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Corrections, UNDO_DAYS } from '@smart-meter/core/api/corrections';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { EraseSheet } from './EraseSheet';
import { ErasureRow } from './ErasureRow';

export function ErasuresCard({ meter, corrections }: { meter: Meter; corrections: Corrections }) {
  const { t } = useTranslation('corrections');
  const [erasing, setErasing] = useState(false);
  const { erasures, today } = corrections;
  const isOwner = may(meter.role, 'manage');
  if (!isOwner && erasures.length === 0) return null;
  return (
    <Card testID="corrections" title={t('erase.title')}>
      {isOwner && (
        <ListRow
          icon="cut-outline"
          title={t('erase.row')}
          subtitle={t('erase.rowHint', { days: UNDO_DAYS })}
          onPress={() => setErasing(true)}
        />
      )}
      {erasures.map((erasure) => (
        <ErasureRow key={erasure.id} meter={meter} erasure={erasure} />
      ))}
      {erasing && <EraseSheet meterId={meter.id} today={today} onClose={() => setErasing(false)} />}
    </Card>
  );
}
