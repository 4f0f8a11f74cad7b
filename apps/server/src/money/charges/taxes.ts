import type { Tax } from '@smart-meter/core/tariff/terms';
import { type Amount, formatAmount, ONE, perWh, plus, shareOf, times } from '../amounts';
import { datesWithin, lengthOf, spansBy } from '../cycle';
import type { Charge } from '../statement';

const HUNDRED = times(ONE, 100);

/** In their order. A tax on more than the energy is also on the taxes before it. */
function amountsOf(taxes: Tax[], bases: Record<Tax['on'], Amount>) {
  let earlier: Amount = 0;
  return taxes.map((tax) => {
    const base = tax.on === 'energy' ? bases.energy : plus(bases[tax.on], earlier);
    const amount = shareOf(base, perWh(tax.percent), HUNDRED);
    earlier = plus(earlier, amount);
    return { tax, amount };
  });
}

/** What a rise of the energy charge adds to a bill. */
export const withTaxes = (taxes: Tax[], energy: Amount) =>
  amountsOf(taxes, { energy, all: energy, net: energy }).reduce(
    (sum, { amount }) => plus(sum, amount),
    energy,
  );

/** Where they change inside the cycle, each set of taxes is charged by its share of the days. */
export const taxes: Charge = (cycle) => {
  if (cycle.spans.every(({ plan }) => plan.terms.taxes.length === 0)) return undefined;
  const spans = spansBy(cycle, ({ terms }) => terms.taxes);

  return (bill) => {
    const net = bill.total;
    const bases = { energy: bill.energy, all: bill.topUp > 0 ? net : bill.charges, net };
    for (const span of spans) {
      for (const { tax, amount: whole } of amountsOf(span.plan.terms.taxes, bases)) {
        const amount = shareOf(whole, lengthOf(span), lengthOf(cycle));
        bill.taxes = plus(bill.taxes, amount);
        bill.lines?.push({
          kind: 'tax',
          ...datesWithin(cycle, span),
          name: tax.name,
          percent: tax.percent,
          amount: formatAmount(amount),
        });
      }
    }
  };
};
