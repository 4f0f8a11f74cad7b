import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { pendingPage } from '@/shared/components/pendingPage';
import type { SetupWizard } from '../machine/SetupWizard';
import type { Finished } from '../machine/state';
import { SetupFlow } from './SetupFlow';

interface Props {
  meterId: string;
  /** Goes on with a setup that was left. Otherwise a working meter gets a new network. */
  resume?: boolean;
  onClosed: (finished: Finished | undefined) => void;
}

export function KnownMeterSetup({ meterId, resume, onClosed }: Props) {
  const { t } = useTranslation('setup');
  const query = useMeter(meterId);
  const meter = query.data;
  // Settled once: a reservation can lapse meanwhile, and the wizard then makes a new one.
  const [only, setOnly] = useState<SetupWizard['only']>();
  if (meter && !only) {
    const isUnfinished = resume || meter.state === 'provisioning';
    setOnly({ serial: meter.serial, purpose: isUnfinished ? 'resume' : 'newWifi' });
  }
  if (!only) return pendingPage({ title: t(resume ? 'title' : 'rerunTitle') }, [query]);

  const resumes = only.purpose === 'resume';
  return (
    <SetupFlow
      only={only}
      online={resumes && meter?.state !== 'provisioning' ? meter : undefined}
      onClosed={(finished) => onClosed(resumes ? finished : undefined)}
    />
  );
}
