import type { Bus } from '../bus/bus';
import type { Api } from '../http/api';

/**
 * After every write that succeeds, tells open phones where to look again: those of everyone who has
 * the meter for a route under `/meters/:id/`, and else the caller's.
 */
export function announceWrites(api: Api, bus: Bus) {
  // Not `onResponse`, which may never come for a caller who has gone.
  api.addHook('onSend', async ({ method, routeOptions, params, userId }, { statusCode }) => {
    const { url = '', config } = routeOptions;
    if (method === 'GET' || method === 'HEAD' || config.writesNothing || statusCode >= 300) return;
    const [, root = '', parameter, part] = url.split('/');
    if (root !== 'meters' || parameter !== ':id') bus.publish('changed', { userId, what: root });
    // A change of the meter itself is announced by `announceChange`.
    else if (part) {
      const { id: meterId } = params as { id: string };
      bus.publish('changed', { meterId, what: part, ...(config.isPrivate && { userId }) });
    }
  });
}
