import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import type { Tariff, TariffInput } from '@smart-meter/core/api/tariffs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { cycleText, type Cycle } from '@/features/bills';
import { Banner } from '@/shared/components/Banner';
import { BelowTheFold } from '@/shared/components/BelowTheFold';
import { Button } from '@/shared/components/Button';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Page } from '@/shared/components/Page';
import { currentTariff, periodText } from '../history';
import { useTariffForm } from '../hooks/useTariffForm';
import { useTariffMutation } from '../hooks/useTariffMutation';
import { tariffService } from '../services/tariff.service';
import { PriceHistoryCard } from './PriceHistoryCard';
import { RemoveTariffButton } from './RemoveTariffButton';
import { SaveTariffSheet } from './saving/SaveTariffSheet';
import { RefusedAnswers, TariffFields } from './TariffFields';

export interface EditorProps {
  meter: Meter;
  history: readonly Tariff[];
  /** The entry to correct. Without one, the form starts from today's prices and saves a change. */
  correcting?: Tariff;
  newOwner?: boolean;
  /** Asks for the prices of these past days, as after an import. */
  period?: Cycle;
}

export function TariffEditor({ meter, history, correcting, newOwner, period }: EditorProps) {
  const { t } = useTranslation('tariffs');
  const navigation = useNavigation();
  const tariff = correcting ?? currentTariff(history);
  const storedCurrency = history[0]?.currency;
  const form = useTariffForm(meter, tariff ?? { currency: storedCurrency });
  const { isDirty } = form;
  const [reviewing, setReviewing] = useState<TariffInput | null>(null);
  const [finished, setFinished] = useState(false);
  const confirm = useTariffMutation(meter.id, tariffService.confirm, t('handover.confirmed'));

  // From an effect, so that the guard has let go by then.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const finish = () => setFinished(true);
  const review = form.handleSubmit((terms) => {
    Keyboard.dismiss();
    setReviewing(terms);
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
      <>
        {!reviewing && <RefusedAnswers form={form} />}
        <Button label={t('review')} onPress={review} />
      </>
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
      {period && <Banner tone="info" message={t('pastPeriod', { period: cycleText(period) })} />}
      {!period && !tariff && history.length > 0 && <Banner tone="info" message={t('pastOnly')} />}
      {form.isOutdated && !reviewing && <Banner tone="warning" message={t('outdated')} />}
      <TariffFields
        meter={meter}
        form={form}
        storedCurrency={storedCurrency}
        currencyLocked={!!correcting}
      />
      {correcting && <RemoveTariffButton entry={correcting} history={history} onRemoved={finish} />}
      <BelowTheFold>
        {!correcting && history.length > 0 && <PriceHistoryCard history={history} />}
      </BelowTheFold>
      {reviewing && !finished && (
        <SaveTariffSheet
          meterId={meter.id}
          terms={reviewing}
          history={history}
          correcting={correcting}
          askedPeriod={period}
          onSaved={finish}
          onError={(error) => form.showRefusals(error) && setReviewing(null)}
          onClose={() => setReviewing(null)}
        />
      )}
      <DiscardGuard when={isDirty && !finished} />
    </Page>
  );
}
