import { MINUTE_MS } from '@smart-meter/core/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '@/lib/locale';
import { useIsOffline } from '@/stores/connectionStore';
import { Explanation } from './Explanation';

const RECENT_MS = 5 * MINUTE_MS;

interface Props {
  query: { data: unknown; isError: boolean; dataUpdatedAt: number };
}

/** Figures that are old, or cannot be refreshed, carry their time: "today" may be another day by now. */
export function AsOf({ query: { data, isError, dataUpdatedAt } }: Props) {
  const { t } = useTranslation();
  const [shownAtMs] = useState(Date.now);
  const isStale = useIsOffline() || isError || dataUpdatedAt < shownAtMs - RECENT_MS;
  if (!data || !isStale) return null;
  return <Explanation>{t('asOf', { time: formatMoment(dataUpdatedAt) })}</Explanation>;
}
