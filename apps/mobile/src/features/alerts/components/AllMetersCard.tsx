import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useAlertSettings, useChangeAlertSettings } from '../hooks/useAlertSettings';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { settingsService } from '../services/alerts.service';

/** The account's one setting to hear of findings and outages on every meter. */
export function AllMetersCard() {
  const { t } = useTranslation('alerts');
  const settings = useAlertSettings();
  const change = useChangeAlertSettings(settingsService.setAllMeters);
  const { ask } = useNotificationPermission();
  if (!settings) return null;
  return (
    <Card>
      <SwitchRow
        title={t('allMeters.title')}
        subtitle={t('allMeters.detail')}
        value={change.isPending ? change.variables : settings.allMeters}
        onChange={(isOn) => change.mutate(isOn, { onSuccess: () => void (isOn && ask()) })}
      />
      <FailureBanner error={change.error} />
    </Card>
  );
}
