import { may, type Role } from '@smart-meter/core/roles';
import type { WifiCredentials } from '@smart-meter/provisioning/wifi';
import { Activity } from './Activity';
import { findMeters, gainAccess } from './findMeters';
import { JoinAttempt, type Submission } from './JoinAttempt';
import { claimMeter, scanNetworks } from './claimMeter';
import { MeterLink } from './MeterLink';
import type { WizardPorts } from './ports';
import { INITIAL_STATE, targetOf, type Action, type WizardEvent, type WizardState } from './state';
import { transition } from './transition';

/** States that share a key share one running activity. */
function activityKey(state: WizardState) {
  if (state.step === 'access') return `access ${state.prompt}`;
  if (state.step === 'networks') return `networks ${state.isScanning}`;
  return state.step === 'timedOut' ? 'joining' : state.step;
}

const STEPS_WITH_PASSWORD: WizardState['step'][] = ['password', 'joining', 'timedOut'];
const STEPS_WITHOUT_CONNECTION: WizardState['step'][] = ['refused', 'online'];

/** Runs the state machine: it starts each state's activity, and holds the link and the password. */
export class SetupWizard {
  #state = INITIAL_STATE;
  readonly #listeners = new Set<() => void>();
  #activity: Activity | undefined;
  #link: MeterLink | undefined;
  #submission: Submission | undefined;

  constructor(
    readonly ports: WizardPorts,
    /** Resuming a setup, or giving a working meter a new network, accepts only that meter. */
    readonly only?: { serial: string; purpose: 'resume' | 'newWifi' },
  ) {}

  get isNewWifi() {
    return this.only?.purpose === 'newWifi';
  }

  /** A meter's installer may change no more than that, however they came here. */
  isOnlyWifiFor = ({ role }: { role: Role }) => this.isNewWifi || !may(role, 'manage');

  getState = () => this.#state;

  subscribe = (listener: () => void) => {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  };

  /** Starts from the first step, and returns the function that ends the wizard. */
  start() {
    this.#state = INITIAL_STATE;
    this.#startActivity();
    return () => this.act({ type: 'cancel' });
  }

  act = (action: Action) => this.#dispatch(action);

  submit(credentials: WifiCredentials) {
    if (this.#state.step !== 'password') return;
    this.#submission = { credentials, sessions: new Set() };
    this.#dispatch({ type: 'submitted', ssid: credentials.ssid });
  }

  /** What was last submitted for the chosen network, so that a slip can be put right. */
  submitted() {
    return this.#submission?.credentials;
  }

  #dispatch(event: WizardEvent) {
    const before = this.#state;
    const state = transition(before, event);
    if (state === before) return;
    this.#state = state;

    const restarts = event.type === 'retry' || activityKey(state) !== activityKey(before);
    if (restarts) this.#activity?.stop();
    if (!STEPS_WITH_PASSWORD.includes(state.step)) this.#submission = undefined;
    // Back also ends the session, so that a late success of abandoned credentials is never
    // mistaken for the success of the next ones.
    if (event.type === 'back' || STEPS_WITHOUT_CONNECTION.includes(state.step))
      this.#link?.release();
    if (state.step === 'online' && this.#link) this.#link.joining = undefined;
    if (targetOf(state) !== this.#link?.target) this.#changeMeter();
    if (restarts) this.#startActivity();
    for (const listener of this.#listeners) listener();
  }

  #changeMeter() {
    const left = this.#link;
    left?.release();
    if (left?.joining) this.ports.onLeftJoining(left.joining);
    if (left?.reservation && !left.joining) {
      // Should this fail, the server undoes the reservation after 15 minutes.
      this.ports.server.dropReservation(left.reservation).catch(() => undefined);
    }
    const target = targetOf(this.#state);
    this.#link = target && new MeterLink(this.ports, target);
  }

  #startActivity() {
    const activity = new Activity(this.ports, (event) => this.#dispatch(event));
    this.#activity = activity;
    const work = this.#workOf(activity);
    if (work) activity.run(work);
  }

  #workOf(activity: Activity) {
    const state = this.#state;
    const link = this.#link;
    if (state.step === 'access' && state.prompt !== 'explaining') {
      return gainAccess(activity, state.prompt === 'asking');
    }
    if (state.step === 'meters') return findMeters(activity, this.only?.serial);
    if (!link) return undefined;
    if (state.step === 'connecting') return claimMeter(activity, link);
    if (state.step === 'networks' && state.isScanning) return scanNetworks(activity, link);
    if (state.step !== 'joining') return undefined;
    return new JoinAttempt(activity, link, () => this.#submission).run();
  }
}
