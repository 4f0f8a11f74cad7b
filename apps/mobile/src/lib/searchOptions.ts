import { foldForSearch } from '@smart-meter/core/search';

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  /** Found by a search, but not shown. */
  keywords?: string;
}

/** The options that hold every word of `query`, those whose label starts with it first. */
export function searchOptions<Option extends PickerOption>(
  options: readonly Option[],
  query: string,
  chosen?: string | null,
): Option[] {
  const typed = foldForSearch(query).trim();
  const words = typed.split(/\s+/);
  const leading: Option[] = [];
  const others: Option[] = [];
  for (const option of options) {
    const text = typed && foldForSearch([option.label, option.detail, option.keywords].join(' '));
    if (!words.every((word) => text.includes(word))) continue;
    const leads = typed ? text.startsWith(typed) : option.value === chosen;
    (leads ? leading : others).push(option);
  }
  return [...leading, ...others];
}
