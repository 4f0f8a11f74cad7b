import type { Meter } from '@smart-meter/core/api/meters';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { WizardContext } from '../hooks/useWizard';
import { SetupWizard } from '../machine/SetupWizard';
import type { Finished } from '../machine/state';
import { forgetLeftJoinOf } from '../services/leftJoin';
import { phonePorts } from '../services/phonePorts';
import { CurrentStep } from './CurrentStep';

interface Props {
  only?: SetupWizard['only'];
  /** The meter of a resumed setup, once it is online: it needs no Bluetooth any more. */
  online?: Meter;
  onClosed: (finished: Finished | undefined) => void;
}

export function SetupFlow({ only, online, onClosed }: Props) {
  const [wizard] = useState(() => new SetupWizard(phonePorts, only));
  const state = useSyncExternalStore(wizard.subscribe, wizard.getState);
  const close = useEffectEvent(onClosed);

  useEffect(() => wizard.start(), [wizard]);
  useEffect(() => {
    if (online) wizard.act({ type: 'resumeOnline', meter: online });
  }, [wizard, online]);
  useEffect(() => {
    if (state.step === 'online') forgetLeftJoinOf(state.meter.serial);
    if (state.step === 'closed') close(state.finished);
  }, [state]);

  return (
    <WizardContext value={wizard}>
      <CurrentStep state={state} />
    </WizardContext>
  );
}
