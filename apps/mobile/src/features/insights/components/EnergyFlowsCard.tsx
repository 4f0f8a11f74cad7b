import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { useTranslation } from 'react-i18next';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Divider } from '@/shared/components/Divider';
import { Explanation } from '@/shared/components/Explanation';
import { kWhText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { BarLines } from './BarLines';
import { ShareRing } from './ShareRing';

interface Props {
  summary: PeriodSummary;
  /** False when the card above has already said it. */
  notesCoverage: boolean;
}

export function EnergyFlowsCard({ summary, notesCoverage }: Props) {
  const { t } = useTranslation('insights');
  const flows = [
    ['solarToHome', summary.solarToHomeWh ?? 0, 'solar'],
    ['solarToGrid', summary.exportWh, 'export'],
    ['gridToHome', summary.importWh, 'import'],
  ] as const;
  return (
    <Card title={t('flows.title')} testID="flows">
      <BarLines
        lines={flows.map(([flow, amount, color]) => ({
          label: t(`flows.${flow}`),
          text: kWhText(amount),
          testID: flow,
          amount,
          color,
        }))}
      />
      <Explanation>
        {t('flows.how', { solar: kWhText(summary.solarWh), consumed: kWhText(summary.consumedWh) })}
      </Explanation>
      <Divider />
      <Columns>
        <ShareRing
          testID="self-consumption"
          label={t('flows.selfConsumption')}
          share={summary.selfConsumption}
          explanation={t('flows.selfConsumptionHow')}
          color="solar"
        />
        <ShareRing
          testID="solar-share"
          label={t('flows.solarShare')}
          share={summary.solarShare}
          explanation={t('flows.solarShareHow')}
          color="home"
        />
      </Columns>
      {notesCoverage && <CoverageNote coverage={summary.coverage} />}
    </Card>
  );
}
