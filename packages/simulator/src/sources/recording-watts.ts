const MAX_WATTS = 5_000_000;

const MAYBE_GROUPED = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const NUMBER = {
  '.': /^[+-]?(?=.*\d)(\d{1,3}(,\d{3})+|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=.*\d)(\d{1,3}(\.\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
};

const compact = (text: string) =>
  text
    .replace(/[\s'’]|W$/gi, '')
    .replace('−', '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');

/**
 * Reads one file's watts: `1234.5`, `1 234,5`, `1,234.5 W`, or a negative `(310)` or `310-`. Its
 * other values tell what `1,234` means; until one has, the result is the doubt, as text.
 */
export function wattsReader() {
  let decimalMark: '.' | ',' | undefined;

  return (text: string) => {
    const digits = compact(text);
    if (!digits) throw new Error('a value is missing. Fill it in, or remove the row');
    if (!decimalMark && /[.,]/.test(digits)) {
      if (MAYBE_GROUPED.test(digits)) {
        return `"${text}" could have thousands or decimals. Save the file without grouping, or with one decimal`;
      }
      decimalMark = digits.lastIndexOf(',') > digits.lastIndexOf('.') ? ',' : '.';
    }
    if (!NUMBER[decimalMark ?? '.'].test(digits)) {
      throw new Error(`"${text}" is not a number of watts like 1234${decimalMark ?? '.'}5`);
    }
    const watts = Number(digits.replaceAll(decimalMark === ',' ? '.' : ',', '').replace(',', '.'));
    if (!(Math.abs(watts) <= MAX_WATTS)) throw new Error(`"${text}" is more than 5 MW`);
    return watts;
  };
}
