import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useEffect, useEffectEvent, useState } from 'react';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { NO_PROGRESS } from '../progress';
import { GridClampsStep } from './steps/GridClampsStep';
import { ResultStep } from './steps/ResultStep';
import { SignalStep } from './steps/SignalStep';
import { SiteStep } from './steps/SiteStep';
import { SolarClampsStep } from './steps/SolarClampsStep';

const STEPS = ['site', 'signal', 'clamps', 'solar', 'result'] as const;

interface Props {
  meter: Meter;
  startAt?: (typeof STEPS)[number];
  onSaved: () => void;
}

export function CommissioningFlow({ meter, startAt = 'site', onSaved }: Props) {
  const navigation = useNavigation();
  const steps = STEPS.filter((step) => step !== 'solar' || hasSolar(meter.kind));
  const [index, setIndex] = useState(Math.max(0, steps.indexOf(startAt)));
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [isSaved, setIsSaved] = useState(false);

  // In an effect, so that the guard below has let go by then.
  const leave = useEffectEvent(onSaved);
  useEffect(() => void (isSaved && leave()), [isSaved]);

  const onBack = () => (index > 0 ? setIndex(index - 1) : navigation.goBack());
  const props = {
    meter,
    place: { number: index + 1, count: steps.length, onBack },
    onNext: () => setIndex(index + 1),
  };
  const tests = { progress, onProgress: setProgress };
  const step = steps[index];
  return (
    <>
      {step === 'site' && <SiteStep {...props} />}
      {step === 'signal' && <SignalStep {...props} />}
      {step === 'clamps' && <GridClampsStep {...props} {...tests} />}
      {step === 'solar' && <SolarClampsStep {...props} {...tests} />}
      {step === 'result' && (
        <ResultStep {...props} progress={progress} onNext={() => setIsSaved(true)} />
      )}
      <DiscardGuard when={!isSaved && progress.results.some(({ clamp }) => clamp === 'grid')} />
    </>
  );
}
