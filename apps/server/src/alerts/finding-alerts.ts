import { severityOf, type FindingKind } from '@smart-meter/core/health/kinds';
import { healthOf } from '../meters/site';
import { implyRules } from './all-meters';
import type { Episodes } from './episodes';
import type { AlertRuleRow } from './tables';

/** A silent rule keeps the worst finding that came meanwhile, for when its silence ends. */
export async function announceFinding(
  episodes: Episodes,
  meterId: string,
  findingKind: FindingKind,
) {
  await implyRules(episodes, [meterId], 'new_finding');
  for (const rule of await episodes.enabledRules('meterId', [meterId])) {
    if (rule.kind !== 'new_finding') continue;
    const waiting =
      rule.episode === 'waiting' && (await isStillNews(episodes, rule)) && rule.findingKind;
    if (waiting && severityOf(waiting) > severityOf(findingKind)) continue;
    await episodes.change(rule, { episode: 'waiting', findingKind });
    await episodes.announce(rule);
  }
}

/** A finding that came and went within the silence is not announced. A power cut is always over. */
export async function isStillNews({ tx }: Episodes, { meterId, findingKind }: AlertRuleRow) {
  if (!findingKind || findingKind === 'power_cut') return true;
  const meter = await tx
    .selectFrom('meters')
    .select(['health', 'kind'])
    .where('id', '=', meterId)
    .executeTakeFirstOrThrow();
  return healthOf(meter).attention.includes(findingKind);
}
