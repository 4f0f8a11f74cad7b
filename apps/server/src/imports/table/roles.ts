import { type ColumnRole, columnRoleSchema } from '@smart-meter/core/api/imports';
import type { Interview } from '../interview';
import { isPower } from '../units';
import type { Series } from './series';
import { namesPart, roleOf } from './vocabulary';

/** Of several series that name one quantity, those that make it up. Undefined if that is in doubt. */
function sourcesAmong(alike: Series[]) {
  const energies = alike.filter(({ unit }) => !unit || !isPower(unit));
  const candidates = energies.length > 0 ? energies : alike;
  const wholes = candidates.filter(({ meaning }) => !namesPart(meaning));
  if (wholes.length === 0) return candidates;
  const [whole] = wholes;
  const isTotal = candidates.length === 1 || /total|sum/i.test(whole?.meaning ?? '');
  return wholes.length === 1 && isTotal ? wholes : undefined;
}

/** What each series holds; undefined while that is asked. */
export function rolesOf(all: Series[], interview: Interview) {
  const named = new Map(all.map((series) => [series, roleOf(series.meaning)]));
  const having = (role: ColumnRole) => all.filter((series) => named.get(series) === role);
  const isNamed = (role: ColumnRole) => having(role).length > 0;

  const roles = new Map<Series, ColumnRole>(having('ignore').map((series) => [series, 'ignore']));
  const hasGrid = isNamed('import') && isNamed('export');
  for (const role of ['import', 'export', 'solar', 'consumption'] as const) {
    // A utility calls what it sells "usage" or "consumption".
    if (role === 'consumption' && !isNamed('import') && !(isNamed('solar') && isNamed('export')))
      continue;
    const sources = role === 'consumption' && hasGrid ? [] : sourcesAmong(having(role));
    if (!sources) continue;
    for (const series of having(role))
      roles.set(series, sources.includes(series) ? role : 'ignore');
  }

  const isComplete = hasGrid && isNamed('solar');
  return all.map((series, index) => {
    if (isComplete && !named.get(series)) return 'ignore';
    return (
      roles.get(series) ?? interview.ask('column', series.name, columnRoleSchema.options, index + 1)
    );
  });
}
