import type { WizardState } from '../machine/state';
import { useWizard } from '../hooks/useWizard';
import { AccessStep } from './steps/AccessStep';
import { BlockedStep } from './steps/BlockedStep';
import { ConnectingStep } from './steps/ConnectingStep';
import { DetailsStep } from './steps/DetailsStep';
import { JoiningStep } from './steps/JoiningStep';
import { MetersStep } from './steps/MetersStep';
import { NetworksStep } from './steps/NetworksStep';
import { OwnedStep } from './steps/OwnedStep';
import { PasswordStep } from './steps/PasswordStep';
import { ReconnectedStep } from './steps/ReconnectedStep';
import { RefusedStep } from './steps/RefusedStep';
import { TimedOutStep } from './steps/TimedOutStep';

export function CurrentStep({ state }: { state: WizardState }) {
  const { isOnlyWifiFor } = useWizard();
  switch (state.step) {
    case 'access':
      return state.obstacle ? <BlockedStep obstacle={state.obstacle} /> : <AccessStep {...state} />;
    case 'meters':
      return state.obstacle ? <BlockedStep obstacle={state.obstacle} /> : <MetersStep {...state} />;
    case 'connecting':
      return <ConnectingStep {...state} />;
    case 'refused':
      return <RefusedStep {...state} />;
    case 'owned':
      return <OwnedStep {...state} />;
    case 'networks':
      return <NetworksStep {...state} />;
    case 'password':
      return <PasswordStep {...state} />;
    case 'joining':
      return <JoiningStep {...state} />;
    case 'timedOut':
      return <TimedOutStep {...state} />;
    case 'online':
      return isOnlyWifiFor(state.meter) ? (
        <ReconnectedStep {...state} />
      ) : (
        <DetailsStep {...state} />
      );
    case 'closed':
      return null;
  }
}
