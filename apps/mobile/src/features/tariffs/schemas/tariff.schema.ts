import type { Meter } from '@smart-meter/core/api/meters';
import { tariffWindowSchema, type Tariff } from '@smart-meter/core/api/tariffs';
import { hasSolar } from '@smart-meter/core/meter';
import { currencySchema } from '@smart-meter/core/money/currencies';
import * as z from 'zod';
import { entryOf, entryReader, numberEntrySchema } from '@/lib/numberEntry';

export const tariffFormSchema = z
  .object({
    currency: currencySchema,
    importPrice: numberEntrySchema,
    exportPrice: numberEntrySchema,
    standingCharge: numberEntrySchema,
    windows: z.array(tariffWindowSchema),
  })
  .transform(({ currency, windows, ...entries }, context) => {
    const read = entryReader(entries, currency, context);
    return {
      currency,
      importPrice: read.required('importPrice', 'price'),
      exportPrice: read.required('exportPrice', 'price'),
      standingChargePerDay: read.optional('standingCharge', 'dailyCharge') ?? '0',
      windows,
    };
  });
export type TariffDraft = z.input<typeof tariffFormSchema>;
export type TariffPrices = z.output<typeof tariffFormSchema>;

/** Fills the form from a stored tariff, or else with the user's own currency. */
export function draftOf(
  meter: Meter,
  tariff: Tariff | undefined,
  userCurrency: string,
): TariffDraft {
  const currency = tariff?.currency ?? userCurrency;
  const canExport = hasSolar(meter.kind) || meter.unmeteredSolar;
  const standingCharge =
    Number(tariff?.standingChargePerDay) > 0 ? tariff?.standingChargePerDay : null;
  return {
    currency,
    importPrice: entryOf(tariff?.importPrice, currency),
    exportPrice: entryOf(tariff?.exportPrice ?? (canExport ? null : '0'), currency),
    standingCharge: entryOf(standingCharge, currency),
    windows: tariff?.windows ?? [],
  };
}
