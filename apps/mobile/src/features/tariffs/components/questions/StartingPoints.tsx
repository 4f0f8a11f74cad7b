import type { UrdbImport } from '@smart-meter/core/api/tariffs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startOf } from '@/lib/dates';
import { describeFailure } from '@/lib/failure';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { Explanation } from '@/shared/components/Explanation';
import { Sheet } from '@/shared/components/Sheet';
import { answerText } from '../../form/answers';
import { draftOf, type TariffDraft } from '../../form/draft';
import { QUESTIONS, type Question } from '../../form/questions';
import { withShape } from '../../form/shapes';
import { useRateFile } from '../../hooks/useRateFile';
import { ShapeSheet } from './ShapeSheet';

interface Props {
  draft: TariffDraft;
  today: string;
  currencyLocked?: boolean;
  onStart: (draft: TariffDraft, opens: Question[]) => void;
}

/** Two ways to answer many questions at once: a common shape, or a utility's rate file. */
export function StartingPoints({ draft, today, currencyLocked, onStart }: Props) {
  const { t } = useTranslation('tariffs');
  const [sheet, setSheet] = useState<'shapes' | 'rateFile' | null>(null);
  const [rate, setRate] = useState<UrdbImport | null>(null);
  const rateFile = useRateFile();
  const fits = ({ tariff }: UrdbImport) => !currencyLocked || tariff.currency === draft.currency;
  const close = () => {
    setSheet(null);
    rateFile.reset();
  };
  const takeRate = (read: UrdbImport | null) => {
    if (!read || !fits(read)) return;
    onStart(draftOf(read.tariff), []);
    setRate(read);
    close();
  };
  const refusal = rateFile.error
    ? describeFailure(rateFile.error, { changing: false })
    : rateFile.data && t('rateFile.otherCurrency', { currency: rateFile.data.tariff.currency });

  return (
    <>
      <Explanation>{t('questions.intro')}</Explanation>
      <Columns minWidth={140}>
        <Button
          compact
          variant="secondary"
          icon="shapes-outline"
          label={t('shapes.open')}
          onPress={() => setSheet('shapes')}
        />
        <Button
          compact
          variant="secondary"
          icon="document-outline"
          label={t('rateFile.open')}
          onPress={() => setSheet('rateFile')}
        />
      </Columns>
      {rate && (
        <Banner
          tone={rate.notes.length > 0 ? 'warning' : 'good'}
          title={rate.name ?? t('rateFile.title')}
          message={[t('rateFile.read'), ...rate.notes.map((note) => `• ${note}`)].join('\n')}
          onDismiss={() => setRate(null)}
        />
      )}
      {sheet === 'shapes' && (
        <ShapeSheet
          currency={draft.currency}
          replaces={answerText(draft, ...QUESTIONS) !== ''}
          onChoose={(name) => {
            const shaped = withShape(draft, name, startOf('month', today));
            onStart(shaped.draft, shaped.opens);
            setRate(null);
            close();
          }}
          onClose={close}
        />
      )}
      {sheet === 'rateFile' && (
        <Sheet visible title={t('rateFile.title')} onClose={close}>
          <AppText color="muted">{t('rateFile.intro')}</AppText>
          {!!refusal && <Banner tone="danger" message={refusal} />}
          <Button
            label={t('rateFile.choose')}
            loading={rateFile.isPending}
            onPress={() => rateFile.mutate(undefined, { onSuccess: takeRate })}
          />
        </Sheet>
      )}
    </>
  );
}
