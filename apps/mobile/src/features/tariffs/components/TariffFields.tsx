import type { Meter } from '@smart-meter/core/api/meters';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import type { TariffForm } from '../hooks/useTariffForm';
import { questionsWith } from '../form/questions';
import { QuestionsCard } from './questions/QuestionsCard';
import { SimpleTariffFields } from './SimpleTariffFields';

interface Props {
  meter: Meter;
  form: TariffForm;
  /** Of the meter's price history. */
  storedCurrency?: string;
  currencyLocked?: boolean;
}

/** A whole tariff: the two prices first, then the questions. */
export function TariffFields({ meter, form, storedCurrency, currencyLocked }: Props) {
  const { t } = useTranslation('tariffs');
  const { control, setCurrency } = form;
  const currency = useWatch({ control, name: 'currency' });
  return (
    <>
      <Card title={t('prices')}>
        <SimpleTariffFields
          control={control}
          setCurrency={setCurrency}
          currencyLocked={currencyLocked}
        />
        {!!storedCurrency && storedCurrency !== currency && (
          <Banner tone="info" message={t('notConverted', { previous: storedCurrency, currency })} />
        )}
      </Card>
      <QuestionsCard meter={meter} form={form} currencyLocked={currencyLocked} />
    </>
  );
}

/** For beside the form's button, since a refusal may lie far out of view. */
export function RefusedAnswers({ form: { control } }: Pick<Props, 'form'>) {
  const { t } = useTranslation('tariffs');
  const refused = questionsWith(useFormState({ control }).errors);
  if (refused.length === 0) return null;
  const topics = refused.map((question) => t(`topics.${question}`)).join(', ');
  return <Banner tone="danger" message={t('problems.check', { topics })} />;
}
