import {
  OAUTH_CLIENT_ID,
  refreshRequestSchema,
  revokeRequestSchema,
  tokenRequestSchema,
  tokensSchema,
  type Tokens,
} from '@smart-meter/core/api/account';
import { MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import type { AuthParts } from './auth';
import { endSession, rotateSession, sessionIdOf, startSession, type Session } from './sessions';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

const GRANT_TYPES: unknown[] = tokenRequestSchema.options.map(
  ({ shape }) => shape.grant_type.value,
);
const parameterOf = ({ body }: FastifyRequest, name: string) =>
  (body as Record<string, unknown> | undefined)?.[name];

// RFC 6749, section 5.2, gives these two their own names, apart from other bad requests.
async function refuseOtherClients(request: FastifyRequest) {
  const clientId = parameterOf(request, 'client_id');
  if (clientId && clientId !== OAUTH_CLIENT_ID) {
    throw new ApiError('invalid_client', `client_id: expected ${OAUTH_CLIENT_ID}`);
  }
}

async function refuseOtherGrants(request: FastifyRequest) {
  const grantType = parameterOf(request, 'grant_type');
  if (grantType && !GRANT_TYPES.includes(grantType)) {
    const message = `grant_type: expected ${GRANT_TYPES.join(' or ')}`;
    throw new ApiError('unsupported_grant_type', message);
  }
}

export function registerTokenRoutes(auth: Api, parts: AuthParts) {
  const { context, accessTokens, limits, codeGrant } = parts;
  const open = {
    security: [],
    consumes: ['application/x-www-form-urlencoded', 'application/json'],
  };
  const response = { 200: tokensSchema };

  const tokensFor = async (session: Session): Promise<Tokens> => ({
    token_type: 'Bearer',
    access_token: await accessTokens.sign({
      ...session,
      expiresAtMs: context.clock.now() + ACCESS_TOKEN_MS,
    }),
    expires_in: ACCESS_TOKEN_MS / SECOND_MS,
    refresh_token: session.refreshToken,
  });

  const countBadToken = ({ raw }: FastifyRequest) =>
    limits.badCredentialsByAddress.require(limits.addressOf(raw), 'Too many bad tokens');

  async function refresh(request: FastifyRequest, refreshToken: string) {
    limits.refreshesBySession.require(sessionIdOf(refreshToken), 'Too many refreshes');
    const session = await rotateSession(context, refreshToken);
    if (session) return tokensFor(session);
    countBadToken(request);
    throw new ApiError('invalid_grant', 'The session has ended. Sign in again.');
  }

  auth.post(
    '/auth/token',
    {
      preValidation: [refuseOtherClients, refuseOtherGrants],
      schema: {
        summary: 'Exchange a code or a refresh token for tokens',
        body: tokenRequestSchema,
        response,
        ...open,
      },
    },
    async (request) => {
      const { body } = request;
      if (body.grant_type === 'refresh_token') return refresh(request, body.refresh_token);
      const user = await codeGrant.exchange(body).catch((error: unknown) => {
        countBadToken(request);
        throw error;
      });
      return tokensFor(await startSession(context, user.id, user.passwordStamp));
    },
  );

  auth.post(
    '/auth/refresh',
    {
      schema: { summary: 'Rotate a refresh token', body: refreshRequestSchema, response, ...open },
    },
    (request) => refresh(request, request.body.refresh_token),
  );

  auth.post(
    '/auth/revoke',
    {
      preValidation: refuseOtherClients,
      schema: {
        summary: 'Sign out: end the session of a refresh or access token',
        body: revokeRequestSchema,
        response: { 200: z.object({}) },
        ...open,
      },
    },
    async (request) => {
      const { token } = request.body;
      const sessionId = (await accessTokens.verify(token))?.sessionId ?? sessionIdOf(token);
      if (!(await endSession(context, sessionId))) countBadToken(request);
      return {};
    },
  );
}
