import { tariffInputSchema, type Tariff } from '@smart-meter/core/api/tariffs';
import { ownMeter, parse, refuse, type Handlers } from './state';

const today = () => new Date().toISOString().slice(0, 10);

/** A meter has one tariff here, and no readings: a test that needs more scripts the answer. */
export const historyRoutes: Handlers = {
  'GET /meters/:id/tariff': (call) =>
    call.state.tariffs.get(ownMeter(call).id) ?? refuse('not_found'),
  'GET /meters/:id/tariffs': (call) => [call.state.tariffs.get(ownMeter(call).id)].filter(Boolean),
  'PUT /meters/:id/tariff': (call) => {
    const { replaces: _, ...input } = parse(tariffInputSchema, call.body);
    const tariff: Tariff = {
      meterId: ownMeter(call).id,
      standingChargePerDay: '0',
      windows: [],
      effectiveFrom: today(),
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
