import { phasesOf } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { PhaseDetail } from '@/features/dashboard/components/PhaseDetail';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Segments } from '@/shared/components/Segments';

export function PhasePage({ route, navigation }: PageProps<'Phase'>) {
  const { t } = useTranslation('dashboard');
  const { data: meter, error, refetch } = useMeter(route.params.meterId);
  const phases = phasesOf(meter?.kind ?? 'three_phase');
  // A link can name a phase that this meter does not have.
  const phase = phases.includes(route.params.phase) ? route.params.phase : 'R';
  return (
    <Page title={t('phases.name', { phase })} subtitle={meter?.name}>
      {meter && phases.length > 1 && (
        <Segments
          label={t('phases.title', { count: phases.length })}
          options={phases.map((value) => ({ value, label: t('phases.name', { phase: value }) }))}
          value={phase}
          onChange={(chosen) => navigation.setParams({ phase: chosen })}
        />
      )}
      {meter && <PhaseDetail meter={meter} phase={phase} />}
      {!meter && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingCards />)}
    </Page>
  );
}
