import type { AlertEvent } from '@smart-meter/core/api/alerts';
import type { ChannelValues } from '@smart-meter/core/frame';
import type { Registers } from '@smart-meter/core/link/meter-link';

export interface Arrival {
  meterId: string;
  /** When the reading reached its node, in Unix milliseconds. */
  at: number;
  reading: ChannelValues;
}

/** `ts` is the arrival time. */
export type ArrivedRegisters = Registers & { ts: number };

/** Mean watts of one step, grid channels first. `step` counts from the Unix epoch. */
export interface RecentStep {
  step: number;
  watts: number[];
}

/**
 * Publish after the commit. The `…Changed` topics only say where to look: receivers read the
 * database, and do so every 30 s anyway, because the bus may drop messages.
 */
export interface Topics {
  /** Added, removed, handed over or reconfigured. */
  meterChanged: { meterId: string; serial: string };
  /** Some of this user's tokens were revoked, or the account is gone. */
  accessChanged: { userId: string };
  /** For open phones: those of one user if given, and else of everyone who has the meter. */
  changed: { what: string; meterId?: string; userId?: string };
  rulesChanged: { meterId: string };
  stateChanged: { meterId: string };
  alert: { userId: string; event: AlertEvent };
  mailQueued: null;
  linkOpened: { nodeId: string; serial: string; at: number };
  /** Asks for these meters' readings, for a limited time. */
  watch: { nodeId: string; meterIds: string[] };
  /** Addressed to a node that sent `watch`. */
  arrival: Arrival;
  /** A node has started, or is back after losing the bus, and has missed earlier messages. */
  nodeJoined: null;
}

/** What every node answers from its own memory. */
export interface Questions {
  latest: { question: { meterIds: string[] }; answer: Arrival[] };
  registers: { question: { meterId: string }; answer: ArrivedRegisters[] };
  recent: { question: { meterId: string }; answer: RecentStep[] };
}
