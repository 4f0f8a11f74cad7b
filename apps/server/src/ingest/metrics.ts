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
    droppedEntries: new Counter({
      name: 'smart_meter_dropped_entries_total',
      help: 'Log entries that were acknowledged and added nothing to a history',
      labelNames: ['reason'],
      registers,
    }),
    droppedFields: new Counter({
      name: 'smart_meter_dropped_fields_total',
      help: 'Fields that were left out of readings whose watts were sound',
      labelNames: ['field'],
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
