import { type ImportUnit, importUnitSchema } from '@smart-meter/core/api/imports';

/** In Wh, or in W. */
export const UNIT_SIZE: Record<ImportUnit, number> = { Wh: 1, kWh: 1e3, MWh: 1e6, W: 1, kW: 1e3 };

export const isPower = (unit: ImportUnit) => !unit.endsWith('h');

/** The unit that a text such as `Import (kWh)`, `grid_w` or `solarWh` names, if it names one only. */
export function unitIn(text: string) {
  const spaced = text
    .normalize('NFKC')
    .replace(/(?<=[a-z]{2})([KM]?Wh?)\b/g, ' $1')
    .toLowerCase()
    .replace(/(?:(k)ilo|(m)ega)?watts?(?:[ _-]?(h)ours?)?/g, '$1$2w$3')
    .replace(
      /(?<![a-z])([km]?)[ _-]?w[ _-]?(h?)(?![a-z])/g,
      (_, size, hours) => ` ${size}w${hours}`,
    );
  const named = new Set(spaced.match(/(?<![a-z])[km]?wh?(?![a-z])/g));
  if (named.size !== 1) return undefined;
  return importUnitSchema.options.find((unit) => named.has(unit.toLowerCase()));
}
