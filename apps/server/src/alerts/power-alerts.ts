import { SECOND_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { BatchQueue } from '../background/batch-queue';
import { SILENCE_MS, withAlerts } from './episodes';

const HOLD_MS = 30 * SECOND_MS;

/** An `import_above` or `export_above` rule, held in memory beside its meter's link. */
export interface PowerRule {
  readonly id: string;
  readonly meterId: string;
  /** 1 watches import, -1 export. */
  readonly sign: number;
  readonly thresholdW: number;
  /** Infinity while the power is not above the threshold. */
  aboveSince: number;
  announced: boolean;
  silentUntil: number;
}

/** An episode has lasted long enough, at `valueW`; or it is over, with null. */
interface EpisodeChange {
  rule: PowerRule;
  valueW: number | null;
}

export async function loadPowerRules(db: Db, meterIds: string[]) {
  const byMeter = new Map<string, PowerRule[]>();
  if (meterIds.length === 0) return byMeter;
  const rows = await db
    .selectFrom('alertRules')
    .select(['id', 'meterId', 'kind', 'thresholdW', 'episode', 'silentUntil'])
    .where('meterId', 'in', meterIds)
    .where('enabled', '=', 1)
    .where('kind', 'in', ['import_above', 'export_above'])
    .execute();
  for (const { id, meterId, kind, thresholdW, episode, silentUntil } of rows) {
    const rule: PowerRule = {
      id,
      meterId,
      sign: signOf(kind),
      thresholdW: thresholdW ?? 0,
      aboveSince: Infinity,
      announced: episode === 'announced',
      silentUntil,
    };
    byMeter.set(meterId, [...(byMeter.get(meterId) ?? []), rule]);
  }
  return byMeter;
}

const signOf = (kind: string) => (kind === 'export_above' ? -1 : 1);

/** Reloading a rule that has not changed must not restart its 30 seconds. */
export function carryOver(before: readonly PowerRule[], loaded: readonly PowerRule[]) {
  return loaded.map((rule) => {
    const same = before.find(
      ({ id, sign, thresholdW }) =>
        id === rule.id && sign === rule.sign && thresholdW === rule.thresholdW,
    );
    if (!same) return rule;
    same.announced = rule.announced;
    same.silentUntil = rule.silentUntil;
    return same;
  });
}

/**
 * Judges each reading in memory, and goes to the database only when an episode fires or ends.
 * The database has the last word: a change that fails there is undone by the link's next reload.
 */
export class PowerAlerts {
  private readonly changes = new BatchQueue<EpisodeChange>({
    size: 100,
    work: (changes) => this.record(changes),
    onError: (err) => this.context.log.error({ err }, 'could not record power alerts'),
  });

  constructor(private readonly context: ServerContext) {}

  /** `afterGap`: nothing is known of the time before this reading, so it counts for nothing. */
  observe(rules: readonly PowerRule[], at: number, grid: number[], afterGap: boolean) {
    let gridW = 0;
    for (const watts of grid) gridW += watts;
    for (const rule of rules) {
      const valueW = gridW * rule.sign;
      if (valueW <= rule.thresholdW) {
        rule.aboveSince = Infinity;
        if (rule.announced) this.changes.add({ rule, valueW: null });
        rule.announced = false;
      } else if (afterGap || at < rule.aboveSince) {
        rule.aboveSince = at;
      } else if (!rule.announced && at - rule.aboveSince >= HOLD_MS && at >= rule.silentUntil) {
        rule.announced = true;
        rule.silentUntil = at + SILENCE_MS;
        this.changes.add({ rule, valueW });
      }
    }
  }

  idle() {
    return this.changes.idle();
  }

  private record(changes: EpisodeChange[]) {
    const meterIds = changes.map(({ rule }) => rule.meterId);
    const ruleIds = changes.map(({ rule }) => rule.id);
    return withAlerts(this.context, meterIds, async (episodes) => {
      const rows = await episodes.enabledRules('id', ruleIds);
      for (const { rule, valueW } of changes) {
        const row = rows.find(({ id }) => id === rule.id);
        const { meterId, thresholdW, sign } = rule;
        const unchanged =
          row?.meterId === meterId && row.thresholdW === thresholdW && signOf(row.kind) === sign;
        if (!unchanged) continue;
        if (valueW === null) await episodes.end(row);
        else await episodes.announce(row, { thresholdW, valueW: Math.round(valueW) });
        rule.silentUntil = row.silentUntil;
      }
    });
  }
}
