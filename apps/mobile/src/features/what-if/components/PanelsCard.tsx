import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shareText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { Explanation } from '@/shared/components/Explanation';
import { Segments } from '@/shared/components/Segments';
import { useWhatIf } from '../hooks/useWhatIf';
import { Comparison } from './Comparison';
import { Trial } from './Trial';

const FACTORS = ['1.25', '1.5', '2', '3'] as const;

export function PanelsCard({ meterId }: { meterId: string }) {
  const { t } = useTranslation('whatIf');
  const [factor, setFactor] = useState<(typeof FACTORS)[number]>('1.5');
  const trial = useWhatIf(meterId, { solarFactor: Number(factor) });
  return (
    <Card title={t('panels.title')} testID="what-if-panels">
      <Segments
        label={t('panels.size')}
        options={FACTORS.map((value) => ({ value, label: `+${shareText(Number(value) - 1)}` }))}
        value={factor}
        onChange={setFactor}
      />
      <Trial query={trial} height={150}>
        {(result) => <Comparison result={result} changed={t('panels.changed')} />}
      </Trial>
      <Explanation>{t('panels.method')}</Explanation>
    </Card>
  );
}
