import { describeIssues } from '@smart-meter/core/api/errors';
import { tariffInputSchema, type UrdbImport } from '@smart-meter/core/api/tariffs';
import { NO_RULES, type TariffTerms } from '@smart-meter/core/tariff/terms';
import { ApiError } from '../../http/api-error';
import { describeWindows } from '../tariff-reply';
import { demandChargesOf } from './demand';
import { energyTermsOf } from './energy';
import { type Notes, priceOf, type UrdbRate, urdbRateSchema } from './rate';

const OFFSETS: Record<string, Pick<TariffTerms, 'offset' | 'surplus'>> = {
  'net metering': { offset: 'cycle', surplus: 'banked' },
  'net billing instantaneous': { offset: 'none', surplus: 'paid' },
  'net billing hourly': { offset: 'hour', surplus: 'paid' },
  'buy all sell all': { offset: 'gross', surplus: 'paid' },
};

/** Fields that change a bill, and that a tariff here has no place for. */
const LEFT_OUT = {
  coincidentratestructure: 'Its charge on demand at the grid’s own peak is left out.',
  demandratchetpercentage: 'Its demand ratchet, which looks at earlier months, is left out.',
  lookbackpercent: 'Its demand ratchet, which looks at earlier months, is left out.',
  demandreactivepowercharge: 'Its charge on reactive power is left out.',
  fueladjustmentsmonthly: 'Its monthly fuel adjustments are left out.',
  annualmincharge: 'Its yearly minimum is left out.',
  fixedchargeeaaddl: 'Its charge for further meters is left out.',
  energyattrs: 'It has further terms for energy, in words. Read them in the database.',
  demandattrs: 'It has further terms for demand, in words. Read them in the database.',
  fixedattrs: 'It has further fixed terms, in words. Read them in the database.',
};

const invalid = (message: string) => new ApiError('invalid_input', message);

/** Takes a rate, or the API's reply with one. */
export function fromUrdb(body: unknown, now: number): UrdbImport {
  const rate = rateIn(body);
  const notes: Notes = new Set();
  const energy = energyTermsOf(rate, notes);
  const terms: TariffTerms = {
    ...NO_RULES,
    ...energy,
    ...exportRulesOf(rate, energy, notes),
    ...chargesOf(rate, notes),
    demand: demandChargesOf(rate, notes),
  };
  for (const [field, note] of Object.entries(LEFT_OUT)) if (isSet(rate[field])) notes.add(note);
  if (rate.country && !/^USA?$/i.test(rate.country)) {
    notes.add(
      'The rate is not from the United States. Check its currency, which was taken as USD.',
    );
  }
  if (rate.enddate && rate.enddate * 1000 < now) {
    notes.add(
      `The rate ended on ${new Date(Math.max(0, rate.enddate) * 1000).toISOString().slice(0, 10)}.`,
    );
  }

  const tariff = { currency: 'USD', ...terms, windows: describeWindows(terms) };
  const { error } = tariffInputSchema.safeParse(tariff);
  if (error) throw invalid(`This rate does not fit a tariff: ${describeIssues(error.issues)}`);
  const name = [rate.utility, rate.name].filter(Boolean).join(': ').slice(0, 200);
  return { name: name || null, tariff, notes: [...notes] };
}

function rateIn(body: unknown) {
  const { items = body, error } = (body ?? {}) as { items?: unknown; error?: unknown };
  if (error) throw invalid('This is an error from the database, not a rate. Download it again');
  const rates: unknown[] = Array.isArray(items) ? items : [items];
  if (rates.length !== 1) throw invalid(`items: expected one rate, but there are ${rates.length}`);
  const parsed = urdbRateSchema.safeParse(rates[0]);
  if (parsed.error) throw invalid(describeIssues(parsed.error.issues));
  return parsed.data;
}

/** The database fills what does not apply with zeros. */
const isSet = (value: unknown) =>
  [value]
    .flat(2)
    .some((item) => item && (typeof item !== 'object' || Object.values(item).some(Boolean)));

function exportRulesOf(
  rate: UrdbRate,
  energy: Pick<TariffTerms, 'exportPrice' | 'windows'>,
  notes: Notes,
) {
  const rules = OFFSETS[rate.dgrules?.toLowerCase() ?? (rate.usenetmetering ? 'net metering' : '')];
  if (!rules?.offset)
    notes.add('It does not say how export is treated. It was taken as sold when it happens.');
  if (rules?.surplus === 'banked') {
    notes.add(
      'Net metering was taken to bank kWh. Set when your bank is settled, and at what price.',
    );
  } else if (![energy, ...energy.windows].some(({ exportPrice }) => Number(exportPrice))) {
    notes.add('It has no price for export, so that is 0.');
  }
  return rules?.offset && rules;
}

function chargesOf(rate: UrdbRate, notes: Notes) {
  const fixed = rate.fixedchargefirstmeter ?? rate.fixedmonthlycharge ?? 0;
  const least = rate.mincharge ?? rate.minmonthlycharge ?? 0;
  const [fixedPer, leastPer] = [rate.fixedchargeunits, rate.minchargeunits].map(
    (units) => /day|year/i.exec(units ?? '')?.[0].toLowerCase() ?? 'month',
  );
  if (least && leastPer === 'year') notes.add(LEFT_OUT.annualmincharge);
  if (least && leastPer === 'day')
    notes.add('Its daily minimum was turned into one for an average month.');
  const monthly = (amount: number, per: string | undefined) =>
    priceOf(amount * (per === 'day' ? 365 / 12 : per === 'year' ? 1 / 12 : 1), notes);
  return {
    standingChargePerDay: fixedPer === 'day' ? priceOf(fixed, notes) : '0',
    fixedCharge: fixed && fixedPer !== 'day' ? monthly(fixed, fixedPer) : null,
    minimumCharge: least && leastPer !== 'year' ? monthly(least, leastPer) : null,
  };
}
