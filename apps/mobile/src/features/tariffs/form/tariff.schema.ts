import { tariffInputSchema, type TariffInput } from '@smart-meter/core/api/tariffs';
import type { TariffProblem } from '@smart-meter/core/tariff/problems';
import { findWindowProblems } from '@smart-meter/core/tariff/windows';
import * as z from 'zod';
import { i18n } from '@/lib/i18n';
import { timesProblemText } from '../times';
import type { TariffDraft } from './draft';
import { readDraft, type Report } from './readDraft';
import { fieldOf, sentenceOf } from './refusals';

/** Runs the server's own rules, so that a refusal appears at its field before anything is sent. */
function checkedTariff(draft: TariffDraft, report: Report): TariffInput {
  const refuse = (path: PropertyKey[], message: string) =>
    report(fieldOf(path.join('.'), draft) ?? 'currency', message);
  const terms = readDraft(draft, report);
  const times = draft.windows.map((window) => window.times);
  for (const problem of findWindowProblems(times)) {
    refuse(['windows', problem.index], timesProblemText(problem, times));
  }
  for (const issue of tariffInputSchema.safeParse(terms).error?.issues ?? []) {
    const kind =
      issue.code === 'custom' && (issue.params as Partial<TariffProblem> | undefined)?.kind;
    refuse(issue.path, kind ? i18n.t(`tariffs:problems.${kind}`) : sentenceOf(issue.message));
  }
  return terms;
}

/** A field shows the first of its issues, which is the one in the app's own words. */
export const tariffFormSchema = z
  .custom<TariffDraft>()
  .transform((draft, context) =>
    checkedTariff(draft, (field, message) =>
      context.addIssue({ code: 'custom', path: field.split('.'), message }),
    ),
  );
