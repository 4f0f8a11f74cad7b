import { foldForSearch } from '@smart-meter/core/search';

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  /** Found by a search, but not shown. */
  keywords?: string;
  /** A search for exactly one of these puts the option first. */
  names?: readonly string[];
}

/** The options that hold every word of `query`: those that it names, then those that it begins. */
export function searchOptions<Option extends PickerOption>(
  options: readonly Option[],
  query: string,
  chosen?: string | null,
): Option[] {
  const typed = foldForSearch(query).trim();
  const words = typed.split(/\s+/);
  const [named, leading, others]: [Option[], Option[], Option[]] = [[], [], []];
  for (const option of options) {
    const text = typed && foldForSearch([option.label, option.detail, option.keywords].join(' '));
    if (typed && option.names?.some((name) => foldForSearch(name) === typed)) named.push(option);
    else if (!words.every((word) => text.includes(word))) continue;
    else if (typed ? text.startsWith(typed) : option.value === chosen) leading.push(option);
    else others.push(option);
  }
  return [...named, ...leading, ...others];
}
