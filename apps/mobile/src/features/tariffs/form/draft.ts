import type { Meter } from '@smart-meter/core/api/meters';
import type { TariffInput, UrdbImport } from '@smart-meter/core/api/tariffs';
import { hasSolar } from '@smart-meter/core/meter';
import { sellsAtSeries } from '@smart-meter/core/tariff/problems';
import type { DemandCharge, TariffRules, Tax } from '@smart-meter/core/tariff/terms';
import { NO_RULES } from '@smart-meter/core/tariff/terms';
import type { WindowTimes } from '@smart-meter/core/tariff/windows';
import type { Control } from 'react-hook-form';
import { isCredit, sizeOf } from '@/lib/figures';
import { entryOf, type NumberEntry } from '@/lib/numberEntry';
import { ALL_HOURS, type Times } from '../times';
import type { Question } from './questions';

/** A whole tariff without its dates. */
export type StoredTerms = UrdbImport['tariff'];

export interface TierDraft {
  aboveKWh: NumberEntry;
  price: NumberEntry;
}

export interface WindowDraft {
  times: Times;
  /** An empty price follows the tariff's own. */
  importPrice: NumberEntry;
  exportPrice: NumberEntry;
  tiers: TierDraft[];
  /** Any other window without a price of its own has been forgotten. */
  storedWithoutPrices: boolean;
}

export interface DemandDraft extends Pick<DemandCharge, 'minutes' | 'peaks' | 'per'> {
  pricePerKW: NumberEntry;
  times: Times;
}

/** The market's price × `factor` ± `adder`. The sign is a choice, as decimal keypads lack a minus. */
export interface FormulaDraft {
  factor: NumberEntry;
  sign: 'plus' | 'minus';
  adder: NumberEntry;
}

/** The form's state: a tariff as it is typed. */
export interface TariffDraft extends Pick<
  TariffRules,
  'cycle' | 'tierRule' | 'holidays' | 'offset' | 'surplus' | 'yearStarts'
> {
  /** Holds no value, only the errors of a whole question. */
  refused?: Partial<Record<Question, string>>;
  currency: string;
  importPrice: NumberEntry;
  exportPrice: NumberEntry;
  tiers: TierDraft[];
  exportTiers: TierDraft[];
  windows: WindowDraft[];
  dynamic: {
    on: boolean;
    series: string;
    import: FormulaDraft;
    sells: boolean;
    export: FormulaDraft;
  };
  standingChargePerDay: NumberEntry;
  fixedCharge: NumberEntry;
  minimumCharge: NumberEntry;
  demand: DemandDraft[];
  taxes: (Omit<Tax, 'percent'> & { percent: NumberEntry })[];
}

export type DraftControl = Control<TariffDraft, unknown, TariffInput>;

export const canExport = (meter: Meter) => hasSolar(meter.kind) || !!meter.unmeteredSolar;

export const newTier = (aboveKWh?: string): TierDraft => ({
  aboveKWh: entryOf(aboveKWh),
  price: entryOf(null),
});

export const newWindow = (times: Times): WindowDraft => ({
  times,
  importPrice: entryOf(null),
  exportPrice: entryOf(null),
  tiers: [],
  storedWithoutPrices: false,
});

export const newDemand = (given?: Partial<DemandDraft>): DemandDraft => ({
  pricePerKW: entryOf(null),
  minutes: 15,
  peaks: 1,
  per: 'cycle',
  times: ALL_HOURS,
  ...given,
});

export const newTax = (name: string, on: Tax['on']) => ({ name, on, percent: entryOf(null) });

const timesOf = ({ days, from, to, overnight, season }: Partial<WindowTimes>): Times => ({
  days: ALL_HOURS.days.filter((day) => days?.includes(day) ?? true),
  from: from ?? ALL_HOURS.from,
  to: to ?? ALL_HOURS.to,
  ...(overnight && { overnight }),
  ...(season && { season }),
});

/** Fills the form from what is known of a tariff; the rest stays empty. */
export function draftOf(known: Partial<StoredTerms> & { currency: string }): TariffDraft {
  const terms = { ...NO_RULES, windows: [], ...known };
  const { currency, cycle, tierRule, holidays, offset, surplus, yearStarts, dynamic } = terms;
  const money = (amount?: string | null) => entryOf(amount, currency);
  const charge = (amount?: string | null) => money(Number(amount) > 0 ? amount : null);
  const tier = (aboveKWh: string, price: string) => ({ ...newTier(aboveKWh), price: money(price) });
  const importTiers = (tiers: TariffRules['tiers'] = []) =>
    tiers.map(({ aboveKWh, importPrice }) => tier(aboveKWh, importPrice));
  const formula = (factor = '1', adder = '0'): FormulaDraft => ({
    factor: entryOf(factor),
    sign: isCredit(adder) ? 'minus' : 'plus',
    adder: charge(sizeOf(adder)),
  });

  return {
    ...{ currency, cycle, tierRule, holidays, offset, surplus, yearStarts },
    importPrice: money(terms.importPrice),
    exportPrice: money(terms.exportPrice),
    tiers: importTiers(terms.tiers),
    exportTiers: terms.exportTiers.map(({ aboveKWh, exportPrice }) => tier(aboveKWh, exportPrice)),
    windows: terms.windows.map(({ follows = [], ...window }) => ({
      times: timesOf(window),
      importPrice: money(follows.includes('importPrice') ? null : window.importPrice),
      exportPrice: money(follows.includes('exportPrice') ? null : window.exportPrice),
      tiers: importTiers(window.tiers),
      storedWithoutPrices: follows.length === 2,
    })),
    dynamic: {
      on: dynamic !== null,
      series: dynamic?.series ?? '',
      import: formula(dynamic?.importFactor, dynamic?.importAdder),
      sells: sellsAtSeries(dynamic),
      export: formula(dynamic?.exportFactor, dynamic?.exportAdder),
    },
    standingChargePerDay: charge(terms.standingChargePerDay),
    fixedCharge: charge(terms.fixedCharge),
    minimumCharge: money(terms.minimumCharge),
    demand: terms.demand.map(({ pricePerKW, minutes, peaks, per, ...times }) => ({
      ...{ minutes, peaks, per },
      pricePerKW: money(pricePerKW),
      times: timesOf(times),
    })),
    taxes: terms.taxes.map((tax) => ({ ...tax, percent: entryOf(tax.percent) })),
  };
}
