import { isProven } from '@smart-meter/core/api/commissioning';
import { phaseNameOf } from '@smart-meter/core/api/site';
import type { Verdict } from '@smart-meter/core/commissioning/kettle-test';
import type { Phase } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLive } from '@/features/live/hooks/useLive';
import { numberText } from '@/lib/figures';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { NoteLine } from '@/shared/components/NoteLine';
import { useKettleRound } from '../../hooks/useKettleRound';
import {
  cureFor,
  outcomeOf,
  resultOf,
  resultsOf,
  withResults,
  type Progress,
} from '../../progress';
import { verdictWording } from '../../verdictWording';
import { CheckStepPage, type StepProps } from '../CheckStepPage';
import { ClampResults } from '../ClampResults';
import { CureButton } from '../CureButton';
import { RoundCard } from '../RoundCard';

export interface TestStepProps extends StepProps {
  progress: Progress;
  onProgress: (progress: Progress) => void;
}

const gridClamp = (phase: Phase) => ({ clamp: 'grid', phase }) as const;

export function GridClampsStep({ progress, onProgress, onNext, ...step }: TestStepProps) {
  const { t } = useTranslation('commissioning');
  const { meter } = step;
  const isLive = useIsLive(meter.id);
  const [wasCured, setWasCured] = useState(false);
  const results = resultsOf(progress, meter, 'grid');
  const unproven = results.filter(({ outcome }) => !isProven(outcome)).map(({ phase }) => phase);

  function record(verdict: Verdict) {
    setWasCured(false);
    if (verdict.kind === 'unplugged') {
      const silent = verdict.phases.map((phase) => ({
        ...gridClamp(phase),
        outcome: 'unplugged' as const,
      }));
      onProgress(withResults(progress, silent));
    } else if (verdict.kind === 'seen') {
      const clamp = gridClamp(verdict.phase);
      const outcome = outcomeOf(progress, meter, clamp, verdict.fit);
      onProgress(withResults(progress, [{ ...clamp, outcome, testW: Math.round(verdict.sizeVA) }]));
    }
  }
  const { round, isGivingUp, start, stop, giveUp } = useKettleRound(meter.id, unproven, record);

  if (round && round.stage !== 'done') {
    return (
      <CheckStepPage
        {...step}
        place={{ ...step.place, onBack: stop }}
        title={t(`round.${round.stage}.title`)}
        message={
          round.stage === 'switch_off'
            ? t('round.switch_off.message', {
                phase: phaseNameOf(meter, round.on.phase),
                kW: numberText(round.on.sizeVA / 1000, 1),
              })
            : t(`round.${round.stage}.message`)
        }
        footer={
          <Button
            variant="secondary"
            label={t(`round.${round.stage}.giveUp`)}
            loading={isGivingUp}
            onPress={giveUp}
          />
        }
      >
        <RoundCard meter={meter} stage={round.stage} />
      </CheckStepPage>
    );
  }

  const verdict = round?.verdict;
  const seen = verdict?.kind === 'seen' ? verdict : undefined;
  const cure = seen && cureFor(progress, meter, gridClamp(seen.phase), seen.fit);
  const [next] = unproven;
  const outcome = seen && resultOf(progress, gridClamp(seen.phase)).outcome;
  const said = verdict && verdictWording(meter, verdict, { outcome, isCurable: !!cure });
  const isFresh = !verdict && !wasCured;
  const startLabel = isFresh ? 'start' : said?.tone === 'good' ? 'nextPhase' : 'again';
  return (
    <CheckStepPage
      {...step}
      title={said?.title ?? t('clamps.title', { count: results.length })}
      message={isFresh ? t('clamps.message') : undefined}
      footer={
        <>
          <CureButton
            meter={meter}
            progress={progress}
            cures={cure ? [cure] : []}
            onCured={(after) => {
              onProgress(after);
              setWasCured(true);
              stop();
            }}
          />
          {next && !cure && (
            <Button
              label={t(`clamps.${startLabel}`)}
              disabled={!isLive}
              loading={isLive && meter.configPending}
              onPress={start}
            />
          )}
          <Button
            compact={!!next}
            variant={next ? 'plain' : 'primary'}
            label={t(next ? 'clamps.skip' : 'next')}
            onPress={onNext}
          />
        </>
      }
    >
      {!isLive && <Banner tone="warning" message={t('needsLive')} />}
      {wasCured && <Banner tone="info" message={t('clamps.proveCure')} />}
      {said && <Banner tone={said.tone} message={said.message} />}
      <Card>
        <ClampResults site={meter} results={results} />
      </Card>
      {verdict && !seen && <NoteLine icon="power" text={t('clamps.offFirst')} />}
      {next && !cure && !wasCured && results.length > 1 && (
        <NoteLine
          icon="location-outline"
          text={t('clamps.where', { phase: phaseNameOf(meter, next) })}
        />
      )}
      {next && meter.battery && <NoteLine icon="battery-half-outline" text={t('clamps.battery')} />}
    </CheckStepPage>
  );
}
