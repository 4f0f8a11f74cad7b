const SIGNALS = ['SIGINT', 'SIGTERM'] as const;
const SHUTDOWN_LIMIT_MS = 20_000;

/**
 * Resolves at the first SIGINT or SIGTERM. Later ones are ignored, because npm passes a terminal's
 * Ctrl-C on a second time; a shutdown that hangs is ended by a deadline instead.
 */
export async function stopRequested() {
  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    for (const name of SIGNALS) process.on(name, resolve);
  });
  setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
  return signal;
}
