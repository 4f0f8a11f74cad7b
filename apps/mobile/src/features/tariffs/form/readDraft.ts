import type { WindowTerms } from '@smart-meter/core/tariff/terms';
import { priceText } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { checkEntry, isBlank, type NumberKind } from '@/lib/numberEntry';
import { isAllHours } from '../times';
import type { ClearedEntry } from './currencyChange';
import type { FormulaDraft, TariffDraft, TierDraft, WindowDraft } from './draft';

/** `field` is a path in the form, such as `tiers.0.price`. */
export type Report = (field: string, message: string) => void;

const QUANTITIES: NumberKind[] = ['kWh', 'percent', 'factor'];

function numberReader(currency: string, report: Report) {
  function required(field: string, entry: ClearedEntry, kind: NumberKind) {
    const { value, problem } = checkEntry(entry, kind, QUANTITIES.includes(kind) ? '' : currency);
    if (entry.was) {
      const was = priceText(entry.was.value, entry.was.currency);
      report(field, i18n.t('tariffs:problems.otherCurrency', { was, currency }));
    } else if (problem) report(field, problem);
    return value;
  }
  const optional: (...field: Parameters<typeof required>) => string | null = (
    field,
    entry,
    kind,
  ) => (isBlank(entry) && !entry.was ? null : required(field, entry, kind));
  return { required, optional };
}

/** The tariff that the form holds. It is whole only if nothing was reported. */
export function readDraft(draft: TariffDraft, report: Report) {
  const { currency, cycle, tierRule, holidays, offset, surplus, dynamic } = draft;
  const { required, optional } = numberReader(currency, report);

  function tiersAt(list: string, drafts: TierDraft[]) {
    let below = '0';
    return drafts.map((tier, index) => {
      const field = `${list}.${index}`;
      const aboveKWh = required(`${field}.aboveKWh`, tier.aboveKWh, 'kWh');
      if (aboveKWh && Number(aboveKWh) <= Number(below)) {
        report(`${field}.aboveKWh`, i18n.t('tariffs:problems.tierOrder', { below: Number(below) }));
      }
      below = aboveKWh || below;
      return { aboveKWh, importPrice: required(`${field}.price`, tier.price, 'price') };
    });
  }

  function windowAt(window: WindowDraft, index: number): WindowTerms {
    const field = `windows.${index}`;
    const importPrice = optional(`${field}.importPrice`, window.importPrice, 'price');
    // Emptied by a new currency, it may simply follow again.
    const exportPrice = isBlank(window.exportPrice)
      ? null
      : required(`${field}.exportPrice`, window.exportPrice, 'price');
    const tiers = tiersAt(`${field}.tiers`, window.tiers);
    if ((importPrice ?? exportPrice ?? tiers[0]) === undefined && !window.storedWithoutPrices) {
      report(`${field}.importPrice`, i18n.t('tariffs:problems.windowPrice'));
    }
    return { ...window.times, days: [...window.times.days], importPrice, exportPrice, tiers };
  }

  function formulaAt(side: 'import' | 'export', { factor, sign, adder }: FormulaDraft) {
    const size = optional(`dynamic.${side}.adder`, adder, 'price') ?? '0';
    return {
      factor: required(`dynamic.${side}.factor`, factor, 'factor'),
      adder: sign === 'minus' && Number(size) > 0 ? `-${size}` : size,
    };
  }

  function market() {
    if (!dynamic.series) report('dynamic.series', i18n.t('tariffs:problems.series'));
    const bought = formulaAt('import', dynamic.import);
    const sold = dynamic.sells && formulaAt('export', dynamic.export);
    return {
      series: dynamic.series,
      importFactor: bought.factor,
      importAdder: bought.adder,
      ...(sold && { exportFactor: sold.factor, exportAdder: sold.adder }),
    };
  }

  return {
    ...{ currency, cycle, tierRule, holidays, offset, surplus },
    importPrice: required('importPrice', draft.importPrice, 'price'),
    exportPrice: required('exportPrice', draft.exportPrice, 'price'),
    tiers: tiersAt('tiers', draft.tiers),
    exportTiers: tiersAt('exportTiers', draft.exportTiers).map(({ aboveKWh, importPrice }) => ({
      aboveKWh,
      exportPrice: importPrice,
    })),
    windows: draft.windows.map(windowAt),
    dynamic: dynamic.on ? market() : null,
    yearStarts: surplus === 'paid' ? null : draft.yearStarts,
    standingChargePerDay:
      optional('standingChargePerDay', draft.standingChargePerDay, 'dailyCharge') ?? '0',
    fixedCharge: optional('fixedCharge', draft.fixedCharge, 'amount'),
    minimumCharge: optional('minimumCharge', draft.minimumCharge, 'amount'),
    demand: draft.demand.map(({ times, pricePerKW, minutes, peaks, per }, index) => ({
      ...{ minutes, peaks, per },
      ...(!isAllHours(times) && times),
      pricePerKW: required(`demand.${index}.pricePerKW`, pricePerKW, 'demandPrice'),
    })),
    taxes: draft.taxes.map(({ name, percent, on }, index) => {
      if (!name.trim()) report(`taxes.${index}.name`, i18n.t('tariffs:problems.taxName'));
      return { name, on, percent: required(`taxes.${index}.percent`, percent, 'percent') };
    }),
  };
}
