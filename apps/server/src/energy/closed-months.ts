import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { BatchQueue } from '../background/batch-queue';
import { monthOf } from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import type { LogChange, LogListener } from '../history/log-writer';
import { MeterHistory } from './meter-history';

/**
 * Rolls a month up as its last entry is settled. A whole fleet does so at once, so meters take
 * turns. Each one's acknowledgement waits, which keeps a back-fill from running ahead.
 */
export function rollUpClosedMonths(context: ServerContext): LogListener {
  const queue = new BatchQueue<{ change: LogChange; done(): void }>({
    size: 1,
    async work(items) {
      for (const { change, done } of items) {
        await MeterHistory.rollUp(context, change.meter.id, change.start * QUARTER_HOUR_MS);
        done();
      }
    },
    onError: (_, items) => items.forEach(({ done }) => done()),
  });
  return {
    afterCommit: (change) =>
      closesMonth(change) ? new Promise<void>((done) => queue.add({ change, done })) : undefined,
  };
}

function closesMonth({ meter, start, settledUntil }: LogChange) {
  const calendar = calendarOf(meter.timezone);
  const monthAt = (quarter: number) => monthOf(calendar.dayAt(quarter * QUARTER_HOUR_MS));
  return monthAt(settledUntil) > monthAt(start);
}
