import { useNavigation } from '@react-navigation/native';
import type { Tariff } from '@smart-meter/core/api/tariffs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/features/energy/components/Explanation';
import type { PageProps } from '@/lib/navigation';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { extrasText, periodText, pricePairText } from '../history';

const PAGE_SIZE = 12;

/** Newest first. */
export function PriceHistoryCard({ history }: { history: readonly Tariff[] }) {
  const { t } = useTranslation('tariffs');
  const navigation = useNavigation<PageProps<'Tariff'>['navigation']>();
  const [shown, setShown] = useState(PAGE_SIZE);
  return (
    <Card title={t('history.title')} testID="price-history">
      {history
        .slice(-shown)
        .reverse()
        .map((entry) => {
          const { meterId, effectiveFrom, status, currency } = entry;
          const extras = extrasText(entry.windows.length, entry.standingChargePerDay, currency);
          return (
            <ListRow
              key={effectiveFrom}
              title={periodText(entry, entry === history[0])}
              subtitle={[pricePairText(entry, currency), extras].filter(Boolean).join('\n')}
              right={
                status === 'past' ? undefined : (
                  <Badge
                    label={t(`history.${status}`)}
                    tone={status === 'current' ? 'good' : 'info'}
                  />
                )
              }
              onPress={() => navigation.push('Tariff', { meterId, correct: effectiveFrom })}
            />
          );
        })}
      {shown < history.length && (
        <Button
          compact
          variant="plain"
          label={t('history.older')}
          onPress={() => setShown(shown * 2)}
        />
      )}
      <Explanation>{t('history.hint')}</Explanation>
    </Card>
  );
}
