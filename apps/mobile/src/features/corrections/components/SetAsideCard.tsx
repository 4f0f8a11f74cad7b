import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetAsideEnergy } from '@smart-meter/core/api/corrections';
import type { Meter } from '@smart-meter/core/api/meters';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { SetAsideRow } from './SetAsideRow';

const SHOWN_AT_FIRST = 5;

export function SetAsideCard({ meter, steps }: { meter: Meter; steps: SetAsideEnergy[] }) {
  const { t } = useTranslation('corrections');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? steps : steps.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={t('setAside.title')}>
      <AppText variant="caption" color="muted">
        {t(steps.length > 0 ? 'setAside.some' : 'setAside.none')}
      </AppText>
      {shown.map((step) => (
        <SetAsideRow key={step.id} meter={meter} step={step} />
      ))}
      {shown.length < steps.length && (
        <Button
          compact
          variant="plain"
          label={t('setAside.all', { count: steps.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
