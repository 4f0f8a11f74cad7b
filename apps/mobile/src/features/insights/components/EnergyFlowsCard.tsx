import { useTranslation } from 'react-i18next';
import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { knownWh } from '@/features/energy/known';
import { kWhText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Divider } from '@/shared/components/Divider';
import { BarLines } from './BarLines';
import { HowButton } from './HowButton';
import { ShareRing } from './ShareRing';

export function EnergyFlowsCard({ summary }: { summary: PeriodSummary }) {
  const { t } = useTranslation('insights');
  const flows = [
    ['solarUsed', summary.unknown ? null : summary.solarToHomeWh, 'solar'],
    ['export', knownWh(summary, 'exportWh'), 'export'],
    ['import', knownWh(summary, 'importWh'), 'import'],
  ] as const;
  const solar = kWhText(knownWh(summary, 'solarWh'));
  const consumption = kWhText(knownWh(summary, 'consumedWh'));
  const how = [
    t('flows.how', { solar, consumption }),
    t('flows.selfConsumptionHow'),
    t('flows.solarShareHow'),
  ];
  return (
    <Card
      title={t('flows.title')}
      testID="flows"
      action={<HowButton subject={t('flows.title')} paragraphs={how} />}
    >
      <BarLines
        lines={flows.map(([flow, energyWh, color]) => ({
          label: t(flow),
          text: kWhText(energyWh),
          testID: `flow-${flow}`,
          amount: energyWh ?? 0,
          color,
        }))}
      />
      <Divider />
      <Columns>
        <ShareRing
          testID="self-consumption"
          label={t('flows.selfConsumption')}
          share={summary.selfConsumption}
          color="solar"
        />
        <ShareRing
          testID="solar-share"
          label={t('flows.solarShare')}
          share={summary.solarShare}
          color="home"
        />
      </Columns>
    </Card>
  );
}
