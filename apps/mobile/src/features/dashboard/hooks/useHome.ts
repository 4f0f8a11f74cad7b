import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/account';
import { useRoom } from '@/shared/hooks/useRoom';

function partOfDay() {
  const hour = new Date().getHours();
  return hour < 4 || hour >= 18 ? 'evening' : hour < 12 ? 'morning' : 'afternoon';
}

/** The meter that a household sees first, with a greeting. Null for an installer. */
export function useHome(meters: readonly Meter[]) {
  const { t } = useTranslation('dashboard');
  const [name] = useMe().data?.displayName?.split(' ') ?? [];
  // Read again on each return to the foreground.
  const part = useSyncExternalStore(focusManager.subscribe, partOfDay);
  const { isStacked } = useRoom();
  const lived = meters.filter(
    ({ role, state }) => role !== 'installer' && state !== 'provisioning',
  );
  const meter = lived.find(({ kind }) => hasSolar(kind)) ?? lived[0];
  if (!meter) return null;
  // The header stays in view, so with large text it says no more than it must.
  if (isStacked)
    return {
      meter,
      greeting: t('home.short'),
      subject: meters.length > 1 ? meter.name : undefined,
    };
  return {
    meter,
    subject: meters.length > 1 ? t('home.named', { meter: meter.name }) : t('home.only'),
    greeting: name ? t('home.hello', { name }) : t(`home.${part}`),
  };
}
