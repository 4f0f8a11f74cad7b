import { DAY_MS } from '../clock';

/** Local dates; `to` is exclusive. */
interface BilledDays {
  from: string;
  to: string;
}

/** A paper bill is held against the cycle that its middle lies in, since its dates may differ. */
export const middleDateOf = ({ from, to }: BilledDays) =>
  new Date((Date.parse(from) + Date.parse(to) - DAY_MS) / 2).toISOString().slice(0, 10);

const holdsMiddleOf = ({ from, to }: BilledDays, other: BilledDays) =>
  from <= middleDateOf(other) && middleDateOf(other) < to;

/** Whether one paper bill takes the other's place. */
export const isSameBill = (one: BilledDays, other: BilledDays) =>
  holdsMiddleOf(one, other) || holdsMiddleOf(other, one);
