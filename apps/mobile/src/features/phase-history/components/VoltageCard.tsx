import { useTranslation } from 'react-i18next';
import { numberText, voltsText } from '@/lib/figures';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { CurveChart } from '@/shared/components/charts/CurveChart';
import { Columns } from '@/shared/components/Columns';
import { Explanation } from '@/shared/components/Explanation';
import { Figure } from '@/shared/components/Figure';
import type { PhaseView } from '../phaseView';

const FIGURES = ['minV', 'meanV', 'maxV'] as const;

export function VoltageCard({ view }: { view: PhaseView }) {
  const { t } = useTranslation('phaseHistory');
  const {
    history: { lowV, highV },
    phase,
    total,
    ticks,
    titleOf,
    column,
  } = view;
  const isOutside = (volts: number | null = null) =>
    volts !== null && (volts < lowV || volts > highV);
  const leftLimits = isOutside(total?.minV) || isOutside(total?.maxV);
  return (
    <Card
      testID="voltage"
      title={t('voltage.title')}
      action={
        <Badge
          tone={leftLimits ? 'warning' : 'good'}
          label={t(leftLimits ? 'voltage.outside' : 'voltage.within')}
        />
      }
    >
      <Columns minWidth={84}>
        {FIGURES.map((figure) => (
          <Figure
            key={figure}
            size="heading"
            label={t(`voltage.${figure}`)}
            value={voltsText(total?.[figure] ?? null)}
            color={isOutside(total?.[figure]) ? 'warningText' : 'ink'}
          />
        ))}
      </Columns>
      <CurveChart
        label={t('voltage.title')}
        height={140}
        fromZero={false}
        curves={[
          {
            color: `phase${phase}`,
            values: column('meanV'),
            band: { lows: column('minV'), highs: column('maxV') },
          },
        ]}
        limits={[lowV, highV].map((value) => ({ value, color: 'dangerText' }))}
        formatValue={(volts) => numberText(volts)}
        ticks={ticks}
        describe={(slot) => ({
          title: titleOf(slot),
          rows: FIGURES.map((figure) => ({
            label: t(`voltage.${figure}`),
            value: voltsText(column(figure)[slot] ?? null),
          })),
        })}
      />
      <Explanation>
        {t('voltage.about', { low: voltsText(lowV), high: voltsText(highV) })}
      </Explanation>
    </Card>
  );
}
