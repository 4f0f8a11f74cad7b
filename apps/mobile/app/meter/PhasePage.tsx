import { phaseNameOf } from '@smart-meter/core/api/site';
import type { Phase } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhaseDetail } from '@/features/dashboard/components/PhaseDetail';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { PhaseHistoryBrowser } from '@/features/phase-history/components/PhaseHistoryBrowser';
import type { PageProps } from '@/lib/navigation';
import { space } from '@/lib/theme';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';
import { Segments } from '@/shared/components/Segments';
import { useRoom } from '@/shared/hooks/useRoom';

const RANGES = ['now', 'day', 'month', 'year'] as const;

export function PhasePage({ route: { params }, navigation }: PageProps<'Phase'>) {
  const { t } = useTranslation(['phaseHistory', 'common']);
  const query = useMeter(params.meterId);
  const [range, setRange] = useState<(typeof RANGES)[number]>('now');
  const { isStacked } = useRoom();
  const meter = query.data;
  if (!meter) return pendingPage({ title: t('title') }, [query]);

  const phases = meter.phasesInUse;
  // A link can name a phase that this site does not have.
  const phase = phases.includes(params.phase) ? params.phase : (phases[0] ?? 'R');
  const nameOf = (each: Phase) => t('phase', { phase: phaseNameOf(meter, each) });
  return (
    <Page title={nameOf(phase)} subtitle={meter.name}>
      <View style={styles.controls}>
        {phases.length > 1 && (
          <Segments
            label={t('title')}
            options={phases.map((value) => ({
              value,
              label: isStacked ? phaseNameOf(meter, value) : nameOf(value),
            }))}
            value={phase}
            onChange={(chosen) => navigation.setParams({ phase: chosen })}
          />
        )}
        <Segments
          label={t('common:period.label')}
          options={RANGES.map((value) => ({
            value,
            label: value === 'now' ? t('now') : t(`common:period.units.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      </View>
      {range === 'now' ? (
        <PhaseDetail meter={meter} phase={phase} />
      ) : (
        <PhaseHistoryBrowser meter={meter} phase={phase} unit={range} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.sm } });
