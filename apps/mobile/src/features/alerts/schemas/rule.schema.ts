import * as z from 'zod';
import {
  alertKindSchema,
  MAX_THRESHOLD_W,
  THRESHOLD_USE,
  thresholdWSchema,
} from '@smart-meter/core/api/alerts';
import { readTypedNumber } from '@smart-meter/core/money/typed-number';
import { i18n } from '@/lib/i18n';
import { phoneLocale } from '@/lib/locale';
import { formatWatts } from '../wording';

/** The watts that were typed, or what is wrong with them. */
function readThreshold(text: string): number | string {
  const [, number = '', kilo] = /^(.*?)\s*(?:(k)(?:w|ilowatts?)?|w|watts?)?\s*$/is.exec(text) ?? [];
  const typed = readTypedNumber(number, phoneLocale());
  const watts = (value: string) => Number(kilo ? `${value}e3` : value);
  if (typed.kind === 'invalid') return i18n.t(`alerts:form.problems.${typed.problem}`);
  if (typed.kind === 'ambiguous')
    return i18n.t('alerts:form.problems.ambiguous', { likelier: watts(typed.choices[0]) });
  return (
    thresholdWSchema.safeParse(watts(typed.value)).data ??
    i18n.t('alerts:form.problems.tooLarge', { max: formatWatts(MAX_THRESHOLD_W) })
  );
}

export const ruleFormSchema = z
  .object({ meterId: z.string(), kind: alertKindSchema, threshold: z.string() })
  .transform(({ threshold, ...rule }, context) => {
    const use = THRESHOLD_USE[rule.kind];
    if (use === 'none' || (use === 'optional' && threshold.trim() === ''))
      return { ...rule, thresholdW: null };
    const read = readThreshold(threshold);
    if (typeof read === 'number') return { ...rule, thresholdW: read };
    context.addIssue({ code: 'custom', path: ['threshold'], message: read });
    return z.NEVER;
  });

export type RuleDraft = z.output<typeof ruleFormSchema>;
