import type { Kysely } from 'kysely';

// Finds the register jumps that earlier versions counted, in the quarter-hours that they stored.
// Formats and limits are written out here, so that no later change can alter what this does.

const QUARTER_MS = 900_000;
const DAY_QUARTERS = 96;
const QUARTER_BYTES = 10;
const [HAS_DATA, IS_SPREAD, IS_GUESSED] = [1, 4, 128];
/** 100 kW and 2 MW, for a quarter-hour. */
const [ALWAYS_BELIEVED_WH, BELIEVED_AT_FIRST_WH] = [25_000, 500_000];
const PEAK_DECAY = 0.5 ** (1 / (90 * DAY_QUARTERS));
const REGISTERS = [0, 1, 2];

interface Stored {
  energyLedgers: { meterId: string; ledger: string | null };
  energyDays: { meterId: string; day: number; quarters: Buffer };
  energyMonths: { meterId: string };
  energySetAside: Record<string, string | number>;
}

interface OldLedger {
  anchor: Record<'ts' | 'epoch' | 'importWh' | 'exportWh' | 'solarWh', number>;
  carry: number[];
}

/** One meter's stored days, end to end. */
class Quarters {
  readonly bytes: Buffer;
  readonly changedDays = new Set<number>();

  constructor(
    readonly firstDay: number,
    days: Stored['energyDays'][],
  ) {
    const dayCount = (days.at(-1)?.day ?? firstDay) - firstDay + 1;
    this.bytes = Buffer.alloc(dayCount * DAY_QUARTERS * QUARTER_BYTES);
    for (const { day, quarters } of days) quarters.copy(this.day(day));
  }

  day(day: number) {
    const start = this.positionOf(day * DAY_QUARTERS);
    return this.bytes.subarray(start, start + DAY_QUARTERS * QUARTER_BYTES);
  }

  flags(quarter: number) {
    return this.bytes[this.positionOf(quarter) + 9] ?? 0;
  }

  wh(quarter: number, register: number) {
    return this.flags(quarter)
      ? this.bytes.readUIntLE(this.positionOf(quarter) + 3 * register, 3)
      : 0;
  }

  mostWh(quarter: number) {
    return Math.max(this.wh(quarter, 0), this.wh(quarter, 1), this.wh(quarter, 2));
  }

  /** Where the step ends that this quarter-hour begins: a spread one gives each the same share. */
  endOfStep(start: number) {
    const isShare = (quarter: number) =>
      this.flags(quarter) & IS_SPREAD && Math.abs(this.mostWh(quarter) - this.mostWh(start)) <= 1;
    let end = start + 1;
    if (isShare(start)) while (isShare(end)) end++;
    return end;
  }

  estimate(quarter: number, register: number, wh: number, flags: number) {
    const position = this.positionOf(quarter);
    this.bytes.writeUIntLE(wh, position + 3 * register, 3);
    this.bytes[position + 9] = this.flags(quarter) | IS_SPREAD | flags;
    this.changedDays.add(Math.floor(quarter / DAY_QUARTERS));
  }

  private positionOf(quarter: number) {
    return (quarter - this.firstDay * DAY_QUARTERS) * QUARTER_BYTES;
  }
}

/** Gives what it set aside, and what the site was seen to do up to `until`. */
function repair(quarters: Quarters, until: number) {
  const setAside = [];
  let [steps, peakWh, meanWh, seen, lastMoved] = [0, 0, 0, 0, -1];
  let stillSince: number | undefined;
  for (let start = quarters.firstDay * DAY_QUARTERS, end; start < until; start = end) {
    end = Math.min(until, quarters.endOfStep(start));
    const mostWh = quarters.mostWh(start);
    const isKnown = steps >= 3 || quarters.mostWh(end) > 0;
    const highestWh = Math.max(peakWh, quarters.mostWh(end));
    const limitWh = Math.max(isKnown ? ALWAYS_BELIEVED_WH : BELIEVED_AT_FIRST_WH, 3 * highestWh);

    if (mostWh > limitWh) {
      const length = end - (stillSince ?? start);
      const evenWh = (mostWh * (end - start)) / length;
      if (stillSince !== undefined && evenWh >= meanWh / 3 && evenWh <= 2 * peakWh) {
        spread(quarters, stillSince, end);
      } else {
        const guess = (register: number) => quarters.wh(lastMoved, register);
        setAside.push(takeOut(quarters, start, end, limitWh, guess));
      }
    } else if (mostWh > 0) {
      [steps, lastMoved] = [steps + 1, start];
      peakWh = Math.max(mostWh, peakWh * PEAK_DECAY ** (end - start));
      seen = Math.min(seen + 1, 2 * DAY_QUARTERS);
      meanWh += (mostWh - meanWh) / seen;
    }
    const isStill = mostWh === 0 && quarters.flags(start) === HAS_DATA;
    // Registers that stand still after a fall have not missed what they then jump by.
    const mayBegin = quarters.flags(start - 1) === HAS_DATA && quarters.mostWh(start - 1) > 0;
    stillSince = isStill ? (stillSince ?? (mayBegin ? start : undefined)) : undefined;
  }

  const [importWh, exportWh, solarWh] = REGISTERS.map((each) => 4 * quarters.wh(until - 1, each));
  const habits = {
    steps: Math.min(steps, 3),
    peakW: 4 * peakWh,
    meanW: 4 * meanWh,
    meanMs: seen * QUARTER_MS,
    lastW: { importWh, exportWh, solarWh },
  };
  return { setAside, habits };
}

function spread(quarters: Quarters, start: number, end: number) {
  for (const register of REGISTERS) {
    let totalWh = 0;
    for (let quarter = start; quarter < end; quarter++) totalWh += quarters.wh(quarter, register);
    const upTo = (quarter: number) => Math.floor((totalWh * (quarter - start)) / (end - start));
    for (let quarter = start; quarter < end; quarter++) {
      quarters.estimate(quarter, register, upTo(quarter + 1) - upTo(quarter), 0);
    }
  }
}

function takeOut(
  quarters: Quarters,
  start: number,
  end: number,
  limitWh: number,
  guess: (register: number) => number,
) {
  const [importWh = 0, exportWh = 0, solarWh = 0] = REGISTERS.map((register) => {
    if (quarters.wh(start, register) <= limitWh) return 0;
    let excessWh = 0;
    for (let quarter = start; quarter < end; quarter++) {
      excessWh += quarters.wh(quarter, register) - guess(register);
      quarters.estimate(quarter, register, guess(register), IS_GUESSED);
    }
    return excessWh;
  });
  return { fromMs: start * QUARTER_MS, toMs: end * QUARTER_MS, importWh, exportWh, solarWh };
}

/** The latest leap in time, if it is longer than all that follows: a wrong clock may have made it. */
function lastLeap(quarters: Quarters, until: number, { anchor, carry }: OldLedger) {
  let leap: [start: number, end: number] | undefined;
  for (let start = quarters.firstDay * DAY_QUARTERS, end; start < until; start = end) {
    end = Math.min(until, quarters.endOfStep(start));
    if (end - start > Math.max(DAY_QUARTERS, until - end)) leap = [start, end];
  }
  if (!leap) return undefined;
  const [start, end] = leap;
  const [importWh, exportWh, solarWh] = [anchor.importWh, anchor.exportWh, anchor.solarWh].map(
    (registerWh, register) => {
      let earlierWh = registerWh - (carry[register] ?? 0);
      for (let quarter = start; quarter < until; quarter++)
        earlierWh -= quarters.wh(quarter, register);
      return earlierWh;
    },
  );
  const before = { ts: start * QUARTER_MS, epoch: anchor.epoch, importWh, exportWh, solarWh };
  return { before, untilMs: end * QUARTER_MS };
}

export async function repairStoredHistory(anyDb: Kysely<unknown>) {
  const db = anyDb as Kysely<Stored>;
  for (const { meterId, ledger } of await db.selectFrom('energyLedgers').selectAll().execute()) {
    if (!ledger) continue;
    const old = JSON.parse(ledger) as OldLedger;
    const ofMeter = ['meterId', '=', meterId] as const;
    const days = await db
      .selectFrom('energyDays')
      .selectAll()
      .where(...ofMeter)
      .orderBy('day')
      .execute();
    const until = Math.floor(old.anchor.ts / QUARTER_MS);
    const quarters = new Quarters(days[0]?.day ?? Math.floor(until / DAY_QUARTERS), days);
    const leap = lastLeap(quarters, until, old);
    const { setAside, habits } = repair(quarters, until);
    const from = { anchor: leap?.before, carry: [0, 0, 0, 0], habits };
    const silence = leap && { from, untilMs: leap.untilMs };

    const upgraded = JSON.stringify({ ...old, habits, departures: [], silence });
    await db
      .updateTable('energyLedgers')
      .set({ ledger: upgraded })
      .where(...ofMeter)
      .execute();
    for (const day of quarters.changedDays) {
      const change = db.updateTable('energyDays').set({ quarters: quarters.day(day) });
      await change
        .where(...ofMeter)
        .where('day', '=', day)
        .execute();
    }
    for (const row of setAside) {
      await db
        .insertInto('energySetAside')
        .values({ meterId, cause: 'jump', isCounted: 0, ...row })
        .execute();
    }
  }
  // Each is made again when it is first asked for.
  await db.deleteFrom('energyMonths').execute();
}
