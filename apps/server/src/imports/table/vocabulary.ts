import type { ColumnRole } from '@smart-meter/core/api/imports';

const words = (list: string) => new RegExp(`(?<![a-z])(${list})(?![a-z])`, 'i');

const NOT_ENERGY = [
  words('costs?|prices?|earnings|savings?|charges|standing charge|revenue|income|amount due'),
  words(
    'max|maximum|(?<!\\d ?)min|minimum|volts?|voltage|amps?|frequency|temp|temperature|irradiance',
  ),
  words('gas|water|therms|m3|co2|kvarh?|kvah?|reactive|apparent|soc|self ?(consum|suffic)[a-z]*'),
  words('compensation|pence|cents?|(p|c|ct) ?/ ?kwh|eur|gbp|usd|aud|nzd|cad|chf|inr|sek|nok|dkk'),
  words('(ir)?radiation|device consumption|calculated (solar|consumed|grid|battery|total)'),
  /(\/|per) ?(kwp|m2|m²)/i,
  /[%€$£₹°³]|^(serial|ean|nmi|id|meter|account|row|no)( ?(number|no|code|id))?$/i,
];
/** Flows inside the home, which are not the grid's or the panels' whole energy. */
const INNER_FLOW = words(
  'battery|batteries|storage|stored|(dis)?charged?|ev|diverter|direct|controlled|' +
    'to (home|house|building|load|consumers)|from (solar|pv)',
);
const NOT_MEASURED = words('net|forecast|expected|theoretical|limit');
const ROLE_WORDS = {
  export: words(
    'export(ed|s)?|feed ?in|fed in|to (the )?grid|inject(ion|ed)|return(ed)?|sold|sell',
  ),
  import: words('import(ed|s)?|purchased?|bought|buy|from (the )?grid|offtake|grid consumption'),
  solar: words('solar|pv|produc(ed|tion)|generat(ed|ion)|yield'),
  consumption: words('consum(ed|ption)|load|usage|used'),
};
const PHASE = new RegExp(words('l ?\\d|phase( ?\\d)?|[abcry]'), 'gi');
const RATE = new RegExp(
  words(
    't ?\\d|(?<![#\\d])[1-9]|day|night|(super )?((off|on|mid) ?)?peak|shoulder|low|high|normal',
  ),
  'gi',
);
/** In the OBIS codes 1.8.0 and 2.8.0, the 0 stands for all rates. */
const TOTAL = words('total|sum|[12] 8 0');

/** `importWh` and `grid_import` as words. */
const spaced = (name: string) =>
  name
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/[-_.]+/g, ' ');

/** What a header names. Undefined if it is in another language, or could be read two ways. */
export function roleOf(name: string): ColumnRole | undefined {
  const text = spaced(name);
  if (NOT_ENERGY.some((pattern) => pattern.test(text))) return 'ignore';
  if (INNER_FLOW.test(text) || NOT_MEASURED.test(text)) return undefined;
  const [isExport, isImport, isSolar, isUse] = Object.values(ROLE_WORDS).map((each) =>
    each.test(text),
  );
  if (isExport) return isImport ? undefined : 'export';
  if (isImport) return 'import';
  if (isSolar) return isUse ? undefined : 'solar';
  return isUse ? 'consumption' : undefined;
}

export const namesTotal = (name: string) => TOTAL.test(spaced(name));

/** What the name of a rate or a phase shares with those that it adds up with. Else undefined. */
export function familyOf(name: string) {
  const family = spaced(name).replace(PHASE, '~').replace(RATE, '*');
  return family === spaced(name) ? undefined : family.toLowerCase();
}

/** Beside "Electricity 1 Returned", plain "Electricity 1" is what was bought. */
export const isReturnOf = (name: string, other: string) =>
  name !== other && name.replace(/ returned/i, '') === other;
