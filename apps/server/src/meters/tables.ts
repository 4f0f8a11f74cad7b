import type { MeterState } from '@smart-meter/core/api/meters';
import type { Channels, MeterKind, Netting } from '@smart-meter/core/meter';
import type { MemberRole } from '@smart-meter/core/roles';

/** A manufactured meter, whoever owns it. */
export interface EnrollmentRow {
  serial: string;
  channels: Channels;
  ingestKeyHash: string;
  claimKey: string;
}

/** A meter in an account. A serial has at most one such row whose `deletedAt` is null. */
export interface MeterRow {
  id: string;
  serial: string;
  ownerId: string;
  name: string;
  /** Both follow the name: see `name-columns.ts`. */
  foldedName: string;
  nameOrder: string;
  kind: MeterKind;
  firmware: string;
  state: MeterState;
  lastSeenAt: number | null;
  /** History starts here. */
  createdAt: number;
  timezone: string;
  /** 1 while the zone is a stand-in that nobody chose. */
  timezoneAssumed: 0 | 1;
  /** A JSON array of flags. */
  invert: string;
  netting: Netting;
  systemCost: string | null;
  savedBefore: string | null;
  /** A local date. `savedBefore` already holds the savings of the history before it. */
  savedBeforeUntil: string | null;
  co2GramsPerKWh: number | null;
  unmeteredSolar: 0 | 1 | null;
  /** JSON, or null while nothing is known: see `site.ts`. */
  site: string | null;
  hello: string | null;
  health: string | null;
  /** The severity of its worst open finding, or 0. */
  attentionRank: number;
  setupSession: string | null;
  /** Set while the state is `provisioning`. */
  reservedUntil: number | null;
  deletedAt: number | null;
  /** Set by a delete, and cleared only once the meter, added again, has come online. */
  purgeAt: number | null;
  /** Random, and new with every change of its tariffs. Nodes keep decoded tariffs under it. */
  tariffStamp: string | null;
  /** Random, set by a change of the config and cleared once the meter has received that. */
  pendingConfigStamp: string | null;
}

export interface MeterTables {
  enrollments: EnrollmentRow;
  meters: MeterRow;
  /** Never the owner. Written only while the meter's row is held. */
  meterMembers: { meterId: string; userId: string; role: MemberRole; createdAt: number };
  /** Private to the user who wrote it. */
  meterNotes: { userId: string; meterId: string; note: string; foldedNote: string };
  claimNonces: { nonce: string; userId: string; serial: string; expiresAt: number };
  /** The Bluetooth sessions that may confirm a reservation. */
  grantedSessions: { meterId: string; session: string };
}
