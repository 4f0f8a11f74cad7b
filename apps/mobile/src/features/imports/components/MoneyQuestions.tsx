import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { moneyText } from '@/lib/figures';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ChoiceGroup } from '@/shared/components/ChoiceGroup';
import { FailureBanner } from '@/shared/components/FailureBanner';

interface Props {
  meter: Meter;
  /** The file's dates; `to` is exclusive. */
  from: string;
  to: string;
}

/** What the money of imported days needs, and no file says. */
export function MoneyQuestions({ meter, from, to }: Props) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { data: summary } = useSummary(meter.id, { from, to });
  const update = useUpdateMeter(meter.id);
  if (!summary) return null;

  const { currency, moneyEstimated } = summary;
  const { savedBefore, savedBeforeUntil, createdAt } = meter;
  const isEarlier = from < createdAt.slice(0, 10);
  const question = t('done.savedBefore', { amount: moneyText(savedBefore, currency) });
  return (
    <>
      {(!currency || (moneyEstimated && isEarlier)) && (
        <Card title={t('done.prices')}>
          <AppText color="muted">{t(currency ? 'done.pricesMessage' : 'done.noTariff')}</AppText>
          {currency ? (
            <Button
              compact
              variant="secondary"
              icon="pricetag-outline"
              label={t('done.enterPrices')}
              onPress={() => navigation.navigate('Tariff', { meterId: meter.id, from, until: to })}
            />
          ) : (
            <SetTariffButton meterId={meter.id} />
          )}
        </Card>
      )}
      {isEarlier && !!currency && Number(savedBefore) > 0 && (
        <Card title={question}>
          <ChoiceGroup
            label={question}
            options={(['covered', 'notCovered'] as const).map((value) => ({
              value,
              title: t(`done.${value}`),
              detail: t(`done.${value}Hint`),
            }))}
            value={savedBeforeUntil && savedBeforeUntil <= from ? 'notCovered' : 'covered'}
            onChange={(answer) =>
              update.mutate({ savedBeforeUntil: answer === 'covered' ? null : from })
            }
          />
          <FailureBanner error={update.error} />
        </Card>
      )}
    </>
  );
}
