import { isFault, type ClampResult } from '@smart-meter/core/api/commissioning';
import { useTranslation } from 'react-i18next';
import { useIsLive } from '@/features/live/hooks/useLive';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Waiting } from '@/shared/components/Waiting';
import { useSolarFits } from '../../hooks/useSolarFits';
import { cureFor, outcomeOf, withResults } from '../../progress';
import { CheckStepPage } from '../CheckStepPage';
import { ClampResults } from '../ClampResults';
import { CureButton } from '../CureButton';
import type { TestStepProps } from './GridClampsStep';

export function SolarClampsStep({ progress, onProgress, onNext, ...step }: TestStepProps) {
  const { t } = useTranslation('commissioning');
  const { meter } = step;
  const isLive = useIsLive(meter.id);
  const fits = useSolarFits(meter);

  const results = (fits ?? []).map(({ phase, fit, solarW = 0 }): ClampResult => {
    const clamp = { clamp: 'solar', phase } as const;
    if (!fit) return { ...clamp, outcome: 'not_yet_possible' };
    return { ...clamp, outcome: outcomeOf(progress, meter, clamp, fit), testW: Math.abs(solarW) };
  });
  const judged = withResults(progress, results);
  const all = (fits ?? []).flatMap(
    ({ phase, fit }) => (fit && cureFor(judged, meter, { clamp: 'solar', phase }, fit)) ?? [],
  );
  // A move changes which clamp is which, so it goes alone.
  const move = all.find(({ phase, to }) => phase !== to);
  const cures = move ? [move] : all;

  const hasFault = results.some(({ outcome }) => isFault(outcome));
  const waiting = results.filter(({ outcome }) => outcome === 'not_yet_possible').length;
  const fault =
    cures.length === 0
      ? 'moveByHand'
      : move
        ? 'wrongPhase'
        : meter.battery
          ? 'reversedOrBattery'
          : 'reversed';
  const isJudging = isLive && !fits;
  return (
    <CheckStepPage
      {...step}
      title={t('solar.title')}
      message={t('solar.message')}
      footer={
        <>
          <CureButton meter={meter} progress={progress} cures={cures} onCured={onProgress} />
          <Button
            compact={hasFault}
            variant={hasFault ? 'plain' : 'primary'}
            label={t(hasFault ? 'solar.leave' : 'next')}
            disabled={isJudging}
            onPress={() => {
              onProgress(judged);
              onNext();
            }}
          />
        </>
      }
    >
      {!isLive && <Banner tone="warning" message={t('needsLive')} />}
      {isJudging && <Waiting label={t('solar.reading')} />}
      {hasFault && <Banner tone="danger" message={t(`solar.${fault}`)} />}
      {fits && (
        <Card>
          <ClampResults site={meter} results={results} />
        </Card>
      )}
      {waiting > 0 && (
        <Banner
          tone="neutral"
          icon="moon"
          message={t(waiting === results.length ? 'solar.dark' : 'solar.partlyDark')}
        />
      )}
    </CheckStepPage>
  );
}
