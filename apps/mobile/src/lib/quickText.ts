import type { ParseKeys } from 'i18next';
import { i18n } from './i18n';

type Key = ParseKeys<['common', 'dashboard', 'energy', 'live', 'meterList']>;

const pieces = new Map<Key, string[]>();

/**
 * `i18n.t` for texts that change with each frame or each scrolled row. It looks each one up once,
 * since a look-up costs more than drawing the text. Without plurals and formats.
 */
export function quickText(key: Key, values: Record<string, string | number> = {}) {
  let parts = pieces.get(key);
  if (!parts) {
    const template: string = i18n.t(key as never, { skipInterpolation: true });
    pieces.set(key, (parts = template.split(/{{(\w+)}}/)));
  }
  return parts.map((part, index) => (index % 2 ? values[part] : part)).join('');
}
