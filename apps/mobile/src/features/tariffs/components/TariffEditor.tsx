import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import type { Tariff } from '@smart-meter/core/api/tariffs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Page } from '@/shared/components/Page';
import { currentTariff, periodText } from '../history';
import { useTariffForm } from '../hooks/useTariffForm';
import { useTariffMutation } from '../hooks/useTariffMutation';
import type { TariffPrices } from '../schemas/tariff.schema';
import { tariffService } from '../services/tariff.service';
import { MoreCard } from './MoreCard';
import { PriceHistoryCard } from './PriceHistoryCard';
import { RemoveTariffButton } from './RemoveTariffButton';
import { SaveTariffSheet } from './SaveTariffSheet';
import { SimpleTariffFields } from './SimpleTariffFields';

interface Props {
  meter: Meter;
  history: readonly Tariff[];
  /** The entry to correct. Without one, the form starts from today's prices and saves a change. */
  correcting?: Tariff;
  newOwner?: boolean;
}

export function TariffEditor({ meter, history, correcting, newOwner }: Props) {
  const { t } = useTranslation('tariffs');
  const navigation = useNavigation();
  const tariff = correcting ?? currentTariff(history);
  const { control, handleSubmit, isDirty } = useTariffForm(meter, tariff);
  const [reviewing, setReviewing] = useState<TariffPrices | null>(null);
  const [finished, setFinished] = useState(false);
  const save = useTariffMutation(meter.id, tariffService.save);
  const confirm = useTariffMutation(meter.id, tariffService.confirm);

  // From an effect, so that the guard has let go by then.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const finish = () => setFinished(true);
  const review = handleSubmit((prices) => {
    Keyboard.dismiss();
    save.reset();
    setReviewing(prices);
  });
  const unconfirmed = !correcting && !!tariff && (newOwner || tariff.needsConfirmation);
  const footer =
    unconfirmed && !isDirty ? (
      <>
        <FailureBanner error={confirm.error} />
        <Button
          label={t('handover.confirm')}
          loading={confirm.isPending}
          onPress={() => confirm.mutate(undefined, { onSuccess: finish })}
        />
      </>
    ) : (
      <Button label={t('review')} onPress={review} />
    );

  return (
    <Page
      title={t(correcting ? 'correctTitle' : 'title')}
      subtitle={correcting ? periodText(correcting, correcting === history[0]) : meter.name}
      footer={footer}
    >
      {unconfirmed && (
        <Banner tone="info" title={t('handover.title')} message={t('handover.message')} />
      )}
      <Card title={t('prices')}>
        <SimpleTariffFields control={control} currencyLocked={!!correcting} />
      </Card>
      <MoreCard control={control} />
      {correcting && <RemoveTariffButton entry={correcting} history={history} onRemoved={finish} />}
      {!correcting && history.length > 0 && <PriceHistoryCard history={history} />}
      {reviewing && !finished && (
        <SaveTariffSheet
          meterId={meter.id}
          prices={reviewing}
          history={history}
          correcting={correcting}
          saving={save.isPending}
          error={save.error}
          onSave={(input) => save.mutate(input, { onSuccess: finish })}
          onClose={() => setReviewing(null)}
        />
      )}
      <DiscardGuard when={isDirty && !finished} />
    </Page>
  );
}
