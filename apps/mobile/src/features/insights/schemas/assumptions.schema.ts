import * as z from 'zod';
import { entryReader, numberEntrySchema } from '@/lib/numberEntry';
import { i18n } from '@/lib/i18n';

export const paybackFormSchema = (currency: string) =>
  z
    .object({ systemCost: numberEntrySchema, savedBefore: numberEntrySchema })
    .transform((entries, context) => {
      const read = entryReader(entries, currency, context);
      const systemCost = read.required('systemCost', 'amount');
      if (systemCost === '0') {
        context.addIssue({
          code: 'custom',
          path: ['systemCost'],
          message: i18n.t('insights:payback.zeroCost'),
        });
      }
      return { systemCost, savedBefore: read.optional('savedBefore', 'amount') };
    });

export const co2FormSchema = z
  .object({ factor: numberEntrySchema })
  .transform((entries, context) => ({
    co2GramsPerKWh: Number(entryReader(entries, '', context).required('factor', 'co2Factor')),
  }));
