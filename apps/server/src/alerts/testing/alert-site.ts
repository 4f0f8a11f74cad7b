import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AlertKind } from '@smart-meter/core/api/alerts';
import { expect, vi } from 'vitest';
import { startSite } from '../../sockets/testing/links';
import { BatchQueue } from '../../background/batch-queue';

/** A connected meter with one enabled rule, which its link has loaded. */
export async function startAlertSite(kind: AlertKind, thresholdW?: number) {
  const added = vi.spyOn(BatchQueue.prototype, 'add');
  const site = await startSite();
  const { user, meter } = site;

  /** Waits for the work that the server does in the background, so that a lack of events counts. */
  async function settle() {
    for (let seen = -1; seen !== added.mock.contexts.length; await nextTurn()) {
      seen = added.mock.contexts.length;
      const queues = new Set(added.mock.contexts as BatchQueue<unknown>[]);
      await Promise.all([...queues].map((queue) => queue.idle()));
    }
  }

  const created = await user.post('/alert-rules', {
    meterId: meter.id,
    kind,
    thresholdW,
    enabled: true,
  });
  expect(created.status).toBe(201);
  await settle();

  return {
    ...site,
    rule: created.body,
    settle,
    async events() {
      await settle();
      return (await user.get('/alert-events')).body;
    },
    async state() {
      await settle();
      return (await user.get(`/meters/${meter.id}`)).body.state;
    },
  };
}
