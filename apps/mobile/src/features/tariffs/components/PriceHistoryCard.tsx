import { useNavigation } from '@react-navigation/native';
import type { Tariff } from '@smart-meter/core/api/tariffs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import type { PageProps } from '@/lib/navigation';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { PriceHistoryRow } from './PriceHistoryRow';

const PAGE_SIZE = 12;

interface Props {
  history: readonly Tariff[];
  readOnly?: boolean;
}

/** Newest first. */
export function PriceHistoryCard({ history, readOnly }: Props) {
  const { t } = useTranslation('tariffs');
  const navigation = useNavigation<PageProps<'Tariff'>['navigation']>();
  const [shown, setShown] = useState(PAGE_SIZE);
  const correct = ({ meterId, effectiveFrom }: Tariff) =>
    navigation.push('Tariff', { meterId, correct: effectiveFrom });
  return (
    <Card title={t('history.title')} testID="price-history">
      {history
        .slice(-shown)
        .reverse()
        .map((entry) => (
          <PriceHistoryRow
            key={entry.effectiveFrom}
            entry={entry}
            isOldest={entry === history[0]}
            onPress={readOnly ? undefined : () => correct(entry)}
          />
        ))}
      {shown < history.length && (
        <Button
          compact
          variant="plain"
          label={t('history.older')}
          onPress={() => setShown(shown * 2)}
        />
      )}
      <Explanation>{t(readOnly ? 'history.readOnly' : 'history.hint')}</Explanation>
    </Card>
  );
}
