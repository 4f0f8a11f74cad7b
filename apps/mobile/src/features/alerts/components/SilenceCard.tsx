import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useAlertSettings, useChangeAlertSettings } from '../hooks/useAlertSettings';
import { settingsService } from '../services/alerts.service';

/** Leaves one meter out of the account's alerts on all meters, while those are on. */
export function SilenceCard({ meterId }: { meterId: string }) {
  const { t } = useTranslation('alerts');
  const settings = useAlertSettings();
  const change = useChangeAlertSettings((isOn) => settingsService.setSilenced(meterId, isOn));
  if (!settings?.allMeters) return null;
  return (
    <Card>
      <SwitchRow
        title={t('silence.title')}
        subtitle={t('silence.detail')}
        value={change.isPending ? change.variables : settings.silencedMeterIds.includes(meterId)}
        onChange={(isOn) => change.mutate(isOn)}
      />
      <FailureBanner error={change.error} />
    </Card>
  );
}
