import type { Period } from '@smart-meter/core/api/corrections';
import { dateText, shiftDate } from '@/lib/dates';
import { kWhText } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

const QUANTITIES = ['solarWh', 'importWh', 'exportWh'] as const;

/** The quantities that have any energy; import if none has. */
export function energyText(energy: Record<(typeof QUANTITIES)[number], number>) {
  const some = QUANTITIES.filter((quantity) => energy[quantity] > 0);
  return (some.length > 0 ? some : (['importWh'] as const))
    .map((quantity) =>
      i18n.t(`corrections:energy.${quantity}`, { energy: kWhText(energy[quantity]) }),
    )
    .join(' · ');
}

export function periodText({ from, to }: Period) {
  const [first = '', fromTime] = from.split('T');
  const [end = '', toTime] = to.split('T');
  const last = toTime ? end : shiftDate(end, 'day', -1);
  if (!fromTime && !toTime) {
    return first === last ? dateText(first) : `${dateText(first)} – ${dateText(last)}`;
  }
  const start = `${dateText(first)}, ${fromTime ?? '00:00'}`;
  const until = toTime ?? '24:00';
  return first === last ? `${start}–${until}` : `${start} – ${dateText(last)}, ${until}`;
}
