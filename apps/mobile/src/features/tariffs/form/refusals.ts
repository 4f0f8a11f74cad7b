import { get } from 'react-hook-form';
import { causesByField } from '@/lib/failure';
import { isEntry } from './currencyChange';
import type { TariffDraft } from './draft';
import { questionOf } from './questions';

const RENAMED: [apiPath: RegExp, field: string][] = [
  [/^(windows|demand)\.(\d+)(\.(days|from|to|season).*)?$/, '$1.$2.times'],
  [/(tiers\.\d+)\.(im|ex)portPrice$/i, '$1.price'],
  [/^dynamic\.(im|ex)portFactor$/, 'dynamic.$1port.factor'],
  [/^dynamic\.(im|ex)portAdder$/, 'dynamic.$1port.adder'],
  [/^dynamic$/, 'dynamic.series'],
];

/** Where the form shows a refusal of this part of the API's body: its field, or else its question. */
export function fieldOf(apiPath: string, draft: TariffDraft) {
  const field = RENAMED.reduce((path, [from, to]) => path.replace(from, to), apiPath);
  const value: unknown = get(draft, field);
  const showsErrors = isEntry(value) || /^currency$|\.(times|series|name)$/.test(field);
  if (value !== undefined && showsErrors) return field;
  const question = questionOf(field);
  return question && `refused.${question}`;
}

export const sentenceOf = (cause: string) => `${cause.charAt(0).toUpperCase()}${cause.slice(1)}.`;

/** The server's refusals, as far as the form has a place for them. */
export const refusalsOf = (error: unknown, draft: TariffDraft) =>
  causesByField(error).flatMap(([path, cause]) => {
    // What-if sends the tariff inside its body.
    const field = fieldOf(path.replace(/^tariff\./, ''), draft);
    return field ? [{ field, message: sentenceOf(cause) }] : [];
  });
