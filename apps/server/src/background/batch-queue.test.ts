import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { BatchQueue } from './batch-queue';

test('a change that comes during its own batch is not lost, and batches never overlap', async () => {
  const steps: string[] = [];
  const queue: BatchQueue<string> = new BatchQueue({
    size: 2,
    async work(items) {
      if (steps.push(items.join('')) === 1) queue.add('a');
      await nextTurn();
      steps.push('done');
    },
    onError: (error) => expect.unreachable(String(error)),
  });
  await queue.addAll(['a', 'b', 'a', 'c']);
  expect(steps).toEqual(['ab', 'done', 'ca', 'done']);
});

test('a failed batch does not stop the next', async () => {
  const failed: string[] = [];
  const queue = new BatchQueue<string>({
    size: 1,
    work: () => Promise.reject(new Error('down')),
    onError: (_error, items) => failed.push(...items),
  });
  await queue.addAll(['a', 'b']);
  expect(failed).toEqual(['a', 'b']);
});
