import { useTranslation } from 'react-i18next';
import { formatMoment } from '@/lib/locale';
import { Explanation } from './Explanation';

interface Props {
  query: { data: unknown; isError: boolean; dataUpdatedAt: number };
}

/** A "today" that could not be refreshed may be another day by now, so it carries its time. */
export function AsOf({ query: { data, isError, dataUpdatedAt } }: Props) {
  const { t } = useTranslation();
  if (!data || !isError) return null;
  return <Explanation>{t('asOf', { time: formatMoment(dataUpdatedAt) })}</Explanation>;
}
