import type { SimulatedMeter } from '@smart-meter/simulator/meter/simulated-meter';

const OLDER = 'they are older than its history allows; `smart-meter import` takes such data';
const CAUSES: Record<string, string> = {
  no_owner: 'the meter has no owner',
  before_history: OLDER,
  out_of_order: OLDER,
  in_future: 'they are ahead of the server’s clock',
};

/** Gives the check that fails if the server has left out entries, since the totals are then not its own. */
export function watchDrops(meters: SimulatedMeter[]) {
  const counts = new Map<string, number>();
  for (const meter of meters) {
    meter.on('acknowledged', (_, dropped = {}) => {
      for (const [reason, count] of Object.entries(dropped)) {
        const cause = CAUSES[reason] ?? reason;
        counts.set(cause, (counts.get(cause) ?? 0) + count);
      }
    });
  }
  return () => {
    const lines = [...counts].map(([cause, count]) => `${count} log entries, because ${cause}`);
    if (lines.length > 0) throw new Error(`the server did not store ${lines.join('; and ')}`);
  };
}
