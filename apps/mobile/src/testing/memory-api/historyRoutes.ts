import { bucketsQuerySchema } from '@smart-meter/core/api/energy';
import { tariffInputSchema, type Tariff } from '@smart-meter/core/api/tariffs';
import { NO_RULES } from '@smart-meter/core/tariff/terms';
import { bucketsWithoutReadings, insightsWithoutReadings } from './noReadings';
import { ownMeter, parse, refuse, type Handlers } from './state';

/** A meter has one tariff here, and no readings: a test that needs more scripts the answer. */
export const historyRoutes: Handlers = {
  'GET /meters/:id/buckets': (call) =>
    bucketsWithoutReadings(call, parse(bucketsQuerySchema, call.query)),
  'GET /meters/:id/insights': insightsWithoutReadings,
  'GET /meters/:id/tariff': (call) =>
    call.state.tariffs.get(ownMeter(call).id) ?? refuse('not_found'),
  'GET /meters/:id/tariffs': (call) => [call.state.tariffs.get(ownMeter(call).id)].filter(Boolean),
  'PUT /meters/:id/tariff': (call) => {
    const { replaces: _, ...input } = parse(tariffInputSchema, call.body);
    const tariff: Tariff = {
      meterId: ownMeter(call).id,
      standingChargePerDay: '0',
      windows: [],
      ...NO_RULES,
      effectiveFrom: new Date().toISOString().slice(0, 10),
      ...input,
      effectiveTo: null,
      status: 'current',
      needsConfirmation: false,
      updatedAt: new Date().toISOString(),
    };
    call.state.tariffs.set(call.id, tariff);
    return tariff;
  },
};
