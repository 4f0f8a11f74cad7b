export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  /** Found by a search, but not shown. */
  keywords?: string;
}

/** Letter case and accents aside, so that "sao" finds "São Paulo". */
const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The options that hold every word of `query`, those whose label starts with it first. */
export function searchOptions<Option extends PickerOption>(
  options: readonly Option[],
  query: string,
  chosen?: string | null,
): Option[] {
  const typed = fold(query).trim();
  const words = typed.split(/\s+/);
  const leading: Option[] = [];
  const others: Option[] = [];
  for (const option of options) {
    const text = typed && fold([option.label, option.detail, option.keywords].join(' '));
    if (!words.every((word) => text.includes(word))) continue;
    const leads = typed ? text.startsWith(typed) : option.value === chosen;
    (leads ? leading : others).push(option);
  }
  return [...leading, ...others];
}
