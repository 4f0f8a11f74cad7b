import type { Reading } from '@smart-meter/core/link/meter-link';
import type * as z from 'zod';

const REGISTERS = ['epoch', 'importWh', 'exportWh', 'solarWh'];
const WATTS = ['grid', 'solar'];

/**
 * The reading without its damaged fields, if its watts are sound. `isOnlyNulls` says that the meter
 * broke no rule: it only could not measure something.
 */
export function salvageReading(
  schema: z.ZodType<Reading>,
  message: Record<string, unknown>,
  issues: readonly z.core.$ZodIssue[],
) {
  const fields = new Set(issues.map(({ path }) => String(path[0])));
  if (WATTS.some((field) => fields.has(field))) return undefined;
  const mended = { ...message };
  for (const field of fields)
    mended[field] = field === 'ts' || REGISTERS.includes(field) ? 0 : undefined;
  const { data: reading } = schema.safeParse(mended);
  if (!reading) return undefined;
  // No entry has this epoch, so such registers are never counted.
  if (REGISTERS.some((field) => fields.has(field))) reading.epoch = -1;
  const isOnlyNulls = [...fields].every((field) => [message[field]].flat().includes(null));
  return { reading, fields, isOnlyNulls };
}
