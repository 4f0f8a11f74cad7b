import swagger from '@fastify/swagger';
import { errorBodySchema } from '@smart-meter/core/api/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { VERSION } from '../version';
import type { Api } from './api';

const FILE_TYPES = ['text/csv', 'application/xml'];

/** `POST /meters/:id/transfer` is `postMetersByIdTransfer`. */
function operationIdOf(method: string, url: string) {
  const words = url.replaceAll(':', 'by-').match(/[a-z0-9]+/gi) ?? [];
  const capitalised = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return method.toLowerCase() + capitalised.join('');
}

export async function publishOpenApi(app: Api) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Smart Meter API', version: VERSION },
      components: {
        securitySchemes: {
          bearer: {
            type: 'http',
            scheme: 'bearer',
            description: 'An access token, or a read-only key',
          },
        },
      },
      security: [{ bearer: [] }],
    },
    transform(route) {
      const response = { ...(route.schema?.response ?? {}), default: errorBodySchema };
      const operationId = operationIdOf(String(route.route.method), route.url);
      const file = route.route.config?.takesFile && { consumes: FILE_TYPES, body: z.string() };
      const schema = { operationId, ...route.schema, ...file, response };
      return jsonSchemaTransform({ ...route, schema });
    },
  });
  const schema = { summary: 'This document', security: [], response: { 200: z.unknown() } };
  app.get('/openapi.json', { schema }, () => app.swagger());
}
