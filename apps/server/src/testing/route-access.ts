import type { Role } from '@smart-meter/core/roles';
import { provenClaim } from './claiming';
import { PAPER_BILL, PAST_ENERGY, PRICE_FILE, TARIFF, type addUsedAccount } from './used-account';
import type { TestServer, TestUser } from './test-server';

/** A used account, whose `user` is the owner, and somebody who calls about it. */
export type Scene = Awaited<ReturnType<typeof addUsedAccount>> & {
  server: TestServer;
  caller: TestUser;
};

/** `{id}` is the meter's unless `params` says otherwise. */
export interface Call {
  params?: Record<string, string>;
  query?: string;
  body?: unknown;
  /** Sent in place of a JSON body. */
  file?: string;
}

/**
 * `anyone` needs no token. `account` is about the caller's own data. `holder` names a thing of one
 * user's, which is 404 to all others. A list gives the roles that may; the other members get 403.
 */
export type Audience = 'anyone' | 'account' | 'holder' | Role[];

// Spelled out here, apart from the server's own table, so that a mistake in that is noticed.
const MEMBERS: Role[] = ['owner', 'viewer', 'installer'];
const HOUSEHOLD: Role[] = ['owner', 'viewer'];
const FITTERS: Role[] = ['owner', 'installer'];
const OWNER: Role[] = ['owner'];

/** May prepare what the call needs, as the owner. */
type Prepare = (scene: Scene) => Call | Promise<Call>;

const LONG_AGO = { from: '2001-01-01', to: '2001-01-02' };

const body = (value: unknown) => () => ({ body: value });
const theRule = ({ rule }: Scene) => ({ params: { id: rule.id } });
const theImport = ({ waitingFile }: Scene) => ({ params: { importId: waitingFile.id } });
const ofFinding =
  (change: object): Prepare =>
  ({ findingId }) => ({ params: { findingId }, body: change });
const theHandover = async ({ user }: Scene) => (await user.get('/handovers')).body[0].id;

/** A code for a meter of somebody else's altogether. */
const codeFrom =
  (path: string, terms: object): Prepare =>
  async ({ server }) => {
    const owner = await server.addUser();
    const { id } = await server.addMeter({ owner });
    return { body: { code: (await owner.post(`/meters/${id}/${path}`, terms)).body.code } };
  };

/**
 * Every route, with who may call it and a call that works for them. After a comma comes a note
 * for a second call of one route. The calls run in this order, the deletions last.
 */
export const ROUTE_ACCESS: Record<string, [Audience, Prepare?]> = {
  'GET /health': ['anyone'],
  'GET /openapi.json': ['anyone'],
  'GET /auth/authorize': ['anyone'],
  'POST /auth/authorize': ['anyone'],
  'GET /auth/forgot': ['anyone'],
  'POST /auth/forgot': ['anyone'],
  'GET /auth/reset': ['anyone'],
  'POST /auth/reset': ['anyone'],
  'GET /auth/confirm': ['anyone'],
  'POST /auth/confirm': ['anyone'],
  'POST /auth/token': ['anyone'],
  'POST /auth/refresh': ['anyone'],
  'POST /auth/revoke': ['anyone'],

  'GET /me': ['account'],
  'PATCH /me': ['account', body({ displayName: 'Changed' })],
  'POST /me/password': [
    'account',
    ({ caller }) => ({ body: { currentPassword: caller.password, newPassword: caller.password } }),
  ],
  'POST /me/email-verification': ['account'],
  'POST /me/email-change': [
    'account',
    ({ caller }) => ({ body: { email: `new-${caller.email}`, password: caller.password } }),
  ],
  'DELETE /me/email-change': ['account'],
  'GET /me/keys': ['account'],
  'POST /me/keys': ['account', body({ name: 'Mine' })],
  'DELETE /me/keys/{id}': [
    'holder',
    async ({ user }) => ({
      params: { id: (await user.post('/me/keys', { name: 'Old' })).body.id },
    }),
  ],
  'DELETE /me': ['account'],

  'GET /meters': ['account'],
  'POST /claims': ['account', ({ meter }) => ({ body: { serial: meter.serial } })],
  'POST /meters': [
    'account',
    async ({ server, caller }) => ({ body: await provenClaim(caller, await server.addMeter()) }),
  ],
  'GET /meters/{id}': [MEMBERS],
  'PATCH /meters/{id}': [OWNER, body({ name: 'Changed' })],
  'PATCH /meters/{id}, its cost': [OWNER, body({ systemCost: '7777.77', fuseAmps: 35 })],
  'PATCH /meters/{id}, its zone': [OWNER, body({ timezone: 'Europe/Paris' })],
  'PATCH /meters/{id}, its clamps': [FITTERS, body({ clamps: [{ channel: 0, invert: true }] })],
  'PATCH /meters/{id}, its site': [FITTERS, body({ fuseAmps: 63 })],
  'GET /meters/{id}/note': [MEMBERS],
  'PUT /meters/{id}/note': [MEMBERS, body({ note: 'Mine' })],
  'DELETE /meters/{id}': [OWNER],

  'POST /meters/{id}/invites': [OWNER, body({ role: 'installer' })],
  'GET /meters/{id}/invites': [OWNER],
  'DELETE /meters/{id}/invites/{role}': [OWNER, () => ({ params: { role: 'viewer' } })],
  'GET /meters/{id}/members': [MEMBERS],
  'DELETE /meters/{id}/members/{userId}': [
    OWNER,
    ({ partner }) => ({ params: { userId: partner.id } }),
  ],
  'POST /meters/{id}/transfer': [OWNER, body({})],
  'GET /meters/{id}/transfer': [OWNER],
  'DELETE /meters/{id}/transfer': [OWNER],
  'POST /transfer/redeem': ['account', codeFrom('transfer', {})],
  'POST /invites/redeem': ['account', codeFrom('invites', { role: 'viewer' })],
  'POST /codes/redeem': ['account', codeFrom('invites', { role: 'installer' })],
  'GET /handovers': ['account'],
  'POST /handovers/{id}/answer': [
    'holder',
    async (scene) => ({ params: { id: await theHandover(scene) }, body: { keepInstaller: false } }),
  ],
  'DELETE /handovers/{id}': [
    'holder',
    async (scene) => {
      const { server, user } = scene;
      const { id } = await server.addMeter({ owner: user });
      const { code } = (await user.post(`/meters/${id}/transfer`)).body;
      await (await server.addUser()).post('/transfer/redeem', { code });
      return { params: { id: (await user.get('/handovers')).body.at(-1).id } };
    },
  ],

  'GET /alert-rules': ['account'],
  'POST /alert-rules': [
    MEMBERS,
    ({ meter }) => ({ body: { meterId: meter.id, kind: 'meter_offline', enabled: true } }),
  ],
  'GET /alert-rules/{id}': ['holder', theRule],
  'PATCH /alert-rules/{id}': [
    'holder',
    (scene) => ({ ...theRule(scene), body: { enabled: false } }),
  ],
  'DELETE /alert-rules/{id}': ['holder', theRule],
  'GET /alert-events': ['account'],
  'POST /alert-events/read': ['account', ({ eventId }) => ({ body: { ids: [eventId] } })],
  'PUT /device-tokens': ['account', body({ token: 'the-callers-own', platform: 'ios' })],
  'DELETE /device-tokens/{token}': [
    'account',
    ({ deviceToken }) => ({ params: { token: deviceToken } }),
  ],

  'GET /meters/{id}/commissioning': [MEMBERS],
  'POST /meters/{id}/commissioning': [FITTERS, body({ clamps: [], readings: [] })],
  'GET /meters/{id}/commissioning/{recordId}/page': [
    MEMBERS,
    async ({ user, meter }) => ({
      params: { recordId: (await user.get(`/meters/${meter.id}/commissioning`)).body[0].id },
    }),
  ],

  'GET /meters/{id}/now': [MEMBERS],
  'GET /meters/{id}/recent': [MEMBERS],
  'GET /alert-settings': ['account'],
  'PUT /alert-settings': ['account', body({ allMeters: true })],
  'PUT /meters/{id}/silence': [MEMBERS],
  'DELETE /meters/{id}/silence': [MEMBERS],
  'GET /meters/{id}/findings': [MEMBERS],
  'PATCH /meters/{id}/findings/{findingId}': [FITTERS, ofFinding({ dismissed: true })],
  'PATCH /meters/{id}/findings/{findingId}, mistaken': [OWNER, ofFinding({ mistaken: true })],
  'GET /meters/{id}/health': [MEMBERS],
  'POST /meters/{id}/health/answers': [FITTERS, body({ question: 'battery', answer: false })],
  'GET /meters/{id}/solar': [MEMBERS],
  'GET /meters/{id}/phases': [MEMBERS, () => ({ query: 'granularity=day' })],
  'GET /meters/{id}/supply': [MEMBERS],
  'GET /meters/{id}/supply/page': [MEMBERS],
  'GET /meters/{id}/buckets': [MEMBERS, () => ({ query: 'granularity=day' })],
  'GET /meters/{id}/summary': [MEMBERS],
  'GET /meters/{id}/export': [MEMBERS, () => ({ query: 'granularity=day' })],
  'GET /meters/{id}/insights': [MEMBERS],

  'GET /meters/{id}/bills': [HOUSEHOLD],
  'GET /meters/{id}/prices': [HOUSEHOLD],
  'POST /meters/{id}/what-if': [HOUSEHOLD, body({ solarFactor: 2 })],
  'GET /meters/{id}/paper-bills': [HOUSEHOLD],
  'PUT /meters/{id}/paper-bills': [OWNER, body(PAPER_BILL)],
  'DELETE /meters/{id}/paper-bills/{from}': [OWNER, () => ({ params: { from: PAPER_BILL.from } })],
  'GET /price-series': ['account'],
  'PUT /price-series/{name}': [
    'account',
    () => ({ params: { name: 'mine' }, query: 'currency=EUR', file: PRICE_FILE }),
  ],
  'DELETE /price-series/{name}': [
    'holder',
    async ({ user }) => {
      await user.upload('/price-series/owners?currency=EUR', PRICE_FILE, 'text/csv', 'PUT');
      return { params: { name: 'owners' } };
    },
  ],
  'POST /tariffs/from-urdb': ['account', body({ energyratestructure: [[{ rate: 0.1 }]] })],
  'GET /holidays/places': ['account'],
  'GET /holidays': ['account', () => ({ query: 'country=BE&fromYear=2026&toYear=2026' })],
  'GET /meters/{id}/tariffs': [HOUSEHOLD],
  'GET /meters/{id}/tariff': [HOUSEHOLD],
  'PUT /meters/{id}/tariff': [OWNER, body(TARIFF)],
  'POST /meters/{id}/tariff/preview': [HOUSEHOLD, body(TARIFF)],
  'POST /meters/{id}/tariff/confirm': [OWNER],
  'DELETE /meters/{id}/tariffs/{effectiveFrom}': [
    OWNER,
    () => ({ params: { effectiveFrom: '2026-01-01' } }),
  ],

  'GET /meters/{id}/imports': [MEMBERS],
  'POST /meters/{id}/imports': [OWNER, () => ({ file: PAST_ENERGY })],
  'GET /meters/{id}/imports/{importId}': [MEMBERS, theImport],
  'POST /meters/{id}/imports/{importId}/preview': [
    OWNER,
    (scene) => ({ ...theImport(scene), body: {} }),
  ],
  'POST /meters/{id}/imports/{importId}/apply': [
    OWNER,
    (scene) => ({ ...theImport(scene), body: {} }),
  ],
  'DELETE /meters/{id}/imports/{importId}': [OWNER, theImport],

  'GET /meters/{id}/corrections': [MEMBERS],
  'GET /meters/{id}/erasures/preview': [
    OWNER,
    () => ({ query: `${new URLSearchParams(LONG_AGO)}` }),
  ],
  'POST /meters/{id}/erasures': [OWNER, body(LONG_AGO)],
  'DELETE /meters/{id}/erasures/{erasureId}': [
    OWNER,
    async ({ user, meter }) => ({
      params: { erasureId: (await user.post(`/meters/${meter.id}/erasures`, LONG_AGO)).body.id },
    }),
  ],
  'PATCH /meters/{id}/set-aside/{stepId}': [
    OWNER,
    async ({ user, meter }) => ({
      params: { stepId: (await user.get(`/meters/${meter.id}/corrections`)).body.setAside[0].id },
      body: { counted: false },
    }),
  ],
  'POST /meters/{id}/replace': [
    OWNER,
    async ({ server, user }) => ({
      body: { withMeterId: (await server.addMeter({ owner: user })).id },
    }),
  ],
  'POST /meters/{id}/history/restart': [OWNER],
};
