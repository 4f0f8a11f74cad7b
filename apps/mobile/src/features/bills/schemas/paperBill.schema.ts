import type { PaperBill, PaperBillInput } from '@smart-meter/core/api/bills';
import * as z from 'zod';
import { toApiRange, type DateSpan } from '@/lib/dates';
import { isCredit, sizeOf } from '@/lib/figures';
import { entryOf, entryReader, isBlank, numberEntrySchema } from '@/lib/numberEntry';
import { spanOfCycle } from '../cycles';

export const paperBillFormSchema = (currency: string) =>
  z
    .object({
      span: z.object({ first: z.string(), last: z.string() }),
      /** A choice, as decimal keypads lack a minus. */
      balance: z.enum(['toPay', 'inCredit']),
      total: numberEntrySchema,
      importKWh: numberEntrySchema,
      exportKWh: numberEntrySchema,
      bankedKWh: numberEntrySchema,
      credit: numberEntrySchema,
    })
    .transform(({ span, balance, ...entries }, context): PaperBillInput => {
      const money = entryReader(entries, currency, context);
      const energy = entryReader(entries, '', context);
      const onlyCarries = !isBlank(entries.bankedKWh) || !isBlank(entries.credit);
      const total = money[onlyCarries ? 'optional' : 'required']('total', 'amount');
      return {
        ...toApiRange(span),
        total: balance === 'inCredit' && Number(total) > 0 ? `-${total}` : total,
        importKWh: energy.optional('importKWh', 'kWh'),
        exportKWh: energy.optional('exportKWh', 'kWh'),
        bankedKWh: energy.optional('bankedKWh', 'kWh'),
        credit: money.optional('credit', 'amount'),
      };
    });

export const paperDraftOf = (
  paper: PaperBill | undefined,
  likelySpan: DateSpan,
  currency: string,
): z.input<ReturnType<typeof paperBillFormSchema>> => ({
  span: paper ? spanOfCycle(paper) : likelySpan,
  balance: isCredit(paper?.total ?? '') ? 'inCredit' : 'toPay',
  total: entryOf(sizeOf(paper?.total ?? ''), currency),
  importKWh: entryOf(paper?.importKWh),
  exportKWh: entryOf(paper?.exportKWh),
  bankedKWh: entryOf(paper?.bankedKWh),
  credit: entryOf(paper?.credit, currency),
});
