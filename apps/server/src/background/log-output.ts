import type { Writable } from 'node:stream';
import type { DestinationStream } from 'pino';
import { Counter, type Registry } from 'prom-client';

const MAX_UNWRITTEN_BYTES = 4 * 1024 * 1024;

/**
 * Drops and counts the lines that a full disk or a stalled reader does not take. Pino's own output
 * would try again for ever, and stop the server with it.
 */
export function lossyLogOutput(stream: Writable, metrics: Registry): DestinationStream {
  const lost = new Counter({
    name: 'smart_meter_lost_log_lines_total',
    help: 'Log lines that could not be written',
    registers: [metrics],
  });
  stream.on('error', () => {});
  return {
    write(line) {
      if (stream.writableLength > MAX_UNWRITTEN_BYTES) lost.inc();
      else stream.write(line, (error) => error && lost.inc());
    },
  };
}
