import { useTranslation } from 'react-i18next';
import { zoneTimeText } from '@/lib/dates';
import { otherZone } from '@/lib/locale';
import { Explanation } from './Explanation';

/** Under a chart of hours. Nothing where the meter's clock is the phone's. */
export function ZoneNote({ timezone }: { timezone: string }) {
  const { t } = useTranslation();
  const zone = otherZone(timezone);
  return zone ? <Explanation>{t('timesAre', { zone: zoneTimeText(zone) })}</Explanation> : null;
}
