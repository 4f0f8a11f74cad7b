import { resultOfClamps } from '@smart-meter/core/api/commissioning';
import { hasSolar } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { NoteLine } from '@/shared/components/NoteLine';
import { liveStoreOf } from '@/stores/liveStore';
import { useSaveRecord } from '../../hooks/useRecords';
import { resultsOf, type Progress } from '../../progress';
import { CheckStepPage, type StepProps } from '../CheckStepPage';
import { ClampResults } from '../ClampResults';
import { SignalRow } from '../SignalRow';

function readingsNow(meterId: string) {
  const { frame, isLive } = liveStoreOf(meterId).getState();
  const phases = isLive && frame ? frame.phases : [];
  return phases.map(({ phase, gridW, solarW, volts, amps, pf }) => ({
    phase,
    gridW,
    solarW,
    volts,
    amps,
    pf,
  }));
}

export function ResultStep({ progress, onNext, ...step }: StepProps & { progress: Progress }) {
  const { t } = useTranslation('commissioning');
  const { meter } = step;
  const save = useSaveRecord(meter.id);
  // Taken once, so that a retry after a lost reply is the same write.
  const [readings] = useState(() => readingsNow(meter.id));
  const clamps = [
    ...resultsOf(progress, meter, 'grid'),
    ...(hasSolar(meter.kind) ? resultsOf(progress, meter, 'solar') : []),
  ];
  const result = resultOfClamps(clamps);
  return (
    <CheckStepPage
      {...step}
      title={t(`results.${result}`)}
      message={t(`result.${result}`)}
      footer={
        <>
          <FailureBanner error={save.error} />
          <Button
            label={t('result.save')}
            loading={save.isPending}
            onPress={() => save.mutate({ clamps, readings }, { onSuccess: onNext })}
          />
        </>
      }
    >
      <Card>
        <ClampResults site={meter} results={clamps} />
        <SignalRow rssi={meter.rssi} />
      </Card>
      <NoteLine icon="clipboard-outline" text={t('result.about')} />
    </CheckStepPage>
  );
}
