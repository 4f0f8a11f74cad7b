import { Counter, Gauge, type Registry } from 'prom-client';

export type IngestCounts = ReturnType<typeof countIngest>;

export function countIngest(registry: Registry, connectedMeters: () => number) {
  const registers = [registry];
  const counts = {
    /** A plain number, moved into its counter when that is scraped. */
    readings: 0,
    refused: new Counter({
      name: 'smart_meter_refused_messages_total',
      help: 'Messages of meters that were answered with an error',
      labelNames: ['code'],
      registers,
    }),
  };
  new Counter({
    name: 'smart_meter_readings_total',
    help: 'Valid readings received',
    registers,
    collect() {
      this.inc(counts.readings);
      counts.readings = 0;
    },
  });
  new Gauge({
    name: 'smart_meter_connected_meters',
    help: 'Open meter links on this node',
    registers,
    collect() {
      this.set(connectedMeters());
    },
  });
  return counts;
}
