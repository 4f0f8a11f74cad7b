import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { hasEarlyFirmware } from '../firmware';
import { ClampsCard } from './ClampsCard';
import { NettingCard } from './NettingCard';
import { SiteNumberRow } from './SiteNumberRow';
import { SiteQuestions } from './SiteQuestions';

export function InstallerSettings({ meter }: { meter: Meter }) {
  const { t } = useTranslation('installation');
  const isSolar = hasSolar(meter.kind);
  const isThreePhase = meter.kind !== 'single_phase';
  return (
    <>
      {meter.configPending && <Banner tone="info" icon="time" message={t('notReceived')} />}
      <ClampsCard meter={meter} clamp="grid" />
      {isSolar && <ClampsCard meter={meter} clamp="solar" />}
      {isThreePhase && hasEarlyFirmware(meter) && (
        <Banner tone="neutral" message={t('earlyFirmware')} />
      )}
      <Card title={t('site.title')}>
        <SiteQuestions meter={meter} />
        <SiteNumberRow meter={meter} field="nominalVolts" />
        {isSolar && <SiteNumberRow meter={meter} field="latitude" />}
      </Card>
      {isThreePhase && <NettingCard meter={meter} />}
    </>
  );
}
