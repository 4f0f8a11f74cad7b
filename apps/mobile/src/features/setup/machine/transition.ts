import { JOIN_STAGES, targetOf, type StateOf, type WizardEvent, type WizardState } from './state';

const SEARCHING: WizardState = { step: 'meters', nearby: [], needsHelp: false };

/** The whole of the wizard's logic. An event that a state does not expect changes nothing. */
export function transition(state: WizardState, event: WizardEvent): WizardState {
  if (state.step === 'closed') return state;
  const target = targetOf(state);

  switch (event.type) {
    case 'cancel':
      return { step: 'closed' };
    case 'back':
      return stepBack(state);
    case 'resumeOnline':
      // Once a meter is chosen, the wizard finds out by itself.
      return target || state.step === 'online' ? state : { step: 'online', meter: event.meter };
    case 'obstacle':
      return state.obstacle === event.obstacle ? state : { ...state, obstacle: event.obstacle };
    case 'refused':
      return target ? { step: 'refused', target, reason: event.reason } : state;
    case 'ownedByAnother':
      return target
        ? { step: 'owned', target, kind: state.step === 'connecting' ? state.kind : undefined }
        : state;
    default:
      return stepForward(state, event) ?? state;
  }
}

function stepBack(state: WizardState): WizardState {
  switch (state.step) {
    case 'access':
    case 'meters':
    case 'closed':
      return { step: 'closed' };
    case 'connecting':
    case 'refused':
    case 'owned':
    case 'networks':
      return SEARCHING;
    case 'password':
    case 'online':
      return state.claimed
        ? { step: 'networks', claimed: state.claimed, isScanning: false }
        : { step: 'closed' };
    case 'joining':
    case 'timedOut':
      return { step: 'password', claimed: state.claimed, choice: state.choice };
  }
}

function stepForward(state: WizardState, event: WizardEvent): WizardState | undefined {
  switch (state.step) {
    case 'access':
      if (event.type === 'bluetoothReady') return SEARCHING;
      if (event.type === 'allow') return { step: 'access', prompt: 'asking' };
      if (event.type === 'needsConsent') return { step: 'access', prompt: 'explaining' };
      return;

    case 'meters':
      if (event.type === 'pickMeter') return { step: 'connecting', target: event.target };
      if (event.type !== 'sighted') return;
      return { ...state, nearby: event.nearby, needsHelp: event.needsHelp };

    case 'connecting': {
      if (event.type === 'described') return { ...state, kind: event.kind };
      if (event.type !== 'authorized') return;
      const claimed = {
        target: state.target,
        meter: event.meter,
        bands: event.bands,
        networks: [],
      };
      return { step: 'networks', claimed, isScanning: true };
    }

    case 'refused':
    case 'owned':
      return event.type === 'retry' ? { step: 'connecting', target: state.target } : undefined;

    case 'networks': {
      const { claimed } = state;
      if (event.type === 'rescan') return { ...state, isScanning: true };
      if (event.type === 'pickNetwork') {
        const { choice } = event;
        const isEnterprise = choice !== 'other' && choice.security === 'enterprise';
        return isEnterprise ? undefined : { step: 'password', claimed, choice };
      }
      if (event.type === 'keepWifi' && claimed.meter.state === 'live')
        return { step: 'online', meter: claimed.meter, claimed };
      if (event.type !== 'scanned') return;
      return {
        step: 'networks',
        claimed: { ...claimed, networks: event.networks },
        isScanning: false,
      };
    }

    case 'password': {
      if (event.type !== 'submitted') return;
      const { claimed, choice } = state;
      return { step: 'joining', claimed, choice, ssid: event.ssid, awaiting: 'sent' };
    }

    case 'joining':
    case 'timedOut':
      return whileJoining(state, event);

    case 'online':
      if (event.type !== 'finish') return;
      return {
        step: 'closed',
        finished: { meterId: event.replacedId ?? state.meter.id, checkNext: !!event.checkNext },
      };
  }
}

/** News that arrives after the timeout still counts: the meter keeps trying for five minutes. */
function whileJoining(
  state: StateOf<'joining' | 'timedOut'>,
  event: WizardEvent,
): WizardState | undefined {
  const { claimed, choice, ssid } = state;
  switch (event.type) {
    case 'cameOnline':
      return { step: 'online', meter: event.meter, claimed: { ...claimed, meter: event.meter } };
    case 'rejected':
      return { step: 'password', claimed, choice, rejection: event.rejection };
    case 'timedOut':
      if (state.step === 'timedOut' && state.cause === event.cause) return;
      return { step: 'timedOut', claimed, choice, ssid, cause: event.cause };
  }
  if (state.step === 'timedOut') {
    if (event.type === 'retry') return { step: 'joining', claimed, choice, ssid, awaiting: 'sent' };
  } else if (event.type === 'countdown') {
    return { ...state, deadlineMs: event.deadlineMs };
  } else if (event.type === 'progressed') {
    const isFurther = JOIN_STAGES.indexOf(event.awaiting) > JOIN_STAGES.indexOf(state.awaiting);
    if (isFurther) return { ...state, awaiting: event.awaiting };
  }
}
