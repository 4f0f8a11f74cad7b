import type { Meter } from '@smart-meter/core/api/meters';
import type { WhatIf } from '@smart-meter/core/api/what-if';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { cycleText } from '@/features/bills';
import {
  currentTariff,
  RefusedAnswers,
  TariffFields,
  usePriceHistory,
  useTariffForm,
} from '@/features/tariffs';
import { describeFailure } from '@/lib/failure';
import { balanceText } from '@/lib/figures';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { Divider } from '@/shared/components/Divider';
import { Explanation } from '@/shared/components/Explanation';
import { FigureLine } from '@/shared/components/FigureLine';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';
import { Sheet } from '@/shared/components/Sheet';
import { useWhatIfOnDemand } from '../hooks/useWhatIf';
import { Basis } from './Basis';
import { Comparison } from './Comparison';

/** The tariff's own form, starting from the real one, tried on past bills and never saved. */
export function OtherPlan({ meter }: { meter: Meter }) {
  const { t } = useTranslation('whatIf');
  const history = usePriceHistory(meter.id);
  const form = useTariffForm(meter, currentTariff(history.data) ?? history.data?.at(-1));
  const trial = useWhatIfOnDemand(meter.id);
  const compare = form.handleSubmit((terms) => {
    Keyboard.dismiss();
    trial.mutate(
      { tariff: terms },
      { onError: (error) => form.showRefusals(error) && trial.reset() },
    );
  });
  if (!history.data) return pendingPage({ title: t('plan.title') }, [history]);

  const footer = (
    <>
      <RefusedAnswers form={form} />
      {trial.error && (
        <Banner tone="danger" message={describeFailure(trial.error, { changing: false })} />
      )}
      <Button label={t('plan.compare')} loading={trial.isPending} onPress={compare} />
    </>
  );
  return (
    <Page title={t('plan.title')} subtitle={meter.name} footer={footer}>
      <Explanation>{t('plan.intro')}</Explanation>
      <TariffFields currencyLocked meter={meter} form={form} />
      {trial.data && <PlanResult result={trial.data} onClose={trial.reset} />}
      <DiscardGuard when={form.isDirty} />
    </Page>
  );
}

function PlanResult({ result, onClose }: { result: WhatIf; onClose: () => void }) {
  const { t } = useTranslation('whatIf');
  return (
    <Sheet visible title={t('plan.result')} onClose={onClose}>
      <Comparison result={result} changed={t('plan.changed')} />
      <Basis result={result} />
      <Divider />
      <AppText variant="label" color="muted" heading={3}>
        {t('plan.bills')}
      </AppText>
      {[...result.bills].reverse().map((bill) => (
        <FigureLine
          key={bill.from}
          label={cycleText(bill)}
          value={balanceText(bill.total, bill.currency)}
        />
      ))}
    </Sheet>
  );
}
