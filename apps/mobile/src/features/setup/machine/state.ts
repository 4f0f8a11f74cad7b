import type { Meter } from '@smart-meter/core/api/meters';
import type { MeterKind } from '@smart-meter/core/meter';
import type { JoinStatus } from '@smart-meter/provisioning/messages';
import type { AccessPoint } from '@smart-meter/provisioning/wifi';
import type { Advertisement, BluetoothProblem } from '../bluetooth/port';
import type { ServerOutage } from './ports';

// No state and no event holds the Wi-Fi password: they are rendered, and may be inspected.

/** Something that holds a step up. The step goes on by itself once it is gone. */
export type Obstacle = BluetoothProblem | 'out_of_reach' | ServerOutage;

export type RefusalReason =
  | 'unsupported_version'
  | 'unsupported_channels'
  | 'not_genuine'
  | 'wrong_serial'
  | 'not_registered'
  | 'reserved'
  | 'unexpected';

export type Target = Pick<Advertisement, 'id' | 'serial'>;

/** A meter that has proved itself, and that the server lets this user set up. */
export interface ClaimedMeter {
  target: Target;
  meter: Meter;
  bands: string[];
  networks: AccessPoint[];
}

/** A listed network, or one whose name is typed. */
export type NetworkChoice = AccessPoint | 'other';

export const JOIN_STAGES = ['sent', 'wifi', 'server', 'reading'] as const;
export type JoinStage = (typeof JOIN_STAGES)[number];

export type JoinRejection = Extract<JoinStatus, 'auth_failed' | 'not_found'>;
export type TimeoutCause = 'silence' | 'no_ip' | 'no_server' | 'server_down' | 'phone_offline';

interface Joining {
  claimed: ClaimedMeter;
  choice: NetworkChoice;
  ssid: string;
}

/** The meter that was set up, and whether its installation is to be checked next. */
export interface Finished {
  meterId: string;
  checkNext: boolean;
}

export type Step =
  | { step: 'access'; prompt: 'checking' | 'explaining' | 'asking' }
  | { step: 'meters'; nearby: Advertisement[]; needsHelp: boolean }
  | { step: 'connecting'; target: Target; kind?: MeterKind }
  | { step: 'refused'; target: Target; reason: RefusalReason }
  | { step: 'owned'; target: Target; kind?: MeterKind }
  | { step: 'networks'; claimed: ClaimedMeter; isScanning: boolean }
  | { step: 'password'; claimed: ClaimedMeter; choice: NetworkChoice; rejection?: JoinRejection }
  | ({ step: 'joining'; awaiting: JoinStage; deadlineMs?: number } & Joining)
  | ({ step: 'timedOut'; cause: TimeoutCause } & Joining)
  /** Without `claimed`, an earlier run of the wizard brought the meter online. */
  | { step: 'online'; meter: Meter; claimed?: ClaimedMeter }
  | { step: 'closed'; finished?: Finished };

export type WizardState = Step & { obstacle?: Obstacle };
export type StateOf<Name extends Step['step']> = Extract<WizardState, { step: Name }>;

/** What the user does. */
export type Action =
  | { type: 'back' | 'cancel' | 'allow' | 'retry' | 'rescan' | 'keepWifi' }
  | { type: 'finish'; checkNext?: boolean; replacedId?: string }
  | { type: 'resumeOnline'; meter: Meter }
  | { type: 'pickMeter'; target: Target }
  | { type: 'pickNetwork'; choice: NetworkChoice };

/** What happens. */
export type WizardEvent =
  | Action
  | { type: 'obstacle'; obstacle: Obstacle | undefined }
  | { type: 'needsConsent' | 'bluetoothReady' }
  | { type: 'sighted'; nearby: Advertisement[]; needsHelp: boolean }
  | { type: 'described'; kind: MeterKind }
  | { type: 'authorized'; meter: Meter; bands: string[] }
  | { type: 'ownedByAnother' }
  | { type: 'refused'; reason: RefusalReason }
  | { type: 'scanned'; networks: AccessPoint[] }
  | { type: 'submitted'; ssid: string }
  | { type: 'countdown'; deadlineMs: number }
  | { type: 'progressed'; awaiting: JoinStage }
  | { type: 'rejected'; rejection: JoinRejection }
  | { type: 'timedOut'; cause: TimeoutCause }
  | { type: 'cameOnline'; meter: Meter };

export const INITIAL_STATE: WizardState = { step: 'access', prompt: 'checking' };

export function targetOf(state: WizardState): Target | undefined {
  if ('claimed' in state) return state.claimed?.target;
  return 'target' in state ? state.target : undefined;
}

export const lacks5GHz = (claimed: ClaimedMeter) => !claimed.bands.includes('5');
