import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { useWizard } from '../../hooks/useWizard';
import { lacks5GHz, type StateOf } from '../../machine/state';
import { ChoiceCard } from '../ChoiceCard';
import { ChoiceList } from '../ChoiceList';
import { DetectedMeter } from '../DetectedMeter';
import { NetworkCard } from '../NetworkCard';
import { Note } from '../Note';
import { ObstacleBanner } from '../ObstacleBanner';
import { StepPage } from '../StepPage';
import { Waiting } from '../Waiting';

export function NetworksStep({ site, isScanning, obstacle }: StateOf<'networks'>) {
  const { t } = useTranslation('setup');
  const { act, onlySerial } = useWizard();
  const { meter, networks } = site;
  const none = isScanning ? (
    <Waiting label={t('networks.scanning')} />
  ) : (
    <Banner tone="info" title={t('networks.none.title')} message={t('networks.none.message')} />
  );
  return (
    <StepPage
      number={4}
      title={t('networks.title')}
      message={t('networks.message')}
      footer={
        <Button
          variant="secondary"
          icon="refresh"
          label={t('networks.rescan')}
          loading={isScanning}
          onPress={() => act({ type: 'rescan' })}
        />
      }
    >
      <DetectedMeter serial={meter.serial} kind={meter.kind} />
      {obstacle && <ObstacleBanner obstacle={obstacle} />}
      {networks.length === 0 && none}
      <ChoiceList>
        {meter.state === 'live' && !onlySerial && (
          <ChoiceCard
            icon="checkmark"
            title={t('networks.keep')}
            subtitle={t('networks.keepHint')}
            onPress={() => act({ type: 'keepWifi' })}
          />
        )}
        {networks.map((network) => (
          <NetworkCard
            key={`${network.ssid} ${network.security}`}
            network={network}
            onPress={() => act({ type: 'pickNetwork', choice: network })}
          />
        ))}
        <ChoiceCard
          icon="create-outline"
          title={t('networks.other')}
          subtitle={t('networks.otherHint')}
          onPress={() => act({ type: 'pickNetwork', choice: 'other' })}
        />
      </ChoiceList>
      {lacks5GHz(site) && <Note icon="information-circle-outline">{t('networks.band')}</Note>}
    </StepPage>
  );
}
