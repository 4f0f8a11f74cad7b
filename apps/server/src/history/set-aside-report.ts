import { Counter } from 'prom-client';
import type { ServerContext } from '../context';
import type { LogListener } from './log-writer';

/** Shows the operator each step that the ledger doubts. */
export function reportSetAside({ log, metrics }: ServerContext): LogListener {
  const steps = new Counter({
    name: 'smart_meter_set_aside_steps_total',
    help: 'Register steps whose energy was doubted and set aside',
    registers: [metrics],
  });
  return {
    afterCommit({ meter, setAside }) {
      const [first] = setAside;
      if (!first) return undefined;
      steps.inc(setAside.length);
      log.warn({ serial: meter.serial, steps: setAside.length, first }, 'energy set aside');
      return undefined;
    },
  };
}
