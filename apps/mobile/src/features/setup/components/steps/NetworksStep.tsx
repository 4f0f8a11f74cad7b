import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLive } from '@/features/live/hooks/useLive';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { NoteLine } from '@/shared/components/NoteLine';
import { Waiting } from '@/shared/components/Waiting';
import { useWizard } from '../../hooks/useWizard';
import { lacks5GHz, type StateOf } from '../../machine/state';
import { ChoiceCard } from '../ChoiceCard';
import { ChoiceList } from '../ChoiceList';
import { DetectedMeter } from '../DetectedMeter';
import { NetworkCard } from '../NetworkCard';
import { ObstacleBanner } from '../ObstacleBanner';
import { StepPage } from '../StepPage';

/** The site's own network is nearly always among the strongest, even in a block of flats. */
const SHOWN_AT_FIRST = 8;

export function NetworksStep({ claimed, isScanning, obstacle }: StateOf<'networks'>) {
  const { t } = useTranslation('setup');
  const { act, isOnlyWifiFor } = useWizard();
  const { meter, networks } = claimed;
  // The server calls a meter live for two minutes after its last reading.
  const isLive = useIsLive(meter.id);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? networks : networks.slice(0, SHOWN_AT_FIRST);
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
        {isLive && meter.state === 'live' && !isOnlyWifiFor(meter) && (
          <ChoiceCard
            icon="checkmark"
            title={t('networks.keep')}
            subtitle={t('networks.keepHint')}
            onPress={() => act({ type: 'keepWifi' })}
          />
        )}
        {shown.map((network) => (
          <NetworkCard
            key={`${network.ssid} ${network.security}`}
            network={network}
            onPress={() => act({ type: 'pickNetwork', choice: network })}
          />
        ))}
        {shown.length < networks.length && (
          <Button
            variant="plain"
            label={t('networks.more', { count: networks.length - shown.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
        <ChoiceCard
          icon="create-outline"
          title={t('networks.other')}
          subtitle={t('networks.otherHint')}
          onPress={() => act({ type: 'pickNetwork', choice: 'other' })}
        />
      </ChoiceList>
      {lacks5GHz(claimed) && (
        <NoteLine icon="information-circle-outline" text={t('networks.band')} />
      )}
    </StepPage>
  );
}
