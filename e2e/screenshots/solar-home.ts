import { DAY_MS } from '@smart-meter/core/clock';
import { TIME_OF_USE } from '../support/money';
import type { TestSite } from '../../harness/test-site';

export const JUNE_AFTERNOON = '2026-06-18T14:20:00Z';

/** A priced solar meter whose history ends on `JUNE_AFTERNOON`. */
export const addSolarHome = (site: TestSite, historyDays: number) =>
  site.addMeter({
    channels: 6,
    name: 'Home',
    serial: 'SM-000123',
    historyFrom: Date.parse(JUNE_AFTERNOON) - historyDays * DAY_MS,
    tariff: TIME_OF_USE,
  });
