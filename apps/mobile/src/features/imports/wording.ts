import type { HistoryImport, ImportQuestion } from '@smart-meter/core/api/imports';
import { dateText, shiftDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { importsTexts } from './texts';

export const QUANTITIES = [
  { key: 'solarWh', name: 'solar' },
  { key: 'importWh', name: 'import' },
  { key: 'exportWh', name: 'export' },
] as const;

const has = <Texts extends object>(texts: Texts, key: PropertyKey): key is keyof Texts =>
  key in texts;

export function datesText({ from, to }: HistoryImport) {
  if (!from || !to) return '';
  const last = shiftDate(to, 'day', -1);
  return from === last ? dateText(from) : `${dateText(from)} – ${dateText(last)}`;
}

/** A connection's name and a unit stand as they are. */
export function choicesOf({ kind, options }: ImportQuestion) {
  return options.map(({ value, means }) => {
    if (kind === 'connection') return { value, title: value };
    if (kind === 'date_order' && means) return { value, title: dateText(means) };
    return {
      value,
      title: has(importsTexts.answers, value) ? i18n.t(`imports:answers.${value}`) : value,
      detail: has(importsTexts.hints, value) ? i18n.t(`imports:hints.${value}`) : undefined,
    };
  });
}
