import { useTranslation } from 'react-i18next';
import { useMeters } from '@/features/meters/hooks/useMeter';
import { Card } from '@/shared/components/Card';
import { NoteLine } from '@/shared/components/NoteLine';
import { Waiting } from '@/shared/components/Waiting';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { ChoiceCard } from '../ChoiceCard';
import { ChoiceList } from '../ChoiceList';
import { StepIllustration } from '@/shared/components/StepIllustration';
import { SignalBars } from '../SignalBars';
import { StepPage } from '../StepPage';

const HELP = [
  { key: 'power', icon: 'flash-outline' },
  { key: 'button', icon: 'radio-button-on' },
  { key: 'near', icon: 'walk-outline' },
  { key: 'busy', icon: 'phone-portrait-outline' },
] as const;

export function MetersStep({ nearby, needsHelp }: StateOf<'meters'>) {
  const { t } = useTranslation('setup');
  const { act, only } = useWizard();
  const owned = useMeters().data?.filter(({ state }) => state !== 'provisioning');
  const names = new Map(owned?.map(({ serial, name }) => [serial, name]));
  const newFirst = [...nearby].sort((a, b) => +names.has(a.serial) - +names.has(b.serial));
  const isWaitingForButton = only && nearby.length === 0;

  return (
    <StepPage
      number={2}
      title={t(isWaitingForButton ? 'meters.waiting.title' : 'meters.title')}
      message={
        isWaitingForButton
          ? t(`meters.waiting.${only.purpose}`, { serial: only.serial })
          : t('meters.message')
      }
    >
      {nearby.length === 0 ? (
        <StepIllustration icon="bluetooth" tone="info" />
      ) : (
        <ChoiceList>
          {newFirst.map(({ id, serial, rssi }) => (
            <ChoiceCard
              key={id}
              icon="speedometer-outline"
              title={serial}
              subtitle={
                names.has(serial)
                  ? t('meters.yours', { name: names.get(serial) ?? serial })
                  : t('meters.ready')
              }
              detail={<SignalBars rssi={rssi} />}
              onPress={() => act({ type: 'pickMeter', target: { id, serial } })}
            />
          ))}
        </ChoiceList>
      )}
      <Waiting label={t('meters.searching')} />
      {needsHelp && (
        <Card title={t('meters.help.title')}>
          {HELP.map(({ key, icon }) => (
            <NoteLine key={key} icon={icon} text={t(`meters.help.${key}`)} />
          ))}
        </Card>
      )}
    </StepPage>
  );
}
