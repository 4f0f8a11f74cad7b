import {
  bucketsQuerySchema,
  summaryQuerySchema,
  type SummaryQuery,
} from '@smart-meter/core/api/energy';
import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import {
  MAX_SUPPLY_DAYS,
  phaseHistorySchema,
  supplyReportSchema,
} from '@smart-meter/core/api/phases';
import { dayOf } from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import { bucketRangeOf, rangeOf } from '../energy/ranges';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { reportResponse, sendReport } from '../http/report-page';
import { requireMeter } from '../meters/guard';
import { phaseHistoryOf } from '../phases/phase-history';
import { supplyPageOf } from './supply-page';
import { supplyReportOf } from './supply-report';

const USUAL_SUPPLY_DAYS = 30;

export function registerSupplyRoutes(api: Api, { db, clock }: ServerContext) {
  async function open(userId: string, meterId: string) {
    const meter = await requireMeter(db, userId, meterId, 'view');
    return { meter, today: calendarOf(meter.timezone).dayAt(clock.now()) };
  }

  async function readSupply(userId: string, meterId: string, query: SummaryQuery) {
    const { meter, today } = await open(userId, meterId);
    const to = query.to ? dayOf(query.to) : today + 1;
    const range = rangeOf(query, { from: to - USUAL_SUPPLY_DAYS, to });
    if (range.to - range.from > MAX_SUPPLY_DAYS) {
      throw new ApiError('invalid_input', `to: a report covers at most ${MAX_SUPPLY_DAYS} days`);
    }
    return { meter, report: await supplyReportOf(db, meter, range) };
  }

  api.get(
    '/meters/:id/phases',
    {
      schema: {
        summary: 'Energy, voltage and peak current of each phase, by period',
        params,
        querystring: bucketsQuerySchema,
        response: { 200: phaseHistorySchema },
      },
    },
    async ({ userId, params: { id }, query }) => {
      const { meter, today } = await open(userId, id);
      return phaseHistoryOf(db, meter, query.granularity, bucketRangeOf(query, today));
    },
  );

  api.get(
    '/meters/:id/supply',
    {
      schema: {
        summary: 'Power cuts, time out of range and extremes of voltage',
        params,
        querystring: summaryQuerySchema,
        response: { 200: supplyReportSchema },
      },
    },
    async ({ userId, params: { id }, query }) => (await readSupply(userId, id, query)).report,
  );

  api.get(
    '/meters/:id/supply/page',
    {
      schema: {
        summary: 'The supply report as a page for the utility',
        params,
        querystring: summaryQuerySchema,
        response: reportResponse,
      },
    },
    async ({ userId, params: { id }, query }, reply) => {
      const { meter, report } = await readSupply(userId, id, query);
      return sendReport(reply, supplyPageOf(meter, report));
    },
  );
}
