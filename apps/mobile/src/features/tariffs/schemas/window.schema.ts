import type { TariffWindow } from '@smart-meter/core/api/tariffs';
import { findWindowProblems } from '@smart-meter/core/tariff/windows';
import * as z from 'zod';
import { weekdayText } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { windowTimesText } from '../week';
import { entryReader, numberEntrySchema } from '@/lib/numberEntry';

/** `others` are the tariff's remaining windows, which this one may not overlap. */
export const windowFormSchema = (currency: string, others: readonly TariffWindow[]) =>
  z
    .object({
      days: z.array(z.int()),
      from: z.string(),
      to: z.string(),
      importPrice: numberEntrySchema,
      exportPrice: numberEntrySchema,
    })
    .transform(({ days, from, to, ...entries }, context): TariffWindow => {
      const report = (name: string, message: string) =>
        context.addIssue({ code: 'custom', path: [name], message });
      const [problem] = findWindowProblems([...others, { days, from, to }]);
      if (problem?.kind === 'no_days') report('days', i18n.t('tariffs:window.noDays'));
      if (problem?.kind === 'empty') report('to', i18n.t('tariffs:window.empty'));
      if (problem?.kind === 'overlap') {
        const other = windowTimesText(others[problem.other] ?? { from, to });
        report(
          'to',
          i18n.t('tariffs:window.overlap', { other, day: weekdayText(problem.day, 'weekday') }),
        );
      }
      const read = entryReader(entries, currency, context);
      return {
        days,
        from,
        to,
        importPrice: read.required('importPrice', 'price'),
        exportPrice: read.required('exportPrice', 'price'),
      };
    });
export type WindowDraft = z.input<ReturnType<typeof windowFormSchema>>;
