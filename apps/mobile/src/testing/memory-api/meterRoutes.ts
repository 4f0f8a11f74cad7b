import {
  addMeterSchema,
  claimRequestSchema,
  meterPatchSchema,
  type Meter,
} from '@smart-meter/core/api/meters';
import { CODE_ALPHABET, redeemSchema } from '@smart-meter/core/api/sharing';
import { DAY_MS } from '@smart-meter/core/clock';
import { checksOf } from '@smart-meter/core/health/kinds';
import {
  CHANNELS_BY_KIND,
  defaultMeterConfig,
  defaultPhaseOf,
  KIND_BY_CHANNELS,
  phasesOf,
} from '@smart-meter/core/meter';
import { claimProof, setupGrant } from '@smart-meter/provisioning/claim';
import { nextId, ownMeter, owns, parse, refuse, type Handlers, type State } from './state';

export function insertMeter(state: State, given: Partial<Meter> & { ownerId: string }): Meter {
  const id = nextId(state, 'meter');
  const { kind = 'solar_6ch', serial = `SM-${String(state.lastId).padStart(6, '0')}` } = given;
  const meter: Meter = {
    id,
    serial,
    kind,
    name: serial,
    firmware: '1.0.0',
    state: 'offline',
    lastSeenAt: null,
    createdAt: new Date().toISOString(),
    timezone: 'UTC',
    timezoneAssumed: false,
    setupSession: null,
    ...defaultMeterConfig(CHANNELS_BY_KIND[kind]),
    systemCost: null,
    savedBefore: null,
    savedBeforeUntil: null,
    co2GramsPerKWh: null,
    unmeteredSolar: null,
    phaseOf: defaultPhaseOf(CHANNELS_BY_KIND[kind]),
    gridClamps: 'grid',
    latitude: null,
    solarKWp: null,
    nominalVolts: 230,
    fuseAmps: null,
    phasesInUse: [...phasesOf(kind)],
    battery: null,
    phaseNames: ['R', 'Y', 'B'],
    features: null,
    rssi: null,
    attention: [],
    health: {
      state: 'unchecked',
      passedChecks: 0,
      totalChecks: checksOf(kind).length,
      since: null,
    },
    role: 'owner',
    configPending: false,
    ...given,
  };
  state.meters.push(meter);
  return meter;
}

function voidCodes(state: State, meterId: string) {
  for (const [code, transfer] of state.transferCodes) {
    if (transfer.meterId === meterId) state.transferCodes.delete(code);
  }
}

function endOwnership(state: State, meterId: string) {
  voidCodes(state, meterId);
  state.rules = state.rules.filter((rule) => rule.meterId !== meterId);
  state.events = state.events.filter((event) => event.meterId !== meterId);
}

export const meterRoutes: Handlers = {
  'GET /meters': (call) => {
    const owned = call.state.meters.filter(({ id }) => owns(call, id));
    if (!call.query.limit) return owned;
    // One page, as they were added. The browser tests cover searching, sorting and paging.
    const offline = owned.filter(({ state }) => state === 'offline').length;
    const counts = { all: owned.length, attention: offline, offline };
    return { meters: owned.map((meter) => ({ ...meter, note: '' })), counts, nextOffset: null };
  },
  'GET /meters/:id': (call) => ownMeter(call),
  'PATCH /meters/:id': (call) => Object.assign(ownMeter(call), parse(meterPatchSchema, call.body)),
  'DELETE /meters/:id': (call) => {
    const { state, id } = call;
    ownMeter(call);
    state.meters = state.meters.filter((meter) => meter.id !== id);
    endOwnership(state, id);
  },
  'POST /meters/:id/history/restart': (call) =>
    Object.assign(ownMeter(call), { createdAt: new Date().toISOString() }),

  'POST /claims': ({ state, body }) => {
    parse(claimRequestSchema, body);
    const nonce = (++state.lastId).toString(16).padStart(32, '0');
    state.nonces.add(nonce);
    return { nonce };
  },
  'POST /meters': ({ state, user, body }) => {
    const { proof, timezone, ...claim } = parse(addMeterSchema, body);
    const { serial, firmware, channels } = claim;
    const key = state.claimKeys.get(serial);
    if (!state.nonces.delete(claim.nonce) || !key || proof !== claimProof(key, claim))
      refuse('invalid_proof');
    const kind = KIND_BY_CHANNELS[channels];
    const meter =
      state.meters.find((known) => known.serial === serial) ??
      insertMeter(state, {
        ownerId: user.id,
        serial,
        firmware,
        timezone: timezone ?? 'UTC',
        timezoneAssumed: !timezone,
        kind,
        state: 'provisioning',
      });
    if (meter.ownerId !== user.id)
      refuse(meter.state === 'provisioning' ? 'meter_reserved' : 'meter_owned');
    return { ...meter, grant: setupGrant(key, claim) };
  },

  'POST /meters/:id/transfer': (call) => {
    const { state, id } = call;
    if (ownMeter(call).state === 'provisioning') refuse('meter_reserved');
    voidCodes(state, id);
    const code = `K7PM4XQ${CODE_ALPHABET[++state.lastId % CODE_ALPHABET.length]}`;
    const expiresAtMs = Date.now() + DAY_MS;
    state.transferCodes.set(code, { meterId: id, expiresAtMs });
    return { code, expiresAt: new Date(expiresAtMs).toISOString() };
  },
  'POST /transfer/redeem': ({ state, user, body }) => {
    const { code, serial } = parse(redeemSchema, body);
    const transfer = state.transferCodes.get(code);
    const meter = state.meters.find(({ id }) => id === transfer?.meterId);
    if (!meter || transfer!.expiresAtMs <= Date.now()) refuse('invalid_code');
    if (serial && serial !== meter.serial) refuse('other_meter');
    if (meter.ownerId === user.id) refuse('already_yours');
    endOwnership(state, meter.id);
    Object.assign(state.tariffs.get(meter.id) ?? {}, { needsConfirmation: true });
    return Object.assign(meter, { ownerId: user.id });
  },
};
