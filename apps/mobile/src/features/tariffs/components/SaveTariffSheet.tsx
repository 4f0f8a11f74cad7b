import type { Tariff, TariffInput } from '@smart-meter/core/api/tariffs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/shared/components/DateField';
import { dateText } from '@/lib/dates';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { FailureBanner } from '@/shared/components/FailureBanner';
import { Sheet } from '@/shared/components/Sheet';
import { inputOf, saveKindOf, type Start } from '../saving';
import type { TariffPrices } from '../schemas/tariff.schema';
import { MonthPreview } from './MonthPreview';
import { StartChoice } from './StartChoice';

interface Props {
  meterId: string;
  prices: TariffPrices;
  history: readonly Tariff[];
  correcting?: Tariff;
  saving: boolean;
  error: unknown;
  onSave: (input: TariffInput) => void;
  onClose: () => void;
}

/** The last step of saving: from when the prices apply, and what they would make this month cost. */
export function SaveTariffSheet(props: Props) {
  const { meterId, prices, history, correcting, onClose } = props;
  const { t } = useTranslation('tariffs');
  const [when, setWhen] = useState<Start['when']>('today');
  const [pickedDate, setPickedDate] = useState(correcting?.effectiveFrom);
  // Only opens the calendar somewhere near, should the meter's own date not have loaded.
  const [utcToday] = useState(() => new Date().toISOString().slice(0, 10));
  const today = useSummary(meterId).data?.today ?? utcToday;

  const kind = saveKindOf(prices.currency, history, correcting);
  const date = pickedDate ?? today;
  const input = inputOf(prices, kind, { when, date }, correcting);
  const asksDate =
    kind === 'correction' ? correcting !== history[0] : kind === 'change' && when === 'date';
  const overwrites =
    asksDate && history.some((entry) => entry !== correcting && entry.effectiveFrom === date);

  return (
    <Sheet
      visible
      title={t(`saving.titles.${kind}`, { currency: prices.currency })}
      onClose={onClose}
    >
      {kind === 'new_currency' && (
        <Banner
          tone="warning"
          message={t('saving.newCurrency', { previous: history[0]?.currency ?? '' })}
        />
      )}
      {(kind === 'first' || kind === 'correction') && (
        <AppText color="muted">{t(`saving.${kind}`)}</AppText>
      )}
      {kind === 'change' && (
        <StartChoice value={when} entryCount={history.length} onChange={setWhen} />
      )}
      {asksDate && (
        <DateField label={t('saving.appliesFrom')} value={date} onChange={setPickedDate} />
      )}
      {overwrites && (
        <Banner tone="warning" message={t('saving.replaces', { date: dateText(date) })} />
      )}
      <MonthPreview meterId={meterId} input={input} />
      <FailureBanner error={props.error} />
      <Button
        variant={kind === 'new_currency' ? 'danger' : 'primary'}
        label={t(kind === 'new_currency' ? 'saving.replaceHistory' : 'saving.save')}
        loading={props.saving}
        onPress={() => props.onSave(input)}
      />
    </Sheet>
  );
}
