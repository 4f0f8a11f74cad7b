import { type ColumnRole, columnRoleSchema } from '@smart-meter/core/api/imports';
import type { Interview } from '../interview';
import { isPower } from '../units';
import type { Series } from './series';
import { familyOf, isReturnOf, namesTotal, roleOf } from './vocabulary';

/** Of several series that name one quantity, those that make it up. Undefined if that is in doubt. */
function sourcesAmong(alike: Series[]) {
  const energies = alike.filter(({ unit }) => !unit || !isPower(unit));
  const candidates = energies.length > 0 ? energies : alike;
  const families = new Set(candidates.map(({ meaning }) => familyOf(meaning)));
  if (candidates.length <= 1 || (families.size === 1 && !families.has(undefined)))
    return candidates;
  const totals = candidates.filter(({ meaning }) => namesTotal(meaning));
  const parts = candidates.filter((each) => !totals.includes(each));
  // Beside a lone "Day yield", "Total yield" is the lifetime's, and no sum of parts.
  const isSum = parts.length > 1 && parts.every(({ meaning }) => familyOf(meaning));
  return totals.length === 1 && isSum ? totals : undefined;
}

function namedRoleOf({ meaning }: Series, all: Series[]) {
  const isBought = all.some((other) => isReturnOf(other.meaning, meaning));
  return roleOf(meaning) ?? (isBought ? 'import' : undefined);
}

/** What each series holds; undefined while that is asked. */
export function rolesOf(all: Series[], interview: Interview) {
  const named = new Map(all.map((series) => [series, namedRoleOf(series, all)]));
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
  const ask = (series: Series) =>
    interview.ask('column', series.name, columnRoleSchema.options, all.indexOf(series) + 1);
  const told = all.map((series, index) => {
    if (interview.hasAnswer('column', index + 1)) return ask(series);
    return roles.get(series) ?? (isComplete && !named.get(series) ? 'ignore' : ask(series));
  });
  // A utility that calls import "consumption" may well call export "generation".
  const isUtilitys =
    !told.includes('export') &&
    all.some((series, index) => named.get(series) === 'consumption' && told[index] === 'import');
  return all.map((series, index) =>
    isUtilitys && told[index] === 'solar' ? ask(series) : told[index],
  );
}
