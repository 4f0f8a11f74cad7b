import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { WizardContext } from '../hooks/useWizard';
import { SetupWizard } from '../machine/SetupWizard';
import { phonePorts } from '../services/phonePorts';
import { CurrentStep } from './CurrentStep';

interface Props {
  /** Re-runs Wi-Fi setup for this meter. */
  onlySerial?: string;
  /** Gets the meter's id if the wizard was finished. */
  onClosed: (meterId: string | undefined) => void;
}

export function SetupFlow({ onlySerial, onClosed }: Props) {
  const [wizard] = useState(() => new SetupWizard(phonePorts, onlySerial));
  const state = useSyncExternalStore(wizard.subscribe, wizard.getState);
  const close = useEffectEvent(onClosed);

  useEffect(() => wizard.start(), [wizard]);
  useEffect(() => {
    if (state.step === 'closed') close(state.showMeterId);
  }, [state]);

  return (
    <WizardContext value={wizard}>
      <CurrentStep state={state} />
    </WizardContext>
  );
}
