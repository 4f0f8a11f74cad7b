import * as z from 'zod';
import { i18n } from '@/lib/i18n';
import { entryOf, entryReader, numberEntrySchema } from '@/lib/numberEntry';
import { batterySchema } from '@smart-meter/core/api/what-if';
import type { BatteryQuote } from '../batteries';

export const quoteFormSchema = (currency: string) =>
  z
    .object({
      costPerKWh: numberEntrySchema,
      installation: numberEntrySchema,
      roundTripPercent: numberEntrySchema,
      capacityKWh: numberEntrySchema,
      powerKW: numberEntrySchema,
    })
    .transform((entries, context): BatteryQuote => {
      const money = entryReader(entries, currency, context);
      const plain = entryReader(entries, '', context);
      const quote = {
        costPerKWh: money.optional('costPerKWh', 'amount'),
        installation: money.optional('installation', 'amount'),
        roundTripPercent: plain.required('roundTripPercent', 'percent'),
        capacityKWh: plain.optional('capacityKWh', 'kWh'),
        powerKW: plain.optional('powerKW', 'kW'),
      };
      const refuse = (name: keyof BatteryQuote, message: string) =>
        context.addIssue({ code: 'custom', path: [name], message });
      if (Number(quote.roundTripPercent) <= 1)
        refuse('roundTripPercent', i18n.t('whatIf:quote.notPercent'));
      for (const name of ['capacityKWh', 'powerKW'] as const) {
        const fits = batterySchema.shape[name].safeParse(Number(quote[name])).success;
        if (!fits) refuse(name, i18n.t('whatIf:quote.tooLarge'));
      }
      return quote;
    });

export const quoteDraftOf = (quote: BatteryQuote, currency: string) => ({
  costPerKWh: entryOf(quote.costPerKWh, currency),
  installation: entryOf(quote.installation, currency),
  roundTripPercent: entryOf(quote.roundTripPercent),
  capacityKWh: entryOf(quote.capacityKWh),
  powerKW: entryOf(quote.powerKW),
});
