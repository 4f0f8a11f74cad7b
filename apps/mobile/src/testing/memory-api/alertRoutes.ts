import {
  alertEventsQuerySchema,
  alertRuleChangeSchema,
  deviceTokenSchema,
  markReadSchema,
  newAlertRuleSchema,
  THRESHOLD_USE,
} from '@smart-meter/core/api/alerts';
import { hasSolar } from '@smart-meter/core/meter';
import { nextId, ownMeter, owns, parse, refuse, type Call, type Handlers } from './state';

const ownRules = (call: Call) => call.state.rules.filter(({ meterId }) => owns(call, meterId));
const ownRule = (call: Call) =>
  ownRules(call).find(({ id }) => id === call.id) ?? refuse('not_found');
const ownEvents = (call: Call) => call.state.events.filter(({ meterId }) => owns(call, meterId));

function checkedRule(call: Call, input: unknown) {
  const rule = parse(newAlertRuleSchema, input);
  const meter = ownMeter(call, rule.meterId);
  if (rule.kind === 'solar_below_expected' && !hasSolar(meter.kind)) refuse('invalid_input');
  return {
    ...rule,
    thresholdW: THRESHOLD_USE[rule.kind] === 'none' ? null : (rule.thresholdW ?? null),
  };
}

export const alertRoutes: Handlers = {
  'GET /alert-rules': ownRules,
  'POST /alert-rules': (call) => {
    const rule = { ...checkedRule(call, call.body), id: nextId(call.state, 'rule') };
    call.state.rules.push(rule);
    return rule;
  },
  'PATCH /alert-rules/:id': (call) => {
    const { id: _, ...changed } = { ...ownRule(call), ...parse(alertRuleChangeSchema, call.body) };
    return Object.assign(ownRule(call), checkedRule(call, changed));
  },
  'DELETE /alert-rules/:id': (call) => {
    call.state.rules.splice(call.state.rules.indexOf(ownRule(call)), 1);
  },
  'GET /alert-events': (call) =>
    ownEvents(call).slice(0, parse(alertEventsQuerySchema, call.query).limit),
  'POST /alert-events/read': (call) => {
    const { ids } = parse(markReadSchema, call.body);
    for (const event of ownEvents(call)) event.read ||= ids?.includes(event.id) ?? true;
  },
  'PUT /device-tokens': ({ state, body }) =>
    void state.deviceTokens.add(parse(deviceTokenSchema, body).token),
  'DELETE /device-tokens/:id': ({ state, id }) => void state.deviceTokens.delete(id),
};
