import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar, nettingSchema, phasesOf } from '@smart-meter/core/meter';
import { clampChannel } from '@smart-meter/core/power/wiring';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/shared/components/Divider';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Segments } from '@/shared/components/Segments';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useFlipClamps } from '../hooks/useFlipClamps';
import { ClampRow } from './ClampRow';

export function ClampSettings({ meter }: { meter: Meter }) {
  const { t } = useTranslation('wiring');
  const flipping = useFlipClamps(meter);
  const update = useUpdateMeter(meter.id);
  const phases = phasesOf(meter.kind);
  const clamps = hasSolar(meter.kind) ? (['grid', 'solar'] as const) : (['grid'] as const);
  return (
    <Card title={t('clamps.title')}>
      <AppText variant="caption" color="muted">
        {t('clamps.about')}
      </AppText>
      {clamps.flatMap((clamp) =>
        phases.map((phase) => {
          const channel = clampChannel(clamp, phase);
          return (
            <ClampRow
              key={channel}
              meterId={meter.id}
              clamp={clamp}
              phase={phase}
              flipped={!!meter.invert[channel]}
              disabled={flipping.isPending}
              onFlip={() => flipping.flip([channel])}
            />
          );
        }),
      )}
      <FailureBanner error={flipping.error} />
      <Divider />
      <SwitchRow
        title={t('clamps.unmetered')}
        subtitle={t('clamps.unmeteredAbout')}
        value={!!meter.unmeteredSolar}
        disabled={update.isPending}
        onChange={(unmeteredSolar) => update.mutate({ unmeteredSolar })}
      />
      {phases.length > 1 && (
        <>
          <Divider />
          <AppText variant="strong">{t('netting.title')}</AppText>
          <Segments
            label={t('netting.title')}
            options={nettingSchema.options.map((value) => ({
              value,
              label: t(`netting.options.${value}`),
            }))}
            value={meter.netting}
            onChange={(netting) => update.mutate({ netting })}
          />
          <AppText variant="caption" color="muted">
            {t(`netting.about.${meter.netting}`)}
          </AppText>
        </>
      )}
      <FailureBanner error={update.error} />
    </Card>
  );
}
