import type { ColumnRole } from '@smart-meter/core/api/imports';

const words = (list: string) => new RegExp(`(?<![a-z])(${list})(?![a-z])`, 'i');

const NOT_ENERGY = [
  words('costs?|prices?|earnings|savings?|charges|standing charge|revenue|income|amount due'),
  words('max|maximum|min|minimum|volts?|voltage|amps?|frequency|temp|temperature|irradiance'),
  words('gas|water|therms|m3|co2|kvarh?|kvah?|reactive|apparent|soc|self ?(consum|suffic)[a-z]*'),
  /[%€$£₹°³]|^(serial|ean|nmi|id|meter|account|row|no)( ?(number|no|code|id))?$/i,
];
/** Flows inside the home, which are not the grid's or the panels' whole energy. */
const INNER_FLOW = words(
  'battery|batteries|storage|stored|(dis)?charged?|ev|diverter|direct|forecast',
);
const ROLE_WORDS = {
  export: words('export(ed|s)?|feed ?in|fed in|to (the )?grid|inject(ion|ed)|returned|sold|sell'),
  import: words('import(ed|s)?|purchased?|bought|buy|from (the )?grid|offtake|grid consumption'),
  solar: words('solar|pv|produc(ed|tion)|generat(ed|ion)|yield'),
  consumption: words('consum(ed|ption)|load|usage|used'),
};
const PART = words(
  't ?\\d|l ?\\d|(?<![#\\d])\\d|day|night|peak|off ?peak|shoulder|low|high|normal|phase|[abcry]',
);

/** `importWh` and `grid_import` as words. */
const spaced = (name: string) =>
  name.replace(/([a-z]{2})([A-Z])/g, '$1 $2').replace(/[-_.]+/g, ' ');

/** What a header names. Undefined if it is in another language, or could be read two ways. */
export function roleOf(name: string): ColumnRole | undefined {
  const text = spaced(name);
  if (NOT_ENERGY.some((pattern) => pattern.test(text))) return 'ignore';
  if (INNER_FLOW.test(text) || words('net').test(text)) return undefined;
  const [isExport, isImport, isSolar, isUse] = Object.values(ROLE_WORDS).map((each) =>
    each.test(text),
  );
  if (isExport) return isImport ? undefined : 'export';
  if (isImport) return 'import';
  if (isSolar) return isUse ? undefined : 'solar';
  return isUse ? 'consumption' : undefined;
}

/** Whether it names one rate or one phase, which adds up with the others. */
export const namesPart = (name: string) => PART.test(spaced(name));
