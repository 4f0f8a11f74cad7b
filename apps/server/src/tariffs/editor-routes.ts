import {
  holidayPlacesSchema,
  holidaysQuerySchema,
  holidaysSchema,
} from '@smart-meter/core/api/prices';
import { urdbImportSchema } from '@smart-meter/core/api/tariffs';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { holidayPlaces, holidaysOf } from './holidays';
import { fromUrdb } from './urdb/convert';

/** A rate with all its schedules and comments, indented, is about 60 KB. */
const MAX_RATE_BYTES = 1024 * 1024;

/** What helps to fill in a tariff. None of it is about a meter, and nothing is saved or fetched. */
export function registerEditorRoutes(api: Api, { clock }: ServerContext) {
  api.post(
    '/tariffs/from-urdb',
    {
      config: { writesNothing: true },
      bodyLimit: MAX_RATE_BYTES,
      schema: {
        summary: 'A rate of the OpenEI Utility Rate Database as a tariff',
        body: z.unknown(),
        response: { 200: urdbImportSchema },
      },
    },
    async ({ body }) => fromUrdb(body, clock.now()),
  );

  api.get(
    '/holidays/places',
    {
      schema: {
        summary: 'The countries and regions whose holidays are known',
        response: { 200: holidayPlacesSchema },
      },
    },
    holidayPlaces,
  );

  api.get(
    '/holidays',
    {
      schema: {
        summary: 'The public holidays of a country or region',
        querystring: holidaysQuerySchema,
        response: { 200: holidaysSchema },
      },
    },
    ({ query }) => holidaysOf(query),
  );
}
