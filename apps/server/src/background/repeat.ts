import type { ServerContext } from '../context';

/**
 * Runs `job` now and at each interval, never twice at once, and logs its failures.
 * Returns the function that stops it, which waits for a run in progress.
 */
export function repeat(
  context: ServerContext,
  intervalMs: number,
  job: (context: ServerContext) => Promise<unknown>,
) {
  let latest: Promise<unknown> = Promise.resolve();
  let queued = false;
  function run() {
    if (queued) return latest;
    queued = true;
    return (latest = latest
      .then(() => {
        queued = false;
        return job(context);
      })
      .catch((err: unknown) => context.log.error({ err, job: job.name }, 'a periodic job failed')));
  }
  void run();
  const stop = context.clock.every(intervalMs, run);
  const stopAndWait = () => {
    stop();
    return latest;
  };
  return Object.assign(stopAndWait, { runNow: run });
}
