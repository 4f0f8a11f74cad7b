import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { dateText } from '@/lib/dates';
import { kWhText, moneyText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Explanation } from '@/shared/components/Explanation';
import { Figure } from '@/shared/components/Figure';
import { Segments } from '@/shared/components/Segments';
import type { InsightProps } from '../types';
import { CumulativeChart, type CumulativeMeasure } from './CumulativeChart';

/** The solar and the savings of all the history, and how they grew. */
export function LifetimeCard({ insights }: InsightProps) {
  const { t } = useTranslation('insights');
  const { lifetime, cumulative, currency } = insights;
  const [chosen, setChosen] = useState<CumulativeMeasure>('savings');
  const hasChart = !!cumulative && cumulative.points.length > 1;
  const measures = hasChart && !!currency && (
    <Segments
      quiet
      label={t('lifetime.measure')}
      options={(['savings', 'solar'] as const).map((value) => ({
        value,
        label: t(`lifetime.measures.${value}`, { currency }),
      }))}
      value={chosen}
      onChange={setChosen}
    />
  );

  return (
    <Card
      testID="lifetime"
      title={t('lifetime.title', { date: dateText(lifetime.from) })}
      action={measures}
    >
      <Columns>
        {!!currency && (
          <Figure
            testID="lifetime-savings"
            label={t('sections.savings')}
            value={moneyText(lifetime.savings, currency)}
          />
        )}
        <Figure
          testID="lifetime-solar"
          label={t('sections.solar')}
          value={kWhText(lifetime.solarWh)}
        />
      </Columns>
      {hasChart ? (
        <CumulativeChart
          cumulative={cumulative}
          lifetime={lifetime}
          measure={currency ? chosen : 'solar'}
          currency={currency}
        />
      ) : (
        <Explanation>{t('lifetime.chartTomorrow')}</Explanation>
      )}
      <CoverageNote {...lifetime} from={undefined} />
    </Card>
  );
}
