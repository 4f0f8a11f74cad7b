import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/account';

/** With more meters than this, the list is what the user came for. */
const MOST_AT_HOME = 3;

function partOfDay() {
  const hour = new Date().getHours();
  return hour < 4 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
}

/** The meter that a household sees first, with a greeting. Null for fleets and installers. */
export function useHome(meters: readonly Meter[] = [], total = meters.length) {
  const { t } = useTranslation('dashboard');
  const [name] = useMe().data?.displayName?.split(' ') ?? [];
  const lived = meters.filter(
    ({ role, state }) => role !== 'installer' && state !== 'provisioning',
  );
  const meter = lived.find(({ kind }) => hasSolar(kind)) ?? lived[0];
  if (!meter || total > MOST_AT_HOME) return null;
  return { meter, greeting: name ? t('home.hello', { name }) : t(`home.${partOfDay()}`) };
}
