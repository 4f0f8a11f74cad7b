import { foldForSearch } from '@smart-meter/core/search';

/** Stored beside a name, because SQLite and PostgreSQL agree on neither accents nor numbers in it. */
export function nameColumnsOf(name: string) {
  const foldedName = foldForSearch(name);
  // "Site 9" comes before "Site 10".
  const nameOrder = foldedName.replace(/\d+/g, (digits) => digits.padStart(12, '0'));
  return { name, foldedName, nameOrder };
}
